import * as v from 'valibot';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import {
  createTextSchema,
  integerSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';
import { siteSchema } from './schemas.js';

const SUMMARY_KEYS = [
  'id',
  'version',
  'state',
  'address',
  'locality',
  'customerFirstName',
  'handedOffAt',
  'updatedAt',
  'revisionCount',
];
const CHANGE_TYPES = [
  'site_changed',
  'panel_added',
  'panel_changed',
  'slot_added',
  'slot_changed',
];
const CHANGE_FIELDS = [
  'address',
  'locality',
  'pin',
  'customerFirstName',
  'accessNotes',
  'name',
  'mainAmps',
  'position',
  'panel',
  'slotNumber',
  'breakerAmps',
  'poles',
  'label',
  'sensorId',
  'equipmentType',
  'make',
  'model',
  'serial',
  'photoIds',
];

export const siteQuerySchema = v.object({
  search: v.optional(createTextSchema(0, 200), ''),
  handedOff: v.optional(
    v.pipe(
      v.picklist(['true', 'false']),
      v.transform(text => text === 'true'),
    ),
  ),
  ...pageQuerySchema.entries,
});

export const sitePageSchema = createPageSchema(
  nameSchema(
    'SiteSummary',
    v.object({
      ...v.pick(v.object(siteSchema.entries), SUMMARY_KEYS).entries,
      panelCount: integerSchema,
      circuitCount: v.pipe(integerSchema, v.description('Labelled slots.')),
      sensorCount: v.pipe(
        integerSchema,
        v.description('Labelled slots with a sensor.'),
      ),
      equipmentCount: v.pipe(
        integerSchema,
        v.description('Labelled slots with equipment.'),
      ),
    }),
  ),
  { inProgressCount: integerSchema, handedOffCount: integerSchema },
);

const changeValueSchema = v.nullable(
  v.union([v.string(), v.number(), v.array(uuidSchema)]),
);

const changeSchema = nameSchema(
  'SiteChange',
  v.object({
    type: v.picklist(CHANGE_TYPES),
    panel: v.nullable(v.object({ id: uuidSchema, name: v.string() })),
    slot: v.nullable(
      v.object({
        id: uuidSchema,
        slotNumber: integerSchema,
        label: v.string(),
      }),
    ),
    field: v.nullable(v.picklist(CHANGE_FIELDS)),
    before: changeValueSchema,
    after: changeValueSchema,
  }),
);

export const revisionPageSchema = createPageSchema(
  nameSchema(
    'SiteRevision',
    v.object({
      id: uuidSchema,
      revisionNumber: integerSchema,
      createdBy: uuidSchema,
      createdByName: v.string(),
      createdAt: timestampSchema,
      changes: v.array(changeSchema),
      previousSite: siteSchema,
    }),
  ),
);
