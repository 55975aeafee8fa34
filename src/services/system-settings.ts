import { Linking, Platform } from 'react-native';

/** `app` has Cartload's permissions. iOS lets an app open no other page. */
export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemSettings {
  openPage(page: SettingsPage): Promise<void>;
}

const ANDROID_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const deviceSystemSettings: SystemSettings = {
  openPage: (page) =>
    Platform.OS === 'android' && page !== 'app' ? Linking.sendIntent(ANDROID_INTENTS[page]) : Linking.openSettings(),
};
