import { screen } from '@testing-library/react-native';
import { runSql } from '../support/backend';
import {
  createDispatch,
  createTechnician,
  createTechnicianWithHistory,
  expireOffer,
} from '../support/fixtures';
import {
  launchSignedIn,
  pressControl,
  pullToRefresh,
} from '../support/nativePhone';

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

test('Pulse with no history asks for a completed job', async () => {
  await launchSignedIn(await createTechnician());

  await pressControl('Pulse', 'tab');

  expect(
    await screen.findByText('Complete a job to see your record'),
  ).toBeOnTheScreen();
});

test('Pulse with fewer than 3 jobs shows a dash for each figure', async () => {
  await launchSignedIn(await createTechnicianWithHistory(2));

  await pressControl('Pulse', 'tab');

  expect(await screen.findAllByText('—')).toHaveLength(4);
});

test('Pulse for 90 days includes a job that 30 days omits', async () => {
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
