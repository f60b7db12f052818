import { DOLLAR_CODES, SPOKEN_CURRENCIES } from '../forms/currencies.js';
import { isShouted, isWord, spell } from '../forms/letters.js';
import { isFund, pairTitle, titleOf } from '../forms/titles.js';
import { COINS, COMPANIES, INDEXES, METALS } from '../forms/well-known.js';

const EXCHANGE = String.raw`(?:NYSE\w*|N(?:ASDAQ|asdaq)\w*|AMEX|OTC\w*|TSXV?|LSE|LON|ASX|ETR|EPA|AMS|HKG|SEHK|TSE|CRYPTO)`;
const TICKER = String.raw`[A-Z0-9]{1,6}(?:[.-][A-Z]{1,4})?`;
const SIDE = `(${[...SPOKEN_CURRENCIES, ...METALS.keys()].join('|')})`;

const NO_TICKER = new RegExp(String.raw`\d|\((?:${DOLLAR_CODES.join('|')})\)`);

// Initials that stay initials even when someone holds a stock with that ticker.
const INITIALS =
  /^(?:CEO|CFO|IPO|ETF|SEC|FDA|FTC|GDP|CPI|EPS|USA|API|NEW|NOW|ALL|ARE|HAS|FOR|ONE|OUT|BIG|LOW|OIL)$/;

function titleOfTicker(ticker, instruments) {
  const held = instruments.find(({ symbol }) => symbol === ticker);
  // A headline calls a fund by its ticker, and its long name would not fit the sentence.
  if (held) return isFund(held) ? spell(ticker) : (titleOf(held) ?? spell(ticker));
  if (/^[A-Z]{2,5}(?:USDT|-USD)$/.test(ticker)) return titleOf({ symbol: ticker, type: 'crypto' });
  if (ticker.endsWith('=X')) return titleOf({ symbol: ticker, type: 'forex' });
  if (INDEXES.has(ticker)) return titleOf({ symbol: ticker, type: 'index' });
  return COMPANIES.get(ticker);
}

/** Tickers give way to names, or are dropped where they only follow one. */
export const tickerRules = (instruments) => [
  [/ ?\((?:[A-Z]{2}|Nasdaq)[A-Za-z]{0,10} ?: ?(?:[A-Z][A-Z\d.-]{0,9}|\d{3,6})(?: [A-Z*])?\)/g, ''],
  [
    new RegExp(String.raw` ?\(\$?(?=[A-Z]{2}|[A-Z]\))${TICKER}\)`, 'g'),
    (all) => (NO_TICKER.test(all) ? all : ''),
  ],
  [new RegExp(String.raw`\b${EXCHANGE}:(?=${TICKER}\b)`, 'g'), ''],
  [
    new RegExp(String.raw`\b${SIDE}/?${SIDE}\b(?!=X)`, 'g'),
    (all, base, quote) =>
      COINS.has(base) ? titleOf({ symbol: all, type: 'crypto' }) : pairTitle(base, quote),
  ],
  [
    /(?<![\w$^])(\$?)(\^?[A-Z0-9]*[A-Z][A-Z0-9]*(?:[.=-][A-Z]{1,4})?|\d+\.[A-Z]{1,2})(?![\w$&])/g,
    (all, cashtag, ticker, _, text) => {
      if (cashtag && /^\d/.test(ticker)) return all;
      if (cashtag) return titleOfTicker(ticker, instruments) ?? COINS.get(ticker) ?? spell(ticker);
      if (ticker.length < 3 || INITIALS.test(ticker)) return all;
      if (isWord(ticker) && isShouted(text)) return all;
      return titleOfTicker(ticker, instruments) ?? all;
    },
  ],
];
