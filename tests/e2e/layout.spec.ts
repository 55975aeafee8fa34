import { getButton, getTableRows } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInDesktop } from './support/google';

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
