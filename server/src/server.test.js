import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import selfsigned from 'selfsigned';
import { describe, expect, onTestFinished, test } from 'vitest';
import { generateDatabaseUrl } from '../test/database-url.js';
import {
  createOfferedDispatch,
  createOnSiteDispatch,
} from '../test/factories.js';
import { interruptBlockedOperation } from '../test/locks.js';
import { buildOutcome } from '../test/payloads.js';
import { spawnScript, spawnServer } from '../test/processes.js';
import { connectUser, waitForMessages } from '../test/push.js';
import { sendWrite } from '../test/requests.js';
import { setUpTestServer, testServer } from '../test/test-server.js';
import { assertDatabaseMigrated } from './database/migration-status.js';
import { runTransaction } from './database/pool.js';
import { createDatabase, dropDatabase } from './database/provisioning.js';
import { startServer } from './server.js';

setUpTestServer();

describe('start-up', () => {
  async function expectOneLineFailure({ exitCode, errorOutput }, text) {
    expect((await errorOutput).split('\n')).toEqual([
      expect.stringContaining(text),
      '',
    ]);
    expect(await exitCode).toBe(1);
  }

  test.each(['bin/start.js', 'bin/admin.js sphere list'])(
    '%s on an unmigrated database names the command to run',
    async command => {
      const databaseUrl = generateDatabaseUrl(
        testServer.dependencies.config.databaseUrl,
      );
      await createDatabase(databaseUrl);
      onTestFinished(() => dropDatabase(databaseUrl));

      const script = spawnScript(command.split(' '), {
        DATABASE_URL: databaseUrl,
      });

      await expectOneLineFailure(script, 'npm run migrate');
    },
  );

  test.each(['bin/start.js', 'bin/admin.js sphere list'])(
    '%s on a missing database names DATABASE_URL',
    async command => {
      const script = spawnScript(command.split(' '), {
        DATABASE_URL: generateDatabaseUrl(
          testServer.dependencies.config.databaseUrl,
        ),
      });

      await expectOneLineFailure(script, 'DATABASE_URL');
    },
  );

  test('names a migration that an older database lacks', async () => {
    const check = runTransaction(testServer.dependencies.pool, async db => {
      await db.query(`DELETE FROM migrations WHERE name = '0006_push'`);
      await assertDatabaseMigrated({ pool: db });
    });

    await expect(check).rejects.toThrow('0006_push');
  });

  test.each([
    ['PHOTO_DIRECTORY', { PHOTO_DIRECTORY: 'package.json/photos' }],
    [
      'TLS_CERT_FILE',
      { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' },
    ],
  ])('names an unusable %s', async (name, environment) => {
    await expectOneLineFailure(
      spawnScript(['bin/start.js'], environment),
      name,
    );
  });
});

describe('with TLS files', () => {
  async function spawnTlsServer() {
    const pems = await selfsigned.generate(
      [{ name: 'commonName', value: 'localhost' }],
      {
        keyType: 'ec',
        algorithm: 'sha256',
      },
    );
    const pemPath = path.join(
      testServer.dependencies.config.photoDirectory,
      'tls.pem',
    );
    await writeFile(pemPath, `${pems.cert}\n${pems.private}`);
    const { serverUrl } = await spawnServer({
      TLS_CERT_FILE: pemPath,
      TLS_KEY_FILE: pemPath,
    });
    return { serverUrl, ca: pems.cert };
  }

  test('serves HTTPS', async () => {
    const { serverUrl, ca } = await spawnTlsServer();

    const [response] = await once(
      https.get(`${serverUrl}/health`, { ca }),
      'response',
    );

    expect(response.resume().statusCode).toBe(204);
  });

  test('serves the push socket', async () => {
    const { technician } = await createOfferedDispatch();

    const client = await connectUser(technician, await spawnTlsServer());

    expect(await waitForMessages(client, 1)).toMatchObject([
      { type: 'offered' },
    ]);
  });
});

describe('stopping', () => {
  test('SIGTERM finishes an open request, closes its connection and exits with 0', async () => {
    const { technician, dispatch } = await createOnSiteDispatch();
    const { serverUrl, stopProcess } = await spawnServer();
    let exitCode;

    const response = await interruptBlockedOperation(
      'earnings',
      () =>
        sendWrite(
          technician,
          'POST',
          `${serverUrl}/outcomes`,
          buildOutcome(dispatch.id),
        ),
      async () => {
        exitCode = stopProcess();
        await expect
          .poll(() => testServer.logLines.join(''))
          .toContain('Stopping');
      },
    );

    expect(response.status).toBe(200);
    expect(response.headers.get('connection')).toBe('close');
    expect(await exitCode).toBe(0);
  });

  test('ends a stalled upload after the drain timeout, and logs no server failure', async () => {
    const server = await startServer(testServer.dependencies, {
      drainTimeoutMs: 10,
    });
    const request = http.request(`${server.url}/auth/login`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'content-length': 100,
        expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const [[error]] = await Promise.all([
      once(request, 'error'),
      server.stop(),
    ]);

    expect(error.code).toBe('ECONNRESET');
    expect(testServer.logLines.join('')).not.toContain('Request failed');
  });
});
