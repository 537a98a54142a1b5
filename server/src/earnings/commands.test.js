import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { runAdminCommand, runAdminCommandAsJson } from '../../test/admin.js';
import {
  createEstablishedSphere,
  createPastDispatch,
} from '../../test/history.js';
import { sendGet } from '../../test/requests.js';
import { setUpTestServer, testServer } from '../../test/test-server.js';
import { updateProfile } from '../users/service.js';

setUpTestServer();

function runEarningCommand(...commandArguments) {
  return runAdminCommandAsJson('earning', ...commandArguments);
}

function selectMonth(sphere, month = '2027-01') {
  return ['--sphere', sphere.id, '--month', month];
}

/** Returns a sphere with three pending `earnings` in January 2027, and one more in February. */
async function createEarnings() {
  const fixture = await createEstablishedSphere('2027-02-15T12:00:00Z');
  for (const date of ['2027-01-05', '2027-01-06', '2027-01-31', '2027-02-01']) {
    await createPastDispatch(fixture, { offeredAt: `${date}T23:30:00-06:00` });
  }
  const earnings = await runEarningCommand(
    'list',
    ...selectMonth(fixture.sphere),
  );
  return { ...fixture, earnings };
}

async function getStatesOldestFirst(technician) {
  const { body } = await sendGet(technician, '/earnings');
  return body.items.map(earning => earning.state).reverse();
}

test('approve changes only the selected sphere and month', async () => {
  const { sphere, technician } = await createEarnings();
  const otherFixture = await createEarnings();

  await runEarningCommand('approve', ...selectMonth(sphere));

  expect(await getStatesOldestFirst(technician)).toEqual([
    'approved',
    'approved',
    'approved',
    'pending',
  ]);
  expect(await getStatesOldestFirst(otherFixture.technician)).not.toContain(
    'approved',
  );
});

test("pay skips a month's pending earnings", async () => {
  const { sphere, technician, earnings } = await createEarnings();
  await runEarningCommand('approve', '--id', earnings[0].id);

  const changedEarnings = await runEarningCommand(
    'pay',
    ...selectMonth(sphere),
  );

  expect(changedEarnings).toEqual([{ ...earnings[0], state: 'paid' }]);
  expect(await getStatesOldestFirst(technician)).toEqual([
    'paid',
    'pending',
    'pending',
    'pending',
  ]);
});

test('pay rejects the ID of a pending earning', async () => {
  const { earnings } = await createEarnings();

  await expect(
    runEarningCommand('pay', '--id', earnings[0].id),
  ).rejects.toThrow('is pending, but must be approved');
});

test('approve does not reopen a paid month', async () => {
  const { sphere } = await createEarnings();
  await runEarningCommand('approve', ...selectMonth(sphere));
  await runEarningCommand('pay', ...selectMonth(sphere));

  expect(
    await runAdminCommand('earning', 'approve', ...selectMonth(sphere)),
  ).toBe('No pending earnings to approve.\n');
});

test("the technician's monthly totals follow each state", async () => {
  const { technician, earnings } = await createEarnings();
  await runEarningCommand('approve', '--id', earnings[0].id);
  await runEarningCommand('approve', '--id', earnings[1].id);
  await runEarningCommand('approve', '--id', earnings[2].id);

  await runEarningCommand('pay', '--id', earnings[0].id);

  expect(
    (await sendGet(technician, '/earnings')).body.monthlyTotals,
  ).toContainEqual({
    month: '2027-01',
    jobCount: 3,
    pendingCents: 0,
    approvedCents: 29000,
    paidCents: 14500,
    totalCents: 43500,
  });
});

test.each([
  ['no selection', [], 'either --sphere and --month, or --id'],
  ['a month with no sphere', ['--month', '2027-01'], 'either --sphere'],
  [
    'an ID with a month',
    ['--id', randomUUID(), '--month', '2027-01'],
    'either --sphere',
  ],
  ['an invalid month', ['--month', '2027-13'], 'such as 2027-01'],
  ['an unknown ID', ['--id', randomUUID()], 'was not found'],
])('approve rejects %s', async (_, options, message) => {
  await expect(runEarningCommand('approve', ...options)).rejects.toThrow(
    message,
  );
});

describe('export', () => {
  const HEADER =
    '\uFEFFearnedOn,month,companyName,technicianName,technicianEmail,trade,amount,currency,state,id,dispatchId\n';

  test("writes dollars and the date in the sphere's time zone", async () => {
    const { technician, earnings } = await createEarnings();
    const { id, dispatchId } = earnings[2];

    expect(await runAdminCommand('earning', 'export', '--id', id)).toBe(
      `${HEADER}2027-01-31,2027-01,Clearwater Well,Dana Reyes,${technician.email},well,145.00,USD,pending,${id},${dispatchId}\n`,
    );
  });

  test('writes only the header for an empty month', async () => {
    const { sphere } = await createEarnings();

    expect(
      await runAdminCommand(
        'earning',
        'export',
        ...selectMonth(sphere, '2026-12'),
      ),
    ).toBe(HEADER);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['=HYPERLINK("x","y")', `"'=HYPERLINK(""x"",""y"")"`],
    ['Dana\r=1+1', '"Dana\r=1+1"'],
    ['Núñez, Dana', '"Núñez, Dana"'],
  ])('keeps the name %j as text', async (displayName, cell) => {
    const { sphere, technician } = await createEarnings();
    await updateProfile(testServer.dependencies, technician.id, {
      displayName,
    });

    expect(
      await runAdminCommand('earning', 'export', ...selectMonth(sphere)),
    ).toContain(`,${cell},`);
  });
});
