import { queryRow, queryRows, sql } from '../database/sql.js';

export function insertApiKey(db, { sphereId, keyHash, now }) {
  return queryRow(
    db,
    sql`
      INSERT INTO api_keys (sphere_id, key_hash, created_at) VALUES (${sphereId}, ${keyHash}, ${now})
      RETURNING id, sphere_id, created_at`,
  );
}

export function findValidApiKey(db, keyHash) {
  return queryRow(
    db,
    sql`SELECT sphere_id FROM api_keys WHERE key_hash = ${keyHash} AND revoked_at IS NULL`,
  );
}

export function findSphereApiKeys(db, sphereId) {
  return queryRows(
    db,
    sql`
      SELECT id, created_at, revoked_at FROM api_keys
      WHERE sphere_id = ${sphereId} ORDER BY created_at`,
  );
}

export function markApiKeyRevoked(db, apiKeyId, now) {
  return queryRow(
    db,
    sql`
      UPDATE api_keys SET revoked_at = COALESCE(revoked_at, ${now}) WHERE id = ${apiKeyId}
      RETURNING id, created_at, revoked_at`,
  );
}
