const APPLICATION_ID = 'com.cartload.app';
const BRAND_GREEN = '#1B6B3F';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Cartload',
  slug: 'cartload',
  version: require('./package.json').version,
  // Google redirects to the application id as a scheme after sign-in.
  scheme: ['cartload', APPLICATION_ID],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // A restored database would give a second device the same device id, and both would record for one cart.
    allowBackup: false,
    // expo-task-manager delivers location updates as persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      backgroundColor: BRAND_GREEN,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    ['expo-splash-screen', { backgroundColor: BRAND_GREEN, image: './assets/splash-icon.png', imageWidth: 200 }],
    'expo-sharing',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    // Its backup rules also keep the database out of a device-to-device transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    // The truck alarm must sound with the screen off.
    ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Cartload saves where each unload happened, also while the screen is off.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location always links CMMotionActivityManager, and App Store Connect rejects that without this text.
        motionUsagePermission: 'Cartload’s location library can read motion activity, but Cartload never requests it.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/adaptive-icon.png',
      },
    ],
    // Changes to native files run in reverse order, so these plugins precede the ones whose output they edit.
    './plugins/with-uncapped-location',
    './plugins/without-background-fetch',
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission: 'Cartload reads your grain cart’s scale over Bluetooth to record each unload.',
        modes: ['central'],
        // Lets Android 12 and later use Bluetooth when location is denied.
        neverForLocation: true,
      },
    ],
  ],
};
