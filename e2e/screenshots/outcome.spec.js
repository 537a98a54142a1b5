import { expect } from '@playwright/test';
import { createDispatch, createTechnician } from '../support/fixtures';
import {
  disconnectNetwork,
  stallRequests,
  stubResponses,
} from '../support/pageRoutes';
import {
  fillOutcome,
  findField,
  findText,
  pressControl,
  signIn,
  takePhoto,
  test,
} from '../support/phonePage';
import { signInAsSeedUser, waitForPrefetch } from '../support/seedPage';
import { captureScreen } from './capture';

async function openOutcomeForm(page) {
  await pressControl(page, /On site/);
  await pressControl(page, 'Record outcome');
}

test('outcome: form and draft', async ({ page }) => {
  await signInAsSeedUser(page, 'well');
  await openOutcomeForm(page);
  await captureScreen(page, 'outcome-empty');
  await pressControl(page, 'Submit');
  await captureScreen(page, 'outcome-errors', { height: 1340 });

  await fillOutcome(page);
  await findField(page, 'Work done').fill(
    'Replaced capacitor and relay. Draw is back to 9.5 A over three cycles.',
  );
  await pressControl(page, 'Add part');
  await findField(page, 'Part 1 name').fill('Run capacitor 10 µF');
  await pressControl(page, 'Add part');
  await findField(page, 'Part 2 name').fill('Start relay');
  await pressControl(page, 'One more Start relay');
  await pressControl(page, 'Camera');
  await pressControl(page, 'Turn flashlight on');
  await captureScreen(page, 'camera-torch');
  await pressControl(page, 'Take photo');
  await captureScreen(page, 'camera-retake');
  await pressControl(page, 'Use photo');
  await captureScreen(page, 'outcome-filled', { height: 1340 });

  await pressControl(page, 'Save draft');
  await captureScreen(page, 'queue-draft');
  await openOutcomeForm(page);
  await captureScreen(page, 'outcome-restored');
  for (let photoCount = 1; photoCount < 10; photoCount += 1) {
    await takePhoto(page);
  }
  await captureScreen(page, 'outcome-ten-photos');
  await pressControl(page, 'Delete draft');
  await captureScreen(page, 'outcome-delete-draft');
});

test('outcome: camera denied', async ({ page }) => {
  await signInAsSeedUser(page, 'well', {
    deviceSettings: { permissions: { camera: 'blocked' } },
  });
  await openOutcomeForm(page);
  await findText(page, 'Is it fixed?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'outcome-camera-denied');
});

test('outcome: no camera', async ({ page }) => {
  await signInAsSeedUser(page, 'well', {
    deviceSettings: { hasCamera: false },
  });
  await openOutcomeForm(page);
  await pressControl(page, 'Camera');
  await captureScreen(page, 'camera-unavailable');
});

test('outcome: submitted', async ({ page }) => {
  const technician = await createTechnician();
  await createDispatch(technician, { state: 'on_site' });
  await signIn(page, technician);
  await stallRequests(page, '**/api/photos');
  await openOutcomeForm(page);
  await fillOutcome(page);
  await takePhoto(page);
  await pressControl(page, 'Submit');
  await expect(findText(page, 'Outcome submitted')).toBeVisible();
  await captureScreen(page, 'outcome-submitted');
  await pressControl(page, /Sending 1 change/);
  await captureScreen(page, 'sync-uploading');
});

test('sync: offline, then rejected', async ({ page }) => {
  await signInAsSeedUser(page, 'well');
  await waitForPrefetch(page);
  await disconnectNetwork(page);
  await openOutcomeForm(page);
  await fillOutcome(page);
  await takePhoto(page);
  await pressControl(page, 'Submit');
  await pressControl(page, /\d left/);
  await pressControl(page, 'Accept');
  await pressControl(page, 'Back');
  await expect(findText(page, 'Outcome saved')).toBeHidden();
  await captureScreen(page, 'queue-offline');
  await pressControl(page, /You're offline/);
  await captureScreen(page, 'sync-waiting');

  await stubResponses(page, '**/api/outcomes', 409, {
    code: 'dispatch_cancelled',
  });
  await page.context().setOffline(false);
  await pressControl(page, 'View notes');
  await expect(findText(page, 'Job was cancelled')).toHaveCount(1);
  await captureScreen(page, 'sync-rejected', { height: 844 });
  await pressControl(page, 'Back');
  await pressControl(page, 'Profile');
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out-unsent');
  await pressControl(page, 'Yes, sign out');
  await captureScreen(page, 'auth-signed-out-unsent');
});
