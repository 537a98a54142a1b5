import * as v from 'valibot';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import {
  integerSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';

const rateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

export const pulseQuerySchema = v.object({
  windowDays: v.optional(
    v.pipe(v.picklist(['30', '90']), v.transform(Number)),
    '30',
  ),
});

export const pastDispatchQuerySchema = v.object({
  ...pulseQuerySchema.entries,
  ...pageQuerySchema.entries,
});

export const pulseSchema = nameSchema(
  'Pulse',
  v.object({
    medianAcceptSeconds: v.nullable(v.number()),
    medianArrivalSeconds: v.nullable(v.number()),
    acceptanceRate: v.nullable(rateSchema),
    completionRate: v.nullable(rateSchema),
    acceptedCount: integerSchema,
    declinedCount: integerSchema,
    expiredCount: integerSchema,
    arrivedCount: integerSchema,
    completedCount: integerSchema,
  }),
);

export const pastDispatchPageSchema = createPageSchema(
  nameSchema(
    'PastDispatch',
    v.object({
      id: uuidSchema,
      state: v.picklist(['completed', 'declined', 'expired']),
      circuitLabel: v.string(),
      locality: v.string(),
      offeredAt: timestampSchema,
      acceptSeconds: v.nullable(integerSchema),
      arrivalSeconds: v.nullable(integerSchema),
      declineReason: v.nullable(v.string()),
    }),
  ),
);
