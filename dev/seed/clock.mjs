const MINUTE_MS = 60 * 1000;
export const DAY_MINUTES = 24 * 60;
// 8 AM to 4 PM Central Standard Time.
const WORKDAY_UTC_MINUTES = [14 * 60, 22 * 60];

export function addMinutes(date, minutes) {
  return new Date(date.getTime() + minutes * MINUTE_MS);
}

/** Returns a random time in working hours, `daysAgo` days before `date`. */
export function getWorkdayTime(random, date, daysAgo) {
  const midnight = addMinutes(date, -daysAgo * DAY_MINUTES);
  midnight.setUTCHours(0, 0, 0, 0);
  return addMinutes(midnight, random.getNumber(...WORKDAY_UTC_MINUTES));
}

/** Returns a clock for the server's services that changes only when it is set or advanced. */
export function createMovableClock(initialTime) {
  let time = initialTime;
  return {
    now: () => time,
    setTime(date) {
      time = date;
    },
    advanceMinutes(minutes) {
      time = addMinutes(time, minutes);
    },
  };
}
