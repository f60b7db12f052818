import { currencyDigits } from '../money/currencies.js';
import { asText, isPositive, roundTo } from '../money/decimal.js';
import { addDays, daysBetween } from './dates.js';
import { foldEntries } from './fold.js';
import { isPaymentOf } from './repeats.js';
import { pendingSplits } from './splits.js';
import { timelineOf } from './timeline.js';

const LONGEST_WAIT_DAYS = 75;

/** A dividend is paid before the next is earned. For the last, the gap before it stands in. */
function lastPayDate(dividends, index) {
  const [date] = dividends[index];
  const neighbour = dividends[index + 1] ?? dividends[index - 1];
  const gap = neighbour ? Math.abs(daysBetween(date, neighbour[0])) : Infinity;
  return addDays(date, Math.max(0, Math.min(gap - 1, LONGEST_WAIT_DAYS)));
}

function heldBefore({ opening, changes }, date) {
  if (opening && opening.date >= date) return null;
  return changes.filter(({ entry }) => entry.date < date).at(-1)?.quantity ?? opening?.quantity;
}

/**
 * The dividends in the feed's `history` that the holding earned and no entry records, oldest
 * first. Each is an entry, before tax, with its `perShare` for showing.
 */
export function unrecordedDividends({ entries, costMethod, quoteCurrency }, history, today) {
  const position = foldEntries(entries, costMethod);
  if (!history || (quoteCurrency && quoteCurrency !== history.currency)) return [];
  if (position.impossible.length + pendingSplits(position, history, today).length > 0) return [];

  const timeline = timelineOf(position, history);
  return history.dividends.flatMap(([date, perShare], index) => {
    const earned = heldBefore(timeline, date)?.times(perShare) ?? 0;
    const amount = asText(roundTo(earned, currencyDigits(history.currency)));
    if (date > today || !isPositive(amount)) return [];
    const until = lastPayDate(history.dividends, index);
    const dividend = { kind: 'dividend', date, amount, until, perShare: asText(perShare) };
    return entries.some((entry) => isPaymentOf(entry, dividend)) ? [] : dividend;
  });
}
