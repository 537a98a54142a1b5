import { createSelector } from '@reduxjs/toolkit';
import { isAnsweredByOther, isInQueue } from '../domain/dispatches';
import { toOutcome } from '../domain/outcomes';
import { getServerTimestamp } from './connection';
import { selectJobsById } from './dispatches';
import { commitRecords, toDeletions } from './records';
import { selectUser } from './session';

const CODES_BY_STATE = {
  cancelled: 'dispatch_cancelled',
  expired: 'offer_expired',
};

/** Returns the record that keeps a refused outbox entry or upload, `item`, readable. */
export function createRejection(
  state,
  item,
  { type, code, outcome = null, photoIds = [] },
) {
  const { id, subjectId, subjectName } = item;
  return {
    id,
    subjectId,
    subjectName,
    type,
    code,
    outcome,
    photoIds,
    createdAt: getServerTimestamp(state),
  };
}

function toDraftRejection(draft, job, user) {
  const outcome = toOutcome(draft.values);
  const fallbackCode = isAnsweredByOther(job, user)
    ? 'offer_already_answered'
    : 'invalid_transition';
  return {
    id: draft.outcomeId,
    subjectId: job.id,
    subjectName: draft.circuitLabel,
    type: 'outcomeDraft',
    code: CODES_BY_STATE[job.state] ?? fallbackCode,
    outcome,
    photoIds: outcome.photoIds,
    createdAt: draft.updatedAt,
  };
}

/** A refused transition holds no text, so the same job's draft stands for both. */
function isCoveredByDraft(rejection, dispatchId) {
  return (
    rejection.subjectId === dispatchId &&
    rejection.type === 'transition' &&
    !rejection.outcome
  );
}

/** Returns what the server refused, and the drafts of jobs that left the queue, newest first. */
export const selectRejections = createSelector(
  [
    state => state.records.rejections,
    state => state.records.outcomeDrafts,
    selectJobsById,
    selectUser,
  ],
  (rejections, drafts, jobs, user) => {
    const draftRejections = Object.values(drafts)
      .filter(
        ({ dispatchId }) =>
          jobs[dispatchId] && !isInQueue(jobs[dispatchId], user),
      )
      .map(draft => toDraftRejection(draft, jobs[draft.dispatchId], user));
    const otherRejections = Object.values(rejections).filter(
      rejection =>
        !draftRejections.some(({ subjectId }) =>
          isCoveredByDraft(rejection, subjectId),
        ),
    );
    return [...draftRejections, ...otherRejections].sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  },
);

export const selectRejectionCount = state => selectRejections(state).length;

export const removeRejection = ({ id, type, subjectId }) =>
  commitRecords(state => {
    if (type !== 'outcomeDraft') {
      return { rejections: { [id]: null } };
    }
    const coveredRejections = Object.values(state.records.rejections).filter(
      rejection => isCoveredByDraft(rejection, subjectId),
    );
    return {
      outcomeDrafts: { [subjectId]: null },
      rejections: toDeletions(coveredRejections),
    };
  });
