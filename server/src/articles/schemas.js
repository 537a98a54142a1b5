import * as v from 'valibot';
import { eventKindSchema } from '../events/schemas.js';
import {
  companyTradeSchema,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  integerSchema,
  nameSchema,
  timestampSchema,
  uuidSchema,
} from '../schemas.js';

export const slugSchema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.regex(/^[a-z0-9_-]+$/, 'must use only letters, digits, "-" and "_"'),
);

export const markdownSchema = createTextSchema(1, 200_000);

/** Strict, because a misspelled `trades` would otherwise publish the article to every trade. */
export const frontMatterSchema = v.objectWithRest(
  {
    title: createTextSchema(1, 120),
    topic: createTextSchema(1, 60),
    summary: createTextSchema(1, 300),
    trades: v.nullish(
      v.array(companyTradeSchema, 'must be a list such as [well, septic]'),
      [],
    ),
    eventKind: v.nullish(eventKindSchema, null),
    order: v.nullish(createIntegerSchema(0, 1_000_000), null),
  },
  v.never('is not a front matter field'),
);

const summaryEntries = {
  id: uuidSchema,
  topic: v.string(),
  title: v.string(),
  summary: v.string(),
  trades: v.pipe(
    v.array(companyTradeSchema),
    v.description('Empty when the article applies to every trade.'),
  ),
  eventKind: v.nullable(eventKindSchema),
  readingMinutes: integerSchema,
  updatedAt: timestampSchema,
};

export const articleListSchema = createListSchema(
  nameSchema('ArticleSummary', v.object(summaryEntries)),
);

export const articleSchema = nameSchema(
  'Article',
  v.object({
    ...summaryEntries,
    body: v.pipe(v.string(), v.description('An HTML fragment.')),
  }),
);
