import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import {
  connectionLost,
  selectIsOffline,
  selectIsSphereSuspended,
  syncRequested,
} from '../store/connection';
import { refreshPermissions, refreshPosition } from '../store/device';
import { refreshQueue } from '../store/dispatches';
import { selectOutboxEntries, selectUploads } from '../store/outbox';
import {
  selectIsRegistrationStale,
  updatePushRegistration,
} from '../store/push';
import { selectUser, signedIn, signedOut } from '../store/session';
import { logBackgroundError } from '../utils/logError';
import { uploadPhoto } from './photoUpload';
import { selectPrefetches } from './prefetch';
import { replayEntry, selectSendableEntries } from './replay';
import { createWorker } from './worker';

/** Each kind of background work: a selector of what is left to do, and the thunk for one item. */
const WORK_KINDS = [
  { selectItems: selectSendableEntries, createThunk: replayEntry },
  { selectItems: selectUploads, createThunk: uploadPhoto },
  {
    selectItems: selectPrefetches,
    createThunk: prefetch => prefetch.createThunk(),
  },
  {
    selectItems: state =>
      selectIsRegistrationStale(state) ? [{ id: 'push' }] : [],
    createThunk: updatePushRegistration,
  },
];

const isSyncTrigger = isAnyOf(signedIn, syncRequested);

const selectCanSync = state =>
  selectUser(state) !== null && !selectIsSphereSuspended(state);

function shouldEndBackoff(action, state, previousState) {
  const hasNewEntry =
    selectOutboxEntries(previousState).length <
    selectOutboxEntries(state).length;
  return isSyncTrigger(action) || hasNewEntry;
}

const isBackOnline = (action, state, previousState) =>
  selectIsOffline(previousState) && !selectIsOffline(state);

/** Starts all background work. Returns a function that stops it. */
export const startSync =
  () =>
  (dispatch, getState, { client, platform, timing }) => {
    const workers = WORK_KINDS.map(({ selectItems, createThunk }) =>
      createWorker({
        getItems: () =>
          selectCanSync(getState()) ? selectItems(getState()) : [],
        processItem: item => dispatch(createThunk(item)),
        timing,
      }),
    );

    const endBackoff = () => workers.forEach(worker => worker.retryNow());
    let lastRecoveryTime = -Infinity;

    // Throttled: requests that get no response and requests that get a 5xx would retry each other with no delay.
    function endBackoffAfterRecovery() {
      if (performance.now() - lastRecoveryTime >= timing.backoffCapMs) {
        lastRecoveryTime = performance.now();
        endBackoff();
      }
    }

    function refreshQueueAndPosition() {
      if (selectUser(getState())) {
        dispatch(refreshQueue()).catch(logBackgroundError);
        dispatch(refreshPermissions())
          .then(() => dispatch(refreshPosition()))
          .catch(logBackgroundError);
      }
    }

    const pollTimer = setInterval(() => {
      if (AppState.currentState !== 'background') {
        refreshQueueAndPosition();
      }
    }, timing.pollIntervalMs);

    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          dispatch(syncRequested());
        }
      },
    );

    const listeners = [
      { predicate: shouldEndBackoff, effect: endBackoff },
      { predicate: isBackOnline, effect: endBackoffAfterRecovery },
      {
        predicate: (action, state, previousState) => state !== previousState,
        effect: () => workers.forEach(worker => worker.processReadyItems()),
      },
      { matcher: isSyncTrigger, effect: refreshQueueAndPosition },
      {
        actionCreator: signedOut,
        effect: () => platform.pushGateway.unregister(),
      },
    ];

    const unsubscribeFunctions = [
      ...listeners.map(listener => dispatch(addListener(listener))),
      platform.pushGateway.onMessage(refreshQueueAndPosition),
      platform.network.subscribe(isConnected =>
        dispatch(isConnected ? syncRequested() : connectionLost()),
      ),
    ];

    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      appStateSubscription.remove();
      clearInterval(pollTimer);
      workers.forEach(worker => worker.stop());
      client.endSession();
    };
  };
