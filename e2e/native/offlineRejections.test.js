import { screen } from '@testing-library/react-native';
import {
  cancelDispatch,
  createUser,
  expireOffer,
  postTransition,
} from '../support/fixtures';
import {
  fillField,
  openOutcomeForm,
  pressControl,
  pullToRefresh,
  takePhoto,
} from '../support/nativePhone';
import {
  expectSubmission,
  expectText,
  FINDING,
  launchWithJob,
  launchWithUnsentOutcome,
  submitOutcome,
} from '../support/offlineSteps';

const cancelJob = ({ job }) => cancelDispatch(job.id);
const expireJob = ({ job }) => expireOffer(job.id);
const acceptAsColleague = async ({ technician, job }) =>
  postTransition(await createUser(technician.company), job.id, 'accept');
const declineOnOtherPhone = ({ technician, job }) =>
  postTransition(technician, job.id, 'decline', 'Too far');

const openRejections = () => pressControl("1 change couldn't be sent");

function expectStoredPhotos(photoCount) {
  expect(
    screen.getAllByTestId('thumbnail', { includeHiddenElements: true }),
  ).toHaveLength(photoCount);
}

test.each([
  ['dispatch_cancelled', 'Job was cancelled', cancelJob],
  ['offer_expired', 'The offer expired', expireJob],
  ['offer_already_answered', 'A teammate answered first', acceptAsColleague],
  [
    'invalid_transition',
    'It was updated from another phone',
    declineOnOtherPhone,
  ],
])(
  'a 409 %s drops the job\'s changes and says "%s"',
  async (code, cause, closeOffer) => {
    const launch = await launchWithJob('offered');
    launch.phone.setConnected(false);
    await pressControl('Barn well');
    await pressControl('Accept');
    await pressControl('En route');
    await pressControl('Back');
    await closeOffer(launch);

    launch.phone.setConnected(true);

    await expectText('No dispatches right now');
    await openRejections();
    await expectText('Job was cancelled');
    await expectText(cause);
    await pressControl('Dismiss');
    await expectText('Up to date');
  },
);

test("a cancelled job's draft and photo stay readable in Sync status after a restart", async () => {
  const launch = await launchWithJob('on_site');
  await openOutcomeForm();
  await fillField('Finding', FINDING);
  await takePhoto();
  await pressControl('Save draft');
  await screen.findByRole('heading', { name: 'Queue' });

  await cancelJob(launch);
  launch.phone.restartApp();

  await openRejections();
  await pressControl('View notes');
  await expectText(FINDING);
  expectStoredPhotos(1);
});

test('an open Job detail shows a cancellation', async () => {
  const launch = await launchWithJob('en_route');
  await pressControl('Barn well');
  await cancelJob(launch);

  await pullToRefresh();

  await expectText('No visit is needed.');
  expect(
    screen.queryByRole('button', { name: 'Arrived' }),
  ).not.toBeOnTheScreen();
});

describe('a rejected outcome with photos', () => {
  async function launchWithRejectedOutcome() {
    const launch = await launchWithUnsentOutcome({ photoCount: 2 });
    await cancelJob(launch);
    launch.phone.setConnected(true);
    await expectText("1 change couldn't be sent");
    return launch.phone;
  }

  test('stays readable in Sync status after a restart', async () => {
    const phone = await launchWithRejectedOutcome();

    phone.restartApp();

    await openRejections();
    await pressControl('View notes');
    await expectText(FINDING);
    expectStoredPhotos(2);
  });

  test('leaves the phone once the user removes it', async () => {
    const phone = await launchWithRejectedOutcome();
    await openRejections();

    await pressControl('Remove');
    await pressControl('Remove for good');
    await expectText('Up to date');
    phone.restartApp();

    await expectText('No dispatches right now');
    expect(phone.getStoredText()).not.toContain(FINDING);
    expect(phone.device.files.size).toBe(0);
  });
});

test('a photo that the server refuses stays in Sync status, and its outcome counts', async () => {
  const { job } = await launchWithJob('on_site', {
    device: { resizePicture: () => new Blob(['not an image']) },
  });

  await submitOutcome({ photoCount: 1 });

  await openRejections();
  await expectText("Inrush couldn't accept this");
  expectStoredPhotos(1);
  await expectSubmission(job);
});
