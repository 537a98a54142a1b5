import { runTransaction } from '../../server/src/database/pool.js';

const SAVEPOINT_STATEMENTS = new Map([
  ['BEGIN', 'SAVEPOINT service'],
  ['COMMIT', 'RELEASE SAVEPOINT service'],
  ['ROLLBACK', 'ROLLBACK TO SAVEPOINT service'],
]);

/**
 * Runs `callback(transactionPool)` in one transaction. Transactions that services start on
 * `transactionPool` become savepoints, so all of them commit or none does. Calls must not overlap.
 */
export function runInOuterTransaction(pool, callback) {
  return runTransaction(pool, client => {
    const runStatement = statement =>
      client.query(SAVEPOINT_STATEMENTS.get(statement) ?? statement);
    return callback({
      query: runStatement,
      connect: () => ({ query: runStatement, release() {} }),
    });
  });
}

/** Returns the first argument of a service that runs inside its caller's transaction. */
export function getTransaction({ pool, clock }) {
  return { db: pool, now: clock.now() };
}
