import {
  formatAge,
  formatMinutesAndSeconds,
  formatRecentTime,
  formatTime,
  setClockFormat,
} from './formatTime';

const NOW = new Date(2027, 0, 8, 9, 41);

afterEach(() => setClockFormat(false));

test.each([
  [702, '11:42'],
  [59.5, '1:00'],
  [-3, '0:00'],
])('%d seconds is %s', (seconds, expected) => {
  expect(formatMinutesAndSeconds(seconds)).toBe(expected);
});

test.each([
  [-2, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [2880, '2 d ago'],
])('an age of %i minutes is "%s"', (minutes, expected) => {
  expect(formatAge(NOW - minutes * 60_000, NOW)).toBe(expected);
});

test.each([
  [8, '8:05\u00a0AM'],
  [7, 'yesterday, 8:05\u00a0AM'],
  [4, 'Jan 4, 8:05\u00a0AM'],
])('on January 8, a time on January %i is "%s"', (day, expected) => {
  expect(formatRecentTime(new Date(2027, 0, day, 8, 5), NOW)).toBe(expected);
});

test("times follow the phone's 24-hour setting", () => {
  setClockFormat(true);

  expect(formatTime(new Date(2027, 0, 8, 16, 20))).toBe('16:20');
});
