// Fails when the iOS or Android bundle in an export contains a stand-in, a test login or any other development module.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const PRODUCTION_MODULE_PATH = '/src/services/create-services.ts';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests|bench)\//;

function listModulePaths(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

function checkBundle(exportDirectory, platform) {
  const modulePaths = listModulePaths(exportDirectory, platform);
  // Otherwise a missing source map, or another path format, would pass.
  if (!modulePaths.includes(PRODUCTION_MODULE_PATH)) {
    throw new Error(`No ${platform} source map in ${exportDirectory} lists ${PRODUCTION_MODULE_PATH}`);
  }
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, tests/ or bench/`);
}

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: node scripts/check-native-bundles.js EXPORT_DIRECTORY');
for (const platform of PLATFORMS) checkBundle(exportDirectory, platform);
