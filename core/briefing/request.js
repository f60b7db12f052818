import { z } from 'zod';
import { cohostIdsSchema } from '../cohosts.js';
import { instrumentKey, symbolSchema, typeSchema } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { recentNews } from '../market/quotes.js';
import { fundamentalsSchema, newsItemSchema, quoteSchema } from '../market/schemas.js';
import { gainsSchema } from '../valuation/gains-schema.js';
import { musicSchema } from '../themes.js';

export const LENGTHS = ['short', 'standard', 'long'];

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
