import { createInterface } from 'node:readline';

/** Resolves to the URL that the server process `child` logs, or rejects when it exits first. */
export function readServerUrl(child) {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const { url } = JSON.parse(line);
      if (url) {
        resolve(url);
      }
    });
    child.once('exit', exitCode =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
  });
}
