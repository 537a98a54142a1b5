import { isOlderSite } from '../domain/sites';
import { selectPrefetchedSummaries } from '../store/siteLists';
import {
  fetchRevisions,
  getRevisionsKey,
  selectRevisionsResponse,
} from '../store/siteRevisions';
import { fetchSite, selectCachedSite } from '../store/sites';

function isSiteCached(state, summary) {
  const site = selectCachedSite(state, summary.id);
  return site !== undefined && !isOlderSite(site, summary);
}

function areRevisionsCached(state, { id, revisionCount }) {
  const latestRevision = selectRevisionsResponse(state, id)?.data.items[0];
  return revisionCount <= (latestRevision?.revisionNumber ?? 0);
}

/** Returns the prefetches of recent sites, and of the revisions of every cached site. */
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
  return [...sites, ...revisions];
}
