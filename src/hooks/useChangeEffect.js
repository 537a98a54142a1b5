import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange(value)` whenever `value` changes, but not on mount. */
export function useChangeEffect(value, onChange) {
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (previousValueRef.current !== value) {
      previousValueRef.current = value;
      handleChange(value);
    }
  }, [value]);
}
