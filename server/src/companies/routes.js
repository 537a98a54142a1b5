import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { findSphereCompanies } from './queries.js';
import { networkSchema } from './schemas.js';

export function createCompanyRoutes(dependencies) {
  return new Hono().get(
    '/network',
    describeOperation({
      operationId: 'listCompanies',
      summary: "List the companies in the caller's sphere by trade and name",
      responseSchema: networkSchema,
    }),
    requireUser(dependencies),
    async c => {
      const { sphereId } = c.get('user');
      const items = await findSphereCompanies(dependencies.pool, sphereId);
      return sendJson(c, { items });
    },
  );
}
