import { useEffect, useState } from 'react';

const DELAY_MS = 300;

/** Returns `value` once it has stopped changing, and `initialValue` before that. */
export function useDebouncedValue(value, initialValue = value) {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}
