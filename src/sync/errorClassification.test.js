import { isRejection } from './errorClassification';

test.each([
  [400, 'invalid_request'],
  [403, 'forbidden'],
  [404, 'not_found'],
  [409, 'dispatch_cancelled'],
  [413, 'payload_too_large'],
  [422, 'idempotency_key_reused'],
])('status %s with code %s is a rejection', (status, code) => {
  expect(isRejection({ status, code })).toBe(true);
});

test.each([
  [undefined, 'network_error'],
  [undefined, 'aborted'],
  [undefined, 'storage_failed'],
  [401, 'unauthenticated'],
  [403, 'sphere_suspended'],
  [409, 'unreadable_response'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('status %s with code %s is retried', (status, code) => {
  expect(isRejection({ status, code })).toBe(false);
});
