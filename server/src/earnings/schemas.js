import * as v from 'valibot';
import { createPageSchema } from '../http/pagination.js';
import {
  integerSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';

export const monthSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month such as 2027-01'),
);

const earningEntries = {
  id: uuidSchema,
  technicianId: uuidSchema,
  dispatchId: uuidSchema,
  amountCents: integerSchema,
  currency: v.literal('USD'),
  state: v.picklist(['pending', 'approved', 'paid']),
  month: monthSchema,
  earnedAt: timestampSchema,
};

const monthlyTotalSchema = nameSchema(
  'MonthlyTotal',
  v.object({
    month: monthSchema,
    jobCount: integerSchema,
    pendingCents: integerSchema,
    approvedCents: integerSchema,
    paidCents: integerSchema,
    totalCents: integerSchema,
  }),
);

export const earningSchema = nameSchema('Earning', v.object(earningEntries));

export const earningPageSchema = createPageSchema(
  nameSchema(
    'EarningEntry',
    v.object({
      ...earningEntries,
      circuitLabel: v.string(),
      locality: v.string(),
    }),
  ),
  {
    monthlyTotals: v.array(monthlyTotalSchema),
    timeZone: v.string(),
    currentMonth: monthSchema,
  },
);
