import { createSlice } from '@reduxjs/toolkit';
import { selectUser, signedIn, signedOut } from './session';

/** Copies of server data, removed at sign-out. */
export const CACHE_COLLECTIONS = ['dispatches', 'sites', 'responses'];

/** The user's own work and choices, kept across sign-out. */
const USER_COLLECTIONS = [
  'outbox',
  'uploads',
  'rejections',
  'outcomeDrafts',
  'siteDrafts',
  'settings',
];

const initialState = Object.fromEntries(
  [...CACHE_COLLECTIONS, ...USER_COLLECTIONS].map(collection => [
    collection,
    {},
  ]),
);

function applyChanges(state, changes) {
  for (const [collection, records] of Object.entries(changes)) {
    for (const [id, record] of Object.entries(records)) {
      if (record === null) {
        delete state[collection][id];
      } else {
        state[collection][id] = record;
      }
    }
  }
}

const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsCommitted: (state, { payload: changes }) =>
      applyChanges(state, changes),
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (state, { payload: { records } }) =>
      applyChanges(state, records),
    );
    builder.addCase(signedOut, () => initialState);
  },
});

const { recordsCommitted } = recordsSlice.actions;
export default recordsSlice.reducer;

/** Returns the changes to one collection that delete `records`, skipping undefined ones. */
export function toDeletions(records) {
  return Object.fromEntries(
    records.filter(Boolean).map(({ id }) => [id, null]),
  );
}

/**
 * The only way to change a record. `getChanges(state)` returns `{ [collection]: { [id]: record } }`,
 * where null deletes. The changes reach storage, atomically, before they reach the store, so a
 * screen never shows what a restart would lose. Commits run one at a time.
 */
export const commitRecords =
  getChanges =>
  (dispatch, getState, { persistence }) => {
    const userId = selectUser(getState())?.id;

    return persistence.runExclusive(async () => {
      if (!userId || selectUser(getState())?.id !== userId) {
        throw Object.assign(new Error('The session ended before the commit'), {
          code: 'aborted',
        });
      }
      const changes = getChanges(getState());
      await persistence.writeRecords(userId, changes);
      dispatch(recordsCommitted(changes));
    });
  };
