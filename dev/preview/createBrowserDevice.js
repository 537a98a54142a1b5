import viewfinderSvg from '../seed/pictures/capacitor.svg?raw';
import { getDeviceDefaults } from '../standIns/deviceDefaults';
import { isAirplaneModeOn, loadDeviceSettings } from './deviceSettings';
import { openFileStore } from './fileStore';
import HtmlFrame from './HtmlFrame';
import { pickPictures, resizePicture } from './pictures';
import { createSocketPush } from './socketPush';

const keyValueStore = {
  get: key => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};

function subscribeToConnectivity(listener) {
  const abortController = new AbortController();
  const reportConnectivity = () =>
    listener(navigator.onLine && !isAirplaneModeOn());
  window.addEventListener('online', reportConnectivity, {
    signal: abortController.signal,
  });
  window.addEventListener('offline', reportConnectivity, {
    signal: abortController.signal,
  });
  reportConnectivity();
  return () => abortController.abort();
}

/** Tells the page around the phone about something that a phone shows outside the app. */
function notifyControls(message) {
  window.parent.postMessage(message, window.location.origin);
}

/** Returns the browser as a phone. Its storage and files survive a reload. */
export async function createBrowserDevice() {
  return {
    ...getDeviceDefaults(),
    ...loadDeviceSettings(),
    keyValueStore,
    fileStore: await openFileStore(),
    viewfinderUri: URL.createObjectURL(
      new Blob([viewfinderSvg], { type: 'image/svg+xml' }),
    ),
    resizePicture,
    pickPictures,
    subscribeToConnectivity,
    openExternalApp: name => notifyControls({ openedApp: name }),
    push: createSocketPush(notification => notifyControls({ notification })),
    HtmlView: HtmlFrame,
  };
}
