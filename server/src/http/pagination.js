import * as v from 'valibot';
import {
  createIntegerSchema,
  dateInputSchema,
  uuidSchema,
} from '../schemas.js';

const CURSOR_SEPARATOR = '_';
// Sorts after every row, so the first page uses the same statement and index as later pages.
const FIRST_PAGE_CURSOR =
  '9000-01-01T00:00:00.000Z_ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The query of a list in descending (time, id) order. `cursor` is parsed to `{ time, id }`. */
export const pageQuerySchema = v.object({
  cursor: v.optional(
    v.pipe(
      v.string(),
      v.transform(cursor => cursor.split(CURSOR_SEPARATOR)),
      v.strictTuple([dateInputSchema, uuidSchema]),
      v.transform(([time, id]) => ({ time, id })),
    ),
    FIRST_PAGE_CURSOR,
  ),
  limit: v.optional(
    v.pipe(v.string(), v.transform(Number), createIntegerSchema(1, 100)),
    '50',
  ),
});

export function createPageSchema(itemSchema, otherEntries) {
  return v.object({
    items: v.array(itemSchema),
    nextCursor: v.nullable(v.string()),
    ...otherEntries,
  });
}

/** Returns a page from up to `limit + 1` rows that are ordered by `timeKey` and `id`. */
export function buildPage(rows, limit, timeKey) {
  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: `${lastItem[timeKey].toISOString()}${CURSOR_SEPARATOR}${lastItem.id}`,
  };
}
