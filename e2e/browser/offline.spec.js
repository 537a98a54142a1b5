import { expect } from '@playwright/test';
import {
  countSubmissions,
  createDispatch,
  createTechnician,
} from '../support/fixtures';
import {
  fillOutcome,
  findText,
  pressControl,
  signIn,
  takePhoto,
  test,
} from '../support/phonePage';

async function submitOutcomeOffline(page) {
  const technician = await createTechnician();
  const job = await createDispatch(technician, { state: 'on_site' });
  await signIn(page, technician);
  await pressControl(page, /On site/);
  await expect(findText(page, 'Side gate by the garage')).toBeVisible();
  await page.context().setOffline(true);

  await pressControl(page, 'Record outcome');
  await fillOutcome(page);
  await takePhoto(page);
  await takePhoto(page);
  await pressControl(page, 'Submit');
  await expect(findText(page, '3 changes waiting to send')).toBeVisible();
  expect(await countSubmissions(job.id)).toMatchObject({ outcomes: 0 });
  return job;
}

function expectSubmission(job) {
  return expect
    .poll(() => countSubmissions(job.id))
    .toEqual({ outcomes: 1, earnings: 1, photos: 2 });
}

test('acceptance check 7: an outcome with 2 photos submitted offline syncs and its earning appears', async ({
  page,
  context,
}) => {
  const job = await submitOutcomeOffline(page);

  await context.setOffline(false);

  await expectSubmission(job);
  await pressControl(page, 'Earnings', 'tab');
  await expect(page.getByRole('button', { name: /Barn well/ })).toContainText(
    /\$145\.00.*Pending/,
  );
});

test('an unsent outcome and its photos survive a reload', async ({
  page,
  context,
}) => {
  const job = await submitOutcomeOffline(page);
  // The page itself needs the network to load, so only the API stays unreachable.
  await page.route('**/api/**', route => route.abort());
  await context.setOffline(false);

  await page.reload();

  await expect(findText(page, '3 changes waiting to send')).toBeVisible();
  await page.unrouteAll();
  await expectSubmission(job);
});
