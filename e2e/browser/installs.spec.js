import { expect } from '@playwright/test';
import {
  createElectrician,
  createTechnician,
  postEvent,
} from '../support/fixtures';
import {
  ACCESS_NOTES,
  addBreaker,
  closeSheetWith,
  fillSiteDetails,
  mapSensors,
  submitHandoff,
  waitForHeading,
} from '../support/installPage';
import {
  findText,
  pressControl,
  signIn,
  takePhoto,
  test,
} from '../support/phonePage';
import { getLatestSite } from '../support/siteFixtures';

const BREAKERS = [
  { slotNumber: 1, breakerAmps: 30, poles: 2, label: 'Attic water heater' },
  { slotNumber: 2, breakerAmps: 15, poles: 1, label: '' },
  { slotNumber: 4, breakerAmps: 35, poles: 2, label: 'Mini-split' },
  { slotNumber: 5, breakerAmps: 60, poles: 2, label: 'Pottery kiln' },
];

test('a site mapped with no signal sends a plumber its photo and access notes', async ({
  page,
  browser,
}) => {
  const electrician = await createElectrician();
  const plumber = await createTechnician('plumbing', electrician.sphere);
  await signIn(page, electrician);
  await page.route('**/api/**', route => route.abort());

  await pressControl(page, 'Installs', 'tab');
  await pressControl(page, 'New install');
  await fillSiteDetails(page);
  await pressControl(page, 'Next');
  for (const breaker of BREAKERS) {
    await addBreaker(page, breaker);
  }

  await page.reload();
  await pressControl(page, 'Installs', 'tab');
  await pressControl(page, /Step 2 of 5/);
  await pressControl(page, 'Next');
  await mapSensors(page, BREAKERS.map(({ label }) => label).filter(Boolean));
  await pressControl(page, 'Next');
  await waitForHeading(page, 'Equipment capture');
  await pressControl(page, /Attic water heater/);
  await takePhoto(page);
  await pressControl(page, 'Save and next');
  await waitForHeading(page, 'Mini-split');
  await pressControl(page, 'Save and next');
  await waitForHeading(page, 'Pottery kiln');
  await pressControl(page, 'Other', 'radio');
  await closeSheetWith(page, 'Save equipment');
  await pressControl(page, 'Next');
  await submitHandoff(page);
  await expect(findText(page, 'Handoff waiting to send')).toBeVisible();

  const photoUpload = page.waitForResponse('**/api/photos');
  await page.unroute('**/api/**');
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(findText(page, 'Site handed off')).toBeVisible();
  await photoUpload;
  await postEvent(electrician.sphere, await getLatestSite(electrician));

  const plumberPage = await browser.newPage();
  await signIn(plumberPage, plumber);
  await pressControl(plumberPage, /Attic water heater/);
  await expect(findText(plumberPage, ACCESS_NOTES)).toBeVisible();
  await expect(plumberPage.getByTestId('thumbnail')).toBeVisible();
  await plumberPage.close();
});

test('a double tap on Next advances one step', async ({ page }) => {
  await signIn(page, await createElectrician());
  await pressControl(page, 'Installs', 'tab');
  await pressControl(page, 'New install');
  await fillSiteDetails(page);

  await page.getByRole('button', { name: 'Next' }).dblclick({ delay: 30 });

  await waitForHeading(page, 'Panel schedule');
});
