import { AsyncLocalStorage } from 'node:async_hooks';

// Schedules run concurrently in one process, so each async context has a clock of its own.
const clockStorage = new AsyncLocalStorage();

export const getRealTime = Date.now;

/** Makes `Date.now` add the calling schedule's skew. Returns a function that restores it. */
export function installDeviceClock() {
  Date.now = () => getRealTime() + (clockStorage.getStore()?.skewMs ?? 0);
  return () => {
    Date.now = getRealTime;
  };
}

export function runWithDeviceClock(callback) {
  return clockStorage.run({ skewMs: 0 }, callback);
}

export function setClockSkew(skewMs) {
  clockStorage.getStore().skewMs = skewMs;
}
