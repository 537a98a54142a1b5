import { screen } from '@testing-library/react-native';
import {
  closeSheetWith,
  launchOnSite,
  openStep,
  submitHandoff,
  waitForServerSite,
  waitUntilSynced,
} from '../support/installPhone';
import { fillField, pressControl } from '../support/nativePhone';
import {
  buildCompleteSlots,
  buildUnmappedSlots,
} from '../support/siteFixtures';

async function launchOnWellPump(stepName, device) {
  const context = await launchOnSite({ slots: buildUnmappedSlots(), device });
  await openStep(stepName);
  await pressControl('Well pump');
  return context;
}

async function launchWithMissingSensor() {
  const [wellPump, septicPump] = buildCompleteSlots();
  const context = await launchOnSite({
    slots: [wellPump, { ...septicPump, sensorId: null }],
  });
  await openStep('Handoff');
  return context;
}

test('regression case 10: a typed sensor ID duplicates its scanned form', async () => {
  await launchOnWellPump('Sensors', { barcodes: [']C1ABC12345'] });
  await pressControl('Scan sensor');
  await screen.findByDisplayValue('ABC12345');
  await pressControl('Save and next');
  await pressControl('Type it instead');
  await fillField('Sensor ID', 'abc12345');

  await pressControl('Save sensor');

  expect(
    await screen.findByText('Already used by Well pump (slot 1)'),
  ).toBeOnTheScreen();
});

test.each(['050000463916', '0050000463916'])(
  'regression case 11: a UPC-A label scanned as %s has its printed value',
  async barcode => {
    await launchOnWellPump('Equipment', { barcodes: [barcode] });

    await pressControl('Scan serial');

    expect(await screen.findByDisplayValue('050000463916')).toBeOnTheScreen();
  },
);

describe('the scanner, reopened for the next circuit,', () => {
  async function scanFirstSensor() {
    const { phone } = await launchOnWellPump('Sensors');
    await pressControl('Scan sensor');
    await pressControl('Turn flashlight on');
    phone.device.barcodes.push('CT-1');
    await screen.findByDisplayValue('CT-1');
    await pressControl('Save and next');
    return phone;
  }

  test('keeps the torch on', async () => {
    await scanFirstSensor();

    expect(
      await screen.findByLabelText('Turn flashlight off'),
    ).toBeOnTheScreen();
  });

  test("ignores the previous circuit's label", async () => {
    const phone = await scanFirstSensor();

    phone.device.barcodes.push('CT-1', 'CT-9');

    expect(await screen.findByDisplayValue('CT-9')).toBeOnTheScreen();
  });
});

describe('acceptance check 10: scanning a serial with the camera denied', () => {
  async function denyCamera() {
    const context = await launchOnWellPump('Equipment', {
      permissions: { camera: 'denied' },
      permissionPromptAnswer: 'denied',
    });
    await pressControl('Scan serial');
    return context;
  }

  test('offers the settings', async () => {
    const { phone } = await denyCamera();

    await pressControl('Allow camera in settings');

    expect(phone.device.openedApps).toEqual(['Settings']);
  });

  test('leaves the typed field usable', async () => {
    const { electrician } = await denyCamera();

    await fillField('Serial', 'F2219');
    await closeSheetWith('Save');
    await pressControl('Next');

    await waitForServerSite(electrician, {
      panels: [{ slots: [{ equipment: { serial: 'F2219' } }, {}] }],
    });
  });
});

test('suggests the equipment type from the label', async () => {
  await launchOnWellPump('Equipment');

  expect(await screen.findByRole('radio', { name: 'Well pump' })).toBeChecked();
});

test('acceptance check 9: handoff is blocked, listing the slot with no sensor', async () => {
  const { phone } = await launchWithMissingSensor();

  await submitHandoff();

  await screen.findByText('Finish the circuits first');
  expect(screen.getByText('Slot 9 has no sensor')).toBeOnTheScreen();
  await waitUntilSynced(phone);
  expect(phone.writes).toEqual([]);
});

test('a handoff problem leads to its fix', async () => {
  const { electrician } = await launchWithMissingSensor();

  await pressControl('Add sensor');
  await fillField('Sensor ID', 'CT-9');
  await closeSheetWith('Save sensor');
  await submitHandoff();

  await waitForServerSite(electrician, { state: 'handed_off' });
});

test("handoff needs the customer's acknowledgement", async () => {
  await launchOnSite({ slots: buildCompleteSlots() });

  await pressControl('Hand off');

  expect(
    await screen.findByText(/^Confirm this with the customer/),
  ).toBeOnTheScreen();
});
