import { SPOKEN_CURRENCIES } from '../forms/currencies.js';
import { sayCapitals, spell } from '../forms/letters.js';
import { pairTitle, titleOf } from '../forms/titles.js';
import { COINS, COMPANIES, INDEXES, METALS } from '../forms/well-known.js';

const EXCHANGE = String.raw`(?:NYSE\w*|N(?:ASDAQ|asdaq)\w*|AMEX|OTC\w*|TSXV?|LSE|LON|ASX|ETR|EPA|AMS|HKG|SEHK|TSE|CRYPTO)`;
const TICKER = String.raw`[A-Z0-9]{1,6}(?:[.-][A-Z]{1,4})?`;
const SIDE = `(${[...SPOKEN_CURRENCIES, ...METALS.keys()].join('|')})`;

// Initials that stay initials even when someone holds a stock with that ticker.
const INITIALS =
  /^(?:CEO|CFO|IPO|ETF|SEC|FDA|FTC|GDP|CPI|EPS|USA|API|NEW|NOW|ALL|ARE|HAS|FOR|ONE|OUT|BIG|LOW|OIL)$/;

function titleOfTicker(ticker, instruments) {
  const held = instruments.find(({ symbol }) => symbol === ticker);
  if (held) return titleOf(held) ?? spell(ticker);
  if (/^[A-Z]{2,5}(?:USDT|-USD)$/.test(ticker)) return titleOf({ symbol: ticker, type: 'crypto' });
  if (ticker.endsWith('=X')) return titleOf({ symbol: ticker, type: 'forex' });
  if (INDEXES.has(ticker)) return titleOf({ symbol: ticker, type: 'index' });
  return COMPANIES.get(ticker);
}

/** Tickers give way to names, or are dropped where they only follow one. */
export const tickerRules = (instruments) => [
  [
    new RegExp(
      String.raw` ?\((?:${EXCHANGE} ?: ?${TICKER}|\$?(?=[A-Z]{2}|[A-Z]\))${TICKER})\)`,
      'g',
    ),
    (all) => (/\d/.test(all) && !all.includes(':') ? all : ''),
  ],
  [new RegExp(String.raw`\b${EXCHANGE}:(?=${TICKER}\b)`, 'g'), ''],
  [
    new RegExp(String.raw`\b${SIDE}/?${SIDE}\b(?!=X)`, 'g'),
    (all, base, quote) =>
      COINS.has(base) ? titleOf({ symbol: all, type: 'crypto' }) : pairTitle(base, quote),
  ],
  [
    /(?<![\w$^])(\$?)(\^?[A-Z0-9]*[A-Z][A-Z0-9]*(?:[.=-][A-Z]{1,4})?|\d+\.[A-Z]{1,2})(?![\w$&])/g,
    (all, cashtag, ticker) => {
      if (cashtag && /^\d/.test(ticker)) return all;
      if (cashtag) return titleOfTicker(ticker, instruments) ?? COINS.get(ticker) ?? spell(ticker);
      if (ticker.length < 3 || INITIALS.test(ticker)) return all;
      return titleOfTicker(ticker, instruments) ?? all;
    },
  ],
];

const phrase = (source, words) => [new RegExp(String.raw`\b(?:${source})(?!\w)`, 'g'), words];

/** Abbreviations, whose dots must not be heard as the end of a sentence. */
export const ABBREVIATION_RULES = [
  // A capital A that is left after this is the letter, which the voices are told to stress.
  [/(?<!\b(?:Class|Series|Plan|Grade|[A-Z]) )(?<![\w&./-])A(?= (?![A-Z]\b)[\w$€£'])/g, 'a'],
  [/,? (?:& )?(?:Inc|Corp|Ltd|Co|N\.V|S\.A|S\.p\.A|L\.P)\b\.?(?![-\w])| (?:plc|PLC|LLC)\b/g, ''],
  phrase(String.raw`Amazon\.com`, 'Amazon'),
  [/(?<=\w)\.(com|net|org)\b/g, ' dot $1'],
  [/(?<=\w)\.(ai|io)\b/g, (_, ending) => ` dot ${spell(ending)}`],
  phrase('P/E|PE(?= [Rr]atio)', 'price to earnings'),
  phrase('EPS', 'earnings per share'),
  phrase('Y[oO/]Y|y/y|yoy', 'year over year'),
  phrase('Q[oO/]Q|q/q', 'quarter over quarter'),
  phrase('YTD', 'year to date'),
  phrase(String.raw`[Vv][Ss]\.?|v\.`, 'versus'),
  phrase(String.raw`Wall St\b\.?`, 'Wall Street'),
  phrase(String.raw`St\.(?= [A-Z])`, 'Saint'),
  phrase(String.raw`Mr\.?`, 'Mister'),
  phrase(String.raw`Dr\.`, 'Doctor'),
  phrase(String.raw`Jr\.?`, 'Junior'),
  phrase(String.raw`Bros\.?`, 'Brothers'),
  phrase(String.raw`Sen\.`, 'Senator'),
  phrase(String.raw`Gov\.`, 'Governor'),
  phrase(String.raw`[Ee]st\.`, 'estimate'),
  phrase(String.raw`[Aa]dj\.`, 'adjusted'),
  phrase(String.raw`[Aa]pprox\.`, 'about'),
  phrase(String.raw`e\.g\.`, 'for example'),
  phrase('w/', 'with'),
  phrase('AT&T', 'A T and T'),
  phrase('Bo[EJC]', spell),
  phrase('FTSE', 'Footsie'),
  phrase('SPDR', 'Spider'),
  phrase('NASDAQ', 'Nasdaq'),
  phrase('GAAP', 'Gap'),
  phrase('II', 'two'),
  phrase('III', 'three'),
  [/(?<=[\dA-Za-z])\/(share|barrel|ounce|month|year|day|hour)\b/gi, ' per $1'],
  [/\b(?:[A-Z]\.){2,}|\b(?:[A-Z]\.)+[A-Z]\b/g, (initials) => spell(initials)],
  [/(?<=\b[A-Z][a-z]+ [A-Z])\.(?= [A-Z][a-z])/g, ''],
];

/** Runs of capitals, alone or inside a name: ETFs, OpenAI, JPMorgan, GLOBAL. */
export const CAPITAL_RULES = [
  [/(?<=[a-z])(?=[A-Z]{2,}(?![a-z]{2}))/g, ' '],
  [/\b([A-Z]+)(?=[A-Z][a-z]{2})/g, (_, initials) => `${spell(initials)} `],
  [/(?<!\p{L})[A-Z]{2,}(?=s?(?!\p{L}))/gu, sayCapitals],
];
