import * as argon2 from '@node-rs/argon2';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { runTransaction } from '../database/pool.js';
import { ApiError } from '../errors.js';
import { markInvitationUsed } from '../invitations/queries.js';
import { lockValidInvitation } from '../invitations/service.js';
import { computeSha256, generateToken } from '../secrets.js';
import { assertSphereActive } from '../spheres/status.js';
import { findUser, insertUser, updatePasswordHash } from '../users/queries.js';
import * as queries from './queries.js';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const REFRESH_TOKEN_LIFETIME_DAYS = 60;

function createInvalidCredentialsError() {
  return new ApiError(
    'invalid_credentials',
    'The email or password is incorrect',
  );
}

async function issueTokens({ db, now }, { sessionId, userId }) {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await queries.insertTokenPair(db, {
    sessionId,
    accessTokenHash: computeSha256(accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES),
    refreshTokenHash: computeSha256(refreshToken),
    refreshExpiresAt: addDays(now, REFRESH_TOKEN_LIFETIME_DAYS),
  });
  return { accessToken, refreshToken, user: await findUser(db, userId) };
}

async function startSession(transaction, { userId, passwordHash }) {
  const session = await queries.insertSession(transaction.db, {
    userId,
    passwordHash,
  });
  if (!session) {
    throw createInvalidCredentialsError();
  }
  return issueTokens(transaction, { sessionId: session.id, userId });
}

export async function verifyInvitation({ pool, clock }, { email, code }) {
  await lockValidInvitation({ db: pool, now: clock.now() }, { email, code });
}

/** Creates the invited account, or resets the password when `code` is a reset code. */
export function redeemInvitation({ pool, clock }, { email, code, password }) {
  return runTransaction(pool, async db => {
    const now = clock.now();
    const invitation = await lockValidInvitation({ db, now }, { email, code });
    await markInvitationUsed(db, invitation.id, now);

    const passwordHash = await argon2.hash(password);
    const user = invitation.userId
      ? await updatePasswordHash(db, invitation.userId, passwordHash)
      : await insertUser(db, { ...invitation, passwordHash, now });
    if (!user) {
      throw new ApiError(
        'invitation_invalid',
        'An account with this email exists',
      );
    }
    await queries.deleteUserSessions(db, user.id);
    return startSession({ db, now }, { userId: user.id, passwordHash });
  });
}

export async function logIn({ pool, clock }, { email, password }) {
  const credentials = await queries.findCredentials(pool, email);
  if (!credentials) {
    // Hashing takes as long as verifying, so response time does not reveal which accounts exist.
    await argon2.hash(password);
    throw createInvalidCredentialsError();
  }
  if (!(await argon2.verify(credentials.passwordHash, password))) {
    throw createInvalidCredentialsError();
  }
  assertSphereActive(credentials.sphereStatus);
  return runTransaction(pool, db =>
    startSession({ db, now: clock.now() }, credentials),
  );
}

/** `refreshToken` stays valid until a newer one is used, so a lost response signs nobody out. */
export function refreshSession({ pool, clock }, refreshToken) {
  return runTransaction(pool, async db => {
    const now = clock.now();
    const pair = await queries.lockRefreshToken(
      db,
      computeSha256(refreshToken),
      now,
    );
    if (!pair) {
      throw new ApiError(
        'unauthenticated',
        'The refresh token is invalid or expired',
      );
    }
    assertSphereActive(pair.sphereStatus);
    await queries.deleteOlderTokenPairs(db, pair);
    return issueTokens({ db, now }, pair);
  });
}

/** Accepts an expired `accessToken` and a suspended sphere, so that sign-out always revokes. */
export async function logOut({ pool }, accessToken) {
  if (
    !(await queries.deleteSessionByAccessToken(
      pool,
      computeSha256(accessToken),
    ))
  ) {
    throw new ApiError('unauthenticated', 'The access token is invalid');
  }
}

/** Returns `{ id, role, trade, companyId, sphereId, sessionId }` of an active user in an active sphere. */
export async function authenticateUser({ pool, clock }, accessToken) {
  const user = await queries.findUserByAccessToken(
    pool,
    computeSha256(accessToken),
    clock.now(),
  );
  if (!user) {
    throw new ApiError(
      'unauthenticated',
      'The access token is invalid or expired',
    );
  }
  assertSphereActive(user.sphereStatus);
  return user;
}

export function pruneExpiredTokens({ pool, clock }) {
  return queries.deleteExpiredTokens(pool, clock.now());
}
