import { addDays } from 'date-fns/addDays';
import { getCompany } from '../companies/service.js';
import { runTransaction } from '../database/pool.js';
import {
  ApiError,
  createInvalidRequestError,
  requireRecord,
} from '../errors.js';
import { assertSphereActive } from '../spheres/status.js';
import { findUserByEmail } from '../users/queries.js';
import { generateInvitationCode, hashInvitationCode } from './codes.js';
import * as queries from './queries.js';

const CODE_LIFETIME_DAYS = 7;

/**
 * Stores a new code for `email`, revokes its earlier ones, and returns the invitation with the
 * plain `code`. With `userId`, the code resets that user's password.
 */
export function issueCode(
  { pool, clock },
  { companyId, userId, email, displayName, role },
) {
  return runTransaction(pool, async db => {
    const now = clock.now();
    const code = generateInvitationCode();
    await queries.revokeUnusedInvitations(db, email, now);
    const invitation = await queries.insertInvitation(db, {
      companyId,
      userId,
      email,
      displayName,
      role,
      codeHash: hashInvitationCode(code),
      expiresAt: addDays(now, CODE_LIFETIME_DAYS),
    });
    return { ...invitation, code };
  });
}

export async function createInvitation(
  dependencies,
  { companyId, email, displayName, role },
) {
  const company = await getCompany(dependencies.pool, companyId);
  const expectedRole =
    company.trade === 'electrical' ? 'hub_electrician' : 'technician';
  if (role !== expectedRole) {
    throw createInvalidRequestError([
      {
        path: 'role',
        problem: `must be ${expectedRole} when the company's trade is ${company.trade}`,
      },
    ]);
  }
  if (await findUserByEmail(dependencies.pool, email)) {
    throw createInvalidRequestError([
      { path: 'email', problem: `${email} already has an account` },
    ]);
  }
  return issueCode(dependencies, { companyId, email, displayName, role });
}

/** One error covers every cause, so a response does not reveal which addresses are invited. */
export async function lockValidInvitation({ db, now }, { email, code }) {
  const codeHash = hashInvitationCode(code);
  const invitation = await queries.lockInvitationByCode(db, {
    email,
    codeHash,
    now,
  });
  if (!invitation) {
    throw new ApiError(
      'invitation_invalid',
      'The code is unknown for this email, expired or used',
    );
  }
  assertSphereActive(invitation.sphereStatus);
  return invitation;
}

export async function revokeInvitation({ pool, clock }, invitationId) {
  const invitation = await queries.markInvitationRevoked(
    pool,
    invitationId,
    clock.now(),
  );
  return requireRecord(invitation, `Unused invitation ${invitationId}`);
}
