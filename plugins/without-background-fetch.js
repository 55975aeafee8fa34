const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares the `fetch` background mode, and App Review rejects a mode that is unused. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = (infoPlist.UIBackgroundModes ?? []).filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
