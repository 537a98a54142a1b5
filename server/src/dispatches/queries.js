import { queryRow, queryRows, sql } from '../database/sql.js';

/** A technician gets their company's offers and their own jobs; a hub electrician, the sphere's. */
export function findQueue(db, { user, trade, now }) {
  const isTechnician = user.role === 'technician';
  return queryRows(
    db,
    sql`
      SELECT dispatches.id, dispatches.version, dispatches.state, trade,
        dispatches.company_id, technician_id, offered_at, expires_at,
        CASE WHEN ${isTechnician} THEN payout_cents END AS payout_cents,
        json_build_object('locality', locality, 'lat', lat, 'lng', lng) AS site,
        json_build_object('label', slot -> 'label') AS slot,
        json_build_object(
          'kind', kind, 'baselineAmps', baseline_amps, 'currentAmps', current_amps,
          'sparkline', sparkline) AS signature_event
      FROM dispatches
      JOIN sites ON sites.id = dispatches.site_id
      JOIN signature_events AS events
        ON (events.sphere_id, events.id) = (dispatches.sphere_id, dispatches.event_id)
      WHERE dispatches.sphere_id = ${user.sphereId}
        AND is_open(dispatches.state)
        AND get_effective_state(dispatches.state, expires_at, ${now}) <> 'expired'
        AND trade = COALESCE(${trade}, trade)
        -- Unlike an OR, an array stays an index condition in the statement's generic plan.
        AND dispatches.company_id = ANY(CASE
          WHEN ${isTechnician} THEN ARRAY[${user.companyId}::uuid]
          ELSE ARRAY(SELECT id FROM companies WHERE sphere_id = ${user.sphereId})
        END)
        AND (NOT ${isTechnician} OR technician_id IS NULL OR technician_id = ${user.id})
      ORDER BY offered_at, dispatches.id`,
  );
}

/** Returns every field of a dispatch. `getDispatch` removes those that a user may not see. */
export function findDispatch(db, dispatchId, now) {
  return queryRow(
    db,
    sql`
      SELECT dispatches.id, dispatches.version,
        get_effective_state(dispatches.state, expires_at, ${now}) AS state,
        dispatches.trade, dispatches.sphere_id, event_id, dispatches.site_id,
        dispatches.company_id, companies.name AS company_name,
        technician_id, users.display_name AS technician_name,
        sites.company_id AS installer_company_id, payout_cents,
        offered_at, expires_at, accepted_at, en_route_at, arrived_at, completed_at,
        declined_at, cancelled_at, decline_reason, slot, equipment,
        json_build_object(
          'id', sites.id, 'address', address, 'locality', locality, 'lat', lat, 'lng', lng,
          'customerFirstName', customer_first_name, 'accessNotes', access_notes) AS site,
        json_build_object(
          'id', events.id, 'kind', kind, 'detectedAt', detected_at,
          'baselineAmps', baseline_amps, 'currentAmps', current_amps,
          'baselineWatts', baseline_watts, 'currentWatts', current_watts,
          'sparkline', sparkline, 'series', series) AS signature_event,
        to_json(ARRAY(
          SELECT json_build_object(
            'id', outcomes.id, 'submittedAt', submitted_at, 'category', category,
            'finding', finding, 'workDone', work_done, 'parts', parts, 'fixed', fixed)
          FROM dispatches AS earlier
          JOIN outcomes ON outcomes.dispatch_id = earlier.id
          WHERE (earlier.site_id, earlier.slot_id) = (dispatches.site_id, dispatches.slot_id)
            AND earlier.id <> dispatches.id
          ORDER BY submitted_at DESC LIMIT 5)) AS previous_outcomes
      FROM dispatches
      JOIN sites ON sites.id = dispatches.site_id
      JOIN signature_events AS events
        ON (events.sphere_id, events.id) = (dispatches.sphere_id, dispatches.event_id)
      JOIN companies ON companies.id = dispatches.company_id
      LEFT JOIN users ON users.id = dispatches.technician_id
      WHERE dispatches.id = ${dispatchId}`,
  );
}

export function findSphereDispatches(
  db,
  { sphereId, state, onlyFollowUp, now, limit },
) {
  return queryRows(
    db,
    sql`
      SELECT dispatches.id, effective_state AS state, dispatches.trade,
        companies.name AS company_name, users.display_name AS technician_name,
        slot ->> 'label' AS circuit_label, address, offered_at, payout_cents, follow_up
      FROM dispatches
      CROSS JOIN get_effective_state(dispatches.state, expires_at, ${now}) AS effective_state
      JOIN sites ON sites.id = dispatches.site_id
      JOIN signature_events AS events
        ON (events.sphere_id, events.id) = (dispatches.sphere_id, dispatches.event_id)
      JOIN companies ON companies.id = dispatches.company_id
      LEFT JOIN users ON users.id = dispatches.technician_id
      LEFT JOIN outcomes ON outcomes.dispatch_id = dispatches.id
      WHERE dispatches.sphere_id = ${sphereId}
        AND effective_state = COALESCE(${state}, effective_state)
        AND (NOT ${onlyFollowUp} OR follow_up)
      ORDER BY offered_at DESC
      LIMIT ${limit + 1}`,
  );
}
