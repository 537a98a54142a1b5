import { queryRow, sql } from '../database/sql.js';

/** Returns false when the key exists. A concurrent duplicate waits here for the first transaction. */
export async function insertIdempotencyKey(
  db,
  { userId, key, requestHash, now },
) {
  const { rowCount } = await db.query(sql`
    INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
    VALUES (${userId}, ${key}, ${requestHash}, ${now})
    ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

/** Stores the unused `keys` with a hash that matches no request, so that a late request is refused. */
export async function revokeIdempotencyKeys(db, { userId, keys, now }) {
  await db.query(sql`
    INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
    SELECT ${userId}, unnest(${keys}::uuid[]), '', ${now}
    ON CONFLICT DO NOTHING`);
}

export function findIdempotencyKey(db, { userId, key }) {
  return queryRow(
    db,
    sql`
      SELECT request_hash, response_body FROM idempotency_keys
      WHERE user_id = ${userId} AND key = ${key}`,
  );
}

export async function updateResponseBody(db, { userId, key, responseBody }) {
  await db.query(sql`
    UPDATE idempotency_keys SET response_body = ${JSON.stringify(responseBody)}
    WHERE user_id = ${userId} AND key = ${key}`);
}

export async function deleteIdempotencyKeysBefore(db, cutoff) {
  await db.query(
    sql`DELETE FROM idempotency_keys WHERE created_at < ${cutoff}`,
  );
}
