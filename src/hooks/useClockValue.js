import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../store/connection';

const listeners = new Set();
let timer;
let tickTime;

function notifyListeners() {
  tickTime = Date.now();
  listeners.forEach(listener => listener());
}

/** All components share one timer, so countdowns change together. */
function subscribeToSeconds(listener) {
  if (listeners.size === 0) {
    tickTime = Date.now();
    timer = setInterval(notifyListeners, 1000);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Returns `getValue(serverTimeMs)`, a primitive, and re-renders only when that value changes. */
export function useClockValue(getValue) {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToSeconds, () => {
    const deviceTime = listeners.size > 0 ? tickTime : Date.now();
    return getValue(deviceTime + clockOffsetMs);
  });
}
