import { createSelector } from '@reduxjs/toolkit';
import { listSlots } from '../domain/circuits';
import { isOlderSite } from '../domain/sites';
import { downloadPhoto, selectHasPhotoFile } from '../store/photos';
import { selectPrefetchedSummaries } from '../store/siteLists';
import {
  fetchRevisions,
  getRevisionsKey,
  selectRevisionsResponse,
} from '../store/siteRevisions';
import { fetchSite, selectCachedSite } from '../store/sites';

const selectSitePhotoIds = createSelector(
  [state => state.records.sites],
  sites =>
    Object.values(sites)
      .flatMap(site => listSlots(site.panels))
      .flatMap(slot => slot.equipment?.photoIds ?? []),
);

function isSiteCached(state, summary) {
  const site = selectCachedSite(state, summary.id);
  return site !== undefined && !isOlderSite(site, summary);
}

function areRevisionsCached(state, { id, revisionCount }) {
  const latestRevision = selectRevisionsResponse(state, id)?.data.items[0];
  return revisionCount <= (latestRevision?.revisionNumber ?? 0);
}

/** Returns the prefetches of recent sites, and of the revisions and thumbnails of every cached site. */
export function getSitePrefetches(state) {
  const sites = selectPrefetchedSummaries(state)
    .filter(summary => !isSiteCached(state, summary))
    .map(({ id }) => ({ id, createThunk: () => fetchSite(id) }));
  const revisions = Object.values(state.records.sites)
    .filter(site => !areRevisionsCached(state, site))
    .map(({ id }) => ({
      id: getRevisionsKey(id),
      createThunk: () => fetchRevisions(id),
    }));
  const thumbnails = selectSitePhotoIds(state)
    .filter(
      id =>
        !selectHasPhotoFile(state, id, 'thumbnail') &&
        !selectHasPhotoFile(state, id, 'full'),
    )
    .map(id => ({ id, createThunk: () => downloadPhoto(id, 'thumbnail') }));
  return [...sites, ...revisions, ...thumbnails];
}
