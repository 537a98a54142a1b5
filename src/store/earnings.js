import { listEarnings } from '../api/earnings';
import { fetchNextPage, fetchPages, selectResponse } from './responses';

export const selectEarningsResponse = state =>
  selectResponse(state, 'earnings');

export const fetchEarnings = () => fetchPages('earnings', listEarnings);
export const fetchMoreEarnings = () => fetchNextPage('earnings', listEarnings);
