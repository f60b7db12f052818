import { z } from 'zod';
import { COHOSTS } from '../cohosts.js';
import { currencySchema, instrumentKey, symbolSchema, typeSchema } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { recentNews } from '../market/quotes.js';
import { fundamentalsSchema, newsItemSchema, quoteSchema } from '../market/schemas.js';
import { SPOKEN_REASONS } from '../money/gains.js';
import { musicSchema } from '../themes.js';

export const LENGTHS = ['short', 'standard', 'long'];

const cohostIds = COHOSTS.map(({ id }) => id);
const cohostIdSchema = z.enum(cohostIds, {
  error: ({ input }) => `unknown cohost "${input}"; choose from ${cohostIds.join(', ')}`,
});

export const cohostIdsSchema = z
  .array(cohostIdSchema)
  .length(2, 'choose two cohosts')
  .refine(([lead, second]) => lead !== second, 'choose two different cohosts');

const amount = z
  .string()
  .regex(/^-?\d{1,24}(\.\d{1,80})?$/, 'an amount is a decimal string such as "-12.50"')
  .nullish();
const symbols = z.array(symbolSchema).max(LIMITS.symbolsPerCall).optional();
const figures = { value: amount, gain: amount, gainPct: amount, dayChange: amount };

/** Every amount is in `currency`. Amounts are absent when the listener chose percentages. */
const gainsSchema = z.object({
  currency: currencySchema.optional(),
  converted: z.boolean().optional().describe('Gains were converted at the latest rate'),
  total: z
    .object({
      ...figures,
      dayPct: amount,
      leftOut: symbols.describe('Positions that the total does not cover'),
      leftOutReason: z.enum(SPOKEN_REASONS).nullish().describe('Given if they all share it'),
      dayLeftOut: symbols.describe('Positions in the total whose day is unknown'),
    })
    .optional(),
  positions: z
    .array(
      z.object({
        symbol: symbolSchema,
        type: typeSchema.optional(),
        ...figures,
        dayPoints: amount.describe("Percentage points that this position adds to the total's day"),
      }),
    )
    .max(LIMITS.symbolsPerCall)
    .optional(),
});

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const unpricedSchema = z.object({
  symbol: symbolSchema,
  type: typeSchema.optional(),
  displayName: z.string().max(200).nullish(),
});

export const briefingRequestSchema = z.object({
  quotes: z
    .array(quoteSchema)
    .min(1, 'a briefing needs at least one quote')
    .max(LIMITS.symbolsPerCall, `a briefing takes at most ${LIMITS.symbolsPerCall} quotes`),
  news: z.array(newsItemSchema).default([]),
  fundamentals: z.array(fundamentalsSchema).default([]),
  cohostIds: cohostIdsSchema,
  length: z.enum(LENGTHS),
  title: z
    .string()
    .trim()
    .max(2 * LIMITS.nameLength)
    .optional(),
  unpriced: z
    .array(unpricedSchema)
    .max(LIMITS.symbolsPerCall)
    .default([])
    .describe('Followed items that have no quote'),
  gains: gainsSchema.optional(),
  music: musicSchema.prefault({}),
  timeZone: z.string().refine(isTimeZone, 'expected a time zone such as Europe/Paris').optional(),
});

/**
 * Gathers a briefing request for `items`, the same way in the app and on the command line.
 * `source` gives `news(item)` and `fundamentals(item)`; what it cannot give is left out.
 */
export async function requestFor({ items, quotes, source, now, ...choices }) {
  const priced = new Set(quotes.map(instrumentKey));
  const gather = async (load) => {
    const replies = await Promise.allSettled(quotes.map(load));
    return replies.flatMap((reply) => reply.value ?? []);
  };
  const [news, fundamentals] = await Promise.all([
    gather(async (quote) => recentNews(await source.news(quote), now)),
    gather(async (quote) => source.fundamentals(quote)),
  ]);
  const unpriced = items
    .filter((item) => !priced.has(instrumentKey(item)))
    .map(({ symbol, type, displayName }) => ({ symbol, type, displayName }));
  return { quotes, news, fundamentals, unpriced, ...choices };
}
