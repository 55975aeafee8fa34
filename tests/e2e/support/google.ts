// Stands in for Google's authorization endpoint inside the browser, and for its token verification on the server.
import type { Page } from '@playwright/test';
import { UnsecuredJWT } from 'jose';

import { createStandInIdentityVerifier } from '../../../dev/server/stand-in-verifiers';
import { createStandInIdToken, STAND_IN_ID_TOKEN_PREFIX } from '../../../dev/test-logins';
import type { IdentityVerifier } from '../../../server/src/verifiers/verifiers';

export const GOOGLE_URL_PATTERN = 'https://accounts.google.com/o/oauth2/v2/auth?*';

/** Accepts the phone's stand-in tokens, and the unsigned JWTs of routeGoogleRedirect. */
export const identityVerifier: IdentityVerifier = {
  verifyIdToken: (idToken) =>
    createStandInIdentityVerifier().verifyIdToken(
      idToken.startsWith(STAND_IN_ID_TOKEN_PREFIX)
        ? idToken
        : createStandInIdToken(UnsecuredJWT.decode<{ email: string }>(idToken).payload.email),
    ),
};

interface ResponseOverrides {
  state?: string;
  nonce?: string;
  error?: string;
}

/** Answers a sign-in request as Google does once the user has chosen email. */
export async function routeGoogleRedirect(page: Page, email: string, overrides: ResponseOverrides = {}): Promise<void> {
  await page.route(GOOGLE_URL_PATTERN, (route) => {
    const query = new URL(route.request().url()).searchParams;
    const { state = query.get('state')!, nonce = query.get('nonce'), error } = overrides;
    const idToken = new UnsecuredJWT({ email, nonce }).encode();
    const fragment = new URLSearchParams(error ? { state, error } : { state, id_token: idToken });
    return route.fulfill({ status: 302, headers: { location: `${query.get('redirect_uri')}#${fragment}` } });
  });
}

/** Opens the site as Google's redirect does after email has signed in from path, without loading the sign-in page. */
export async function signInDesktop(page: Page, email: string, path = '/'): Promise<void> {
  const request = { state: 'state', nonce: 'nonce', returnUrl: path };
  await page.addInitScript((requestJson) => {
    if (location.hash.includes('id_token')) sessionStorage.setItem('cartload.signInRequest', requestJson);
  }, JSON.stringify(request));
  const idToken = new UnsecuredJWT({ email, nonce: request.nonce }).encode();
  await page.goto(`/#${new URLSearchParams({ state: request.state, id_token: idToken })}`);
}
