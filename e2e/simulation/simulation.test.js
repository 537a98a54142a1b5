import { setMaxListeners } from 'node:events';
import fc from 'fast-check';
import { installDeviceClock, runWithDeviceClock } from './deviceClock';
import { isExpectedError } from './phone';
import { createFixture, runSchedule } from './runSchedule';
import { scheduleArbitrary } from './schedules';

const { SIMULATION_SCHEDULES, SIMULATION_SEED } = process.env;
const SCHEDULE_COUNT = Number(SIMULATION_SCHEDULES ?? 40);
const SEED = Number(SIMULATION_SEED ?? 1);
const CONCURRENCY = 4;
const TIMEOUT_MS = 300_000 + SCHEDULE_COUNT * 3_000;

// A run that never reaches one of these proves nothing about it.
const REQUIRED_EVENTS = [
  'submitted outcomes on the server',
  'submitted outcomes in Sync status',
  'photos on the server',
  'replays of a committed Idempotency-Key',
  'restarts at a storage write',
  'restarts with unsent changes',
  'stale reads delivered after a write',
  'token refreshes',
  'rejections: dispatch_cancelled',
  'rejections: offer_already_answered',
];

const eventCounts = {};
const failures = [];

function countEvent(name, count = 1) {
  eventCounts[name] = (eventCounts[name] ?? 0) + count;
}

function printEventCounts() {
  const lines = Object.keys(eventCounts)
    .sort()
    .map(name => `${String(eventCounts[name]).padStart(7)}  ${name}\n`);
  process.stdout.write(lines.join(''));
}

async function checkSchedules(runnerIndex) {
  const fixture = await createFixture();
  const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
    if (failures.length > 0) {
      return;
    }
    await runWithDeviceClock(() => runSchedule(fixture, schedule, countEvent));
    countEvent('schedules');
    countEvent('steps', schedule.steps.length);
  });
  await fc.assert(property, {
    seed: SEED * CONCURRENCY + runnerIndex,
    numRuns: Math.ceil(SCHEDULE_COUNT / CONCURRENCY),
    unbiased: true,
    // Requests interleave in real time, so shrinking would discard steps that a failure needs.
    endOnFailure: true,
    includeErrorInReport: true,
  });
}

let restoreClock;

beforeAll(() => {
  // A session's requests share one AbortSignal, and Node warns at more than 10 listeners.
  setMaxListeners(50);
  restoreClock = installDeviceClock();
});

afterAll(() => restoreClock());

test(
  `${SCHEDULE_COUNT} schedules of actions and faults lose and duplicate nothing`,
  async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

    await Promise.all(
      Array.from({ length: CONCURRENCY }, (_, index) =>
        checkSchedules(index).catch(error => failures.push(error)),
      ),
    );

    if (SIMULATION_SCHEDULES) {
      printEventCounts();
    }
    if (failures.length > 0) {
      throw failures[0];
    }
    expect(
      warn.mock.calls.filter(([error]) => !isExpectedError(error)),
    ).toEqual([]);
    expect(REQUIRED_EVENTS.filter(name => !eventCounts[name])).toEqual([]);
  },
  TIMEOUT_MS,
);
