import * as v from 'valibot';
import {
  nameSchema,
  partnerTradeSchema,
  roleSchema,
  uuidSchema,
} from '../schemas.js';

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
