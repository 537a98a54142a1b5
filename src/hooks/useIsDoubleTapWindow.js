import { useDebouncedValue } from './useDebouncedValue';

/** Returns true just after mount or a change of `value`, while a tap can be a double tap's second. */
export function useIsDoubleTapWindow(value) {
  return useDebouncedValue(value, null) !== value;
}
