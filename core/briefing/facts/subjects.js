import { instrumentKey } from '../../instruments.js';
import { changeOf, hasPrice, isStale, isTooOld } from '../../market/quotes.js';
import { sayName, sayPercent, sayPrice, speakText } from '../../speech/index.js';
import { readableHeadlines } from '../news/headlines.js';
import { sortedBy } from '../../sorting.js';
import { isPlainLabel } from '../../untrusted-text.js';
import { calendar } from './days.js';
import { join, wayOf } from './phrases.js';

const RANK_GROUP = { up: 0, down: 0, flat: 0, unknown: 1, old: 2, unpriced: 3 };

export const isRanked = ({ way }) => RANK_GROUP[way] === 0;

export const going = (subjects, way) => subjects.filter((subject) => subject.way === way);

/** 'top' or 'bottom' when a subject's figure is the extreme of at least three like it. */
export function extremeOf(subject, subjects, figureOf) {
  const own = figureOf(subject);
  const others = subjects.flatMap((other) => (other === subject ? [] : (figureOf(other) ?? [])));
  if (own === null || others.length < 2) return null;
  if (own > Math.max(...others)) return 'top';
  return own < Math.min(...others) ? 'bottom' : null;
}

const belongsTo =
  ({ symbol, type }) =>
  (record) =>
    record.symbol === symbol && (record.type ?? type) === type;

function namesOf({ symbol, type, displayName }) {
  const { short, ...name } = sayName({
    symbol,
    type,
    displayName: displayName && isPlainLabel(displayName) ? displayName : symbol,
  });
  return { name, short };
}

function priceFacts(quote, { now, dayOf }) {
  if (!hasPrice(quote)) return { way: 'unpriced' };
  const known = { quote, price: sayPrice(quote.price, quote), when: dayOf(quote) };
  if (isTooOld(quote, now)) return { ...known, way: 'old' };
  const change = changeOf(quote);
  const stale = isStale(quote, { now });
  if (!change) return { ...known, stale, way: 'unknown' };
  const way = wayOf(change.pct);
  const pct = way === 'flat' ? null : sayPercent(change.pct);
  return { ...known, stale, way, pct, change: Number(change.pct) };
}

/** Two listings of one company would sound the same, so each then gets its ticker spelled out. */
function toldApart(subject, subjects) {
  const twin = (other) => other !== subject && other.name.spoken === subject.name.spoken;
  if (!subjects.some(twin)) return subject;
  const letters = speakText([...subject.symbol.replace(/[^A-Za-z0-9]/g, '')].join(' '));
  const spoken = join([subject.name, { spoken: letters }], ' ticker ').spoken;
  const name = { text: subject.name.text, spoken };
  return { ...subject, name, short: name };
}

/**
 * Everything that is known about each followed item, biggest mover first. `way` is 'up', 'down'
 * or 'flat' for those that can be ranked, and otherwise 'unknown', 'old' or 'unpriced'.
 */
export function subjectsOf(request, now) {
  const { quotes, unpriced = [], news = [], fundamentals = [], gains, timeZone } = request;
  const dayOf = calendar({ now, timeZone });
  const items = new Map([...unpriced, ...quotes].map((item) => [instrumentKey(item), item]));
  const subjects = [...items.values()].map((item) => {
    const names = namesOf(item);
    return {
      symbol: item.symbol,
      type: item.type,
      ...names,
      ...priceFacts(item, { now, dayOf }),
      headlines: readableHeadlines(news.filter(belongsTo(item)), { item, ...names, now }),
      fundamentals: fundamentals.find(belongsTo(item)) ?? {},
      position: gains?.positions?.find(belongsTo(item)),
    };
  });
  const bySize = sortedBy(subjects, ({ change = 0 }) => -Math.abs(change));
  const ranked = sortedBy(bySize, ({ way }) => RANK_GROUP[way]);
  // A story that is tagged with several symbols is read once, with the first of them.
  const read = new Set();
  const isUnread = ({ headline }) => read.size < read.add(headline.text).size;
  return ranked.map((subject) => ({
    ...toldApart(subject, subjects),
    headlines: subject.headlines.filter(isUnread),
  }));
}
