import { earliest, latest, localDate } from '../ledger/dates.js';
import { isBalance } from '../ledger/entries.js';
import { Refusal } from '../refusal.js';
import { digest } from './digest.js';
import { entryIdsOf } from './entry-index.js';
import { writeAll } from './registers.js';
import { shownHoldings } from './tombstones.js';
import { confirmOpeningBalances } from './version-1.js';
import { twinsOf } from './views.js';

/** Over all portfolios. So many still sync after three rounds of importing and deleting them. */
export const MOST_ENTRIES = 6000;

/** Leaves out the holding's own id, so that twins on two devices derive the same one. */
export const derivedId = ({ portfolioId, symbol }, ...parts) =>
  digest(portfolioId, symbol, ...parts);

/** The entries that no balance up to `date` lists, and so that a new balance must. */
function unlisted(library, entries, date) {
  const earlier = entries.filter((entry) => isBalance(entry) && entry.date <= date);
  const listed = new Set(earlier.flatMap(({ id }) => library.entries[id].seen ?? []));
  return entries.filter(({ id }) => !listed.has(id));
}

function editsFor(library, twins, entries, now) {
  const today = localDate(now);
  const known = entryIdsOf(library, twins).map((id) => ({ ...library.entries[id].value, id }));
  const balancedUntil = latest(['', ...known.filter(isBalance).map(({ date }) => date)]);
  const firstOrder = known.reduce((most, { order }) => Math.max(most, order + 1), now);
  let unseen = unlisted(library, known, earliest(entries.map(({ date }) => date)));
  let statedUntil = '';

  /** A balance that another device makes today includes earlier days' history too. */
  const canBeIncluded = (entry) =>
    isBalance(entry)
      ? entry.date < balancedUntil
      : entry.date <= balancedUntil || (entry.date > statedUntil && entry.date < today);

  return entries.map(({ id, inLaterBalance, ...entry }, index) => {
    const value = { holdingId: twins[0].id, order: firstOrder + index, ...entry };
    if (inLaterBalance && canBeIncluded(entry)) value.inLaterBalance = true;
    const changes = { value };
    if (isBalance(entry)) {
      statedUntil = entry.date;
      changes.seen = unseen.filter(({ date }) => date <= entry.date).map((it) => it.id);
      unseen = unseen.filter(({ date }) => date > entry.date);
    }
    unseen.push({ id, date: entry.date });
    return [id, changes];
  });
}

/**
 * Stores checked entries, given as `[{holdingId, entries}]`, each with its `id`. An entry gets its
 * `order` within its day, and a balance the list of what it has `seen`. One marked
 * `inLaterBalance` is history that any balance dated after it includes.
 */
export function appendEntries(library, additions, now) {
  const groups = additions
    .filter(({ entries }) => entries.length > 0)
    .map(({ holdingId, entries }) => ({ twins: twinsOf(library, holdingId), entries }));
  const edits = groups.flatMap(({ twins, entries }) => editsFor(library, twins, entries, now));
  const stored = entryIdsOf(library, shownHoldings(library.entries, library.holdings)).length;
  if (edits.length > 0 && stored + edits.length > MOST_ENTRIES) {
    const message = `You can keep at most ${MOST_ENTRIES} entries, and this would make ${stored + edits.length}.`;
    throw new Refusal('too_many_entries', message);
  }
  const confirmed = confirmOpeningBalances(
    library,
    groups.flatMap(({ twins }) => twins),
  );
  return writeAll(confirmed, 'entries', edits, now);
}
