// The OpenID Connect implicit flow by full-page redirect. A popup cannot report back under the server's
// Cross-Origin-Opener-Policy.
import { jwtDecode } from 'jwt-decode';

import type { GoogleSignIn } from './google-sign-in';
import { MissingSettingError } from './missing-setting-error';

const AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const STORAGE_KEY = 'cartload.signInRequest';

interface SignInRequest {
  state: string;
  nonce: string;
  /** The page that the user had opened. */
  returnUrl: string;
}

interface SignInResponse {
  /** Null when this tab did not start a sign-in. */
  request: SignInRequest | null;
  params: URLSearchParams;
}

/** Removes Google's response from the address bar and the history, and restores the request's returnUrl. */
function takeResponse(): SignInResponse | null {
  const params = new URLSearchParams(location.hash.slice(1));
  if (!params.has('id_token') && !params.has('error')) return null;
  const request = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as SignInRequest | null;
  sessionStorage.removeItem(STORAGE_KEY);
  history.replaceState(null, '', request?.returnUrl ?? '/');
  return { request, params };
}

function readIdToken({ request, params }: SignInResponse): string | null {
  if (params.get('state') !== request?.state) throw new Error('The response’s state matches no request of this tab');
  if (params.get('error') === 'access_denied') return null;
  const idToken = params.get('id_token');
  if (!idToken) throw new Error(`Google responded with error ${params.get('error')}`);
  if (jwtDecode<{ nonce?: string }>(idToken).nonce !== request.nonce) {
    throw new Error('The nonce of id_token differs from the request’s');
  }
  return idToken;
}

/** Must be called before the router reads the address. clientId is a web OAuth client that may redirect to `/`. */
export function createGoogleRedirectSignIn(clientId: string): GoogleSignIn {
  let response = takeResponse();

  return {
    async requestIdToken() {
      if (!clientId) throw new MissingSettingError('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
      const request = { state: crypto.randomUUID(), nonce: crypto.randomUUID(), returnUrl: location.href };
      sessionStorage.setItem(STORAGE_KEY, JSON.stringify(request));
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: `${location.origin}/`,
        response_type: 'id_token',
        scope: 'openid profile email',
        prompt: 'select_account',
        state: request.state,
        nonce: request.nonce,
      });
      location.assign(`${AUTHORIZATION_ENDPOINT}?${query}`);
      return null;
    },

    async takeLaunchIdToken() {
      const launchResponse = response;
      response = null;
      return launchResponse && readIdToken(launchResponse);
    },
  };
}
