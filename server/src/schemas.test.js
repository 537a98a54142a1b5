import * as v from 'valibot';
import { expect, test } from 'vitest';
import { buildEvent, buildSite } from '../test/payloads.js';
import { eventInputSchema } from './events/schemas.js';
import { dateInputSchema } from './schemas.js';

test.each([
  '2028-02-29T15:30:00Z',
  '2028-02-29T15:30:00.000000001Z',
  '2028-02-29T09:30:00-06:00',
  '2028-02-29T09:30:00-0600',
  '2028-02-29T09:30:00-06',
  '2028-02-29T09:30:00 -06:00',
  '2028-02-29 09:30:00.0-06',
  '2028-03-01T01:00:00+09:30',
])('reads the timestamp %s', text => {
  expect(v.parse(dateInputSchema, text).toISOString()).toBe(
    '2028-02-29T15:30:00.000Z',
  );
});

test.each([
  '2027-02-29T00:00:00Z',
  '2027-04-31T00:00:00Z',
  '2027-01-08T09:00:00',
  '0070-01-01 00:00:00Z',
  '1969-12-31T23:59:59Z',
  '9001-01-01T00:00:00Z',
])('rejects the timestamp %s', text => {
  expect(v.is(dateInputSchema, text)).toBe(false);
});

test('validating a long series lets the event loop run', async () => {
  const timestamp = '2027-01-08T00:00:00Z';
  const event = buildEvent(buildSite(), {
    detectedAt: timestamp,
    series: Array(10_000).fill({ t: timestamp, amps: 1 }),
  });
  let turnCount = 0;
  let immediate = setImmediate(function countTurn() {
    turnCount += 1;
    immediate = setImmediate(countTurn);
  });

  await v.parseAsync(eventInputSchema, event);
  clearImmediate(immediate);

  expect(turnCount).toBeGreaterThanOrEqual(10);
});
