import { deleteUserSessions } from '../auth/queries.js';
import { lockCompanySphere } from '../companies/service.js';
import { runTransaction } from '../database/pool.js';
import { rerouteUnstaffedDispatches } from '../dispatches/cancellation.js';
import { createInvalidRequestError, requireRecord } from '../errors.js';
import { revokeUnusedInvitations } from '../invitations/queries.js';
import { issueCode } from '../invitations/service.js';
import { findUserByEmail, updateDeactivatedAt } from './queries.js';

async function getUserByEmail(db, email) {
  return requireRecord(await findUserByEmail(db, email), `User ${email}`);
}

/** Revokes a user's tokens and reset codes, and reroutes the dispatches that depended on them. */
export function deactivateUser({ pool, clock }, email) {
  return runTransaction(pool, async db => {
    const { id, companyId, deactivatedAt } = await getUserByEmail(db, email);
    // Every transaction locks in this order: sphere, invitation, user, dispatch.
    await lockCompanySphere(db, companyId);
    await revokeUnusedInvitations(db, email, clock.now());
    const user = await updateDeactivatedAt(
      db,
      id,
      deactivatedAt ?? clock.now(),
    );
    await deleteUserSessions(db, id);
    const jobCounts = await rerouteUnstaffedDispatches(
      { db, now: clock.now() },
      companyId,
    );
    return { ...user, ...jobCounts };
  });
}

export async function activateUser({ pool }, email) {
  const { id } = await getUserByEmail(pool, email);
  return updateDeactivatedAt(pool, id, null);
}

/** The current password and tokens stay valid until the code is redeemed. */
export async function issueResetCode(dependencies, email) {
  const user = await getUserByEmail(dependencies.pool, email);
  if (user.deactivatedAt) {
    throw createInvalidRequestError([
      {
        path: 'email',
        problem: `${email} is deactivated; run "user activate" first`,
      },
    ]);
  }
  return issueCode(dependencies, { ...user, userId: user.id });
}
