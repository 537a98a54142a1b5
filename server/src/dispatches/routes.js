import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { validateJsonBody, validateRequest } from '../http/validation.js';
import {
  requireIdempotencyKey,
  respondIdempotently,
} from '../idempotency/http.js';
import { idParamSchema } from '../schemas.js';
import { findQueue } from './queries.js';
import {
  dispatchSchema,
  queueQuerySchema,
  queueSchema,
  transitionInputSchema,
} from './schemas.js';
import { getDispatch } from './service.js';
import { transitionDispatch } from './transitions.js';

export function createDispatchRoutes(dependencies) {
  const { pool, clock } = dependencies;
  const routes = new Hono();

  routes.get(
    '/dispatches',
    describeOperation({
      operationId: 'listDispatches',
      summary: "List the open dispatches in the caller's queue",
      responseSchema: queueSchema,
    }),
    requireUser(dependencies),
    validateRequest('query', queueQuerySchema),
    async c => {
      const { trade } = c.req.valid('query');
      const items = await findQueue(pool, {
        user: c.get('user'),
        trade,
        now: clock.now(),
      });
      return sendJson(c, { items });
    },
  );

  routes.get(
    '/dispatches/:id',
    describeOperation({
      operationId: 'getDispatch',
      summary: 'Get a dispatch with its site, circuit and evidence',
      responseSchema: dispatchSchema,
    }),
    requireUser(dependencies),
    validateRequest('param', idParamSchema),
    async c => {
      const { id } = c.req.valid('param');
      return sendJson(
        c,
        await getDispatch({ db: pool, now: clock.now() }, c.get('user'), id),
      );
    },
  );

  routes.post(
    '/dispatches/:id/transition',
    describeOperation({
      operationId: 'transitionDispatch',
      summary: 'Accept, decline, start toward or arrive at a dispatch',
      responseSchema: dispatchSchema,
    }),
    requireUser(dependencies, 'technician'),
    requireIdempotencyKey,
    validateRequest('param', idParamSchema),
    ...validateJsonBody(transitionInputSchema),
    c =>
      respondIdempotently(c, dependencies, transaction =>
        transitionDispatch(
          transaction,
          c.get('user'),
          c.req.valid('param').id,
          c.req.valid('json'),
        ),
      ),
  );

  return routes;
}
