import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { pageQuerySchema } from '../http/pagination.js';
import { validateRequest } from '../http/validation.js';
import { earningPageSchema } from './schemas.js';
import { getEarningPage } from './service.js';

export function createEarningRoutes(dependencies) {
  return new Hono().get(
    '/earnings',
    describeOperation({
      operationId: 'listEarnings',
      summary: "List the caller's earnings, newest first, with monthly totals",
      responseSchema: earningPageSchema,
    }),
    requireUser(dependencies, 'technician'),
    validateRequest('query', pageQuerySchema),
    async c =>
      sendJson(
        c,
        await getEarningPage(dependencies, c.get('user'), c.req.valid('query')),
      ),
  );
}
