import { getButton, getTableRows, getVisibleText } from './support/actions';
import { maximizeRecords } from './support/farm';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';
import { listLayoutFaults } from './support/layout';
import { reconnectPhone } from './support/phone';
import { listRoutePaths, openRoute } from './support/routes';

test('a phone in landscape shows the Cart’s selectors beside the weight card', async ({ phone }) => {
  await phone.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(phone, 'Connect')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(phone, 'Truck: Choose')).toBeInViewport({ ratio: 0.9 });
});

test('the table keeps the weight in view in a 1024 px window', async ({ page, farm }) => {
  await page.setViewportSize({ width: 1024, height: 700 });
  await signInDesktop(page, farm.email, '/transactions');
  await expect(
    getTableRows(page)
      .first()
      .getByText(/\d lb$/),
  ).toBeInViewport({ ratio: 0.9 });
});

test.describe('with 60-character names and nine-digit totals', () => {
  test.use({ licenseCount: 3, transactionCount: 500 });
  test.slow();

  test('no route clips text on a small phone', async ({ phone, farm }) => {
    await phone.setViewportSize({ width: 360, height: 740 });
    await maximizeRecords(farm);
    await reconnectPhone(phone);
    await openRoute(phone, '/transactions');
    await expect(getVisibleText(phone, '250,000,000 lb')).toBeVisible();

    for (const routePath of [...listRoutePaths(farm.transactions[0]!.id), '/totals?tab=trucks']) {
      await openRoute(phone, routePath);
      expect.soft(await listLayoutFaults(phone), `layout faults at ${routePath}`).toEqual([]);
    }
  });
});
