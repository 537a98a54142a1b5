import { createSelector } from '@reduxjs/toolkit';
import {
  entryConfirmed,
  entryRejected,
  getEntryUploads,
  selectOutboxEntries,
} from '../store/outbox';
import { commitRecords, toDeletions } from '../store/records';
import { createRejection } from '../store/rejections';
import { logBackgroundError } from '../utils/logError';
import { ENTRY_TYPES } from './entryTypes';
import { isRejection } from './errorClassification';

/** Returns the oldest entry of each job or site. The later ones wait for it. */
export const selectSendableEntries = createSelector(
  [selectOutboxEntries],
  entries =>
    entries.filter(
      entry =>
        entry ===
        entries.find(({ subjectId }) => subjectId === entry.subjectId),
    ),
);

function getConfirmationChanges(state, entry, response) {
  const changes = ENTRY_TYPES[entry.type].getChanges(state, response, entry);
  return {
    uploads: Object.fromEntries(
      getEntryUploads(entry).map(upload => [upload.id, upload]),
    ),
    ...changes,
    outbox: { ...changes.outbox, [entry.id]: null },
  };
}

/** Drops every entry of the same subject, and keeps the outcome among them, if any, readable. */
function getRejectionChanges(state, entry, { code }) {
  // A site's entry can be replaced while it is in flight. The replacement gets its own response.
  if (!state.records.outbox[entry.id]) {
    return {};
  }
  const droppedEntries = selectOutboxEntries(state).filter(
    ({ subjectId }) => subjectId === entry.subjectId,
  );
  const outcome = droppedEntries.find(({ type }) => type === 'outcome')?.body;
  const rejection = createRejection(state, entry, {
    type: entry.type,
    code,
    outcome,
    photoIds: outcome?.photoIds,
  });
  return {
    outbox: toDeletions(droppedEntries),
    rejections: { [rejection.id]: rejection },
  };
}

/** Sends one outbox entry and removes it, confirmed or rejected. Throws when it should be retried. */
export const replayEntry =
  entry =>
  async (dispatch, getState, { client }) => {
    const { sendEntry, fetchSubject } = ENTRY_TYPES[entry.type];
    try {
      const response = await sendEntry(client, entry);
      await dispatch(
        commitRecords(state => getConfirmationChanges(state, entry, response)),
      );
      dispatch(entryConfirmed({ entry, response }));
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      // Fetched first, so that dropping the entries does not briefly restore a stale offer.
      await dispatch(fetchSubject(entry.subjectId)).catch(logBackgroundError);
      await dispatch(
        commitRecords(state => getRejectionChanges(state, entry, error)),
      );
      if (getState().records.rejections[entry.id]) {
        dispatch(entryRejected({ code: error.code }));
      }
    }
  };
