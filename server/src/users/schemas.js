import * as v from 'valibot';
import {
  displayNameSchema,
  nameSchema,
  partnerTradeSchema,
  roleSchema,
  uuidSchema,
} from '../schemas.js';

// 7 to 15 digits with any usual separators, then an optional extension.
const PHONE_PATTERN =
  /^\(?\+?([\s()./\p{Dash}]*\d){7,15}\)?([\s,]*(x|ext\.?|extension|#)\s*\d{1,6})?$/iu;

/** Keeps the number as typed. An empty one becomes null. */
const phoneSchema = v.pipe(
  v.string(),
  v.maxLength(40),
  // A number copied from a contacts app is wrapped in invisible direction marks.
  v.transform(text => text.replace(/\p{Format}/gu, '').trim() || null),
  v.check(
    phone => phone === null || PHONE_PATTERN.test(phone),
    'must be a phone number with 7 to 15 digits',
  ),
);

export const profileInputSchema = nameSchema(
  'ProfileInput',
  v.object({
    displayName: v.optional(displayNameSchema),
    phone: v.nullish(phoneSchema),
    photoId: v.nullish(uuidSchema),
  }),
);

export const userSchema = nameSchema(
  'User',
  v.object({
    id: uuidSchema,
    email: v.string(),
    displayName: v.string(),
    phone: v.nullable(v.string()),
    role: roleSchema,
    trade: v.nullable(partnerTradeSchema),
    companyId: uuidSchema,
    companyName: v.string(),
    sphereId: uuidSchema,
    sphereName: v.string(),
    photoId: v.nullable(uuidSchema),
    photoUrl: v.nullable(v.string()),
  }),
);
