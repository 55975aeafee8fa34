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
]);
