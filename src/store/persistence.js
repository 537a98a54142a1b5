const FORMAT_VERSION = 'v1';
const SESSION_KEY = `${FORMAT_VERSION}/session`;
const TOMBSTONE = 'null';

class StorageError extends Error {
  constructor(cause) {
    super(`Device storage failed: ${cause.message}`, { cause });
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}

function throwStorageError(cause) {
  throw new StorageError(cause);
}

function getUserPrefix(userId) {
  return `${FORMAT_VERSION}/${userId}/`;
}

function parseKey(key) {
  const [, , collection, id] = key.split('/');
  return { collection, id };
}

/** Stores each record as JSON under its own key, `v1/<userId>/<collection>/<id>`. */
export function createPersistence(storage) {
  let lastOperation = Promise.resolve();

  async function findKeys(isMatch) {
    const keys = await storage.getAllKeys();
    return keys.filter(isMatch);
  }

  return {
    /** Runs `operation` after every earlier one has settled, and returns its result. */
    runExclusive(operation) {
      lastOperation = lastOperation.then(operation, operation);
      return lastOperation;
    },

    async readSession() {
      const values = await storage.getMany([SESSION_KEY]);
      return JSON.parse(values[SESSION_KEY]);
    },

    writeSession(session) {
      return storage
        .setMany({ [SESSION_KEY]: JSON.stringify(session) })
        .catch(throwStorageError);
    },

    /** Returns a user's records as `{ [collection]: { [id]: record } }`; a deleted record is null. */
    async readRecords(userId) {
      const values = await storage.getMany(
        await findKeys(key => key.startsWith(getUserPrefix(userId))),
      );
      const records = {};
      for (const [key, value] of Object.entries(values)) {
        const { collection, id } = parseKey(key);
        records[collection] ??= {};
        records[collection][id] = JSON.parse(value);
      }
      return records;
    },

    /**
     * Writes `changes` atomically. Storage has no transaction that both sets and removes keys,
     * so a deleted (null) record is written as a tombstone, which `compactStorage` removes.
     */
    async writeRecords(userId, changes) {
      const entries = Object.entries(changes).flatMap(([collection, records]) =>
        Object.entries(records).map(([id, record]) => [
          `${getUserPrefix(userId)}${collection}/${id}`,
          JSON.stringify(record),
        ]),
      );
      if (entries.length > 0) {
        await storage
          .setMany(Object.fromEntries(entries))
          .catch(throwStorageError);
      }
    },

    /** Removes every user's records in `collections`. */
    async removeCollections(collections) {
      const keys = await findKeys(key =>
        collections.includes(parseKey(key).collection),
      );
      await storage.removeMany(keys).catch(throwStorageError);
    },

    /** Removes tombstones and returns the JSON text of every remaining record of every user. */
    async compactStorage() {
      const values = await storage.getMany(await storage.getAllKeys());
      await storage.removeMany(
        Object.keys(values).filter(key => values[key] === TOMBSTONE),
      );
      return Object.values(values);
    },
  };
}
