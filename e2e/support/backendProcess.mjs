// The child process behind startBackend.js: the real server on a temporary database, and a
// loopback control endpoint that runs administrator commands and SQL for the tests.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { ARTICLE_DIRECTORY, seedDatabase } from '../../dev/seed/index.mjs';
import { createProgram } from '../../server/src/admin/program.js';
import { importArticles } from '../../server/src/articles/service.js';
import { loadConfig, parseConfig } from '../../server/src/config.js';
import { migrateDatabase } from '../../server/src/database/migrate.js';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../server/src/database/provisioning.js';
import { queryRows } from '../../server/src/database/sql.js';
import { createDependencies } from '../../server/src/dependencies.js';
import { startScheduledTasks } from '../../server/src/scheduled-tasks.js';
import { startServer } from '../../server/src/server.js';

const OPERATIONS = {
  seedDatabase,
  runSql: ({ pool }, text, values) => queryRows(pool, { text, values }),
  async runAdminCommand(dependencies, ...commandArguments) {
    let output = '';
    const appendOutput = text => (output += text);
    const program = createProgram({
      getDependencies: () => dependencies,
      writeOut: appendOutput,
      writeErr: appendOutput,
    });
    await program.parseAsync([...commandArguments, '--json'], { from: 'user' });
    return JSON.parse(output);
  },
};

/** Returns the control URL. Its random path keeps other local programs from running SQL through it. */
async function startControlServer(dependencies) {
  const secretPath = `/${randomUUID()}`;
  const server = http.createServer(async (request, response) => {
    if (request.url !== secretPath) {
      response.writeHead(404).end();
      return;
    }
    const { operation, operationArguments } = await json(request);
    try {
      response.end(
        JSON.stringify(
          await OPERATIONS[operation](dependencies, ...operationArguments),
        ),
      );
    } catch (error) {
      response.writeHead(500).end(error.message);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}${secretPath}`;
}

async function runBackend() {
  const stopRequested = Promise.race([
    once(process, 'disconnect'),
    once(process, 'SIGINT'),
  ]);
  const config = parseConfig({
    DATABASE_URL: replaceDatabaseName(
      loadConfig().databaseUrl,
      `inrush_test_${randomUUID()}`,
    ),
    PHOTO_DIRECTORY: await mkdtemp(path.join(os.tmpdir(), 'inrush-photos-')),
    PORT: '0',
  });
  await createDatabase(config.databaseUrl);
  const dependencies = await createDependencies(config);
  await migrateDatabase(dependencies);
  await importArticles(dependencies, ARTICLE_DIRECTORY);
  const server = await startServer(dependencies);
  const stopScheduledTasks = startScheduledTasks(dependencies);
  process.send({
    apiUrl: server.url,
    controlUrl: await startControlServer(dependencies),
  });

  await stopRequested;
  await Promise.all([server.stop(), stopScheduledTasks()]);
  await dependencies.pool.end();
  await dropDatabase(config.databaseUrl);
  await rm(config.photoDirectory, { recursive: true });
}

runBackend().then(
  () => process.exit(0),
  error => {
    console.error(`error: ${error.message}`);
    process.exit(1);
  },
);
