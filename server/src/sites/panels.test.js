import { beforeEach, describe, expect, test } from 'vitest';
import {
  createColleague,
  createHubElectrician,
  createSite,
} from '../../test/factories.js';
import { startBlockedOperations } from '../../test/locks.js';
import { buildPanel, buildSlot } from '../../test/payloads.js';
import {
  postHandoff,
  putSite,
  sendGet,
  sendWrite,
} from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';
import { lockSiteId } from './queries.js';

setUpTestServer();

let electrician;
let site;
let panel;
let slot;

beforeEach(async () => {
  electrician = await createHubElectrician();
  site = await createSite(electrician);
  [panel] = site.panels;
  [slot] = panel.slots;
});

function putPanel(overrides) {
  const { id, ...content } = buildPanel(overrides);
  return sendWrite(electrician, 'PUT', `/panels/${id}`, {
    siteId: site.id,
    ...content,
  });
}

function putSlot(overrides) {
  const { id, ...content } = buildSlot(overrides);
  return sendWrite(electrician, 'PUT', `/slots/${id}`, {
    panelId: panel.id,
    ...content,
  });
}

function deletePanel() {
  return sendWrite(electrician, 'DELETE', `/panels/${panel.id}`);
}

function deleteSlot() {
  return sendWrite(electrician, 'DELETE', `/slots/${slot.id}`);
}

test('replaces a panel and keeps its position', async () => {
  await putPanel({ name: 'Barn' });

  const { body } = await putPanel({ ...panel, name: 'House' });

  expect(body.panels).toMatchObject([{ name: 'House' }, { name: 'Barn' }]);
});

test('moves a slot to another panel', async () => {
  const barnPanel = buildPanel({ slots: [] });
  await putPanel(barnPanel);

  const { body } = await putSlot({ ...slot, panelId: barnPanel.id });

  expect(body.panels).toMatchObject([{ slots: [] }, { slots: [slot] }]);
});

test.each([
  ['panel', deletePanel, []],
  ['slot', deleteSlot, [{ slots: [] }]],
])(
  'deleting the only %s makes the site a draft',
  async (_, sendDeletion, panels) => {
    expect((await sendDeletion()).body).toMatchObject({
      state: 'draft',
      panels,
    });
  },
);

test("does not take another site's slot", async () => {
  const { panels } = await createSite(electrician);

  expect((await putSlot({ ...panels[0].slots[0], slotNumber: 2 })).status).toBe(
    400,
  );
});

test("a slot write makes a colleague's stale site conflict", async () => {
  await putSlot({ slotNumber: 2 });

  const { body } = await putSite(await createColleague(electrician), site);

  expect(body.code).toBe('site_changed');
});

test.each([
  ['PUT /panels/:id', putPanel],
  ['PUT /slots/:id', putSlot],
  ['DELETE /panels/:id', deletePanel],
  ['DELETE /slots/:id', deleteSlot],
])('%s is a 404 for another hub', async (_, sendPanelWrite) => {
  electrician = await createHubElectrician();

  expect((await sendPanelWrite()).status).toBe(404);
});

describe('after handoff', () => {
  beforeEach(async () => {
    await postHandoff(electrician, site.id);
  });

  test('a slot write creates a revision', async () => {
    expect(
      (await putSlot({ ...slot, breakerAmps: 40 })).body.revisionCount,
    ).toBe(1);
  });

  test.each([
    ['panel', deletePanel],
    ['slot', deleteSlot],
  ])('a %s cannot be deleted', async (_, sendDeletion) => {
    expect((await sendDeletion()).body.code).toBe('deletion_not_allowed');
  });
});

describe('concurrent writes', () => {
  test.each([
    [
      'a repeated slot number',
      'slot_occupied',
      () => putSlot({ slotNumber: 2, poles: 1 }),
      () => putSlot({ slotNumber: 2, poles: 1 }),
    ],
    [
      'a slot under a 2-pole breaker',
      'slot_occupied',
      () => putSlot({ slotNumber: 2, poles: 2 }),
      () => putSlot({ slotNumber: 4, poles: 1 }),
    ],
    [
      'a 2-pole breaker above an occupied slot',
      'slot_occupied',
      () => putSlot({ slotNumber: 4, poles: 1 }),
      () => putSlot({ slotNumber: 2, poles: 2 }),
    ],
    [
      'a main breaker below a new breaker',
      'breaker_exceeds_main',
      () => putPanel({ ...panel, mainAmps: 60 }),
      () => putSlot({ slotNumber: 2, breakerAmps: 100 }),
    ],
    [
      'one sensor on two panels',
      'sensor_in_use',
      () => putPanel({ slots: [buildSlot({ sensorId: ']C1ABC12345' })] }),
      () => putSlot({ ...slot, sensorId: 'abc12345' }),
    ],
    [
      'one sensor as UPC-A and EAN-13',
      'sensor_in_use',
      () => putSlot({ slotNumber: 1, sensorId: '050000463916' }),
      () => putSlot({ slotNumber: 2, sensorId: '0050000463916' }),
    ],
    [
      'a slot on a deleted panel',
      'not_found',
      deletePanel,
      () => putSlot({ slotNumber: 2 }),
    ],
    [
      'an unmapped circuit behind a handoff',
      'handoff_incomplete',
      () => postHandoff(electrician, site.id),
      () => putSlot({ slotNumber: 2, sensorId: null }),
    ],
    [
      'a handoff behind an unmapped circuit',
      'handoff_incomplete',
      () => putSlot({ slotNumber: 2, sensorId: null }),
      () => postHandoff(electrician, site.id),
    ],
  ])('rejects %s with %s', async (_, code, sendFirst, sendSecond) => {
    const requests = await startBlockedOperations(
      db => lockSiteId(db, site.id),
      [sendFirst, sendSecond],
    );

    expect(await Promise.all(requests)).toMatchObject([
      { status: 200 },
      { body: { code } },
    ]);
  });

  test('keeps all of 20 different slots', async () => {
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        putSlot({ slotNumber: 10 + index, poles: 1 }),
      ),
    );

    const { body } = await sendGet(electrician, `/sites/${site.id}`);
    expect(body.panels[0].slots).toHaveLength(21);
  });

  test('keeps at most 6 panels', async () => {
    await Promise.all(Array.from({ length: 8 }, () => putPanel()));

    const { body } = await sendGet(electrician, `/sites/${site.id}`);
    expect(body.panels).toHaveLength(6);
  });
});
