import { correctFirstLoad, getVisibleText, waitForBackup } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';
import { pairScale, reconnectPhone, unloadCart } from './support/phone';

const SYNC_INTERVAL_MS = 30_000;

test.use({ transactionCount: 0 });

test('an unload recorded on the phone appears on the desktop without a reload', async ({ phone, page, farm }) => {
  await page.clock.install();
  await signInDesktop(page, farm.email);
  await expect(getVisibleText(page, 'No loads this season')).toBeVisible();

  await pairScale(phone);
  await unloadCart(phone, 28_000);
  await expect(phone.getByRole('button', { name: /No field.*28,000 lb/ })).toBeVisible();
  await waitForBackup(phone);

  await page.clock.fastForward(SYNC_INTERVAL_MS);
  await expect(page.getByRole('button', { name: /No field.*28,000 lb/ })).toBeVisible();
});

test.describe('with a season of loads', () => {
  test.use({ transactionCount: 200 });

  test('a desktop correction reaches the phone', async ({ phone, desktop }) => {
    await phone.getByRole('tab', { name: 'Transactions' }).click();
    await correctFirstLoad(desktop, '27,501');
    await waitForBackup(desktop);
    await reconnectPhone(phone);
    await expect(phone.getByRole('button', { name: /27,501 lb/ })).toBeVisible();
  });
});
