export const STEP_INDEXES = {
  site: 0,
  panel: 1,
  sensors: 2,
  equipment: 3,
  review: 4,
};
export const STEP_COUNT = Object.keys(STEP_INDEXES).length;

/** Returns the index of the first step with work left, from a site's circuit counts. */
export function getFirstIncompleteStepIndex({
  circuitCount,
  sensorCount,
  equipmentCount,
}) {
  if (circuitCount === 0) {
    return STEP_INDEXES.panel;
  }
  if (sensorCount < circuitCount) {
    return STEP_INDEXES.sensors;
  }
  return equipmentCount < circuitCount
    ? STEP_INDEXES.equipment
    : STEP_INDEXES.review;
}
