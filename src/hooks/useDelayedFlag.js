import { useEffect, useState } from 'react';

const DELAY_MS = 700;

/** Returns true once `flag` has been true for a moment, so that a fast request flashes no notice. */
export function useDelayedFlag(flag) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!flag) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [flag]);

  return flag && hasDelayElapsed;
}
