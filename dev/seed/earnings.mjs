import {
  approveEarnings,
  payEarnings,
} from '../../server/src/earnings/service.js';
import { findRankedEarnings } from './queries.mjs';

/** Leaves each technician's latest earning pending and the one before approved, and pays the rest. */
export async function settleEarnings(context) {
  for (const { id, recencyRank } of await findRankedEarnings(context.pool)) {
    if (recencyRank > 1) {
      await approveEarnings(context, { earningId: id });
    }
    if (recencyRank > 2) {
      await payEarnings(context, { earningId: id });
    }
  }
}
