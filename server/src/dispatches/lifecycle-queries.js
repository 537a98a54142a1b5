import { queryRow, queryRows, sql } from '../database/sql.js';

export function lockCompanyDispatch(db, { dispatchId, companyId, now }) {
  return queryRow(
    db,
    sql`
      SELECT id, get_effective_state(state, expires_at, ${now}) AS state,
        sphere_id, event_id, site_id, slot_id, trade, technician_id,
        offered_at, accepted_at, en_route_at, arrived_at, completed_at, declined_at
      FROM dispatches
      WHERE id = ${dispatchId} AND company_id = ${companyId}
      FOR NO KEY UPDATE`,
  );
}

export async function updateDispatchProgress(db, dispatch) {
  await db.query(sql`
    UPDATE dispatches SET
      state = ${dispatch.state}, technician_id = ${dispatch.technicianId},
      accepted_at = ${dispatch.acceptedAt}, en_route_at = ${dispatch.enRouteAt},
      arrived_at = ${dispatch.arrivedAt}, completed_at = ${dispatch.completedAt},
      declined_at = ${dispatch.declinedAt}, decline_reason = ${dispatch.declineReason},
      version = version + 1
    WHERE id = ${dispatch.id}`);
}

export function findSpheresWithOverdueOffers(db, now) {
  return queryRows(
    db,
    sql`
      SELECT DISTINCT sphere_id FROM dispatches
      WHERE state = 'offered' AND expires_at <= ${now} ORDER BY sphere_id`,
  );
}

/** Skips an offer that a transition has locked; the next run sees it again if it is still open. */
export function markOverdueOffersExpired(db, { sphereId, now, limit }) {
  return queryRows(
    db,
    sql`
      UPDATE dispatches SET state = 'expired', version = version + 1
      WHERE id = ANY(ARRAY(
        SELECT id FROM dispatches
        WHERE sphere_id = ${sphereId} AND state = 'offered' AND expires_at <= ${now}
        ORDER BY expires_at LIMIT ${limit}
        FOR UPDATE SKIP LOCKED))
      RETURNING sphere_id, event_id, site_id, slot_id, trade`,
  );
}

export function markDispatchCancelled(db, dispatchId, now) {
  return queryRow(
    db,
    sql`
      UPDATE dispatches SET state = 'cancelled', cancelled_at = ${now}, version = version + 1
      WHERE id = ${dispatchId} AND is_open(get_effective_state(state, expires_at, ${now}))
      RETURNING id`,
  );
}

export function markSphereOffersCancelled(db, sphereId, now) {
  return queryRows(
    db,
    sql`
      UPDATE dispatches SET state = 'cancelled', cancelled_at = ${now}, version = version + 1
      WHERE sphere_id = ${sphereId} AND state = 'offered' AND expires_at > ${now}
      RETURNING sphere_id, event_id`,
  );
}

/** Cancels the jobs of deactivated technicians, and the offers that no active technician can see. */
export function markUnstaffedDispatchesCancelled(db, companyId, now) {
  return queryRows(
    db,
    sql`
      UPDATE dispatches SET state = 'cancelled', cancelled_at = ${now}, version = version + 1
      WHERE company_id = ${companyId} AND is_open(get_effective_state(state, expires_at, ${now}))
        AND NOT EXISTS (
          SELECT FROM users
          WHERE users.company_id = dispatches.company_id AND deactivated_at IS NULL
            AND (technician_id IS NULL OR technician_id = users.id))
      RETURNING sphere_id, event_id, site_id, slot_id, trade`,
  );
}
