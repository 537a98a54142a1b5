import * as v from 'valibot';
import { countCircuits, listSlots } from './circuits';
import { getFirstIncompleteStepIndex, STEP_INDEXES } from './installSteps';
import {
  EMPTY_SITE_DETAILS,
  siteDetailsSchema,
  toSiteDetails,
} from './siteDetails';

const DRAFT_DEFAULTS = {
  // The form values of step 1, which can be invalid.
  details: EMPTY_SITE_DETAILS,
  // In the API's shape, and always valid.
  panels: [],
  // The `{ id, takenAt }` of each photo that no confirmed save refers to yet.
  photos: [],
  // The open sheet, while it has unsaved input.
  editor: null,
  // The server version that the draft was copied from, and the latest one that it includes.
  sourceVersion: 0,
  baseVersion: 0,
  // Whether `details` or `panels` have changes that the server has not confirmed.
  hasEdits: false,
  stepIndex: STEP_INDEXES.site,
  isAcknowledged: false,
  isHandoffRequested: false,
  isHandedOff: false,
};

function isSameJson(first, second) {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

export function createEmptyDraft(siteId, panelId) {
  return {
    ...DRAFT_DEFAULTS,
    id: siteId,
    panels: [{ id: panelId, name: 'Main panel', mainAmps: 200, slots: [] }],
  };
}

function createDraftFromSite(site) {
  return {
    ...DRAFT_DEFAULTS,
    id: site.id,
    details: toSiteDetails(site),
    panels: site.panels,
    sourceVersion: site.version,
    baseVersion: site.version,
    stepIndex: getFirstIncompleteStepIndex(countCircuits(site.panels)),
    isHandedOff: site.state === 'handed_off',
  };
}

/** Returns whether `draft` holds anything that exists only on this phone. */
export function hasLocalInput(draft) {
  return Boolean(draft?.hasEdits || draft?.editor);
}

/** Returns the draft to edit. A newer `site` replaces a `storedDraft` with no local input. */
export function resolveDraft(storedDraft, site) {
  if (!storedDraft) {
    return site && createDraftFromSite(site);
  }
  const isStale =
    site?.version > storedDraft.baseVersion && !hasLocalInput(storedDraft);
  return isStale
    ? { ...createDraftFromSite(site), stepIndex: storedDraft.stepIndex }
    : storedDraft;
}

/** Applies `changes`, which are `details` or `panels`. Equal values do not count as an edit. */
export function editDraft(draft, changes) {
  const isUnchanged = Object.entries(changes).every(([name, value]) =>
    isSameJson(draft[name], value),
  );
  return isUnchanged
    ? draft
    : { ...draft, ...changes, hasEdits: true, isHandoffRequested: false };
}

/** Returns the body of `PUT /sites/:id`, or null while `details` are invalid. */
export function toSiteInput({ details, panels, baseVersion }) {
  const { success, output } = v.safeParse(siteDetailsSchema, details);
  return success ? { baseVersion, ...output, panels } : null;
}

/** Returns whether `siteInput`, from `toSiteInput`, has the current content of `draft`. */
export function matchesSiteInput(draft, siteInput) {
  const { baseVersion } = siteInput;
  return isSameJson(toSiteInput({ ...draft, baseVersion }), siteInput);
}

/** Returns the unconfirmed photos that equipment still refers to. */
export function listPhotosToUpload({ panels, photos }) {
  const photoIds = listSlots(panels).flatMap(
    slot => slot.equipment?.photoIds ?? [],
  );
  return photos.filter(photo => photoIds.includes(photo.id));
}
