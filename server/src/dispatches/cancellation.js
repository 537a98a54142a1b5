import { ApiError, requireRecord } from '../errors.js';
import { markEventUnassigned } from '../events/queries.js';
import {
  markDispatchCancelled,
  markSphereOffersCancelled,
} from './lifecycle-queries.js';
import { findDispatch } from './queries.js';

/** Cancels an open dispatch. Its event is not offered again. */
export async function cancelDispatch({ pool, clock }, dispatchId) {
  if (await markDispatchCancelled(pool, dispatchId, clock.now())) {
    return;
  }
  const dispatch = await findDispatch(pool, dispatchId, clock.now());
  requireRecord(dispatch, `Dispatch ${dispatchId}`);
  throw new ApiError(
    'invalid_transition',
    `Dispatch ${dispatchId} is already ${dispatch.state}`,
  );
}

/** Cancels a suspended sphere's offers and leaves their events for the administrator. */
export async function cancelSphereOffers({ db, now }, sphereId) {
  for (const offer of await markSphereOffersCancelled(db, sphereId, now)) {
    await markEventUnassigned(db, offer, 'sphere_suspended');
  }
}
