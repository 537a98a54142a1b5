import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../dev/standIns/createTestDevice';
import { DECLINE_REASONS } from '../../src/domain/decline';
import { runSql } from '../support/backend';
import { createDeferred } from '../support/createDeferred';
import {
  createDispatch,
  createElectrician,
  createSite,
  createTechnician,
  createTechnicianWithHistory,
} from '../support/fixtures';
import {
  fillOutcome,
  launchSignedIn,
  pressControl,
  pullToRefresh,
} from '../support/nativePhone';
import {
  expectServerState,
  expectSubmission,
  expectText,
  interceptRequests,
  launchWithJob,
  launchWithUnsentOutcome,
} from '../support/offlineSteps';

const UNCONFIRMED_TEXT = 'Not confirmed yet. This job may go to someone else.';

async function uploadPhoto({ accessToken }) {
  const photoId = randomUUID();
  const picture = await fetch(createTestDevice().viewfinderUri);
  const body = new FormData();
  body.set('id', photoId);
  body.set('takenAt', new Date().toISOString());
  body.set('file', await picture.blob());
  await fetch(`${process.env.TEST_API_URL}/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, connection: 'close' },
    body,
  });
  return photoId;
}

test('acceptance check 7: an outcome with 2 photos submitted in airplane mode syncs and its earning appears', async () => {
  const { job, phone } = await launchWithUnsentOutcome({ photoCount: 2 });
  await expectText(/3 changes waiting to send/);

  phone.setConnected(true);

  await expectSubmission(job, { photoCount: 2 });
  await pressControl('Earnings', 'tab');
  expect(
    await screen.findByRole('button', { name: 'Barn well' }),
  ).toHaveTextContent(/\$145\.00Pending/);
});

test('acceptance check 7, twin: the earning appears while Earnings is already open', async () => {
  const { phone } = await launchWithUnsentOutcome();
  await pressControl('Earnings', 'tab');
  const earningsRead = createDeferred();
  phone.handleRequest = async ({ url }, forward) => {
    if (url.startsWith('/earnings')) {
      return forward().finally(earningsRead.resolve);
    }
    await earningsRead.promise;
    return forward();
  };

  phone.setConnected(true);

  expect(
    await screen.findByRole('button', { name: 'Barn well' }),
  ).toHaveTextContent(/\$145\.00Pending/);
});

test('a job that was never opened opens offline with its chart, equipment photo and article', async () => {
  const technician = await createTechnician();
  const electrician = await createElectrician(technician.sphere);
  const photoId = await uploadPhoto(electrician);
  const site = await createSite(electrician, 'well', [photoId]);
  await createDispatch(technician, { site });
  const phone = await launchSignedIn(technician);
  const articles = await runSql('SELECT id FROM articles');
  await waitFor(() => {
    expect(phone.getStoredText().match(/"body":"</g)).toHaveLength(
      articles.length,
    );
    expect(phone.device.files.size).toBe(1);
  });
  phone.setConnected(false);
  phone.restartApp();

  await pressControl('Barn well');

  expect(await screen.findByLabelText(/peak 15.2 A/)).toBeOnTheScreen();
  expect(
    screen.getByTestId('thumbnail', { includeHiddenElements: true }).props
      .source.uri,
  ).toContain(photoId);
  await pressControl('What to check first');
  await expectText(/<body>\s*<\w+>/);
});

test('a site that was never opened shows its equipment thumbnail offline', async () => {
  const electrician = await createElectrician();
  const photoId = await uploadPhoto(electrician);
  await createSite(electrician, 'well', [photoId]);
  const phone = await launchSignedIn(electrician);
  await waitFor(() => expect(phone.device.files.size).toBe(1));
  phone.setConnected(false);
  phone.restartApp();

  await pressControl('Installs', 'tab');
  await pressControl(/418 Quarry Road/);

  const thumbnail = await screen.findByTestId('thumbnail', {
    includeHiddenElements: true,
  });
  expect(thumbnail.props.source.uri).toContain(photoId);
});

test.each([
  ['Pulse', '1 of 1 accepted'],
  ['Earnings', '1 job · $145.00'],
  ['Network', 'Valley well'],
])(
  '%s opens offline after a restart without an earlier visit',
  async (tabName, expectedText) => {
    const phone = await launchSignedIn(await createTechnicianWithHistory(1));
    // Article bodies are prefetched after these screens.
    await phone.waitUntilStored('"body":');
    phone.setConnected(false);
    phone.restartApp();

    await pressControl(tabName, 'tab');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('an accept is marked as unconfirmed until the server confirms it', async () => {
  const { job, phone } = await launchWithJob('offered');
  phone.setConnected(false);
  await pressControl('Barn well');
  await pressControl('Accept');
  await expectText(UNCONFIRMED_TEXT);

  phone.setConnected(true);

  await expectServerState(job, 'accepted');
  await waitFor(() =>
    expect(screen.queryByText(UNCONFIRMED_TEXT)).not.toBeOnTheScreen(),
  );
});

test('a Queue row marks an unsent change, also after a restart', async () => {
  const { phone } = await launchWithJob('accepted');
  phone.setConnected(false);
  await pressControl('Barn well');
  await pressControl('En route');
  await expectText('Not sent yet');

  phone.restartApp();

  expect(
    await screen.findByRole('button', { name: 'Barn well' }),
  ).toHaveTextContent(/En route.*Not sent yet/);
});

test('Sync status follows a photo from waiting through sending to sent', async () => {
  const { phone } = await launchWithUnsentOutcome({ photoCount: 1 });
  const delay = createDeferred();
  interceptRequests(phone, '/photos', (request, forward) =>
    delay.promise.then(forward),
  );
  await pressControl(/You're offline/);
  expect(await screen.findAllByText('Waiting')).toHaveLength(2);

  phone.setConnected(true);

  await expectText(/^Sending \d+%$/);
  delay.resolve();
  await expectText('Up to date');
});

test('a request that times out shows the cached Queue with the offline banner', async () => {
  const { phone } = await launchWithJob('accepted', {
    timing: { requestTimeoutMs: 4000 },
  });
  phone.handleRequest = () => createDeferred().promise;

  await pullToRefresh();

  await expectText(/You're offline/);
  await expectText('Barn well');
});

describe('while every response is withheld', () => {
  async function openJobWithoutResponses() {
    const { phone } = await launchWithJob('offered', {
      timing: { requestTimeoutMs: 600_000 },
    });
    phone.handleRequest = () => createDeferred().promise;
    phone.restartApp();
    await pressControl('Barn well');
  }

  test('Queue and Job detail open from cache', async () => {
    await openJobWithoutResponses();

    await expectText('Side gate by the garage');
  });

  test('Accept, En route, Arrived and Submit each show their result', async () => {
    await openJobWithoutResponses();

    await pressControl('Accept');
    await expectText(UNCONFIRMED_TEXT);
    await pressControl('En route');
    await pressControl('Arrived');
    await pressControl('Record outcome');
    await fillOutcome();
    await pressControl('Submit');

    await expectText('No dispatches right now');
    await expectText('Sending 4 changes');
  });

  test('Decline removes the job', async () => {
    await openJobWithoutResponses();

    await pressControl('Decline');
    await pressControl(DECLINE_REASONS[0], 'radio');
    await pressControl('Decline job');

    await expectText('No dispatches right now');
  });
});
