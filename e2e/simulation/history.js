/* global expect */
import { selectLastSignOut, selectUser } from '../../src/store/session';
import { getRealTime } from './deviceClock';

// Far above any request's duration, and far below the smallest clock skew.
const TIMESTAMP_TOLERANCE_MS = 10 * 60 * 1000;

/** Records what the final state cannot show: forced sign-outs, and reads that undid a write. */
export function recordStateChange(history, previousState, state) {
  if (selectUser(previousState) && selectLastSignOut(state)?.wasExpired) {
    history.forcedSignOutCount += 1;
  }
  for (const job of Object.values(state.records.dispatches)) {
    if (job.version < previousState.records.dispatches[job.id]?.version) {
      history.revertedJobIds.push(job.id);
    }
  }
}

function countSteps(schedule, stepType) {
  return schedule.steps.filter(({ type }) => type === stepType).length;
}

/** While no session is revoked, only a second expiry between a refresh and its retry signs the user out. */
function checkSignOuts({ history, countEvent }, schedule) {
  const revocationCount =
    countSteps(schedule, 'revokeSession') + countSteps(schedule, 'signOutUser');
  if (revocationCount === 0) {
    expect(history.forcedSignOutCount).toBeLessThanOrEqual(
      Math.max(0, countSteps(schedule, 'expireToken') - 1),
    );
  }
  countEvent('forced sign-outs', history.forcedSignOutCount);
}

function checkReplays({ countEvent }, writes) {
  const firstReplies = new Map();
  for (const { request, reply } of writes) {
    const key = request.headers['idempotency-key'];
    const result = { status: reply.status, body: JSON.parse(reply.body) };
    if (firstReplies.has(key)) {
      expect(result).toEqual(firstReplies.get(key));
      countEvent('replays of a committed Idempotency-Key');
    } else if (reply.status === 200) {
      firstReplies.set(key, result);
    }
  }
}

function checkTimestamps(writes) {
  for (const { request } of writes) {
    const { occurredAt } = JSON.parse(request.body);
    expect(Math.abs(Date.parse(occurredAt) - getRealTime())).toBeLessThan(
      TIMESTAMP_TOLERANCE_MS,
    );
  }
}

function checkPhotosFollowOutcomes(exchanges) {
  const confirmedPhotoIds = [];
  for (const { kind, request, reply } of exchanges) {
    if (kind === 'outcome' && reply.status === 200) {
      confirmedPhotoIds.push(...JSON.parse(request.body).photoIds);
    } else if (kind === 'photo' && reply.status === 200) {
      expect(confirmedPhotoIds).toContain(JSON.parse(reply.body).id);
    }
  }
}

/** Checks the rules that hold throughout a schedule. */
export function checkHistory(run, schedule) {
  const { exchanges } = run.network;
  const writes = exchanges.filter(
    ({ request, reply }) =>
      request.headers['idempotency-key'] && reply.status !== 401,
  );
  expect(run.history.revertedJobIds).toEqual([]);
  checkSignOuts(run, schedule);
  checkReplays(run, writes);
  checkPhotosFollowOutcomes(exchanges);
  // The app cannot measure a clock change until the next response.
  if (countSteps(schedule, 'changeClock') === 0) {
    checkTimestamps(writes);
  }
  run.countEvent(
    'token refreshes',
    exchanges.filter(({ kind }) => kind === 'refresh').length,
  );
}
