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
  ],
};
