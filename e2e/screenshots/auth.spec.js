import { expect } from '@playwright/test';
import { stallRequests, stubResponses } from '../support/pageRoutes';
import {
  findField,
  findText,
  openApp,
  pressControl,
  submitSignIn,
  test,
} from '../support/phonePage';
import { captureScreen } from './capture';

const EMAIL = 'dana@clearwater.example';

test('invitation', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'auth-invite');
  await findField(page, 'E-mail').fill(EMAIL);
  await findField(page, 'Invite code').fill('K7QM-4XPD-92HT');
  await pressControl(page, 'Continue');
  await expect(findText(page, 'Invitation not valid')).toBeVisible();
  await captureScreen(page, 'auth-invite-invalid');

  await stubResponses(page, '**/auth/invite/verify', 204);
  await pressControl(page, 'Continue');
  await findField(page, 'New password').fill('short');
  await pressControl(page, 'Set password');
  await captureScreen(page, 'auth-set-password');
});

test('sign-in', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /Already have an account/);
  for (const [status, code] of [
    [401, 'invalid_credentials'],
    [429, 'rate_limited'],
    [403, 'sphere_suspended'],
  ]) {
    await stubResponses(page, '**/auth/login', status, { code });
    await submitSignIn(page, { email: EMAIL });
    await captureScreen(page, `auth-sign-in-${code}`);
  }
  await stallRequests(page, '**/auth/login');
  await submitSignIn(page, { email: EMAIL });
  await captureScreen(page, 'auth-sign-in-submitting');
  await pressControl(page, /Forgot your password/);
  await captureScreen(page, 'auth-forgot-password');
});
