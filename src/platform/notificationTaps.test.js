import { EventType } from '@notifee/react-native';

jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1 },
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const TAP = { dispatchId: 'dispatch-1' };
const DETAIL = {
  notification: { data: { ...TAP, displayedAt: '2027-01-01T10:00:00Z' } },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: DETAIL };

/** Loads fresh modules, as a new process would. */
async function startProcess({
  os = 'android',
  initialNotification = null,
} = {}) {
  jest.resetModules();
  jest.replaceProperty(require('react-native').Platform, 'OS', os);
  const notifee = require('@notifee/react-native');
  const taps = require('./notificationTaps');
  const initialNotificationPromise = Promise.resolve(initialNotification);
  notifee.getInitialNotification.mockReturnValue(initialNotificationPromise);

  taps.registerTapListeners();
  await initialNotificationPromise;

  const emitEvent = (event, source = 'onForegroundEvent') =>
    notifee[source].mock.lastCall[0](event);
  return { ...taps, emitEvent, handler: jest.fn() };
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a tap from %s',
  async source => {
    const { subscribeToTaps, emitEvent, handler } = await startProcess();
    subscribeToTaps(handler);

    await emitEvent(PRESS_EVENT, source);

    expect(handler.mock.calls).toEqual([[TAP]]);
  },
);

test('delivers the initial notification on an Android cold start', async () => {
  const { subscribeToTaps, handler } = await startProcess({
    initialNotification: DETAIL,
  });

  subscribeToTaps(handler);

  expect(handler.mock.calls).toEqual([[TAP]]);
});

test('buffers the press event of an iOS cold start', async () => {
  const { subscribeToTaps, emitEvent, handler } = await startProcess({
    os: 'ios',
  });
  await emitEvent(PRESS_EVENT);

  subscribeToTaps(handler);

  expect(handler.mock.calls).toEqual([[TAP]]);
});

test('delivers a tap once when both sources report it', async () => {
  const { subscribeToTaps, emitEvent, handler } = await startProcess({
    initialNotification: DETAIL,
  });
  subscribeToTaps(handler);

  await emitEvent(PRESS_EVENT, 'onBackgroundEvent');

  expect(handler).toHaveBeenCalledTimes(1);
});

test('delivers a tap on a later notification for the same dispatch', async () => {
  const { subscribeToTaps, emitEvent, handler } = await startProcess({
    initialNotification: DETAIL,
  });
  const data = { ...TAP, displayedAt: '2027-01-01T11:00:00Z' };
  subscribeToTaps(handler);

  await emitEvent({
    type: EventType.PRESS,
    detail: { notification: { data } },
  });

  expect(handler).toHaveBeenCalledTimes(2);
});

test('delivers a buffered tap only to the first handler', async () => {
  const { subscribeToTaps, handler } = await startProcess({
    initialNotification: DETAIL,
  });
  subscribeToTaps(jest.fn());

  subscribeToTaps(handler);

  expect(handler).not.toHaveBeenCalled();
});

test('ignores a dismissal', async () => {
  const { subscribeToTaps, emitEvent, handler } = await startProcess();
  subscribeToTaps(handler);

  await emitEvent({ type: EventType.DISMISSED, detail: DETAIL });

  expect(handler).not.toHaveBeenCalled();
});

test('does not call an unsubscribed handler', async () => {
  const { subscribeToTaps, emitEvent, handler } = await startProcess();
  const unsubscribe = subscribeToTaps(handler);
  unsubscribe();

  await emitEvent(PRESS_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
