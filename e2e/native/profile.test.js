import { screen, waitFor } from '@testing-library/react-native';
import { callApi, runSql } from '../support/backend';
import { createTechnician } from '../support/fixtures';
import {
  fillField,
  launchSignedIn,
  pressControl,
} from '../support/nativePhone';

async function launchOnProfileForm() {
  const technician = await createTechnician();
  const phone = await launchSignedIn(technician);
  await pressControl('Profile');
  await pressControl('Edit');
  return { technician, phone };
}

test('saves a new name and phone', async () => {
  const { technician } = await launchOnProfileForm();
  await fillField('Name', 'Dana Ortiz');
  await fillField('Phone', '(555) 010-0142');

  await pressControl('Save');

  await screen.findByText('(555) 010-0142');
  expect(
    (await callApi(technician.accessToken, 'GET', '/me')).displayName,
  ).toBe('Dana Ortiz');
});

test('uploads a new photo', async () => {
  const { technician } = await launchOnProfileForm();
  await pressControl('Library');
  await screen.findByText('Remove photo');

  await pressControl('Save');

  await waitFor(async () => {
    const photos = await runSql(
      'SELECT photos.id FROM users JOIN photos ON photos.id = photo_id WHERE users.id = $1 AND uploaded_at IS NOT NULL',
      technician.id,
    );
    expect(photos).toHaveLength(1);
  });
});

test('keeps the edit when saving offline fails', async () => {
  const { phone } = await launchOnProfileForm();
  await fillField('Name', 'Dana Ortiz');
  phone.setConnected(false);

  await pressControl('Save');

  await screen.findByText("Can't reach Inrush");
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Ortiz');
});

test('asks before discarding an edit', async () => {
  await launchOnProfileForm();
  await fillField('Name', 'Dana Ortiz');

  await pressControl('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
