import { screen, waitFor } from '@testing-library/react-native';
import { runSql } from '../support/backend';
import { createDispatch, createTechnician } from '../support/fixtures';
import {
  launchSignedIn,
  pressControl,
  pullToRefresh,
  signOut,
} from '../support/nativePhone';

async function launchPlumber(notifications = 'granted') {
  const technician = await createTechnician('plumbing');
  const phone = await launchSignedIn(technician, {
    device: { permissions: { notifications } },
  });
  await screen.findByText('No dispatches right now');
  return { technician, phone, push: phone.device.push };
}

function waitForRegistration(push) {
  return waitFor(() => expect(push.token).not.toBeNull());
}

async function expectJobDetail() {
  expect(
    await screen.findByRole('heading', { name: 'Current rise' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Basement heater' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('9.4 A')).toBeOnTheScreen();
  expect(screen.getByText('14.8 A')).toBeOnTheScreen();
}

describe('acceptance check 3: tapping a push opens Job detail', () => {
  test('while the app is running', async () => {
    const { technician, push } = await launchPlumber();
    await waitForRegistration(push);
    const message = {
      type: 'offered',
      dispatchId: (await createDispatch(technician)).id,
    };

    push.emitMessage(message);
    push.tapNotification(message);

    await expectJobDetail();
  });

  test('on a cold start', async () => {
    const { technician, phone, push } = await launchPlumber();
    phone.killApp();
    const job = await createDispatch(technician);

    push.tapNotification({ dispatchId: job.id });
    phone.startApp();

    await expectJobDetail();
  });
});

test('a message updates the queue with no refresh', async () => {
  const { technician, push } = await launchPlumber();
  await waitForRegistration(push);
  const job = await createDispatch(technician);

  push.emitMessage({ type: 'offered', dispatchId: job.id });

  expect(await screen.findByText('Basement heater')).toBeOnTheScreen();
});

test('with notifications denied, the queue works by refresh', async () => {
  const { technician } = await launchPlumber('blocked');
  await createDispatch(technician);

  await pullToRefresh();

  expect(await screen.findByText('Basement heater')).toBeOnTheScreen();
});

test('accepting the prompt after sign-in starts push', async () => {
  const { push } = await launchPlumber('denied');

  await pressControl('Turn on alerts');

  await waitFor(() => expect(push.token).toEqual(expect.any(String)));
});

test('turning alerts off stops the gateway and revokes its token', async () => {
  const { technician, push } = await launchPlumber();
  await waitForRegistration(push);
  await pressControl('Profile');

  await pressControl('New job alerts', 'switch');

  await waitFor(async () =>
    expect(
      await runSql(
        'SELECT id FROM sessions WHERE user_id = $1 AND push_token_hash IS NOT NULL',
        technician.id,
      ),
    ).toEqual([]),
  );
  expect(push.token).toBeNull();
});

test('signing out offline stops the gateway', async () => {
  const { phone, push } = await launchPlumber();
  await waitForRegistration(push);
  phone.setConnected(false);

  await signOut();

  await waitFor(() => expect(push.token).toBeNull());
});
