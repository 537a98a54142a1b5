import { screen, waitFor } from '@testing-library/react-native';
import { runSql } from '../support/backend';
import {
  cancelDispatch,
  createDispatch,
  createElectrician,
  createTechnician,
} from '../support/fixtures';
import {
  launchSignedIn,
  pressControl,
  pullToRefresh,
} from '../support/nativePhone';

test('a row shows trade, locality, circuit, change, age and distance', async () => {
  const technician = await createTechnician();
  await createDispatch(technician);

  await launchSignedIn(technician);

  await screen.findByText('4.2 mi');
  expect(screen.getByRole('button', { name: 'Barn well' })).toHaveTextContent(
    /1[45]:\d\d left.*Well · Cedar Hollow.*Current rise.*9.4 A → 14.8 A.*just now/,
  );
});

test("a trade chip filters a hub electrician's queue", async () => {
  const electrician = await createElectrician();
  await createDispatch(await createTechnician('well', electrician.sphere));
  await createDispatch(await createTechnician('hvac', electrician.sphere));
  await launchSignedIn(electrician);
  await screen.findByText('Barn well');

  await pressControl('HVAC', 'radio');

  expect(screen.getByText('Heat pump')).toBeOnTheScreen();
  expect(screen.queryByText('Barn well')).not.toBeOnTheScreen();
});

test('an offer leaves the queue when its countdown ends, even offline', async () => {
  const technician = await createTechnician();
  const job = await createDispatch(technician);
  const phone = await launchSignedIn(technician);
  await screen.findByText('Barn well');
  await runSql(
    "UPDATE dispatches SET expires_at = now() + interval '3 seconds', version = 2 WHERE id = $1",
    job.id,
  );
  await pullToRefresh();

  phone.setConnected(false);

  expect(await screen.findByText('No dispatches right now')).toBeOnTheScreen();
});

test('a cancelled job leaves the queue with a message', async () => {
  const technician = await createTechnician();
  const job = await createDispatch(technician, { state: 'en_route' });
  await launchSignedIn(technician);
  await screen.findByText('Barn well');
  await cancelDispatch(job.id);

  await pullToRefresh();

  expect(await screen.findByText('Job was cancelled')).toBeOnTheScreen();
  expect(screen.getByText('No dispatches right now')).toBeOnTheScreen();
});

describe('location permission', () => {
  async function launchWithLocation(location) {
    const technician = await createTechnician();
    await createDispatch(technician);
    await launchSignedIn(technician, {
      device: { permissions: { location, notifications: 'granted' } },
    });
  }

  test('when denied, hides the distance and keeps the map', async () => {
    await launchWithLocation('blocked');

    await pressControl('Barn well');

    expect(
      await screen.findByLabelText('Map of 418 Quarry Road'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/\d mi/)).not.toBeOnTheScreen();
  });

  test('when granted from the prompt, shows the distance', async () => {
    await launchWithLocation('denied');

    await pressControl('Show distances');

    await waitFor(() => expect(screen.getByText('4.2 mi')).toBeOnTheScreen());
  });
});
