import { expect } from '@playwright/test';
import { runSql } from '../support/backend';
import { createDispatch, createTechnician } from '../support/fixtures';
import { findText, pressControl, signIn, test } from '../support/phonePage';

test.use({ timezoneId: 'America/Los_Angeles' });

// The earning is from 00:30 on February 1 in the sphere, which is January 31 on this phone.
test.beforeEach(async ({ page }) => {
  const technician = await createTechnician();
  const job = await createDispatch(technician, { state: 'completed' });
  await runSql(
    "UPDATE earnings SET month = '2027-02', earned_at = '2027-02-01T00:30-06' WHERE dispatch_id = $1",
    job.id,
  );
  await signIn(page, technician);
  await pressControl(page, 'Earnings', 'tab');
});

test('regression case 9: the month 2027-02 is February in Los Angeles', async ({
  page,
}) => {
  await expect(
    page.getByRole('heading', { name: 'February 2027' }),
  ).toBeVisible();
});

test("an entry is dated in the sphere's time zone", async ({ page }) => {
  await expect(findText(page, 'Feb 1 · Cedar Hollow')).toBeVisible();
});
