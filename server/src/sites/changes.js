import { isDeepStrictEqual } from 'node:util';
import { flattenSlots } from './rules.js';

function getSiteFields({
  address,
  locality,
  lat,
  lng,
  customerFirstName,
  accessNotes,
}) {
  return {
    address,
    locality,
    pin: `${lat}, ${lng}`,
    customerFirstName,
    accessNotes,
  };
}

function getPanelFields({ name, mainAmps }, index) {
  return { name, mainAmps, position: index + 1 };
}

function getSlotFields({
  slotNumber,
  breakerAmps,
  poles,
  label,
  sensorId,
  equipment,
}) {
  return {
    slotNumber,
    breakerAmps,
    poles,
    label: label || null,
    sensorId,
    equipmentType: equipment?.type ?? null,
    make: equipment?.make || null,
    model: equipment?.model || null,
    serial: equipment?.serial ?? null,
    photoIds: equipment?.photoIds ?? [],
  };
}

function createChange(
  type,
  { panel, slot },
  { field = null, before = null, after = null } = {},
) {
  return {
    type,
    panel: panel ? { id: panel.id, name: panel.name } : null,
    slot: slot
      ? { id: slot.id, slotNumber: slot.slotNumber, label: slot.label }
      : null,
    field,
    before,
    after,
  };
}

/** Returns a `{ field, before, after }` for each field that differs. */
function compareFields(previousFields, fields) {
  return Object.keys(fields)
    .map(field => ({
      field,
      before: previousFields[field],
      after: fields[field],
    }))
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
}

function computePanelChanges(previousPanels, panels) {
  return panels.flatMap((panel, index) => {
    const previousIndex = previousPanels.findIndex(({ id }) => id === panel.id);
    if (previousIndex === -1) {
      return [createChange('panel_added', { panel })];
    }
    return compareFields(
      getPanelFields(previousPanels[previousIndex], previousIndex),
      getPanelFields(panel, index),
    ).map(difference => createChange('panel_changed', { panel }, difference));
  });
}

function computeSlotChanges(previousPanels, panels) {
  const previousEntries = new Map(
    flattenSlots(previousPanels).map(entry => [entry.slot.id, entry]),
  );
  return flattenSlots(panels).flatMap(entry => {
    const previousEntry = previousEntries.get(entry.slot.id);
    if (!previousEntry) {
      return [createChange('slot_added', entry)];
    }
    const differences = compareFields(
      getSlotFields(previousEntry.slot),
      getSlotFields(entry.slot),
    );
    if (previousEntry.panel.id !== entry.panel.id) {
      differences.unshift({
        field: 'panel',
        before: previousEntry.panel.name,
        after: entry.panel.name,
      });
    }
    return differences.map(difference =>
      createChange('slot_changed', entry, difference),
    );
  });
}

/** Returns what a revision changed. It has no removals, because handoff forbids them. */
export function computeSiteChanges(previousSite, site) {
  const differences = compareFields(
    getSiteFields(previousSite),
    getSiteFields(site),
  );
  return [
    ...differences.map(difference =>
      createChange('site_changed', {}, difference),
    ),
    ...computePanelChanges(previousSite.panels, site.panels),
    ...computeSlotChanges(previousSite.panels, site.panels),
  ];
}
