import pg from 'pg';
import { createLogger } from '../logger.js';
import { connectPool } from './pool.js';

const DUPLICATE_DATABASE = '42P04';

/** Returns `databaseUrl` with its database replaced by `databaseName`. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getEscapedDatabaseName(databaseUrl) {
  const { pathname } = new URL(databaseUrl);
  return pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl, text) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const pool = await connectPool(maintenanceUrl, createLogger());
  try {
    await pool.query(text);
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

export async function dropDatabase(databaseUrl) {
  const name = getEscapedDatabaseName(databaseUrl);
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
