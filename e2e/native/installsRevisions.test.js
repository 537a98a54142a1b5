import { screen } from '@testing-library/react-native';
import { callApi } from '../support/backend';
import { createDispatch, createTechnician } from '../support/fixtures';
import {
  closeSheetWith,
  launchOnSite,
  launchWithSite,
  openStep,
  waitForServerSite,
  waitUntilSynced,
} from '../support/installPhone';
import { fillField, pressControl } from '../support/nativePhone';
import { buildCompleteSlots, SITE_ADDRESS } from '../support/siteFixtures';

const getSiteOptions = () => ({
  slots: buildCompleteSlots(),
  isHandedOff: true,
});

async function launchEditing() {
  const context = await launchOnSite(getSiteOptions());
  await pressControl('Edit');
  return context;
}

async function swapSensors() {
  await openStep('Sensors');
  await pressControl('Well pump');
  await fillField('Sensor ID', 'ct-9');
  await pressControl('Save sensor');
  await closeSheetWith('Swap with Septic pump');
  await openStep('Review');
}

test('a site that was never opened shows offline', async () => {
  const { phone } = await launchWithSite(getSiteOptions());
  phone.setConnected(false);

  await pressControl(SITE_ADDRESS);
  await pressControl('Septic pump');

  expect(await screen.findByText('CT-9')).toBeOnTheScreen();
});

test('swapping two sensors offline syncs as one revision', async () => {
  const { electrician, phone } = await launchEditing();
  phone.setConnected(false);
  await swapSensors();
  await pressControl('Save revision');
  await screen.findByText('Revision waiting to send');

  phone.setConnected(true);

  await waitForServerSite(electrician, {
    revisionCount: 1,
    panels: [{ slots: [{ sensorId: 'CT-9' }, { sensorId: 'CT-1' }] }],
  });
});

test('an earlier job keeps the circuit as it was', async () => {
  const { electrician, site } = await launchEditing();
  const technician = await createTechnician('well', electrician.sphere);
  const { id } = await createDispatch(technician, { site });
  const getJob = () =>
    callApi(technician.accessToken, 'GET', `/dispatches/${id}`);
  const { slot } = await getJob();
  await swapSensors();
  await openStep('Panel');
  await pressControl(/^Well pump · /);
  await fillField('Label', 'Barn well');
  await closeSheetWith('Save breaker');
  await openStep('Review');

  await pressControl('Save revision');

  await screen.findByText('Revision saved');
  expect((await getJob()).slot).toEqual(slot);
});

test('the revision list says what changed', async () => {
  await launchEditing();
  await swapSensors();
  await pressControl('Save revision');

  await pressControl(/^1 revision/);

  expect(
    await screen.findByLabelText('Sensor: CT-9, was CT-1'),
  ).toBeOnTheScreen();
});

test('edits are not sent before "Save revision"', async () => {
  const { phone } = await launchEditing();
  await swapSensors();

  await pressControl('Close');

  await screen.findByText('You have unfinished edits');
  await waitUntilSynced(phone);
  expect(phone.writes).toEqual([]);
});

test('discarded edits are gone', async () => {
  await launchEditing();
  await swapSensors();

  await pressControl('Discard edits');
  await pressControl('Discard');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('a breaker cannot be removed after handoff', async () => {
  await launchEditing();
  await openStep('Panel');

  await pressControl(/^Well pump · /);

  await screen.findByText('Save breaker');
  expect(screen.queryByText('Remove breaker')).not.toBeOnTheScreen();
});
