import { Hono } from 'hono';
import { authenticateApiKey } from '../api-keys/service.js';
import { getBearerToken } from '../auth/middleware.js';
import { sendJson } from '../http/json.js';
import { API_KEY_AUTHENTICATION, describeOperation } from '../http/openapi.js';
import { validateJsonBody } from '../http/validation.js';
import { eventInputSchema, eventReceiptSchema } from './schemas.js';
import { receiveEvent } from './service.js';

const MAX_EVENT_MEGABYTES = 8;

export function createEventRoutes(dependencies) {
  async function requireApiKey(c, next) {
    c.set(
      'sphereId',
      await authenticateApiKey(dependencies, getBearerToken(c)),
    );
    await next();
  }

  return new Hono().post(
    '/events',
    describeOperation({
      operationId: 'receiveEvent',
      summary: 'Report a signature change; a repeated ID creates nothing',
      security: API_KEY_AUTHENTICATION,
      responseSchema: eventReceiptSchema,
    }),
    requireApiKey,
    ...validateJsonBody(eventInputSchema, {
      maxMegabytes: MAX_EVENT_MEGABYTES,
    }),
    async c =>
      sendJson(
        c,
        await receiveEvent(
          dependencies,
          c.get('sphereId'),
          c.req.valid('json'),
        ),
      ),
  );
}
