import * as v from 'valibot';
import { normalizeBarcode } from './barcodes';
import { findSensorOwner, findSlotPanel } from './circuits';
import { EQUIPMENT_TYPE_LABELS } from './labels';
import { photoListSchema } from './photos';
import {
  findOccupyingSlot,
  getOccupiedSlotNumbers,
  getSlotName,
  MAX_SLOT_NUMBER,
} from './slots';
import { createTextSchema } from './validation';

export const MAX_PANEL_COUNT = 6;

const MIN_AMPS = 10;
const MAX_AMPS = 1200;

function createTypedIntegerSchema(minValue, maxValue, message) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.digits(message),
    v.transform(Number),
    v.minValue(minValue, message),
    v.maxValue(maxValue, message),
  );
}

/** Returns a valibot action that reports `findProblem(value)` when that returns a message. */
function createRuleCheck(findProblem) {
  return v.rawCheck(({ dataset, addIssue }) => {
    const message = findProblem(dataset.value);
    if (message) {
      addIssue({ message });
    }
  });
}

function findPositionProblem(otherSlots, position) {
  if (!Number.isInteger(position.slotNumber)) {
    return null;
  }
  for (const slotNumber of getOccupiedSlotNumbers(position)) {
    if (slotNumber > MAX_SLOT_NUMBER) {
      return `A 2-pole breaker can't start after slot ${MAX_SLOT_NUMBER - 2}`;
    }
    const slot = findOccupyingSlot(otherSlots, slotNumber);
    if (slot) {
      const name = slot.label || `a ${slot.breakerAmps} A breaker`;
      return `Slot ${slotNumber} is occupied by ${name}`;
    }
  }
  return null;
}

/** Returns the schema for the breaker `slotId`, new or existing, in `panel`. */
export function createSlotFormSchema({ mainAmps, slots }, slotId) {
  const otherSlots = slots.filter(slot => slot.id !== slotId);
  // An unlabelled slot is unmonitored, but one with a sensor would still create jobs.
  const hasSensor = slots.some(slot => slot.id === slotId && slot.sensorId);
  return v.pipe(
    v.object({
      slotNumber: createTypedIntegerSchema(
        1,
        MAX_SLOT_NUMBER,
        `Enter a slot from 1 to ${MAX_SLOT_NUMBER}`,
      ),
      breakerAmps: createTypedIntegerSchema(
        MIN_AMPS,
        mainAmps,
        `Choose a size from ${MIN_AMPS} A to the ${mainAmps} A main`,
      ),
      poles: v.picklist([1, 2]),
      label: createTextSchema({
        minLength: hasSensor ? 1 : 0,
        maxLength: 60,
        minLengthMessage: 'Keep a label, or remove its sensor first',
      }),
    }),
    v.forward(
      createRuleCheck(position => findPositionProblem(otherSlots, position)),
      ['slotNumber'],
    ),
  );
}

/** Returns the schema for a panel that holds `slots`. */
export function createPanelFormSchema(slots) {
  const findLargerBreaker = mainAmps => {
    const slot = slots.find(({ breakerAmps }) => breakerAmps > mainAmps);
    return (
      slot &&
      `${getSlotName(slot)} has a ${slot.breakerAmps} A breaker. The main can't be smaller.`
    );
  };
  return v.object({
    name: createTextSchema({
      minLength: 1,
      maxLength: 60,
      minLengthMessage: 'Name this panel',
    }),
    mainAmps: v.pipe(
      createTypedIntegerSchema(
        MIN_AMPS,
        MAX_AMPS,
        `Enter a size from ${MIN_AMPS} to ${MAX_AMPS} A`,
      ),
      createRuleCheck(findLargerBreaker),
    ),
  });
}

export function createSensorFormSchema(panels, slotId) {
  const findDuplicate = sensorId => {
    const owner = findSensorOwner(panels, slotId, sensorId);
    if (!owner) {
      return null;
    }
    const panelText =
      panels.length > 1 ? `${findSlotPanel(panels, owner.id).name}, ` : '';
    return `Already used by ${owner.label || 'a breaker'} (${panelText}slot ${owner.slotNumber})`;
  };
  return v.object({
    sensorId: v.pipe(
      v.string(),
      v.transform(normalizeBarcode),
      createTextSchema({
        minLength: 1,
        maxLength: 120,
        minLengthMessage: 'Type or scan the sensor ID',
      }),
      createRuleCheck(findDuplicate),
    ),
  });
}

export const equipmentFormSchema = v.object({
  type: v.picklist(
    Object.keys(EQUIPMENT_TYPE_LABELS),
    'Choose the equipment type',
  ),
  make: createTextSchema({ maxLength: 60 }),
  model: createTextSchema({ maxLength: 60 }),
  serial: createTextSchema({ maxLength: 120 }),
  photos: photoListSchema,
});
