import { test as baseTest, expect } from '@playwright/test';
import { PASSWORD } from './fixtures';

// Chromium logs every failed request and socket, which offline tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection)/;

/** Playwright's `test`, which also fails on an uncaught error or a console error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, providePage) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !NETWORK_LOG_PATTERN.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await providePage(page);
    expect(errors).toEqual([]);
  },
});

/** Screens beneath the top one stay in the document, hidden from the accessibility tree. */
export function findText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function findField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first().click();
}

/** `deviceSettings` override those in dev/standIns/deviceDefaults.js. */
export async function openApp(page, deviceSettings) {
  await page.goto(`${process.env.TEST_PREVIEW_URL}phone.html`);
  if (deviceSettings) {
    await page.evaluate(
      settings =>
        localStorage.setItem('deviceSettings', JSON.stringify(settings)),
      deviceSettings,
    );
    await page.reload();
  }
}

export async function submitSignIn(page, { email, password = PASSWORD }) {
  await findField(page, 'E-mail').fill(email);
  await findField(page, 'Password').fill(password);
  await pressControl(page, 'Sign in');
}

export async function signIn(page, user, deviceSettings) {
  await openApp(page, deviceSettings);
  await pressControl(page, /Already have an account/);
  await submitSignIn(page, user);
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
}

export async function takePhoto(page) {
  await pressControl(page, 'Camera');
  await pressControl(page, 'Take photo');
  await pressControl(page, 'Use photo');
  await expect(page.getByLabel('Adding photos')).toBeHidden();
}

export async function fillOutcome(page) {
  await pressControl(page, 'Equipment fault', 'radio');
  await findField(page, 'Finding').fill(
    'Run capacitor bulged, reads 4 µF against a 10 µF rating. Windings test fine.',
  );
  await pressControl(page, 'Yes', 'radio');
}
