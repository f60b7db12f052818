import { instrumentKey } from '../../instruments.js';
import { kindOf } from '../../market/kinds.js';
import { changeOf, hasPrice, isStale, isTooOld } from '../../market/quotes.js';
import { sortedBy } from '../../sorting.js';
import { sayMoney, sayName, sayPrice, sayYield, speakText } from '../../speech/index.js';
import { isPlainLabel } from '../../untrusted-text.js';
import { calendar } from './days.js';
import { plain, typedName, wayOf } from './phrases.js';

const RANK_GROUP = { up: 0, down: 0, flat: 0, unknown: 1, old: 2, unpriced: 3 };
const VOLATILITY = /vix|volatility|^\^V[XI]/i;
/** These have long names, so a second mention says "the fund". */
const NOUNS = { fund: 'the fund', index: 'the index', pair: 'the rate', yield: 'the yield' };
/** The percent moves that count as modest, big and huge: 1% is a lot for a currency. */
const SCALES = {
  company: [0.7, 3, 8],
  coin: [1, 5, 12],
  pair: [0.2, 0.8, 2],
  fund: [0.4, 2, 4],
  index: [0.4, 2, 4],
  yield: [1, 4, 10],
  volatility: [3, 10, 25],
};
const SIZES = ['small', 'modest', 'big', 'huge'];

export const isRanked = ({ way }) => RANK_GROUP[way] === 0;

export const hasMoved = ({ way }) => way === 'up' || way === 'down';

/** A yield or a volatility index is no price, so its percent change compares with none. */
export const isPriced = ({ kind }) => kind !== 'yield' && kind !== 'volatility';

export const going = (subjects, way) => subjects.filter((subject) => subject.way === way);

export const belongsTo =
  ({ symbol, type }) =>
  (entry) =>
    entry?.symbol === symbol && (entry.type ?? type) === type;

/** A price as it is read out. From a hundred up, the cents only make it harder to follow. */
export function sayLevel(level, { kind, quote }) {
  if (kind === 'yield') return sayYield(level);
  const isMoney = quote.type === 'stock' || quote.type === 'crypto';
  return isMoney && level >= 100 ? sayMoney(level, quote.currency) : sayPrice(level, quote);
}

function namesOf({ symbol, type, displayName, sayAs }, kind) {
  const title = displayName && isPlainLabel(displayName) ? displayName : symbol;
  const said = sayName({ symbol, type, displayName: title, sayAs });
  const short = { ...said.short, personal: Boolean(sayAs) };
  return {
    name: { ...short, text: said.text },
    short,
    it: NOUNS[kind] ? plain(NOUNS[kind]) : short,
  };
}

function priceFacts(quote, kind, { now, dayOf }) {
  if (!hasPrice(quote)) return { way: 'unpriced' };
  const known = { quote, day: dayOf(quote), live: quote.marketOpen !== false };
  if (isTooOld(quote, now)) return { ...known, way: 'old' };
  const stale = isStale(quote, { now });
  const { pct } = changeOf(quote) ?? {};
  if (!pct) return { ...known, stale, way: 'unknown' };
  const size = SIZES[SCALES[kind].filter((least) => Math.abs(pct) >= least).length];
  return { ...known, stale, way: wayOf(pct), change: Number(pct), size };
}

function subjectOf(item, request, clock) {
  const find = (list) => list?.find(belongsTo(item));
  const sayAs = typedName(find(request.pronunciations)?.sayAs)?.text;
  const isGauge = item.type === 'index' && VOLATILITY.test(`${item.symbol} ${item.displayName}`);
  const kind = isGauge ? 'volatility' : kindOf({ type: 'stock', ...item });
  const past = find(request.history) ?? { starts: {} };
  return {
    symbol: item.symbol,
    type: item.type,
    kind,
    ...namesOf({ ...item, sayAs }, kind),
    ...priceFacts({ ...item, sayAs }, kind, clock),
    past,
    usualPct: past.usualPct || 2 * SCALES[kind][0],
    fundamentals: find(request.fundamentals) ?? {},
    position: find(request.gains?.positions),
  };
}

/** Two listings of one company would sound the same, so each then gets its ticker spelled out. */
function toldApart(subject, _, subjects) {
  const twin = (other) => other !== subject && other.name.spoken === subject.name.spoken;
  if (!subjects.some(twin)) return subject;
  const letters = speakText([...subject.symbol.replace(/[^A-Za-z0-9]/g, '')].join(' '));
  const name = { ...subject.name, spoken: `${subject.name.spoken} ticker ${letters}` };
  return { ...subject, name, short: name };
}

/**
 * The followed items, biggest mover first, and the market's index, which may be one of them.
 * Each is `{symbol, type, kind, name, short, it, way, past, usualPct, fundamentals, position}`.
 * With a price it has `{quote, day, live, stale}`, and with a move `{change, size}`. `way` is 'up',
 * 'down' or 'flat' for those that can be ranked, and otherwise 'unknown', 'old' or 'unpriced'.
 */
export function subjectsOf(request, now) {
  const clock = { now, dayOf: calendar({ now, timeZone: request.timeZone }) };
  const followed = [...(request.unpriced ?? []), ...request.quotes];
  const items = [...new Map(followed.map((item) => [instrumentKey(item), item])).values()];
  const all = items.map((item) => subjectOf(item, request, clock)).map(toldApart);
  const bySize = sortedBy(all, (each) => (isPriced(each) ? -Math.abs(each.change ?? 0) : 1));
  const subjects = sortedBy(bySize, ({ way }) => RANK_GROUP[way]);

  const { market } = request;
  const given = market && (subjects.find(belongsTo(market)) ?? subjectOf(market, request, clock));
  const isMarket = (each) => each?.kind === 'index' && isRanked(each);
  return { subjects, market: [given, ...all].find(isMarket) };
}
