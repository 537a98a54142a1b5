import * as v from 'valibot';
import { OUTCOME_CATEGORY_LABELS } from './labels';
import { photoListSchema } from './photos';
import { createTextSchema } from './validation';

export const MAX_OUTCOME_TEXT_LENGTH = 2000;
export const MAX_PART_COUNT = 50;
export const MAX_PART_QUANTITY = 99;

export const EMPTY_OUTCOME_VALUES = {
  category: null,
  finding: '',
  workDone: '',
  parts: [],
  photos: [],
  fixed: null,
  followUp: false,
};

const partSchema = v.object({
  name: createTextSchema({
    minLength: 1,
    maxLength: 120,
    minLengthMessage: 'Name this part, or remove it',
  }),
  qty: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_PART_QUANTITY),
  ),
});

export const outcomeFormSchema = v.object({
  category: v.picklist(
    Object.keys(OUTCOME_CATEGORY_LABELS),
    'Choose what you found',
  ),
  finding: createTextSchema({
    minLength: 10,
    maxLength: MAX_OUTCOME_TEXT_LENGTH,
    minLengthMessage: 'Describe the finding in at least 10 characters',
  }),
  workDone: createTextSchema({ maxLength: MAX_OUTCOME_TEXT_LENGTH }),
  parts: v.pipe(v.array(partSchema), v.maxLength(MAX_PART_COUNT)),
  photos: photoListSchema,
  fixed: v.boolean('Choose Yes or No'),
  followUp: v.boolean(),
});

/** Returns outcome form `values` in the shape of the API's outcome. */
export function toOutcome({ photos, ...values }) {
  return { ...values, photoIds: photos.map(photo => photo.id) };
}
