const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  '@shopify',
  'd3-',
  'immer',
  'react-redux',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/dev/jestSetup.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  // Each file that mounts the app adds to its worker's heap. Releasing more than 1 GB can
  // exceed the 500 ms that Jest allows a worker to exit, so larger workers are restarted.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      testMatch: ['<rootDir>/e2e/**/*.test.js'],
      globalSetup: '<rootDir>/e2e/support/jestGlobalSetup.js',
      globalTeardown: '<rootDir>/e2e/support/jestGlobalTeardown.js',
    },
  ],
};
