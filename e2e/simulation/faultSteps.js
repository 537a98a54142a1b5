import { signOut } from '../../src/store/auth';
import { fetchJob, refreshQueue } from '../../src/store/dispatches';
import { selectOutboxEntries } from '../../src/store/outbox';
import { runSql } from '../support/backend';
import {
  cancelDispatch,
  expireAccessTokens,
  postTransition,
  revokeSessions,
} from '../support/fixtures';
import { setClockSkew } from './deviceClock';
import { advanceJob } from './userSteps';
import { waitUntil } from './waitUntil';

/** The phone can change a dispatch first, which makes the other party's request a conflict. */
function rethrowUnlessConflict(error) {
  if (!/failed with 409|is already/.test(error.message)) {
    throw error;
  }
}

function waitUntilOutboxEmpty(phone) {
  return waitUntil(
    'the outbox is empty',
    () =>
      !phone.isSignedIn() || selectOutboxEntries(phone.getState()).length === 0,
  );
}

export const pollQueue = ({ phone }) => phone.runThunk(refreshQueue());
export const signOutUser = ({ phone }) => phone.runThunk(signOut());
export const killApp = ({ phone }) => phone.killApp();

export const setConnected = ({ device }, { isConnected }) =>
  device.setConnected(isConnected);

export const injectNetworkFaults = ({ network }, { requestKind, faultNames }) =>
  network.injectFaults(requestKind, faultNames);

export function injectStorageFault({ phone }, { faultName, writeCount }) {
  phone.storageFault = { faultName, writeCount };
}

export const changeClock = (run, { clockSkewMs }) => setClockSkew(clockSkewMs);

export const expireToken = ({ technician }) => expireAccessTokens(technician);

export const revokeSession = ({ technician }) => revokeSessions(technician);

export const acceptAsColleague = ({ colleague, jobs }, { jobIndex }) =>
  postTransition(colleague, jobs[jobIndex].id, 'accept').catch(
    rethrowUnlessConflict,
  );

export const cancelAsAdministrator = ({ jobs }, { jobIndex }) =>
  cancelDispatch(jobs[jobIndex].id).catch(rethrowUnlessConflict);

// The expireOffer fixture also locks users, so it can deadlock with a transition in flight.
export const expireJobOffer = ({ jobs }, { jobIndex }) =>
  runSql(
    "UPDATE dispatches SET expires_at = now() WHERE id = $1 AND state = 'offered'",
    jobs[jobIndex].id,
  );

/** The server answers a list read and a detail read, but both arrive after a later write's reply. */
export async function raceSlowRead(run, { jobIndex }) {
  const { phone, network, device } = run;
  const { id } = run.jobs[jobIndex];
  const getVersion = () => phone.getState().records.dispatches[id]?.version;
  device.setConnected(true);
  await waitUntilOutboxEmpty(phone);

  const delay = network.delayReads();
  let settledCount = 0;
  const reads = [refreshQueue(), fetchJob(id)].map(thunk =>
    phone.runThunk(thunk).finally(() => (settledCount += 1)),
  );
  await waitUntil(
    'the server has answered both reads',
    () => delay.replyCount + settledCount >= reads.length,
  );
  delay.close();

  const readVersion = getVersion();
  await advanceJob(run, { jobIndex, actionCount: 1, photoCount: 1 });
  await waitUntilOutboxEmpty(phone);
  if (delay.replyCount > 0 && getVersion() > readVersion) {
    run.countEvent('stale reads delivered after a write');
  }
  delay.resolve();
  await Promise.all(reads);
}
