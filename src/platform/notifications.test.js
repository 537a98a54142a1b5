import notifee from '@notifee/react-native';

import { displayCancellation, displayOffer } from './notifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
}));

const MESSAGE = {
  dispatchId: 'dispatch-1',
  trade: 'plumbing',
  circuitLabel: 'Water heater',
  eventKind: 'current_rise',
  locality: 'Stowe',
};

const getNotification = () => notifee.displayNotification.mock.lastCall[0];

test('an offer names the trade, circuit, event and locality', async () => {
  await displayOffer(MESSAGE);

  expect(getNotification()).toMatchObject({
    title: 'New job: Plumbing',
    body: 'Water heater · Current rise · Stowe',
  });
});

test('an offer opens the app with its dispatchId', async () => {
  await displayOffer(MESSAGE);

  expect(getNotification()).toMatchObject({
    data: { dispatchId: 'dispatch-1' },
    android: { pressAction: { id: 'default' } },
  });
});

test('an offer uses a high-importance channel', async () => {
  await displayOffer(MESSAGE);

  expect(notifee.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({
      id: getNotification().android.channelId,
      importance: 4,
    }),
  );
});

test('an offer times out after 15 minutes', async () => {
  await displayOffer(MESSAGE);

  expect(getNotification().android.timeoutAfter).toBe(900_000);
});

test('a cancellation does not time out', async () => {
  await displayCancellation(MESSAGE);

  expect(getNotification().android.timeoutAfter).toBeUndefined();
});
