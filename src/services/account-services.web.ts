import { asyncNoop } from 'es-toolkit';

import type { AccountServices } from './account-services';
import { createGoogleRedirectSignIn } from './google-redirect-sign-in';
import type { NetworkMonitor } from './network';

/** Includes visibilitychange, because a browser delays the sync timer of a hidden tab. */
const NETWORK_EVENT_NAMES = ['online', 'offline', 'visibilitychange'];

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const name of NETWORK_EVENT_NAMES) window.addEventListener(name, reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

export function createAccountServices(): AccountServices {
  return {
    apiUrl: location.origin,
    fetch: (url, init) => fetch(url, init),
    network: browserNetwork,
    // The refresh token is an HttpOnly cookie, and the session token stays in memory.
    secureStorage: { getItem: async () => null, setItem: asyncNoop, removeItem: asyncNoop },
    deviceName: 'Desktop site',
    googleSignIn: createGoogleRedirectSignIn(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? ''),
  };
}
