import { getPulse, listPastDispatches } from '../api/pulse';
import {
  fetchNextPage,
  fetchPages,
  fetchResponse,
  selectResponse,
} from './responses';

export const PULSE_WINDOWS = [30, 90];

const getFiguresKey = windowDays => `pulse-${windowDays}`;
const getPastJobsKey = windowDays => `pastJobs-${windowDays}`;
const createPageRequest = windowDays => (client, cursor) =>
  listPastDispatches(client, windowDays, cursor);

export const selectPulseResponse = (state, windowDays) =>
  selectResponse(state, getFiguresKey(windowDays));
export const selectPastJobs = (state, windowDays) =>
  selectResponse(state, getPastJobsKey(windowDays))?.data;

/** Fetches both windows, so that switching between them is immediate and works offline. */
export const fetchPulse = () => dispatch =>
  Promise.all(
    PULSE_WINDOWS.flatMap(windowDays => [
      dispatch(
        fetchResponse(getFiguresKey(windowDays), client =>
          getPulse(client, windowDays),
        ),
      ),
      dispatch(
        fetchPages(getPastJobsKey(windowDays), createPageRequest(windowDays)),
      ),
    ]),
  );

export const fetchMorePastJobs = windowDays =>
  fetchNextPage(getPastJobsKey(windowDays), createPageRequest(windowDays));
