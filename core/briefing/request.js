import { z } from 'zod';
import {
  cohostIdsSchema,
  MOST_OWN_COHOSTS,
  ownCohostSchema,
  requireKnownCohosts,
  sayAsSchema,
  talkSchema,
} from '../cohosts.js';
import { instrumentKey, symbolSchema, typeSchema } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { fundamentalsSchema, NAME_LENGTH, newsItemSchema, quoteSchema } from '../market/schemas.js';
import { clipsSchema } from '../music/clips.js';
import { musicSchema } from '../themes.js';
import { boundedList } from '../validate.js';
import { gainsSchema } from '../valuation/gains-schema.js';
import { historySummarySchema, summariseHistory } from './history-summary.js';
import { marketIndexesFor } from './market-index.js';
import { memoryFor, memorySchema, recall } from './memory.js';

export const LENGTHS = ['short', 'standard', 'long'];

const MOST_HEADLINES = 1000;
const TIME_ZONE_LENGTH = 64;

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const upTo = (most, what, item) =>
  boundedList(item, most, `a briefing takes at most ${most} ${what}`);

const aboutInstrument = (fields) =>
  z.object({ symbol: symbolSchema, type: typeSchema.optional(), ...fields });

const unpricedSchema = aboutInstrument({ displayName: z.string().max(NAME_LENGTH).nullish() });
const pronunciationSchema = aboutInstrument({ sayAs: sayAsSchema });
const { symbolsPerCall } = LIMITS;

export const briefingRequestSchema = z
  .object({
    quotes: upTo(symbolsPerCall, 'quotes', quoteSchema).refine(
      (quotes) => quotes.length > 0,
      'a briefing needs at least one quote',
    ),
    news: upTo(MOST_HEADLINES, 'headlines', newsItemSchema).default([]),
    fundamentals: upTo(symbolsPerCall, 'sets of fundamentals', fundamentalsSchema).default([]),
    cohostIds: cohostIdsSchema,
    length: z.enum(LENGTHS),
    title: z
      .string()
      .trim()
      .max(2 * LIMITS.nameLength)
      .optional(),
    unpriced: upTo(symbolsPerCall, 'items without a price', unpricedSchema).default([]),
    market: quoteSchema.optional().describe('The index that the list is set beside'),
    history: upTo(symbolsPerCall + 1, 'histories', historySummarySchema).default([]),
    gains: gainsSchema.optional(),
    memory: memorySchema.optional(),
    talk: talkSchema.optional(),
    ownCohosts: upTo(MOST_OWN_COHOSTS, 'own cohosts', ownCohostSchema).optional(),
    pronunciations: upTo(symbolsPerCall, 'pronunciations', pronunciationSchema).optional(),
    music: musicSchema.prefault({}),
    clips: clipsSchema.optional(),
    timeZone: z
      .string()
      .max(TIME_ZONE_LENGTH, { abort: true })
      .refine(isTimeZone, 'expected a time zone such as Europe/Paris')
      .optional(),
  })
  .superRefine(requireKnownCohosts, { when: ({ issues }) => issues.length === 0 });

/** All that `load` gives for each of `inputs`, as one list. What fails is left out. */
async function gather(inputs, load) {
  const replies = await Promise.allSettled(inputs.map(async (input) => load(input)));
  return replies.flatMap((reply) => reply.value ?? []);
}

const sameAs = (item) => (other) => instrumentKey(other) === instrumentKey(item);

/**
 * Gathers a briefing request for `items`, the same way in the app and on the command line. `source`
 * gives `news(item)`, `fundamentals(item)`, `history(items)` and `quotes(items)`.
 */
export async function requestFor({ items, quotes, source, now, memory, ownCohosts, ...choices }) {
  const indexes = marketIndexesFor(quotes);
  const unquoted = indexes.filter((index) => !quotes.some(sameAs(index)));
  const wanted = [...quotes, ...unquoted];
  const [indexQuotes, histories, news, fundamentals] = await Promise.all([
    gather(unquoted, (index) => source.quotes([index])),
    gather([wanted], (all) => source.history(all)),
    gather(wanted, (item) => source.news(item)),
    gather(quotes, (quote) => source.fundamentals(quote)),
  ]);
  const [market] = indexes.flatMap((index) => [...quotes, ...indexQuotes].filter(sameAs(index)));
  const covered = indexQuotes.includes(market) ? [...quotes, market] : quotes;
  const heard = memoryFor(memory, covered, now);
  const { lastSession } = recall(heard, now);
  return {
    quotes,
    news: news
      .filter(({ symbol }) => covered.some((quote) => quote.symbol === symbol))
      .map((item) => ({ ...item, url: undefined })),
    fundamentals,
    unpriced: items
      .filter((item) => !quotes.some(sameAs(item)))
      .map(({ symbol, type, displayName }) => ({ symbol, type, displayName })),
    market,
    history: await gather(covered, (quote) => {
      const history = histories.find(sameAs(quote));
      const heardOn = lastSession(quote.symbol);
      return history && summariseHistory(history, quote, { now, heardOn });
    }),
    memory: heard,
    ownCohosts: ownCohosts?.filter(({ id }) => choices.cohostIds.includes(id)),
    pronunciations: items.flatMap(({ symbol, type, sayAs }) =>
      sayAs ? { symbol, type, sayAs } : [],
    ),
    ...choices,
  };
}
