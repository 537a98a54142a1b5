import { describe, expect, test } from 'vitest';
import { createUser } from '../../test/factories.js';
import {
  createEstablishedSphere,
  createPastDispatch,
} from '../../test/history.js';
import { getAllPages, sendGet } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

const NOW = '2027-03-31T12:00:00Z';
const YESTERDAY = '2027-03-30T12:00:00Z';
const NO_FIGURES = {
  medianAcceptSeconds: null,
  medianArrivalSeconds: null,
  acceptanceRate: null,
  completionRate: null,
};

async function createHistory(dispatches) {
  const fixture = await createEstablishedSphere(NOW);
  const dispatchIds = [];
  for (const dispatch of dispatches) {
    dispatchIds.push(
      await createPastDispatch(fixture, { offeredAt: YESTERDAY, ...dispatch }),
    );
  }
  return { ...fixture, dispatchIds };
}

async function getPulse(technician, windowDays = 30) {
  return (await sendGet(technician, `/pulse?windowDays=${windowDays}`)).body;
}

describe('GET /pulse', () => {
  const THREE_DISPATCHES = [
    { acceptSeconds: 600, arrivalSeconds: 1200 },
    { acceptSeconds: 30, arrivalSeconds: 1860 },
    { acceptSeconds: 84, arrivalSeconds: 7200 },
  ];

  test('takes the middle value of exactly 3 jobs', async () => {
    const { technician } = await createHistory(THREE_DISPATCHES);

    expect(await getPulse(technician)).toMatchObject({
      medianAcceptSeconds: 84,
      medianArrivalSeconds: 1860,
      acceptanceRate: 1,
      completionRate: 1,
    });
  });

  test('averages the two middle values of 4 jobs', async () => {
    const { technician } = await createHistory([
      ...THREE_DISPATCHES,
      { acceptSeconds: 181, arrivalSeconds: 2640 },
    ]);

    expect(await getPulse(technician)).toMatchObject({
      medianAcceptSeconds: (84 + 181) / 2,
      medianArrivalSeconds: (1860 + 2640) / 2,
    });
  });

  test.each([0, 2])(
    'gives counts but no figures for %i jobs',
    async dispatchCount => {
      const { technician } = await createHistory(
        THREE_DISPATCHES.slice(0, dispatchCount),
      );

      expect(await getPulse(technician)).toMatchObject({
        ...NO_FIGURES,
        acceptedCount: dispatchCount,
      });
    },
  );

  test('does not count a cancelled job toward the minimum of 3', async () => {
    const { technician } = await createHistory([
      {},
      {},
      { state: 'cancelled' },
    ]);

    expect(await getPulse(technician)).toMatchObject(NO_FIGURES);
  });

  test('applies each formula to a job in every state', async () => {
    const { technician } = await createHistory([
      ...THREE_DISPATCHES,
      { state: 'accepted', acceptSeconds: 100 },
      { state: 'declined' },
      { state: 'expired' },
      { state: 'expired' },
      { state: 'cancelled', acceptSeconds: 1 },
      { state: 'offered', offeredAt: NOW },
    ]);

    expect(await getPulse(technician)).toEqual({
      medianAcceptSeconds: (84 + 100) / 2,
      medianArrivalSeconds: 1860,
      acceptanceRate: 4 / 7,
      completionRate: 3 / 4,
      acceptedCount: 4,
      declinedCount: 1,
      expiredCount: 2,
      arrivedCount: 3,
      completedCount: 3,
    });
  });

  test('gives only an acceptance rate when no job was accepted', async () => {
    const { technician } = await createHistory(
      Array(3).fill({ state: 'declined' }),
    );

    expect(await getPulse(technician)).toMatchObject({
      ...NO_FIGURES,
      acceptanceRate: 0,
    });
  });

  test.each([
    [30, '2027-03-01T12:01:00Z', 1],
    [30, '2027-03-01T11:59:00Z', 0],
    [90, '2026-12-31T12:01:00Z', 1],
    [90, '2026-12-31T11:59:00Z', 0],
  ])(
    'in %i days, counts a job offered at %s as %i',
    async (windowDays, offeredAt, acceptedCount) => {
      const { technician } = await createHistory([
        { offeredAt, acceptSeconds: 300 },
      ]);

      expect(await getPulse(technician, windowDays)).toMatchObject({
        acceptedCount,
      });
    },
  );

  test('counts an overdue offer as expired before the expiry task runs', async () => {
    const { technician } = await createHistory([{ state: 'offered' }]);

    expect(await getPulse(technician)).toMatchObject({ expiredCount: 1 });
  });

  test('omits an offer that was missed before the account existed', async () => {
    const { company } = await createHistory([{ state: 'expired' }]);

    expect(await getPulse(await createUser(company))).toMatchObject({
      expiredCount: 0,
    });
  });

  test("omits a colleague's accept and decline", async () => {
    const { company } = await createHistory([{}, { state: 'declined' }]);

    expect(await getPulse(await createUser(company))).toMatchObject({
      acceptedCount: 0,
      declinedCount: 0,
    });
  });

  test('rejects another window length', async () => {
    const { technician } = await createHistory([]);

    expect(await getPulse(technician, 7)).toMatchObject({
      details: [{ path: 'windowDays' }],
    });
  });

  test('refuses a hub electrician', async () => {
    const { electrician } = await createHistory([]);

    expect(await getPulse(electrician)).toMatchObject({ code: 'forbidden' });
  });
});

describe('GET /pulse/dispatches', () => {
  test('lists finished jobs with their timings, newest first', async () => {
    const { technician } = await createHistory([
      { offeredAt: '2027-03-27T12:00:00Z', state: 'declined' },
      { offeredAt: '2027-03-28T12:00:00Z', state: 'offered' },
      { acceptSeconds: 84, arrivalSeconds: 1860 },
      { state: 'accepted' },
      { state: 'cancelled' },
    ]);

    expect(
      (await sendGet(technician, '/pulse/dispatches')).body.items,
    ).toMatchObject([
      {
        state: 'completed',
        circuitLabel: 'Well pump',
        locality: 'Cedar Hollow',
        acceptSeconds: 84,
        arrivalSeconds: 1860,
      },
      { state: 'expired', acceptSeconds: null, arrivalSeconds: null },
      { state: 'declined', declineReason: 'Too far away' },
    ]);
  });

  test('pages through jobs offered at the same instant without a gap or a repeat', async () => {
    const { technician, dispatchIds } = await createHistory([{}, {}, {}, {}]);
    const [first, second, third, fourth] = dispatchIds.sort().reverse();

    const pages = await getAllPages(technician, '/pulse/dispatches?limit=2');

    expect(pages.map(page => page.items.map(item => item.id))).toEqual([
      [first, second],
      [third, fourth],
    ]);
  });

  test.each([
    'cursor=x',
    'cursor=',
    'cursor=2027-02-30T00:00:00Z_x',
    'limit=0',
    'limit=101',
    'limit=ten',
  ])('rejects %s', async query => {
    const { technician } = await createHistory([]);

    expect(
      (await sendGet(technician, `/pulse/dispatches?${query}`)).status,
    ).toBe(400);
  });
});
