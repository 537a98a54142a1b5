import { pruneRateLimits } from './auth/rate-limits.js';
import { pruneExpiredTokens } from './auth/service.js';
import { expireOffers } from './dispatches/expiry.js';
import { pruneIdempotencyKeys } from './idempotency/service.js';

const EXPIRY_INTERVAL_MS = 5_000;
const PRUNE_INTERVAL_MS = 60 * 60 * 1000;

/** Runs `task` now and `intervalMs` after each run ends. Returns a function that stops it. */
function scheduleTask(dependencies, task, intervalMs) {
  let timer;
  let currentRun;

  async function runTask() {
    try {
      await task(dependencies);
    } catch (error) {
      dependencies.logger.error(
        { error, task: task.name },
        'Scheduled task failed',
      );
    }
    timer = setTimeout(startRun, intervalMs);
  }

  function startRun() {
    currentRun = runTask();
  }

  startRun();
  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}

/** Every task is safe to run in several processes at once. Returns a function that stops them. */
export function startScheduledTasks(dependencies) {
  const stopFunctions = [
    scheduleTask(dependencies, expireOffers, EXPIRY_INTERVAL_MS),
    scheduleTask(dependencies, pruneExpiredTokens, PRUNE_INTERVAL_MS),
    scheduleTask(dependencies, pruneIdempotencyKeys, PRUNE_INTERVAL_MS),
    scheduleTask(dependencies, pruneRateLimits, PRUNE_INTERVAL_MS),
  ];
  return () => Promise.all(stopFunctions.map(stopTask => stopTask()));
}
