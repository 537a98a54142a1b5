import { setTimeout } from 'node:timers/promises';
import { getRealTime } from './deviceClock';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 60_000;

export async function waitUntil(description, isSatisfied) {
  const deadline = getRealTime() + TIMEOUT_MS;
  while (!isSatisfied()) {
    if (getRealTime() > deadline) {
      throw new Error(`Timed out waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
