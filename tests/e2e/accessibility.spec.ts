import type { Page } from '@playwright/test';

import { injectAxe, listViolations } from './support/accessibility';
import { collectErrors, getButton, openSidebarPage, waitForBackup } from './support/actions';
import type { TestFarm } from './support/farm';
import { expect, test } from './support/fixtures';
import { pairScale } from './support/phone';
import { listRoutePaths, openRoute } from './support/routes';

/** The buttons that open each kind of sheet and dialog. */
const DIALOG_BUTTONS_BY_ROUTE = {
  '/transactions': ['Filter by date', /^Unit/],
  '/lists/trucks/truck-red': ['Delete'],
  '/team': ['Invite a member'],
  '/scale': [/^Change setup/, 'Forget this scale'],
  '/settings': [/^Detection threshold/],
  '/': [/^Truck/, /^Moisture/],
};

test.use({ licenseCount: 3 });
test.slow();

/** Visits every route in one page, because a sign-in costs more than a route's checks. */
async function checkEveryRoute(page: Page, farm: TestFarm): Promise<void> {
  const errors = collectErrors(page);
  await injectAxe(page);
  for (const routePath of [...listRoutePaths(farm.transactions[0]!.id), '/unknown']) {
    await test.step(routePath, async () => {
      await openRoute(page, routePath);
      expect.soft(await listViolations(page), `axe violations at ${routePath}`).toEqual([]);
      expect.soft(errors.splice(0), `console errors at ${routePath}`).toEqual([]);
    });
  }
}

test('no phone route has a serious axe violation or a console error', async ({ phone, farm }) => {
  await pairScale(phone);
  await waitForBackup(phone);
  await checkEveryRoute(phone, farm);
});

test('no sheet or dialog has a serious axe violation', async ({ phone }) => {
  await pairScale(phone);
  await injectAxe(phone);
  for (const [routePath, buttonNames] of Object.entries(DIALOG_BUTTONS_BY_ROUTE)) {
    await openRoute(phone, routePath);
    for (const buttonName of buttonNames) {
      await getButton(phone, buttonName).click();
      await expect(phone.getByRole('dialog')).toBeVisible();
      expect.soft(await listViolations(phone, '[role="dialog"]'), `axe violations after ${buttonName}`).toEqual([]);
      await phone.keyboard.press('Escape');
      await expect(phone.getByRole('dialog')).toBeHidden();
    }
  }
});

test('no desktop route has a serious axe violation or a console error', async ({ sharedDesktop: page, sharedFarm }) => {
  await checkEveryRoute(page, sharedFarm);
});

test('the keyboard cannot reach the controls of a covered tab', async ({ sharedDesktop: page }) => {
  await openSidebarPage(page, 'Totals');
  const overviewButton = page.getByRole('button', { name: 'See all', includeHidden: true });
  await overviewButton.focus();
  await expect(overviewButton).not.toBeFocused();
});

test('the sign-in page has no serious axe violation', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await injectAxe(page);
  expect(await listViolations(page)).toEqual([]);
});
