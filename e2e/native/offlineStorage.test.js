import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../support/createDeferred';
import { getDispatch } from '../support/fixtures';
import {
  fillField,
  fillOutcome,
  openOutcomeForm,
  pressControl,
  signOut,
  takePhoto,
} from '../support/nativePhone';
import {
  expectServerState,
  expectSubmission,
  expectText,
  FINDING,
  interceptRequests,
  launchWithJob,
  launchWithUnsentOutcome,
  submitOutcome,
} from '../support/offlineSteps';
import { interceptWrites, rejectWrite } from '../support/storageFaults';

const STORAGE_FAILED_TEXT = "Couldn't save on this phone";

async function restartToQueue(phone) {
  phone.restartApp();
  await screen.findByRole('heading', { name: 'Queue' });
}

describe('a failed storage write', () => {
  test('of an accept is shown, sends nothing and can be repeated', async () => {
    const { job, phone } = await launchWithJob('offered');
    const restoreStorage = interceptWrites(phone, 'outbox', rejectWrite);
    await pressControl('Barn well');

    await pressControl('Accept');

    await expectText(STORAGE_FAILED_TEXT);
    expect((await getDispatch(job.id)).state).toBe('offered');
    restoreStorage();
    await pressControl('Accept');
    await expectServerState(job, 'accepted');
  });

  test('of an outcome is shown, and the form keeps everything for the next attempt', async () => {
    const { job, phone } = await launchWithJob('on_site');
    const restoreStorage = interceptWrites(phone, 'outcomeDrafts', rejectWrite);
    await openOutcomeForm();
    await fillOutcome(FINDING);
    await takePhoto();

    await pressControl('Submit');

    await waitFor(() =>
      expect(screen.getAllByText(STORAGE_FAILED_TEXT)).toHaveLength(2),
    );
    restoreStorage();
    await pressControl('Submit');
    await expectSubmission(job, { photoCount: 1 });
  });

  test('of a draft makes the form ask before it closes', async () => {
    const { phone } = await launchWithJob('on_site');
    interceptWrites(phone, 'outcomeDrafts', rejectWrite);
    await openOutcomeForm();
    await fillField('Finding', FINDING);
    await expectText('Not saved');

    await pressControl('Close');

    await expectText('Leave without saving?');
  });
});

test('the form shows a photo only once the stored draft refers to it', async () => {
  const { phone } = await launchWithJob('on_site');
  const delay = createDeferred();
  const delayWrite = jest.fn(() => delay.promise);
  interceptWrites(phone, 'outcomeDrafts', delayWrite);
  await openOutcomeForm();

  await pressControl('Library');

  await waitFor(() => expect(delayWrite).toHaveBeenCalled());
  expect(screen.queryByLabelText('View photo 1')).not.toBeOnTheScreen();
  delay.resolve();
  expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
});

describe('file cleanup', () => {
  test("deletes a photo removed from a draft and keeps the draft's other photo", async () => {
    const { phone } = await launchWithJob('on_site');
    await openOutcomeForm();
    await takePhoto();
    await takePhoto();
    const [, keptFileName] = phone.device.files.keys();
    await pressControl('Remove photo 1');
    await pressControl('Remove photo');
    await pressControl('Save draft');
    await screen.findByRole('heading', { name: 'Queue' });

    await restartToQueue(phone);

    expect([...phone.device.files.keys()]).toEqual([keptFileName]);
  });

  test('keeps a photo whose upload is unconfirmed through sign-out and restart', async () => {
    const { phone } = await launchWithJob('on_site');
    interceptRequests(phone, '/photos', () => null);
    await submitOutcome({ photoCount: 1 });
    await expectText('Outcome submitted');

    await signOut();
    phone.restartApp();

    await expectText('1 unsent change saved on this phone');
    expect(phone.device.files.size).toBe(1);
  });

  test('deletes an uploaded photo at sign-out', async () => {
    const { phone } = await launchWithUnsentOutcome({ photoCount: 1 });
    await pressControl(/You're offline/);
    phone.setConnected(true);
    await expectText('Up to date');
    await pressControl('Back');

    await signOut();

    await waitFor(() => expect(phone.device.files.size).toBe(0));
  });
});

describe('the error boundary', () => {
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => consoleError.mockRestore());

  test('leads from a crashed screen back to the Queue and its draft', async () => {
    const { phone } = await launchWithJob('on_site');
    await openOutcomeForm();
    await fillField('Finding', FINDING);
    const getFileUri = jest
      .spyOn(phone.platform.photoFiles, 'getFileUri')
      .mockImplementation(() => {
        throw new Error('Rendering failed');
      });
    await pressControl('Library');
    await expectText('Something went wrong');
    getFileUri.mockRestore();

    await pressControl('Reopen Inrush');

    await openOutcomeForm();
    expect(await screen.findByLabelText('Finding')).toHaveDisplayValue(FINDING);
  });

  test('retries unreadable storage without signing out or deleting a file', async () => {
    const { phone } = await launchWithUnsentOutcome({ photoCount: 1 });
    const getMany = jest
      .spyOn(phone.platform.storage, 'getMany')
      .mockRejectedValue(new Error('SQLITE_BUSY'));
    const consoleWarn = jest
      .spyOn(console, 'warn')
      .mockImplementation(() => {});
    phone.restartApp();
    await expectText('Something went wrong');
    getMany.mockRestore();
    consoleWarn.mockRestore();

    await pressControl('Reopen Inrush');

    await expectText(/2 changes waiting to send/);
    expect(phone.device.files.size).toBe(1);
  });
});
