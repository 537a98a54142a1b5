import { getMappingState } from '../domain/circuits';
import { toSiteDetails } from '../domain/siteDetails';
import {
  listPhotosToUpload,
  matchesSiteInput,
  toSiteInput,
} from '../domain/siteDrafts';
import { findLastEntry } from '../domain/sites';
import { getServerTimestamp } from './connection';
import { createEntry, selectUploads } from './outbox';
import { toDeletions } from './records';
import { getSiteChanges, selectSiteRecords } from './sites';

const MAX_REPLACED_KEY_COUNT = 100;

/** Returns new outbox records, in the order of `requests`, for the site `{ id, address }`. */
function createSiteEntries(state, { id, address }, requests) {
  return Object.fromEntries(
    requests.map((request, index) => {
      const entry = createEntry(state, {
        ...request,
        subjectId: id,
        subjectName: address,
      });
      return [entry.id, { ...entry, sequence: entry.sequence + index }];
    }),
  );
}

/**
 * Returns the changes that queue `draft` as one save, then its handoff if `withHandoff`. The save
 * replaces a rejected or unsent one, under a new Idempotency-Key because that one can be in flight.
 * A save that a handoff waits for is not replaced. Invalid `details` queue nothing.
 */
export function getSaveChanges(state, draft, { withHandoff = false } = {}) {
  const body = toSiteInput(draft);
  if (!body) {
    return {};
  }
  const { entries, rejection } = selectSiteRecords(state, draft.id);
  const replacedEntries = entries
    .slice(-1)
    .filter(({ type }) => type === 'site');
  // A request that timed out can still arrive. The server refuses these keys, newest first, from now on.
  const replacedKeys = replacedEntries
    .flatMap(entry => [entry.id, ...(entry.replacedKeys ?? [])])
    .slice(0, MAX_REPLACED_KEY_COUNT);
  const requests = [
    { type: 'site', body, replacedKeys, photos: listPhotosToUpload(draft) },
  ];
  if (withHandoff) {
    const occurredAt = getServerTimestamp(state);
    requests.push({
      type: 'handoff',
      body: { customerAcknowledged: true, occurredAt },
    });
  }

  return {
    outbox: {
      ...toDeletions(replacedEntries),
      ...createSiteEntries(state, { ...body, id: draft.id }, requests),
    },
    rejections: toDeletions([rejection]),
    siteDrafts: { [draft.id]: { ...draft, isHandoffRequested: withHandoff } },
  };
}

/** Returns the changes for the confirmation of the save `entry`, which a later one may have replaced. */
export function getSaveConfirmationChanges(state, site, entry) {
  const { draft, entries } = selectSiteRecords(state, site.id);
  if (!draft) {
    // The user deleted the site while the request was in flight.
    return { ...getSiteChanges(state, site), uploads: {} };
  }
  // These photos become uploads now, so no later save may carry them.
  const omitConfirmedPhotos = record => ({
    ...record,
    photos: record.photos.filter(
      photo => !entry.photos.some(({ id }) => id === photo.id),
    ),
  });
  return {
    ...getSiteChanges(state, site),
    outbox: Object.fromEntries(
      entries.map(other => [other.id, omitConfirmedPhotos(other)]),
    ),
    siteDrafts: {
      [site.id]: {
        ...omitConfirmedPhotos(draft),
        baseVersion: site.version,
        hasEdits: !matchesSiteInput(draft, entry.body),
      },
    },
  };
}

export function getHandoffConfirmationChanges(state, site) {
  const { draft } = selectSiteRecords(state, site.id);
  if (!draft) {
    return getSiteChanges(state, site);
  }
  // A handoff adds one version. Any further one is a colleague's save, which the draft lacks.
  const isOnlyChange = site.version === draft.baseVersion + 1;
  const baseVersion = isOnlyChange ? site.version : draft.baseVersion;
  return {
    ...getSiteChanges(state, site),
    siteDrafts: { [site.id]: { ...draft, baseVersion, isHandedOff: true } },
  };
}

function listDeletionRequests({ site, draft, entries, rejection }) {
  if (draft?.baseVersion === 0 && entries.length === 0 && !rejection) {
    return [];
  }
  const deletion = { type: 'siteDeletion', body: {} };
  const mappedCopy = [findLastEntry(entries, 'site')?.body, site].find(
    copy => copy && getMappingState(copy.panels) === 'mapped',
  );
  if (!mappedCopy || !draft?.hasEdits) {
    return [deletion];
  }
  // The server deletes only a draft, so it first needs the edit that made the site one again.
  const body = toSiteInput({ ...draft, details: toSiteDetails(mappedCopy) });
  return [{ type: 'site', body }, deletion];
}

/** Returns the changes that delete the site `{ id, address }`. One that was never queued sends nothing. */
export function getDeletionChanges(state, site) {
  const records = selectSiteRecords(state, site.id);
  return {
    outbox: {
      ...toDeletions(records.entries),
      ...createSiteEntries(state, site, listDeletionRequests(records)),
    },
    uploads: toDeletions(
      selectUploads(state).filter(({ subjectId }) => subjectId === site.id),
    ),
    rejections: toDeletions([records.rejection]),
    siteDrafts: toDeletions([records.draft]),
  };
}
