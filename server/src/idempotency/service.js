import { subDays } from 'date-fns/subDays';
import { runTransaction } from '../database/pool.js';
import { ApiError } from '../errors.js';
import {
  deleteIdempotencyKeysBefore,
  findIdempotencyKey,
  insertIdempotencyKey,
  updateResponseBody,
} from './queries.js';

const RETENTION_DAYS = 90;

/**
 * Runs `write(transaction)` at most once for a user's `key` and returns its result.
 * `transaction` is `{ db, now }`. A replay returns the stored result; a failed write stores nothing.
 */
export function runIdempotentWrite(
  { pool, clock },
  { userId, key, requestHash },
  write,
) {
  return runTransaction(pool, async db => {
    const now = clock.now();
    if (await insertIdempotencyKey(db, { userId, key, requestHash, now })) {
      const responseBody = await write({ db, now });
      await updateResponseBody(db, { userId, key, responseBody });
      return responseBody;
    }
    const stored = await findIdempotencyKey(db, { userId, key });
    if (!stored.requestHash.equals(requestHash)) {
      throw new ApiError(
        'idempotency_key_reused',
        `Idempotency-Key ${key} was used for a different request`,
      );
    }
    return stored.responseBody;
  });
}

export function pruneIdempotencyKeys({ pool, clock }) {
  return deleteIdempotencyKeysBefore(
    pool,
    subDays(clock.now(), RETENTION_DAYS),
  );
}
