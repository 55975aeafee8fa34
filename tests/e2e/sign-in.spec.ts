import type { Page } from '@playwright/test';
import { delay } from 'es-toolkit';

import { collectErrors, getButton, getHeading, getVisibleText, waitForBackup } from './support/actions';
import { expect, test } from './support/fixtures';
import { GOOGLE_URL_PATTERN, routeGoogleRedirect, signInDesktop } from './support/google';
import { GOOGLE_CLIENT_ID } from './support/web-exports';

const SLOW_RESPONSE_MS = 1500;

async function signInThroughGoogle(page: Page, email: string, path = '/'): Promise<void> {
  await routeGoogleRedirect(page, email);
  await page.goto(path);
  await getButton(page, 'Continue with Google').click();
}

test('the sign-in page loads under its Content Security Policy with no console error', async ({ page }) => {
  const errors = collectErrors(page);
  const response = await page.goto('/');
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page).toHaveTitle('Sign in · Cartload');
  expect(response?.headers()['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(errors).toEqual([]);
});

test('the desktop site cannot be used without an account', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button')).toHaveText([/Continue with Google/]);
});

test('sign-in asks Google for an ID token with a state and a nonce', async ({ page, farm, server }) => {
  const request = page.waitForRequest(GOOGLE_URL_PATTERN);
  await signInThroughGoogle(page, farm.email);
  expect(Object.fromEntries(new URL((await request).url()).searchParams)).toMatchObject({
    client_id: GOOGLE_CLIENT_ID,
    redirect_uri: `${server.url}/`,
    response_type: 'id_token',
    state: expect.stringMatching(/.{32}/),
    nonce: expect.stringMatching(/.{32}/),
  });
});

test('sign-in returns to the opened link, without the token in the address', async ({ page, farm }) => {
  await signInThroughGoogle(page, farm.email, '/totals?tab=trucks');
  await expect(page.getByRole('radio', { name: 'Trucks' })).toBeChecked();
  await expect(page).toHaveURL('/totals?tab=trucks');
});

for (const parameterName of ['state', 'nonce']) {
  test(`a response with another request’s ${parameterName} is refused`, async ({ page }) => {
    await routeGoogleRedirect(page, 'other@example.com', { [parameterName]: 'another' });
    await page.goto('/');
    await getButton(page, 'Continue with Google').click();
    await expect(getVisibleText(page, 'Google didn’t confirm your account')).toBeVisible();
  });
}

test('cancelling at Google returns to sign-in without an error', async ({ page }) => {
  await routeGoogleRedirect(page, 'other@example.com', { error: 'access_denied' });
  await page.goto('/');
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Continue with Google').click()]);
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByText('That didn’t work')).toBeHidden();
});

test('the refresh token is only in an HttpOnly cookie', async ({ desktop, context }) => {
  const cookies = await context.cookies();
  const readableText = await desktop.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
  expect(cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Strict' }]);
  expect(readableText).not.toContain(cookies[0]!.value);
});

test.describe('the first load', () => {
  test.use({ transactionCount: 1200 });

  test('shows progress in place of incomplete totals on a slow link', async ({ page, farm }) => {
    let releaseLaterPages = () => {};
    const release = new Promise<void>((resolve) => (releaseLaterPages = resolve));
    await page.route('/sync/pull', (route) => delay(SLOW_RESPONSE_MS).then(() => route.continue()));
    await page.route('/sync/pull?*since=*', (route) => release.then(() => route.continue()));
    await signInDesktop(page, farm.email);
    await expect(page.getByRole('progressbar', { name: 'Records loaded' })).toHaveText(/[\d,]+ of 1,2\d\d records/);
    await expect(page.getByText('Season total')).toBeHidden();

    releaseLaterPages();
    await expect(getVisibleText(page, '1,200 loads')).toBeVisible();
  });
});

test('a failed first load can be retried', async ({ page, farm }) => {
  await page.route('/sync/pull*', (route) => route.abort());
  await signInDesktop(page, farm.email);
  await expect(getHeading(page, 'Your harvest hasn’t loaded yet')).toBeVisible();
  await page.unroute('/sync/pull*');
  await getButton(page, 'Try again').click();
  await waitForBackup(page);
  await expect(getHeading(page, 'Overview')).toBeVisible();
});
