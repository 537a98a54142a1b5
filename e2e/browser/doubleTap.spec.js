import { expect } from '@playwright/test';
import { createDispatch, createTechnician } from '../support/fixtures';
import {
  fillOutcome,
  findField,
  findText,
  pressControl,
  signIn,
  test,
} from '../support/phonePage';

/**
 * Taps the right end of a button, then whatever is at that point `intervalMs` later. The page's
 * own timer spaces the taps, so the second precedes the guard's timeout on a slow machine too.
 */
async function doubleTapButton(page, name, intervalMs) {
  const button = page.getByRole('button', { name, exact: true });
  await button.click({ trial: true });
  await button.evaluate(async (element, delayMs) => {
    const { right, top, height } = element.getBoundingClientRect();
    const intervalElapsed = new Promise(resolve =>
      setTimeout(resolve, delayMs),
    );
    element.click();
    await intervalElapsed;
    document.elementFromPoint(right - 12, top + height / 2).click();
  }, intervalMs);
}

async function openJob(page, state) {
  const technician = await createTechnician();
  await createDispatch(technician, { state });
  await signIn(page, technician);
  await pressControl(page, /Barn well/);
}

test('a double tap on "Keep offer" does not accept the job beneath the sheet', async ({
  page,
}) => {
  await openJob(page, 'offered');
  await pressControl(page, 'Decline');

  await doubleTapButton(page, 'Keep offer', 200);

  await pressControl(page, 'Back');
  await expect(findText(page, 'New offers')).toBeVisible();
});

test('a double tap on "Record outcome" does not submit the draft', async ({
  page,
}) => {
  await openJob(page, 'on_site');
  await pressControl(page, 'Record outcome');
  await fillOutcome(page);
  await pressControl(page, 'Close');

  await doubleTapButton(page, 'Record outcome', 330);

  await pressControl(page, 'Add part');
  await expect(findField(page, 'Part 1 name')).toBeVisible();
});
