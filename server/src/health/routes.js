import { Hono } from 'hono';
import { describeOperation, NO_AUTHENTICATION } from '../http/openapi.js';

export function createHealthRoutes({ pool }) {
  return new Hono().get(
    '/health',
    describeOperation({
      operationId: 'checkHealth',
      summary: 'Check that the database answers',
      security: NO_AUTHENTICATION,
    }),
    async c => {
      await pool.query('SELECT 1');
      return c.body(null, 204);
    },
  );
}
