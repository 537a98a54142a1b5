import { loadConfig } from '../src/config.js';
import { assertDatabaseMigrated } from '../src/database/migration-status.js';
import { createDependencies } from '../src/dependencies.js';
import { startScheduledTasks } from '../src/scheduled-tasks.js';
import { startServer } from '../src/server.js';

// Frees a connection that a failover or a firewall dropped silently. Migrations and administrator
// commands can take longer, so only the server sets it.
const QUERY_TIMEOUT_MS = 15_000;

try {
  const dependencies = await createDependencies(loadConfig(), {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  await assertDatabaseMigrated(dependencies);
  await dependencies.photoStorage.assertWritable();
  const server = await startServer(dependencies);
  const stopScheduledTasks = startScheduledTasks(dependencies);
  const signalReceived = new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
  dependencies.logger.info({ url: server.url }, 'Listening');

  const signal = await signalReceived;
  dependencies.logger.info({ signal }, 'Stopping');
  await Promise.all([server.stop(), stopScheduledTasks()]);
  await dependencies.pool.end();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exit(1);
}
