import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { parseConfig } from '../src/config.js';
import { createDatabase, dropDatabase } from '../src/database/provisioning.js';
import { createDependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { clock } from './clock.js';
import { generateDatabaseUrl } from './database-url.js';

export { clock };

export const testServer = { url: null, dependencies: null, logLines: [] };

/** Runs a server with its own database and photo directory for the calling test file. */
export function setUpTestServer(environment) {
  let server;

  beforeAll(async () => {
    const templateUrl = inject('templateDatabaseUrl');
    const config = parseConfig({
      DATABASE_URL: generateDatabaseUrl(templateUrl),
      PHOTO_DIRECTORY: await mkdtemp(path.join(os.tmpdir(), 'inrush-photos-')),
      PORT: '0',
      ...environment,
    });
    await createDatabase(config.databaseUrl, templateUrl);
    const logger = createLogger({
      write: line => testServer.logLines.push(line),
    });
    testServer.dependencies = await createDependencies(config, {
      clock,
      logger,
    });
    server = await startServer(testServer.dependencies);
    testServer.url = server.url;
  });

  beforeEach(({ onTestFailed }) => {
    testServer.logLines = [];
    onTestFailed(() => console.error(testServer.logLines.join('')));
  });

  afterEach(() => clock.resetTime());

  afterAll(async () => {
    const { pool, config } = testServer.dependencies;
    await server.stop();
    await pool.end();
    await dropDatabase(config.databaseUrl);
    await rm(config.photoDirectory, { recursive: true });
  });
}

/** Returns the number of rows in `table` whose `column` equals `value`. */
export async function countRows(table, column, value) {
  const { rowCount } = await testServer.dependencies.pool.query(
    `SELECT FROM ${table} WHERE ${column} = $1`,
    [value],
  );
  return rowCount;
}
