import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createNativePlatform } from '../src/platform';
import { createStandInPlatform } from './standIns/createStandInPlatform';
import { createTestDevice } from './standIns/createTestDevice';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
  mkdir: jest.fn(),
  readdir: async () => [],
}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  AndroidImportance: {},
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({ API_URL: 'https://127.0.0.1' }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => false }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../specs/NativePushSocket', () => ({
  stop: jest.fn(),
  onFrame: jest.fn(),
}));

/** Returns the type of each capability, or of each of its members. */
function describeInterface(value) {
  if (typeof value !== 'object') {
    return typeof value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [
      key,
      describeInterface(member),
    ]),
  );
}

// The navigator's animation ends on a real timer, so React schedules renders as it does on a phone.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

test('the stand-ins and the native adapters expose the same interface', () => {
  const standInPlatform = createStandInPlatform(createTestDevice(), '/api');

  expect(describeInterface(standInPlatform)).toEqual(
    describeInterface(createNativePlatform()),
  );
});

test('index.js mounts the app and hides the splash screen', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const Root = new Map(registerComponent.mock.calls).get('Inrush')();

  render(<Root />);

  expect(
    await screen.findByText('Join your company', {}, { timeout: 20_000 }),
  ).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});
