const RECORD_PREFIX = 'storage/';
const TOKENS_KEY = 'keychain';

// `device.keyValueStore` has the get, set, delete and keys methods of a Map.

export function createStorage({ keyValueStore }) {
  return {
    getAllKeys: async () =>
      [...keyValueStore.keys()]
        .filter(key => key.startsWith(RECORD_PREFIX))
        .map(key => key.slice(RECORD_PREFIX.length)),
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, keyValueStore.get(RECORD_PREFIX + key) ?? null]),
      ),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) =>
        keyValueStore.set(RECORD_PREFIX + key, value),
      ),
    removeMany: async keys =>
      keys.forEach(key => keyValueStore.delete(RECORD_PREFIX + key)),
  };
}

export function createTokenStorage({ keyValueStore }) {
  return {
    loadTokens: async () => JSON.parse(keyValueStore.get(TOKENS_KEY) ?? null),
    async saveTokens(tokens) {
      keyValueStore.set(TOKENS_KEY, JSON.stringify(tokens));
    },
    async clearTokens() {
      keyValueStore.delete(TOKENS_KEY);
    },
  };
}
