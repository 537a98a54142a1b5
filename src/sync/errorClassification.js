const RETRIED_STATUSES = [401, 429];
const RETRIED_CODES = ['sphere_suspended', 'unreadable_response'];

/** Returns whether the server refused a request permanently. Every other error is retried. */
export function isRejection({ status, code }) {
  const isClientError = status >= 400 && status < 500;
  return (
    isClientError &&
    !RETRIED_STATUSES.includes(status) &&
    !RETRIED_CODES.includes(code)
  );
}
