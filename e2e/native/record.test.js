import { screen } from '@testing-library/react-native';
import { runSql } from '../support/backend';
import {
  createDispatch,
  createElectrician,
  createSite,
  createTechnician,
  expireOffer,
} from '../support/fixtures';
import {
  launchSignedIn,
  pressControl,
  pullToRefresh,
} from '../support/nativePhone';

async function createTechnicianWithHistory(completedCount) {
  const technician = await createTechnician();
  const site = await createSite(
    await createElectrician(technician.sphere),
    'well',
  );
  for (let index = 0; index < completedCount; index += 1) {
    await createDispatch(technician, { site, state: 'completed' });
  }
  return technician;
}

describe('acceptance check 5: an offer with no action for 15 minutes', () => {
  test('is gone after a refresh', async () => {
    const technician = await createTechnician();
    const job = await createDispatch(technician);
    await launchSignedIn(technician);
    await screen.findByText('Barn well');
    await expireOffer(job.id);

    await pullToRefresh();

    expect(
      await screen.findByText('No dispatches right now'),
    ).toBeOnTheScreen();
  });

  test("counts as expired in Pulse's acceptance rate", async () => {
    const technician = await createTechnicianWithHistory(2);
    await expireOffer((await createDispatch(technician)).id);
    await launchSignedIn(technician);

    await pressControl('Pulse', 'tab');

    expect(await screen.findByTestId('Acceptance rate')).toHaveTextContent(
      /67 %2 of 3 offers/,
    );
  });
});

describe('Pulse', () => {
  test('with no history asks for a completed job', async () => {
    await launchSignedIn(await createTechnician());

    await pressControl('Pulse', 'tab');

    expect(
      await screen.findByText('Complete a job to see your record'),
    ).toBeOnTheScreen();
  });

  test('with fewer than 3 jobs shows a dash for each figure', async () => {
    await launchSignedIn(await createTechnicianWithHistory(2));

    await pressControl('Pulse', 'tab');

    expect(await screen.findAllByText('—')).toHaveLength(4);
  });

  test('for 90 days includes a job that 30 days omits', async () => {
    const technician = await createTechnicianWithHistory(1);
    await runSql(
      "UPDATE dispatches SET offered_at = now() - interval '40 days' WHERE technician_id = $1",
      technician.id,
    );
    await launchSignedIn(technician);
    await pressControl('Pulse', 'tab');
    await screen.findByText('Complete a job to see your record');

    await pressControl('90 days', 'radio');

    expect(await screen.findByText('1 of 1 accepted')).toBeOnTheScreen();
  });
});

describe('Earnings', () => {
  test('an entry opens its job with the read-only outcome', async () => {
    await launchSignedIn(await createTechnicianWithHistory(1));
    await pressControl('Earnings', 'tab');

    await pressControl('Barn well');

    expect(
      await screen.findByText('Pressure switch contacts burned'),
    ).toBeOnTheScreen();
  });

  test("a month's total covers entries beyond the first page", async () => {
    await launchSignedIn(await createTechnicianWithHistory(51));

    await pressControl('Earnings', 'tab');

    expect(await screen.findByText('51 jobs · $7,395.00')).toBeOnTheScreen();
  });
});

test('a trade chip filters Network', async () => {
  const technician = await createTechnician();
  await createTechnician('septic', technician.sphere);
  await launchSignedIn(technician);
  await pressControl('Network', 'tab');

  await pressControl('Septic', 'radio');

  expect(screen.getByText('Septic · 1 active technician')).toBeOnTheScreen();
  expect(screen.queryByText('Valley well')).not.toBeOnTheScreen();
});

test.each([
  ['Pulse', '1 of 1 accepted'],
  ['Earnings', '1 job · $145.00'],
  ['Network', 'Valley well'],
])(
  '%s opens offline after a restart without an earlier visit',
  async (tabName, expectedText) => {
    const phone = await launchSignedIn(await createTechnicianWithHistory(1));
    // Article bodies are prefetched after these screens.
    await phone.waitUntilStored('"body":');
    phone.setConnected(false);
    phone.restartApp();

    await pressControl(tabName, 'tab');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
