import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  createColleague,
  createHandedOffSite,
  createHubElectrician,
} from '../../test/factories.js';
import { buildPanel, buildSlot } from '../../test/payloads.js';
import { getAllPages, putSite, sendGet } from '../../test/requests.js';
import { clock, setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

let electrician;
let site;

beforeEach(async () => {
  electrician = await createHubElectrician();
  site = await createHandedOffSite(electrician, {
    accessNotes: null,
    slots: [
      buildSlot({ slotNumber: 1, sensorId: 'CT-1' }),
      buildSlot({ slotNumber: 2, sensorId: 'CT-2', label: 'Dryer' }),
    ],
  });
});

/** Saves a copy of the site that `editSite` has modified, and returns the site's revisions. */
async function saveEdit(editSite, user = electrician) {
  const draft = structuredClone(site);
  editSite(draft);
  await putSite(user, draft);
  return (await sendGet(electrician, `/sites/${site.id}/revisions`)).body.items;
}

test('records who edited the site, and its earlier state', async () => {
  const colleague = await createColleague(electrician, {
    displayName: 'Mo Ortiz',
  });

  const revisions = await saveEdit(
    draft => Object.assign(draft, { locality: 'Millbrook' }),
    colleague,
  );

  expect(revisions).toMatchObject([
    {
      revisionNumber: 1,
      createdBy: colleague.id,
      createdByName: 'Mo Ortiz',
      previousSite: site,
    },
  ]);
});

test('reports a moved pin as one change', async () => {
  const [{ changes }] = await saveEdit(draft =>
    Object.assign(draft, { lat: 42.6, lng: -92.5 }),
  );

  expect(changes).toEqual([
    {
      type: 'site_changed',
      panel: null,
      slot: null,
      field: 'pin',
      before: '42.51, -92.44',
      after: '42.6, -92.5',
    },
  ]);
});

test('reports two swapped sensors in one revision', async () => {
  const revisions = await saveEdit(({ panels: [{ slots }] }) => {
    slots[0].sensorId = 'CT-2';
    slots[1].sensorId = 'CT-1';
  });

  expect(revisions).toMatchObject([
    {
      changes: [
        {
          slot: { label: 'Well pump' },
          field: 'sensorId',
          before: 'CT-1',
          after: 'CT-2',
        },
        {
          slot: { label: 'Dryer' },
          field: 'sensorId',
          before: 'CT-2',
          after: 'CT-1',
        },
      ],
    },
  ]);
});

test('reports each changed equipment field', async () => {
  const photoIds = [randomUUID()];

  const [{ changes }] = await saveEdit(({ panels }) =>
    Object.assign(panels[0].slots[1].equipment, {
      type: 'appliance',
      make: '',
      photoIds,
    }),
  );

  expect(changes).toMatchObject([
    { field: 'equipmentType', before: 'well_pump', after: 'appliance' },
    { field: 'make', before: 'Goulds', after: null },
    { field: 'photoIds', before: [], after: photoIds },
  ]);
});

test('reports a new first panel, its new slot and a slot moved into it', async () => {
  const [{ changes }] = await saveEdit(({ panels }) =>
    panels.unshift(
      buildPanel({ name: 'Barn', slots: [panels[0].slots.pop(), buildSlot()] }),
    ),
  );

  expect(changes).toMatchObject([
    { type: 'panel_added', panel: { name: 'Barn' } },
    { type: 'panel_changed', field: 'position', before: 1, after: 2 },
    {
      type: 'slot_changed',
      field: 'panel',
      before: 'Main panel',
      after: 'Barn',
    },
    { type: 'slot_added', slot: { slotNumber: 5 } },
  ]);
});

test('stores no revision when a form sends an empty string for null', async () => {
  const revisions = await saveEdit(draft => {
    draft.accessNotes = '';
    draft.panels[0].slots[0].equipment.serial = ' ';
  });

  expect(revisions).toEqual([]);
});

test('pages in revision order when a later save has an earlier clock', async () => {
  await putSite(electrician, { ...site, locality: 'Millbrook' });
  clock.advanceBy({ seconds: -5 });
  await putSite(electrician, { ...site, locality: 'East Fork' });

  const pages = await getAllPages(
    electrician,
    `/sites/${site.id}/revisions?limit=1`,
  );

  expect(pages.map(page => page.items[0].changes)).toMatchObject([
    [{ before: 'Millbrook', after: 'East Fork' }],
    [{ before: 'Cedar Hollow', after: 'Millbrook' }],
  ]);
});
