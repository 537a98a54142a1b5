import * as v from 'valibot';
import {
  integerSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';

export const earningSchema = nameSchema(
  'Earning',
  v.object({
    id: uuidSchema,
    technicianId: uuidSchema,
    dispatchId: uuidSchema,
    amountCents: integerSchema,
    currency: v.literal('USD'),
    state: v.picklist(['pending', 'approved', 'paid']),
    month: v.string(),
    earnedAt: timestampSchema,
  }),
);
