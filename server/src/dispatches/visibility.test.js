import { describe, expect, test } from 'vitest';
import {
  advanceClock,
  advanceToOnSite,
  createElectrician,
  createOfferedDispatch,
  createOnSiteDispatch,
  createSphere,
  createStaffedSphere,
  createTechnician,
  createUser,
  getQueueIds,
} from '../../test/factories.js';
import { postEvent, postOutcome, sendGet } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

const UNRELATED_USERS = [
  ["another company's technician", sphere => createTechnician(sphere)],
  [
    "another sphere's technician",
    async () => createTechnician(await createSphere()),
  ],
  [
    "another sphere's hub electrician",
    async () => createElectrician(await createSphere()),
  ],
];

function getDetail(user, dispatch) {
  return sendGet(user, `/dispatches/${dispatch.id}`);
}

describe('GET /dispatches', () => {
  test('lists an offer for every technician of the company', async () => {
    const { company, dispatch } = await createOfferedDispatch();

    expect(await getQueueIds(await createUser(company))).toEqual([dispatch.id]);
  });

  test("omits a colleague's job", async () => {
    const { company } = await createOnSiteDispatch();

    expect(await getQueueIds(await createUser(company))).toEqual([]);
  });

  test('omits an overdue offer before the expiry task runs', async () => {
    const { technician } = await createOfferedDispatch();
    await advanceClock({ minutes: 15 }, technician);

    expect(await getQueueIds(technician)).toEqual([]);
  });

  test.each(UNRELATED_USERS)(
    'is empty for %s',
    async (_, createUnrelatedUser) => {
      const { sphere } = await createOfferedDispatch();

      expect(await getQueueIds(await createUnrelatedUser(sphere))).toEqual([]);
    },
  );

  test("lists the sphere's jobs for a hub electrician, with no payout", async () => {
    const { electrician, dispatch } = await createOnSiteDispatch();

    const { body } = await sendGet(electrician, '/dispatches');

    expect(body.items).toMatchObject([{ id: dispatch.id, payoutCents: null }]);
  });

  test.each([
    ['well', 1],
    ['hvac', 0],
  ])('with trade=%s lists %i well jobs', async (trade, itemCount) => {
    const { electrician } = await createOfferedDispatch();

    const { body } = await sendGet(electrician, `/dispatches?trade=${trade}`);

    expect(body.items).toHaveLength(itemCount);
  });
});

describe('GET /dispatches/:id', () => {
  test('returns the evidence, circuit, site and payout of an offer', async () => {
    const { technician, dispatch } = await createOfferedDispatch();

    expect((await getDetail(technician, dispatch)).body).toMatchObject({
      payoutCents: 14500,
      site: { address: '418 Quarry Road', accessNotes: 'Gate code 4417' },
      slot: {
        label: 'Well pump',
        panelName: 'Main panel',
        slotNumber: 5,
        breakerAmps: 30,
      },
      equipment: { make: 'Goulds' },
      signatureEvent: {
        baselineAmps: 9.4,
        currentAmps: 14.8,
        baselineWatts: 2160,
        currentWatts: 3400,
      },
    });
  });

  test.each(UNRELATED_USERS)(
    'is a 404 for %s',
    async (_, createUnrelatedUser) => {
      const { sphere, dispatch } = await createOfferedDispatch();

      expect(
        (await getDetail(await createUnrelatedUser(sphere), dispatch)).status,
      ).toBe(404);
    },
  );

  test("hides the access notes of a colleague's job", async () => {
    const { company, dispatch } = await createOnSiteDispatch();

    const { body } = await getDetail(await createUser(company), dispatch);

    expect(body.site.accessNotes).toBeNull();
  });

  test('shows an overdue offer as expired, with no access notes', async () => {
    const { technician, dispatch } = await createOfferedDispatch();
    await advanceClock({ minutes: 15 }, technician);

    const { body } = await getDetail(technician, dispatch);

    expect(body).toMatchObject({
      state: 'expired',
      site: { accessNotes: null },
    });
  });

  test("hides a colleague's outcome", async () => {
    const { company, technician, dispatch } = await createOnSiteDispatch();
    await postOutcome(technician, dispatch.id);

    const { body } = await getDetail(await createUser(company), dispatch);

    expect(body).toMatchObject({ state: 'completed', outcome: null });
  });

  test('shows access notes to the hub that installed the site', async () => {
    const { electrician, dispatch } = await createOfferedDispatch();

    expect((await getDetail(electrician, dispatch)).body.site.accessNotes).toBe(
      'Gate code 4417',
    );
  });

  test('hides access notes and the payout from another hub', async () => {
    const { sphere, dispatch } = await createOfferedDispatch();

    const { body } = await getDetail(await createElectrician(sphere), dispatch);

    expect(body).toMatchObject({
      payoutCents: null,
      site: { accessNotes: null },
    });
  });

  test('is a 404 for a hub electrician once the job is completed', async () => {
    const { electrician, technician, dispatch } = await createOnSiteDispatch();
    await postOutcome(technician, dispatch.id);

    expect((await getDetail(electrician, dispatch)).status).toBe(404);
  });

  test("lists the circuit's last five outcomes, newest first", async () => {
    const { sphere, site, technician } = await createStaffedSphere();
    for (const visitNumber of [1, 2, 3, 4, 5, 6]) {
      const { body: receipt } = await postEvent(sphere, site);
      await advanceToOnSite(technician, receipt.dispatchId);
      await postOutcome(technician, receipt.dispatchId, {
        workDone: String(visitNumber),
      });
    }
    const { body: latestReceipt } = await postEvent(sphere, site);

    const { body } = await getDetail(technician, {
      id: latestReceipt.dispatchId,
    });

    expect(body.previousOutcomes.map(outcome => outcome.workDone)).toEqual([
      '6',
      '5',
      '4',
      '3',
      '2',
    ]);
  });
});
