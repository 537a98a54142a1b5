import { Option } from 'commander';
import * as v from 'valibot';
import { createIntegerSchema } from '../schemas.js';
import { createParser } from './parsers.js';

const DEFAULT_ROW_LIMIT = 1000;
const MAX_ROW_LIMIT = 1_000_000;

const parseRowLimit = createParser(
  v.pipe(
    v.string(),
    v.digits('must be a whole number'),
    v.transform(Number),
    createIntegerSchema(1, MAX_ROW_LIMIT),
  ),
);

/** For a list that grows without bound. Its query returns `limit + 1` rows, to reveal that more exist. */
export function createRowLimitOption() {
  return new Option('--limit <count>', 'maximum number of rows')
    .argParser(parseRowLimit)
    .default(DEFAULT_ROW_LIMIT);
}
