import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { computeSha256 } from '../secrets.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 100;
const COUNTED_ERROR_CODES = ['invalid_credentials', 'invitation_invalid'];

function createLimiter(pool, points) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
    points,
  });
}

/** Consumes one of `maxFailures` points for `subject` and returns a function that refunds it. */
async function consumePoint(pool, subject, maxFailures) {
  const limiter = createLimiter(pool, maxFailures);
  const key = computeSha256(subject).toString('base64url');
  try {
    await limiter.consume(key);
    return () => limiter.reward(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    // A refused attempt is not a failure. Keeping its point would let a burst lock the account.
    await limiter.reward(key);
    const seconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(
      'rate_limited',
      `Too many failed attempts; retry in ${seconds} s`,
      {
        headers: { 'Retry-After': String(seconds) },
      },
    );
  }
}

/**
 * Runs `attempt` unless the client has failed too often. Points are consumed first and refunded
 * afterwards, because checking first would admit any number of concurrent attempts.
 */
export async function limitFailedAttempts(
  { pool },
  { email, clientAddress },
  attempt,
) {
  const refunds = [];
  const refundPoints = () => Promise.all(refunds.map(refund => refund()));
  try {
    refunds.push(
      await consumePoint(pool, clientAddress, MAX_FAILURES_PER_ADDRESS),
    );
    refunds.push(
      await consumePoint(
        pool,
        `${clientAddress} ${email}`,
        MAX_FAILURES_PER_EMAIL_AND_ADDRESS,
      ),
    );
    const result = await attempt();
    await refundPoints();
    return result;
  } catch (error) {
    if (!COUNTED_ERROR_CODES.includes(error.code)) {
      await refundPoints();
    }
    throw error;
  }
}

export function pruneRateLimits({ pool }) {
  return createLimiter(pool, MAX_FAILURES_PER_ADDRESS).clearExpired(Date.now());
}
