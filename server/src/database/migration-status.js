import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { queryRows, sql } from './sql.js';

const UNDEFINED_TABLE = '42P01';

export const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

async function findAppliedNames(pool) {
  try {
    const rows = await queryRows(pool, sql`SELECT name FROM migrations`);
    return rows.map(row => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      return [];
    }
    throw error;
  }
}

/** Accepts migrations that this release lacks, so that its processes can restart during an upgrade. */
export async function assertDatabaseMigrated({ pool }) {
  const appliedNames = await findAppliedNames(pool);
  const pendingFile = (await readdir(MIGRATION_DIRECTORY))
    .sort()
    .map(fileName => path.parse(fileName))
    .find(({ name, ext }) => ext === '.sql' && !appliedNames.includes(name));
  if (pendingFile) {
    throw new Error(
      `The database lacks migration ${pendingFile.name}. Run "npm run migrate".`,
    );
  }
}
