import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { pageQuerySchema } from '../http/pagination.js';
import { validateJsonBody, validateRequest } from '../http/validation.js';
import {
  requireIdempotencyKey,
  respondIdempotently,
} from '../idempotency/http.js';
import { idParamSchema } from '../schemas.js';
import {
  revisionPageSchema,
  sitePageSchema,
  siteQuerySchema,
} from './list-schemas.js';
import { getRevisionPage, getSitePage } from './lists.js';
import {
  deletePanel,
  deleteSlot,
  savePanel,
  saveSlot,
} from './panel-service.js';
import {
  handoffInputSchema,
  panelInputSchema,
  siteInputSchema,
  siteSchema,
  slotInputSchema,
} from './schemas.js';
import { deleteSite, getSite, handOffSite, saveSite } from './service.js';

export function createSiteRoutes(dependencies) {
  const { pool } = dependencies;
  const routes = new Hono();
  const requireElectrician = requireUser(dependencies, 'hub_electrician');
  const validateId = validateRequest('param', idParamSchema);
  const writeMiddleware = [
    requireElectrician,
    requireIdempotencyKey,
    validateId,
  ];

  function respondToWrite(c, serviceFunction) {
    const { id } = c.req.valid('param');
    return respondIdempotently(c, dependencies, transaction =>
      serviceFunction(transaction, c.get('user'), id, c.req.valid('json')),
    );
  }

  routes.get(
    '/sites',
    describeOperation({
      operationId: 'listSites',
      summary: "List the company's sites, most recently saved first",
      responseSchema: sitePageSchema,
    }),
    requireElectrician,
    validateRequest('query', siteQuerySchema),
    async c =>
      sendJson(c, await getSitePage(pool, c.get('user'), c.req.valid('query'))),
  );

  routes.get(
    '/sites/:id',
    describeOperation({
      operationId: 'getSite',
      summary: 'Get a site with its panels, slots and equipment',
      responseSchema: siteSchema,
    }),
    requireElectrician,
    validateId,
    async c =>
      sendJson(c, await getSite(pool, c.get('user'), c.req.valid('param').id)),
  );

  routes.get(
    '/sites/:id/revisions',
    describeOperation({
      operationId: 'listSiteRevisions',
      summary: 'List the edits made after handoff, newest first',
      responseSchema: revisionPageSchema,
    }),
    requireElectrician,
    validateId,
    validateRequest('query', pageQuerySchema),
    async c => {
      const { id } = c.req.valid('param');
      const query = c.req.valid('query');
      return sendJson(c, await getRevisionPage(pool, c.get('user'), id, query));
    },
  );

  routes.put(
    '/sites/:id',
    describeOperation({
      operationId: 'saveSite',
      summary: 'Create or replace a whole site',
      responseSchema: siteSchema,
    }),
    ...writeMiddleware,
    ...validateJsonBody(siteInputSchema),
    c => respondToWrite(c, saveSite),
  );

  routes.delete(
    '/sites/:id',
    describeOperation({
      operationId: 'deleteSite',
      summary: 'Delete a draft site and return its last state',
      responseSchema: siteSchema,
    }),
    ...writeMiddleware,
    c => respondToWrite(c, deleteSite),
  );

  routes.post(
    '/sites/:id/handoff',
    describeOperation({
      operationId: 'handOffSite',
      summary: 'Hand a site off, so that its events create dispatches',
      responseSchema: siteSchema,
    }),
    ...writeMiddleware,
    ...validateJsonBody(handoffInputSchema),
    c => respondToWrite(c, handOffSite),
  );

  routes.put(
    '/panels/:id',
    describeOperation({
      operationId: 'savePanel',
      summary: 'Create or replace a panel with its slots',
      responseSchema: siteSchema,
    }),
    ...writeMiddleware,
    ...validateJsonBody(panelInputSchema),
    c => respondToWrite(c, savePanel),
  );

  routes.delete(
    '/panels/:id',
    describeOperation({
      operationId: 'deletePanel',
      summary: 'Delete a panel before handoff',
      responseSchema: siteSchema,
    }),
    ...writeMiddleware,
    c => respondToWrite(c, deletePanel),
  );

  routes.put(
    '/slots/:id',
    describeOperation({
      operationId: 'saveSlot',
      summary: 'Create, replace or move a slot',
      responseSchema: siteSchema,
    }),
    ...writeMiddleware,
    ...validateJsonBody(slotInputSchema),
    c => respondToWrite(c, saveSlot),
  );

  routes.delete(
    '/slots/:id',
    describeOperation({
      operationId: 'deleteSlot',
      summary: 'Delete a slot before handoff',
      responseSchema: siteSchema,
    }),
    ...writeMiddleware,
    c => respondToWrite(c, deleteSlot),
  );

  return routes;
}
