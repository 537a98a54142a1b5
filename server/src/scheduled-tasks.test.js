import { expect, test } from 'vitest';
import { createStaffedSphere } from '../test/factories.js';
import { postLogin } from '../test/requests.js';
import {
  clock,
  countRows,
  setUpTestServer,
  testServer,
} from '../test/test-server.js';
import { startScheduledTasks } from './scheduled-tasks.js';

setUpTestServer();

/** Each task runs at the start, and stopping waits for that run. */
function runTasksOnce(overrides) {
  const stopTasks = startScheduledTasks({
    ...testServer.dependencies,
    ...overrides,
  });
  return stopTasks();
}

test.each([
  ['sessions', 59, 1],
  ['sessions', 61, 0],
  ['idempotency_keys', 89, 2],
  ['idempotency_keys', 91, 0],
])("a user's %s after %i days number %i", async (table, days, rowCount) => {
  const { electrician } = await createStaffedSphere();
  clock.advanceBy({ days });

  await runTasksOnce();

  expect(await countRows(table, 'user_id', electrician.id)).toBe(rowCount);
});

test('prunes only the rate limits that have expired', async () => {
  const { pool } = testServer.dependencies;
  await pool.query(`INSERT INTO rate_limits VALUES ('expired', 1, 0)`);
  await postLogin('unknown@example.com', 'incorrect');

  await runTasksOnce();

  expect(await countRows('rate_limits', 'key', 'expired')).toBe(0);
  expect(await countRows('rate_limits', 'points', 1)).toBe(2);
});

test('logs a failed task instead of ending the process', async () => {
  await runTasksOnce({
    pool: { query: () => Promise.reject(new Error('Connection refused')) },
  });

  expect(testServer.logLines.map(line => JSON.parse(line).task)).toContain(
    'expireOffers',
  );
});
