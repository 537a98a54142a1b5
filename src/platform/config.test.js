import Config from 'react-native-config';

import { version } from '../../package.json';
import { loadConfig } from './config';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('returns API_URL without a trailing slash', () => {
  jest.replaceProperty(global, '__DEV__', false);
  Config.API_URL = 'https://api.example.com/';

  expect(loadConfig().apiUrl).toBe('https://api.example.com');
});

test('returns the package version', () => {
  Config.API_URL = 'https://api.example.com';

  expect(loadConfig().appVersion).toBe(version);
});

test('accepts HTTP in a debug build', () => {
  Config.API_URL = 'http://localhost:3000';

  expect(loadConfig().apiUrl).toBe('http://localhost:3000');
});

test('refuses HTTP in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);
  Config.API_URL = 'http://api.example.com';

  expect(loadConfig).toThrow(
    'API_URL must start with https://, received "http://api.example.com"',
  );
});

test('refuses a missing API_URL', () => {
  Config.API_URL = undefined;

  expect(loadConfig).toThrow('API_URL must start with');
});
