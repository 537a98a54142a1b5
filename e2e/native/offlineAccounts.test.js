import { screen } from '@testing-library/react-native';
import { runAdminCommand } from '../support/backend';
import { createUser, revokeSessions } from '../support/fixtures';
import {
  fillField,
  openOutcomeForm,
  pressControl,
  pullToRefresh,
  signOut,
  submitSignIn,
  takePhoto,
} from '../support/nativePhone';
import {
  expectSubmission,
  expectText,
  FINDING,
  launchWithJob,
  launchWithUnsentOutcome,
} from '../support/offlineSteps';

test('the sign-out sheet counts the unsent changes', async () => {
  await launchWithUnsentOutcome({ photoCount: 1 });

  await pressControl('Profile');
  await pressControl('Sign out');

  await expectText('2 changes not sent yet');
});

describe('another user on the same phone', () => {
  async function switchToColleague() {
    const launch = await launchWithUnsentOutcome({ photoCount: 1 });
    const colleague = await createUser(launch.technician.company);
    const requestedUrls = [];
    await signOut();
    launch.phone.handleRequest = ({ url }, forward) => {
      requestedUrls.push(url);
      return forward();
    };
    launch.phone.setConnected(true);
    await submitSignIn(colleague);
    await expectText('No dispatches right now');
    return { ...launch, requestedUrls };
  }

  test("sees and sends nothing of the first user's work", async () => {
    const { requestedUrls } = await switchToColleague();

    await pressControl('Profile');
    await pressControl(/Sync status/);

    await expectText('Everything you submitted has been sent.');
    expect(requestedUrls.join()).not.toMatch(/outcomes|photos/);
  });

  test("leaves that work to sync at the first user's next sign-in", async () => {
    const { technician, job } = await switchToColleague();

    await signOut();
    await submitSignIn(technician);

    await expectSubmission(job, { photoCount: 1 });
  });
});

test('a suspended sphere pauses the outbox, which resumes on activation', async () => {
  const { technician, job, phone } = await launchWithUnsentOutcome({
    photoCount: 1,
  });
  await runAdminCommand('sphere suspend', { id: technician.sphereId });
  phone.setConnected(true);
  await pressControl(/Your sphere is inactive/);
  expect(await screen.findAllByText('Waiting')).toHaveLength(2);
  await pressControl('Back');

  await runAdminCommand('sphere activate', { id: technician.sphereId });
  await pullToRefresh();

  await expectSubmission(job, { photoCount: 1 });
});

test('a forced sign-out on the outcome form keeps the draft and its photo', async () => {
  const { technician, phone } = await launchWithJob('on_site');
  await openOutcomeForm();
  await fillField('Finding', FINDING);
  await takePhoto();
  await revokeSessions(technician);
  phone.setConnected(true);
  await expectText('You were signed out');

  await submitSignIn(technician);

  await openOutcomeForm();
  expect(await screen.findByLabelText('Finding')).toHaveDisplayValue(FINDING);
  expect(phone.device.files.size).toBe(1);
});
