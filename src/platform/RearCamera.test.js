import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';

import RearCamera from './RearCamera';

jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera' }));

function renderCamera({ hasTorch = true, isTorchOn = true } = {}) {
  const controller = {
    device: { hasTorch },
    setTorchMode: jest.fn().mockResolvedValue(),
  };
  const onUnavailable = jest.fn();
  render(<RearCamera isTorchOn={isTorchOn} onUnavailable={onUnavailable} />, {
    createNodeMock: () => ({ controller }),
  });
  return { controller, onUnavailable };
}

function setAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = state;
  act(() => listener(state));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
});

test.each(['inactive', 'background'])('pauses in app state %s', state => {
  renderCamera();

  setAppState(state);

  expect(screen.root).toHaveProp('isActive', false);
});

test('resumes when the app becomes active', () => {
  AppState.currentState = 'background';
  renderCamera();

  setAppState('active');

  expect(screen.root).toHaveProp('isActive', true);
});

test('calls onUnavailable when the session fails', () => {
  const { onUnavailable } = renderCamera();

  fireEvent(screen.root, 'error', new Error('No back camera'));

  expect(onUnavailable).toHaveBeenCalledWith();
});

test('does not set the torch before the session starts', () => {
  const { controller } = renderCamera();

  expect(controller.setTorchMode).not.toHaveBeenCalled();
});

test.each([
  ['on', true],
  ['off', false],
])('turns the torch %s when isTorchOn is %s', (expectedMode, isTorchOn) => {
  const { controller } = renderCamera({ isTorchOn });

  fireEvent(screen.root, 'started');

  expect(controller.setTorchMode).toHaveBeenCalledWith(expectedMode);
});

test('ignores isTorchOn on a device with no torch', () => {
  const { controller } = renderCamera({ hasTorch: false });

  fireEvent(screen.root, 'started');

  expect(controller.setTorchMode).not.toHaveBeenCalled();
});

test('stays available when the torch fails', async () => {
  const { controller, onUnavailable } = renderCamera();
  controller.setTorchMode.mockRejectedValue(new Error('Camera is not active'));

  fireEvent(screen.root, 'started');

  await waitFor(() => expect(console.warn).toHaveBeenCalled());
  expect(onUnavailable).not.toHaveBeenCalled();
});
