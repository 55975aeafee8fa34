const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Metro watches workspaces by default; these directories belong to the root package.
config.watchFolders.push(...['src', 'assets', 'modules'].map((directory) => path.join(__dirname, '..', directory)));

module.exports = config;
