import { sumBy } from 'es-toolkit';

import { formatWeight } from '@/lib/format-number';

import { pushAllRecords } from '../../dev/server/injected-client';
import { buildField, buildTransaction } from '../support/server-records';
import { collectErrors, getButton, getHeading, getVisibleText, openSidebarPage } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';
import { openRoute } from './support/routes';

const PAGE_NAMES = ['Transactions', 'Totals', 'Fields', 'Reports', 'Transactions', 'Team', 'Settings', 'Overview'];

test.use({ licenseCount: 3 });

test('the root path shows an Overview of the season', async ({ sharedDesktop: page, sharedFarm }) => {
  const cornLb = sumBy(sharedFarm.transactions, (load) => (load.cropId === 'crop-corn' ? load.weightLb : 0));
  await expect(getVisibleText(page, formatWeight(cornLb, 'lb'))).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Live carts',
    'Harvest per day',
    'Latest loads',
    'Balances',
  ]);
});

test('each page names the browser tab and logs no error', async ({ sharedDesktop: page }) => {
  const errors = collectErrors(page);
  for (const name of PAGE_NAMES) {
    await openSidebarPage(page, name);
    await expect(page).toHaveTitle(`${name} · Cartload`);
  }
  expect(errors).toEqual([]);
});

test('Back and Forward retrace the visited pages', async ({ desktop }) => {
  for (const name of PAGE_NAMES) await openSidebarPage(desktop, name);
  for (const name of ['Overview', ...PAGE_NAMES.slice(0, -1)].reverse()) {
    await desktop.goBack();
    await expect(desktop.getByRole('heading', { level: 1 })).toHaveText(name);
  }
  for (const name of PAGE_NAMES) {
    await desktop.goForward();
    await expect(desktop.getByRole('heading', { level: 1 })).toHaveText(name);
  }
});

test('an earlier season stays selected after a reload', async ({ page, farm }) => {
  const oldLoad = buildTransaction(farm.client, { recordedAt: '2020-10-14T17:00:00.000Z' });
  await pushAllRecords(farm.client, { transactions: [oldLoad] });
  await signInDesktop(page, farm.email);
  await getButton(page, /^Season/).click();
  await page.getByRole('dialog').getByText('2020 harvest').click();
  await page.reload();
  await expect(getButton(page, 'Season: 2020')).toBeVisible();
});

test('the first Tab stop skips the sidebar', async ({ desktop }) => {
  await desktop.keyboard.press('Tab');
  await expect(getButton(desktop, 'Skip to content')).toBeInViewport();
  await desktop.keyboard.press('Enter');
  await desktop.keyboard.press('Tab');
  await expect(getButton(desktop, /^Season/)).toBeFocused();
});

test('a sidebar link shows hover and keyboard focus', async ({ sharedDesktop: page }) => {
  const link = page.getByRole('link', { name: 'Transactions' });
  await link.hover();
  await expect(link).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await page.getByRole('link', { name: 'Overview' }).press('Tab');
  await expect(link).toHaveCSS('outline-style', 'solid');
});

test('Space chooses an option of a segmented control', async ({ sharedDesktop: page }) => {
  await openRoute(page, '/totals');
  await page.getByRole('radio', { name: 'Trucks' }).press('Space');
  await expect(page).toHaveURL('/totals?tab=trucks');
});

test('the scale’s screens point to the phone app', async ({ sharedDesktop: page }) => {
  for (const path of ['/scale', '/scale/details', '/calibration']) {
    await openRoute(page, path);
    await expect(getHeading(page, 'This is in the phone app')).toBeVisible();
  }
});

test('a list that loses a row while it is covered is current after Back', async ({ page, farm }) => {
  await pushAllRecords(farm.client, { fields: [buildField(farm.client, { name: 'Unused 40' })] });
  await signInDesktop(page, farm.email);
  await openSidebarPage(page, 'Fields');
  await getButton(page, /^Unused 40/).click();
  await getButton(page, /^Delete/).click();
  await getButton(page.getByRole('dialog'), /^Delete/).click();
  await expect(getButton(page, /^West Quarter/)).toBeVisible();
  await expect(getButton(page, /^Unused 40/)).toBeHidden();
});

test.describe('leaving a half-filled form through the sidebar', () => {
  test.beforeEach(async ({ page, farm }) => {
    await signInDesktop(page, farm.email, '/lists/trucks/new');
    await page.getByRole('textbox', { name: 'Name' }).fill('Blue semi');
    await page.getByRole('link', { name: 'Totals' }).click();
  });

  test('keeps the text after "Keep editing"', async ({ page }) => {
    await getButton(page, 'Keep editing').click();
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Blue semi');
    await expect(page).toHaveURL('/lists/trucks/new');
  });

  test('unmounts the form after "Discard"', async ({ page }) => {
    await getButton(page, 'Discard').click();
    await expect(getHeading(page, 'Totals')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Name', includeHidden: true })).toHaveCount(0);
  });
});
