import { latest, localDate } from '../ledger/dates.js';
import { checkEntry, checkFigure } from '../ledger/entries.js';
import { foldEntries } from '../ledger/fold.js';
import { Refusal } from '../refusal.js';
import { appendEntries, derivedId } from './append.js';
import { digest } from './digest.js';
import { holdingIdsOf } from './entry-index.js';
import { writeAll } from './registers.js';
import { confirmOpeningBalances } from './version-1.js';
import { findHolding, twinsOf } from './views.js';

const append = (library, holdingId, entry, now) =>
  appendEntries(library, [{ holdingId, entries: [entry] }], now);

function countImpossible(library, holdingId) {
  const { entries, costMethod } = findHolding(library, holdingId);
  return foldEntries(entries, costMethod).impossible.length;
}

/** An entry dated before a balance counts on top of it, unless it is marked `inLaterBalance`. */
export function addEntry(library, holdingId, given, { now, newId }) {
  const { inLaterBalance } = given;
  const entry = { ...checkEntry(given, localDate(now)), id: digest(newId()), inLaterBalance };
  const changed = append(library, holdingId, entry, now);
  if (
    entry.kind === 'sell' &&
    countImpossible(library, holdingId) < countImpossible(changed, holdingId)
  ) {
    throw new Refusal('sale_too_large', 'That is more than you hold');
  }
  return changed;
}

/** Takes a split or a dividend from the feed. Its id is derived, so two devices make one entry. */
export function addReportedEntry(library, holdingId, given, { now }) {
  const entry = checkEntry(given, localDate(now));
  const id = derivedId(findHolding(library, holdingId), entry.kind, entry.date);
  // Both take effect as their day starts.
  return append(library, holdingId, { ...entry, id, order: 0, inLaterBalance: true }, now);
}

/** Marks a value as chosen by hand, so that a removal made apart from it calls for a notice. */
export const asEdit = (value) => ({ value, edited: value ? true : undefined });

function rewrite(library, id, change, now) {
  const entry = library.entries[id]?.value;
  if (!entry) throw new Refusal('entry_gone', 'This entry has been removed.');
  const owners = holdingIdsOf(library.entries[id]);
  const holdingId = owners.find((owner) => !library.holdings[owner].deleted) ?? entry.holdingId;
  const confirmed = confirmOpeningBalances(library, twinsOf(library, holdingId));
  return writeAll(confirmed, 'entries', [[id, asEdit(change({ ...entry, holdingId }))]], now);
}

/** `changes` holds only what the listener changed. */
export function editEntry(library, id, changes, { now }) {
  const edited = ({ holdingId, order, ...entry }) => ({
    holdingId,
    order,
    ...checkEntry({ ...entry, ...changes }, latest([localDate(now), entry.date])),
    ...((changes.inLaterBalance ?? entry.inLaterBalance) && { inLaterBalance: true }),
  });
  return rewrite(library, id, edited, now);
}

export const deleteEntry = (library, id, { now }) => rewrite(library, id, () => null, now);

/** Today's balance, which supersedes every entry that is here, even one from a faster clock. */
export function addBalance(library, holding, figures, { now, newId }) {
  const date = latest([localDate(now), ...holding.entries.map((entry) => entry.date)]);
  const balance = checkEntry({ ...figures, kind: 'balance', date }, date);
  return append(library, holding.id, { ...balance, id: digest(newId()) }, now);
}

/** Those of a balance's figures that differ from what was `shown`. */
export const changedFigures = (given, shown, allowed) =>
  Object.fromEntries(
    ['quantity', 'avgCost']
      .map((name) => [name, checkFigure(name, given[name], allowed)])
      .filter(([name, figure]) => figure !== undefined && figure !== (shown[name] ?? null)),
  );
