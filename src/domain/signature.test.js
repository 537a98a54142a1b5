import { findNearestReading, getGaps, getPercentChange } from './signature';

const POINTS = [
  { position: 0.1, amps: 2 },
  { position: 0.3, amps: null },
  { position: 0.5, amps: 4 },
];

test.each([
  [9.4, 14.8, 57],
  [8.2, 0, -100],
  [0, 5, null],
])(
  '%d A to %d A is a change of %s percent',
  (baselineAmps, currentAmps, expected) => {
    expect(getPercentChange({ baselineAmps, currentAmps })).toBe(expected);
  },
);

test('a gap spans from the reading before it to the reading after it', () => {
  expect(getGaps(POINTS)).toEqual([{ start: 0.1, end: 0.5 }]);
});

test('the reading nearest to a position is never a gap marker', () => {
  expect(findNearestReading(POINTS, 0.31).amps).toBe(4);
});
