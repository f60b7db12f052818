const TOMBSTONE_MS = 30 * 24 * 3600 * 1000;

/** An edit outranks the version that it replaces, whatever the two devices' clocks say. */
export const nextStamp = (record, now) =>
  new Date(record ? Math.max(now, Date.parse(record.updatedAt) + 1) : now).toISOString();

export const revised = (record, changes, now) => ({
  ...record,
  ...changes,
  updatedAt: nextStamp(record, now),
});

export const withRecords = (library, table, records) =>
  records.length === 0
    ? library
    : {
        ...library,
        [table]: {
          ...library[table],
          ...Object.fromEntries(records.map((record) => [record.id, record])),
        },
      };

/** A tombstone that has shrunk to `{id, updatedAt, deleted}`. */
export const isBare = (record) => !('createdAt' in record || 'addedAt' in record);

export const liveHoldings = (holdings) => Object.values(holdings).filter(({ deleted }) => !deleted);

export const occupiedPortfolioIds = (holdings) =>
  new Set(liveHoldings(holdings).map(({ portfolioId }) => portfolioId));

/** The id stays for good: without it, a device back from a long absence would revive the record. */
export function shrinkTombstones(library, now) {
  const occupied = occupiedPortfolioIds(library.holdings);
  const isDue = (record) =>
    record.deleted &&
    !isBare(record) &&
    !occupied.has(record.id) &&
    now - Date.parse(record.updatedAt) > TOMBSTONE_MS;
  const shrink = (from, table) =>
    withRecords(
      from,
      table,
      Object.values(from[table])
        .filter(isDue)
        .map(({ id, updatedAt }) => ({ id, updatedAt, deleted: true })),
    );
  return shrink(shrink(library, 'portfolios'), 'holdings');
}

/** Compares by code unit, not by locale, so that every device finds the same order. */
export const compareBy =
  (...fields) =>
  (a, b) => {
    const field = fields.find((name) => a[name] !== b[name]);
    if (!field) return 0;
    return a[field] < b[field] ? -1 : 1;
  };
