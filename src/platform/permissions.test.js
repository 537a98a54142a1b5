import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

describe.each([
  ['checkPermission', checkMultiple, checkNotifications],
  ['requestPermission', requestMultiple, requestNotifications],
])('%s', (methodName, getStatuses, getNotificationStatus) => {
  test.each([
    ['camera', 'ios', ['ios.permission.CAMERA']],
    ['camera', 'android', ['android.permission.CAMERA']],
    ['location', 'ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
    ['location', 'android', [FINE_LOCATION, COARSE_LOCATION]],
  ])('maps %s on %s to %j', async (name, os, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', os);

    await permissions[methodName](name);

    expect(getStatuses).toHaveBeenLastCalledWith(expectedPermissions);
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'granted'],
    ['granted', 'blocked', 'granted'],
    ['denied', 'denied', 'denied'],
    ['denied', 'blocked', 'denied'],
    ['blocked', 'blocked', 'blocked'],
    ['unavailable', 'unavailable', 'unavailable'],
  ])(
    'resolves %s when precise location is %s and approximate is %s',
    async (expectedStatus, fineStatus, coarseStatus) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      getStatuses.mockResolvedValueOnce({
        [FINE_LOCATION]: fineStatus,
        [COARSE_LOCATION]: coarseStatus,
      });

      await expect(permissions[methodName]('location')).resolves.toBe(
        expectedStatus,
      );
    },
  );

  test.each([
    ['granted', 'granted'],
    ['granted', 'limited'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
  ])(
    'resolves %s when notifications are %s',
    async (expectedStatus, status) => {
      getNotificationStatus.mockResolvedValueOnce({ status, settings: {} });

      await expect(permissions[methodName]('notifications')).resolves.toBe(
        expectedStatus,
      );
    },
  );
});

test("opens the app's settings page", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
