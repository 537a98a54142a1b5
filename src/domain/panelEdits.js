import { findSensorOwner, findSlot, findSlotPanel } from './circuits';
import { editDraft } from './siteDrafts';
import { findOccupyingSlot, getOccupiedSlotNumbers } from './slots';

// Each function takes a draft and values parsed by a schema of panelForms.js, and returns the new draft.

/** Merges `values` into the item with `id`, or appends them to `defaults` as a new item. */
function upsertItem(items, id, values, defaults) {
  return items.some(item => item.id === id)
    ? items.map(item => (item.id === id ? { ...item, ...values } : item))
    : [...items, { id, ...defaults, ...values }];
}

export function savePanel(draft, panelId, values) {
  return editDraft(draft, {
    panels: upsertItem(draft.panels, panelId, values, { slots: [] }),
  });
}

export function removePanel(draft, panelId) {
  return editDraft(draft, {
    panels: draft.panels.filter(panel => panel.id !== panelId),
  });
}

export function saveSlot(draft, { panelId, slotId }, values) {
  const panel = draft.panels.find(({ id }) => id === panelId);
  const slots = upsertItem(panel.slots, slotId, values, {
    sensorId: null,
    equipment: null,
  }).sort((first, second) => first.slotNumber - second.slotNumber);
  return savePanel(draft, panelId, { slots });
}

export function removeSlot(draft, slotId) {
  const panel = findSlotPanel(draft.panels, slotId);
  return savePanel(draft, panel.id, {
    slots: panel.slots.filter(slot => slot.id !== slotId),
  });
}

function updateSlot(draft, slotId, values) {
  const panelId = findSlotPanel(draft.panels, slotId).id;
  return saveSlot(draft, { panelId, slotId }, values);
}

/** `sensorId` is null to remove the sensor. */
export function setSensor(draft, slotId, sensorId) {
  return updateSlot(draft, slotId, { sensorId });
}

/** Gives `slotId` the `sensorId` of another slot, which takes the sensor of `slotId`, if any. */
export function swapSensors(draft, slotId, sensorId) {
  const owner = findSensorOwner(draft.panels, slotId, sensorId);
  const previousSensorId = findSlot(draft.panels, slotId).sensorId;
  return setSensor(
    setSensor(draft, owner.id, previousSensorId),
    slotId,
    owner.sensorId,
  );
}

function canAddSlot({ panels }, panelId, slot) {
  const { slots, mainAmps } = panels.find(({ id }) => id === panelId);
  return (
    !findSlot(panels, slot.id) &&
    slot.breakerAmps <= mainAmps &&
    !getOccupiedSlotNumbers(slot).some(slotNumber =>
      findOccupyingSlot(slots, slotNumber),
    ) &&
    !(slot.sensorId && findSensorOwner(panels, slot.id, slot.sensorId))
  );
}

/** Adds the panels and slots that only `site` has, except a slot that would break a panel rule. */
export function addMissingSlots(draft, site) {
  let mergedDraft = draft;
  for (const { id: panelId, slots, ...panelValues } of site.panels) {
    if (!draft.panels.some(({ id }) => id === panelId)) {
      mergedDraft = savePanel(mergedDraft, panelId, panelValues);
    }
    for (const slot of slots) {
      if (canAddSlot(mergedDraft, panelId, slot)) {
        mergedDraft = saveSlot(mergedDraft, { panelId, slotId: slot.id }, slot);
      }
    }
  }
  return mergedDraft;
}

export function setEquipment(draft, slotId, { serial, photos, ...values }) {
  const equipment = {
    ...findSlot(draft.panels, slotId).equipment,
    ...values,
    serial: serial || null,
    photoIds: photos.map(photo => photo.id),
  };
  return {
    ...updateSlot(draft, slotId, { equipment }),
    photos: [...draft.photos, ...photos.filter(photo => photo.takenAt)],
  };
}
