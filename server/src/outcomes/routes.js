import { Hono } from 'hono';
import * as v from 'valibot';
import { requireUser } from '../auth/middleware.js';
import { dispatchSchema } from '../dispatches/schemas.js';
import { earningSchema } from '../earnings/schemas.js';
import { describeOperation } from '../http/openapi.js';
import { validateJsonBody } from '../http/validation.js';
import {
  requireIdempotencyKey,
  respondIdempotently,
} from '../idempotency/http.js';
import { nameSchema } from '../schemas.js';
import { outcomeInputSchema } from './schemas.js';
import { submitOutcome } from './service.js';

const outcomeReceiptSchema = nameSchema(
  'OutcomeReceipt',
  v.object({ dispatch: dispatchSchema, earning: earningSchema }),
);

export function createOutcomeRoutes(dependencies) {
  return new Hono().post(
    '/outcomes',
    describeOperation({
      operationId: 'submitOutcome',
      summary: 'Complete an on-site dispatch and create its pending earning',
      responseSchema: outcomeReceiptSchema,
    }),
    requireUser(dependencies, 'technician'),
    requireIdempotencyKey,
    ...validateJsonBody(outcomeInputSchema),
    c =>
      respondIdempotently(c, dependencies, transaction =>
        submitOutcome(transaction, c.get('user'), c.req.valid('json')),
      ),
  );
}
