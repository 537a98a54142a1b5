import pg from 'pg';
import { createLogger } from '../logger.js';
import { connectPool } from './pool.js';
import { sql } from './sql.js';

const DUPLICATE_DATABASE = '42P04';

/** Returns `databaseUrl` with its database replaced by `databaseName`. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getEscapedDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runMaintenanceStatement(databaseUrl, statement) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const pool = await connectPool(maintenanceUrl, createLogger());
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Creates the database of `databaseUrl` unless it exists, as a copy of `templateUrl` if given. */
export async function createDatabase(databaseUrl, templateUrl) {
  const name = getEscapedDatabaseName(databaseUrl);
  const source = templateUrl
    ? `TEMPLATE ${getEscapedDatabaseName(templateUrl)}`
    : `TEMPLATE template0 ENCODING 'UTF8'`;
  try {
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${name} ${source}`,
    );
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE) {
      throw error;
    }
  }
}

/**
 * Ends this role's connections to the database of `databaseUrl`, then drops it. WITH (FORCE) would
 * fail for an unprivileged role whenever an autovacuum worker is in the database.
 */
export async function dropDatabase(databaseUrl) {
  await runMaintenanceStatement(
    databaseUrl,
    sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = ${getDatabaseName(databaseUrl)} AND usename = current_user`,
  );
  const name = getEscapedDatabaseName(databaseUrl);
  await runMaintenanceStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name}`);
}
