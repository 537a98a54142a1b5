import { ApiError, requireRecord } from '../errors.js';
import { buildPage } from '../http/pagination.js';
import {
  computeMonthlyTotals,
  findSelectedEarnings,
  findSphereCalendar,
  findTechnicianEarnings,
  updateEarningStates,
} from './queries.js';

/** Returns one page of a technician's earnings. `monthlyTotals` covers every page. */
export async function getEarningPage({ pool, clock }, user, pageQuery) {
  const rows = await findTechnicianEarnings(pool, user.id, pageQuery);
  return {
    ...buildPage(rows, pageQuery.limit, 'earnedAt'),
    monthlyTotals: await computeMonthlyTotals(pool, user.id),
    ...(await findSphereCalendar(pool, user.sphereId, clock.now())),
  };
}

/** `selection` is `{ earningId }` or `{ sphereId, month }`. */
export async function listEarnings({ pool }, selection) {
  const earnings = await findSelectedEarnings(pool, selection);
  if (selection.earningId) {
    requireRecord(earnings[0], `Earning ${selection.earningId}`);
  }
  return earnings;
}

/** Returns the earnings that changed. A month skips those in other states; for an ID that is an error. */
async function advanceEarnings({ pool }, selection, { from, to }) {
  const earnings = await listEarnings({ pool }, selection);
  if (selection.earningId && earnings[0].state !== from) {
    throw new ApiError(
      'invalid_transition',
      `Earning ${selection.earningId} is ${earnings[0].state}, but must be ${from} to become ${to}`,
    );
  }
  const earningIds = earnings.map(earning => earning.id);
  const changedIds = new Set(
    await updateEarningStates(pool, earningIds, { from, to }),
  );
  return earnings
    .filter(earning => changedIds.has(earning.id))
    .map(earning => ({ ...earning, state: to }));
}

export function approveEarnings(dependencies, selection) {
  return advanceEarnings(dependencies, selection, {
    from: 'pending',
    to: 'approved',
  });
}

export function payEarnings(dependencies, selection) {
  return advanceEarnings(dependencies, selection, {
    from: 'approved',
    to: 'paid',
  });
}
