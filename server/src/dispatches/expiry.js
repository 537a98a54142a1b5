import { runTransaction } from '../database/pool.js';
import { offerToNextCompany } from '../routing/service.js';
import { lockSphere } from '../spheres/queries.js';
import {
  findSpheresWithOverdueOffers,
  markOverdueOffersExpired,
} from './lifecycle-queries.js';

/** Expires each overdue offer and, in the same transaction, offers its event to the next company. */
export async function expireOffers({ pool, clock }) {
  for (const { sphereId } of await findSpheresWithOverdueOffers(
    pool,
    clock.now(),
  )) {
    await runTransaction(pool, async db => {
      await lockSphere(db, sphereId);
      for (const offer of await markOverdueOffersExpired(
        db,
        sphereId,
        clock.now(),
      )) {
        await offerToNextCompany({ db, now: clock.now() }, offer);
      }
    });
  }
}
