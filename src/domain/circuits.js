import { isSameSensorId } from './barcodes';

/** A slot with neither a label nor a sensor is an unmonitored breaker. */
export function isCircuit(slot) {
  return Boolean(slot.label || slot.sensorId);
}

export function isMissingSensor(slot) {
  return Boolean(slot.label) && !slot.sensorId;
}

function isMissingEquipment(slot) {
  return Boolean(slot.sensorId) && !slot.equipment;
}

export function listSlots(panels) {
  return panels.flatMap(panel => panel.slots);
}

export function findSlot(panels, slotId) {
  return listSlots(panels).find(slot => slot.id === slotId);
}

export function findSlotPanel(panels, slotId) {
  return panels.find(panel => panel.slots.some(slot => slot.id === slotId));
}

/** Returns the slot other than `slotId`, on any panel, that has `sensorId`. */
export function findSensorOwner(panels, slotId, sensorId) {
  return listSlots(panels).find(
    slot =>
      slot.id !== slotId &&
      slot.sensorId &&
      isSameSensorId(slot.sensorId, sensorId),
  );
}

/** Returns the first other slot after `slotId`, continuing from the start, that satisfies `predicate`. */
export function findNextSlot(panels, slotId, predicate) {
  const slots = listSlots(panels);
  const index = slots.findIndex(slot => slot.id === slotId);
  return [...slots.slice(index + 1), ...slots.slice(0, index)].find(predicate);
}

/** Returns the counts of the API's SiteSummary, which cover labelled slots. */
export function countCircuits(panels) {
  const slots = listSlots(panels).filter(slot => slot.label);
  return {
    circuitCount: slots.length,
    sensorCount: slots.filter(slot => slot.sensorId).length,
    equipmentCount: slots.filter(slot => slot.equipment).length,
  };
}

/** Returns the state of a site that has not been handed off. */
export function getMappingState(panels) {
  const { circuitCount, sensorCount } = countCircuits(panels);
  return circuitCount > 0 && sensorCount === circuitCount ? 'mapped' : 'draft';
}

export function listIncompleteSlots(panels) {
  return listSlots(panels).filter(
    slot => isMissingSensor(slot) || isMissingEquipment(slot),
  );
}

export function isReadyForHandoff(panels) {
  return (
    getMappingState(panels) === 'mapped' &&
    listIncompleteSlots(panels).length === 0
  );
}
