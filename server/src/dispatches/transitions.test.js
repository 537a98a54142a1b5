import { expect, test } from 'vitest';
import { runAdminCommand } from '../../test/admin.js';
import {
  advanceClock,
  createOfferedDispatch,
  createOnSiteDispatch,
  createTechnician,
  createUser,
} from '../../test/factories.js';
import { postTransition } from '../../test/requests.js';
import { clock, setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

const ACCEPT = { action: 'accept' };

test('assigns an accepted dispatch to the technician', async () => {
  const { technician, dispatch } = await createOfferedDispatch();

  const { body } = await postTransition(technician, dispatch.id, ACCEPT);

  expect(body).toMatchObject({
    state: 'accepted',
    technicianId: technician.id,
    version: 2,
  });
});

test('gives 20 concurrent accepts one winner', async () => {
  const { company, dispatch } = await createOfferedDispatch();
  const technicians = await Promise.all(
    Array.from({ length: 20 }, () => createUser(company)),
  );

  const responses = await Promise.all(
    technicians.map(user => postTransition(user, dispatch.id, ACCEPT)),
  );

  expect(responses.map(({ body }) => body.code ?? body.state).sort()).toEqual([
    'accepted',
    ...Array(19).fill('offer_already_answered'),
  ]);
});

test('returns the current dispatch when a technician repeats a transition', async () => {
  const { technician, dispatch } = await createOnSiteDispatch();

  const response = await postTransition(technician, dispatch.id, ACCEPT);

  expect(response).toMatchObject({ status: 200, body: dispatch });
});

test('rejects a transition that skips a state', async () => {
  const { technician, dispatch } = await createOfferedDispatch();

  const response = await postTransition(technician, dispatch.id, {
    action: 'arrived',
  });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'invalid_transition' },
  });
});

test('rejects an accept that was made in time but arrives after expiry', async () => {
  const { technician, dispatch } = await createOfferedDispatch();
  const occurredAt = clock.now();
  await advanceClock({ minutes: 15 }, technician);

  const response = await postTransition(technician, dispatch.id, {
    ...ACCEPT,
    occurredAt,
  });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'offer_expired' },
  });
});

test('rejects a transition of a cancelled dispatch', async () => {
  const { technician, dispatch } = await createOfferedDispatch();
  await runAdminCommand('dispatch', 'cancel', dispatch.id);

  const response = await postTransition(technician, dispatch.id, ACCEPT);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'dispatch_cancelled' },
  });
});

test.each([undefined, '   '])(
  'rejects a decline with the reason %j',
  async reason => {
    const { technician, dispatch } = await createOfferedDispatch();

    const response = await postTransition(technician, dispatch.id, {
      action: 'decline',
      reason,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { details: [{ path: 'reason' }] },
    });
  },
);

test('records the time at which a queued change was made', async () => {
  const { technician, dispatch } = await createOfferedDispatch();
  const occurredAt = clock.now().toISOString();
  clock.advanceBy({ minutes: 10 });

  const { body } = await postTransition(technician, dispatch.id, {
    ...ACCEPT,
    occurredAt,
  });

  expect(body.acceptedAt).toBe(occurredAt);
});

test('clamps an early occurredAt to the previous timestamp', async () => {
  const { technician, dispatch } = await createOfferedDispatch();

  const { body } = await postTransition(technician, dispatch.id, {
    ...ACCEPT,
    occurredAt: '2001-01-01T00:00:00Z',
  });

  expect(body.acceptedAt).toBe(dispatch.offeredAt);
});

test('clamps a future occurredAt to now', async () => {
  const { technician, dispatch } = await createOfferedDispatch();

  const { body } = await postTransition(technician, dispatch.id, {
    ...ACCEPT,
    occurredAt: '2999-01-01T00:00:00Z',
  });

  expect(Date.parse(body.acceptedAt)).toBeLessThanOrEqual(
    clock.now().getTime(),
  );
});

test("does not let another company's technician accept", async () => {
  const { sphere, dispatch } = await createOfferedDispatch();

  const response = await postTransition(
    await createTechnician(sphere),
    dispatch.id,
    ACCEPT,
  );

  expect(response.status).toBe(404);
});

test('does not let a hub electrician accept', async () => {
  const { electrician, dispatch } = await createOfferedDispatch();

  expect((await postTransition(electrician, dispatch.id, ACCEPT)).status).toBe(
    403,
  );
});
