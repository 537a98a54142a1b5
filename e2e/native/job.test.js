import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  cancelDispatch,
  createDispatch,
  createElectrician,
  createSite,
  createTechnician,
  getDispatch,
} from '../support/fixtures';
import {
  fillField,
  launchSignedIn,
  pressControl,
} from '../support/nativePhone';

async function openOffer({ event, device } = {}) {
  const technician = await createTechnician();
  const job = await createDispatch(technician, { event });
  const phone = await launchSignedIn(technician, { device });
  await pressControl('Barn well');
  await screen.findByText('Equipment');
  return { job, phone };
}

test.each([
  '2,160 W',
  'Side gate by the garage',
  'Goulds 10GS15',
  'Main panel · slots 5 + 7 · 30 A',
])('an offer shows "%s"', async text => {
  await openOffer();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the chart has a spoken summary', async () => {
  await openOffer();

  expect(
    screen.getByLabelText(/Baseline 9.4 A, current 14.8 A, peak 15.2 A/),
  ).toBeOnTheScreen();
});

describe('a flat zero series with a zero baseline', () => {
  async function openZeroOffer() {
    const series = [1, 2].map(minutes => ({
      t: new Date(Date.now() - minutes * 60_000),
      amps: 0,
    }));

    await openOffer({ event: { baselineAmps: 0, currentAmps: 0, series } });
  }

  test('draws a valid path', async () => {
    await openZeroOffer();

    expect(screen.getByTestId('signature-trace').props.d).toMatch(
      /^M[\d.,L]+$/,
    );
  });

  test('shows no percentage', async () => {
    await openZeroOffer();

    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
  });
});

test('without a Maps key, Navigate still opens the map app', async () => {
  const { phone } = await openOffer({ device: { hasMapsKey: false } });

  await pressControl('Navigate');

  expect(phone.device.openedApps).toEqual(['Maps: 418 Quarry Road']);
});

test('the state buttons take an offer to on site', async () => {
  const { job } = await openOffer();

  await pressControl('Accept');
  await pressControl('En route');
  await pressControl('Arrived');

  await waitFor(async () =>
    expect((await getDispatch(job.id)).state).toBe('on_site'),
  );
});

test('a double tap on Accept queues one change', async () => {
  const { phone } = await openOffer();
  phone.setConnected(false);
  const button = screen.getByRole('button', { name: 'Accept' });

  fireEvent.press(button);
  fireEvent.press(button);
  await pressControl('Back');

  expect(await screen.findByText(/1 change waiting to send/)).toBeOnTheScreen();
});

describe('acceptance check 4: declining', () => {
  test('requires a reason', async () => {
    await openOffer();

    await pressControl('Decline');
    await pressControl('Decline job');

    expect(
      await screen.findByText('Choose a reason to decline'),
    ).toBeOnTheScreen();
  });

  test('with a reason removes the job from the queue', async () => {
    const { job } = await openOffer();

    await pressControl('Decline');
    await pressControl('Other', 'radio');
    await fillField('Your reason', 'Truck is in the shop');
    await pressControl('Decline job');

    expect(
      await screen.findByText('No dispatches right now'),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await getDispatch(job.id)).declineReason).toBe(
        'Truck is in the shop',
      ),
    );
  });
});

test('earlier work on the circuit opens its finding', async () => {
  const technician = await createTechnician();
  const site = await createSite(
    await createElectrician(technician.sphere),
    'well',
  );
  await createDispatch(technician, { site, state: 'completed' });
  await createDispatch(technician, { site });
  await launchSignedIn(technician);
  await pressControl('Barn well');

  await pressControl('Replaced pressure switch');

  expect(
    await screen.findByText('Pressure switch contacts burned'),
  ).toBeOnTheScreen();
});

test('a hub electrician sees a job with no buttons or payout', async () => {
  const technician = await createTechnician();
  await createDispatch(technician);
  await launchSignedIn(await createElectrician(technician.sphere));

  await pressControl('Barn well');

  await screen.findByText('View only');
  expect(screen.queryByText(/Accept|Pays/)).not.toBeOnTheScreen();
});

test('a hub electrician is told when the open job has closed', async () => {
  const technician = await createTechnician();
  const job = await createDispatch(technician);
  await launchSignedIn(await createElectrician(technician.sphere), {
    timing: { pollIntervalMs: 1000 },
  });
  await pressControl('Barn well');
  await screen.findByText('Equipment');

  await cancelDispatch(job.id);

  expect(
    await screen.findByRole('heading', { name: 'No longer available' }),
  ).toBeOnTheScreen();
});

test('a typed decline reason survives closing the sheet', async () => {
  await openOffer();
  await pressControl('Decline');
  await pressControl('Other', 'radio');
  await fillField('Your reason', 'Truck is in the shop');

  await pressControl('Keep offer');
  await pressControl('Decline');

  expect(await screen.findByLabelText('Your reason')).toHaveDisplayValue(
    'Truck is in the shop',
  );
});
