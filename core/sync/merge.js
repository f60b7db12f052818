import { isBare, occupiedPortfolioIds } from '../library/records.js';

const sortKeys = (_key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** The last writer wins. A tie goes by content, so that every device settles it the same way. */
function later(ours, theirs) {
  if (ours === theirs) return ours;
  const lead = Date.parse(theirs.updatedAt) - Date.parse(ours.updatedAt);
  if (lead !== 0) return lead > 0 ? theirs : ours;
  return JSON.stringify(theirs, sortKeys) > JSON.stringify(ours, sortKeys) ? theirs : ours;
}

/**
 * A deletion is a record's last write: otherwise a fast clock, or merely reordering the list on a
 * device that has not heard of it, would undo it. A tombstone that has shrunk stays shrunk, unless
 * its portfolio is `shown` again and so needs its name.
 */
function mergeRecord(ours, theirs, shown) {
  if (ours.deleted !== theirs.deleted) {
    const [tombstone, live] = ours.deleted ? [ours, theirs] : [theirs, ours];
    return shown && isBare(tombstone) ? { ...live, ...tombstone } : tombstone;
  }
  if (isBare(ours) === isBare(theirs)) return later(ours, theirs);
  const [bare, whole] = isBare(ours) ? [ours, theirs] : [theirs, ours];
  return shown ? whole : bare;
}

function mergeTable(ours, theirs, choose) {
  const changes = Object.entries(theirs)
    .map(([key, record]) => [key, ours[key] ? choose(ours[key], record) : record])
    .filter(([key, record]) => record !== ours[key]);
  return changes.length > 0 ? { ...ours, ...Object.fromEntries(changes) } : ours;
}

/** Absence never means deletion. Gives back `ours` itself when `theirs` adds nothing to it. */
export function mergeLibraries(ours, theirs) {
  const holdings = mergeTable(ours.holdings, theirs.holdings, (a, b) => mergeRecord(a, b, false));
  const occupied = occupiedPortfolioIds(holdings);
  const merged = {
    portfolios: mergeTable(ours.portfolios, theirs.portfolios, (a, b) =>
      mergeRecord(a, b, occupied.has(a.id)),
    ),
    holdings,
    preferences: mergeTable(ours.preferences, theirs.preferences, later),
  };
  return Object.keys(merged).every((table) => merged[table] === ours[table]) ? ours : merged;
}
