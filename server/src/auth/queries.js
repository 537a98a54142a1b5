import { queryRow, sql } from '../database/sql.js';

export function findCredentials(db, email) {
  return queryRow(
    db,
    sql`
      SELECT users.id AS user_id, users.password_hash, spheres.status AS sphere_status
      FROM users
      JOIN companies ON companies.id = users.company_id
      JOIN spheres ON spheres.id = companies.sphere_id
      WHERE users.email = ${email} AND users.deactivated_at IS NULL`,
  );
}

/** Returns undefined when the user was deactivated or `passwordHash` replaced since it was read. */
export function insertSession(db, { userId, passwordHash }) {
  return queryRow(
    db,
    sql`
      INSERT INTO sessions (user_id)
      SELECT id FROM users
      WHERE id = ${userId} AND password_hash = ${passwordHash} AND deactivated_at IS NULL
      FOR SHARE
      RETURNING id`,
  );
}

export async function insertTokenPair(db, pair) {
  await db.query(sql`
    INSERT INTO token_pairs
      (session_id, access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at)
    VALUES (
      ${pair.sessionId},
      ${pair.accessTokenHash}, ${pair.accessExpiresAt},
      ${pair.refreshTokenHash}, ${pair.refreshExpiresAt})`);
}

export function findUserByAccessToken(db, tokenHash, now) {
  return queryRow(
    db,
    sql`
      SELECT users.id, users.role, users.company_id, companies.trade, companies.sphere_id,
        spheres.status AS sphere_status, token_pairs.session_id
      FROM token_pairs
      JOIN sessions ON sessions.id = token_pairs.session_id
      JOIN users ON users.id = sessions.user_id
      JOIN companies ON companies.id = users.company_id
      JOIN spheres ON spheres.id = companies.sphere_id
      WHERE token_pairs.access_token_hash = ${tokenHash}
        AND token_pairs.access_expires_at > ${now}
        AND users.deactivated_at IS NULL`,
  );
}

/** Locks the token's session, so a concurrent sign-out cannot delete it during the refresh. */
export function lockRefreshToken(db, tokenHash, now) {
  return queryRow(
    db,
    sql`
      SELECT token_pairs.id, token_pairs.session_id, sessions.user_id,
        spheres.status AS sphere_status
      FROM token_pairs
      JOIN sessions ON sessions.id = token_pairs.session_id
      JOIN users ON users.id = sessions.user_id
      JOIN companies ON companies.id = users.company_id
      JOIN spheres ON spheres.id = companies.sphere_id
      WHERE token_pairs.refresh_token_hash = ${tokenHash}
        AND token_pairs.refresh_expires_at > ${now}
        AND users.deactivated_at IS NULL
      FOR UPDATE OF sessions`,
  );
}

export async function deleteOlderTokenPairs(db, { id, sessionId }) {
  await db.query(
    sql`DELETE FROM token_pairs WHERE session_id = ${sessionId} AND id < ${id}`,
  );
}

export function deleteSessionByAccessToken(db, tokenHash) {
  return queryRow(
    db,
    sql`
      DELETE FROM sessions
      WHERE id = (SELECT session_id FROM token_pairs WHERE access_token_hash = ${tokenHash})
      RETURNING id`,
  );
}

export async function deleteUserSessions(db, userId) {
  await db.query(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export async function deleteExpiredTokens(db, now) {
  await db.query(
    sql`DELETE FROM token_pairs WHERE refresh_expires_at <= ${now}`,
  );
  await db.query(sql`
    DELETE FROM sessions
    WHERE NOT EXISTS (SELECT FROM token_pairs WHERE session_id = sessions.id)`);
}
