import { createProgram } from '../src/admin/program.js';
import { testServer } from './test-server.js';

/** Runs an administrator command and returns what it printed. Rejects when the command fails. */
export async function runAdminCommand(...commandArguments) {
  const chunks = [];
  const appendChunk = chunk => chunks.push(chunk);
  const program = createProgram({
    getDependencies: () => testServer.dependencies,
    writeOut: appendChunk,
    writeErr: appendChunk,
  });
  await program.parseAsync(commandArguments, { from: 'user' });
  return chunks.join('');
}

export async function runAdminCommandAsJson(...commandArguments) {
  return JSON.parse(await runAdminCommand(...commandArguments, '--json'));
}
