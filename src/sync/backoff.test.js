import { getBackoffDelayMs } from './backoff';

const TIMING = { backoffBaseMs: 1000, backoffCapMs: 60_000 };

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 1000],
  [2, 2000],
  [6, 32_000],
  [7, 60_000],
  [5000, 60_000],
])('failure %i waits at most %i ms', (failureCount, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffDelayMs(failureCount, TIMING)).toBe(expectedDelayMs);
});

test('jitter removes at most half of the delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1 - Number.EPSILON);

  expect(getBackoffDelayMs(7, TIMING)).toBeCloseTo(30_000);
});
