import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createSphere, createTechnician } from '../../test/factories.js';
import { postPhoto, sendGet, sendRequest } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

let user;

beforeEach(async () => {
  user = await createTechnician(await createSphere());
});

async function patchProfile(json) {
  const { body } = await sendRequest('PATCH', '/me', {
    token: user.accessToken,
    json,
  });
  return body;
}

test('changes only the fields in the request', async () => {
  const earlierChanges = { phone: '555-0142', photoId: randomUUID() };
  await patchProfile(earlierChanges);

  expect(await patchProfile({ displayName: ' Dana Núñez ' })).toMatchObject({
    ...earlierChanges,
    displayName: 'Dana Núñez',
  });
});

test('ignores fields that a user may not change', async () => {
  expect(
    await patchProfile({ role: 'hub_electrician', email: 'new@example.com' }),
  ).toMatchObject({
    role: 'technician',
    email: user.email,
  });
});

test.each([
  '(555) 010-0142',
  '555.010.0142',
  '5550100142',
  '+1 (555) 010–0142',
  '555-010-0142 x12',
  '555 010 0142, Ext. 4',
])('keeps the phone number %s as typed', async phone => {
  expect(await patchProfile({ phone })).toMatchObject({ phone });
});

test('removes the direction marks from a pasted phone number', async () => {
  expect(await patchProfile({ phone: '\u202D555-0142\u202C' })).toMatchObject({
    phone: '555-0142',
  });
});

test.each([
  ['phone', null],
  ['phone', ' '],
  ['photoId', null],
])('clears %s with %j', async (field, value) => {
  await patchProfile({ phone: '555-0142', photoId: randomUUID() });

  expect(await patchProfile({ [field]: value })).toMatchObject({
    [field]: null,
  });
});

test.each([
  ['phone', '555-01'],
  ['phone', '1'.repeat(16)],
  ['phone', 'call the office'],
  ['displayName', ' '],
  ['displayName', null],
])('rejects the %s %j', async (path, value) => {
  expect(await patchProfile({ [path]: value })).toMatchObject({
    details: [{ path }],
  });
});

test('serves a photo that is uploaded after the profile refers to it', async () => {
  const { photoId, photoUrl } = await patchProfile({ photoId: randomUUID() });

  await postPhoto(user, photoId);

  expect((await sendGet(user, photoUrl)).status).toBe(200);
});

test("rejects another user's photo and changes nothing", async () => {
  const photoId = randomUUID();
  await postPhoto(await createTechnician(await createSphere()), photoId);

  const error = await patchProfile({ photoId, displayName: 'Changed' });

  expect(error.details).toMatchObject([{ path: 'photoId' }]);
  expect((await sendGet(user, '/me')).body.displayName).toBe('Dana Reyes');
});
