import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Each key is one SQL parameter, and SQLite before 3.32 (Android 11) accepts at most 999.
const BATCH_SIZE = 500;

const database = createAsyncStorage('app');

function splitIntoBatches(keys) {
  const batches = [];
  for (let index = 0; index < keys.length; index += BATCH_SIZE) {
    batches.push(keys.slice(index, index + BATCH_SIZE));
  }
  return batches;
}

async function getMany(keys) {
  const values = {};
  for (const batch of splitIntoBatches(keys)) {
    Object.assign(values, await database.getMany(batch));
  }
  // The native query returns no row for a missing key.
  return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
}

async function removeMany(keys) {
  await Promise.all(
    splitIntoBatches(keys).map(batch => database.removeMany(batch)),
  );
}

export const storage = {
  getAllKeys: () => database.getAllKeys(),
  getMany,
  /** Writes all entries in one SQLite transaction. */
  setMany: entries => database.setMany(entries),
  removeMany,
};
