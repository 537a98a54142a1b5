import { disconnectNetwork, rewriteResponses } from '../support/pageRoutes';
import { findField, pressControl, test } from '../support/phonePage';
import { signInAsSeedUser, waitForPrefetch } from '../support/seedPage';
import { captureScreen } from './capture';

const DETAIL_URL = '**/api/dispatches/*';
const OFFER_ROW = /\d left/;

test('job: offer', async ({ page }) => {
  await signInAsSeedUser(page, 'well');
  await pressControl(page, OFFER_ROW);
  await captureScreen(page, 'job-offered', { height: 1340 });
  await pressControl(page, 'View equipment photo');
  await captureScreen(page, 'job-photo-viewer');
  await page.mouse.dblclick(160, 300, { delay: 50 });
  await captureScreen(page, 'job-photo-viewer-zoomed');
  await pressControl(page, 'Close');
  await pressControl(page, /· (Fixed|Not fixed)/);
  await captureScreen(page, 'job-earlier-work');
  await pressControl(page, 'Done');
  await pressControl(page, 'Decline');
  await pressControl(page, 'Decline job');
  await captureScreen(page, 'job-decline-reason-missing');
  await pressControl(page, 'Other', 'radio');
  await findField(page, 'Your reason').fill(
    'Truck is in the shop until Monday',
  );
  await captureScreen(page, 'job-decline-other');
});

test('job: progress', async ({ page }) => {
  await signInAsSeedUser(page, 'well');
  await pressControl(page, /Accepted|En route/);
  await captureScreen(page, 'job-accepted');
  await pressControl(page, 'Back');
  await pressControl(page, /On site/);
  await captureScreen(page, 'job-on-site');
  await pressControl(page, 'Back');
  await waitForPrefetch(page);
  await disconnectNetwork(page);
  await pressControl(page, OFFER_ROW);
  await pressControl(page, 'Accept');
  await pressControl(page, 'En route');
  await captureScreen(page, 'job-en-route-unconfirmed');
});

const CHANGES_BY_STATE = {
  declined: { state: 'declined', declineReason: 'Too far away', version: 2 },
  expired: { state: 'expired', version: 2 },
  cancelled: { state: 'cancelled', version: 2 },
};

for (const [state, changes] of Object.entries(CHANGES_BY_STATE)) {
  test(`job: ${state}`, async ({ page }) => {
    await signInAsSeedUser(page, 'septic');
    await waitForPrefetch(page);
    await rewriteResponses(page, DETAIL_URL, job => ({ ...job, ...changes }));
    await pressControl(page, OFFER_ROW);
    await captureScreen(page, `job-${state}`);
  });
}

test('job: no series, map or photo', async ({ page }) => {
  const removeMedia = job => ({
    ...job,
    equipment: { ...job.equipment, photoIds: [] },
    signatureEvent: { ...job.signatureEvent, series: [], sparkline: [] },
  });
  await signInAsSeedUser(page, 'appliance', {
    deviceSettings: { hasMapsKey: false },
    addRoutes: () => rewriteResponses(page, DETAIL_URL, removeMedia),
  });
  await pressControl(page, OFFER_ROW);
  await captureScreen(page, 'job-no-series-map-or-photo', { height: 844 });
});

test('job: read-only', async ({ page }) => {
  await signInAsSeedUser(page, 'hub');
  await pressControl(page, OFFER_ROW);
  await captureScreen(page, 'job-read-only');
});
