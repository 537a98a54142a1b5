import { expect, test } from 'vitest';
import {
  advanceClock,
  createOnSiteDispatch,
  createUser,
} from '../../test/factories.js';
import {
  createEstablishedSphere,
  createPastDispatch,
} from '../../test/history.js';
import { getAllPages, postOutcome, sendGet } from '../../test/requests.js';
import { clock, setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

// Still February 28 in the sphere's time zone, America/Chicago.
const NOW = '2027-03-01T03:00:00Z';

async function getEarnings(user) {
  return (await sendGet(user, '/earnings')).body;
}

test.each([
  ['2027-01-31T23:30:00-06:00', '2027-01'],
  ['2027-02-01T00:00:00-06:00', '2027-02'],
  ['2027-06-30T23:30:00-05:00', '2027-06'],
  ['2027-07-01T00:30:00-05:00', '2027-07'],
  ['2026-12-31T23:30:00-06:00', '2026-12'],
])(
  'an outcome received at %s in Chicago is earned in %s',
  async (receivedAt, month) => {
    clock.setTime(receivedAt);
    const { technician, dispatch } = await createOnSiteDispatch();

    await postOutcome(technician, dispatch.id);

    expect(await getEarnings(technician)).toMatchObject({
      items: [{ month }],
      monthlyTotals: [{ month }],
    });
  },
);

test('an outcome written in January and received in February is earned in February', async () => {
  clock.setTime('2027-01-31T23:30:00-06:00');
  const { technician, dispatch } = await createOnSiteDispatch();
  const occurredAt = clock.now();
  await advanceClock({ hours: 1 }, technician);

  await postOutcome(technician, dispatch.id, { occurredAt });

  expect((await getEarnings(technician)).items).toMatchObject([
    { month: '2027-02' },
  ]);
});

test("gives the sphere's time zone and its current month", async () => {
  const { technician } = await createEstablishedSphere(NOW);

  expect(await getEarnings(technician)).toEqual({
    items: [],
    nextCursor: null,
    monthlyTotals: [],
    timeZone: 'America/Chicago',
    currentMonth: '2027-02',
  });
});

test('names the circuit and the locality of an entry', async () => {
  const { technician, dispatch } = await createOnSiteDispatch();
  await postOutcome(technician, dispatch.id);

  expect((await getEarnings(technician)).items).toMatchObject([
    {
      dispatchId: dispatch.id,
      circuitLabel: 'Well pump',
      locality: 'Cedar Hollow',
    },
  ]);
});

test('totals a month that spans pages in full on every page', async () => {
  const fixture = await createEstablishedSphere(NOW);
  for (const date of ['2027-01-20', '2027-02-01', '2027-02-02', '2027-02-03']) {
    await createPastDispatch(fixture, { offeredAt: `${date}T18:00:00Z` });
  }
  const monthlyTotals = [
    { month: '2027-02', jobCount: 3, pendingCents: 43500, totalCents: 43500 },
    { month: '2027-01', jobCount: 1, pendingCents: 14500, totalCents: 14500 },
  ];

  expect(
    await getAllPages(fixture.technician, '/earnings?limit=2'),
  ).toMatchObject([
    { items: [{ month: '2027-02' }, { month: '2027-02' }], monthlyTotals },
    { items: [{ month: '2027-02' }, { month: '2027-01' }], monthlyTotals },
  ]);
});

test("omits a colleague's earnings", async () => {
  const { company, technician, dispatch } = await createOnSiteDispatch();
  await postOutcome(technician, dispatch.id);

  expect(await getEarnings(await createUser(company))).toMatchObject({
    items: [],
    monthlyTotals: [],
  });
});

test('refuses a hub electrician', async () => {
  const { electrician } = await createEstablishedSphere(NOW);

  expect(await getEarnings(electrician)).toMatchObject({ code: 'forbidden' });
});
