import { ZERO, decimal, divide } from '../money/decimal.js';
import { sortedBy } from '../sorting.js';
import { cached } from './cache.js';
import { isBalance, isTrade } from './entries.js';
import { unrecordedSplits } from './splits.js';

/** For each step, the splits that its quantity has yet to go through. */
function laterSplits(position, history) {
  let unrecorded = unrecordedSplits(position, history);
  let recorded = position.steps
    .map(({ entry }) => entry)
    .filter(({ kind, counted }) => kind === 'split' && !counted);
  return position.steps.map(({ entry }) => {
    unrecorded = unrecorded.filter(({ date }) => date > entry.date);
    recorded = recorded.filter((split) => split !== entry);
    return [...recorded, ...unrecorded];
  });
}

const product = (splits, side) => splits.reduce((all, split) => all.times(split[side]), decimal(1));

const scale = (amount, splits, top, bottom) =>
  splits.length === 0
    ? decimal(amount)
    : divide(product(splits, top).times(amount), product(splits, bottom));

export const restateQuantity = (quantity, splits) =>
  scale(quantity, splits, 'newShares', 'oldShares');

export const restatePrice = (price, splits) => scale(price, splits, 'oldShares', 'newShares');

/**
 * Where what is known starts: at the balance that follows the last impossible sale, or else at a
 * balance that no trade precedes. A correction on the same day is part of it. -1 if there is none.
 */
function openingIndex(steps) {
  const from = steps.map(({ quantity }) => quantity).lastIndexOf(null) + 1;
  let index = steps.findIndex(
    ({ entry }, at) =>
      at >= from && (isTrade(entry) || (isBalance(entry) && entry.quantity !== undefined)),
  );
  if (index < 0 || isTrade(steps[index].entry)) return -1;
  const corrects = (step) =>
    step && isBalance(step.entry) && step.entry.date === steps[index].entry.date;
  while (corrects(steps[index + 1])) index += 1;
  return index;
}

/**
 * A position with no impossible entry, over time and in today's shares, which is how the feed
 * gives closes and dividends. `opening` is `{date, quantity}`, or null if the trades go back to
 * nothing. `changes` are by date: `{entry, splits, added, quantity}`, with the splits since the
 * entry, the shares that it added, and those held after it.
 */
export const timelineOf = cached((position, history) => {
  const splits = laterSplits(position, history);
  const held = (index) => restateQuantity(position.steps[index].quantity, splits[index]);
  const start = openingIndex(position.steps);
  const opening =
    start < 0 ? null : { date: position.steps[start].entry.date, quantity: held(start) };

  let before = opening?.quantity ?? ZERO;
  const applied = position.steps.slice(start + 1).map(({ entry }, offset) => {
    const index = start + 1 + offset;
    const added = held(index).minus(before);
    before = before.plus(added);
    return { entry, splits: splits[index], added };
  });

  let quantity = opening?.quantity ?? ZERO;
  const changes = sortedBy(applied, ({ entry }) => Date.parse(entry.date));
  for (const change of changes) {
    quantity = quantity.plus(change.added);
    change.quantity = quantity;
  }
  return { opening, changes };
});
