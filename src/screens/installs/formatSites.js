import { EQUIPMENT_TYPE_LABELS } from '../../domain/labels';
import { getOccupiedSlotNumbers } from '../../domain/slots';
import { formatAmps, formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

export function formatAddress(address) {
  return address.trim() || 'New install';
}

export function describeSlot(slot) {
  const slotNumbers = getOccupiedSlotNumbers(slot).join(' + ');
  return joinDetails(
    `${slot.poles === 2 ? 'Slots' : 'Slot'} ${slotNumbers}`,
    formatAmps(slot.breakerAmps),
    `${slot.poles}-pole`,
  );
}

export function describePanel({ mainAmps, slots }) {
  return joinDetails(
    `${formatAmps(mainAmps)} main`,
    formatCount(slots.length, 'breaker'),
  );
}

/** Omits a type that would only repeat the slot's label. */
export function describeEquipment({ label, equipment: { type, make, model } }) {
  const typeLabel = EQUIPMENT_TYPE_LABELS[type];
  return (
    joinDetails(typeLabel !== label && typeLabel, `${make} ${model}`.trim()) ||
    'No make or model'
  );
}

export function describeSensorProgress({ sensorCount, circuitCount }) {
  const verb = circuitCount === 1 ? 'has' : 'have';
  return `${sensorCount} of ${formatCount(circuitCount, 'circuit')} ${verb} a sensor`;
}

export function describeEquipmentProgress({ equipmentCount, circuitCount }) {
  return `Equipment on ${equipmentCount} of ${formatCount(circuitCount, 'circuit')}`;
}
