import { queryRow, queryRows, sql } from '../database/sql.js';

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

export function findTechnicianEarnings(db, technicianId, { cursor, limit }) {
  return queryRows(
    db,
    sql`
      SELECT earnings.id, earnings.technician_id, dispatch_id, amount_cents, 'USD' AS currency,
        earnings.state, month, earned_at, slot ->> 'label' AS circuit_label, locality
      FROM earnings
      JOIN dispatches ON dispatches.id = earnings.dispatch_id
      JOIN sites ON sites.id = dispatches.site_id
      JOIN signature_events AS events
        ON (events.sphere_id, events.id) = (dispatches.sphere_id, dispatches.event_id)
      WHERE earnings.technician_id = ${technicianId}
        AND (earned_at, earnings.id) < (${cursor.time}, ${cursor.id})
      ORDER BY earned_at DESC, earnings.id DESC
      LIMIT ${limit + 1}`,
  );
}

export function computeMonthlyTotals(db, technicianId) {
  return queryRows(
    db,
    sql`
      SELECT month, count(*) AS job_count,
        COALESCE(sum(amount_cents) FILTER (WHERE state = 'pending'), 0) AS pending_cents,
        COALESCE(sum(amount_cents) FILTER (WHERE state = 'approved'), 0) AS approved_cents,
        COALESCE(sum(amount_cents) FILTER (WHERE state = 'paid'), 0) AS paid_cents,
        sum(amount_cents) AS total_cents
      FROM earnings WHERE technician_id = ${technicianId}
      GROUP BY month ORDER BY month DESC`,
  );
}

export function findSphereCalendar(db, sphereId, now) {
  return queryRow(
    db,
    sql`
      SELECT time_zone, to_char(${now}::timestamptz AT TIME ZONE time_zone, 'YYYY-MM') AS current_month
      FROM spheres WHERE id = ${sphereId}`,
  );
}

/** Returns the earning with `earningId`, or those of `sphereId` in `month`. */
export function findSelectedEarnings(db, { earningId, sphereId, month }) {
  return queryRows(
    db,
    sql`
      SELECT earnings.id, to_char(earned_at AT TIME ZONE time_zone, 'YYYY-MM-DD') AS earned_on,
        month, companies.name AS company_name, display_name AS technician_name,
        email AS technician_email, trade, amount_cents, 'USD' AS currency, state, dispatch_id
      FROM earnings
      JOIN spheres ON spheres.id = earnings.sphere_id
      JOIN users ON users.id = earnings.technician_id
      JOIN companies ON companies.id = users.company_id
      WHERE earnings.id = ${earningId} OR (earnings.sphere_id = ${sphereId} AND month = ${month})
      ORDER BY lower(companies.name), lower(display_name), earned_at`,
  );
}

/** Moves those of `earningIds` that are in the state `from` to `to`, and returns their IDs. */
export async function updateEarningStates(db, earningIds, { from, to }) {
  const rows = await queryRows(
    db,
    sql`
      UPDATE earnings SET state = ${to} WHERE id = ANY(${earningIds}) AND state = ${from}
      RETURNING id`,
  );
  return rows.map(row => row.id);
}
