import { CommanderError } from 'commander';
import { createProgram } from '../src/admin/program.js';
import { loadConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';

let dependencies;

const program = createProgram({
  getDependencies: async () => {
    dependencies = await createDependencies(loadConfig());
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
