import { ApiError, requireRecord } from '../errors.js';
import { computeSha256, generateToken } from '../secrets.js';
import { findValidApiKey, insertApiKey, markApiKeyRevoked } from './queries.js';

/** Returns the record with the plain `key`, of which only a hash is stored. */
export async function createApiKey({ pool, clock }, sphereId) {
  const key = `inrush_${generateToken()}`;
  const apiKey = await insertApiKey(pool, {
    sphereId,
    keyHash: computeSha256(key),
    now: clock.now(),
  });
  return { ...apiKey, key };
}

export async function revokeApiKey({ pool, clock }, apiKeyId) {
  const apiKey = await markApiKeyRevoked(pool, apiKeyId, clock.now());
  return requireRecord(apiKey, `API key ${apiKeyId}`);
}

/** Returns the ID of the sphere that `key` belongs to. */
export async function authenticateApiKey({ pool }, key) {
  const apiKey = await findValidApiKey(pool, computeSha256(key));
  if (!apiKey) {
    throw new ApiError('unauthenticated', 'The API key is invalid or revoked');
  }
  return apiKey.sphereId;
}
