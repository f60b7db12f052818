import { checkEntry } from '../../ledger/entries.js';
import { isSplitNear } from '../../ledger/repeats.js';
import { asText, decimal, divide, ZERO } from '../../money/decimal.js';
import { attemptAt, unusable } from '../questions/faults.js';
import { byDay } from './order.js';
import { ratioOf } from './split.js';
import { EARLIER_FIRST, oversold } from './undated.js';

const TRACE = 1e-12;

/** The row's own figures, so that another rate or answer does not make it a new entry. */
const importKeyOf = ({ kind, date, quantity, prices, payment }) =>
  [kind, date, payment ? '' : quantity, (payment ?? prices[0])?.amount].join(' ');

function entryOf(activity, today) {
  const { line, kind, date, quantity, price, fee, amount, figures } = activity;
  const given = {
    kind,
    date,
    quantity: asText(quantity),
    price: asText(price),
    avgCost: asText(price) ?? undefined,
    fee: asText(fee),
    amount: asText(amount),
    ...figures,
  };
  const { value, fault } = attemptAt(line, () => checkEntry(given, today));
  if (fault) throw unusable(fault.reason, fault);
  return kind === 'balance' ? value : Object.assign(value, { importKey: importKeyOf(activity) });
}

function quantityAfter(held, entry) {
  const { kind, quantity, newShares, oldShares, counted } = entry;
  if (kind === 'buy') return held.plus(quantity);
  if (kind === 'sell') return held.minus(quantity);
  if (kind === 'split' && !counted) return divide(held.times(newShares), oldShares);
  return kind === 'balance' && quantity !== undefined ? decimal(quantity ?? 0) : held;
}

/** Whether the feed's splits are needed to follow the quantity through these rows. */
export function needsSplits(activities) {
  let held = ZERO;
  return byDay(activities.filter(({ date }) => date)).some((day) => {
    if (day.some((it) => it.kind === 'split' || (it.kind === 'sell' && !it.prices[0]))) return true;
    held = day.reduce((before, it) => quantityAfter(before, { ...it, ...it.figures }), held);
    return held.compare(0) < 0;
  });
}

/** The entries that the portfolio has from before the file starts, as from last month's file. */
function earlierEntries(known, firstDay) {
  const [{ date }] = firstDay;
  const isInFile = (entry) =>
    firstDay.some((it) => it.kind === entry.kind && asText(it.quantity) === entry.quantity);
  const isEarlierTrade = (entry) => entry.date === date && entry.kind === 'buy' && !isInFile(entry);
  return known.filter((entry) => entry.date < date || isEarlierTrade(entry));
}

/** Follows the quantity held through entries, and through the feed's splits that none records. */
function createTally(splits, recorded) {
  const waiting = splits.filter(([date]) => !recorded.some((entry) => isSplitNear(entry, date)));
  const tally = {
    held: ZERO,
    reach(date) {
      while (waiting[0]?.[0] <= date) {
        const [, newShares, oldShares] = waiting.shift();
        tally.held = quantityAfter(tally.held, { kind: 'split', newShares, oldShares });
      }
    },
    add(entry) {
      tally.reach(entry.date);
      tally.held = quantityAfter(tally.held, entry);
    },
  };
  return tally;
}

/** Dated rows as entries, in the order in which they apply. `known` are those already held. */
export function entriesOf(activities, context) {
  const { today, splits, known, isHeld, newestFirst } = context;
  if (activities.every(({ order }) => order)) {
    return [...activities].sort((a, b) => a.order - b.order).map((it) => entryOf(it, today));
  }
  if (!isHeld && activities.every(({ payment }) => payment)) {
    const { line } = activities[0];
    throw unusable('It has dividends or fees, but no purchase', { line, fix: EARLIER_FIRST });
  }
  const days = byDay(activities, newestFirst);
  const earlier = earlierEntries(known, days[0]);
  const tally = createTally(splits, [...earlier, ...activities]);
  earlier.forEach(tally.add);

  const entries = [];
  const isTooLarge = ({ kind, quantity }) => kind === 'sell' && quantity.compare(tally.held) > 0;
  // A file made with floating point may sell a trace more or less than all.
  const isAll = ({ kind, quantity }) =>
    kind === 'sell' && Math.abs(quantity / tally.held - 1) < TRACE;
  function add(given) {
    const activity = isAll(given) ? { ...given, quantity: tally.held } : given;
    if (isTooLarge(activity)) throw oversold(activity);
    // Shares that left at no known price realise nothing, which only a balance can say.
    const left = activity.kind === 'sell' && !activity.price && tally.held.minus(activity.quantity);
    const asBalance = left && { kind: 'balance', figures: { quantity: asText(left) } };
    entries.push(entryOf(left ? { ...activity, ...asBalance } : activity, today));
    tally.add(entries.at(-1));
  }

  for (const day of days) {
    tally.reach(day[0].date);
    const ofSplit = day.filter(({ kind }) => kind === 'split');
    if (ofSplit[0]) add({ ...ofSplit[0], figures: ratioOf(ofSplit, tally.held, context) });
    // With no times to go by, a file may list a sale before the purchase that it rests on.
    const isUntimed = day.every(({ time }) => time === day[0].time);
    const later = [];
    for (const activity of day.slice(ofSplit.length)) {
      if (isUntimed && activity.price && isTooLarge(activity)) later.push(activity);
      else add(activity);
    }
    later.forEach(add);
  }
  return entries;
}
