import { expect } from '@playwright/test';
import { createElectrician, createUser } from '../support/fixtures';
import {
  closeSheetWith,
  fillSiteDetails,
  openStep,
  submitHandoff,
} from '../support/installPage';
import {
  disconnectNetwork,
  stallRequests,
  stubResponses,
} from '../support/pageRoutes';
import {
  findField,
  findText,
  pressControl,
  signIn,
  takePhoto,
  test,
} from '../support/phonePage';
import { signInAsSeedUser, waitForPrefetch } from '../support/seedPage';
import { buildCompleteSlots, putSite } from '../support/siteFixtures';
import { captureScreen } from './capture';

const SITES_URL = /\/api\/sites/;

async function openInstalls(page, options) {
  await signInAsSeedUser(page, 'hub', options);
  await pressControl(page, 'Installs', 'tab');
}

/** Writes never leave the page, so the seed stays unchanged. */
async function openSeedSite(page, name, deviceSettings) {
  await openInstalls(page, { deviceSettings });
  await page.route(
    SITES_URL,
    route => route.request().method() === 'GET' && route.fallback(),
  );
  await pressControl(page, name);
}

async function openOwnSite(page) {
  const electrician = await createElectrician();
  const site = await putSite(electrician, { slots: buildCompleteSlots() });
  await signIn(page, electrician);
  await pressControl(page, 'Installs', 'tab');
  await pressControl(page, /Step 5 of 5/);
  return { electrician, site };
}

test('installs: list', async ({ page }) => {
  await openInstalls(page);
  await waitForPrefetch(page);
  await captureScreen(page, 'installs');
  await pressControl(page, /^Delete draft/);
  await captureScreen(page, 'installs-delete-draft');
  await pressControl(page, 'Keep draft');
  await findField(page, 'Search address or customer').fill('zebra');
  await expect(findText(page, 'No sites match')).toBeVisible();
  await captureScreen(page, 'installs-no-match');
  await pressControl(page, 'Clear search');
  await disconnectNetwork(page);
  await captureScreen(page, 'installs-offline');
});

test('installs: loading', async ({ page }) => {
  await openInstalls(page, { addRoutes: () => stallRequests(page, SITES_URL) });
  await captureScreen(page, 'installs-loading');
});

test('installs: error', async ({ page }) => {
  await openInstalls(page, {
    addRoutes: () => stubResponses(page, SITES_URL, 500, { code: 'internal' }),
  });
  await captureScreen(page, 'installs-error');
});

test('installs: a new install', async ({ page }) => {
  await signIn(page, await createElectrician());
  await pressControl(page, 'Installs', 'tab');
  await captureScreen(page, 'installs-empty');
  await pressControl(page, 'New install');
  await pressControl(page, 'Next');
  await captureScreen(page, 'wizard-site-errors', { height: 1100 });
  await fillSiteDetails(page);
  await captureScreen(page, 'wizard-site', { height: 1100 });
  await openStep(page, 'Panel');
  await captureScreen(page, 'wizard-panel-empty');
  await openStep(page, 'Sensors');
  await page.reload();
  await pressControl(page, 'Installs', 'tab');
  await pressControl(page, /Step 3 of 5/);
  await captureScreen(page, 'wizard-resumed');
});

test('installs: panel schedule', async ({ page }) => {
  await openSeedSite(page, /Step 3 of 5/);
  await openStep(page, 'Panel');
  await captureScreen(page, 'wizard-panel');
  await pressControl(page, /^Add a breaker/);
  await pressControl(page, 'Dishwasher', 'radio');
  await captureScreen(page, 'wizard-slot');
  await findField(page, 'Slot number').fill('7');
  await pressControl(page, 'Save');
  await captureScreen(page, 'wizard-slot-occupied');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'wizard-slot-discard');
  await closeSheetWith(page, 'Leave');
  await pressControl(page, 'Add a panel');
  await findField(page, 'Panel name').fill('Barn subpanel');
  await captureScreen(page, 'wizard-panel-sheet');
  await closeSheetWith(page, 'Save panel');
  await pressControl(page, 'Add a breaker in slot 2');
  await pressControl(page, '15 A', 'radio');
  await closeSheetWith(page, 'Save');
  await captureScreen(page, 'wizard-second-panel');
});

test('installs: sensors and equipment', async ({ page }) => {
  await openSeedSite(page, /Step 3 of 5/);
  await captureScreen(page, 'wizard-sensors');
  const sensorId = await findText(page, /^CT-/).first().textContent();
  await pressControl(page, /Add sensor/);
  await pressControl(page, 'Scan sensor');
  await pressControl(page, 'Turn flashlight on');
  await captureScreen(page, 'wizard-scanner');
  await page.evaluate(code => window.device.barcodes.push(code), sensorId);
  await pressControl(page, 'Save sensor');
  await captureScreen(page, 'wizard-duplicate-sensor');
  await closeSheetWith(page, /^Move it from/);
  await openStep(page, 'Equipment');
  await captureScreen(page, 'wizard-equipment');
  await pressControl(page, /No equipment yet/);
  await findField(page, 'Make').fill('Zoeller');
  await takePhoto(page);
  await captureScreen(page, 'wizard-equipment-sheet');
});

test('installs: camera denied and handoff blocked', async ({ page }) => {
  await openSeedSite(page, /Step 3 of 5/, {
    permissions: { camera: 'blocked' },
  });
  await openStep(page, 'Handoff');
  await submitHandoff(page);
  await captureScreen(page, 'wizard-handoff-blocked');
  await openStep(page, 'Sensors');
  await pressControl(page, /Add sensor/);
  await findField(page, 'Sensor ID').fill('CT-8841-07');
  await captureScreen(page, 'wizard-camera-denied');
});

test('installs: handoff', async ({ page }) => {
  await openOwnSite(page);
  await captureScreen(page, 'wizard-handoff');
  await page.context().setOffline(true);
  await submitHandoff(page);
  await captureScreen(page, 'site-handoff-waiting');
  await pressControl(page, 'Back');
  await captureScreen(page, 'installs-handoff-waiting');
  await pressControl(page, /Handoff waiting to send/);
  await page.context().setOffline(false);
  await expect(findText(page, 'Site handed off')).toBeVisible();
  await captureScreen(page, 'site-handoff-sent');
  await pressControl(page, /^Revisions/);
  await expect(findText(page, 'Site handed off')).toBeHidden();
  await captureScreen(page, 'site-revisions-empty');
});

test('installs: changed by someone else', async ({ page }) => {
  const { electrician, site } = await openOwnSite(page);
  await openStep(page, 'Site');
  await findField(page, 'Access notes').fill('Side gate');
  const colleague = await createUser(electrician.company);
  await putSite(colleague, { ...site, accessNotes: 'Front door' });
  await openStep(page, 'Panel');
  await expect(findText(page, 'Keep mine')).toBeVisible();
  await expect(findText(page, /^A colleague saved/)).toBeHidden();
  await captureScreen(page, 'wizard-conflict');
  await pressControl(page, 'Close');
  await captureScreen(page, 'installs-rejected');
  await pressControl(page, 'Profile');
  await pressControl(page, /^Sync status/);
  await captureScreen(page, 'sync-site-rejected');
});

test('installs: site detail', async ({ page }) => {
  await openSeedSite(page, /revision \d/);
  await captureScreen(page, 'site', { height: 1300 });
  await pressControl(page, /HVAC · /);
  await captureScreen(page, 'site-circuit');
  await closeSheetWith(page, 'Done');
  await pressControl(page, /^Revisions/);
  await captureScreen(page, 'site-revisions');
  await pressControl(page, 'Back');
  await pressControl(page, 'Edit');
  await openStep(page, 'Site');
  await findField(page, 'Access notes').fill('Side gate');
  await openStep(page, 'Review');
  await captureScreen(page, 'site-editing');
  await disconnectNetwork(page);
  await pressControl(page, 'Close');
  await expect(findText(page, 'You have unfinished edits')).toBeVisible();
  await expect(findText(page, "You're offline")).toBeVisible();
  await captureScreen(page, 'site-offline', { height: 1500 });
});

test('installs: site not cached', async ({ page }) => {
  await openInstalls(page, {
    addRoutes: () => stallRequests(page, '**/api/sites/*'),
  });
  await pressControl(page, /Handed off/);
  await captureScreen(page, 'site-loading');
  await pressControl(page, 'Back');
  await disconnectNetwork(page);
  await pressControl(page, /Handed off/);
  await captureScreen(page, 'site-error');
});
