import { upgradeWebSocket } from '@hono/node-server';
import { Hono } from 'hono';
import { requireUser } from '../auth/middleware.js';
import { createInvalidRequestError } from '../errors.js';
import { sendJson } from '../http/json.js';
import {
  describeJson,
  describeOperation,
  NO_AUTHENTICATION,
} from '../http/openapi.js';
import { pushMessageSchema, pushTokenSchema } from './schemas.js';
import { issuePushToken, revokePushToken } from './service.js';

export function createPushRoutes(dependencies) {
  const routes = new Hono();

  routes.post(
    '/push/token',
    describeOperation({
      operationId: 'createPushToken',
      summary:
        "Create a receive-only token, replacing this sign-in's earlier one",
      responseSchema: pushTokenSchema,
    }),
    requireUser(dependencies),
    async c => {
      const token = await issuePushToken(dependencies, c.get('user').sessionId);
      return sendJson(c, { token });
    },
  );

  routes.delete(
    '/push/token',
    describeOperation({
      operationId: 'deletePushToken',
      summary: "Revoke this sign-in's push token",
    }),
    requireUser(dependencies),
    async c => {
      await revokePushToken(dependencies, c.get('user').sessionId);
      return c.body(null, 204);
    },
  );

  routes.get(
    '/push/socket',
    describeOperation({
      operationId: 'openPushSocket',
      summary: "Open a WebSocket; the client's first frame is a PushToken",
      security: NO_AUTHENTICATION,
      responses: {
        101: describeJson(
          'Each server frame is one message',
          pushMessageSchema,
        ),
      },
    }),
    upgradeWebSocket(() => ({
      onOpen: (_, socket) => dependencies.pushServer.acceptSocket(socket.raw),
    })),
    () => {
      throw createInvalidRequestError([
        { path: 'upgrade', problem: 'must be websocket' },
      ]);
    },
  );

  return routes;
}
