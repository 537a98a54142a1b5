import * as v from 'valibot';
import { eventKindSchema } from '../events/schemas.js';
import { nameSchema, partnerTradeSchema, uuidSchema } from '../schemas.js';

export const pushTokenSchema = nameSchema(
  'PushToken',
  v.object({ token: v.string() }),
);

export const firstFrameSchema = v.pipe(
  v.string(),
  v.parseJson(),
  pushTokenSchema,
);

export const pushMessageSchema = nameSchema(
  'PushMessage',
  v.object({
    type: v.picklist(['offered', 'withdrawn', 'cancelled']),
    dispatchId: uuidSchema,
    trade: partnerTradeSchema,
    circuitLabel: v.string(),
    eventKind: eventKindSchema,
    locality: v.string(),
  }),
);
