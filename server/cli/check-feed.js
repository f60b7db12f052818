import { SPANS, daysBefore } from '#core/market/history.js';
import { askEndpoint } from '../market/cached-feed.js';
import { openFeed } from '../market/feed.js';
import { rateTypeOf } from '../market/rates.js';
import { FeedFailure } from '../market/validation/failure.js';
import {
  describeFundamentals,
  describeHistory,
  describeNews,
  describeQuote,
  describeRate,
  describeRateHistory,
  describeSearch,
} from './check-feed-findings.js';

const MOST_PROBLEMS = 5;

/** Asks every endpoint that serves the type, with no cache and no stale fallback to hide a fault. */
async function ask(endpoints, kind, { type, key, from }) {
  const serving = endpoints[kind].filter(({ types }) => !type || types.includes(type));
  const result = { served: serving.length > 0, records: [], faults: [] };
  for (const endpoint of serving.filter(({ base }) => base !== key)) {
    try {
      const { found, problems } = await askEndpoint(kind, endpoint, [key], from);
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
  const quotes = await ask(endpoints, 'quotes', { type, key: symbol });
  const matching = quotes.records.filter((quote) => !type || quote.type === type);
  report('quotes', quotes, () => describeQuote(matching, now));
  const [quote] = matching;
  if (!quote) return false;

  const more = (kind, from) => ask(endpoints, kind, { type: quote.type, key: symbol, from });
  const from = daysBefore(now, SPANS[0]);
  report('history', await more('history', from), (parts) => describeHistory(parts, quote));
  report('fundamentals', await more('fundamentals'), describeFundamentals);
  report('news', await more('news'), describeNews);
  report('search', await more('search'), (all) => describeSearch(all, symbol));

  const { currency } = quote;
  const target = currency === 'USD' ? 'EUR' : 'USD';
  const conversion = async (kind) => {
    const [own, other] = await Promise.all(
      [currency, target].map((key) => ask(endpoints, kind, { type: rateTypeOf(key), key, from })),
    );
    const both = (part) => [...own[part], ...other[part]];
    return { served: own.served, records: both('records'), faults: both('faults') };
  };
  report('rates', await conversion('rates'), (all) => describeRate(all, currency, target));
  report('rateHistory', await conversion('rateHistory'), (all) =>
    describeRateHistory(all, currency, target),
  );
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
