import { isDeepStrictEqual } from 'node:util';
import { min } from 'date-fns/min';
import * as v from 'valibot';
import {
  ApiError,
  createInvalidRequestError,
  createNotFoundError,
  requireRecord,
} from '../errors.js';
import { revokeIdempotencyKeys } from '../idempotency/queries.js';
import { reservePhotoIds } from '../photos/service.js';
import { lockSphere } from '../spheres/queries.js';
import * as queries from './queries.js';
import {
  assertNothingRemoved,
  assertPanelsValid,
  assertReadyForHandoff,
  getMappingState,
} from './rules.js';
import { siteContentSchema } from './schemas.js';

/** Returns a site, or undefined for an unused ID. Another company's is a 404. */
async function findCompanySite(db, user, siteId) {
  const site = await queries.findSite(db, siteId);
  if (site && site.companyId !== user.companyId) {
    throw createNotFoundError(`Site ${siteId}`);
  }
  return site;
}

export async function getSite(db, user, siteId) {
  return requireRecord(
    await findCompanySite(db, user, siteId),
    `Site ${siteId}`,
  );
}

export async function lockExistingSite(db, user, siteId) {
  await queries.lockSiteId(db, siteId);
  return getSite(db, user, siteId);
}

/** Returns only the editable fields of `site`, with slots in stored order. */
function getComparableContent(site) {
  const content = v.parse(siteContentSchema, site);
  for (const panel of content.panels) {
    panel.slots.sort((first, second) => first.slotNumber - second.slotNumber);
  }
  return content;
}

async function assertUnchangedByOthers(db, user, siteId, baseVersion) {
  const version = await queries.findLatestVersionByOthers(db, siteId, user.id);
  if (version > baseVersion) {
    throw new ApiError(
      'site_changed',
      `Another user saved version ${version} after baseVersion ${baseVersion}`,
    );
  }
}

async function replacePanels(db, siteId, panels) {
  await queries.deletePanels(db, siteId);
  if ((await queries.insertPanels(db, siteId, panels)) < panels.length) {
    throw createInvalidRequestError([
      { path: 'panels', problem: 'a panel ID is already in use' },
    ]);
  }
  const slots = panels.flatMap(panel =>
    panel.slots.map(slot => ({ ...slot, panelId: panel.id })),
  );
  if ((await queries.insertSlots(db, slots)) < slots.length) {
    throw createInvalidRequestError([
      { path: 'panels', problem: 'a slot ID is already in use' },
    ]);
  }
}

async function linkNewPhotos(db, user, siteId, panels) {
  const linkedPhotoIds = new Set(await queries.findSitePhotoIds(db, siteId));
  const photoIds = panels
    .flatMap(panel => panel.slots)
    .flatMap(slot => slot.equipment?.photoIds ?? [])
    .filter(photoId => !linkedPhotoIds.has(photoId));
  await reservePhotoIds(db, { photoIds, userId: user.id, path: 'panels' });
  await queries.insertSitePhotos(db, siteId, photoIds);
}

/** Creates or replaces a whole site. After handoff, it stores the earlier state as a revision. */
export async function saveSite(
  { db, now },
  user,
  siteId,
  { baseVersion, replacedKeys = [], ...content },
) {
  // Precedes the site's lock, which a replaced request in progress takes while it holds its key.
  await revokeIdempotencyKeys(db, { userId: user.id, keys: replacedKeys, now });
  await queries.lockSiteId(db, siteId);
  const previousSite = await findCompanySite(db, user, siteId);
  assertPanelsValid(content.panels);

  if (previousSite) {
    if (
      isDeepStrictEqual(
        getComparableContent(previousSite),
        getComparableContent(content),
      )
    ) {
      return previousSite;
    }
    await assertUnchangedByOthers(db, user, siteId, baseVersion);
  }

  const handedOffAt = previousSite?.handedOffAt;
  if (handedOffAt) {
    assertNothingRemoved(previousSite.panels, content.panels);
    assertReadyForHandoff(content.panels);
    await queries.insertRevision(db, { previousSite, user, now });
  }

  const state = handedOffAt ? 'handed_off' : getMappingState(content.panels);
  await queries.upsertSite(db, {
    site: { ...content, id: siteId, state, handedOffAt },
    user,
    now,
  });
  await replacePanels(db, siteId, content.panels);
  await linkNewPhotos(db, user, siteId, content.panels);
  return queries.findSite(db, siteId);
}

export async function handOffSite({ db, now }, user, siteId, { occurredAt }) {
  const site = await lockExistingSite(db, user, siteId);
  if (site.state === 'handed_off') {
    return site;
  }
  assertReadyForHandoff(site.panels);
  await queries.upsertSite(db, {
    site: { ...site, state: 'handed_off', handedOffAt: min([occurredAt, now]) },
    user,
    now,
  });
  return queries.findSite(db, siteId);
}

/** Deletes a draft site and returns its last state. */
export async function deleteSite({ db }, user, siteId) {
  // No dispatch can be created for the site while this transaction holds the sphere's lock.
  await lockSphere(db, user.sphereId);
  const site = await lockExistingSite(db, user, siteId);
  if (site.state !== 'draft') {
    throw new ApiError(
      'deletion_not_allowed',
      `Site ${siteId} is ${site.state}; only a draft can be deleted`,
    );
  }
  if (!(await queries.deleteUndispatchedSite(db, siteId))) {
    throw new ApiError('deletion_not_allowed', `Site ${siteId} has a dispatch`);
  }
  return site;
}
