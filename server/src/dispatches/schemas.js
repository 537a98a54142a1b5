import * as v from 'valibot';
import { eventKindSchema } from '../events/schemas.js';
import { outcomeSchema, previousOutcomeSchema } from '../outcomes/schemas.js';
import {
  createListSchema,
  createTextSchema,
  dateInputSchema,
  integerSchema,
  nameSchema,
  partnerTradeSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';
import { equipmentSchema } from '../sites/schemas.js';

export const OPEN_STATES = ['offered', 'accepted', 'en_route', 'on_site'];
export const DISPATCH_STATES = [
  ...OPEN_STATES,
  'completed',
  'declined',
  'expired',
  'cancelled',
];

const summaryEntries = {
  id: uuidSchema,
  version: integerSchema,
  state: v.picklist(DISPATCH_STATES),
  trade: partnerTradeSchema,
  companyId: uuidSchema,
  technicianId: v.nullable(uuidSchema),
  offeredAt: timestampSchema,
  expiresAt: timestampSchema,
  payoutCents: v.nullable(integerSchema),
  site: v.object({ locality: v.string(), lat: v.number(), lng: v.number() }),
  slot: v.object({ label: v.string() }),
  signatureEvent: v.object({
    kind: eventKindSchema,
    baselineAmps: v.number(),
    currentAmps: v.number(),
    sparkline: v.array(v.nullable(v.number())),
  }),
};

export const queueSchema = createListSchema(
  nameSchema('DispatchSummary', v.object(summaryEntries)),
);

/** A superset of DispatchSummary, so the app can show either as a queue row. */
export const dispatchSchema = nameSchema(
  'Dispatch',
  v.object({
    ...summaryEntries,
    eventId: v.string(),
    siteId: uuidSchema,
    companyName: v.string(),
    technicianName: v.nullable(v.string()),
    acceptedAt: v.nullable(timestampSchema),
    enRouteAt: v.nullable(timestampSchema),
    arrivedAt: v.nullable(timestampSchema),
    completedAt: v.nullable(timestampSchema),
    declinedAt: v.nullable(timestampSchema),
    cancelledAt: v.nullable(timestampSchema),
    declineReason: v.nullable(v.string()),
    site: v.object({
      ...summaryEntries.site.entries,
      id: uuidSchema,
      address: v.string(),
      customerFirstName: v.string(),
      accessNotes: v.nullable(v.string()),
    }),
    slot: v.object({
      ...summaryEntries.slot.entries,
      id: uuidSchema,
      panelName: v.string(),
      slotNumber: integerSchema,
      breakerAmps: integerSchema,
      poles: integerSchema,
    }),
    equipment: v.nullable(equipmentSchema),
    signatureEvent: v.object({
      ...summaryEntries.signatureEvent.entries,
      id: v.string(),
      detectedAt: timestampSchema,
      baselineWatts: v.number(),
      currentWatts: v.number(),
      series: v.array(
        v.object({ t: timestampSchema, amps: v.nullable(v.number()) }),
      ),
    }),
    previousOutcomes: v.array(previousOutcomeSchema),
    outcome: v.nullable(outcomeSchema),
  }),
);

export const queueQuerySchema = v.object({
  trade: v.optional(partnerTradeSchema),
});

export const transitionInputSchema = nameSchema(
  'TransitionInput',
  v.variant('action', [
    v.object({
      action: v.picklist(['accept', 'en_route', 'arrived']),
      occurredAt: dateInputSchema,
    }),
    v.object({
      action: v.literal('decline'),
      occurredAt: dateInputSchema,
      reason: createTextSchema(1, 500),
    }),
  ]),
);
