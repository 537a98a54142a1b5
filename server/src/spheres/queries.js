import { queryRow, queryRows, sql } from '../database/sql.js';

/** PostgreSQL assigns earnings to months, so its own list decides which zones are valid. */
export function findTimeZone(db, name) {
  return queryRow(
    db,
    sql`SELECT name FROM pg_timezone_names WHERE lower(name) = lower(${name})`,
  );
}

export function insertSphere(db, { name, timeZone, defaultRateCents }) {
  return queryRow(
    db,
    sql`
      INSERT INTO spheres (name, time_zone, default_rate_cents)
      VALUES (${name}, ${timeZone}, ${defaultRateCents})
      RETURNING id, name, status, time_zone, default_rate_cents`,
  );
}

export function findSphere(db, sphereId) {
  return queryRow(
    db,
    sql`SELECT id, name, status, time_zone, default_rate_cents FROM spheres WHERE id = ${sphereId}`,
  );
}

export function findSpheres(db) {
  return queryRows(
    db,
    sql`SELECT id, name, status, time_zone, default_rate_cents FROM spheres ORDER BY name`,
  );
}

export function updateSphereStatus(db, sphereId, status) {
  return queryRow(
    db,
    sql`
      UPDATE spheres SET status = ${status} WHERE id = ${sphereId}
      RETURNING id, name, status, time_zone, default_rate_cents`,
  );
}

/**
 * Serializes routing within a sphere. A transaction that can create an offer takes this lock
 * before it locks any dispatch; the opposite order deadlocks.
 */
export function lockSphere(db, sphereId) {
  return queryRow(
    db,
    sql`SELECT status FROM spheres WHERE id = ${sphereId} FOR NO KEY UPDATE`,
  );
}
