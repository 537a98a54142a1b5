import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = {
  camera: {
    android: [PERMISSIONS.ANDROID.CAMERA],
    ios: [PERMISSIONS.IOS.CAMERA],
  },
  location: {
    android: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
};

/** Returns the most permissive status, so approximate-only location counts as granted. */
function mergeStatuses(statuses) {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'denied';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

/** On Android a blocked permission resolves 'denied' here; only a request reveals 'blocked'. */
async function checkPermission(name) {
  if (name === 'notifications') {
    const { status } = await checkNotifications();
    return mergeStatuses([status]);
  }
  const statuses = await checkMultiple(NATIVE_PERMISSIONS[name][Platform.OS]);
  return mergeStatuses(Object.values(statuses));
}

async function requestPermission(name) {
  if (name === 'notifications') {
    const { status } = await requestNotifications(['alert', 'sound']);
    return mergeStatuses([status]);
  }
  const statuses = await requestMultiple(NATIVE_PERMISSIONS[name][Platform.OS]);
  return mergeStatuses(Object.values(statuses));
}

export const permissions = {
  checkPermission,
  requestPermission,
  openSettings: () => openSettings('application'),
};
