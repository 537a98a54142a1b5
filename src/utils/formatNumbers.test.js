import { formatAmps, formatShortMoney } from './formatNumbers';

test.each([
  [4.49, '4.49 A'],
  [0, '0 A'],
  [14.8, '14.8 A'],
])('formatAmps(%d) is %s', (amps, expected) => {
  expect(formatAmps(amps)).toBe(expected);
});

test.each([
  [14500, '$145'],
  [120050, '$1,200.50'],
])('formatShortMoney(%i) is %s', (cents, expected) => {
  expect(formatShortMoney(cents)).toBe(expected);
});
