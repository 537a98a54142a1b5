import { addMinutes, DAY_MINUTES } from './clock.mjs';

const SAMPLE_MINUTES = 4;
const CHANGED_CYCLE_COUNT = 2;
const MAX_CHANGED_MINUTES = 8 * 60;
// A sparkline bucket is 30 minutes wide, so faster cycles would merge into a solid block.
const SHORT_CYCLE = { periodMinutes: 90, runMinutes: 24 };
const STEADY_VARIATION = 0.01;
const NOISE_VARIATION = 0.32;
// The share of the start-up peak that remains in each of a run's first samples.
const INRUSH_DECAY = [1, 0.55, 0.25, 0.1];

/** Returns `{ startMinute, endMinute }` of each run from `firstMinute` on. The last ends at `lastMinute`. */
function scheduleRuns(random, cycle, firstMinute, lastMinute) {
  const runs = [];
  let endMinute = lastMinute;
  while (endMinute - cycle.runMinutes > firstMinute) {
    const runMinutes = cycle.runMinutes * random.getNumber(0.85, 1.15);
    runs.push({ startMinute: endMinute - runMinutes, endMinute });
    endMinute -= cycle.periodMinutes * random.getNumber(0.92, 1.08);
  }
  return runs;
}

/** Returns the day's runs: normal cycles at `baselineAmps`, then the change that `kind` names. */
function buildRuns(random, { signature, kind, baselineAmps, currentAmps }) {
  const changeMinute =
    DAY_MINUTES -
    Math.min(
      CHANGED_CYCLE_COUNT * signature.periodMinutes,
      MAX_CHANGED_MINUTES,
    );
  const normalRuns = scheduleRuns(
    random,
    signature,
    -signature.runMinutes,
    changeMinute,
  );
  const changedRuns = scheduleRuns(
    random,
    kind === 'short_cycling' ? SHORT_CYCLE : signature,
    changeMinute + SHORT_CYCLE.runMinutes,
    DAY_MINUTES,
  );
  return [
    ...normalRuns.map(run => ({
      ...run,
      amps: baselineAmps,
      variation: STEADY_VARIATION,
    })),
    ...changedRuns.map(run => ({
      ...run,
      amps: currentAmps,
      variation: kind === 'noise' ? NOISE_VARIATION : STEADY_VARIATION,
    })),
  ];
}

function getRunAmps(random, run, minute, inrushRatio) {
  if (minute === DAY_MINUTES) {
    return run.amps;
  }
  const sampleIndex = Math.floor((minute - run.startMinute) / SAMPLE_MINUTES);
  const inrush = (inrushRatio - 1) * (INRUSH_DECAY[sampleIndex] ?? 0);
  return (
    run.amps * (1 + inrush + random.getNumber(-run.variation, run.variation))
  );
}

/** Returns `{ t, amps }` samples for the 24 hours that end at `event.detectedAt`. */
export function buildSeries(random, event) {
  const runs = buildRuns(random, event);
  const samples = [];
  for (let minute = 0; minute <= DAY_MINUTES; minute += SAMPLE_MINUTES) {
    const run = runs.find(
      ({ startMinute, endMinute }) =>
        minute >= startMinute && minute <= endMinute,
    );
    const amps = run
      ? getRunAmps(random, run, minute, event.signature.inrushRatio)
      : 0;
    samples.push({
      t: addMinutes(event.detectedAt, minute - DAY_MINUTES),
      amps: Number(amps.toFixed(2)),
    });
  }
  return samples;
}
