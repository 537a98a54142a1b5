import { queryRow, queryRows, sql } from '../database/sql.js';
import { PARTNER_TRADES } from '../schemas.js';

export function upsertRate(db, { sphereId, trade, amountCents }) {
  return queryRow(
    db,
    sql`
      INSERT INTO payout_rates (sphere_id, trade, amount_cents)
      VALUES (${sphereId}, ${trade}, ${amountCents})
      ON CONFLICT (sphere_id, trade) DO UPDATE SET amount_cents = excluded.amount_cents
      RETURNING sphere_id, trade, amount_cents`,
  );
}

/** Returns the payout of every partner trade. `isDefault` marks a trade with no rate of its own. */
export function findSphereRates(db, sphereId) {
  return queryRows(
    db,
    sql`
      SELECT trades.trade, COALESCE(amount_cents, default_rate_cents) AS amount_cents,
        amount_cents IS NULL AS is_default
      FROM spheres
      CROSS JOIN unnest(${PARTNER_TRADES}::trade[]) AS trades (trade)
      LEFT JOIN payout_rates ON (sphere_id, payout_rates.trade) = (spheres.id, trades.trade)
      WHERE spheres.id = ${sphereId}
      ORDER BY trades.trade`,
  );
}
