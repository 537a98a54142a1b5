import { listCompanies } from '../api/network';
import { fetchResponse, selectResponse } from './responses';

export const selectNetworkResponse = state => selectResponse(state, 'network');

export const fetchNetwork = () => fetchResponse('network', listCompanies);
