import { getDeviceDefaults } from '../standIns/deviceDefaults';

const STORAGE_KEY = 'deviceSettings';

/** Returns the stored overrides of the device defaults, with a status for every permission. */
export function loadDeviceSettings() {
  const settings = JSON.parse(localStorage.getItem(STORAGE_KEY));
  return {
    ...settings,
    permissions: {
      ...getDeviceDefaults().permissions,
      ...settings?.permissions,
    },
  };
}

export function saveDeviceSettings(settings) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function isAirplaneModeOn() {
  return document.cookie.includes('airplaneMode=true');
}

/** Uses a cookie, so that the proxy in viteConfig.mjs can drop this browser's requests. */
export function setAirplaneMode(isOn) {
  document.cookie = `airplaneMode=${isOn}`;
}
