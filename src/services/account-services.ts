import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

import { createGoogleSignIn, type GoogleSignIn } from './google-sign-in';
import type { KeyValueStorage } from './key-value-storage';
import { createNetworkMonitor, type NetworkMonitor } from './network';
import { secureStorage } from './secure-storage';

export type Fetch = (url: string, init: RequestInit) => Promise<Pick<Response, 'ok' | 'status' | 'json'>>;

export interface AccountServices {
  /** The server's origin, without a trailing slash. Empty in a build without EXPO_PUBLIC_API_URL. */
  apiUrl: string;
  fetch: Fetch;
  network: NetworkMonitor;
  /** Holds the tokens and the deviceId on a phone. The desktop site never calls it. */
  secureStorage: KeyValueStorage;
  /** Names this device to the user's other devices. */
  deviceName: string;
  googleSignIn: GoogleSignIn;
}

export function createAccountServices(): AccountServices {
  const googleClientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  return {
    apiUrl: (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, ''),
    fetch: (url, init) => fetch(url, init),
    network: createNetworkMonitor(),
    secureStorage,
    // Since iOS 16, deviceName is only "iPhone" or "iPad".
    deviceName: Platform.select({ ios: modelName, default: deviceName }) ?? 'Phone or tablet',
    googleSignIn: createGoogleSignIn(googleClientId ?? ''),
  };
}
