import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { describeOperation } from '../http/openapi.js';
import { validateJsonBody } from '../http/validation.js';
import { findUser } from './queries.js';
import { profileInputSchema, userSchema } from './schemas.js';
import { updateProfile } from './service.js';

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
    async c => sendJson(c, await findUser(dependencies.pool, c.get('user').id)),
  );

  routes.patch(
    '/me',
    describeOperation({
      operationId: 'updateCurrentUser',
      summary: "Change the signed-in user's name, phone or photo",
      responseSchema: userSchema,
    }),
    requireUser(dependencies),
    ...validateJsonBody(profileInputSchema),
    async c =>
      sendJson(
        c,
        await updateProfile(
          dependencies,
          c.get('user').id,
          c.req.valid('json'),
        ),
      ),
  );

  return routes;
}
