import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { buildPage } from '../http/pagination.js';
import { validateRequest } from '../http/validation.js';
import { computePulse, findPastDispatches } from './queries.js';
import {
  pastDispatchPageSchema,
  pastDispatchQuerySchema,
  pulseQuerySchema,
  pulseSchema,
} from './schemas.js';

export function createPulseRoutes(dependencies) {
  const { pool, clock } = dependencies;
  const routes = new Hono();
  const requireTechnician = requireUser(dependencies, 'technician');

  function getFilter(c) {
    return {
      ...c.req.valid('query'),
      userId: c.get('user').id,
      now: clock.now(),
    };
  }

  routes.get(
    '/pulse',
    describeOperation({
      operationId: 'getPulse',
      summary: "Get the caller's response figures for the last 30 or 90 days",
      responseSchema: pulseSchema,
    }),
    requireTechnician,
    validateRequest('query', pulseQuerySchema),
    async c => sendJson(c, await computePulse(pool, getFilter(c))),
  );

  routes.get(
    '/pulse/dispatches',
    describeOperation({
      operationId: 'listPastDispatches',
      summary: "List the caller's past dispatches with timings, newest first",
      responseSchema: pastDispatchPageSchema,
    }),
    requireTechnician,
    validateRequest('query', pastDispatchQuerySchema),
    async c => {
      const filter = getFilter(c);
      const rows = await findPastDispatches(pool, filter);
      return sendJson(c, buildPage(rows, filter.limit, 'offeredAt'));
    },
  );

  return routes;
}
