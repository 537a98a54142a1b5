import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// A transaction that waits for a lock holds a pool connection, so the wait is bounded.
const LOCK_TIMEOUT_MS = 10_000;
// Releases the locks of a process that froze or lost its network inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// count() and sum() return bigint, which pg parses to a string by default.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Returns a pool that has reached the database once, or throws a one-line error. */
export async function connectPool(
  databaseUrl,
  logger,
  { queryTimeoutMs } = {},
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // An 'error' event with no listener ends the process. Checked-out clients emit their own.
  const logConnectionError = error =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
      { cause: error },
    );
  }
}

/** Runs `callback(client)` in a transaction and returns its result. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  let connectionError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(rollbackError => {
      connectionError = rollbackError;
    });
    throw error;
  } finally {
    // Passing an error destroys the connection instead of returning it to the pool.
    client.release(connectionError);
  }
}
