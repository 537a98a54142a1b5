import { addMissingSlots } from '../domain/panelEdits';
import { toSiteDetails } from '../domain/siteDetails';
import {
  findLastEntry,
  hasConflict,
  hasUnqueuedEdits,
  isSiteHandedOff,
} from '../domain/sites';
import { getServerTimestamp } from './connection';
import { commitRecords, toDeletions } from './records';
import { getDeletionChanges, getSaveChanges } from './siteOutbox';
import { fetchSite, selectSiteDraft, selectSiteRecords } from './sites';

/**
 * Returns the latest state of `visibleDraft`. If a colleague's version has replaced it since it
 * was rendered, the user's change still applies to what they saw, and the server reports the conflict.
 */
function getLatestDraft(state, visibleDraft) {
  const draft = selectSiteDraft(state, visibleDraft.id);
  const isSameSource = draft?.sourceVersion === visibleDraft.sourceVersion;
  return {
    ...(isSameSource ? draft : visibleDraft),
    updatedAt: getServerTimestamp(state),
  };
}

/** Stores `updateDraft(draft)`. The first call creates the record. */
export const saveSiteDraft = (visibleDraft, updateDraft) =>
  commitRecords(state => ({
    siteDrafts: {
      [visibleDraft.id]: updateDraft(getLatestDraft(state, visibleDraft)),
    },
  }));

/** Queues the draft's edits. A handed-off site is queued only with `isRevision`, and a conflict never. */
export const queueSiteSave = (siteId, { isRevision = false } = {}) =>
  commitRecords(state => {
    const records = selectSiteRecords(state, siteId);
    const shouldQueue =
      hasUnqueuedEdits(records) &&
      !hasConflict(records) &&
      (isRevision || !isSiteHandedOff(records));
    return shouldQueue ? getSaveChanges(state, records.draft) : {};
  });

/** Always queues a save first, so that the server hands off only what the user reviewed. */
export const queueHandoff = visibleDraft =>
  commitRecords(state => {
    if (isSiteHandedOff(selectSiteRecords(state, visibleDraft.id))) {
      return {};
    }
    const draft = getLatestDraft(state, visibleDraft);
    return getSaveChanges(state, draft, { withHandoff: true });
  });

/** `site` is `{ id, address }`. */
export const queueSiteDeletion = site =>
  commitRecords(state => getDeletionChanges(state, site));

/** Returns the draft to its last queued save, or else to the server's copy. */
export const discardSiteEdits = siteId =>
  commitRecords(state => {
    const { draft, entries, rejection } = selectSiteRecords(state, siteId);
    const body = findLastEntry(entries, 'site')?.body;
    const queuedDraft = body && {
      ...draft,
      details: toSiteDetails(body),
      panels: body.panels,
      editor: null,
    };
    return {
      siteDrafts: { [siteId]: queuedDraft ?? null },
      rejections: toDeletions([rejection]),
    };
  });

/** Fetches the colleague's version of a conflict, unless it is cached. */
const fetchConflictingSite = siteId => async (dispatch, getState) => {
  const { site, draft } = selectSiteRecords(getState(), siteId);
  if (!site || site.version <= draft.baseVersion) {
    await dispatch(fetchSite(siteId));
  }
};

/** "Keep mine": sends the draft over the colleague's version, with a handoff that the conflict dropped. */
export const keepLocalVersion = siteId => async dispatch => {
  await dispatch(fetchConflictingSite(siteId));
  await dispatch(
    commitRecords(state => {
      const records = selectSiteRecords(state, siteId);
      if (!hasConflict(records)) {
        return {};
      }
      const { site } = records;
      // Nothing can be removed after handoff, so what the colleague added stays.
      const localDraft =
        site.state === 'handed_off'
          ? addMissingSlots(records.draft, site)
          : records.draft;
      const draft = { ...localDraft, baseVersion: site.version };
      return {
        // The choice also holds when step 1 is invalid and nothing can be queued yet.
        siteDrafts: { [siteId]: draft },
        rejections: toDeletions([records.rejection]),
        ...getSaveChanges(state, draft, {
          withHandoff: draft.isHandoffRequested,
        }),
      };
    }),
  );
};

/** "Use theirs". */
export const acceptServerVersion = siteId => async dispatch => {
  await dispatch(fetchConflictingSite(siteId));
  await dispatch(discardSiteEdits(siteId));
};
