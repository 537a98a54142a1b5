import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { getCompany, lockCompanySphere } from '../companies/service.js';
import { runTransaction } from '../database/pool.js';
import {
  ApiError,
  createInvalidRequestError,
  requireRecord,
} from '../errors.js';
import {
  clearUnassignedEvents,
  findEvent,
  markEventUnassigned,
} from '../events/queries.js';
import { lockSphere } from '../spheres/queries.js';
import { assertSphereActive } from '../spheres/status.js';
import { findNextCompany, insertOffer } from './queries.js';

const OFFER_LIFETIME_MINUTES = 15;
const COMPANY_SKIP_HOURS = 12;

async function createOffer({ db, now }, event, company) {
  const expiresAt = addMinutes(now, OFFER_LIFETIME_MINUTES);
  const offer = await insertOffer(db, { event, company, now, expiresAt });
  if (!offer) {
    throw new ApiError(
      'invalid_transition',
      `Slot ${event.slotId} already has an open dispatch`,
    );
  }
  await clearUnassignedEvents(db, event);
  return offer.id;
}

/**
 * Offers `event`, a `{ sphereId, eventId, siteId, slotId, trade }`, to the next company and
 * returns the dispatch's ID. Marks the event unassigned and returns null when there is none.
 */
export async function offerToNextCompany({ db, now }, event) {
  const sphere = await lockSphere(db, event.sphereId);
  if (sphere.status !== 'active') {
    await markEventUnassigned(db, event, 'sphere_suspended');
    return null;
  }
  const company = await findNextCompany(
    db,
    event,
    subHours(now, COMPANY_SKIP_HOURS),
  );
  if (!company) {
    await markEventUnassigned(db, event, 'no_company');
    return null;
  }
  return createOffer({ db, now }, event, company);
}

/** Offers an event to the company that the administrator chose, and returns the dispatch's ID. */
export function offerToCompany({ pool, clock }, { eventId, companyId }) {
  return runTransaction(pool, async db => {
    // Locking first keeps activeTechCount valid: a deactivation takes the same lock.
    const sphere = await lockCompanySphere(db, companyId);
    const company = await getCompany(db, companyId);
    if (company.trade === 'electrical' || company.activeTechCount === 0) {
      throw createInvalidRequestError([
        {
          path: 'company',
          problem: 'must be a partner company with an active technician',
        },
      ]);
    }
    assertSphereActive(sphere.status);
    const event = await findEvent(db, company.sphereId, eventId);
    requireRecord(event, `Event "${eventId}" in sphere ${company.sphereId}`);
    return createOffer({ db, now: clock.now() }, event, company);
  });
}
