import { randomUUID } from 'node:crypto';
import { replaceDatabaseName } from '../src/database/provisioning.js';

/** Returns the URL of an unused database name on the server of `databaseUrl`. */
export function generateDatabaseUrl(databaseUrl) {
  return replaceDatabaseName(databaseUrl, `inrush_test_${randomUUID()}`);
}
