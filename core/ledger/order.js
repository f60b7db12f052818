import { ENTRY_FIGURES, isBalance } from './entries.js';

const BALANCE_FIGURES = Object.keys(ENTRY_FIGURES.balance);

/** A balance lists only what no earlier balance had, so what it saw is found by following them. */
function addSeen(seen, balanceId, seenBy) {
  const waiting = [balanceId];
  while (waiting.length > 0) {
    for (const id of seenBy(waiting.pop())) {
      if (!seen.has(id)) waiting.push(id);
      seen.add(id);
    }
  }
}

/**
 * Takes entries by date, and gives the order in which they apply. A balance supersedes only what
 * its device had seen, and what is marked `inLaterBalance`: any other entry applies after it.
 * `seenBy(id)` gives the ids that a balance lists.
 *
 * `conflict` is `{kept, other}` if two balances disagree and neither's device had seen the other.
 */
export function arrangeEntries(byDate, seenBy) {
  let [placed, waiting, seen] = [[], [], new Set()];
  const lastToSet = {};
  const conflicts = {};
  const isSeen = ({ id, inLaterBalance }) => inLaterBalance || seen.has(id);

  function compareWithEarlier(balance, figure) {
    if (conflicts[figure] && Object.values(conflicts[figure]).every(isSeen))
      delete conflicts[figure];
    if (balance[figure] === undefined) return;
    const other = lastToSet[figure];
    const apart = other && !isSeen(other) && !seenBy(other.id).includes(balance.id);
    if (apart && other[figure] !== balance[figure]) conflicts[figure] = { kept: balance, other };
    lastToSet[figure] = balance;
  }

  for (const entry of byDate) {
    if (!isBalance(entry)) {
      waiting.push(entry);
      continue;
    }
    if (!seenBy(entry.id).includes(placed.at(-1)?.id)) {
      [placed, waiting, seen] = [[], [...placed, ...waiting], new Set()];
    }
    addSeen(seen, entry.id, seenBy);
    const unseen = [];
    for (const earlier of waiting)
      (isBalance(earlier) || isSeen(earlier) ? placed : unseen).push(earlier);
    waiting = unseen;
    placed.push(entry);
    for (const figure of BALANCE_FIGURES) compareWithEarlier(entry, figure);
  }
  return { entries: [...placed, ...waiting], conflict: Object.values(conflicts)[0] ?? null };
}
