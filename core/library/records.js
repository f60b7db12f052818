/** An edit outranks the version that it replaces, whatever the two devices' clocks say. */
export const nextStamp = (record, now) =>
  new Date(record ? Math.max(now, Date.parse(record.updatedAt) + 1) : now).toISOString();

export const revised = (record, changes, now) => ({
  ...record,
  ...changes,
  updatedAt: nextStamp(record, now),
});

/** Undoes a deletion. The count of `restores` is what outranks the tombstone in a merge. */
export const restored = ({ seen, ...record }, now) =>
  revised(record, { deleted: false, restores: (record.restores ?? 0) + 1 }, now);

export function withChanges(library, table, pairs) {
  if (pairs.length === 0) return library;
  // Spreading a table of thousands of entries takes longer than this loop.
  const changed = {};
  for (const key of Object.keys(library[table])) changed[key] = library[table][key];
  for (const [key, value] of pairs) changed[key] = value;
  return { ...library, [table]: changed };
}

export const withRecords = (library, table, records) =>
  withChanges(
    library,
    table,
    records.map((record) => [record.id, record]),
  );

/** A tombstone that has shrunk to little more than its id. */
export const isBare = (record) => !('createdAt' in record || 'addedAt' in record);

/** Compares by code unit, not by locale, so that every device finds the same order. */
export const compareBy =
  (...fields) =>
  (a, b) => {
    const field = fields.find((name) => a[name] !== b[name]);
    if (!field) return 0;
    return a[field] < b[field] ? -1 : 1;
  };
