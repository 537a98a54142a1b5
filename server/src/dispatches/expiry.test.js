import { expect, test } from 'vitest';
import { runAdminCommand, runAdminCommandAsJson } from '../../test/admin.js';
import {
  advanceClock,
  createOfferedDispatch,
  createStaffedSphere,
  createTechnician,
  getQueueIds,
} from '../../test/factories.js';
import { rejectWrites } from '../../test/failures.js';
import { countBlockedConnections } from '../../test/locks.js';
import { buildSlot } from '../../test/payloads.js';
import { spawnServer } from '../../test/processes.js';
import { postEvent } from '../../test/requests.js';
import {
  clock,
  countRows,
  setUpTestServer,
  testServer,
} from '../../test/test-server.js';
import { runTransaction } from '../database/pool.js';
import { queryRows, sql } from '../database/sql.js';
import { lockSphere } from '../spheres/queries.js';
import { expireOffers, EXPIRY_BATCH_SIZE } from './expiry.js';

setUpTestServer();

async function createOffers(offerCount) {
  const slots = Array.from({ length: offerCount }, (_, index) =>
    buildSlot({ slotNumber: index + 1, poles: 1 }),
  );
  const { sphere, site } = await createStaffedSphere({ slots });
  for (const slot of slots) {
    await postEvent(sphere, site, { slotId: slot.id });
  }
  return sphere;
}

test('two processes expire and reassign each offer exactly once', async () => {
  const { pool } = testServer.dependencies;
  const offerCount = 2 * EXPIRY_BATCH_SIZE + 1;
  const sphere = await createOffers(offerCount);
  await createTechnician(sphere);
  await pool.query(
    sql`UPDATE dispatches SET expires_at = offered_at WHERE sphere_id = ${sphere.id}`,
  );

  // Both processes have found the overdue offers before either can update one.
  const servers = await runTransaction(pool, async db => {
    await lockSphere(db, sphere.id);
    const startedServers = await Promise.all([spawnServer(), spawnServer()]);
    await expect.poll(countBlockedConnections).toBe(2);
    return startedServers;
  });
  // A process finishes its current run before it exits.
  await Promise.all(servers.map(server => server.stopProcess()));

  expect(
    await queryRows(
      pool,
      sql`
        SELECT state, version, count(*) AS row_count, count(DISTINCT event_id) AS event_count
        FROM dispatches WHERE sphere_id = ${sphere.id} GROUP BY state, version ORDER BY state`,
    ),
  ).toEqual([
    {
      state: 'offered',
      version: 1,
      rowCount: offerCount,
      eventCount: offerCount,
    },
    {
      state: 'expired',
      version: 2,
      rowCount: offerCount,
      eventCount: offerCount,
    },
  ]);
  expect(testServer.logLines.join('')).not.toContain('failed');
});

test('shares offers that expire together evenly among the next companies', async () => {
  const sphere = await createOffers(6);
  const first = await createTechnician(sphere, { name: 'Aqua' });
  const second = await createTechnician(sphere, { name: 'Deep Rock' });
  await advanceClock({ minutes: 15 }, first, second);

  await expireOffers(testServer.dependencies);

  expect(await getQueueIds(first)).toHaveLength(3);
  expect(await getQueueIds(second)).toHaveLength(3);
});

test("a failure in one sphere does not stop another sphere's reassignment", async () => {
  const spheres = [await createOffers(1), await createOffers(1)];
  await Promise.all(spheres.map(sphere => createTechnician(sphere)));
  const [failingId, otherId] = spheres.map(sphere => sphere.id).sort();
  await rejectWrites('dispatches', `sphere_id = '${failingId}'`);
  clock.advanceBy({ minutes: 15 });

  await expect(expireOffers(testServer.dependencies)).rejects.toThrow(
    'injected_failure',
  );

  expect(await countRows('dispatches', 'sphere_id', otherId)).toBe(2);
});

test('an overdue offer cannot be cancelled before the expiry task runs', async () => {
  const { dispatch } = await createOfferedDispatch();
  clock.advanceBy({ minutes: 15 });

  await expect(
    runAdminCommand('dispatch', 'cancel', dispatch.id),
  ).rejects.toThrow('already expired');
});

test('an overdue offer stays expired when its sphere is suspended', async () => {
  const { sphere, dispatch } = await createOfferedDispatch();
  clock.advanceBy({ minutes: 15 });

  await runAdminCommand('sphere', 'suspend', sphere.id);

  expect(
    await runAdminCommandAsJson('dispatch', 'show', dispatch.id),
  ).toMatchObject({ state: 'expired' });
});
