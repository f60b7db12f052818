import { isSplitNear } from '../../ledger/repeats.js';
import { asText, sum } from '../../money/decimal.js';
import { LEAVE_OUT } from '../questions/ask.js';
import { unusable } from '../questions/faults.js';
import { EARLIER_FIRST } from './undated.js';

const FIX = 'Write its quantity as a ratio, such as 10-for-1.';

/** What might be held after the split, by each way in which brokers write one. */
function outcomesOf(changes, held) {
  const [first, second] = changes.map((change) => change.abs());
  if (second && first.compare(held) === 0) return { replaced: second };
  if (second?.compare(held) === 0) return { replaced: first };
  const change = sum(changes);
  if (change.compare(0) < 0) return { added: held.plus(change) };
  return { added: held.plus(change), replaced: change, multiplied: held.times(change) };
}

const MEANINGS = {
  added: 'The row gives the shares added',
  replaced: 'The row gives the new total',
  multiplied: 'The row gives the new shares for each old one',
};

/** The `{newShares, oldShares}` of one day's split rows: as stated, by the feed, or by asking. */
export function ratioOf(activities, held, { symbol, splits, ask }) {
  const [{ line, figures }] = activities;
  if (figures) return figures;
  if (held.isZero()) {
    throw unusable('A split of shares that the file does not buy', { line, fix: EARLIER_FIRST });
  }
  const changes = activities.map(({ change }) => change).filter((it) => it && !it.isZero());
  const outcomes = changes.length > 0 ? outcomesOf(changes, held) : {};
  const totals = Object.values(outcomes);

  const [, newShares, oldShares] = splits.find(([date]) => isSplitNear(activities[0], date)) ?? [];
  // A fraction of a share is often paid out in cash.
  const fitsFeed = (total) => Math.abs(total - (held * newShares) / oldShares) < Math.min(1, total);
  if (newShares && (totals.length === 0 || totals.some(fitsFeed))) {
    return { newShares: asText(newShares), oldShares: asText(oldShares) };
  }
  if (totals.length === 0) throw unusable('The split has no ratio', { line, fix: FIX });
  const question = {
    id: 'split',
    line,
    title: `How many ${symbol} did your ${held} become?`,
    reason: 'The split’s quantity could be the shares added, the new total or a ratio',
    fix: FIX,
    choices: Object.entries(outcomes)
      .map(([value, total]) => ({ value, label: asText(total), detail: MEANINGS[value] }))
      .concat(LEAVE_OUT),
  };
  const total = totals.length === 1 ? totals[0] : outcomes[ask(question)];
  return { newShares: asText(total), oldShares: asText(held) };
}
