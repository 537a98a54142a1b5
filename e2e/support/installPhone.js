/* global expect */
import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from './createDeferred';
import { createApiReply } from './faultProxy';
import { createElectrician } from './fixtures';
import { fillField, launchSignedIn, pressControl } from './nativePhone';
import {
  getLatestSite,
  postHandoff,
  putSite,
  SITE_ADDRESS,
} from './siteFixtures';

/** Opens the Installs tab. `phone.writes` lists each write that reaches the server, as "PUT /sites". */
export async function launchOnInstalls({ electrician, device } = {}) {
  electrician ??= await createElectrician();
  const phone = await launchSignedIn(electrician, { device });
  phone.writes = [];
  phone.handleRequest = ({ method, url }, forward) => {
    if (method !== 'GET' && /^\/(sites|photos)/.test(url)) {
      phone.writes.push(`${method} ${url.replace(/\/[0-9a-f-]{36}/, '')}`);
    }
    return forward();
  };
  await pressControl('Installs', 'tab');
  return { electrician, phone };
}

/** Opens the Installs tab with one site, from `putSite`'s options, on the server and in the cache. */
export async function launchWithSite({ isHandedOff, device, ...fields } = {}) {
  const electrician = await createElectrician();
  let site = await putSite(electrician, fields);
  if (isHandedOff) {
    site = await postHandoff(electrician, site);
  }
  const { phone } = await launchOnInstalls({ electrician, device });
  await phone.waitUntilStored(site.panels[0].id);
  return { electrician, phone, site };
}

export async function launchOnSite(options) {
  const context = await launchWithSite(options);
  await pressControl(SITE_ADDRESS);
  return context;
}

export async function openStep(name) {
  await pressControl(name, 'tab');
  await screen.findByRole('tab', { name, selected: true });
}

export async function fillSiteDetails() {
  await fillField('Street address', SITE_ADDRESS);
  await fillField('Town', 'Millbrook');
  await fillField('Customer first name', 'Theo');
  await pressControl('Use my location');
  await screen.findByText(/^Pin set/);
}

/** Changes the access notes and leaves step 1. */
export async function submitAccessNotes(text) {
  await openStep('Site');
  await fillField('Access notes', text);
  await openStep('Panel');
}

/** Presses a button of the open sheet and waits for the sheet to close. */
export async function closeSheetWith(buttonName) {
  await pressControl(buttonName);
  await waitFor(() =>
    expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen(),
  );
}

export async function submitHandoff() {
  await pressControl(/has seen the monitor/, 'checkbox');
  await pressControl('Hand off');
}

export function waitForServerSite(electrician, expected) {
  return waitFor(async () =>
    expect(await getLatestSite(electrician)).toMatchObject(expected),
  );
}

export function waitUntilSynced(
  { device },
  collections = ['outbox', 'uploads'],
) {
  return waitFor(() =>
    expect(
      [...device.keyValueStore].filter(
        ([key, value]) =>
          collections.includes(key.split('/').at(-2)) && value !== 'null',
      ),
    ).toEqual([]),
  );
}

/** Passes the phone's next PUT to `handlePut(forward)`, which returns the reply. */
export function interceptNextSave(phone, handlePut) {
  const { handleRequest } = phone;
  phone.handleRequest = (request, forward) => {
    if (request.method !== 'PUT') {
      return handleRequest(request, forward);
    }
    phone.handleRequest = handleRequest;
    return handlePut(() => handleRequest(request, forward));
  };
}

/** Keeps the next PUT in flight, and returns the function that delivers `getReply`'s result. */
export function delayNextSave(phone, getReply = forward => forward()) {
  const release = createDeferred();
  interceptNextSave(phone, async forward => {
    const reply = await getReply(forward);
    await release.promise;
    return reply;
  });
  return release.resolve;
}

export function buildRefusal(code) {
  return createApiReply(422, { code });
}
