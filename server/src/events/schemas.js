import { setImmediate } from 'node:timers/promises';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import {
  createArraySchema,
  createTextSchema,
  dateInputSchema,
  nameSchema,
  uuidSchema,
} from '../schemas.js';

const MAX_SERIES_LENGTH = 100_000;
const POINTS_PER_EVENT_LOOP_TURN = 1_000;

const readingSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(10_000_000));
const pointSchema = v.object({ t: dateInputSchema, amps: readingSchema });

/** Like v.array(pointSchema), but it yields to other requests and stops at the first invalid point. */
async function parsePoints({ dataset: { value: input }, addIssue, NEVER }) {
  const points = [];
  for (const [index, value] of input.entries()) {
    if (index % POINTS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
    const { output, issues } = v.safeParse(pointSchema, value);
    if (issues) {
      const [{ message, path = [] }] = issues;
      const indexItem = {
        type: 'array',
        origin: 'value',
        input,
        key: index,
        value,
      };
      addIssue({ message, path: [indexItem, ...path] });
      return NEVER;
    }
    points.push(output);
  }
  return points;
}

const seriesSchema = v.pipeAsync(
  createArraySchema(v.unknown(), MAX_SERIES_LENGTH),
  v.metadata({
    items: toJsonSchema(pointSchema, {
      typeMode: 'input',
      target: 'openapi-3.0',
    }),
  }),
  v.rawTransformAsync(parsePoints),
);

export const eventKindSchema = v.picklist([
  'current_rise',
  'current_drop',
  'short_cycling',
  'no_draw',
  'noise',
]);

export const eventInputSchema = v.pipeAsync(
  v.objectAsync({
    id: createTextSchema(1, 200),
    siteId: uuidSchema,
    slotId: uuidSchema,
    detectedAt: dateInputSchema,
    kind: eventKindSchema,
    baselineAmps: readingSchema,
    currentAmps: readingSchema,
    baselineWatts: readingSchema,
    currentWatts: readingSchema,
    series: seriesSchema,
  }),
  v.metadata({ ref: 'SignatureEventInput' }),
);

export const eventReceiptSchema = nameSchema(
  'EventReceipt',
  v.object({ eventId: v.string(), dispatchId: v.nullable(uuidSchema) }),
);
