import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './session';

// The Date header has whole seconds. Smaller changes are ignored, so countdowns do not jitter.
const CLOCK_TOLERANCE_MS = 2000;

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOffline: false,
    isSphereSuspended: false,
    clockOffsetMs: 0,
    syncRequestCount: 0,
  },
  reducers: {
    serverResponded(state, { payload: { clockOffsetMs } }) {
      state.isOffline = false;
      if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
    connectionLost(state) {
      state.isOffline = true;
    },
    sphereStatusReceived(state, { payload: status }) {
      state.isSphereSuspended = status === 'suspended';
    },
    /** Dispatched on reconnect, app foreground and "Try now". */
    syncRequested(state) {
      state.syncRequestCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (state, { payload: { records } }) => {
      state.clockOffsetMs ||= records.settings?.clockOffsetMs ?? 0;
    });
    builder.addCase(signedOut, state => {
      state.isSphereSuspended = false;
    });
  },
});

export const {
  serverResponded,
  connectionLost,
  sphereStatusReceived,
  syncRequested,
} = connectionSlice.actions;
export default connectionSlice.reducer;

export const selectIsOffline = state => state.connection.isOffline;
export const selectIsSphereSuspended = state =>
  state.connection.isSphereSuspended;
export const selectClockOffsetMs = state => state.connection.clockOffsetMs;
export const selectSyncRequestCount = state =>
  state.connection.syncRequestCount;

/** Returns the server's current time, estimated from the device clock, as an ISO 8601 string. */
export function getServerTimestamp(state) {
  return new Date(Date.now() + selectClockOffsetMs(state)).toISOString();
}
