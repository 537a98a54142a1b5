import { queryRow, queryRows, sql } from '../database/sql.js';

const MIN_DISPATCH_COUNT = 3;

/** A figure is null when it has no samples, or when the window has fewer than MIN_DISPATCH_COUNT dispatches. */
export function computePulse(db, { userId, windowDays, now }) {
  return queryRow(
    db,
    sql`
      WITH pulse_dispatches AS (
        SELECT * FROM get_pulse_dispatches(${userId}, ${windowDays}, ${now})
      ), counts AS (
        SELECT count(accept_seconds) AS accepted_count,
          count(*) FILTER (WHERE state = 'declined') AS declined_count,
          count(*) FILTER (WHERE state = 'expired') AS expired_count,
          count(arrival_seconds) AS arrived_count,
          count(*) FILTER (WHERE state = 'completed') AS completed_count
        FROM pulse_dispatches
      )
      SELECT figures.*, counts.*
      FROM counts
      LEFT JOIN LATERAL (
        SELECT
          percentile_cont(0.5) WITHIN GROUP (ORDER BY accept_seconds) AS median_accept_seconds,
          percentile_cont(0.5) WITHIN GROUP (ORDER BY arrival_seconds) AS median_arrival_seconds,
          accepted_count::float / count(*) AS acceptance_rate,
          completed_count::float / NULLIF(accepted_count, 0) AS completion_rate
        FROM pulse_dispatches
        HAVING count(*) >= ${MIN_DISPATCH_COUNT}
      ) AS figures ON true`,
  );
}

export function findPastDispatches(
  db,
  { userId, windowDays, now, cursor, limit },
) {
  return queryRows(
    db,
    sql`
      WITH pulse_dispatches AS (
        SELECT * FROM get_pulse_dispatches(${userId}, ${windowDays}, ${now})
        WHERE NOT is_open(state) AND (offered_at, id) < (${cursor.time}, ${cursor.id})
        ORDER BY offered_at DESC, id DESC
        LIMIT ${limit + 1}
      )
      SELECT pulse_dispatches.id, pulse_dispatches.state, slot ->> 'label' AS circuit_label, locality,
        pulse_dispatches.offered_at, accept_seconds, arrival_seconds, decline_reason
      FROM pulse_dispatches
      JOIN dispatches ON dispatches.id = pulse_dispatches.id
      JOIN sites ON sites.id = dispatches.site_id
      JOIN signature_events AS events
        ON (events.sphere_id, events.id) = (dispatches.sphere_id, dispatches.event_id)
      ORDER BY pulse_dispatches.offered_at DESC, pulse_dispatches.id DESC`,
  );
}
