/* global expect */
import { screen, waitFor } from '@testing-library/react-native';
import {
  countSubmissions,
  createDispatch,
  createTechnician,
  getDispatch,
} from './fixtures';
import {
  fillOutcome,
  launchSignedIn,
  openOutcomeForm,
  pressControl,
  takePhoto,
} from './nativePhone';

export const FINDING = 'Start relay welded shut';

/** Signs in a new technician who has one job in `state`, and waits until its detail is cached. */
export async function launchWithJob(state, options) {
  const technician = await createTechnician();
  const job = await createDispatch(technician, { state });
  const phone = await launchSignedIn(technician, options);
  await phone.waitUntilStored('Side gate');
  return { technician, job, phone };
}

/** Starts and ends on the Queue. */
export async function submitOutcome({ photoCount = 0 } = {}) {
  await openOutcomeForm();
  await fillOutcome(FINDING);
  for (let index = 0; index < photoCount; index += 1) {
    await takePhoto();
  }
  await pressControl('Submit');
  await screen.findByText('No dispatches right now');
}

/** Returns an offline phone whose outbox holds one outcome. */
export async function launchWithUnsentOutcome({ photoCount, timing } = {}) {
  const launch = await launchWithJob('on_site', { timing });
  launch.phone.setConnected(false);
  await submitOutcome({ photoCount });
  return launch;
}

/** Passes the requests to `url` through `handleRequest`, and forwards the others. */
export function interceptRequests(phone, url, handleRequest) {
  phone.handleRequest = (request, forward) =>
    request.url === url ? handleRequest(request, forward) : forward();
}

/** Resolves once the server has exactly one outcome, one earning and `photoCount` photos for `job`. */
export function expectSubmission(job, { photoCount = 0 } = {}) {
  return waitFor(async () =>
    expect(await countSubmissions(job.id)).toEqual({
      outcomes: 1,
      earnings: 1,
      photos: photoCount,
    }),
  );
}

export function expectServerState(job, state) {
  return waitFor(async () =>
    expect((await getDispatch(job.id)).state).toBe(state),
  );
}

export async function expectText(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}
