import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  closeSheetWith,
  launchOnInstalls,
  launchOnSite,
  openStep,
  waitForServerSite,
  waitUntilSynced,
} from '../support/installPhone';
import { fillField, pressControl } from '../support/nativePhone';
import { buildUnmappedSlots, SITE_ADDRESS } from '../support/siteFixtures';
import { interceptWrites, rejectWrite } from '../support/storageFaults';

function pressAndroidBack() {
  screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose();
}

describe('step 1', () => {
  test('names what is missing', async () => {
    await launchOnInstalls();
    await pressControl('New install');

    await pressControl('Next');

    expect(await screen.findByText('Enter the town')).toBeOnTheScreen();
  });

  test('keeps half-typed input across a restart and never sends it', async () => {
    const { phone } = await launchOnInstalls();
    await pressControl('New install');
    await fillField('Street address', '72 Orch');
    await fillField('Longitude', '-');
    await pressControl('Close');
    await screen.findByText('Edits only on this phone');

    phone.restartApp();
    await pressControl('Installs', 'tab');
    await pressControl('72 Orch');

    expect(await screen.findByLabelText('Longitude')).toHaveDisplayValue('-');
    await waitUntilSynced(phone);
    expect(phone.writes).toEqual([]);
  });

  test('takes typed coordinates when location is blocked', async () => {
    const { electrician } = await launchOnSite({
      device: { permissions: { location: 'blocked' }, hasMapsKey: false },
    });
    await openStep('Site');
    await fillField('Latitude', '41,25');

    await pressControl('Next');

    await waitForServerSite(electrician, { lat: 41.25 });
  });
});

test('acceptance check 8: slot 7 is rejected as occupied by a 2-pole slot 5', async () => {
  await launchOnSite();
  await pressControl('Add a breaker in slot 5');
  await pressControl('2-pole', 'radio');
  await pressControl('30 A', 'radio');
  await pressControl('Save and add next');
  await screen.findByDisplayValue('6');
  await fillField('Slot number', '7');
  await pressControl('20 A', 'radio');

  await pressControl('Save');

  expect(
    await screen.findByText('Slot 7 is occupied by a 30 A breaker'),
  ).toBeOnTheScreen();
});

test('a 2-pole breaker with a common size and label takes four taps', async () => {
  await launchOnSite();

  await pressControl('Add a breaker in slot 2');
  await pressControl('40 A', 'radio');
  await pressControl('Water heater', 'radio');
  await closeSheetWith('Save');

  expect(
    screen.getByLabelText('Water heater · Slots 2 + 4 · 40 A · 2-pole'),
  ).toBeOnTheScreen();
});

test('refuses a main breaker below an existing breaker', async () => {
  await launchOnSite({ slots: buildUnmappedSlots() });
  await openStep('Panel');
  await pressControl(/^Edit Main panel/);
  await fillField('Main breaker amps', '20');

  await pressControl('Save panel');

  expect(
    await screen.findByText(/^Well pump has a 30 A breaker/),
  ).toBeOnTheScreen();
});

test('adds a breaker to a second panel', async () => {
  const { electrician } = await launchOnSite();
  await pressControl('Add a panel');
  await fillField('Panel name', 'Barn');
  await closeSheetWith('Save panel');
  await pressControl('Add a breaker in slot 1');
  await pressControl('Dryer', 'radio');
  await closeSheetWith('Save');

  await pressControl('Next');

  await waitForServerSite(electrician, {
    panels: [{ slots: [] }, { name: 'Barn', slots: [{ label: 'Dryer' }] }],
  });
});

describe('text typed in a sheet', () => {
  async function launchWithTypedLabel() {
    const { phone } = await launchOnSite();
    await pressControl('Add a breaker in slot 3');
    await fillField('Label', 'Pottery kiln');
    await phone.waitUntilStored('Pottery kiln');
    return phone;
  }

  test('is restored after the process is killed', async () => {
    const phone = await launchWithTypedLabel();

    phone.restartApp();
    await pressControl('Installs', 'tab');
    await pressControl(SITE_ADDRESS);

    expect(await screen.findByDisplayValue('Pottery kiln')).toBeOnTheScreen();
  });

  test("survives Android's back button", async () => {
    await launchWithTypedLabel();

    pressAndroidBack();
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Pottery kiln')).toBeOnTheScreen();
  });

  test('is discarded once the user confirms', async () => {
    const phone = await launchWithTypedLabel();

    pressAndroidBack();
    await closeSheetWith('Leave');

    expect(phone.getStoredText()).not.toContain('Pottery kiln');
  });

  test('stays in the sheet when storage fails', async () => {
    const phone = await launchWithTypedLabel();
    await pressControl('50 A', 'radio');
    interceptWrites(phone, 'siteDrafts', rejectWrite);

    await pressControl('Save');

    await screen.findByText("Couldn't save on this phone");
    expect(screen.getByDisplayValue('Pottery kiln')).toBeOnTheScreen();
  });
});
