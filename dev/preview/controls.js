import {
  isAirplaneModeOn,
  loadDeviceSettings,
  saveDeviceSettings,
  setAirplaneMode,
} from './deviceSettings';

const phoneWindow = document.getElementById('phone').contentWindow;
const form = document.getElementById('controls');
const notificationList = document.getElementById('notification-list');
const { airplaneMode, refresh, barcode, openedApp } = form.elements;

const settings = loadDeviceSettings();
const { permissions } = settings;

/** The app refreshes its screen and re-reads permissions whenever connectivity is reported. */
function reportConnectivity() {
  phoneWindow.dispatchEvent(new Event('online'));
}

function updateNotification({ type, dispatchId, circuitLabel, locality }) {
  document.getElementById(dispatchId)?.remove();
  if (type === 'withdrawn') {
    return;
  }
  const button = document.createElement('button');
  button.id = dispatchId;
  button.type = 'button';
  button.textContent = `${type === 'offered' ? 'New job' : 'Job was cancelled'}: ${circuitLabel}, ${locality}`;
  button.onclick = () => {
    button.remove();
    phoneWindow.device.push.tapNotification({ dispatchId });
  };
  notificationList.prepend(button);
}

airplaneMode.checked = isAirplaneModeOn();
airplaneMode.onchange = () => {
  setAirplaneMode(airplaneMode.checked);
  reportConnectivity();
};

for (const name of Object.keys(permissions)) {
  const checkbox = form.elements[name];
  checkbox.checked = permissions[name] === 'granted';
  checkbox.onchange = () => {
    permissions[name] = checkbox.checked ? 'granted' : 'blocked';
    saveDeviceSettings({ ...settings, permissions });
    Object.assign(phoneWindow.device.permissions, permissions);
    reportConnectivity();
  };
}

refresh.onclick = reportConnectivity;

form.onsubmit = event => {
  event.preventDefault();
  phoneWindow.device.barcodes = [barcode.value];
};

window.addEventListener('message', ({ source, data }) => {
  if (source === phoneWindow && data.notification) {
    updateNotification(data.notification);
  }
  if (source === phoneWindow && data.openedApp) {
    openedApp.value = `The phone opened ${data.openedApp}`;
  }
});
