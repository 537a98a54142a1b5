import * as v from 'valibot';
import {
  companyTradeSchema,
  createListSchema,
  integerSchema,
  nameSchema,
  uuidSchema,
} from '../schemas.js';

export const networkSchema = createListSchema(
  nameSchema(
    'Company',
    v.object({
      id: uuidSchema,
      name: v.string(),
      trade: companyTradeSchema,
      sphereId: uuidSchema,
      activeTechCount: integerSchema,
    }),
  ),
);
