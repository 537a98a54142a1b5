import * as v from 'valibot';

export const MAX_PHOTO_COUNT = 10;

/** Only a photo that was added in the form, and so needs an upload, has `takenAt`. */
export const photoSchema = v.object({
  id: v.string(),
  takenAt: v.optional(v.string()),
});

export const photoListSchema = v.pipe(
  v.array(photoSchema),
  v.maxLength(MAX_PHOTO_COUNT, `Keep ${MAX_PHOTO_COUNT} photos or fewer`),
);
