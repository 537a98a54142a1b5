import { screen, waitFor } from '@testing-library/react-native';
import {
  createDispatch,
  createTechnician,
  getDispatch,
} from '../support/fixtures';
import {
  fillField,
  fillOutcome,
  launchSignedIn,
  openOutcomeForm,
  pressControl,
} from '../support/nativePhone';

async function launchOnOutcomeForm(device) {
  const technician = await createTechnician();
  const job = await createDispatch(technician, { state: 'on_site' });
  const phone = await launchSignedIn(technician, { device });
  await openOutcomeForm();
  return { job, phone };
}

describe('acceptance check 6: submitting an outcome', () => {
  test('refuses a 5-character finding', async () => {
    await launchOnOutcomeForm();
    await fillOutcome('Fixed');

    await pressControl('Submit');

    expect(
      await screen.findByText('Describe the finding in at least 10 characters'),
    ).toBeOnTheScreen();
  });

  test('with 10 characters completes the job and adds a pending earning', async () => {
    const { job } = await launchOnOutcomeForm();
    await fillOutcome('Bad relay.');

    await pressControl('Submit');
    await screen.findByText('$145.00 pending for Barn well');
    await pressControl('Earnings', 'tab');

    expect(
      await screen.findByRole('button', { name: 'Barn well' }),
    ).toHaveTextContent(/\$145\.00Pending/);
    expect((await getDispatch(job.id)).state).toBe('completed');
  });
});

test('"Is it fixed?" has no default', async () => {
  await launchOnOutcomeForm();

  await pressControl('Submit');

  expect(await screen.findByText('Choose Yes or No')).toBeOnTheScreen();
});

test('sends work done, parts and the follow-up flag', async () => {
  const { job } = await launchOnOutcomeForm();
  await fillOutcome();
  await fillField('Work done', ' Replaced both relays ');
  await pressControl('Add part');
  await fillField('Part 1 name', 'Start relay');
  await pressControl('One more Start relay');
  await pressControl('Follow-up needed', 'switch');

  await pressControl('Submit');

  await waitFor(async () =>
    expect((await getDispatch(job.id)).outcome).toMatchObject({
      workDone: 'Replaced both relays',
      parts: [{ name: 'Start relay', qty: 2 }],
      followUp: true,
    }),
  );
});

test('takes at most ten photos from the library', async () => {
  await launchOnOutcomeForm({ libraryPictureCount: 12 });

  await pressControl('Library');

  await screen.findByText('10 of 10');
  expect(
    screen.queryByRole('button', { name: /Camera|Library/ }),
  ).not.toBeOnTheScreen();
});

test('offers the settings after the camera is denied', async () => {
  const { phone } = await launchOnOutcomeForm({
    permissions: { camera: 'denied' },
    permissionPromptAnswer: 'denied',
  });

  await pressControl('Camera');
  await pressControl('Allow camera in settings');

  expect(phone.device.openedApps).toEqual(['Settings']);
});

test('a saved draft is marked in the queue', async () => {
  await launchOnOutcomeForm();
  await fillField('Finding', 'Half done');

  await pressControl('Save draft');

  expect(
    await screen.findByRole('button', { name: 'Draft saved' }),
  ).toBeOnTheScreen();
});

test('a deleted draft is not restored', async () => {
  await launchOnOutcomeForm();
  await fillField('Finding', 'Half done');

  await pressControl('Delete draft');
  await pressControl('Delete');
  await pressControl('Record outcome');

  expect(await screen.findByLabelText('Finding')).toHaveDisplayValue('');
});
