import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { describeOperation } from '../http/openapi.js';
import { findUser } from './queries.js';
import { userSchema } from './schemas.js';

export function createUserRoutes(dependencies) {
  const routes = new Hono();

  routes.get(
    '/me',
    describeOperation({
      operationId: 'getCurrentUser',
      summary: 'Get the signed-in user',
      responseSchema: userSchema,
    }),
    requireUser(dependencies),
    async c => c.json(await findUser(dependencies.pool, c.get('user').id)),
  );

  return routes;
}
