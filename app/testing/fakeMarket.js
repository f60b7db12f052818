import { daysBefore } from '#core/market/history.js';

const forEachSymbol =
  (recordOf) =>
  ({ symbols, type }, server) =>
    symbols.split(',').map((symbol, at) => ({
      symbol,
      type: type.split(',')[at] ?? type,
      ...recordOf(symbol, server),
    }));

const now = () => new Date().toISOString();

const closes = () =>
  Array.from({ length: 400 }, (_, day) => [daysBefore(Date.now(), 400 - day), 118]);

/** Replies by path. Everything costs $120 today, and cost $118 on every day before. */
export const MARKET_ROUTES = {
  '/quotes': forEachSymbol(() => {
    return { price: 120, prevClose: 118, changePct: 1.69, currency: 'USD', asOf: now() };
  }),
  '/news': forEachSymbol((symbol) => {
    return { headline: `${symbol} opens a plant`, source: 'Wire', publishedAt: now() };
  }),
  '/history': forEachSymbol((_symbol, { splits }) => {
    return { currency: 'USD', closes: closes(), splits, dividends: [] };
  }),
  '/fundamentals': forEachSymbol(() => ({})),
  '/rates': () => [],
  '/rates/history': () => [],
};
