import NetInfo from '@react-native-community/netinfo';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogleSignIn } from './google-sign-in';
import { MissingSettingError } from './missing-setting-error';
import { createNetworkMonitor } from './network';
import { secureStorage } from './secure-storage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-application', () => ({ applicationId: 'com.cartload.app' }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => array.fill(7),
  digestStringAsync: async () => 'challenge',
}));

describe('Google sign-in', () => {
  const googleSignIn = createGoogleSignIn('client-1');

  function redirectWith(params) {
    openAuthSessionAsync.mockImplementation(async (authUrl, redirectUri) => {
      const state = new URL(authUrl).searchParams.get('state');
      return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
    });
  }

  beforeEach(() => {
    const json = JSON.stringify({ access_token: 'access-1', id_token: 'id-1' });
    const headers = new Map([
      ['Content-Type', 'application/json'],
      ['content-type', 'application/json'],
    ]);
    globalThis.fetch = jest.fn(async () => ({
      ok: true,
      headers,
      text: async () => json,
      json: async () => JSON.parse(json),
    }));
  });

  test('exchanges the code and its PKCE verifier for the ID token', async () => {
    redirectWith({ code: 'code-1' });
    expect(await googleSignIn.requestIdToken()).toBe('id-1');
    expect(Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body))).toEqual({
      grant_type: 'authorization_code',
      client_id: 'client-1',
      code: 'code-1',
      code_verifier: expect.stringMatching(/^\w{43,128}$/),
      redirect_uri: 'com.cartload.app:/oauthredirect',
    });
  });

  test('treats a closed browser as a cancellation', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await googleSignIn.requestIdToken()).toBeNull();
  });

  test('treats refused consent as a cancellation', async () => {
    redirectWith({ error: 'access_denied' });
    expect(await googleSignIn.requestIdToken()).toBeNull();
  });

  test('rejects an empty clientId as a missing setting', async () => {
    await expect(createGoogleSignIn('').requestIdToken()).rejects.toThrow(MissingSettingError);
  });

  test('rejects a redirect with another state', async () => {
    redirectWith({ code: 'code-1', state: 'other' });
    await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
  });
});

test('tokens stay readable while the device is locked', async () => {
  await secureStorage.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('the network monitor ignores a change of signal strength', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
  emitState({ type: 'wifi', isConnected: true, details: { strength: 60 } });
  emitState({ type: 'none', isConnected: false });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
