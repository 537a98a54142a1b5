import { getDeviceDefaults } from '../standIns/deviceDefaults';

const phoneWindow = document.getElementById('phone').contentWindow;
const form = document.getElementById('controls');
const notificationList = document.getElementById('notification-list');
const { airplaneMode, refresh, barcode, openedApp } = form.elements;

const settings = JSON.parse(localStorage.getItem('deviceSettings'));
const permissions = {
  ...getDeviceDefaults().permissions,
  ...settings?.permissions,
};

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

airplaneMode.checked = document.cookie.includes('airplaneMode=true');
airplaneMode.onchange = () => {
  document.cookie = `airplaneMode=${airplaneMode.checked}`;
  reportConnectivity();
};

for (const name of Object.keys(permissions)) {
  const checkbox = form.elements[name];
  checkbox.checked = permissions[name] === 'granted';
  checkbox.onchange = () => {
    permissions[name] = checkbox.checked ? 'granted' : 'blocked';
    localStorage.setItem(
      'deviceSettings',
      JSON.stringify({ ...settings, permissions }),
    );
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
