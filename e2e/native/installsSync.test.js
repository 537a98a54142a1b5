import { screen } from '@testing-library/react-native';
import {
  buildRefusal,
  closeSheetWith,
  delayNextSave,
  interceptNextSave,
  launchOnSite,
  openStep,
  submitAccessNotes,
  submitHandoff,
  waitForServerSite,
  waitUntilSynced,
} from '../support/installPhone';
import { fillField, pressControl, takePhoto } from '../support/nativePhone';
import { buildCompleteSlots } from '../support/siteFixtures';

const launchOnCompleteSite = () =>
  launchOnSite({ slots: buildCompleteSlots() });

test('offline steps are sent as one save', async () => {
  const { electrician, phone } = await launchOnSite();
  phone.setConnected(false);
  await submitAccessNotes('First');
  await submitAccessNotes('Second');

  phone.setConnected(true);

  await waitForServerSite(electrician, { accessNotes: 'Second' });
  expect(phone.writes).toEqual(['PUT /sites']);
});

test('a step with no edits sends nothing', async () => {
  const { phone } = await launchOnSite();

  await openStep('Site');
  await openStep('Sensors');

  await waitUntilSynced(phone);
  expect(phone.writes).toEqual([]);
});

test.each([
  ['confirmed', forward => forward()],
  ['refused', () => buildRefusal('slot_occupied')],
  ['never answered', forward => forward().then(() => undefined)],
])('a save replaces one in flight that is then %s', async (_, getReply) => {
  const { electrician, phone } = await launchOnSite();
  const releaseSave = delayNextSave(phone, getReply);
  await submitAccessNotes('First');
  await submitAccessNotes('Second');

  releaseSave();

  await waitForServerSite(electrician, { accessNotes: 'Second' });
});

test('a timed-out save that arrives after its replacement changes nothing', async () => {
  const { electrician, phone } = await launchOnSite();
  const droppedSave = new Promise(resolve =>
    interceptNextSave(phone, forward => {
      phone.setConnected(false);
      resolve({ forward });
    }),
  );
  await submitAccessNotes('First');
  const { forward } = await droppedSave;
  await submitAccessNotes('Second');
  phone.setConnected(true);
  await waitForServerSite(electrician, { accessNotes: 'Second' });

  await forward();

  await waitForServerSite(electrician, { accessNotes: 'Second' });
});

test('a late confirmation keeps newer edits and advances their version', async () => {
  const { electrician, phone } = await launchOnSite();
  const releaseSave = delayNextSave(phone);
  await submitAccessNotes('First');
  await openStep('Site');
  await fillField('Access notes', 'Typed meanwhile');

  releaseSave();
  await phone.waitUntilStored('"baseVersion":2');
  await pressControl('Close');

  await waitForServerSite(electrician, { accessNotes: 'Typed meanwhile' });
});

test('an offline handoff stays between its save and a later revision', async () => {
  const { phone } = await launchOnCompleteSite();
  phone.setConnected(false);
  await submitHandoff();
  await screen.findByText('Handoff waiting to send');
  await pressControl('Edit');
  await submitAccessNotes('Revised');
  await openStep('Review');
  await pressControl('Save revision');
  await screen.findByText('Revised');

  phone.setConnected(true);

  await waitUntilSynced(phone);
  expect(phone.writes).toEqual([
    'PUT /sites',
    'POST /sites/handoff',
    'PUT /sites',
  ]);
});

test('Sync status leads to a refused site, which keeps its edits and names the cause', async () => {
  const { phone } = await launchOnSite();
  phone.setConnected(false);
  await submitAccessNotes('Refused notes');
  await pressControl('Close');
  await pressControl(/You're offline/);
  interceptNextSave(phone, () => buildRefusal('sensor_in_use'));
  phone.setConnected(true);

  await pressControl('Open install');

  expect(
    await screen.findByRole('alert', { name: 'A sensor is on two circuits' }),
  ).toBeOnTheScreen();
  expect(phone.getStoredText()).toContain('Refused notes');
});

test('a refused save drops its handoff and reopens the wizard', async () => {
  const { phone } = await launchOnCompleteSite();
  const releaseSave = delayNextSave(phone, () => buildRefusal('slot_occupied'));
  await submitHandoff();
  await screen.findByText('Handoff waiting to send');

  releaseSave();

  await screen.findByRole('button', { name: 'Hand off' });
  await waitUntilSynced(phone);
  expect(phone.writes).toEqual([]);
});

describe('an equipment photo uploads once', () => {
  async function submitPhoto() {
    await openStep('Equipment');
    await pressControl('Well pump');
    await takePhoto();
    await closeSheetWith('Save equipment');
    await openStep('Panel');
  }

  async function countUploads(phone) {
    await waitUntilSynced(phone);
    return phone.writes.filter(write => write === 'POST /photos').length;
  }

  test('when later steps save the site again', async () => {
    const { phone } = await launchOnCompleteSite();
    await submitPhoto();
    await waitUntilSynced(phone);

    await submitAccessNotes('Later');

    expect(await countUploads(phone)).toBe(1);
  });

  test('when its unsent save is replaced', async () => {
    const { phone } = await launchOnCompleteSite();
    phone.setConnected(false);
    await submitPhoto();
    await submitAccessNotes('Later');

    phone.setConnected(true);

    expect(await countUploads(phone)).toBe(1);
  });

  test('when its save is replaced in flight', async () => {
    const { phone } = await launchOnCompleteSite();
    const releaseFirstSave = delayNextSave(phone);
    await submitPhoto();
    await submitAccessNotes('Later');
    const releaseSecondSave = delayNextSave(phone);

    releaseFirstSave();
    await phone.waitUntilStored('"baseVersion":2');
    await waitUntilSynced(phone, ['uploads']);
    releaseSecondSave();

    expect(await countUploads(phone)).toBe(1);
  });

  test('when its save is refused and sent again', async () => {
    const { phone } = await launchOnCompleteSite();
    interceptNextSave(phone, () => buildRefusal('slot_occupied'));
    await submitPhoto();
    await phone.waitUntilStored('slot_occupied');

    await openStep('Sensors');

    expect(await countUploads(phone)).toBe(1);
  });
});
