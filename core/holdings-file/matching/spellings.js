import { symbolSchema } from '../../instruments.js';
import { majorCurrency } from '../../money/currencies.js';
import { SOME_DOLLAR } from '../cells/units.js';
import { likelySuffixes, suffixOfExchange } from './exchanges.js';

// Thousands of small coins share a ticker with a company, so only these make a bare one unclear.
const WELL_KNOWN_COINS = new Set(
  `BTC ETH USDT USDC BNB XRP SOL ADA DOGE TRX TON LINK AVAX DOT MATIC LTC BCH SHIB XLM UNI ATOM XMR
  ETC NEAR APT ARB FIL ALGO AAVE HBAR SUI PEPE XTZ EOS VET ICP`.split(/\s+/),
);

/** Takes the exchange off "LON:TSCO", "TSCO:xlon", "TSCO LN" and "TSCO.UK", or the unit off "TSCO/GBX". */
function splitSymbol(symbol, type) {
  const [, ticker, currency] = (type === 'stock' && /^(.+)\/([A-Z]{3})$/.exec(symbol)) || [];
  if (ticker) return { ticker, currency: majorCurrency(currency) };
  const [, first, mark, last] = /^(.+)([:. ])([^:. ]+)$/.exec(symbol) ?? [];
  const [before, after] = [first, last].map(suffixOfExchange);
  if (mark === ':' && before !== undefined && (after === undefined || last.length < 4)) {
    return { ticker: last, suffix: before };
  }
  return after === undefined ? { ticker: symbol } : { ticker: first, suffix: after };
}

/**
 * What a group says of its instrument: `{symbol, ticker, suffix, isin, name, type, currencies,
 * price}`. `suffix` is its exchange's, if it names one; `price` is any that it gives.
 */
export function cluesOf({ symbol, isin, name, exchange, type, activities, settings }) {
  const parts = symbol ? splitSymbol(symbol, type) : {};
  const { ticker, suffix = suffixOfExchange(exchange) } = parts;
  const prices = activities.flatMap((activity) => activity.prices);
  const named = prices.length > 0 ? prices.map(({ currency }) => currency) : [settings.currency];
  const isPaymentsOnly = activities.every(({ payment }) => payment);
  return {
    ...{ symbol, ticker, suffix, isin, name },
    type: type ?? (isin ? 'stock' : null),
    currencies: [...new Set([parts.currency, ...(isPaymentsOnly ? [] : named)].filter(Boolean))],
    price: (activities[0]?.priceNow ?? prices[0]?.amount)?.toNumber(),
  };
}

function coinSpellings({ symbol, currencies }) {
  const [, coin = symbol, pairedWith] = /^(.{2,}?)[-/_]?(USD[TC]?|EUR|GBP)$/.exec(symbol) ?? [];
  const named = [pairedWith, ...currencies].filter((code) => code && code !== SOME_DOLLAR);
  return [...named.slice(0, 3), 'USD'].map((code) => `${coin}-${code}`).concat(`${coin}USDT`);
}

function stockSpellings({ symbol, ticker, suffix, isin, currencies }) {
  const root = ticker.replace(/\.$/, '').replace(/^([A-Z]+)[./ ]([A-C])$/, '$1-$2');
  if (/[.=^]/.test(root)) return [symbol];
  const suffixes = suffix === undefined ? ['', ...likelySuffixes(currencies, isin)] : [suffix];
  return suffixes.map((ending) => (ending === '.HK' ? root.padStart(4, '0') : root) + ending);
}

const valid = (symbols) => [...new Set(symbols)].filter((it) => symbolSchema.safeParse(it).success);

/** How feeds may spell a file's symbol: BRK.B is BRK-B, and TSCO in pounds may be TSCO.L. */
export function likelySpellings(clues) {
  const { symbol, type, suffix } = clues;
  if (!symbol) return [];
  if (type === 'crypto') return valid([symbol, ...coinSpellings(clues)]);
  const mayBeCoin = !type && suffix === undefined && WELL_KNOWN_COINS.has(symbol);
  return valid([...stockSpellings(clues), symbol, ...(mayBeCoin ? coinSpellings(clues) : [])]);
}

/** Tried only where those find nothing: BRKB is BRK-B, BTC/EUR is BTC-EUR, EUR/USD is EURUSD=X. */
export function otherSpellings({ symbol }) {
  if (!symbol) return [];
  return valid([
    symbol.replace(/^([A-Z]{2,4})([AB])$/, '$1-$2'),
    symbol.replace(/^([A-Z]{2,6})[/_]?(USD|EUR|GBP)$/, '$1-$2'),
    symbol.replace(/^([A-Z]{2,6})[-/_](USDT)$/, '$1$2'),
    symbol.replace(/^([A-Z]{3})[/.]?([A-Z]{3})$/, '$1$2=X'),
  ]).filter((spelling) => spelling !== symbol);
}
