import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createOfferedDispatch,
  createSphere,
  createStaffedSphere,
} from '../../test/factories.js';
import {
  postEvent,
  putSite,
  sendGet,
  sendRequest,
} from '../../test/requests.js';
import { countRows, setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

test('returns the first receipt for a repeated event ID', async () => {
  const { sphere, site } = await createStaffedSphere();
  const first = await postEvent(sphere, site, { id: 'repeated' });

  const second = await postEvent(sphere, site, { id: 'repeated' });

  expect(second.body).toEqual(first.body);
  expect(await countRows('dispatches', 'sphere_id', sphere.id)).toBe(1);
});

test('creates one dispatch for concurrent events on a circuit', async () => {
  const { sphere, site } = await createStaffedSphere();

  await Promise.all(Array.from({ length: 10 }, () => postEvent(sphere, site)));

  expect(await countRows('signature_events', 'sphere_id', sphere.id)).toBe(10);
  expect(await countRows('dispatches', 'sphere_id', sphere.id)).toBe(1);
});

test('keeps the circuit as it was when the slot is edited later', async () => {
  const { site, electrician, technician, dispatch } =
    await createOfferedDispatch();
  site.panels[0].slots[0].label = 'Irrigation pump';

  await putSite(electrician, site);

  const { body } = await sendGet(technician, `/dispatches/${dispatch.id}`);
  expect(body.slot.label).toBe('Well pump');
});

test("does not accept an event for another sphere's site", async () => {
  const { site } = await createStaffedSphere();

  expect((await postEvent(await createSphere(), site)).status).toBe(404);
});

test('names an unknown slot', async () => {
  const { sphere, site } = await createStaffedSphere();
  const slotId = randomUUID();

  const response = await postEvent(sphere, site, { slotId });

  expect(response).toMatchObject({
    status: 404,
    body: { message: expect.stringContaining(slotId) },
  });
});

test("does not accept a user's access token as an API key", async () => {
  const { technician, site } = await createStaffedSphere();

  expect(
    (await postEvent({ apiKey: technician.accessToken }, site)).status,
  ).toBe(401);
});

test.each([
  ['id', { id: 'nul\0' }],
  ['kind', { kind: 'surge' }],
  ['detectedAt', { detectedAt: '2027-02-30T00:00:00Z' }],
  ['detectedAt', { detectedAt: '2027-01-08T09:00:00' }],
  ['currentAmps', { currentAmps: '14.8' }],
  ['baselineWatts', { baselineWatts: undefined }],
  ['series.0.amps', { series: [{ t: '2027-01-08T00:00:00Z', amps: -1 }] }],
])('names %s in %j and stores nothing', async (path, overrides) => {
  const { sphere, site } = await createStaffedSphere();

  const response = await postEvent(sphere, site, overrides);

  expect(response).toMatchObject({
    status: 400,
    body: { details: [{ path }] },
  });
  expect(await countRows('signature_events', 'sphere_id', sphere.id)).toBe(0);
});

test('rejects a body that is not JSON', async () => {
  const sphere = await createSphere();

  const response = await sendRequest('POST', '/events', {
    token: sphere.apiKey,
    body: '{"id":',
    headers: { 'content-type': 'application/json' },
  });

  expect(response).toMatchObject({
    status: 400,
    body: { details: [{ path: 'body' }] },
  });
});
