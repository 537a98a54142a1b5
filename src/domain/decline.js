import * as v from 'valibot';
import { createTextSchema } from './validation';

export const OTHER_REASON = 'Other';
const PRESET_REASONS = [
  'Too far away',
  'Fully booked',
  "Don't service this equipment",
];
export const DECLINE_REASONS = [...PRESET_REASONS, OTHER_REASON];

/** Its output is the reason to send. */
export const declineFormSchema = v.pipe(
  v.variant(
    'choice',
    [
      v.object({ choice: v.picklist(PRESET_REASONS) }),
      v.object({
        choice: v.literal(OTHER_REASON),
        otherReason: createTextSchema({
          minLength: 1,
          maxLength: 500,
          minLengthMessage: "Say why you're declining",
        }),
      }),
    ],
    'Choose a reason to decline',
  ),
  v.transform(({ choice, otherReason }) => otherReason ?? choice),
);
