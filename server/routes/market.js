import { Readable } from 'node:stream';
import { z } from 'zod';
import { SYMBOLS_OF_A_BRIEFING } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import {
  fundamentalsSchema,
  historySchema,
  newsItemSchema,
  quoteSchema,
  rateHistorySchema,
  rateSchema,
  searchResultSchema,
} from '#core/market/schemas.js';
import { onBehalfOf } from '../concurrency/client.js';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { letOthersIn } from '../concurrency/turns.js';
import { QUERIES } from './market-queries.js';

const QUEUE = { running: 128, runningEach: 3, waiting: 2000, waitingEach: 100 };

/** Calls for more than a portfolio wait apart, so as not to hold up a briefing from that address. */
const shareOf = ({ client, query }) =>
  query.symbols?.length > SYMBOLS_OF_A_BRIEFING ? `${client} in bulk` : client;

/** Years of closes are megabytes, so other requests are let in between one history and the next. */
async function* inPieces(list) {
  yield '[';
  for (const [at, item] of list.entries()) {
    await letOthersIn();
    yield `${at ? ',' : ''}${JSON.stringify(item)}`;
  }
  yield ']';
}

export default async function marketRoutes(app, { market }) {
  function get(path, { summary, reply, config }, answer) {
    const schema = { summary, querystring: QUERIES[path], response: { 200: reply } };
    app.get(path, { schema, config }, (request, reply) =>
      onBehalfOf(shareOf(request), () => answer(request.query, reply)),
    );
  }

  function getHistories(path, route, load) {
    const config = {
      queue: createFairQueue({ ...QUEUE, what: 'requests for history' }),
      rateLimit: { max: 600 },
    };
    get(path, { ...route, config }, async (query, reply) => {
      const pieces = inPieces(await load(query));
      return reply.type('application/json').send(Readable.from(pieces));
    });
  }

  get(
    '/quotes',
    {
      summary: 'Quotes in major units. A symbol that is unknown, malformed or unpriced is absent.',
      reply: z.array(quoteSchema),
    },
    (query) => market.quotes(query.symbols, query.type),
  );
  getHistories(
    '/history',
    {
      summary:
        'Closes, splits and dividends since the last close on or before `from`, or for a year',
      reply: z.array(historySchema),
    },
    (query) => market.history(query.symbols, query),
  );
  get(
    '/news',
    {
      summary: `Each symbol's best ${LIMITS.headlinesPerSymbol} stories of the last ${LIMITS.newsHours} hours`,
      reply: z.array(newsItemSchema),
      config: { queue: createFairQueue({ ...QUEUE, runningEach: 6, what: 'requests for news' }) },
    },
    (query) => market.news(query.symbols ?? query.symbol, query.type, query),
  );
  get(
    '/fundamentals',
    {
      summary:
        'Market cap, P/E ratio and 52-week range, each null when unknown. A list for `symbols`.',
      reply: z.union([fundamentalsSchema, z.array(fundamentalsSchema)]),
    },
    ({ symbol, symbols, type }) =>
      symbols ? market.allFundamentals(symbols, type) : market.fundamentals(symbol, type),
  );
  get(
    '/search',
    {
      summary: 'Instruments by symbol, name or ISIN, the closest first',
      reply: z.array(searchResultSchema),
    },
    (query) => market.search(query.type, query.q),
  );
  get(
    '/rates',
    {
      summary: 'The exchange rates that are known, each with its time',
      reply: z.array(rateSchema),
    },
    (query) => market.rates(query.from, query.to),
  );
  getHistories(
    '/rates/history',
    {
      summary: 'Daily exchange rates since the last one on or before `from`, or for a year',
      reply: z.array(rateHistorySchema),
    },
    (query) => market.rateHistory(query.currencies, query.to, query),
  );
}
