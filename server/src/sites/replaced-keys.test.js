import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createColleague, createHubElectrician } from '../../test/factories.js';
import { startBlockedOperations } from '../../test/locks.js';
import { buildSite } from '../../test/payloads.js';
import { putSite, sendGet } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';
import { lockSiteId } from './queries.js';

setUpTestServer();

let electrician;
let site;
let replacedKey;

beforeEach(async () => {
  electrician = await createHubElectrician();
  site = buildSite();
  replacedKey = randomUUID();
});

function putOriginal() {
  return putSite(electrician, site, replacedKey);
}

function putReplacement() {
  return putSite(electrician, {
    ...site,
    locality: 'Millbrook',
    replacedKeys: [replacedKey],
  });
}

async function getStoredLocality() {
  return (await sendGet(electrician, `/sites/${site.id}`)).body.locality;
}

test('refuses a request that arrives after its replacement', async () => {
  await putReplacement();

  const response = await putOriginal();

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'idempotency_key_reused' },
  });
  expect(await getStoredLocality()).toBe('Millbrook');
});

test('applies a replacement after the original that is in progress', async () => {
  const requests = await startBlockedOperations(
    db => lockSiteId(db, site.id),
    [putOriginal, putReplacement],
  );

  expect(await Promise.all(requests)).toMatchObject([
    { body: { version: 1 } },
    { body: { version: 2, locality: 'Millbrook' } },
  ]);
});

test('replays an original that was applied before its replacement', async () => {
  const { body } = await putOriginal();
  await putReplacement();

  expect((await putOriginal()).body).toEqual(body);
});

test("does not revoke another user's key", async () => {
  const colleague = await createColleague(electrician);
  await putReplacement();

  expect((await putSite(colleague, buildSite(), replacedKey)).status).toBe(200);
});

test.each([
  [100, 200],
  [101, 400],
])('answers %i replacedKeys with %i', async (length, status) => {
  const replacedKeys = Array.from({ length }, () => randomUUID());

  const response = await putSite(electrician, { ...site, replacedKeys });

  expect(response.status).toBe(status);
});
