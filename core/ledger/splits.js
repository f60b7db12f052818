import { asText } from '../money/decimal.js';
import { isBalance } from './entries.js';
import { foldEntries } from './fold.js';
import { isSplitNear } from './repeats.js';

/** The splits in the feed's `history` that no entry records, as entries. */
export const unrecordedSplits = ({ steps }, history) =>
  (history?.splits ?? [])
    .filter(([date]) => !steps.some(({ entry }) => isSplitNear(entry, date)))
    .map(([date, newShares, oldShares]) => ({
      kind: 'split',
      date,
      newShares: asText(newShares),
      oldShares: asText(oldShares),
    }));

/** How many steps come before a split, which takes effect as its day starts. */
function stepsBefore({ steps }, { date }) {
  const next = steps.findIndex(({ entry }) => entry.date >= date);
  return next < 0 ? steps.length : next;
}

/** Whether balances restate the whole position before a sale rests on it. */
function isRestated(entries) {
  const sale = entries.findIndex(({ kind }) => kind === 'sell');
  const balances = entries.slice(0, sale < 0 ? undefined : sale).filter(isBalance);
  const states = (figure) => balances.some((balance) => balance[figure] !== undefined);
  return states('quantity') && states('avgCost');
}

/** The unrecorded splits that would make the position's figures wrong, oldest first. */
export const pendingSplits = (position, history, today) =>
  unrecordedSplits(position, history).filter((split) => {
    const count = stepsBefore(position, split);
    const held = position.steps[count - 1]?.quantity;
    if (split.date > today || !held || held.isZero()) return false;
    return !isRestated(position.steps.slice(count).map(({ entry }) => entry));
  });

/** For dated trades, where there is nobody to ask: `{entries, applied}`. */
export function applyPendingSplits(entries, history, today) {
  const position = foldEntries(entries);
  const [split] = pendingSplits(position, history, today);
  if (!split) return { entries, applied: [] };
  const count = stepsBefore(position, split);
  const withSplit = [...entries.slice(0, count), split, ...entries.slice(count)];
  const rest = applyPendingSplits(withSplit, history, today);
  return { entries: rest.entries, applied: [split, ...rest.applied] };
}
