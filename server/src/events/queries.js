import { queryRow, queryRows, sql } from '../database/sql.js';

/** Returns the snapshots of a slot and its equipment, with the site's state. */
export function findCircuit(db, { sphereId, siteId, slotId }) {
  return queryRow(
    db,
    sql`
      SELECT sites.state AS site_state, slots.equipment,
        json_build_object(
          'id', slots.id, 'slotNumber', slot_number, 'breakerAmps', breaker_amps, 'poles', poles,
          'label', COALESCE(NULLIF(label, ''), 'Slot ' || slot_number), 'panelName', panels.name
        ) AS slot
      FROM slots
      JOIN panels ON panels.id = slots.panel_id
      JOIN sites ON sites.id = panels.site_id
      WHERE slots.id = ${slotId} AND sites.id = ${siteId} AND sites.sphere_id = ${sphereId}
      FOR KEY SHARE OF sites`,
  );
}

export async function insertEvent(db, event) {
  await db.query(sql`
    INSERT INTO signature_events (
      sphere_id, id, site_id, slot_id, slot, equipment, detected_at, kind,
      baseline_amps, current_amps, baseline_watts, current_watts, sparkline, series)
    VALUES (
      ${event.sphereId}, ${event.eventId}, ${event.siteId}, ${event.slotId},
      ${event.slot}, ${event.equipment}, ${event.detectedAt}, ${event.kind},
      ${event.baselineAmps}, ${event.currentAmps}, ${event.baselineWatts}, ${event.currentWatts},
      ${JSON.stringify(event.sparkline)}, ${JSON.stringify(event.series)})`);
}

export function findEvent(db, sphereId, eventId) {
  return queryRow(
    db,
    sql`
      SELECT sphere_id, id AS event_id, site_id, slot_id,
        (SELECT id FROM dispatches
          WHERE (sphere_id, event_id) = (events.sphere_id, events.id)
          ORDER BY offered_at LIMIT 1) AS first_dispatch_id
      FROM signature_events AS events
      WHERE sphere_id = ${sphereId} AND id = ${eventId}`,
  );
}

export async function markEventUnassigned(db, { sphereId, eventId }, reason) {
  await db.query(sql`
    UPDATE signature_events SET unassigned_reason = ${reason}
    WHERE sphere_id = ${sphereId} AND id = ${eventId}`);
}

export async function clearUnassignedEvents(db, { sphereId, slotId }) {
  await db.query(sql`
    UPDATE signature_events SET unassigned_reason = NULL
    WHERE sphere_id = ${sphereId} AND slot_id = ${slotId} AND unassigned_reason IS NOT NULL`);
}

/** With `onlyUnassigned`, returns each circuit's latest unassigned event. */
export function findSphereEvents(db, { sphereId, onlyUnassigned, limit }) {
  return queryRows(
    db,
    sql`
      SELECT events.id, detected_at, kind, slot ->> 'label' AS circuit_label,
        equipment ->> 'type' AS equipment_type, sites.address, sites.locality, unassigned_reason
      -- Only one branch runs. Unlike the sides of an OR, each can use its own index.
      FROM (
        (SELECT * FROM signature_events
          WHERE NOT ${onlyUnassigned} AND sphere_id = ${sphereId}
          ORDER BY detected_at DESC LIMIT ${limit + 1})
        UNION ALL
        (SELECT DISTINCT ON (slot_id) * FROM signature_events
          WHERE ${onlyUnassigned} AND sphere_id = ${sphereId} AND unassigned_reason IS NOT NULL
          ORDER BY slot_id, detected_at DESC)
      ) AS events
      JOIN sites ON sites.id = events.site_id
      ORDER BY detected_at DESC
      LIMIT ${limit + 1}`,
  );
}
