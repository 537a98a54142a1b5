import * as v from 'valibot';
import {
  createTextSchema,
  dateInputSchema,
  nameSchema,
  uuidSchema,
} from '../schemas.js';

const MAX_SERIES_LENGTH = 100_000;

const readingSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(10_000_000));

export const eventKindSchema = v.picklist([
  'current_rise',
  'current_drop',
  'short_cycling',
  'no_draw',
  'noise',
]);

export const eventInputSchema = nameSchema(
  'SignatureEventInput',
  v.object({
    id: createTextSchema(1, 200),
    siteId: uuidSchema,
    slotId: uuidSchema,
    detectedAt: dateInputSchema,
    kind: eventKindSchema,
    baselineAmps: readingSchema,
    currentAmps: readingSchema,
    baselineWatts: readingSchema,
    currentWatts: readingSchema,
    series: v.pipe(
      v.array(v.object({ t: dateInputSchema, amps: readingSchema })),
      v.maxLength(MAX_SERIES_LENGTH),
    ),
  }),
);

export const eventReceiptSchema = nameSchema(
  'EventReceipt',
  v.object({ eventId: v.string(), dispatchId: v.nullable(uuidSchema) }),
);
