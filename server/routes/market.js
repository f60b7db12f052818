import { z } from 'zod';
import {
  SYMBOLS_OF_A_BRIEFING,
  currencySchema,
  symbolSchema,
  typeSchema,
} from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import {
  dateSchema,
  fundamentalsSchema,
  historySchema,
  newsItemSchema,
  quoteSchema,
  rateHistorySchema,
  rateSchema,
  searchResultSchema,
} from '#core/market/schemas.js';
import { onBehalfOf } from '../concurrency/client.js';

const listOf = (item, what) =>
  z
    .string({ error: `give ${what} separated by commas` })
    .transform((text) =>
      text
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .pipe(
      z
        .array(item)
        .min(1, `give ${what} separated by commas`)
        .max(LIMITS.symbolsPerCall, `at most ${LIMITS.symbolsPerCall} ${what} a call`),
    );

const currency = z.string().toUpperCase().pipe(currencySchema);
const currencies = listOf(currency, 'currencies');
const symbols = listOf(z.string(), 'symbols');
const from = dateSchema.optional();

/** A query about symbols, whose `type` is one for all of them, or one for each. */
const about = (fields) =>
  z
    .object({
      ...fields,
      type: listOf(typeSchema, 'types')
        .transform((types) => (types.length > 1 ? types : types[0]))
        .optional(),
    })
    .refine(({ type, symbols }) => !Array.isArray(type) || type.length === symbols?.length, {
      path: ['type'],
      error: 'give one type, or one for each of the symbols',
    });

const waitMs = z.coerce
  .number()
  .int()
  .min(1)
  .max(10_000)
  .optional()
  .describe('Leave out the symbols that are not ready after this long');

const oneOrMany = (fields) =>
  about({ symbol: symbolSchema.optional(), symbols: symbols.optional(), ...fields }).refine(
    (query) => Boolean(query.symbol) !== Boolean(query.symbols),
    { path: ['symbol'], error: 'give one symbol, or symbols separated by commas' },
  );

/** Calls for more than a portfolio wait apart, so as not to hold up a briefing from that address. */
const shareOf = ({ client, query }) =>
  query.symbols?.length > SYMBOLS_OF_A_BRIEFING ? `${client} in bulk` : client;

export default async function marketRoutes(app, { market }) {
  const get = (path, summary, querystring, reply, answer) =>
    app.get(path, { schema: { summary, querystring, response: { 200: reply } } }, (request) =>
      onBehalfOf(shareOf(request), () => answer(request.query)),
    );

  get(
    '/quotes',
    'Quotes in major units. A symbol that is unknown, malformed or unpriced is absent.',
    about({ symbols }),
    z.array(quoteSchema),
    (query) => market.quotes(query.symbols, query.type),
  );
  get(
    '/history',
    'Closes, splits and dividends since the last close on or before `from`, or for a year',
    about({ symbols, from }),
    z.array(historySchema),
    (query) => market.history(query.symbols, query),
  );
  get(
    '/news',
    `Each symbol's best ${LIMITS.headlinesPerSymbol} stories of the last ${LIMITS.newsHours} hours`,
    oneOrMany({ waitMs }),
    z.array(newsItemSchema),
    (query) => market.news(query.symbols ?? query.symbol, query.type, query),
  );
  get(
    '/fundamentals',
    'Market cap, P/E ratio and 52-week range, each null when unknown. A list for `symbols`.',
    oneOrMany(),
    z.union([fundamentalsSchema, z.array(fundamentalsSchema)]),
    ({ symbol, symbols, type }) =>
      symbols ? market.allFundamentals(symbols, type) : market.fundamentals(symbol, type),
  );
  get(
    '/search',
    'Instruments by symbol, name or ISIN, the closest first',
    z.object({
      q: z.string({ error: 'give the text to search for' }).max(100),
      type: typeSchema.optional(),
    }),
    z.array(searchResultSchema),
    (query) => market.search(query.type, query.q),
  );
  get(
    '/rates',
    'The exchange rates that are known, each with its time',
    z.object({ from: currencies, to: currency }),
    z.array(rateSchema),
    (query) => market.rates(query.from, query.to),
  );
  get(
    '/rates/history',
    'Daily exchange rates since the last one on or before `from`, or for a year',
    z.object({ currencies, to: currency, from }),
    z.array(rateHistorySchema),
    (query) => market.rateHistory(query.currencies, query.to, query),
  );
}
