import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createOfferedDispatch,
  createOnSiteDispatch,
  createUser,
} from '../../test/factories.js';
import { buildOutcome } from '../../test/payloads.js';
import { postOutcome, sendRequest, sendWrite } from '../../test/requests.js';
import { countRows, setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

test('completes the dispatch and creates a pending earning', async () => {
  const { technician, dispatch } = await createOnSiteDispatch();

  const { body } = await postOutcome(technician, dispatch.id);

  expect(body).toMatchObject({
    dispatch: {
      state: 'completed',
      outcome: { finding: 'Run capacitor bulged' },
    },
    earning: {
      state: 'pending',
      amountCents: 14500,
      technicianId: technician.id,
    },
  });
});

test('stores SQL and HTML in a finding as text', async () => {
  const { technician, dispatch } = await createOnSiteDispatch();
  const finding = `'); DROP TABLE outcomes; -- <b>½"</b> \\ 🔧`;

  const { body } = await postOutcome(technician, dispatch.id, { finding });

  expect(body.dispatch.outcome.finding).toBe(finding);
});

test('counts the length of a finding in UTF-16 code units, as the app does', async () => {
  const { technician, dispatch } = await createOnSiteDispatch();
  const finding = '🔧'.repeat(5);

  expect((await postOutcome(technician, dispatch.id, { finding })).status).toBe(
    200,
  );
});

test('rejects an outcome before arrival', async () => {
  const { technician, dispatch } = await createOfferedDispatch();

  expect((await postOutcome(technician, dispatch.id)).body.code).toBe(
    'invalid_transition',
  );
});

test("rejects an outcome for a colleague's job", async () => {
  const { company, dispatch } = await createOnSiteDispatch();

  expect(
    (await postOutcome(await createUser(company), dispatch.id)).status,
  ).toBe(409);
});

test('rejects a second, different outcome', async () => {
  const { technician, dispatch } = await createOnSiteDispatch();
  await postOutcome(technician, dispatch.id);

  expect((await postOutcome(technician, dispatch.id)).body.code).toBe(
    'invalid_transition',
  );
});

test.each([
  ['finding', { finding: '  123456789  ' }],
  ['finding', { finding: 'x'.repeat(2001) }],
  ['finding', { finding: 'contains a \0 character' }],
  ['category', { category: 'unknown' }],
  ['fixed', { fixed: null }],
  ['parts.0.qty', { parts: [{ name: 'Relay', qty: 100 }] }],
  ['parts.0.name', { parts: [{ name: '\ud83d', qty: 1 }] }],
  ['photoIds', { photoIds: Array.from({ length: 11 }, () => randomUUID()) }],
])('names an invalid %s and stores nothing', async (path, overrides) => {
  const { technician, dispatch } = await createOnSiteDispatch();

  const response = await postOutcome(technician, dispatch.id, overrides);

  expect(response).toMatchObject({
    status: 400,
    body: { details: [{ path }] },
  });
  expect(await countRows('outcomes', 'dispatch_id', dispatch.id)).toBe(0);
});

describe('idempotency', () => {
  test('gives concurrent replays one earning and the same response', async () => {
    const { technician, dispatch } = await createOnSiteDispatch();
    const outcome = buildOutcome(dispatch.id);
    const key = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        sendWrite(technician, 'POST', '/outcomes', outcome, key),
      ),
    );

    expect(responses).toMatchObject(
      Array(3).fill({ status: 200, body: responses[0].body }),
    );
    expect(await countRows('earnings', 'dispatch_id', dispatch.id)).toBe(1);
  });

  test('returns the same earning for the same outcome under a new key', async () => {
    const { technician, dispatch } = await createOnSiteDispatch();
    const id = randomUUID();
    const first = await postOutcome(technician, dispatch.id, { id });

    const second = await postOutcome(technician, dispatch.id, { id });

    expect(second.body.earning).toEqual(first.body.earning);
  });

  test('rejects a key that is reused with another body', async () => {
    const { technician, dispatch } = await createOnSiteDispatch();
    const key = randomUUID();
    await sendWrite(
      technician,
      'POST',
      '/outcomes',
      buildOutcome(dispatch.id),
      key,
    );

    const response = await sendWrite(
      technician,
      'POST',
      '/outcomes',
      buildOutcome(dispatch.id),
      key,
    );

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'idempotency_key_reused' },
    });
  });

  test('requires the Idempotency-Key header', async () => {
    const { technician, dispatch } = await createOnSiteDispatch();

    const response = await sendRequest('POST', '/outcomes', {
      token: technician.accessToken,
      json: buildOutcome(dispatch.id),
    });

    expect(response).toMatchObject({
      status: 400,
      body: { details: [{ path: 'idempotency-key' }] },
    });
  });
});
