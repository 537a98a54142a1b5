import { Hono } from 'hono';
import { getClientAddress } from '../http/client-address.js';
import { sendJson } from '../http/json.js';
import { describeOperation, NO_AUTHENTICATION } from '../http/openapi.js';
import { validateJsonBody } from '../http/validation.js';
import { getBearerToken } from './middleware.js';
import { limitFailedAttempts } from './rate-limits.js';
import * as schemas from './schemas.js';
import * as service from './service.js';

export function createAuthRoutes(dependencies) {
  const routes = new Hono();

  function callWithRateLimit(c, serviceFunction) {
    const body = c.req.valid('json');
    const clientAddress = getClientAddress(c, dependencies.config);
    return limitFailedAttempts(
      dependencies,
      { email: body.email, clientAddress },
      () => serviceFunction(dependencies, body),
    );
  }

  routes.post(
    '/auth/invite/verify',
    describeOperation({
      operationId: 'verifyInvitation',
      summary: 'Check an invitation or reset code without using it',
      security: NO_AUTHENTICATION,
    }),
    ...validateJsonBody(schemas.verifyInvitationSchema),
    async c => {
      await callWithRateLimit(c, service.verifyInvitation);
      return c.body(null, 204);
    },
  );

  routes.post(
    '/auth/invite/redeem',
    describeOperation({
      operationId: 'redeemInvitation',
      summary: 'Set a password with an invitation or reset code, and sign in',
      security: NO_AUTHENTICATION,
      responseSchema: schemas.sessionSchema,
    }),
    ...validateJsonBody(schemas.redeemInvitationSchema),
    async c =>
      sendJson(c, await callWithRateLimit(c, service.redeemInvitation)),
  );

  routes.post(
    '/auth/login',
    describeOperation({
      operationId: 'logIn',
      summary: 'Sign in',
      security: NO_AUTHENTICATION,
      responseSchema: schemas.sessionSchema,
    }),
    ...validateJsonBody(schemas.loginSchema),
    async c => sendJson(c, await callWithRateLimit(c, service.logIn)),
  );

  routes.post(
    '/auth/refresh',
    describeOperation({
      operationId: 'refreshSession',
      summary: 'Exchange a refresh token for a new token pair',
      security: NO_AUTHENTICATION,
      responseSchema: schemas.sessionSchema,
    }),
    ...validateJsonBody(schemas.refreshSchema),
    async c => {
      const { refreshToken } = c.req.valid('json');
      return sendJson(
        c,
        await service.refreshSession(dependencies, refreshToken),
      );
    },
  );

  routes.post(
    '/auth/logout',
    describeOperation({
      operationId: 'logOut',
      summary: "Revoke this sign-in's access, refresh and push tokens",
    }),
    async c => {
      await service.logOut(dependencies, getBearerToken(c));
      return c.body(null, 204);
    },
  );

  return routes;
}
