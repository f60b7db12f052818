import { cached } from '../ledger/cache.js';
import { isBalance } from '../ledger/entries.js';
import { DAY_MS } from '../market/history.js';
import { entryIdsOf, holdingIdsOf } from './entry-index.js';
import { readFieldKey } from './fields.js';
import { isBare, revised, withRecords } from './records.js';

const TOMBSTONE_MS = 30 * DAY_MS;

const eventIdsOf = (entries, holdingId) =>
  entryIdsOf({ entries }, [{ id: holdingId }]).filter((id) => !isBalance(entries[id].value));

/** A holding's tombstone lists what its device had `seen`. */
export function tombstoneOf({ holdings, entries }, id, now) {
  const seen = eventIdsOf(entries, id).sort();
  return revised(holdings[id], { deleted: true, ...(seen.length > 0 && { seen }) }, now);
}

/** A deleted holding shows again if another device recorded a trade in it meanwhile. */
export function isHoldingShown(entries, holding) {
  if (!holding.deleted) return true;
  const seen = new Set(holding.seen);
  return eventIdsOf(entries, holding.id).some((id) => !seen.has(id));
}

export const shownHoldings = cached((entries, holdings) =>
  Object.values(holdings).filter((holding) => !isBare(holding) && isHoldingShown(entries, holding)),
);

/** A deleted portfolio shows again while it is one of these. */
export const occupiedPortfolioIds = ({ entries, holdings }) =>
  new Set(shownHoldings(entries, holdings).map(({ portfolioId }) => portfolioId));

/** Drops the entries and fields of tombstones that have shrunk. */
export function withoutOrphans(library) {
  const isGone = (id) => {
    const owner = library.holdings[id] ?? library.portfolios[id];
    return owner !== undefined && isBare(owner);
  };
  const prune = (from, table, isOrphan) => {
    const all = Object.entries(from[table]);
    const kept = all.filter(([key, register]) => !isOrphan(key, register));
    return kept.length === all.length ? from : { ...from, [table]: Object.fromEntries(kept) };
  };
  const pruned = prune(library, 'entries', (_id, it) => it.value && holdingIdsOf(it).every(isGone));
  return prune(pruned, 'fields', (key) => isGone(readFieldKey(key).id));
}

const shrunk = ({ id, updatedAt, restores, seen }) => ({
  id,
  updatedAt,
  deleted: true,
  ...(restores && { restores }),
  ...(seen && { seen }),
});

/** The id stays for good: without it, a device back from a long absence would revive the record. */
export function shrinkTombstones(library, now) {
  const shown = shownHoldings(library.entries, library.holdings);
  const needed = new Set(shown.flatMap(({ id, portfolioId }) => [id, portfolioId]));
  const isDue = (record) =>
    record.deleted &&
    !isBare(record) &&
    !needed.has(record.id) &&
    now - Date.parse(record.updatedAt) > TOMBSTONE_MS;
  const shrink = (from, table) =>
    withRecords(from, table, Object.values(from[table]).filter(isDue).map(shrunk));
  const result = shrink(shrink(library, 'portfolios'), 'holdings');
  return result === library ? library : withoutOrphans(result);
}
