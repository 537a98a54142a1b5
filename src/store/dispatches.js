import { createAction, createSelector } from '@reduxjs/toolkit';
import { getDispatch, listDispatches } from '../api/dispatches';
import { applyEntry, compareQueueOrder, isInQueue } from '../domain/dispatches';
import { getServerTimestamp, selectClockOffsetMs } from './connection';
import { selectOutboxEntries } from './outbox';
import { commitRecords } from './records';
import { selectResponse, sendOrderedRequest } from './responses';
import { selectIsTechnician, selectUser } from './session';

// In the store and screens, a Dispatch record is a `job` wherever Redux's `dispatch` is in scope.

const MAX_CACHED_CLOSED_JOBS = 30;

/** Payload: the dispatch, which was in the queue until now. */
export const jobCancelled = createAction('dispatches/jobCancelled');

const selectCachedJobs = state => state.records.dispatches;

/** Returns the cached dispatches by ID, with the unsent outbox entries applied. */
export const selectJobsById = createSelector(
  [selectCachedJobs, selectOutboxEntries, selectUser],
  (cachedJobs, entries, user) => {
    const jobs = { ...cachedJobs };
    for (const entry of entries.filter(({ subjectId }) => jobs[subjectId])) {
      jobs[entry.subjectId] = applyEntry(jobs[entry.subjectId], entry, user);
    }
    return jobs;
  },
);

export const selectJob = (state, dispatchId) =>
  selectJobsById(state)[dispatchId];

export const selectQueue = createSelector(
  [selectJobsById, selectUser],
  (jobs, user) =>
    Object.values(jobs)
      .filter(job => isInQueue(job, user))
      .sort(compareQueueOrder),
);

export const selectQueueFetchedAt = state =>
  selectResponse(state, 'queue')?.fetchedAt;

export const selectIsAcceptUnconfirmed = (state, dispatchId) =>
  selectCachedJobs(state)[dispatchId]?.state === 'offered' &&
  selectOutboxEntries(state).some(
    entry => entry.subjectId === dispatchId && entry.body.action === 'accept',
  );

/** Returns the changes that cache the dispatch `detail`, or none when a newer version is cached. */
export function getDetailChanges(state, detail) {
  if (selectCachedJobs(state)[detail.id]?.version > detail.version) {
    return {};
  }
  const job = {
    ...detail,
    detailVersion: detail.version,
    fetchedAt: getServerTimestamp(state),
  };
  return { dispatches: { [job.id]: job } };
}

export const fetchJob =
  dispatchId =>
  async (dispatch, getState, { client }) => {
    const detail = await getDispatch(client, dispatchId).catch(async error => {
      if (error.code === 'not_found') {
        await dispatch(
          commitRecords(() => ({ dispatches: { [dispatchId]: null } })),
        );
      }
      throw error;
    });
    const wasInQueue = selectQueue(getState()).some(
      job => job.id === dispatchId,
    );
    await dispatch(commitRecords(state => getDetailChanges(state, detail)));
    if (wasInQueue && detail.state === 'cancelled') {
      dispatch(jobCancelled(detail));
    }
  };

/** Returns the IDs of the dispatches that are cached as open but missing from `summaries`. */
function getUnlistedIds(state, summaries) {
  const listedIds = new Set(summaries.map(summary => summary.id));
  const cachedJobs = selectCachedJobs(state);
  const queueIds = Object.keys(cachedJobs).filter(id =>
    isInQueue(cachedJobs[id], selectUser(state)),
  );
  // Sign-out removes a draft's dispatch from the cache.
  const uncachedDraftIds = Object.keys(state.records.outcomeDrafts).filter(
    id => !cachedJobs[id],
  );
  return [...queueIds, ...uncachedDraftIds].filter(id => !listedIds.has(id));
}

/** Returns the IDs of the least recently fetched closed dispatches beyond the cache's limit. */
function getEvictedIds(state) {
  return Object.values(selectCachedJobs(state))
    .filter(
      job =>
        !isInQueue(job, selectUser(state)) &&
        !state.records.outcomeDrafts[job.id],
    )
    .sort(
      (first, second) =>
        Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt),
    )
    .slice(MAX_CACHED_CLOSED_JOBS)
    .map(job => job.id);
}

function getQueueChanges(state, summaries) {
  const fetchedAt = getServerTimestamp(state);
  // A hub electrician may not read a closed dispatch, so there is no final state to wait for.
  const removedIds = selectIsTechnician(state)
    ? getEvictedIds(state)
    : getUnlistedIds(state, summaries);
  const dispatches = Object.fromEntries(removedIds.map(id => [id, null]));

  for (const summary of summaries) {
    const cachedJob = selectCachedJobs(state)[summary.id];
    if (!cachedJob || cachedJob.version < summary.version) {
      const { site, slot, signatureEvent } = cachedJob ?? summary;
      dispatches[summary.id] = {
        ...cachedJob,
        ...summary,
        site,
        slot,
        signatureEvent,
        fetchedAt,
      };
    }
  }
  return {
    dispatches,
    responses: { queue: { fetchedAt } },
    // Countdowns and occurredAt need the offset after an offline start.
    settings: { clockOffsetMs: selectClockOffsetMs(state) },
  };
}

/** Fetches the queue, then the final state of each job that has left it. */
export const refreshQueue = () => async (dispatch, getState) => {
  const summaries = await dispatch(sendOrderedRequest('queue', listDispatches));
  if (!summaries) {
    return;
  }
  await dispatch(commitRecords(state => getQueueChanges(state, summaries)));
  await Promise.all(
    getUnlistedIds(getState(), summaries).map(id => dispatch(fetchJob(id))),
  );
};
