import { getDispatch } from '../dispatches/service.js';
import {
  advanceDispatch,
  lockActionableDispatch,
} from '../dispatches/transitions.js';
import {
  findDispatchEarning,
  insertPendingEarning,
} from '../earnings/queries.js';
import { createInvalidRequestError } from '../errors.js';
import { reservePhotoIds } from '../photos/service.js';
import { findDispatchOutcome, insertOutcome } from './queries.js';

async function completeDispatch({ db, now }, user, dispatch, outcome) {
  const submittedAt = await advanceDispatch({ db, now }, user, dispatch, {
    action: 'complete',
    occurredAt: outcome.occurredAt,
  });
  await reservePhotoIds(db, {
    photoIds: outcome.photoIds,
    userId: user.id,
    path: 'photoIds',
  });
  if (!(await insertOutcome(db, { ...outcome, submittedAt }))) {
    throw createInvalidRequestError([
      { path: 'id', problem: 'is used by another outcome' },
    ]);
  }
  await insertPendingEarning(db, dispatch.id, now);
}

/** Completes an on-site dispatch and creates its earning. A repeated `outcome.id` creates nothing. */
export async function submitOutcome(transaction, user, outcome) {
  const dispatch = await lockActionableDispatch(
    transaction,
    user,
    outcome.dispatchId,
  );
  const storedOutcome = await findDispatchOutcome(transaction.db, dispatch.id);
  if (storedOutcome?.id !== outcome.id) {
    await completeDispatch(transaction, user, dispatch, outcome);
  }
  return {
    dispatch: await getDispatch(transaction, user, dispatch.id),
    earning: await findDispatchEarning(transaction.db, dispatch.id),
  };
}
