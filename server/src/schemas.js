import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';

export const PARTNER_TRADES = [
  'hvac',
  'plumbing',
  'well',
  'septic',
  'appliance',
];
export const COMPANY_TRADES = [...PARTNER_TRADES, 'electrical'];
export const ROLES = ['technician', 'hub_electrician'];
export const BYTES_PER_MEGABYTE = 1024 * 1024;

// Valibot's default messages quote the received value, which can be a password or a token.
v.setGlobalMessage(issue => {
  if (issue.input === undefined) {
    return 'is required';
  }
  if (issue.type.endsWith('length')) {
    return `length must be ${issue.expected}`;
  }
  return `must be ${issue.expected ?? `a valid ${issue.type}`}`;
});

/** Registers `schema` in openapi.json as the component `name`. */
export function nameSchema(name, schema) {
  return v.pipe(schema, v.metadata({ ref: name }));
}

/** Returns a schema for text that PostgreSQL can store. Lengths are UTF-16 code units after trimming. */
export function createTextSchema(minLength, maxLength) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(minLength),
    v.maxLength(maxLength),
    v.check(
      text => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL or an unpaired surrogate',
    ),
  );
}

export function createIntegerSchema(minValue, maxValue) {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minValue),
    v.maxValue(maxValue),
  );
}

/** Checks the length before the items, because one megabyte of JSON holds 300,000 invalid items. */
export function createArraySchema(itemSchema, maxLength) {
  return v.pipe(
    v.unknown(),
    v.check(
      items => !Array.isArray(items) || items.length <= maxLength,
      `length must be <=${maxLength}`,
    ),
    v.array(itemSchema),
    v.metadata({ maxItems: maxLength }),
  );
}

export const integerSchema = v.pipe(v.number(), v.integer());
export const uuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const idParamSchema = v.object({ id: uuidSchema });
export const displayNameSchema = createTextSchema(1, 120);
export const partnerTradeSchema = v.picklist(PARTNER_TRADES);
export const companyTradeSchema = v.picklist(COMPANY_TRADES);
export const roleSchema = v.picklist(ROLES);

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail('must be an e-mail address'),
);

/** A timestamp in a response. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp('must be an ISO 8601 timestamp with an offset'),
);

/** Parses text that `timestampSchema` accepts. date-fns's parseISO is too slow for an event's series. */
function parseTimestamp(text) {
  const year = Number(text.slice(0, 4));
  const monthIndex = Number(text.slice(5, 7)) - 1;
  const day = Number(text.slice(8, 10));
  // Date reads February 30 as a day in March.
  if (!isExists(year, monthIndex, day)) {
    return new Date(NaN);
  }
  // Date needs the offset as "+05:00", not "+05" or " +05:00".
  return new Date(text.replace(/ (?=[+-])/, '').replace(/[+-]\d\d$/, '$&:00'));
}

/** A timestamp in a request, parsed to a Date. */
export const dateInputSchema = v.pipe(
  timestampSchema,
  v.transform(parseTimestamp),
  v.check(
    date => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() <= 9000,
    'must be a calendar date from 1970 to 9000',
  ),
);

export function createListSchema(itemSchema) {
  return v.object({ items: v.array(itemSchema) });
}
