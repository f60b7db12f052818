import { ratioOf } from '../../market/quotes.js';
import { plainWords } from '../cells/text.js';
import { isSameCurrency } from '../cells/units.js';
import { quoted } from '../questions/faults.js';
import { likelySuffixes } from './exchanges.js';

const LEGAL_FORM = /^(the|inc|corp|corporation|co|company|plc|ltd|limited|ag|sa|se|nv|ord|usd)$/;
const SIMILAR_PRICE = 4;

const nameWords = (name) =>
  plainWords(name)
    .split(' ')
    .filter((word) => word && !LEGAL_FORM.test(word));

export const isSameName = (a, b) => nameWords(a).join() === nameWords(b).join();

/** Brokers shorten names freely, so one's first word in the other will do. Null if either has none. */
export function namesAgree({ name, symbol }, quote) {
  if (!name || name === symbol || (quote.displayName ?? quote.symbol) === quote.symbol) return null;
  const [ours, theirs] = [name, quote.displayName].map(nameWords);
  const starts = ([first = ''], words) =>
    words.includes(first) ||
    (first.length > 2 && words.some((_, at) => words.slice(at).join('').startsWith(first)));
  return starts(ours, theirs) || starts(theirs, ours);
}

const suffixOf = ({ symbol }) => /\.[A-Z]+$/.exec(symbol)?.[0] ?? '';
const inCurrency = ({ currencies }, quote) =>
  currencies.some((currency) => isSameCurrency(currency, quote.currency));
const onExchange = ({ suffix }, quote) => suffix === suffixOf(quote);
const atHome = ({ isin }, quote) => likelySuffixes([], isin).includes(suffixOf(quote));
const isSpelledOut = ({ symbol, type }, quote) =>
  symbol === quote.symbol.toUpperCase() && (/[-.=^/]/.test(symbol) || (type && type !== 'stock'));

/** What speaks against a quote that has the file's ticker, or null if nothing does. */
export function doubtAbout(clues, quote) {
  const { symbol, displayName, currency } = quote;
  if (quote.hasIsin || quote.type !== 'stock' || isSpelledOut(clues, quote)) return null;
  if (onExchange(clues, quote)) return null;
  const agrees = namesAgree(clues, quote);
  if (atHome(clues, quote) && agrees !== false) return null;
  if (clues.currencies.length > 0 && !inCurrency(clues, quote)) {
    return `The cost is in ${clues.currencies[0]}, but ${symbol} is priced in ${currency}`;
  }
  if (clues.suffix !== undefined) return `${symbol} is on another exchange than the file says`;
  if (clues.isin && !agrees) return `${symbol} may not be ${clues.isin}`;
  const isBorneOut = inCurrency(clues, quote) || ratioOf(clues.price, quote.price) < SIMILAR_PRICE;
  if (agrees !== false || isBorneOut) return null;
  return `${symbol} is ${displayName}, but the file says ${quoted(clues.name)}`;
}

const narrowed = (quotes, clues, tests) =>
  tests.reduce((left, test) => {
    const passing = left.filter((quote) => test(clues, quote));
    return passing.length > 0 ? passing : left;
  }, quotes);

/** The one of `quotes` that the clues point to, or null. One found by its ISIN has `hasIsin`. */
export function chooseQuote(clues, quotes) {
  const named = narrowed(quotes, clues, [isSpelledOut, (_, quote) => quote.hasIsin, namesAgree]);
  // A coin trades in any currency, so that cannot tell it from a stock.
  if (new Set(named.map(({ type }) => type)).size !== 1) return null;
  const [first, ...others] = narrowed(named, clues, [onExchange, inCurrency, atHome]);
  const isSameThing = (other) =>
    first.type === 'crypto' ||
    first.hasIsin ||
    (first.currency === other.currency &&
      isSameName(first.displayName ?? first.symbol, other.displayName ?? other.symbol));
  return others.every(isSameThing) && !doubtAbout(clues, first) ? first : null;
}
