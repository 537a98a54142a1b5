import { createContext, useContext, useLayoutEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDoubleTapWindow } from '../hooks/useIsDoubleTapWindow';

// When a tap opens or closes a screen or a sheet, another control appears under the finger.
// A double tap would press it: "Keep offer" lies over "Accept", and "Submit" over "Record outcome".
const GUARD_DURATION_MS = 350;

const TapGuardContext = createContext(null);

/** Absorbs the taps on its parent for a moment after it mounts, and after `trigger` changes. */
export const TapGuard = ({ trigger }) => {
  const isActive = useIsDoubleTapWindow(trigger, {
    durationMs: GUARD_DURATION_MS,
    startsOnMount: true,
  });

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
};

export const TapGuardProvider = ({ children }) => {
  const [guardCount, guardTaps] = useReducer(count => count + 1, 0);

  return (
    <TapGuardContext value={guardTaps}>
      {children}
      <TapGuard trigger={guardCount} />
    </TapGuardContext>
  );
};

/** Returns a function that makes the whole screen absorb taps for a moment. */
export function useGuardTaps() {
  return useContext(TapGuardContext);
}

/** For a modal: guards the screen that it uncovers. */
export function useGuardTapsOnUnmount() {
  const guardTaps = useGuardTaps();
  useLayoutEffect(() => guardTaps, [guardTaps]);
}
