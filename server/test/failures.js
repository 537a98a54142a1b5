import { onTestFinished } from 'vitest';
import { testServer } from './test-server.js';

/**
 * Until the test ends, fails each write of a row in `table` that matches the SQL `condition`.
 * The PostgreSQL error names the constraint `injected_failure` and quotes the whole row.
 */
export async function rejectWrites(table, condition = 'true') {
  const { pool } = testServer.dependencies;
  await pool.query(
    `ALTER TABLE ${table} ADD CONSTRAINT injected_failure CHECK (NOT (${condition})) NOT VALID`,
  );
  onTestFinished(() =>
    pool.query(`ALTER TABLE ${table} DROP CONSTRAINT injected_failure`),
  );
}
