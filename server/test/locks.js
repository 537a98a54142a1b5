import { expect } from 'vitest';
import { runTransaction } from '../src/database/pool.js';
import { testServer } from './test-server.js';

export async function countBlockedConnections() {
  const { rowCount } = await testServer.dependencies.pool.query(`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rowCount;
}

/**
 * Forces a race in a known order. While a transaction holds the lock from `acquireLock(db)`, starts
 * each of `operations` and waits until it blocks. Then releases the lock and returns their promises.
 */
export function startBlockedOperations(acquireLock, operations) {
  return runTransaction(testServer.dependencies.pool, async db => {
    await acquireLock(db);
    const promises = [];
    for (const startOperation of operations) {
      promises.push(startOperation());
      await expect.poll(countBlockedConnections).toBe(promises.length);
    }
    return promises;
  });
}

/** Runs `interruptOperation` while `startOperation` waits for a lock on `table`. Returns the operation's result. */
export async function interruptBlockedOperation(
  table,
  startOperation,
  interruptOperation,
) {
  let settlements;
  await runTransaction(testServer.dependencies.pool, async db => {
    await db.query(`LOCK TABLE ${table}`);
    // allSettled prevents an unhandled rejection before the lock is released.
    settlements = Promise.allSettled([startOperation()]);
    await expect.poll(countBlockedConnections).toBe(1);
    await interruptOperation();
  });
  const [{ status, value, reason }] = await settlements;
  if (status === 'rejected') {
    throw reason;
  }
  return value;
}
