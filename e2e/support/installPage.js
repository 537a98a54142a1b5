import { expect } from '@playwright/test';
import { findField, findText, pressControl } from './phonePage';
import { SITE_ADDRESS } from './siteFixtures';

export const ACCESS_NOTES = 'Gate code 4417. The panel is behind the furnace.';

export function waitForHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openStep(page, name) {
  await pressControl(page, name, 'tab');
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
}

export async function fillSiteDetails(page) {
  await findField(page, 'Street address').fill(SITE_ADDRESS);
  await findField(page, 'Town').fill('Millbrook');
  await findField(page, 'Customer first name').fill('Theo');
  await findField(page, 'Access notes').fill(ACCESS_NOTES);
  await pressControl(page, 'Use my location');
  await expect(findText(page, /^Pin set/)).toBeVisible();
}

/** Presses a button of the open sheet and waits for the sheet to close. */
export async function closeSheetWith(page, buttonName) {
  await pressControl(page, buttonName);
  await expect(page.getByLabel('Dismiss')).toHaveCount(0);
}

export async function addBreaker(page, breaker) {
  await pressControl(page, `Add a breaker in slot ${breaker.slotNumber}`);
  await pressControl(page, `${breaker.poles}-pole`, 'radio');
  await findField(page, 'Breaker amps').fill(String(breaker.breakerAmps));
  await findField(page, 'Label').fill(breaker.label);
  await closeSheetWith(page, 'Save');
}

/** Gives the circuits named `labels` the sensors CT-1, CT-2 and so on, in one pass of the sheet. */
export async function mapSensors(page, labels) {
  await pressControl(page, /Add sensor/);
  for (const [index, label] of labels.entries()) {
    await waitForHeading(page, label);
    await findField(page, 'Sensor ID').fill(`CT-${index + 1}`);
    await pressControl(page, /^Save (and next|sensor)$/);
  }
}

export async function submitHandoff(page) {
  await pressControl(page, /has seen the monitor/, 'checkbox');
  await pressControl(page, 'Hand off');
}
