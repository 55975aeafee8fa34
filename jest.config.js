// Local times must not depend on the machine. This zone differs from UTC and has daylight saving time.
process.env.TZ = 'America/Chicago';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // Reading a global is slow in Jest's sandbox, so the most used ones become local variables of each module.
  sandboxInjectedGlobals: ['Array', 'Error', 'Infinity', 'JSON', 'Math', 'Number', 'Object', 'String'],
};

const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true };

/** Replaces the preset's Babel transform, which takes ten times as long to fill an empty cache. */
function createSwcTransform(platform, parser) {
  // These options do what babel-preset-expo does in the app's bundle.
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } } },
  };
  return ['@swc/jest', { jsc: { parser, transform, target: 'es2022' } }];
}

/** `*.test.tsx` files render screens or call Expo modules, once per phone platform. */
function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: {
      '\\.ts$': createSwcTransform(platform, { syntax: 'typescript' }),
      '\\.tsx$': createSwcTransform(platform, { syntax: 'typescript', tsx: true }),
      '\\.js$': createSwcTransform(platform, FLOW_PARSER),
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/screens/setup.ts'],
  };
}

/** `*.test.ts` files import no React Native and run on plain Node. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The default leaves one core unused, which is half of a small CI machine.
  maxWorkers: '100%',
  // A worker retains memory from every screen test file.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
