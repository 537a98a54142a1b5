import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { buildEnvironment } from './environment.js';
import { readServerUrl } from './server-url.js';
import { testServer } from './test-server.js';

/** Runs a script in `bin/` on the test file's database, until it exits or the test ends. */
export function spawnScript(scriptArguments, environment) {
  const child = spawn(process.execPath, scriptArguments, {
    env: {
      ...buildEnvironment(testServer.dependencies.config),
      ...environment,
    },
  });
  const exitCode = new Promise(resolve => child.once('exit', resolve));
  function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => stopProcess('SIGKILL'));
  return { child, exitCode, errorOutput: text(child.stderr), stopProcess };
}

/** Starts a server process, whose log is appended to `testServer.logLines`. */
export async function spawnServer(environment) {
  const { child, stopProcess } = spawnScript(['bin/start.js'], environment);
  createInterface(child.stdout).on('line', line =>
    testServer.logLines.push(`${line}\n`),
  );
  return { serverUrl: await readServerUrl(child), stopProcess };
}
