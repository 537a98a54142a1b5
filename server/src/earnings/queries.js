import { queryRow, sql } from '../database/sql.js';

export async function insertPendingEarning(db, dispatchId, now) {
  await db.query(sql`
    INSERT INTO earnings (dispatch_id, sphere_id, technician_id, amount_cents, earned_at, month)
    SELECT dispatches.id, sphere_id, technician_id, payout_cents, ${now},
      to_char(${now}::timestamptz AT TIME ZONE spheres.time_zone, 'YYYY-MM')
    FROM dispatches
    JOIN spheres ON spheres.id = dispatches.sphere_id
    WHERE dispatches.id = ${dispatchId}`);
}

export function findDispatchEarning(db, dispatchId) {
  return queryRow(
    db,
    sql`
      SELECT id, technician_id, dispatch_id, amount_cents, 'USD' AS currency, state, month, earned_at
      FROM earnings WHERE dispatch_id = ${dispatchId}`,
  );
}
