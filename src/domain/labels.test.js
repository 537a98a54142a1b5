import { components } from '../../server/openapi.json';
import * as labels from './labels';

const { schemas } = components;

test.each([
  ['TRADE_LABELS', schemas.Company.properties.trade],
  ['EVENT_KIND_LABELS', schemas.SignatureEventInput.properties.kind],
  ['EVENT_KIND_DESCRIPTIONS', schemas.SignatureEventInput.properties.kind],
  ['DISPATCH_STATE_LABELS', schemas.Dispatch.properties.state],
  ['EQUIPMENT_TYPE_LABELS', schemas.Equipment.properties.type],
  ['OUTCOME_CATEGORY_LABELS', schemas.Outcome.properties.category],
])("%s covers the API's values", (name, schema) => {
  expect(new Set(Object.keys(labels[name]))).toEqual(new Set(schema.enum));
});
