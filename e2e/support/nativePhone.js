/* global afterEach, beforeAll, expect */
import {
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createStandInPlatform } from '../../dev/standIns/createStandInPlatform';
import { createTestDevice } from '../../dev/standIns/createTestDevice';
import App from '../../src/App';
import { startFaultProxy } from './faultProxy';
import { PASSWORD } from './fixtures';

const TEST_TIMING = {
  backoffBaseMs: 50,
  backoffCapMs: 400,
  pollIntervalMs: 600_000,
};
const proxies = [];

configure({ asyncUtilTimeout: 20_000 });

// Real responses update the tree at any time, so React schedules renders as it does on a phone.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => proxies.splice(0).forEach(proxy => proxy.stop()));

/** Mounts the whole app on a new simulated phone, whose network `phone.handleRequest` can disturb. */
export async function launchApp({ device: deviceOverrides, timing } = {}) {
  const device = createTestDevice(deviceOverrides);
  const proxy = await startFaultProxy();
  proxies.push(proxy);
  proxy.handleRequest = (request, forward) =>
    device.isConnected && phone.handleRequest(request, forward);

  const startApp = () =>
    render(
      <App platform={phone.platform} timing={{ ...TEST_TIMING, ...timing }} />,
    );

  const phone = {
    device,
    platform: createStandInPlatform(device, proxy.url),
    handleRequest: (request, forward) => forward(),
    setConnected: device.setConnected,
    startApp,
    killApp: () => screen.unmount(),
    restartApp() {
      phone.killApp();
      startApp();
    },
    /** Resolves once a stored record contains `text`. */
    waitUntilStored: text =>
      waitFor(() => expect(phone.getStoredText()).toContain(text)),
    getStoredText: () => [...device.keyValueStore.values()].join(),
  };
  startApp();
  return phone;
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function pullToRefresh() {
  const scrollView = screen.UNSAFE_root.findAll(
    node => node.type === 'RCTScrollView' && node.props.refreshControl,
  ).at(-1);
  return scrollView.props.refreshControl.props.request.refresh();
}

export async function submitSignIn({ email, password = PASSWORD }) {
  await fillField('Password', password);
  await fillField('E-mail', email);
  await pressControl('Sign in');
}

/** Launches the app and signs `user` in through its screens. */
export async function launchSignedIn(user, options) {
  const phone = await launchApp(options);
  await pressControl(/Already have an account/);
  await submitSignIn(user);
  await screen.findByRole('heading', { name: 'Queue' });
  return phone;
}

export async function signOut() {
  await pressControl('Profile');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Welcome back');
}

export async function openOutcomeForm() {
  await pressControl('On site');
  await pressControl('Record outcome');
}

export async function fillOutcome(finding = 'Run capacitor bulged') {
  await pressControl('Equipment fault', 'radio');
  await fillField('Finding', finding);
  await pressControl('Yes', 'radio');
}

export async function takePhoto() {
  const photoNumber = screen.queryAllByLabelText(/^View photo/).length + 1;
  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('Use photo');
  await screen.findByLabelText(`View photo ${photoNumber}`);
}
