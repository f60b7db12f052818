import { isIsoCurrency } from '#core/money/currencies.js';
import { roundToDigits } from '#core/money/decimal.js';
import { formatPercent, formatPrice } from '#core/money/format.js';
import { findRate } from '#core/valuation/rates.js';
import { isTooOld } from '#core/market/quotes.js';
import { FeedFailure } from '../market/validation/failure.js';
import { openFeed } from '../market/feed.js';
import { askEndpoint } from '../market/cached-feed.js';

const MOST_PROBLEMS = 5;
const OPTIONAL = ['marketCap', 'peRatio', 'week52High', 'week52Low'];

/** Asks every endpoint that serves the type, with no cache and no stale fallback to hide a fault. */
async function ask(endpoints, kind, type, key) {
  const serving = endpoints[kind].filter(({ types }) => !type || types.includes(type));
  const result = { served: serving.length > 0, records: [], faults: [] };
  for (const endpoint of serving.filter(({ base }) => base !== key)) {
    try {
      const { found, problems } = await askEndpoint(kind, endpoint, [key]);
      result.records.push(...(found.get(key) ?? []));
      result.faults.push(...problems.map(({ field, message }) => `${field} ${message}`));
    } catch (error) {
      if (!(error instanceof FeedFailure)) throw error;
      result.faults.push(error.detail ? `${error.message} (${error.detail})` : error.message);
    }
    if (kind === 'quotes' && result.records.length > 0) return { ...result, faults: [] };
  }
  return result;
}

function describeQuote([quote], now) {
  if (!quote) return ['FAIL', 'the reply has no quote with this symbol and type'];
  const { displayName, type, price, changePct, currency, asOf, marketOpen } = quote;
  const doubts = [
    changePct === null && 'prevClose is missing, zero or in another unit',
    marketOpen === null && 'marketOpen is missing or is not true or false',
    isTooOld(quote, now) && 'asOf is over five days ago',
  ].filter(Boolean);
  const figures = `${formatPrice(price, quote)} ${formatPercent(changePct)}`;
  const summary = `${displayName} (${type}, ${currency}) ${figures} at ${asOf}`;
  return [doubts.length > 0 ? 'warn' : 'ok', [summary, ...doubts].join('; ')];
}

function describeFundamentals([found]) {
  const given = OPTIONAL.map((field) => `${field} ${found?.[field] ?? 'missing'}`);
  return [OPTIONAL.some((field) => found?.[field]) ? 'ok' : 'warn', given.join(', ')];
}

function describeNews(items) {
  if (items.length === 0) return ['warn', 'no headline is tagged with this symbol'];
  return ['ok', `${items.length} found, such as "${items[0].headline}" (${items[0].source})`];
}

const describeSearch = (results, symbol) =>
  results.some((result) => result.symbol.toUpperCase() === symbol)
    ? ['ok', `${results.length} found`]
    : ['warn', 'searching for the symbol does not find it'];

/** Prints a line for each kind of data, and gives whether all of them worked. */
async function checkSymbol(endpoints, symbol, { type, now, print }) {
  let passed = true;
  function report(kind, { served, records, faults }, describe) {
    let [verdict, text] = describe(records);
    if (!served)
      [verdict, text] = [kind === 'quotes' ? 'FAIL' : 'warn', 'no endpoint is described'];
    if (faults.length > 0) {
      verdict = records.length > 0 ? 'warn' : 'FAIL';
      text = [...new Set(faults)].slice(0, MOST_PROBLEMS).join('; ');
    }
    print(`  ${verdict.padEnd(4)}  ${kind.padEnd(12)}  ${text}`);
    passed &&= verdict !== 'FAIL';
  }

  print(symbol);
  const quotes = await ask(endpoints, 'quotes', type, symbol);
  const matching = quotes.records.filter((quote) => !type || quote.type === type);
  report('quotes', quotes, () => describeQuote(matching, now));
  const [quote] = matching;
  if (!quote) return false;

  const more = (kind, key) => ask(endpoints, kind, quote.type, key);
  report('fundamentals', await more('fundamentals', symbol), describeFundamentals);
  report('news', await more('news', symbol), describeNews);
  report('search', await more('search', symbol), (all) => describeSearch(all, symbol));

  const { currency } = quote;
  const target = currency === 'USD' ? 'EUR' : 'USD';
  const own = await ask(endpoints, 'rates', isIsoCurrency(currency) ? 'forex' : 'crypto', currency);
  const other = await ask(endpoints, 'rates', 'forex', target);
  const records = [...own.records, ...other.records];
  report('rates', { served: own.served, records, faults: [...own.faults, ...other.faults] }, () => {
    const rate = findRate(records, currency, target)?.rate;
    if (!rate) return ['warn', `nothing converts ${currency} to ${target}`];
    return ['ok', `1 ${currency} = ${roundToDigits(rate, 6)} ${target}`];
  });
  return passed;
}

/** Tries a feed on some symbols and says which field is missing or wrong. Gives the exit code. */
export async function checkFeed(file, symbols, options = {}) {
  const { type, now = Date.now, env = process.env, print = console.log } = options;
  const { endpoints } = await openFeed(file, { now, env, clock: () => performance.now() });
  let passed = true;
  for (const symbol of symbols) {
    const ok = await checkSymbol(endpoints, symbol.toUpperCase(), { type, now: now(), print });
    passed &&= ok;
  }
  return passed ? 0 : 1;
}
