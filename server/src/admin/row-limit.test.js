import { json } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { runAdminCommand } from '../../test/admin.js';
import {
  createHandedOffSite,
  createOfferedDispatch,
} from '../../test/factories.js';
import { spawnScript } from '../../test/processes.js';
import { postEvent } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

describe.each(['dispatch', 'event'])('%s list with two rows', noun => {
  async function buildCommand(limit) {
    const { sphere, electrician } = await createOfferedDispatch();
    await postEvent(
      sphere,
      await createHandedOffSite(electrician, { address: '2 Newest Lane' }),
    );
    return [noun, 'list', '--sphere', sphere.id, '--limit', limit, '--json'];
  }

  test('--limit 1 prints the newest, and a notice on standard error', async () => {
    const { child, errorOutput } = spawnScript([
      'bin/admin.js',
      ...(await buildCommand('1')),
    ]);

    expect(await json(child.stdout)).toMatchObject([
      { address: '2 Newest Lane' },
    ]);
    expect(await errorOutput).toContain('Raise --limit');
  });

  test('--limit 2 prints no notice', async () => {
    expect(await runAdminCommand(...(await buildCommand('2')))).not.toContain(
      '--limit',
    );
  });
});

test.each(['0', 'ten', '1000001'])('rejects --limit %s', async limit => {
  await expect(
    runAdminCommand('event', 'list', '--limit', limit),
  ).rejects.toThrow('must be');
});

test('exits quietly when the reader closes the pipe', async () => {
  const { child, exitCode, errorOutput } = spawnScript([
    'bin/admin.js',
    'sphere',
    'list',
  ]);

  child.stdout.destroy();

  expect(await errorOutput).toBe('');
  expect(await exitCode).toBe(0);
});
