import { queryRow, queryRows, sql } from '../database/sql.js';

export function findUser(db, userId) {
  return queryRow(
    db,
    sql`
      SELECT users.id, users.email, users.display_name, users.phone, users.role,
        NULLIF(companies.trade, 'electrical') AS trade,
        users.company_id, companies.name AS company_name,
        companies.sphere_id, spheres.name AS sphere_name,
        users.photo_id, '/photos/' || users.photo_id AS photo_url
      FROM users
      JOIN companies ON companies.id = users.company_id
      JOIN spheres ON spheres.id = companies.sphere_id
      WHERE users.id = ${userId}`,
  );
}

export function findUserByEmail(db, email) {
  return queryRow(
    db,
    sql`
      SELECT id, company_id, email, display_name, role, deactivated_at
      FROM users WHERE email = ${email}`,
  );
}

/** Returns undefined when a user with the same email exists. */
export function insertUser(db, user) {
  return queryRow(
    db,
    sql`
      INSERT INTO users (company_id, email, display_name, role, password_hash, created_at)
      VALUES (
        ${user.companyId}, ${user.email}, ${user.displayName}, ${user.role},
        ${user.passwordHash}, ${user.now})
      ON CONFLICT (email) DO NOTHING
      RETURNING id`,
  );
}

export function updatePasswordHash(db, userId, passwordHash) {
  return queryRow(
    db,
    sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId} RETURNING id`,
  );
}

/** An undefined field keeps its value; a null `phone` or `photoId` is cleared. */
export async function updateUserProfile(
  db,
  userId,
  { displayName, phone, photoId },
) {
  await db.query(sql`
    UPDATE users SET
      display_name = COALESCE(${displayName}, display_name),
      phone = CASE WHEN ${phone === undefined} THEN phone ELSE ${phone} END,
      photo_id = CASE WHEN ${photoId === undefined} THEN photo_id ELSE ${photoId} END
    WHERE id = ${userId}`);
}

export function findSphereUsers(db, sphereId) {
  return queryRows(
    db,
    sql`
      SELECT users.id, email, display_name, phone, role, companies.name AS company_name,
        deactivated_at
      FROM users
      JOIN companies ON companies.id = users.company_id
      WHERE sphere_id = ${sphereId}
      ORDER BY lower(companies.name), lower(display_name)`,
  );
}

export function updateDeactivatedAt(db, userId, deactivatedAt) {
  return queryRow(
    db,
    sql`
      UPDATE users SET deactivated_at = ${deactivatedAt} WHERE id = ${userId}
      RETURNING id, email, display_name, deactivated_at`,
  );
}

/** Delays a deactivation until the transaction ends. Returns undefined when one came first. */
export function lockActiveUser(db, userId) {
  return queryRow(
    db,
    sql`SELECT id FROM users WHERE id = ${userId} AND deactivated_at IS NULL FOR SHARE`,
  );
}
