import { SPOKEN_CURRENCIES, unitOf } from './currencies.js';
import { COINS, COMPANIES, EVERYDAY_NAMES, INDEXES, METALS, ORDINARY_WORD } from './well-known.js';

const LEGAL_FORMS =
  String.raw`Inc|Incorporated|Corp|Corporation|Co|Company|Ltd|Limited|plc|LLC|L\.?P|
  NV/SA|SA/NV|N\.?V|S\.?A|SE|AG|AB|ASA|A/S|Oyj|S\.?p\.?A|T?\.?A\.S|Tbk|KGaA|Anonim Ortakligi|Aktiengesellschaft|
  Société (?:Européenne|anonyme)|Common Stock|Ordinary Shares|ADR|New|
  (?:Class|Cl|Series) [A-C](?: Units| Shares)?|American Depositary Shares|Sponsored`.replace(
    /\n\s*/g,
    '',
  );
const LEGAL_END = new RegExp(String.raw`(?:,\s*|\s+)(?:(?:&|and) )?(?:${LEGAL_FORMS})\.?$`, 'i');
const GROUP_END = /\s+(?:Group|Holdings?|(?:18|19)\d\d)$/i;
const NEEDED_END = /^(\S+),? (Corp|Co|Group|Holdings?)(?:oration|mpany|\.)?$/i;
const FUND = /\b(?:ET[FN]|Fund|(?:QQQ|Gold|Silver|Bitcoin) Trust)$/;
const DOLLAR_COINS = ['USDT', 'USDC', 'FDUSD', 'BUSD', 'TUSD', 'USD'];
const COIN_PAIR = new RegExp(
  `^([A-Z0-9]+?)[-/]?(${[...DOLLAR_COINS, 'BNB', ...SPOKEN_CURRENCIES].join('|')})$`,
);

function withoutEndings(name) {
  const [, word, ending] = name.match(NEEDED_END) ?? [];
  if (word && ORDINARY_WORD.test(word))
    return `${word} ${ending.replace(/^Co$/i, 'Company').replace(/^Corp$/i, 'Corporation')}`;
  const shorter = name.replace(LEGAL_END, '');
  if (shorter !== name) return withoutEndings(shorter);
  // "KE Holdings" and "Standard Bank Group": only a name that can stand alone loses its group.
  const alone = name.replace(GROUP_END, '');
  return alone !== name && /[a-z]{2}/.test(alone) && alone.length > 4
    ? withoutEndings(alone)
    : name;
}

function companyTitle({ symbol, name }) {
  if (!name) return COMPANIES.get(symbol);
  const registered = name
    // Feeds cut long names short, and registers add an article or a state: "/The", "/DE/".
    .replace(
      /\s*\([^)]*(?:\)|$)|\s*(?:[/,] ?The|\/[A-Z]{2,3}\/|(?<=Inc|Corp|Co|\s)\/[A-Z]{2,3})$/gi,
      '',
    )
    .replace(/^(?:The|THE|PT) /, '')
    .replace(/ UCITS ETF.*/, ' ETF')
    .replace(/ ETF Trust$/, ' ETF');
  const title = withoutEndings(registered.trim());
  return EVERYDAY_NAMES.get(title) ?? (FUND.test(title) ? `the ${title}` : title);
}

function coinTitle({ symbol, name }) {
  const [, base = symbol, quote = 'USD'] = COINS.has(symbol) ? [] : (symbol.match(COIN_PAIR) ?? []);
  const isPairAgain = name?.replace(/[-/ ]/g, '') === base + quote;
  const given = isPairAgain ? null : name?.replace(new RegExp(`[ /-]+${quote}$`), '');
  const coin = COINS.get(base) ?? given ?? base;
  if (DOLLAR_COINS.includes(quote)) return coin;
  return COINS.has(quote)
    ? `${coin} against ${COINS.get(quote)}`
    : `${coin} in ${unitOf(quote).many}`;
}

function pairSide(code, other) {
  if (METALS.has(code) || COINS.has(code)) return METALS.get(code) ?? COINS.get(code);
  if (!SPOKEN_CURRENCIES.includes(code)) return code;
  const needsCountry = code === 'USD' && unitOf(other).one.endsWith('dollar');
  return needsCountry ? 'the US dollar' : `the ${unitOf(code).one}`;
}

export const pairTitle = (base, quote) =>
  `${pairSide(base, quote)} against ${pairSide(quote, base)}`;

function forexTitle({ symbol, name }) {
  // A lone code such as JPY=X is the dollar's price in that currency.
  const [, base = 'USD', quote] = symbol.match(/^(?:([A-Z]{3})[/_-]?)?([A-Z]{3})(?:=X)?$/) ?? [];
  return quote ? pairTitle(base, quote) : name;
}

function indexTitle({ symbol, name }) {
  const title = INDEXES.get(symbol) ?? name?.replace(/^the /i, '');
  return title && `the ${title}`;
}

export const isFund = (instrument) => FUND.test(titleOf(instrument) ?? '');

const TITLES = { stock: companyTitle, crypto: coinTitle, forex: forexTitle, index: indexTitle };

/** What a presenter calls an instrument, in written form; undefined when only its ticker is known. */
export function titleOf({ symbol, type = 'stock', displayName }) {
  const name = displayName?.trim();
  const code = symbol.toUpperCase();
  return (
    TITLES[type]({ symbol: code, name: name && name !== code ? name : undefined }) || undefined
  );
}
