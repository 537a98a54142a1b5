import { version } from '../../package.json';
import { createCamera } from './camera';
import FixedSafeAreaProvider from './FixedSafeAreaProvider';
import { createPhotoFiles } from './photoFiles';
import SiteMap from './SiteMap';
import { createStorage, createTokenStorage } from './storage';

/**
 * Returns a `platform` for `App` that runs on a simulated `device`: the in-memory one of
 * createTestDevice.js, or the browser's of the preview.
 */
export function createStandInPlatform(device, apiUrl) {
  return {
    config: { apiUrl, appVersion: version },
    storage: createStorage(device),
    tokenStorage: createTokenStorage(device),
    network: {
      subscribe: listener => device.subscribeToConnectivity(listener),
    },
    permissions: {
      checkPermission: async name => device.permissions[name],
      async requestPermission(name) {
        if (device.permissions[name] === 'denied') {
          device.permissions[name] = device.permissionPromptAnswer;
        }
        return device.permissions[name];
      },
      openSettings: async () => device.openExternalApp('Settings'),
    },
    locale: { uses24HourClock: () => device.uses24HourClock },
    location: { getCurrentPosition: async () => device.position },
    photoFiles: createPhotoFiles(device),
    photoLibrary: {
      pickPhotos: async maxCount =>
        (await device.pickPictures()).slice(0, maxCount),
    },
    camera: createCamera(device),
    maps: {
      isAvailable: device.hasMapsKey,
      SiteMap,
      openDirections: async ({ address }) =>
        device.openExternalApp(`Maps: ${address}`),
    },
    HtmlView: device.HtmlView,
    SafeAreaProvider: FixedSafeAreaProvider,
    splash: { hideSplash: async () => {} },
    pushGateway: device.push.gateway,
  };
}
