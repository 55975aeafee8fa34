const rootConfig = require('../app.config');

// This project only bundles JavaScript. The native build, and therefore every config plugin, belongs to the root.
module.exports = {
  ...rootConfig,
  icon: '../assets/icon.png',
  android: { package: rootConfig.android.package },
  web: { ...rootConfig.web, favicon: '../assets/favicon.png' },
  plugins: [],
};
