import { screen, waitFor } from '@testing-library/react-native';
import Text from '../../src/components/Text';
import { createDispatch, createTechnician } from '../support/fixtures';
import {
  fillField,
  launchSignedIn,
  openOutcomeForm,
} from '../support/nativePhone';

jest.mock('../../src/components/Text', () =>
  jest.fn(jest.requireActual('../../src/components/Text').default),
);

/** Restarts the app from cache with every response withheld, so that only the test changes anything. */
async function launchIdleApp() {
  const technician = await createTechnician();
  const job = await createDispatch(technician, { state: 'on_site' });
  await createDispatch(technician);
  const phone = await launchSignedIn(technician, {
    timing: { requestTimeoutMs: 0 },
  });
  await phone.waitUntilStored('"body":');
  phone.handleRequest = () => new Promise(() => {});
  phone.restartApp();
  await screen.findAllByText('4.2 mi');
  return { phone, job };
}

/** Returns the text of each Text that renders up to and including the next countdown tick. */
async function recordNextTick() {
  const getRenderedTexts = () =>
    Text.mock.calls.map(([props]) => props.children);
  Text.mockClear();
  await waitFor(() =>
    expect(getRenderedTexts()).toContainEqual(expect.stringMatching(/ left$/)),
  );
  return getRenderedTexts();
}

test('a countdown tick re-renders only the countdown', async () => {
  await launchIdleApp();
  await recordNextTick();

  const renderedTexts = await recordNextTick();

  expect(renderedTexts.filter(text => !/ left$/.test(text))).toEqual([]);
});

test('typing in the outcome form rewrites only its draft', async () => {
  const { phone, job } = await launchIdleApp();
  await openOutcomeForm();
  const setMany = jest.spyOn(phone.platform.storage, 'setMany');

  await fillField('Finding', 'Bulged capacitor');
  await phone.waitUntilStored('Bulged capacitor');

  const writtenKeys = setMany.mock.calls.flatMap(([entries]) =>
    Object.keys(entries),
  );
  expect(writtenKeys).toEqual([
    expect.stringContaining(`/outcomeDrafts/${job.id}`),
  ]);
});
