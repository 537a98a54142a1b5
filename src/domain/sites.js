import { countCircuits, getMappingState } from './circuits';
import { getFirstIncompleteStepIndex } from './installSteps';
import { containsEveryWord } from './search';
import { hasLocalInput, matchesSiteInput } from './siteDrafts';

const SITE_ENTRY_TYPES = ['site', 'handoff', 'siteDeletion'];

/** Returns whether an outbox entry or a rejection is a write to a site. */
export function isSiteWrite({ type }) {
  return SITE_ENTRY_TYPES.includes(type);
}

export function findLastEntry(entries, type) {
  return entries.findLast(entry => entry.type === type);
}

/** A site that is deleted and saved again restarts at version 1, so `updatedAt` must agree. */
export function isOlderSite(site, otherSite) {
  return (
    site.version < otherSite.version &&
    Date.parse(site.updatedAt) <= Date.parse(otherSite.updatedAt)
  );
}

// Below, `site` is the server's copy, `draft` the stored draft, and `entries` the site's outbox entries.

export function isSiteHandedOff({ site, draft, entries }) {
  return (
    site?.state === 'handed_off' ||
    Boolean(draft?.isHandedOff || findLastEntry(entries, 'handoff'))
  );
}

/** Returns whether the user must choose between their edits and a colleague's version. */
export function hasConflict({ draft, rejection }) {
  return rejection?.code === 'site_changed' && Boolean(draft?.hasEdits);
}

/** Returns whether the draft has edits that are neither confirmed nor in the outbox. */
export function hasUnqueuedEdits({ draft, entries }) {
  if (!draft) {
    return false;
  }
  const lastSave = findLastEntry(entries, 'site');
  return lastSave ? !matchesSiteInput(draft, lastSave.body) : draft.hasEdits;
}

/** Returns the site as it will be once its entries are confirmed, or undefined when it is unknown. */
export function applySiteEntries({ site, entries }) {
  const lastSave = findLastEntry(entries, 'site');
  if (!site && !lastSave) {
    return undefined;
  }
  return {
    revisionCount: 0,
    ...site,
    ...lastSave?.body,
    handedOffAt:
      site?.handedOffAt ?? findLastEntry(entries, 'handoff')?.body.occurredAt,
  };
}

/** Returns 'rejected', 'unqueued', 'handoffWaiting', 'waiting', or null when the server has everything. */
export function getSyncState(records) {
  if (records.rejection) {
    return 'rejected';
  }
  if (hasUnqueuedEdits(records) || records.draft?.editor) {
    return 'unqueued';
  }
  if (findLastEntry(records.entries, 'handoff')) {
    return 'handoffWaiting';
  }
  return records.entries.length > 0 ? 'waiting' : null;
}

function summarizeDraft({ id, details, panels, updatedAt }) {
  return {
    id,
    ...details,
    ...countCircuits(panels),
    state: getMappingState(panels),
    updatedAt,
  };
}

/** Returns a row of the Installs list, or null for a deleted site. Here `site` is a SiteSummary. */
export function buildSiteRow(records) {
  const { site, draft, entries } = records;
  const hasInput = hasLocalInput(draft);
  if (findLastEntry(entries, 'siteDeletion') || !(site || hasInput)) {
    return null;
  }
  const summary = {
    ...applySiteEntries(records),
    ...(hasInput && summarizeDraft(draft)),
  };
  const isDraftCurrent = hasInput || draft?.baseVersion >= site.version;
  return {
    ...summary,
    state: isSiteHandedOff(records) ? 'handed_off' : summary.state,
    stepIndex: isDraftCurrent
      ? draft.stepIndex
      : getFirstIncompleteStepIndex(summary),
    syncState: getSyncState(records),
  };
}

/** As on the server, a site matches when it has every word of `search`. */
export function matchesSearch(site, search) {
  return containsEveryWord(
    [site.address, site.locality, site.customerFirstName],
    search,
  );
}
