import { add } from 'date-fns/add';

let offsetMs = 0;

/** The test server's clock. It keeps running after it is moved, and is reset after each test. */
export const clock = {
  now: () => new Date(Date.now() + offsetMs),
  setTime(time) {
    offsetMs = new Date(time) - Date.now();
  },
  /** `duration` is a date-fns duration such as `{ minutes: 15 }`. */
  advanceBy: duration => clock.setTime(add(clock.now(), duration)),
  resetTime() {
    offsetMs = 0;
  },
};
