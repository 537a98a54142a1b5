import { beforeEach, describe, expect, test } from 'vitest';
import {
  createHandedOffSite,
  createHubElectrician,
  createSite,
  createStaffedSphere,
} from '../../test/factories.js';
import { buildPanel, buildSlot } from '../../test/payloads.js';
import { getAllPages, putSite, sendGet } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

let electrician;

beforeEach(async () => {
  electrician = await createHubElectrician();
});

async function listSites(query) {
  return (await sendGet(electrician, `/sites?${new URLSearchParams(query)}`))
    .body;
}

describe('GET /sites', () => {
  test('counts panels, labelled circuits, and those with a sensor or equipment', async () => {
    const slots = [
      buildSlot({ slotNumber: 1, equipment: null }),
      buildSlot({ slotNumber: 2, equipment: null, sensorId: null }),
      buildSlot({ slotNumber: 9, label: '' }),
    ];
    await createSite(electrician, {
      panels: [buildPanel(), buildPanel({ slots })],
    });

    expect((await listSites()).items).toMatchObject([
      { panelCount: 2, circuitCount: 3, sensorCount: 2, equipmentCount: 1 },
    ]);
  });

  test.each([
    ['QUARRY', ['418 Quarry Road']],
    ['millbrook', ['Lot_7, 50% Lane']],
    [' joan  418 ', ['418 Quarry Road']],
    ["d'arcy", ['Lot_7, 50% Lane']],
    ['rene', ['Lot_7, 50% Lane']],
    ['quarry-road', ['418 Quarry Road']],
    ['%', ['Lot_7, 50% Lane']],
    ['_', ['Lot_7, 50% Lane']],
    ['\\', []],
    [' ', ['Lot_7, 50% Lane', '418 Quarry Road']],
  ])('the search %j finds %j', async (search, addresses) => {
    await createSite(electrician);
    await createSite(electrician, {
      address: 'Lot_7, 50% Lane',
      locality: 'Millbrook',
      customerFirstName: 'René D’Arcy',
    });

    expect(await listSites({ search })).toMatchObject({
      items: addresses.map(address => ({ address })),
      inProgressCount: addresses.length,
    });
  });

  test.each([
    [true, 'handed_off'],
    [false, 'mapped'],
  ])(
    'handedOff=%s lists the %s site and counts both groups',
    async (handedOff, state) => {
      await createSite(electrician);
      await createHandedOffSite(electrician);

      expect(await listSites({ handedOff })).toMatchObject({
        items: [{ state }],
        inProgressCount: 1,
        handedOffCount: 1,
      });
    },
  );

  test('pages from the most recently saved site', async () => {
    const first = await createSite(electrician);
    const second = await createSite(electrician);
    const third = await createSite(electrician);
    await putSite(electrician, { ...first, locality: 'Millbrook' });

    expect(await getAllPages(electrician, '/sites?limit=2')).toMatchObject([
      { items: [{ id: first.id }, { id: third.id }] },
      { items: [{ id: second.id }] },
    ]);
  });

  test("omits another hub's sites", async () => {
    await createSite(await createHubElectrician());

    expect(await listSites()).toMatchObject({ items: [], inProgressCount: 0 });
  });
});

test('GET /sites/:id returns the site as it was saved', async () => {
  const site = await createSite(electrician);

  expect((await sendGet(electrician, `/sites/${site.id}`)).body).toEqual(site);
});

test.each(['/sites/:id', '/sites/:id/revisions'])(
  'GET %s is a 404 for another hub',
  async path => {
    const site = await createSite(await createHubElectrician());

    expect(
      (await sendGet(electrician, path.replace(':id', site.id))).status,
    ).toBe(404);
  },
);

test.each(['/sites', '/sites/:id', '/sites/:id/revisions'])(
  'GET %s refuses a technician',
  async path => {
    const { technician, site } = await createStaffedSphere();

    expect(
      (await sendGet(technician, path.replace(':id', site.id))).status,
    ).toBe(403);
  },
);
