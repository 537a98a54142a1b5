import { runner } from 'node-pg-migrate';
import { MIGRATION_DIRECTORY } from './migration-status.js';

/** Applies pending migrations in one transaction and returns their names. */
export async function migrateDatabase({ pool, logger }) {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}
