import { maxBy, minBy } from 'es-toolkit';

import { formatWeight } from '@/lib/format-number';

import { getButton, getHeading, getTableRows, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';
import { openRoute } from './support/routes';

test.describe('without an edit', () => {
  test.beforeEach(async ({ sharedDesktop: page }) => {
    await openRoute(page, '/transactions');
    await expect(getTableRows(page).first()).toContainText('lb');
  });

  test('a header sorts every load, and a second press reverses the order', async ({
    sharedDesktop: page,
    sharedFarm,
  }) => {
    const heaviest = maxBy(sharedFarm.transactions, (load) => load.weightLb)!;
    const lightest = minBy(sharedFarm.transactions, (load) => load.weightLb)!;
    await getButton(page, 'Weight').click();
    await expect(getTableRows(page).first()).toContainText(formatWeight(heaviest.weightLb, 'lb'));
    await getButton(page, 'Weight').click();
    await expect(getTableRows(page).first()).toContainText(formatWeight(lightest.weightLb, 'lb'));
  });

  test('the sort and the filter survive a reload', async ({ sharedDesktop: page }) => {
    await getButton(page, 'Moisture').click();
    await getButton(page, 'Filter by truck').click();
    await page.getByRole('dialog').getByText('Tandem').click();
    await expect(page).toHaveURL(/truckId=/);
    await page.reload();
    await expect(page.getByRole('columnheader', { name: 'Moisture' })).toHaveAttribute('aria-sort', 'descending');
    await expect(getTableRows(page).filter({ hasNotText: 'Tandem' })).toHaveCount(0);
  });

  test('typed dates filter the loads', async ({ sharedDesktop: page, sharedFarm }) => {
    const formatLocalDay = (time: string) => new Date(time).toLocaleDateString('sv', { timeZone: 'America/Chicago' });
    const day = formatLocalDay(sharedFarm.transactions[50]!.recordedAt);
    const loadCount = sharedFarm.transactions.filter((load) => formatLocalDay(load.recordedAt) === day).length;
    await getButton(page, 'Filter by date').click();
    for (const label of ['From', 'To']) {
      await page.getByLabel(label, { exact: true }).pressSequentially(day.replace(/(\d+)-(\d+)-(\d+)/, '$2$3$1'));
    }
    await getButton(page, 'Show these dates').click();
    await expect(page.getByRole('grid')).toHaveAttribute('aria-rowcount', String(loadCount + 1));
  });

  test('End reaches the oldest load without rendering the rows between', async ({
    sharedDesktop: page,
    sharedFarm,
  }) => {
    const oldest = minBy(sharedFarm.transactions, (load) => Date.parse(load.recordedAt))!;
    await page.getByRole('grid').press('End');
    await expect(getTableRows(page).last()).toContainText(formatWeight(oldest.weightLb, 'lb'));
    await expect(getTableRows(page).last()).toBeInViewport({ ratio: 0.9 });
    expect(await getTableRows(page).count()).toBeLessThan(60);
  });

  test('Enter opens a load, and Back returns to the same row', async ({ sharedDesktop: page }) => {
    await page.getByRole('grid').press('End');
    const lastRow = page.locator('[aria-rowindex="201"]');
    await expect(lastRow).toContainText('lb');
    await page.keyboard.press('Enter');
    await expect(getHeading(page, /^Load \d+/)).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('grid')).toBeFocused();
    await expect(lastRow).toBeInViewport();
  });

  test('the arrow keys and Space select a load', async ({ sharedDesktop: page }) => {
    await page.getByRole('grid').press('ArrowDown');
    await page.keyboard.press('Space');
    await expect(page.getByRole('row', { selected: true })).toHaveAttribute('aria-rowindex', '3');
  });

  test('Select all includes the loads that are out of view', async ({ sharedDesktop: page }) => {
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await getButton(page, 'Delete selected loads').click();
    await expect(getVisibleText(page, 'Delete 200 loads?')).toBeVisible();
  });
});

test('a range selected with Shift is edited at once', async ({ page, farm }) => {
  await signInDesktop(page, farm.email, '/transactions');
  await expect(getTableRows(page).first()).toContainText('lb');
  const checkboxes = getTableRows(page).getByRole('checkbox');
  await checkboxes.nth(1).click();
  await checkboxes.nth(4).click({ modifiers: ['Shift'] });
  await expect(getVisibleText(page, '4 selected')).toBeVisible();
  await getButton(page, 'Change crop').click();
  await page.getByRole('dialog').getByText('Barley').click();
  await expect(getTableRows(page).filter({ hasText: 'Barley' })).toHaveCount(4);
});
