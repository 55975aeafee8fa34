// Checks the Android manifest and the Info.plist that app.config.js and its plugins generate.
import { execFileSync } from 'node:child_process';

let manifest;
let infoPlist;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

function listAndroidPermissions() {
  return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .map(({ $: attributes }) => ({
      ...attributes,
      name: attributes['android:name'].replace('android.permission.', ''),
    }))
    .filter((permission) => permission['tools:node'] !== 'remove');
}

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    expect(
      listAndroidPermissions()
        .map(({ name }) => name)
        .sort(),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('scans without location permission on Android 12 and later', () => {
    const scanPermission = listAndroidPermissions().find(({ name }) => name === 'BLUETOOTH_SCAN');
    expect(scanPermission['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  test('caps no location permission at an API level', () => {
    const locationPermissions = listAndroidPermissions().filter(({ name }) => name.startsWith('ACCESS_'));
    expect(locationPermissions.map((permission) => permission['android:maxSdkVersion'])).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('keeps the database out of backups and device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

describe('iOS', () => {
  test('declares the background modes of the alarm, the scale and GPS', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'bluetooth-central', 'location']);
  });

  test('describes only the permissions that the app requests or App Store Connect requires', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      // Added by expo-dev-client for development builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });
});
