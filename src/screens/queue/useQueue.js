import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isOverdueOffer } from '../../domain/dispatches';
import { useClockValue } from '../../hooks/useClockValue';
import { selectQueue } from '../../store/dispatches';

/** Returns the queue without its overdue offers, which leave on time even offline. */
export function useQueue() {
  const queue = useSelector(selectQueue);
  // Changes only when an offer expires, so the list does not re-render every second.
  const latestExpiryTime = useClockValue(now =>
    Math.max(
      0,
      ...queue
        .filter(job => isOverdueOffer(job, now))
        .map(job => Date.parse(job.expiresAt)),
    ),
  );

  return useMemo(
    () => queue.filter(job => !isOverdueOffer(job, latestExpiryTime)),
    [queue, latestExpiryTime],
  );
}
