import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { ApiError, requireRecord } from '../errors.js';
import { offerToNextCompany } from '../routing/service.js';
import { lockSphere } from '../spheres/queries.js';
import { lockActiveUser } from '../users/queries.js';
import {
  lockCompanyDispatch,
  updateDispatchProgress,
} from './lifecycle-queries.js';
import { getDispatch } from './service.js';

const TRANSITIONS = {
  accept: { from: 'offered', to: 'accepted' },
  decline: { from: 'offered', to: 'declined' },
  en_route: { from: 'accepted', to: 'en_route' },
  arrived: { from: 'en_route', to: 'on_site' },
  complete: { from: 'on_site', to: 'completed' },
};

const TIMESTAMP_KEYS_BY_STATE = {
  offered: 'offeredAt',
  accepted: 'acceptedAt',
  declined: 'declinedAt',
  en_route: 'enRouteAt',
  on_site: 'arrivedAt',
  completed: 'completedAt',
};

/** Locks a dispatch and returns it, unless it is cancelled, expired or another technician's. */
export async function lockActionableDispatch({ db, now }, user, dispatchId) {
  // Authentication ran before this transaction, so a deactivation can have committed since.
  if (!(await lockActiveUser(db, user.id))) {
    throw new ApiError('unauthenticated', `User ${user.id} is deactivated`);
  }
  const dispatch = await lockCompanyDispatch(db, {
    dispatchId,
    companyId: user.companyId,
    now,
  });
  requireRecord(dispatch, `Dispatch ${dispatchId}`);
  if (dispatch.state === 'cancelled') {
    throw new ApiError(
      'dispatch_cancelled',
      `Dispatch ${dispatchId} was cancelled`,
    );
  }
  if (dispatch.state === 'expired') {
    throw new ApiError('offer_expired', `Offer ${dispatchId} has expired`);
  }
  if (dispatch.technicianId && dispatch.technicianId !== user.id) {
    throw new ApiError(
      'offer_already_answered',
      `Another technician answered offer ${dispatchId}`,
    );
  }
  return dispatch;
}

/**
 * Applies `action` to a locked dispatch. Returns the recorded time, which is `occurredAt`
 * clamped between the dispatch's previous timestamp and now.
 */
export async function advanceDispatch(
  { db, now },
  user,
  dispatch,
  { action, occurredAt, reason },
) {
  const { from, to } = TRANSITIONS[action];
  if (dispatch.state !== from) {
    throw new ApiError(
      'invalid_transition',
      `Action ${action} requires state ${from}, but dispatch ${dispatch.id} is ${dispatch.state}`,
    );
  }
  // Unlike date-fns's clamp, this keeps the previous timestamp when it is later than `now`.
  const recordedAt = max([
    dispatch[TIMESTAMP_KEYS_BY_STATE[from]],
    min([occurredAt, now]),
  ]);
  await updateDispatchProgress(db, {
    ...dispatch,
    state: to,
    technicianId: user.id,
    declineReason: reason,
    [TIMESTAMP_KEYS_BY_STATE[to]]: recordedAt,
  });
  return recordedAt;
}

/** Applies a technician's transition and returns the dispatch. Repeating one changes nothing. */
export async function transitionDispatch(
  transaction,
  user,
  dispatchId,
  transition,
) {
  const isDecline = transition.action === 'decline';
  if (isDecline) {
    await lockSphere(transaction.db, user.sphereId);
  }
  const dispatch = await lockActionableDispatch(transaction, user, dispatchId);
  const targetState = TRANSITIONS[transition.action].to;
  const isRepeat = dispatch[TIMESTAMP_KEYS_BY_STATE[targetState]] !== null;

  if (!isRepeat) {
    await advanceDispatch(transaction, user, dispatch, transition);
    if (isDecline) {
      await offerToNextCompany(transaction, dispatch);
    }
  }
  return getDispatch(transaction, user, dispatchId);
}
