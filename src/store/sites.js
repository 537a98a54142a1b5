import { createSelector } from '@reduxjs/toolkit';
import { getSite } from '../api/sites';
import { hasLocalInput, resolveDraft } from '../domain/siteDrafts';
import { isOlderSite, isSiteWrite } from '../domain/sites';
import { getServerTimestamp } from './connection';
import { selectOutboxEntries } from './outbox';
import { commitRecords, toDeletions } from './records';
import { selectResponse } from './responses';

/** The keys of the cached responses that list sites. */
export const SITE_LIST_KEYS = {
  inProgress: 'sites-inProgress',
  handedOff: 'sites-handedOff',
  search: 'sites-search',
};

export const selectCachedSite = (state, siteId) => state.records.sites[siteId];

const selectStoredDraft = (state, siteId) => state.records.siteDrafts[siteId];

export const selectSiteDraft = createSelector(
  [selectStoredDraft, selectCachedSite],
  resolveDraft,
);

export const selectSiteRejections = createSelector(
  [state => state.records.rejections],
  rejections => Object.values(rejections).filter(isSiteWrite),
);

/** Returns the `entries` and the `rejection` of `siteId`. */
export function findSiteWrites(siteId, entries, rejections) {
  const isOfSite = ({ subjectId }) => subjectId === siteId;
  return {
    entries: entries.filter(isOfSite),
    rejection: rejections.find(isOfSite),
  };
}

/** Returns all that the phone stores about a site: `{ site, draft, entries, rejection }`. */
export const selectSiteRecords = createSelector(
  [
    (state, siteId) => siteId,
    selectCachedSite,
    selectStoredDraft,
    selectOutboxEntries,
    selectSiteRejections,
  ],
  (siteId, site, draft, entries, rejections) => ({
    site,
    draft,
    ...findSiteWrites(siteId, entries, rejections),
  }),
);

/** Returns the changes that cache `site`, or none when a newer version is cached. */
export function getSiteChanges(state, site) {
  const cachedSite = selectCachedSite(state, site.id);
  if (cachedSite && isOlderSite(site, cachedSite)) {
    return {};
  }
  const fetchedAt = getServerTimestamp(state);
  return { sites: { [site.id]: { ...site, fetchedAt } } };
}

/** Returns the changes for a site that the server does not have. A draft with local input stays. */
export function getSiteRemovalChanges(state, siteId) {
  const responses = {};
  for (const key of Object.values(SITE_LIST_KEYS)) {
    const response = selectResponse(state, key);
    if (response) {
      const items = response.data.items.filter(({ id }) => id !== siteId);
      responses[key] = { ...response, data: { ...response.data, items } };
    }
  }
  const { draft, rejection } = selectSiteRecords(state, siteId);
  return {
    responses,
    // There is no other version left to choose.
    rejections:
      rejection?.code === 'site_changed' ? toDeletions([rejection]) : {},
    sites: { [siteId]: null },
    siteDrafts: hasLocalInput(draft) ? {} : toDeletions([draft]),
  };
}

export const fetchSite =
  siteId =>
  async (dispatch, getState, { client }) => {
    const siteBeforeRequest = selectCachedSite(getState(), siteId);
    // A save that was confirmed during the request supersedes its 404.
    const getNotFoundChanges = state =>
      selectCachedSite(state, siteId) === siteBeforeRequest
        ? getSiteRemovalChanges(state, siteId)
        : {};
    try {
      const site = await getSite(client, siteId);
      await dispatch(commitRecords(state => getSiteChanges(state, site)));
    } catch (error) {
      if (error.code === 'not_found') {
        await dispatch(commitRecords(getNotFoundChanges));
      }
      throw error;
    }
  };

/** Fetches a site unless the server has yet to confirm its first save. */
export const refreshSite = siteId => async (dispatch, getState) => {
  if (selectStoredDraft(getState(), siteId)?.baseVersion !== 0) {
    await dispatch(fetchSite(siteId));
  }
};
