import { z } from 'zod';
import { currencySchema, symbolSchema, typeSchema } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import {
  fundamentalsSchema,
  newsItemSchema,
  quoteSchema,
  rateSchema,
  searchResultSchema,
} from '#core/market/schemas.js';

const type = typeSchema.optional();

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
const isSymbol = (text) => symbolSchema.safeParse(text).success;

export default async function marketRoutes(app, { market }) {
  const get = (path, summary, query, reply, answer) =>
    app.get(
      path,
      { schema: { summary, querystring: z.object(query), response: { 200: reply } } },
      (request) => answer(request.query),
    );

  get(
    '/quotes',
    'Quotes in major units. A symbol that is unknown, malformed or unpriced is absent.',
    { symbols: listOf(z.string(), 'symbols'), type },
    z.array(quoteSchema),
    (query) => market.quotes(query.symbols.filter(isSymbol), query.type),
  );
  get(
    '/news',
    `At most ${LIMITS.headlinesPerSymbol} headlines from the last ${LIMITS.newsHours} hours`,
    { symbol: symbolSchema, type },
    z.array(newsItemSchema),
    (query) => market.news(query.symbol, query.type),
  );
  get(
    '/fundamentals',
    'Market cap, P/E ratio and 52-week range, each null when unknown',
    { symbol: symbolSchema, type },
    fundamentalsSchema,
    (query) => market.fundamentals(query.symbol, query.type),
  );
  get(
    '/search',
    'Instruments by symbol or name, the closest first',
    { q: z.string({ error: 'give the text to search for' }).max(100), type },
    z.array(searchResultSchema),
    (query) => market.search(query.type, query.q),
  );
  get(
    '/rates',
    'The exchange rates that are known, each with its time',
    { from: listOf(currency, 'currencies'), to: currency },
    z.array(rateSchema),
    (query) => market.rates(query.from, query.to),
  );
}
