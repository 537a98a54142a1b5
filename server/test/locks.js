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

/** Starts `operation`, and runs `interrupt` while it waits for a lock on `table`. Returns its result. */
export async function interruptBlockedOperation(table, operation, interrupt) {
  const { settlement } = await runTransaction(
    testServer.dependencies.pool,
    async db => {
      await db.query(`LOCK TABLE ${table}`);
      // Handles a rejection that occurs before the lock is released.
      const pendingSettlement = Promise.allSettled([operation()]);
      await expect.poll(countBlockedConnections).toBe(1);
      await interrupt();
      return { settlement: pendingSettlement };
    },
  );
  const [{ value, reason }] = await settlement;
  return value ?? Promise.reject(reason);
}
