import {
  applyCommonCircuit,
  EMPTY_BREAKER_VALUES,
  suggestEquipmentType,
} from './circuitSuggestions';

const DRYER = { label: 'Dryer', breakerAmps: '30', poles: 2 };
const FURNACE = { label: 'Furnace', breakerAmps: '15', poles: 1 };

test.each([
  ['WATER-HEATER', 'water_heater'],
  ['Heat pump water heater', 'water_heater'],
  ['Heat pump', 'hvac'],
  ['Upstairs A/C', 'hvac'],
  ['Barn well', 'well_pump'],
  ['Effluent pump', 'septic_pump'],
  ['Dishwasher', 'appliance'],
  ['Stairwell lights', null],
  ['Orange room', null],
  ['Garage 240VAC outlet', null],
])('the label "%s" suggests %s', (label, expected) => {
  expect(suggestEquipmentType(label)).toBe(expected);
});

test("a common label replaces the previous label's defaults", () => {
  expect(applyCommonCircuit(DRYER, FURNACE)).toEqual(FURNACE);
});

test('a common label keeps the size that the user chose', () => {
  const values = { ...EMPTY_BREAKER_VALUES, breakerAmps: '40' };

  expect(applyCommonCircuit(values, DRYER).breakerAmps).toBe('40');
});
