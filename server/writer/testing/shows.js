import { briefingRequestSchema, requestFor } from '#core/briefing/request.js';
import { planShow } from '#core/briefing/testing/requests.js';
import { openMarket } from '../../market/index.js';

const NOW = Date.parse('2025-02-25T16:00:00Z');
const SYMBOLS = 'AAPL MSFT NVDA AMZN GOOGL META TSLA JPM KO DIS NFLX WMT'.split(' ');

const market = await openMarket({ feed: 'sample', now: () => NOW, env: {} });
const quotes = await market.quotes(SYMBOLS);
const request = await requestFor({
  items: quotes,
  quotes,
  source: { fundamentals: ({ symbol }) => market.fundamentals(symbol) },
  now: NOW,
  cohostIds: ['nora', 'marcus'],
});

export const sampleShow = ({ length = 'standard', ...changes } = {}) =>
  planShow(briefingRequestSchema.parse({ ...request, length, ...changes }), { now: NOW, seed: 1 });

export async function chaptersOf(writer, show, options) {
  const chapters = [];
  for await (const segments of writer.write(show, options)) chapters.push(segments);
  return chapters;
}

export const byModel = (segments) => segments.some(({ author }) => author === 'model');
