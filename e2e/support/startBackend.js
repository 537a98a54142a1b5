import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the server, puts its addresses in the environment, and returns a function that stops it. */
export async function startBackend() {
  const child = fork(path.join(__dirname, 'backendProcess.mjs'), {
    execArgv: [],
  });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exited]);
  if (!addresses?.apiUrl) {
    throw new Error('The test server did not start');
  }
  process.env.TEST_API_URL = addresses.apiUrl;
  process.env.TEST_CONTROL_URL = addresses.controlUrl;

  return async () => {
    child.disconnect();
    await exited;
  };
}
