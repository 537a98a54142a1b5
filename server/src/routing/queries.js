import { queryRow, sql } from '../database/sql.js';

/** Returns whether the circuit has an open dispatch, or one completed after `detectedAt`. */
export async function hasDispatchCovering(db, { siteId, slotId, detectedAt }) {
  const { rowCount } = await db.query(sql`
    SELECT FROM dispatches
    WHERE site_id = ${siteId} AND slot_id = ${slotId}
      AND (is_open(state) OR completed_at > ${detectedAt})
    LIMIT 1`);
  return rowCount === 1;
}

/**
 * Returns the staffed company of `trade` that was offered a job least recently, skipping those
 * that declined or missed an offer on this circuit after `skipAfter`.
 */
export function findNextCompany(
  db,
  { sphereId, siteId, slotId, trade },
  skipAfter,
) {
  return queryRow(
    db,
    sql`
      SELECT id, trade FROM companies
      -- One transaction can reroute many jobs at one instant, so the count at that instant breaks a tie.
      LEFT JOIN LATERAL (
        SELECT offered_at, count(*) AS offer_count FROM dispatches WHERE company_id = companies.id
        GROUP BY offered_at ORDER BY offered_at DESC LIMIT 1
      ) AS latest ON true
      WHERE sphere_id = ${sphereId} AND trade = ${trade}
        AND EXISTS (SELECT FROM users WHERE company_id = companies.id AND deactivated_at IS NULL)
        AND id NOT IN (
          SELECT company_id FROM dispatches
          WHERE site_id = ${siteId} AND slot_id = ${slotId}
            AND state IN ('declined', 'expired')
            AND COALESCE(declined_at, expires_at) > ${skipAfter})
      ORDER BY latest.offered_at NULLS FIRST, latest.offer_count, name
      LIMIT 1`,
  );
}

/** Returns undefined when the circuit already has an open dispatch. */
export function insertOffer(db, { event, company, now, expiresAt }) {
  return queryRow(
    db,
    sql`
      INSERT INTO dispatches (
        sphere_id, event_id, site_id, slot_id, trade, company_id, offered_at, expires_at, payout_cents)
      SELECT spheres.id, ${event.eventId}, ${event.siteId}, ${event.slotId},
        ${company.trade}, ${company.id}, ${now}, ${expiresAt},
        COALESCE(payout_rates.amount_cents, spheres.default_rate_cents)
      FROM spheres
      LEFT JOIN payout_rates
        ON payout_rates.sphere_id = spheres.id AND payout_rates.trade = ${company.trade}
      WHERE spheres.id = ${event.sphereId}
      ON CONFLICT DO NOTHING
      RETURNING id`,
  );
}
