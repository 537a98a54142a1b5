import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { internalStorage } from './internalStorage';
import { tokenStorage } from './tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const keychainItems = new Map();

beforeEach(async () => {
  keychainItems.clear();
  await internalStorage.clear();
  getGenericPassword.mockImplementation(
    async ({ service }) => keychainItems.get(service) ?? false,
  );
  resetGenericPassword.mockImplementation(async ({ service }) =>
    keychainItems.delete(service),
  );
  setGenericPassword.mockImplementation(async (username, password, options) => {
    keychainItems.set(options.service, { username, password });
    return options;
  });
});

test('loads the saved tokens', async () => {
  await tokenStorage.saveTokens(TOKENS);

  await expect(tokenStorage.loadTokens()).resolves.toEqual(TOKENS);
});

test('saves tokens for this device only, with no biometric prompt', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('loads null after clearTokens', async () => {
  await tokenStorage.saveTokens(TOKENS);

  await tokenStorage.clearTokens();

  await expect(tokenStorage.loadTokens()).resolves.toBeNull();
});

test('deletes the tokens of a previous installation', async () => {
  await tokenStorage.saveTokens(TOKENS);
  await internalStorage.clear();

  const tokens = await tokenStorage.loadTokens();

  expect(tokens).toBeNull();
  expect(keychainItems.size).toBe(0);
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.saveTokens(TOKENS)).rejects.toThrow(
    'setGenericPassword failed',
  );
});

test('rejects when the keychain cannot be read', async () => {
  await tokenStorage.saveTokens(TOKENS);
  getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  await expect(tokenStorage.loadTokens()).rejects.toThrow('E_CRYPTO_FAILED');
});
