import { useDebouncedValue } from './useDebouncedValue';

/**
 * Returns true for `durationMs` after `value` changes, while a tap can be a double tap's second.
 * With `startsOnMount`, mounting counts as a change.
 */
export function useIsDoubleTapWindow(
  value,
  { durationMs, startsOnMount = false } = {},
) {
  const debouncedValue = useDebouncedValue(value, {
    delayMs: durationMs,
    initialValue: startsOnMount ? null : value,
  });
  return debouncedValue !== value;
}
