import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { internalStorage } from './internalStorage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('app');

beforeEach(() => database.clear());
afterEach(() => jest.restoreAllMocks());

test('reads the entries that were written', async () => {
  await storage.setMany({ a: '1', b: '2' });

  await expect(storage.getMany(['a', 'b'])).resolves.toEqual({
    a: '1',
    b: '2',
  });
});

test('returns null for a key that the database omits', async () => {
  jest.spyOn(database, 'getMany').mockResolvedValue({});

  await expect(storage.getMany(['a'])).resolves.toEqual({ a: null });
});

test('removes only the given keys', async () => {
  await storage.setMany({ a: '1', b: '2' });

  await storage.removeMany(['a']);

  await expect(storage.getAllKeys()).resolves.toEqual(['b']);
});

test.each(['getMany', 'removeMany'])(
  '%s stays below the SQLite parameter limit',
  async methodName => {
    const method = jest.spyOn(database, methodName);
    const keys = Array.from({ length: 1200 }, (_, index) => `key-${index}`);

    await storage[methodName](keys);

    expect(method.mock.calls.map(([batch]) => batch.length)).toEqual([
      500, 500, 200,
    ]);
  },
);

test("does not list the adapters' internal keys", async () => {
  await internalStorage.setItem('installationMarker', 'true');

  await expect(storage.getAllKeys()).resolves.toEqual([]);
});

test('rejects when a write fails', async () => {
  jest.spyOn(database, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(storage.setMany({ a: '1' })).rejects.toThrow('SQLITE_FULL');
});
