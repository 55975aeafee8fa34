const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory imports only from its own layer and the layers after it. */
const LAYERS = [
  ['src/app'],
  ['src/components'],
  ['src/hooks', 'src/context'],
  ['src/runtime'],
  ['src/recording', 'src/sync', 'src/lib'],
  ['src/scale', 'src/db', 'src/services'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() }));
const workspaceZones = [
  { target: 'domain', from: ['src', 'server'] },
  { target: 'server', from: 'src' },
  { target: 'src', from: 'server' },
  { target: ['index.ts', 'src', 'domain', 'server', 'modules'], from: ['dev', 'tests', 'bench'] },
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const BROWSER_FILES = [
  '**/*.web.{ts,tsx}',
  'src/services/{browser-tab-lock,google-redirect-sign-in}.ts',
  'src/components/transactions/table/**',
];

// Node or Chromium has all of these, so a use would pass every test and crash on a phone.
const HERMES_MESSAGE = 'It is missing or unconfirmed on Hermes with the Expo polyfills.';
const MISSING_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'WebAssembly',
  'Worker',
  'XMLSerializer',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'sessionStorage',
];
const MISSING_STATIC_PROPERTIES = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const MISSING_METHODS = ['formatRange', 'formatToParts', 'throwIfAborted', 'toBase64', 'toHex', 'toSorted'];
const missingProperties = [
  ...MISSING_METHODS.map((property) => ({ property })),
  ...Object.entries(MISSING_STATIC_PROPERTIES).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
];
/** Matches `map.values().filter(…)`, but not `Object.values(map).filter(…)`. */
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"]';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
    },
  },
  {
    files: ['src/{runtime,recording,sync,db}/**', 'src/scale/decoders/**', 'domain/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'zustand'] },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: [...TEST_FILES, ...BROWSER_FILES],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': ['error', ...missingProperties.map((item) => ({ ...item, message: HERMES_MESSAGE }))],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }],
    },
  },
]);
