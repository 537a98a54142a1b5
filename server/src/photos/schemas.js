import * as v from 'valibot';
import {
  createArraySchema,
  dateInputSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';

const MAX_PHOTOS_PER_RECORD = 10;

export const photoIdsSchema = v.pipe(
  createArraySchema(uuidSchema, MAX_PHOTOS_PER_RECORD),
  v.check(ids => new Set(ids).size === ids.length, 'must not repeat an ID'),
);

export const photoUploadSchema = v.object({
  id: uuidSchema,
  takenAt: dateInputSchema,
  file: v.pipe(
    v.file(),
    v.minSize(1, 'must not be empty'),
    v.metadata({ type: 'string', format: 'binary' }),
  ),
});

export const photoQuerySchema = v.object({
  size: v.optional(v.picklist(['full', 'thumbnail']), 'full'),
});

export const photoSchema = nameSchema(
  'Photo',
  v.object({
    id: uuidSchema,
    ownerId: uuidSchema,
    takenAt: timestampSchema,
    uploaded: v.boolean(),
  }),
);
