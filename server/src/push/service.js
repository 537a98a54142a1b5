import { ApiError } from '../errors.js';
import { computeSha256, generateToken } from '../secrets.js';
import { updatePushTokenHash } from './queries.js';

/** Returns a new push token for a sign-in, and revokes the sign-in's earlier one. */
export async function issuePushToken({ pool }, sessionId) {
  const token = generateToken();
  if (!(await updatePushTokenHash(pool, sessionId, computeSha256(token)))) {
    throw new ApiError('unauthenticated', 'The sign-in was revoked');
  }
  return token;
}

export async function revokePushToken({ pool }, sessionId) {
  await updatePushTokenHash(pool, sessionId, null);
}
