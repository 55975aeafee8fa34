const { withAndroidManifest } = require('expo/config-plugins');

/**
 * With neverForLocation, react-native-ble-plx declares the location permissions with maxSdkVersion 30, which disables
 * GPS on Android 12 and later. This removes those entries; expo-location declares the same permissions without a cap.
 */
module.exports = function withUncappedLocation(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission-sdk-23'] = (manifest['uses-permission-sdk-23'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_LOCATION'),
    );
    return manifestConfig;
  });
};
