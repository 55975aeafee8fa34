import type { Page } from '@playwright/test';

import { injectAxe, listViolations } from './support/accessibility';
import { collectErrors, getButton, waitForBackup } from './support/actions';
import type { TestFarm } from './support/farm';
import { expect, test } from './support/fixtures';
import { pairScale } from './support/phone';
import { listRoutePaths, openRoute } from './support/routes';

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

test('no desktop route has a serious axe violation or a console error', async ({ sharedDesktop: page, sharedFarm }) => {
  await checkEveryRoute(page, sharedFarm);
});

test('the sign-in page has no serious axe violation', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await injectAxe(page);
  expect(await listViolations(page)).toEqual([]);
});
