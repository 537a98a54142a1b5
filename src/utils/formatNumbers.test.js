import { formatAmps, formatShortMoney } from './formatNumbers';

test.each([
  [4.49, '4.49\u00a0A'],
  [0, '0\u00a0A'],
  [14.8, '14.8\u00a0A'],
])('formatAmps(%d) is %s', (amps, expected) => {
  expect(formatAmps(amps)).toBe(expected);
});

test.each([
  [14500, '$145'],
  [120050, '$1,200.50'],
])('formatShortMoney(%i) is %s', (cents, expected) => {
  expect(formatShortMoney(cents)).toBe(expected);
});
