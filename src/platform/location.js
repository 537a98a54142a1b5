import Geolocation from '@react-native-community/geolocation';

const ATTEMPT_TIMEOUT_MS = 8_000;
const MAXIMUM_AGE_MS = 30_000;
const PERMISSION_DENIED_CODE = 1;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

function requestPosition({ enableHighAccuracy }) {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(Object.assign(new Error(message), { code })),
      {
        enableHighAccuracy,
        timeout: ATTEMPT_TIMEOUT_MS,
        maximumAge: MAXIMUM_AGE_MS,
      },
    );
  });
}

async function getCurrentPosition() {
  try {
    return await requestPosition({ enableHighAccuracy: true });
  } catch (error) {
    if (error.code === PERMISSION_DENIED_CODE) {
      throw error;
    }
    // GPS times out indoors, and Android refuses it under approximate-only permission.
    return requestPosition({ enableHighAccuracy: false });
  }
}

export const location = { getCurrentPosition };
