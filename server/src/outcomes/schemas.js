import * as v from 'valibot';
import { photoIdsSchema } from '../photos/schemas.js';
import {
  createArraySchema,
  createIntegerSchema,
  createTextSchema,
  dateInputSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';

const CATEGORIES = [
  'equipment_fault',
  'wiring',
  'false_alarm',
  'customer_misuse',
  'other',
];
const MAX_PART_COUNT = 50;

const partSchema = v.object({
  name: createTextSchema(1, 120),
  qty: createIntegerSchema(1, 99),
});

const reportEntries = {
  id: uuidSchema,
  category: v.picklist(CATEGORIES),
  // No minimum in a response: input counts UTF-16 code units, but JSON Schema counts code points.
  finding: v.string(),
  workDone: createTextSchema(0, 2000),
  parts: createArraySchema(partSchema, MAX_PART_COUNT),
  fixed: v.boolean(),
};

const outcomeEntries = {
  ...reportEntries,
  dispatchId: uuidSchema,
  followUp: v.boolean(),
  photoIds: photoIdsSchema,
};

export const outcomeInputSchema = nameSchema(
  'OutcomeInput',
  v.object({
    ...outcomeEntries,
    finding: createTextSchema(10, 2000),
    occurredAt: dateInputSchema,
  }),
);

export const outcomeSchema = nameSchema(
  'Outcome',
  v.object({
    ...outcomeEntries,
    status: v.literal('submitted'),
    submittedAt: timestampSchema,
  }),
);

export const previousOutcomeSchema = nameSchema(
  'PreviousOutcome',
  v.object({ ...reportEntries, submittedAt: timestampSchema }),
);
