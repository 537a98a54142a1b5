import { CommanderError } from 'commander';
import { createProgram } from '../src/admin/program.js';
import { loadConfig } from '../src/config.js';
import { assertDatabaseMigrated } from '../src/database/migration-status.js';
import { createDependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';

let dependencies;

// A reader such as `head` closes the pipe once it has enough lines, which is not a failure.
process.stdout.on('error', error => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

const program = createProgram({
  getDependencies: async () => {
    // Standard output holds only the result, so that it can be redirected to a file.
    const logger = createLogger(process.stderr);
    dependencies = await createDependencies(loadConfig(), { logger });
    await assertDatabaseMigrated(dependencies);
    return dependencies;
  },
  writeOut: text => process.stdout.write(text),
  writeErr: text => process.stderr.write(text),
});

try {
  await program.parseAsync();
} catch (error) {
  // Commander has already printed its own errors and help.
  if (!(error instanceof CommanderError)) {
    console.error(`error: ${error.message}`);
  }
  process.exitCode = error.exitCode ?? 1;
} finally {
  await dependencies?.pool.end();
}
