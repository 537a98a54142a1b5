import { expect, test } from 'vitest';
import { runAdminCommand, runAdminCommandAsJson } from '../../test/admin.js';
import {
  createOnSiteDispatch,
  createSphere,
  createStaffedSphere,
} from '../../test/factories.js';
import { postEvent, postOutcome, sendGet } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

function setWellRate(sphere, amount) {
  return runAdminCommand(
    'rate',
    'set',
    `--sphere=${sphere.id}`,
    '--trade=well',
    `--amount=${amount}`,
  );
}

test("a new offer pays the trade's latest rate", async () => {
  const { sphere, site, technician } = await createStaffedSphere();
  await setWellRate(sphere, '160');
  await setWellRate(sphere, '$1,200.50');

  await postEvent(sphere, site);

  expect((await sendGet(technician, '/dispatches')).body.items).toMatchObject([
    { payoutCents: 120050 },
  ]);
});

test('a job keeps the payout that it was offered with', async () => {
  const { sphere, technician, dispatch } = await createOnSiteDispatch();
  await setWellRate(sphere, '10');

  const { body } = await postOutcome(technician, dispatch.id);

  expect(body.earning.amountCents).toBe(14500);
});

test('rate list shows the default for trades with no rate', async () => {
  const sphere = await createSphere();
  await setWellRate(sphere, '0');

  expect(
    await runAdminCommandAsJson('rate', 'list', '--sphere', sphere.id),
  ).toEqual([
    { trade: 'hvac', amountCents: 14500, isDefault: true },
    { trade: 'plumbing', amountCents: 14500, isDefault: true },
    { trade: 'well', amountCents: 0, isDefault: false },
    { trade: 'septic', amountCents: 14500, isDefault: true },
    { trade: 'appliance', amountCents: 14500, isDefault: true },
  ]);
});
