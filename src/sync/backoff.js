/** Returns a capped exponential delay for the `failureCount`th failure, with jitter of up to half. */
export function getBackoffDelayMs(
  failureCount,
  { backoffBaseMs, backoffCapMs },
) {
  const delayMs = Math.min(
    backoffBaseMs * 2 ** (failureCount - 1),
    backoffCapMs,
  );
  return delayMs * (1 - Math.random() / 2);
}
