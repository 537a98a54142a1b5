import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../support/createDeferred';
import { expireAccessTokens, revokeSessions } from '../support/fixtures';
import {
  fillField,
  fillOutcome,
  openOutcomeForm,
  pressControl,
  pullToRefresh,
  submitSignIn,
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

test('regression case 1: a lost response to an outcome leaves one outcome, one earning and no error', async () => {
  const { job, phone } = await launchWithJob('on_site');
  const handleOutcome = jest
    .fn((request, forward) => forward())
    .mockImplementationOnce((request, forward) => forward().then(() => null));
  interceptRequests(phone, '/outcomes', handleOutcome);

  await submitOutcome();

  await expectText('Outcome submitted');
  await expectSubmission(job);
  expect(handleOutcome).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/couldn't|cancelled/i)).not.toBeOnTheScreen();
});

test('regression case 2: queued photos upload after the documents directory moves', async () => {
  const { job, phone } = await launchWithUnsentOutcome({ photoCount: 2 });
  phone.killApp();
  expect(phone.getStoredText()).not.toContain(phone.device.documentDirectory);

  phone.device.documentDirectory = 'file:///container-2/Documents';
  phone.setConnected(true);
  phone.startApp();

  await expectSubmission(job, { photoCount: 2 });
});

test('regression case 3: a finding survives a kill while the camera is open', async () => {
  const { phone } = await launchWithJob('on_site');
  await openOutcomeForm();
  await fillField('Finding', FINDING);
  await pressControl('Camera');
  await screen.findByRole('button', { name: 'Take photo' });

  phone.restartApp();

  await openOutcomeForm();
  expect(await screen.findByLabelText('Finding')).toHaveDisplayValue(FINDING);
});

test('regression case 4: a photo added to a reopened offline draft reaches the server', async () => {
  const { job, phone } = await launchWithJob('on_site');
  phone.setConnected(false);
  await openOutcomeForm();
  await fillOutcome();
  await pressControl('Save draft');
  await openOutcomeForm();
  await expectText('Draft restored');
  await takePhoto();
  await pressControl('Submit');
  await expectText(/2 changes waiting to send/);

  phone.setConnected(true);

  await expectSubmission(job, { photoCount: 1 });
});

test('regression case 5: a queued outcome syncs after a refused refresh and a new sign-in', async () => {
  const { technician, job, phone } = await launchWithUnsentOutcome({
    photoCount: 1,
  });
  await revokeSessions(technician);
  phone.setConnected(true);
  await expectText('You were signed out');
  await expectText('2 unsent changes saved on this phone');

  await submitSignIn(technician);

  await expectSubmission(job, { photoCount: 1 });
});

test('regression case 6: an offline start with an expired access token shows the cached Queue', async () => {
  const { technician, job, phone } = await launchWithJob('accepted');
  phone.setConnected(false);
  await expireAccessTokens(technician);

  phone.restartApp();

  await expectText(/You're offline/);
  await pressControl('Barn well');
  await pressControl('En route');
  phone.setConnected(true);
  await expectServerState(job, 'en_route');
});

test('regression case 7: a 500 kB upload that outlasts three request timeouts completes', async () => {
  const { job, phone } = await launchWithJob('on_site', {
    timing: { requestTimeoutMs: 4000, photoTimeoutMs: 32_000 },
    device: {
      resizePicture: blob => new Blob([blob, new Uint8Array(500_000)]),
    },
  });
  const delay = createDeferred();
  const uploadSizes = [];
  phone.handleRequest = async ({ url, body }, forward) => {
    if (url === '/photos') {
      uploadSizes.push(body.length);
    }
    if (url === '/photos' || url === '/dispatches') {
      await delay.promise;
    }
    return forward();
  };
  await submitOutcome({ photoCount: 1 });
  await waitFor(() => expect(uploadSizes[0]).toBeGreaterThan(500_000));

  // Each refresh ends by timing out. With the default timeouts, three take 45 s.
  await pullToRefresh();
  await pullToRefresh();
  await pullToRefresh();
  delay.resolve();

  await expectSubmission(job, { photoCount: 1 });
  expect(uploadSizes).toHaveLength(1);
});

test('regression case 8: three queued changes sync on reconnect with no tap or restart', async () => {
  // Longer than the test, so only the reconnect can start the replay.
  const timing = { backoffBaseMs: 600_000, backoffCapMs: 600_000 };
  const { job, phone } = await launchWithJob('offered', { timing });
  phone.setConnected(false);
  await pressControl('Barn well');
  await pressControl('Accept');
  await pressControl('En route');
  await pressControl('Arrived');
  await pressControl('Back');
  await expectText(/3 changes waiting to send/);

  phone.setConnected(true);

  await expectServerState(job, 'on_site');
});
