import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('disables the reachability probe', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['the initial state', [false], [false]],
  ['each change once', [true, true, false, false, true], [true, false, true]],
  ['an unknown state as connected', [null], [true]],
])('reports %s', (_, nativeValues, expectedValues) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  nativeValues.forEach(isConnected => emitState({ isConnected }));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

test('removes the native listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);
  const unsubscribe = network.subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
