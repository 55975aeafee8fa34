import { sumBy } from 'es-toolkit';

import { formatWeight } from '@/lib/format-number';

import { pushAllRecords } from '../../dev/server/injected-client';
import { buildField, buildTransaction } from '../support/server-records';
import {
  collectErrors,
  getButton,
  getHeading,
  getVisibleText,
  openSidebarPage,
  signInDesktop,
} from './support/actions';
import { expect, test } from './support/fixtures';

const PAGE_NAMES = ['Transactions', 'Totals', 'Fields', 'Reports', 'Transactions', 'Team', 'Settings', 'Overview'];

test.use({ licenseCount: 3 });

test('the site opens on an Overview of the season', async ({ desktop, farm }) => {
  const cornLb = sumBy(farm.transactions, (load) => (load.cropId === 'crop-corn' ? load.weightLb : 0));
  await expect(getVisibleText(desktop, formatWeight(cornLb, 'lb'))).toBeVisible();
  await expect(desktop.getByRole('heading', { level: 2 })).toHaveText([
    'Live carts',
    'Harvest per day',
    'Latest loads',
    'Balances',
  ]);
});

test('each page names the browser tab and logs no error', async ({ desktop }) => {
  const errors = collectErrors(desktop);
  for (const name of PAGE_NAMES) {
    await openSidebarPage(desktop, name);
    await expect(desktop).toHaveTitle(`${name} · Cartload`);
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

test('a sidebar link shows hover and keyboard focus', async ({ desktop }) => {
  const link = desktop.getByRole('link', { name: 'Transactions' });
  await link.hover();
  await expect(link).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await desktop.getByRole('link', { name: 'Overview' }).press('Tab');
  await expect(link).toHaveCSS('outline-style', 'solid');
});

test('Space chooses an option of a segmented control', async ({ page, farm }) => {
  await signInDesktop(page, farm.email, '/totals');
  await page.getByRole('radio', { name: 'Trucks' }).press('Space');
  await expect(page).toHaveURL('/totals?tab=trucks');
});

test('the scale’s screens point to the phone app', async ({ desktop }) => {
  for (const path of ['/scale', '/scale/details', '/calibration']) {
    await desktop.goto(path);
    await expect(getHeading(desktop, 'This is in the phone app')).toBeVisible();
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
