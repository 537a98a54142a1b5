import { ApiError, requireRecord } from '../errors.js';
import { markEventUnassigned } from '../events/queries.js';
import { offerToNextCompany } from '../routing/service.js';
import {
  markDispatchCancelled,
  markSphereOffersCancelled,
  markUnstaffedDispatchesCancelled,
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

/**
 * Cancels a company's open dispatches that no active technician can act on, and offers their
 * events again. The caller holds the sphere's lock.
 */
export async function rerouteUnstaffedDispatches({ db, now }, companyId) {
  const jobCounts = { reroutedJobCount: 0, unassignedJobCount: 0 };
  const dispatches = await markUnstaffedDispatchesCancelled(db, companyId, now);
  for (const dispatch of dispatches) {
    if (await offerToNextCompany({ db, now }, dispatch)) {
      jobCounts.reroutedJobCount += 1;
    } else {
      jobCounts.unassignedJobCount += 1;
    }
  }
  return jobCounts;
}
