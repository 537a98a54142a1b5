import { queryRow, queryRows, sql } from '../database/sql.js';

export async function insertPhotoReservations(db, photoIds, ownerId) {
  // A fixed order prevents deadlocks between transactions that reserve the same IDs.
  await db.query(sql`
    INSERT INTO photos (id, owner_id)
    SELECT id, ${ownerId} FROM unnest(${photoIds}::uuid[]) AS id ORDER BY id
    ON CONFLICT DO NOTHING`);
}

export function findPhotosOfOtherOwners(db, photoIds, ownerId) {
  return queryRows(
    db,
    sql`SELECT id FROM photos WHERE id = ANY(${photoIds}) AND owner_id <> ${ownerId}`,
  );
}

export function lockPhoto(db, photoId) {
  return queryRow(
    db,
    sql`
      SELECT id, owner_id, taken_at, uploaded_at IS NOT NULL AS uploaded
      FROM photos WHERE id = ${photoId} FOR NO KEY UPDATE`,
  );
}

export async function markPhotoUploaded(db, { id, takenAt, now }) {
  await db.query(
    sql`UPDATE photos SET taken_at = ${takenAt}, uploaded_at = ${now} WHERE id = ${id}`,
  );
}

/**
 * Outcome and profile photos are visible only to their owner. An equipment photo is also visible
 * to the site's hub company and to users who may read a dispatch that shows it.
 */
export function findVisiblePhoto(db, { photoId, user, now }) {
  return queryRow(
    db,
    sql`
      SELECT id FROM photos
      WHERE id = ${photoId} AND uploaded_at IS NOT NULL AND (
        owner_id = ${user.id}
        OR EXISTS (
          SELECT FROM site_photos
          JOIN sites ON sites.id = site_photos.site_id
          WHERE site_photos.photo_id = photos.id AND sites.company_id = ${user.companyId})
        OR EXISTS (
          SELECT FROM site_photos
          JOIN dispatches ON dispatches.site_id = site_photos.site_id
          JOIN signature_events AS events
            ON (events.sphere_id, events.id) = (dispatches.sphere_id, dispatches.event_id)
          WHERE site_photos.photo_id = photos.id
            AND events.equipment -> 'photoIds' ? photos.id::text
            AND dispatches.sphere_id = ${user.sphereId}
            AND (
              dispatches.company_id = ${user.companyId}
              OR (${user.role} = 'hub_electrician'
                AND is_open(get_effective_state(dispatches.state, dispatches.expires_at, ${now})))))
      )`,
  );
}
