import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { describeOperation } from '../http/openapi.js';
import { validateJsonBody, validateRequest } from '../http/validation.js';
import {
  requireIdempotencyKey,
  respondIdempotently,
} from '../idempotency/http.js';
import { idParamSchema } from '../schemas.js';
import { handoffInputSchema, siteInputSchema, siteSchema } from './schemas.js';
import { handOffSite, saveSite } from './service.js';

export function createSiteRoutes(dependencies) {
  const routes = new Hono();
  const requireElectrician = requireUser(dependencies, 'hub_electrician');

  routes.put(
    '/sites/:id',
    describeOperation({
      operationId: 'saveSite',
      summary: 'Create or replace a whole site',
      responseSchema: siteSchema,
    }),
    requireElectrician,
    requireIdempotencyKey,
    validateRequest('param', idParamSchema),
    ...validateJsonBody(siteInputSchema),
    c =>
      respondIdempotently(c, dependencies, transaction =>
        saveSite(
          transaction,
          c.get('user'),
          c.req.valid('param').id,
          c.req.valid('json'),
        ),
      ),
  );

  routes.post(
    '/sites/:id/handoff',
    describeOperation({
      operationId: 'handOffSite',
      summary: 'Hand a site off, so that its events create dispatches',
      responseSchema: siteSchema,
    }),
    requireElectrician,
    requireIdempotencyKey,
    validateRequest('param', idParamSchema),
    ...validateJsonBody(handoffInputSchema),
    c =>
      respondIdempotently(c, dependencies, transaction =>
        handOffSite(
          transaction,
          c.get('user'),
          c.req.valid('param').id,
          c.req.valid('json'),
        ),
      ),
  );

  return routes;
}
