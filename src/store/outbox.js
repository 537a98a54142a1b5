import { createAction, createSelector } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import { getServerTimestamp } from './connection';

/** Payload: `{ entry, response }`. */
export const entryConfirmed = createAction('outbox/entryConfirmed');
/** Payload: `{ code }`. */
export const entryRejected = createAction('outbox/entryRejected');

/** Returns the unsent entries, oldest first. */
export const selectOutboxEntries = createSelector(
  [state => state.records.outbox],
  outbox =>
    Object.values(outbox).sort(
      (first, second) => first.sequence - second.sequence,
    ),
);

export const selectUploads = createSelector(
  [state => state.records.uploads],
  uploads =>
    Object.values(uploads).sort(
      (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
    ),
);

/** Returns every unsent photo: those ready to upload, then those whose entry is still in the outbox. */
export const selectUnsentPhotos = createSelector(
  [selectUploads, selectOutboxEntries],
  (uploads, entries) => {
    const photos = [...uploads, ...entries.flatMap(getEntryUploads)];
    return [...new Map(photos.map(photo => [photo.id, photo])).values()];
  },
);

export const selectUnsentCount = state =>
  selectOutboxEntries(state).length + selectUnsentPhotos(state).length;

export const selectHasUnsentChanges = (state, subjectId) =>
  [...selectOutboxEntries(state), ...selectUploads(state)].some(
    item => item.subjectId === subjectId,
  );

/** Returns the upload records that the server's confirmation of `entry` creates. */
export function getEntryUploads({ photos, subjectId, subjectName }) {
  return photos.map(photo => ({ ...photo, subjectId, subjectName }));
}

/**
 * Returns a new outbox entry. `subjectId` is its dispatch or site, `body` its request, and
 * `photos` the `{ id, takenAt }` to upload after it. Its `id` is its Idempotency-Key.
 */
export function createEntry(state, { photos = [], ...fields }) {
  const lastEntry = selectOutboxEntries(state).at(-1);
  return {
    id: uuid.v4(),
    // Order must survive a change of the device clock, so it does not come from createdAt.
    sequence: (lastEntry?.sequence ?? 0) + 1,
    createdAt: getServerTimestamp(state),
    ...fields,
    photos,
  };
}
