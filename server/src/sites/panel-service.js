import { createInvalidRequestError, requireRecord } from '../errors.js';
import { findPanelSite, findSlotSite } from './queries.js';
import { MAX_PANEL_COUNT } from './schemas.js';
import { lockExistingSite, saveSite } from './service.js';

function omitById(records, id) {
  return records.filter(record => record.id !== id);
}

function omitSlot(panels, slotId) {
  return panels.map(panel => ({
    ...panel,
    slots: omitById(panel.slots, slotId),
  }));
}

async function getPanelSiteId(db, user, panelId) {
  const panel = await findPanelSite(db, user.companyId, panelId);
  return requireRecord(panel, `Panel ${panelId}`).siteId;
}

/** Saves `editPanels(panels)`. It reads under the site's lock, so no concurrent write is lost. */
async function updatePanels(transaction, user, siteId, editPanels) {
  const site = await lockExistingSite(transaction.db, user, siteId);
  return saveSite(transaction, user, siteId, {
    ...site,
    baseVersion: site.version,
    panels: editPanels(site.panels),
  });
}

export function savePanel(transaction, user, panelId, { siteId, ...content }) {
  const panel = { ...content, id: panelId };
  return updatePanels(transaction, user, siteId, panels => {
    const index = panels.findIndex(({ id }) => id === panelId);
    if (index !== -1) {
      return panels.with(index, panel);
    }
    if (panels.length >= MAX_PANEL_COUNT) {
      throw createInvalidRequestError([
        {
          path: 'siteId',
          problem: `the site already has ${MAX_PANEL_COUNT} panels`,
        },
      ]);
    }
    return [...panels, panel];
  });
}

export async function deletePanel(transaction, user, panelId) {
  const siteId = await getPanelSiteId(transaction.db, user, panelId);
  return updatePanels(transaction, user, siteId, panels =>
    omitById(panels, panelId),
  );
}

/** Creates or replaces a slot. Another `panelId` of the same site moves it. */
export async function saveSlot(
  transaction,
  user,
  slotId,
  { panelId, ...content },
) {
  const siteId = await getPanelSiteId(transaction.db, user, panelId);
  return updatePanels(transaction, user, siteId, storedPanels => {
    const panels = omitSlot(storedPanels, slotId);
    // A concurrent request can have deleted the panel before this one locked the site.
    const panel = requireRecord(
      panels.find(({ id }) => id === panelId),
      `Panel ${panelId}`,
    );
    panel.slots.push({ ...content, id: slotId });
    return panels;
  });
}

export async function deleteSlot(transaction, user, slotId) {
  const { siteId } = requireRecord(
    await findSlotSite(transaction.db, user.companyId, slotId),
    `Slot ${slotId}`,
  );
  return updatePanels(transaction, user, siteId, panels =>
    omitSlot(panels, slotId),
  );
}
