import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 300;

/** Returns `value` once it has not changed for `delayMs`, and `initialValue` before that. */
export function useDebouncedValue(
  value,
  { delayMs = DEFAULT_DELAY_MS, initialValue = value } = {},
) {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
