import { createSelector } from '@reduxjs/toolkit';
import { listSites } from '../api/sites';
import { countCircuits } from '../domain/circuits';
import {
  buildSiteRow,
  getSyncState,
  isOlderSite,
  matchesSearch,
} from '../domain/sites';
import { selectOutboxEntries } from './outbox';
import { commitRecords, toDeletions } from './records';
import {
  fetchNextPage,
  fetchPages,
  fetchResponse,
  selectResponse,
} from './responses';
import { getRevisionsKey } from './siteRevisions';
import {
  fetchSite,
  findSiteWrites,
  selectSiteRecords,
  selectSiteRejections,
  SITE_LIST_KEYS,
} from './sites';

const PREFETCHED_HANDED_OFF_COUNT = 30;
const MAX_OTHER_CACHED_SITES = 30;

const selectInProgressResponse = state =>
  selectResponse(state, SITE_LIST_KEYS.inProgress);

export const selectHandedOffResponse = state =>
  selectResponse(state, SITE_LIST_KEYS.handedOff);

export const selectHasSiteLists = state =>
  Boolean(selectInProgressResponse(state) && selectHandedOffResponse(state));

/** Returns the server's page of matches for `search`, or undefined before it has answered. */
export function selectSearchResults(state, search) {
  const results = selectResponse(state, SITE_LIST_KEYS.search)?.data;
  return results?.search === search ? results : undefined;
}

/** Returns the summaries of the sites that must open offline. */
export const selectPrefetchedSummaries = state => [
  ...(selectInProgressResponse(state)?.data.items ?? []),
  ...(selectHandedOffResponse(state)?.data.items ?? []).slice(
    0,
    PREFETCHED_HANDED_OFF_COUNT,
  ),
];

/** Returns the newest known summary of each site, by ID. */
const selectSummariesById = createSelector(
  [
    state => selectInProgressResponse(state)?.data,
    state => selectHandedOffResponse(state)?.data,
    selectSearchResults,
    state => state.records.sites,
  ],
  (inProgress, handedOff, searchResults, sites) => {
    const summaries = [inProgress, handedOff, searchResults]
      .flatMap(list => list?.items ?? [])
      .concat(
        Object.values(sites).map(({ panels, ...site }) => ({
          ...site,
          ...countCircuits(panels),
        })),
      );
    const summariesById = {};
    for (const summary of summaries) {
      if (!isOlderSite(summary, summariesById[summary.id] ?? summary)) {
        summariesById[summary.id] = summary;
      }
    }
    return summariesById;
  },
);

/** Returns the rows that match `search`, with local work applied, most recently changed first. */
export const selectSiteRows = createSelector(
  [
    selectSummariesById,
    state => state.records.siteDrafts,
    selectOutboxEntries,
    selectSiteRejections,
    (state, search) => search,
  ],
  (summaries, drafts, entries, rejections, search) =>
    Object.keys({ ...summaries, ...drafts })
      .map(siteId =>
        buildSiteRow({
          site: summaries[siteId],
          draft: drafts[siteId],
          ...findSiteWrites(siteId, entries, rejections),
        }),
      )
      .filter(row => row && matchesSearch(row, search))
      .sort(
        (first, second) =>
          Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),
);

async function listAllInProgress(client) {
  const items = [];
  let cursor;
  do {
    const page = await listSites(client, { handedOff: false, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { items };
}

const listHandedOff = (client, cursor) =>
  listSites(client, { handedOff: true, cursor });

const createSearchRequest = search => async (client, cursor) => ({
  ...(await listSites(client, { search, cursor })),
  search,
});

function listUnprefetchedSites(state) {
  const ids = new Set(selectPrefetchedSummaries(state).map(({ id }) => id));
  return Object.values(state.records.sites).filter(({ id }) => !ids.has(id));
}

/** Removes the drafts of finished sites, and the least recently fetched sites beyond the cache's limit. */
function getEvictionChanges(state) {
  const isFinished = site =>
    site.state === 'handed_off' &&
    !getSyncState(selectSiteRecords(state, site.id));
  const evictedSites = listUnprefetchedSites(state)
    .filter(isFinished)
    .sort((first, second) => second.fetchedAt.localeCompare(first.fetchedAt))
    .slice(MAX_OTHER_CACHED_SITES);
  const finishedDrafts = Object.values(state.records.sites)
    .filter(isFinished)
    .map(({ id }) => state.records.siteDrafts[id]);
  return {
    sites: toDeletions(evictedSites),
    siteDrafts: toDeletions(finishedDrafts),
    responses: Object.fromEntries(
      evictedSites.map(({ id }) => [getRevisionsKey(id), null]),
    ),
  };
}

/** Fetches both lists, then each cached site that is no longer listed as in progress. */
export const fetchSiteLists = () => async (dispatch, getState) => {
  await Promise.all([
    dispatch(fetchResponse(SITE_LIST_KEYS.inProgress, listAllInProgress)),
    dispatch(fetchPages(SITE_LIST_KEYS.handedOff, listHandedOff)),
    dispatch(commitRecords(getEvictionChanges)),
  ]);
  const unlistedSites = listUnprefetchedSites(getState()).filter(
    site => site.state !== 'handed_off',
  );
  for (const { id } of unlistedSites) {
    await dispatch(fetchSite(id)).catch(error => {
      // A colleague deleted it, and fetchSite has removed it from the cache.
      if (error.code !== 'not_found') {
        throw error;
      }
    });
  }
};

export const fetchSearchResults = search => async dispatch => {
  if (search !== '') {
    await dispatch(
      fetchResponse(SITE_LIST_KEYS.search, createSearchRequest(search)),
    );
  }
};

export const fetchMoreSites = search =>
  search === ''
    ? fetchNextPage(SITE_LIST_KEYS.handedOff, listHandedOff)
    : fetchNextPage(SITE_LIST_KEYS.search, createSearchRequest(search));
