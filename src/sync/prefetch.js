import {
  fetchArticle,
  fetchArticles,
  selectArticles,
  selectIsArticleCurrent,
} from '../store/articles';
import { fetchJob, selectQueue } from '../store/dispatches';
import { fetchEarnings, selectEarningsResponse } from '../store/earnings';
import { fetchNetwork, selectNetworkResponse } from '../store/network';
import { downloadPhoto, selectHasPhotoFile } from '../store/photos';
import { fetchPulse, PULSE_WINDOWS, selectPastJobs } from '../store/pulse';
import { selectIsTechnician, selectUser } from '../store/session';
import { fetchSiteLists, selectHasSiteLists } from '../store/siteLists';
import { getSitePrefetches } from './sitePrefetch';

/** Screens that must open offline before their first visit. Each refreshes itself when opened. */
const SCREEN_PREFETCHES = [
  { id: 'articles', selectCached: selectArticles, createThunk: fetchArticles },
  {
    id: 'network',
    selectCached: selectNetworkResponse,
    createThunk: fetchNetwork,
  },
  {
    id: 'earnings',
    role: 'technician',
    selectCached: selectEarningsResponse,
    createThunk: fetchEarnings,
  },
  {
    id: 'pulse',
    role: 'technician',
    selectCached: state =>
      PULSE_WINDOWS.every(windowDays => selectPastJobs(state, windowDays)),
    createThunk: fetchPulse,
  },
  {
    id: 'sites',
    role: 'hub_electrician',
    selectCached: selectHasSiteLists,
    createThunk: fetchSiteLists,
  },
];

function getJobPrefetches(state) {
  const jobs = selectIsTechnician(state) ? selectQueue(state) : [];
  const details = jobs
    .filter(job => job.detailVersion !== job.version)
    .map(({ id }) => ({ id, createThunk: () => fetchJob(id) }));
  const photos = jobs
    .flatMap(job => job.equipment?.photoIds ?? [])
    .filter(id => !selectHasPhotoFile(state, id))
    .map(id => ({ id, createThunk: () => downloadPhoto(id, 'full') }));
  return [...details, ...photos];
}

function getScreenPrefetches(state) {
  return SCREEN_PREFETCHES.filter(
    ({ role, selectCached }) =>
      (!role || role === selectUser(state).role) && !selectCached(state),
  );
}

function getArticlePrefetches(state) {
  return (selectArticles(state) ?? [])
    .filter(article => !selectIsArticleCurrent(state, article))
    .map(({ id }) => ({ id, createThunk: () => fetchArticle(id) }));
}

/** Returns an `{ id, createThunk }` for everything that is needed offline and not cached, most urgent first. */
export function selectPrefetches(state) {
  return [
    ...getJobPrefetches(state),
    ...getScreenPrefetches(state),
    ...getSitePrefetches(state),
    ...getArticlePrefetches(state),
  ];
}
