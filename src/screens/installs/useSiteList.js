import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNextPage } from '../../hooks/useNextPage';
import { useRequest } from '../../hooks/useRequest';
import { selectIsOffline } from '../../store/connection';
import {
  fetchMoreSites,
  fetchSearchResults,
  fetchSiteLists,
  selectHandedOffResponse,
  selectHasSiteLists,
  selectSearchResults,
  selectSiteRows,
} from '../../store/siteLists';

/** `handedOffCount` is the server's, which includes pages that are not loaded. */
function buildSections(rows, handedOffCount = 0) {
  const inProgressRows = rows.filter(row => row.state !== 'handed_off');
  const handedOffRows = rows.filter(row => row.state === 'handed_off');
  return [
    {
      title: 'In progress',
      detail: inProgressRows.length,
      items: inProgressRows,
      hasItemCards: true,
    },
    {
      title: 'Handed off',
      detail: Math.max(handedOffCount, handedOffRows.length),
      items: handedOffRows,
    },
  ];
}

/** Filters the cached sites by `search` at once, and adds the server's matches when they arrive. */
export function useSiteList(search) {
  const rows = useSelector(state => selectSiteRows(state, search));
  const hasLists = useSelector(selectHasSiteLists);
  const isOffline = useSelector(selectIsOffline);
  const response = useSelector(selectHandedOffResponse);
  const searchResults = useSelector(state =>
    selectSearchResults(state, search),
  );
  const listRequest = useRequest(fetchSiteLists);
  const searchRequest = useRequest(
    fetchSearchResults,
    useDebouncedValue(search),
  );

  const isSearching = search !== '';
  const page = isSearching ? searchResults : response?.data;
  const paging = useNextPage(page, () => fetchMoreSites(search));
  const isLoaded = isSearching ? isOffline || page !== undefined : hasLists;
  const sections = useMemo(
    () =>
      isLoaded || rows.length > 0
        ? buildSections(rows, page?.handedOffCount)
        : undefined,
    [isLoaded, rows, page],
  );

  return {
    sections,
    hasRows: rows.length > 0,
    paging: isOffline ? undefined : paging,
    request: isSearching ? searchRequest : listRequest,
    fetchedAt: response?.fetchedAt,
  };
}
