import { queryRow, queryRows, sql } from '../../server/src/database/sql.js';

// A version 8 UUID. The server generates only version 4, so no real sphere has this ID.
export const SPHERE_ID = '5eed5eed-0000-8000-8000-000000000001';

/** Makes a concurrent seed wait until this transaction ends. */
export async function lockSeed(db) {
  await db.query(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${SPHERE_ID}, 0))`,
  );
}

export async function assignSeedSphereId(db, generatedId) {
  await db.query(
    sql`UPDATE spheres SET id = ${SPHERE_ID} WHERE id = ${generatedId}`,
  );
}

/**
 * Returns the circuits that have one of `labels` and no open dispatch, on sites handed off before
 * `handedOffBefore`. The circuit that was dispatched least recently comes first.
 */
export function findFreeCircuits(
  db,
  { labels, equipmentType, handedOffBefore },
) {
  return queryRows(
    db,
    sql`
      SELECT sites.id AS site_id, slots.id AS slot_id, label, address
      FROM slots
      JOIN panels ON panels.id = slots.panel_id
      JOIN sites ON sites.id = panels.site_id
      LEFT JOIN dispatches ON (dispatches.site_id, dispatches.slot_id) = (sites.id, slots.id)
      WHERE sites.sphere_id = ${SPHERE_ID} AND handed_off_at < ${handedOffBefore}
        AND label = ANY(${labels}) AND equipment ->> 'type' = ${equipmentType}
      GROUP BY sites.id, slots.id
      HAVING bool_or(is_open(dispatches.state)) IS NOT TRUE
      ORDER BY max(offered_at) NULLS FIRST, md5(address || label)`,
  );
}

export function findOpenOffer(db, slotId) {
  return queryRow(
    db,
    sql`
      SELECT id, company_id, expires_at FROM dispatches
      WHERE slot_id = ${slotId} AND state = 'offered'`,
  );
}

/** `recencyRank` is 1 for each technician's latest earning. */
export function findRankedEarnings(db) {
  return queryRows(
    db,
    sql`
      SELECT id, rank() OVER (PARTITION BY technician_id ORDER BY earned_at DESC) AS recency_rank
      FROM earnings WHERE sphere_id = ${SPHERE_ID}`,
  );
}
