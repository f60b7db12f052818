import { sayName } from '../../speech/index.js';
import { MARK } from './moves.js';

/** Names that headlines use for one company or coin. The first is how its own name starts. */
const SYNONYMS = `Alphabet, Google, YouTube, Waymo; Amazon, AWS; Bank of America, BofA;
  Eli Lilly, Lilly; Ethereum, Ether; Exxon, ExxonMobil, Exxon Mobil; General Motors, GM;
  Johnson & Johnson, J&J; JPMorgan, JPMorganChase, JP Morgan, J.P. Morgan;
  Meta Platforms, Facebook, Instagram, WhatsApp; Microsoft, Xbox; PepsiCo, Pepsi;
  Procter & Gamble, P&G; Standard Chartered, StanChart; Taiwan Semiconductor, TSMC; Volkswagen, VW`
  .split(/;\s+/)
  .map((names) => names.split(/,\s+/));

/** A name can do without these: "Micron Technology" is "Micron". "Siemens Energy" is not "Siemens". */
const LAST_WORD = new RegExp(
  `(?:,? (?:${`Inc Corp Corporation Co Company Ltd Limited plc AG SE SA NV & and Group Holdings?
  Technolog(?:y|ies) Systems Platforms Motors? Wholesale Communications Industries Enterprises
  Pharmaceuticals? Therapeutics Laboratories Software Networks Electronics Foods Brands Global
  International Automotive Banking Chase Hathaway Sachs Nordisk Martin Aerospace`
    .split(/\s+/)
    .join('|')})\\.?|-Benz|\\.com)$`,
  'i',
);

/** Words that are left of some names, and tickers, that are seldom about the company. */
const AMBIGUOUS =
  /^(?:general|united|american|national|southern|news|first|global|digital|applied|ai|ceo|cfo|ipo|etf|usa|new|all|now|one|big|are|has|for|app|fast|cost|low|net|open|real)$/i;

const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').replace(/’/g, "'");
const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** "Meta Platforms, Inc." is also "Meta Platforms" and "Meta". */
const shortenings = (name) =>
  LAST_WORD.test(name) ? [name, ...shortenings(name.replace(LAST_WORD, ''))] : [name];

function namesOf(instrument) {
  const given = plain(instrument.displayName ?? '').replace(/^The /, '');
  const title = plain(sayName(instrument).short.text).replace(/^the /i, '');
  const synonyms = SYNONYMS.filter(([start]) => given.startsWith(start) || title.startsWith(start));
  const names = [given, title].flatMap(shortenings);
  return [...names, ...synonyms.flat()]
    .filter((name) => name.length > 1 && !AMBIGUOUS.test(name))
    .sort((a, b) => b.length - a.length);
}

export const TICKER_ASIDE = / ?\((?:[A-Za-z]+: ?[A-Z]|[A-Z]+: ?\d|[A-Z])[A-Z0-9.-]{0,9}\)/g;

const unmarked = (headline) => plain(headline.replaceAll(MARK, '').replace(TICKER_ASIDE, ''));

function buildMarker(instrument) {
  const [ticker] = instrument.symbol.toUpperCase().split(/[.-]/);
  const names = namesOf(instrument).map((name) => escaped(name).replace(/[ -]/g, '[ -]'));
  const word = (choices, flags) => new RegExp(`(?<![\\w&])(?:${choices})(?![\\w&])`, flags);
  const byName = word(names.join('|') || '(?!)', 'gi');
  const byTicker = word(
    ticker.length > 2 && !AMBIGUOUS.test(ticker) ? escaped(ticker) : '(?!)',
    'g',
  );
  return (headline) =>
    unmarked(headline)
      .replace(byName, (name) => (/[A-Z]/.test(name) ? MARK : name))
      .replace(byTicker, MARK);
}

const markers = new WeakMap();

/** Gives `mark(headline)`: the headline with each mention of the instrument as `MARK`. */
export function markerFor(instrument) {
  if (!markers.has(instrument)) markers.set(instrument, buildMarker(instrument));
  return markers.get(instrument);
}

/** The first word of what a headline calls the instrument, given the headline as it was marked. */
export const mentionIn = (headline, marked) =>
  unmarked(headline).slice(marked.indexOf(MARK)).match(/\w*/)[0];
