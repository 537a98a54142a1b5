import { queryRow, sql } from '../database/sql.js';

export function updatePushTokenHash(db, sessionId, tokenHash) {
  return queryRow(
    db,
    sql`UPDATE sessions SET push_token_hash = ${tokenHash} WHERE id = ${sessionId} RETURNING id`,
  );
}

/** Returns the keys by which a notification's `recipient` can address the token's holder. */
export function findPushIdentity(db, tokenHash) {
  return queryRow(
    db,
    sql`
      SELECT encode(push_token_hash, 'hex') AS token_hash, user_id, company_id, sphere_id
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      JOIN companies ON companies.id = users.company_id
      WHERE push_token_hash = ${tokenHash}`,
  );
}

/** Returns a message for each unexpired offer, or undefined for a revoked token or deactivated user. */
export function findReplay(db, { tokenHash }, now) {
  return queryRow(
    db,
    sql`
      SELECT spheres.status AS sphere_status,
        ARRAY(
          SELECT build_push_message('offered', dispatches.id) FROM dispatches
          WHERE dispatches.sphere_id = spheres.id AND dispatches.company_id = companies.id
            AND state = 'offered' AND expires_at > ${now}
          ORDER BY offered_at) AS messages
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      JOIN companies ON companies.id = users.company_id
      JOIN spheres ON spheres.id = companies.sphere_id
      WHERE push_token_hash = decode(${tokenHash}, 'hex') AND deactivated_at IS NULL`,
  );
}
