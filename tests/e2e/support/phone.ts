// Drives the dev export, which is the phone app on stand-ins.
import { expect, type Page } from '@playwright/test';

import type { StandIns } from '../../../dev/services/create-stand-ins';
import { MANUAL_SCALE } from '../../../dev/services/fake-scale';
import { DEV_SERVER_PORT } from '../../../dev/test-logins';
import type { AppRuntime } from '../../../src/runtime/app-runtime';
import { getButton, getVisibleText, waitForBackup } from './actions';

declare const cartloadDev: { standIns: StandIns; launcher: { state: { getState(): { runtime: AppRuntime } } } };

const FULL_CART_LB = 30_000;

/** Opens the app with its requests sent to serverUrl instead of the dev server, and signs in. */
export async function signInPhone(page: Page, serverUrl: string, email: string): Promise<void> {
  const devServerUrl = `http://127.0.0.1:${DEV_SERVER_PORT}`;
  await page.route(`${devServerUrl}/**`, (route) =>
    route.continue({ url: route.request().url().replace(devServerUrl, serverUrl) }),
  );
  await page.goto('/');
  await page.evaluate((presetEmail) => (cartloadDev.standIns.googleSignIn.presetEmail = presetEmail), email);
  await getButton(page, 'Continue with Google').click();
  await waitForBackup(page);
}

/** Pairs the stand-in scale under a full cart. */
export async function pairScale(page: Page): Promise<void> {
  await page.evaluate((fullLb) => cartloadDev.standIns.scaleLink.setWeight(fullLb), FULL_CART_LB);
  await page.evaluate(({ id, name }) => {
    const { scale } = cartloadDev.launcher.state.getState().runtime;
    return scale.pair({ scaleDeviceId: id, scaleName: name, role: 'record', indicatorUnit: 'lb' });
  }, MANUAL_SCALE);
  await expect(getVisibleText(page, /^Stable$/)).toBeVisible();
}

/** Starts unloading weightLb from the full cart. */
export async function unloadCart(page: Page, weightLb: number): Promise<void> {
  await page.evaluate((remainingLb) => cartloadDev.standIns.scaleLink.setWeight(remainingLb), FULL_CART_LB - weightLb);
}

/** Makes the phone sync without waiting for its next periodic sync. */
export async function reconnectPhone(page: Page): Promise<void> {
  await page.evaluate(() => {
    cartloadDev.standIns.network.setOnline(false);
    cartloadDev.standIns.network.setOnline(true);
  });
}
