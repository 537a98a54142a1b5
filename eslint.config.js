const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const hermesParser = require('hermes-eslint');

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'A release bundle contains nothing from dev/.',
};
const SERVER_IMPORTS = {
  group: ['**/server/**'],
  message: 'server/openapi.json is the only link between app and server.',
};
const PLATFORM_IMPORTS = {
  group: ['**/platform', '**/platform/**'],
  message: 'Only index.js imports src/platform/. Call usePlatform().',
};
const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-vision-camera*',
    'react-native-webview',
  ],
  message: 'Only src/platform/ imports a library that needs a device.',
};
const REACT_AND_STORE_IMPORTS = {
  group: ['react', 'react-native', 'react-redux', '@reduxjs/*', '**/store/**'],
  message: 'src/domain/ holds pure rules.',
};
const STORE_IMPORTS = {
  group: ['react-redux', '**/store/**'],
  message: 'src/components/ has no store access.',
};
const RELEASE_RESTRICTIONS = [DEV_IMPORTS, SERVER_IMPORTS];
const APP_RESTRICTIONS = [
  ...RELEASE_RESTRICTIONS,
  PLATFORM_IMPORTS,
  DEVICE_LIBRARY_IMPORTS,
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', '**/*.d.ts'] },
  ...reactNativeConfig,
  {
    languageOptions: { globals: { performance: 'readonly' } },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['specs/**'],
    languageOptions: { parser: hermesParser },
    // The rule calls context.getScope, which ESLint 9 removed.
    rules: { 'ft-flow/use-flow-type': 'off' },
  },
  {
    files: [
      '**/*.mjs',
      '**/*.test.js',
      '*.config.js',
      'dev/**/*.js',
      'e2e/**/*.js',
    ],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  restrictImports(['src/**/*.js'], APP_RESTRICTIONS),
  restrictImports(['index.js', 'src/platform/**/*.js'], RELEASE_RESTRICTIONS),
  restrictImports(
    ['src/domain/**/*.js'],
    [...APP_RESTRICTIONS, REACT_AND_STORE_IMPORTS],
  ),
  restrictImports(
    ['src/components/**/*.js'],
    [...APP_RESTRICTIONS, STORE_IMPORTS],
  ),
];
