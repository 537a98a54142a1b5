import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { displayNameSchema, emailSchema, uuidSchema } from '../schemas.js';

const MAX_AMOUNT_CENTS = 100_000_000;

// A comma must separate thousands, so "145,50" is refused instead of read as 14,550.
const dollarsSchema = v.pipe(
  v.string(),
  v.regex(
    /^\$? ?(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?$/,
    'must be dollars, such as 145, 145.50 or $1,200',
  ),
  v.transform(text => Math.round(Number(text.replace(/[$, ]/g, '')) * 100)),
  v.maxValue(MAX_AMOUNT_CENTS, 'must be at most $1,000,000'),
);

/** Returns a Commander argument parser that validates with the valibot `schema`. */
export function createParser(schema) {
  return text => {
    const result = v.safeParse(schema, text.trim());
    if (!result.success) {
      throw new InvalidArgumentError(`The value ${result.issues[0].message}.`);
    }
    return result.output;
  };
}

/** Returns a parser for one of `choices` that also accepts "HVAC" or "hub-electrician". */
export function createChoiceParser(choices) {
  return createParser(
    v.pipe(
      v.string(),
      v.transform(text => text.toLowerCase().replace(/[ -]/g, '_')),
      v.picklist(choices, `must be one of ${choices.join(', ')}`),
    ),
  );
}

export const parseId = createParser(uuidSchema);
export const parseName = createParser(displayNameSchema);
export const parseEmail = createParser(emailSchema);
export const parseDollarsToCents = createParser(dollarsSchema);
