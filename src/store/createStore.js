import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createApiClient } from '../api/client';
import { signOut, storeRefreshedTokens } from './auth';
import connection, {
  connectionLost,
  serverResponded,
  sphereStatusReceived,
} from './connection';
import device from './device';
import { createPersistence } from './persistence';
import photos from './photos';
import push from './push';
import records from './records';
import session from './session';

const DEFAULT_TIMING = {
  requestTimeoutMs: 15_000,
  photoTimeoutMs: 120_000,
  backoffBaseMs: 1_000,
  backoffCapMs: 60_000,
  pollIntervalMs: 30_000,
};

export function createStore(platform, timingOverrides) {
  const timing = { ...DEFAULT_TIMING, ...timingOverrides };

  const client = createApiClient({
    baseUrl: platform.config.apiUrl,
    timeoutMs: timing.requestTimeoutMs,
    onServerResponse: serverTime =>
      store.dispatch(
        serverResponded({ clockOffsetMs: serverTime - Date.now() }),
      ),
    onNetworkError: () => store.dispatch(connectionLost()),
    onSphereStatus: status => store.dispatch(sphereStatusReceived(status)),
    onTokensRefreshed: tokens => store.dispatch(storeRefreshedTokens(tokens)),
    onSessionExpired: () => store.dispatch(signOut({ wasExpired: true })),
  });

  const extraArgument = {
    client,
    platform,
    timing,
    persistence: createPersistence(platform.storage),
    // For each cached response's key, the number of the request that produced it.
    responseOrder: new Map(),
  };

  const store = configureStore({
    reducer: { connection, device, photos, push, records, session },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk every cached chart point on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
  return store;
}
