import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { StoreBilling } from './store-billing';

export interface ProServices {
  /** Null on Android and the desktop site, which sell nothing. */
  storeBilling: StoreBilling | null;
  /** App Review requires this link beside a subscription offer. */
  privacyPolicyUrl: string | undefined;
}

export function createProServices(): ProServices {
  return {
    storeBilling: Platform.OS === 'ios' ? requireNativeModule<StoreBilling>('CartloadStoreKit') : null,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  };
}
