import { queryRow, queryRows, sql } from '../database/sql.js';

/** An advisory lock, because it must also serialize writes to a site that has no row yet. */
export async function lockSiteId(db, siteId) {
  await db.query(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${siteId}, 0))`,
  );
}

export function findSite(db, siteId) {
  return queryRow(
    db,
    sql`
      SELECT sites.id, version, state, sphere_id, sites.company_id, installer_id,
        address, locality, lat, lng, customer_first_name, access_notes,
        handed_off_at, updated_at, users.display_name AS updated_by_name,
        (SELECT count(*) FROM site_revisions WHERE site_id = sites.id) AS revision_count,
        to_json(ARRAY(
          SELECT json_build_object(
            'id', panels.id, 'name', name, 'mainAmps', main_amps,
            'slots', ARRAY(
              SELECT json_build_object(
                'id', slots.id, 'slotNumber', slot_number, 'breakerAmps', breaker_amps,
                'poles', poles, 'label', label, 'sensorId', sensor_id, 'equipment', equipment)
              FROM slots WHERE panel_id = panels.id ORDER BY slot_number))
          FROM panels WHERE site_id = sites.id ORDER BY position)) AS panels
      FROM sites
      JOIN users ON users.id = sites.updated_by
      WHERE sites.id = ${siteId}`,
  );
}

export function findSphereSites(db, sphereId) {
  return queryRows(
    db,
    sql`
      SELECT sites.id, address, locality, state, companies.name AS company_name, handed_off_at
      FROM sites
      JOIN companies ON companies.id = sites.company_id
      WHERE sites.sphere_id = ${sphereId}
      ORDER BY locality, address`,
  );
}

/** Returns the latest version of a site that a user other than `userId` saved, or 0. */
export async function findLatestVersionByOthers(db, siteId, userId) {
  const { version } = await queryRow(
    db,
    sql`
      SELECT CASE WHEN updated_by = ${userId} THEN previous_editor_version ELSE version END AS version
      FROM sites WHERE id = ${siteId}`,
  );
  return version;
}

export async function upsertSite(db, { site, user, now }) {
  await db.query(sql`
    INSERT INTO sites (
      id, sphere_id, company_id, installer_id, address, locality, lat, lng,
      customer_first_name, access_notes, state, handed_off_at, updated_by, updated_at)
    VALUES (
      ${site.id}, ${user.sphereId}, ${user.companyId}, ${user.id},
      ${site.address}, ${site.locality}, ${site.lat}, ${site.lng},
      ${site.customerFirstName}, ${site.accessNotes}, ${site.state}, ${site.handedOffAt},
      ${user.id}, ${now})
    ON CONFLICT (id) DO UPDATE SET
      address = excluded.address, locality = excluded.locality,
      lat = excluded.lat, lng = excluded.lng,
      customer_first_name = excluded.customer_first_name, access_notes = excluded.access_notes,
      state = excluded.state, handed_off_at = excluded.handed_off_at,
      updated_by = excluded.updated_by, updated_at = excluded.updated_at,
      version = sites.version + 1,
      previous_editor_version = CASE
        WHEN sites.updated_by = excluded.updated_by THEN sites.previous_editor_version
        ELSE sites.version
      END`);
}

export async function deletePanels(db, siteId) {
  await db.query(sql`DELETE FROM panels WHERE site_id = ${siteId}`);
}

/** Skips a panel whose ID exists, and returns the number inserted. */
export async function insertPanels(db, siteId, panels) {
  const records = panels.map(({ id, name, mainAmps }, position) => ({
    id,
    position,
    name,
    mainAmps,
  }));
  const { rowCount } = await db.query(sql`
    INSERT INTO panels (site_id, id, position, name, main_amps)
    SELECT ${siteId}, * FROM json_to_recordset(${JSON.stringify(records)})
      AS panel (id uuid, position integer, name text, "mainAmps" integer)
    ORDER BY id
    ON CONFLICT DO NOTHING`);
  return rowCount;
}

/** Skips a slot whose ID exists, and returns the number inserted. */
export async function insertSlots(db, slots) {
  const { rowCount } = await db.query(sql`
    INSERT INTO slots (id, panel_id, slot_number, breaker_amps, poles, label, sensor_id, equipment)
    SELECT * FROM json_to_recordset(${JSON.stringify(slots)}) AS slot (
      id uuid, "panelId" uuid, "slotNumber" integer, "breakerAmps" integer, poles integer,
      label text, "sensorId" text, equipment jsonb)
    ORDER BY id
    ON CONFLICT DO NOTHING`);
  return rowCount;
}

export async function findSitePhotoIds(db, siteId) {
  const rows = await queryRows(
    db,
    sql`SELECT photo_id FROM site_photos WHERE site_id = ${siteId}`,
  );
  return rows.map(row => row.photoId);
}

export async function insertSitePhotos(db, siteId, photoIds) {
  await db.query(sql`
    INSERT INTO site_photos (site_id, photo_id) SELECT ${siteId}, unnest(${photoIds}::uuid[])
    ON CONFLICT DO NOTHING`);
}

/** `created_at` orders the list, so it increases even when this request read the clock earlier. */
export async function insertRevision(db, { previousSite, user, now }) {
  await db.query(sql`
    INSERT INTO site_revisions (site_id, revision_number, created_by, created_at, previous_site)
    VALUES (
      ${previousSite.id}, ${previousSite.revisionCount + 1}, ${user.id},
      GREATEST(${now}, (
        SELECT max(created_at) + interval '1 millisecond'
        FROM site_revisions WHERE site_id = ${previousSite.id})),
      ${JSON.stringify(previousSite)})`);
}

export function findPanelSite(db, companyId, panelId) {
  return queryRow(
    db,
    sql`
      SELECT site_id FROM panels
      JOIN sites ON sites.id = panels.site_id
      WHERE panels.id = ${panelId} AND company_id = ${companyId}`,
  );
}

export function findSlotSite(db, companyId, slotId) {
  return queryRow(
    db,
    sql`
      SELECT site_id FROM slots
      JOIN panels ON panels.id = slots.panel_id
      JOIN sites ON sites.id = panels.site_id
      WHERE slots.id = ${slotId} AND company_id = ${companyId}`,
  );
}

/** Deletes a site with its panels, slots and events. Returns false when it has a dispatch. */
export async function deleteUndispatchedSite(db, siteId) {
  const { rowCount } = await db.query(sql`
    DELETE FROM sites
    WHERE id = ${siteId} AND NOT EXISTS (SELECT FROM dispatches WHERE site_id = sites.id)`);
  return rowCount === 1;
}
