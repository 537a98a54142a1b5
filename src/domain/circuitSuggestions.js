export const COMMON_BREAKER_AMPS = [15, 20, 30, 40, 50, 60, 100];
export const COMMON_MAIN_AMPS = [60, 100, 125, 150, 200, 400];

/** Common labels with their usual breaker, as slot form values. */
export const COMMON_CIRCUITS = [
  { label: 'Heat pump', breakerAmps: '40', poles: 2 },
  { label: 'Furnace', breakerAmps: '15', poles: 1 },
  { label: 'Water heater', breakerAmps: '30', poles: 2 },
  { label: 'Well pump', breakerAmps: '30', poles: 2 },
  { label: 'Septic pump', breakerAmps: '20', poles: 1 },
  { label: 'Dryer', breakerAmps: '30', poles: 2 },
  { label: 'Refrigerator', breakerAmps: '20', poles: 1 },
  { label: 'Dishwasher', breakerAmps: '20', poles: 1 },
  { label: 'Range', breakerAmps: '50', poles: 2 },
];

export const EMPTY_BREAKER_VALUES = { label: '', breakerAmps: '', poles: 1 };

// The first match applies, so a "heat pump water heater" is a water heater.
const EQUIPMENT_PATTERNS = [
  ['water_heater', /water heater|hot water|tankless/],
  ['septic_pump', /septic|sewage|effluent|grinder pump|aerator/],
  ['well_pump', /\bwell\b|booster pump|pressure pump/],
  [
    'hvac',
    /hvac|heat pump|furnace|air (handler|condition)|\ba ?c\b|condenser|mini ?split|boiler/,
  ],
  [
    'appliance',
    /dryer|washer|refrigerator|fridge|freezer|\b(ovens?|range)\b|stove|cooktop|microwave|disposal|espresso/,
  ],
];

/** Sets a common `circuit` in slot form `values`. A size or pole count that the user chose is kept. */
export function applyCommonCircuit(values, circuit) {
  const previousDefaults =
    COMMON_CIRCUITS.find(({ label }) => label === values.label) ??
    EMPTY_BREAKER_VALUES;
  const chooseValue = name =>
    values[name] === previousDefaults[name] ? circuit[name] : values[name];
  return {
    ...values,
    label: circuit.label,
    breakerAmps: chooseValue('breakerAmps'),
    poles: chooseValue('poles'),
  };
}

/** Returns the equipment type that a circuit's `label` implies, or null. */
export function suggestEquipmentType(label) {
  const words = label.toLowerCase().replace(/[^a-z0-9]+/g, ' ');
  const match = EQUIPMENT_PATTERNS.find(([, pattern]) => pattern.test(words));
  return match?.[0] ?? null;
}
