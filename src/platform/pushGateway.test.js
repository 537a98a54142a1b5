// Loaded once, so its contents survive jest.resetModules() as a database survives a restart.
const mockAsyncStorage = require('@react-native-async-storage/async-storage/jest');

jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  EventType: { PRESS: 1 },
  cancelDisplayedNotification: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('../../specs/NativePushSocket', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  onFrame: jest.fn(),
}));

const OFFER = {
  type: 'offered',
  dispatchId: 'dispatch-1',
  trade: 'plumbing',
  circuitLabel: 'Water heater',
  eventKind: 'current_rise',
  locality: 'Stowe',
};

describe.each(['android', 'ios'])('on %s', os => {
  let gateway;
  let nativeSocket;
  let notifee;
  let registerHeadlessTask;

  /** Loads fresh modules, as a new process would. */
  function startProcess(apiUrl = 'https://api.example.com') {
    jest.resetModules();
    const { AppRegistry, Platform } = require('react-native');
    jest.replaceProperty(Platform, 'OS', os);
    registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    notifee = require('@notifee/react-native');
    nativeSocket = require('../../specs/NativePushSocket');
    const {
      createPushGateway,
      registerPushHandlers,
    } = require('./pushGateway');
    gateway = createPushGateway(apiUrl);
    registerPushHandlers();
  }

  function emitFrame(frame) {
    if (os === 'ios') {
      const [listener] = nativeSocket.onFrame.mock.lastCall;
      return listener(frame);
    }
    const getTask = new Map(registerHeadlessTask.mock.calls).get('PushFrame');
    return getTask()({ frame });
  }

  const emitMessage = message => emitFrame(JSON.stringify(message));

  function tapNotification() {
    const [notification] = notifee.displayNotification.mock.lastCall;
    const [listener] = notifee.onForegroundEvent.mock.lastCall;
    return listener({
      type: notifee.EventType.PRESS,
      detail: { notification },
    });
  }

  beforeEach(() => {
    mockAsyncStorage.clearAllMockStorages();
    startProcess();
  });

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['https://api.example.com', 'wss://api.example.com/push/socket'],
    ['http://localhost:3000', 'ws://localhost:3000/push/socket'],
  ])('register maps %s to %s', async (apiUrl, expectedUrl) => {
    startProcess(apiUrl);

    await gateway.register('push-token');

    expect(nativeSocket.start).toHaveBeenCalledWith(expectedUrl, 'push-token');
  });

  test('register rejects when the socket cannot start', async () => {
    nativeSocket.start.mockRejectedValue(new Error('push_start_failed'));

    await expect(gateway.register('push-token')).rejects.toThrow(
      'push_start_failed',
    );
  });

  test.each(['offered', 'withdrawn', 'cancelled'])(
    'passes a message of type %s to onMessage',
    async type => {
      const handler = jest.fn();
      gateway.onMessage(handler);

      await emitMessage({ ...OFFER, type });

      expect(handler.mock.calls).toEqual([[{ ...OFFER, type }]]);
    },
  );

  test('does not call an unsubscribed handler', async () => {
    const handler = jest.fn();
    const unsubscribe = gateway.onMessage(handler);
    unsubscribe();

    await emitMessage(OFFER);

    expect(handler).not.toHaveBeenCalled();
  });

  test("passes a tapped offer's dispatchId to onOpen", async () => {
    const handler = jest.fn();
    gateway.onOpen(handler);
    await emitMessage(OFFER);

    await tapNotification();

    expect(handler.mock.calls).toEqual([[{ dispatchId: 'dispatch-1' }]]);
  });

  test('alerts once for concurrent duplicates of an offer', async () => {
    await Promise.all([emitMessage(OFFER), emitMessage(OFFER)]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('does not alert for an offer replayed after a restart', async () => {
    await emitMessage(OFFER);
    startProcess();

    await emitMessage(OFFER);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test("a cancellation replaces the offer's notification", async () => {
    await emitMessage(OFFER);

    await emitMessage({ ...OFFER, type: 'cancelled' });

    expect(notifee.displayNotification.mock.calls.flat()).toMatchObject([
      { id: 'dispatch-1', title: 'New job: Plumbing' },
      { id: 'dispatch-1', title: 'Job was cancelled' },
    ]);
  });

  test('an immediate withdrawal removes the notification after its display', async () => {
    const { cancelDisplayedNotification, displayNotification } = notifee;

    await Promise.all([
      emitMessage(OFFER),
      emitMessage({ ...OFFER, type: 'withdrawn' }),
    ]);

    expect(cancelDisplayedNotification).toHaveBeenCalledWith('dispatch-1');
    expect(
      cancelDisplayedNotification.mock.invocationCallOrder[0],
    ).toBeGreaterThan(displayNotification.mock.invocationCallOrder[0]);
  });

  test('calls onMessage when the notification fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    notifee.displayNotification.mockRejectedValue(new Error('Not authorized'));
    const handler = jest.fn();
    gateway.onMessage(handler);

    await emitMessage(OFFER);

    expect(handler).toHaveBeenCalledWith(OFFER);
  });

  test('logs a malformed frame and processes the next', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await emitFrame('not JSON');

    await emitMessage(OFFER);

    expect(console.error).toHaveBeenCalledTimes(1);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('unregister stops the socket', async () => {
    await gateway.unregister();

    expect(nativeSocket.stop).toHaveBeenCalledTimes(1);
  });

  test('unregister removes displayed notifications', async () => {
    await gateway.unregister();

    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
  });

  test('unregister discards a frame in flight', async () => {
    await Promise.all([emitMessage(OFFER), gateway.unregister()]);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('unregister discards a buffered tap', async () => {
    const handler = jest.fn();
    await emitMessage(OFFER);
    await tapNotification();

    await gateway.unregister();
    gateway.onOpen(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  test("alerts the next user to an offer from the previous user's session", async () => {
    await emitMessage(OFFER);
    await gateway.unregister();
    await gateway.register('next-token');

    await emitMessage(OFFER);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });
});
