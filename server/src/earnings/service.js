import { buildPage } from '../http/pagination.js';
import {
  computeMonthlyTotals,
  findSphereCalendar,
  findTechnicianEarnings,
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
