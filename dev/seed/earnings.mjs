import { findRankedEarnings, updateEarningState } from './queries.mjs';

/** Leaves each technician's latest earning pending and the one before approved, and pays the rest. */
export async function settleEarnings({ pool }) {
  for (const { id, recencyRank } of await findRankedEarnings(pool)) {
    if (recencyRank > 1) {
      await updateEarningState(pool, id, recencyRank > 2 ? 'paid' : 'approved');
    }
  }
}
