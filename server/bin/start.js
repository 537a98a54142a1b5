import { loadConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';
import { startScheduledTasks } from '../src/scheduled-tasks.js';
import { startServer } from '../src/server.js';

try {
  const dependencies = await createDependencies(loadConfig());
  const server = await startServer(dependencies);
  const stopScheduledTasks = startScheduledTasks(dependencies);
  const signalReceived = new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
  dependencies.logger.info({ url: server.url }, 'Listening');

  await signalReceived;
  await Promise.all([server.stop(), stopScheduledTasks()]);
  await dependencies.pool.end();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exit(1);
}
