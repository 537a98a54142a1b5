import fc from 'fast-check';
import { expect, test } from 'vitest';
import { downsampleSeries } from './series.js';

const DETECTED_AT = new Date('2027-01-08T00:00:00Z');
const HOUR = 3600;
const DAY = 24 * HOUR;

/** `second` counts from the start of the 24-hour window. */
function buildSample(second, amps) {
  return { t: new Date(DETECTED_AT.getTime() + (second - DAY) * 1000), amps };
}

function buildSamples({ from = 0, to = DAY, step = 1, amps = 1 }) {
  const length = Math.floor((to - from) / step) + 1;
  return Array.from({ length }, (_, index) =>
    buildSample(from + index * step, amps),
  );
}

function getAmps(series) {
  return series.map(point => point.amps);
}

test('sorts samples and drops those outside the 24 hours', () => {
  const samples = [
    buildSample(60, 2),
    buildSample(-1, 9),
    buildSample(DAY + 1, 9),
    buildSample(0, 1),
  ];

  expect(getAmps(downsampleSeries(samples, DETECTED_AT).series)).toEqual([
    1, 2,
  ]);
});

test('keeps a one-second peak in a day of 1 Hz samples', () => {
  const samples = [...buildSamples({}), buildSample(40_000, 4.49)];

  const { series, sparkline } = downsampleSeries(samples, DETECTED_AT);

  expect(getAmps(series)).toContain(4.49);
  expect(sparkline).toContain(4.49);
});

test('marks a gap with one null point', () => {
  const samples = [
    ...buildSamples({ to: 2 * HOUR }),
    ...buildSamples({ from: 8 * HOUR }),
  ];

  const { series } = downsampleSeries(samples, DETECTED_AT);

  expect(series.filter(point => point.amps === null)).toEqual([
    buildSample(5 * HOUR, null),
  ]);
});

test('fills the width of a gap with null in the sparkline', () => {
  const samples = [
    ...buildSamples({ to: 2 * HOUR - 1 }),
    ...buildSamples({ from: 8 * HOUR }),
  ];

  const { sparkline } = downsampleSeries(samples, DETECTED_AT);

  expect(sparkline).toEqual([
    ...Array(8).fill(1),
    ...Array(24).fill(null),
    ...Array(64).fill(1),
  ]);
});

test('does not treat the interval of an hourly series as a gap', () => {
  const { series, sparkline } = downsampleSeries(
    buildSamples({ step: HOUR }),
    DETECTED_AT,
  );

  expect([...getAmps(series), ...sparkline]).not.toContain(null);
});

test('returns nothing to draw for an empty series', () => {
  expect(downsampleSeries([], DETECTED_AT)).toEqual({
    series: [],
    sparkline: [],
  });
});

const arbitrarySamples = fc
  .array(
    fc.record({
      from: fc.nat(DAY - 6 * HOUR),
      duration: fc.nat(6 * HOUR),
      step: fc.integer({ min: 10, max: 1500 }),
      amps: fc.nat(60),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map(runs =>
    runs.flatMap(run => buildSamples({ ...run, to: run.from + run.duration })),
  );

test('returns at most 576 points for any series', () => {
  fc.assert(
    fc.property(arbitrarySamples, samples => {
      expect(
        downsampleSeries(samples, DETECTED_AT).series.length,
      ).toBeLessThanOrEqual(576);
    }),
    { seed: 1 },
  );
});

test('keeps the minimum and maximum of any series', () => {
  fc.assert(
    fc.property(arbitrarySamples, samples => {
      const extremes = [
        Math.min(...getAmps(samples)),
        Math.max(...getAmps(samples)),
      ];

      const { series } = downsampleSeries(samples, DETECTED_AT);

      expect(getAmps(series)).toEqual(expect.arrayContaining(extremes));
    }),
    { seed: 2 },
  );
});
