import { listRevisions } from '../api/sites';
import { fetchNextPage, fetchPages, selectResponse } from './responses';

export function getRevisionsKey(siteId) {
  return `revisions-${siteId}`;
}

/** `previousSite` is most of a revision's size and no screen shows it, so it is not cached. */
const createPageRequest = siteId => async (client, cursor) => {
  const page = await listRevisions(client, siteId, cursor);
  const items = page.items.map(({ previousSite, ...revision }) => revision);
  return { ...page, items };
};

export const selectRevisionsResponse = (state, siteId) =>
  selectResponse(state, getRevisionsKey(siteId));

export const fetchRevisions = siteId =>
  fetchPages(getRevisionsKey(siteId), createPageRequest(siteId));

export const fetchMoreRevisions = siteId =>
  fetchNextPage(getRevisionsKey(siteId), createPageRequest(siteId));
