import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createHandedOffSite,
  createHubElectrician,
  createSite,
  createStaffedSphere,
} from '../../test/factories.js';
import { startBlockedOperations } from '../../test/locks.js';
import { buildSlot } from '../../test/payloads.js';
import { postEvent, sendWrite } from '../../test/requests.js';
import {
  countRows,
  setUpTestServer,
  testServer,
} from '../../test/test-server.js';
import { offerToCompany } from '../routing/service.js';
import { lockSphere } from '../spheres/queries.js';

setUpTestServer();

async function createDraftWithEvent() {
  const { sphere, company, electrician } = await createStaffedSphere();
  const site = await createSite(electrician, {
    slots: [buildSlot({ sensorId: null })],
  });
  const { body } = await postEvent(sphere, site);
  const dispatchEvent = () =>
    offerToCompany(testServer.dependencies, {
      eventId: body.eventId,
      companyId: company.id,
    });
  return { sphere, electrician, site, dispatchEvent };
}

function deleteSite(user, site, idempotencyKey) {
  return sendWrite(
    user,
    'DELETE',
    `/sites/${site.id}`,
    undefined,
    idempotencyKey,
  );
}

test('deletes a draft with its events', async () => {
  const { electrician, site } = await createDraftWithEvent();

  await deleteSite(electrician, site);

  expect(await countRows('sites', 'id', site.id)).toBe(0);
});

test('answers a replayed deletion with the stored response', async () => {
  const { electrician, site } = await createDraftWithEvent();
  const idempotencyKey = randomUUID();
  await deleteSite(electrician, site, idempotencyKey);

  expect((await deleteSite(electrician, site, idempotencyKey)).body).toEqual(
    site,
  );
});

test.each([
  ['mapped', createSite],
  ['handed-off', createHandedOffSite],
])('does not delete a %s site', async (_, createFixture) => {
  const electrician = await createHubElectrician();

  const response = await deleteSite(
    electrician,
    await createFixture(electrician),
  );

  expect(response.body.code).toBe('deletion_not_allowed');
});

test('does not delete a draft that has a dispatch', async () => {
  const { electrician, site, dispatchEvent } = await createDraftWithEvent();
  await dispatchEvent();

  expect((await deleteSite(electrician, site)).body.code).toBe(
    'deletion_not_allowed',
  );
});

test('does not delete a draft whose dispatch is being created', async () => {
  const { sphere, electrician, site, dispatchEvent } =
    await createDraftWithEvent();

  const [dispatching, deletion] = await startBlockedOperations(
    db => lockSphere(db, sphere.id),
    [dispatchEvent, () => deleteSite(electrician, site)],
  );
  await dispatching;

  expect((await deletion).body.code).toBe('deletion_not_allowed');
});

test("does not delete another hub's draft", async () => {
  const { site } = await createDraftWithEvent();

  expect((await deleteSite(await createHubElectrician(), site)).status).toBe(
    404,
  );
});
