export const ERROR_STATUSES = {
  invalid_request: 400,
  invitation_invalid: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  sphere_suspended: 403,
  forbidden: 403,
  not_found: 404,
  dispatch_cancelled: 409,
  offer_expired: 409,
  offer_already_answered: 409,
  invalid_transition: 409,
  payload_too_large: 413,
  slot_occupied: 422,
  sensor_in_use: 422,
  breaker_exceeds_main: 422,
  handoff_incomplete: 422,
  site_changed: 422,
  deletion_not_allowed: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
};

/** An expected refusal. Routes send it as JSON; administrator commands print its message. */
export class ApiError extends Error {
  constructor(code, message, { details, headers } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
    this.headers = headers;
  }
}

/** Returns an error with `details`, a list of `{ path, problem }`, whose first item is the message. */
export function createDetailedError(code, details) {
  const [{ path, problem }] = details;
  return new ApiError(code, `${path}: ${problem}`, { details });
}

export function createInvalidRequestError(details) {
  return createDetailedError('invalid_request', details);
}

export function createNotFoundError(description) {
  return new ApiError('not_found', `${description} was not found`);
}

/** Returns `record`, or throws `not_found` naming `description` when it is undefined. */
export function requireRecord(record, description) {
  if (!record) {
    throw createNotFoundError(description);
  }
  return record;
}
