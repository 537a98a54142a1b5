import { describe, expect, test } from 'vitest';
import {
  createColleague,
  createHandedOffSite,
  createHubElectrician,
  createSite,
} from '../../test/factories.js';
import { buildSite, buildSlot } from '../../test/payloads.js';
import { postHandoff, putSite } from '../../test/requests.js';
import { countRows, setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

describe('PUT /sites/:id', () => {
  test.each([
    ['draft', []],
    ['draft', [{ sensorId: null }]],
    ['mapped', [{}, { slotNumber: 2, label: '', sensorId: null }]],
  ])('derives the state %s from the slots %j', async (state, slots) => {
    const site = buildSite({ slots: slots.map(buildSlot) });

    expect((await putSite(await createHubElectrician(), site)).body.state).toBe(
      state,
    );
  });

  test.each([
    [
      'slot_occupied',
      [
        { slotNumber: 5, poles: 2 },
        { slotNumber: 7, poles: 1 },
      ],
    ],
    ['breaker_exceeds_main', [{ breakerAmps: 201 }]],
    [
      'sensor_in_use',
      [{ sensorId: 'CT-1' }, { slotNumber: 2, sensorId: ' ct-1 ' }],
    ],
    ['invalid_request', [{ slotNumber: 83, poles: 2 }]],
  ])('answers %s for the slots %j and stores nothing', async (code, slots) => {
    const site = buildSite({ slots: slots.map(buildSlot) });

    const response = await putSite(await createHubElectrician(), site);

    expect(response.body.code).toBe(code);
    expect(await countRows('sites', 'id', site.id)).toBe(0);
  });

  test('does not let another company overwrite a site', async () => {
    const site = await createSite(await createHubElectrician());

    expect((await putSite(await createHubElectrician(), site)).status).toBe(
      404,
    );
  });

  test("does not let a site take another site's slot", async () => {
    const electrician = await createHubElectrician();
    const { panels } = await createSite(electrician);

    expect(
      (await putSite(electrician, buildSite({ slots: panels[0].slots })))
        .status,
    ).toBe(400);
  });

  test("accepts a stale baseVersion when the later saves are the caller's own", async () => {
    const electrician = await createHubElectrician();
    const site = await createSite(electrician);

    const response = await putSite(electrician, {
      ...site,
      version: 0,
      locality: 'Millbrook',
    });

    expect(response.body).toMatchObject({ version: 2, locality: 'Millbrook' });
  });

  test('answers site_changed when a colleague has saved since baseVersion', async () => {
    const electrician = await createHubElectrician();
    const site = await createSite(electrician);
    await putSite(await createColleague(electrician), {
      ...site,
      locality: 'Millbrook',
    });

    const response = await putSite(electrician, {
      ...site,
      locality: 'East Fork',
    });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'site_changed' },
    });
  });

  test('stores a revision for an edit after handoff', async () => {
    const electrician = await createHubElectrician();
    const site = await createHandedOffSite(electrician);

    const { body } = await putSite(electrician, {
      ...site,
      accessNotes: 'Use the side door',
    });

    expect(body).toMatchObject({ state: 'handed_off', revisionCount: 1 });
  });

  test('stores no revision when nothing changed', async () => {
    const electrician = await createHubElectrician();
    const site = await createHandedOffSite(electrician);

    expect((await putSite(electrician, site)).body).toEqual(site);
  });

  test('does not remove a slot after handoff', async () => {
    const electrician = await createHubElectrician();
    const site = await createHandedOffSite(electrician, {
      slots: [buildSlot(), buildSlot({ slotNumber: 2 })],
    });
    site.panels[0].slots.pop();

    expect((await putSite(electrician, site)).body.code).toBe(
      'deletion_not_allowed',
    );
  });
});

describe('POST /sites/:id/handoff', () => {
  test.each([{ sensorId: null }, { equipment: null }])(
    'lists a slot with %j',
    async overrides => {
      const electrician = await createHubElectrician();
      const site = await createSite(electrician, {
        slots: [buildSlot(), buildSlot({ slotNumber: 9, ...overrides })],
      });

      const response = await postHandoff(electrician, site.id);

      expect(response.body).toMatchObject({
        code: 'handoff_incomplete',
        details: [{ slotNumber: 9 }],
      });
    },
  );

  test('requires a mapped circuit', async () => {
    const electrician = await createHubElectrician();
    const site = await createSite(electrician, { slots: [] });

    expect((await postHandoff(electrician, site.id)).body.code).toBe(
      'handoff_incomplete',
    );
  });

  test("requires the customer's acknowledgement", async () => {
    const electrician = await createHubElectrician();
    const site = await createSite(electrician);

    const response = await postHandoff(electrician, site.id, {
      customerAcknowledged: false,
    });

    expect(response.body.details).toMatchObject([
      { path: 'customerAcknowledged' },
    ]);
  });
});
