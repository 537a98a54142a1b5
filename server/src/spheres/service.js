import { runTransaction } from '../database/pool.js';
import { cancelSphereOffers } from '../dispatches/cancellation.js';
import { createInvalidRequestError, requireRecord } from '../errors.js';
import * as queries from './queries.js';

export async function getSphere(db, sphereId) {
  return requireRecord(
    await queries.findSphere(db, sphereId),
    `Sphere ${sphereId}`,
  );
}

export async function createSphere(
  { pool },
  { name, timeZone, defaultRateCents },
) {
  const zone = await queries.findTimeZone(pool, timeZone);
  if (!zone) {
    throw createInvalidRequestError([
      {
        path: 'timeZone',
        problem: `must be an IANA name such as America/Chicago, received "${timeZone}"`,
      },
    ]);
  }
  return queries.insertSphere(pool, {
    name,
    timeZone: zone.name,
    defaultRateCents,
  });
}

export function suspendSphere({ pool, clock }, sphereId) {
  return runTransaction(pool, async db => {
    const sphere = await queries.updateSphereStatus(db, sphereId, 'suspended');
    requireRecord(sphere, `Sphere ${sphereId}`);
    await cancelSphereOffers({ db, now: clock.now() }, sphereId);
    return sphere;
  });
}

export async function activateSphere({ pool }, sphereId) {
  const sphere = await queries.updateSphereStatus(pool, sphereId, 'active');
  return requireRecord(sphere, `Sphere ${sphereId}`);
}
