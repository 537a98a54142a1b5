import * as v from 'valibot';
import { sendJson } from '../http/json.js';
import { validateRequest } from '../http/validation.js';
import { uuidSchema } from '../schemas.js';
import { computeSha256 } from '../secrets.js';
import { runIdempotentWrite } from './service.js';

export const requireIdempotencyKey = validateRequest(
  'header',
  v.object({ 'idempotency-key': uuidSchema }),
);

/** Responds with the result of `write(transaction)`, run at most once for the request's key. */
export async function respondIdempotently(c, dependencies, write) {
  const { method, path } = c.req;
  const request = {
    userId: c.get('user').id,
    key: c.req.valid('header')['idempotency-key'],
    requestHash: computeSha256(
      JSON.stringify([method, path, c.req.valid('json')]),
    ),
  };
  return sendJson(c, await runIdempotentWrite(dependencies, request, write));
}
