const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.dev/', '<rootDir>/dist/'];

/** Packages that publish only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@?hono',
  '@bjorn3',
  '@borewit',
  '@exodus',
  'encoding-sniffer',
  'media-typer',
  'music-metadata',
  'p-map',
  'strtok3',
  'token-types',
  'win-guid',
  'entities',
  'foliate-js',
  'jose',
  'parse5',
];
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@?firebase',
  'foliate-js',
];

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.ts`),
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ES_MODULE_PACKAGES.join('|')})/)`],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

function createPlatformProject(platform) {
  const configFile = require.resolve('./tests/support/babel.config.js');
  const babelTransform = ['babel-jest', { configFile, caller: { name: 'metro', bundler: 'jest', platform } }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/tests/{app,components,adapters}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-screen-tests.ts'],
    transform: { '\\.mjs$': babelTransform, '\\.[jt]sx?$': babelTransform },
    // Timers fire only while a test waits, so no animation updates outside `act` and a delay takes no real time.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
    transformIgnorePatterns: [`/node_modules/(?!${REACT_NATIVE_PACKAGES.join('|')})`],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core unused, which halves the speed of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createNodeProject('unit', [
      'admin',
      'admin-site',
      'constants',
      'dev',
      'domain',
      'epub',
      'functions',
      'publishing',
      'reader',
      'services',
    ]),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('api', ['api', 'firestore-rules']),
    createNodeProject('integration', ['integration']),
  ],
};
