import { runTransaction } from '../database/pool.js';
import { offerToNextCompany } from '../routing/service.js';
import { lockSphere } from '../spheres/queries.js';
import {
  findSpheresWithOverdueOffers,
  markOverdueOffersExpired,
} from './lifecycle-queries.js';

// Bounds how long the backlog after an outage holds the sphere's lock, which new events wait for.
export const EXPIRY_BATCH_SIZE = 20;

/** Returns the number of offers that it expired. */
function expireBatch({ pool, clock }, sphereId) {
  return runTransaction(pool, async db => {
    await lockSphere(db, sphereId);
    const now = clock.now();
    const offers = await markOverdueOffersExpired(db, {
      sphereId,
      now,
      limit: EXPIRY_BATCH_SIZE,
    });
    for (const offer of offers) {
      await offerToNextCompany({ db, now }, offer);
    }
    return offers.length;
  });
}

async function expireSphereOffers(dependencies, sphereId) {
  let expiredCount;
  do {
    expiredCount = await expireBatch(dependencies, sphereId);
  } while (expiredCount === EXPIRY_BATCH_SIZE);
}

/**
 * Expires each overdue offer and, in the same transaction, offers its event to the next company.
 * A failure in one sphere is thrown after the other spheres are done.
 */
export async function expireOffers(dependencies) {
  const { pool, clock } = dependencies;
  const spheres = await findSpheresWithOverdueOffers(pool, clock.now());
  const errors = [];
  for (const { sphereId } of spheres) {
    await expireSphereOffers(dependencies, sphereId).catch(error =>
      errors.push(error),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      errors.map(error => error.message).join('; '),
    );
  }
}
