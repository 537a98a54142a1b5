import * as v from 'valibot';
import { photoIdsSchema } from '../photos/schemas.js';
import {
  createArraySchema,
  createIntegerSchema,
  createTextSchema,
  dateInputSchema,
  integerSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';

export const MAX_PANEL_COUNT = 6;
const MAX_SLOT_NUMBER = 84;
const MAX_REPLACED_KEY_COUNT = 100;
const MAX_VERSION = 2 ** 31 - 1;
const EQUIPMENT_TYPES = [
  'hvac',
  'water_heater',
  'well_pump',
  'septic_pump',
  'appliance',
  'other',
];

const ratingAmpsSchema = createIntegerSchema(10, 1200);

/** Stores empty text as null, so that a form which sends "" for null changes nothing. */
function createOptionalTextSchema(maxLength) {
  return v.nullish(
    v.pipe(
      createTextSchema(0, maxLength),
      v.transform(text => text || null),
    ),
    null,
  );
}

export const equipmentSchema = nameSchema(
  'Equipment',
  v.object({
    type: v.picklist(EQUIPMENT_TYPES),
    make: createTextSchema(0, 60),
    model: createTextSchema(0, 60),
    serial: createOptionalTextSchema(120),
    photoIds: photoIdsSchema,
  }),
);

const slotEntries = {
  slotNumber: createIntegerSchema(1, MAX_SLOT_NUMBER),
  breakerAmps: ratingAmpsSchema,
  poles: v.picklist([1, 2]),
  label: createTextSchema(0, 60),
  sensorId: v.nullish(createTextSchema(1, 120), null),
  equipment: v.nullish(equipmentSchema, null),
};

const secondPoleCheck = v.forward(
  v.check(
    slot => slot.poles === 1 || slot.slotNumber + 2 <= MAX_SLOT_NUMBER,
    `must be at most ${MAX_SLOT_NUMBER - 2} when poles is 2`,
  ),
  ['slotNumber'],
);

const slotSchema = nameSchema(
  'Slot',
  v.pipe(v.object({ id: uuidSchema, ...slotEntries }), secondPoleCheck),
);

export const slotInputSchema = nameSchema(
  'SlotInput',
  v.pipe(v.object({ panelId: uuidSchema, ...slotEntries }), secondPoleCheck),
);

const panelEntries = {
  name: createTextSchema(1, 60),
  mainAmps: ratingAmpsSchema,
  slots: createArraySchema(slotSchema, MAX_SLOT_NUMBER),
};

const panelSchema = nameSchema(
  'Panel',
  v.object({ id: uuidSchema, ...panelEntries }),
);

export const panelInputSchema = nameSchema(
  'PanelInput',
  v.object({ siteId: uuidSchema, ...panelEntries }),
);

export const siteContentSchema = v.object({
  address: createTextSchema(1, 200),
  locality: createTextSchema(1, 80),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  customerFirstName: createTextSchema(1, 60),
  accessNotes: createOptionalTextSchema(1000),
  panels: createArraySchema(panelSchema, MAX_PANEL_COUNT),
});

export const siteInputSchema = nameSchema(
  'SiteInput',
  v.object({
    baseVersion: createIntegerSchema(0, MAX_VERSION),
    replacedKeys: v.optional(
      createArraySchema(uuidSchema, MAX_REPLACED_KEY_COUNT),
    ),
    ...siteContentSchema.entries,
  }),
);

export const handoffInputSchema = nameSchema(
  'HandoffInput',
  v.object({
    customerAcknowledged: v.literal(true),
    occurredAt: dateInputSchema,
  }),
);

export const siteSchema = nameSchema(
  'Site',
  v.object({
    id: uuidSchema,
    version: integerSchema,
    state: v.picklist(['draft', 'mapped', 'handed_off']),
    sphereId: uuidSchema,
    companyId: uuidSchema,
    installerId: uuidSchema,
    handedOffAt: v.nullable(timestampSchema),
    updatedAt: timestampSchema,
    updatedByName: v.string(),
    revisionCount: integerSchema,
    ...siteContentSchema.entries,
  }),
);
