import { dequal } from 'dequal';
import { canonicalText } from '../library/digest.js';
import { isBare, withChanges } from '../library/records.js';
import { mergeRegisters } from '../library/registers.js';
import { REGISTER_TABLES } from '../library/schema.js';
import { isHoldingShown, occupiedPortfolioIds, withoutOrphans } from '../library/tombstones.js';

/** The last writer wins. A tie goes by content, so that every device settles it the same way. */
function later(ours, theirs) {
  const lead = Date.parse(theirs.updatedAt) - Date.parse(ours.updatedAt);
  if (lead !== 0) return lead > 0 ? theirs : ours;
  return canonicalText(theirs) > canonicalText(ours) ? theirs : ours;
}

/**
 * Only an undo outranks a deletion: otherwise a fast clock would revive the record. Two deletions
 * together have seen what either saw.
 */
function lastWrite(ours, theirs) {
  const lead = (theirs.restores ?? 0) - (ours.restores ?? 0) || theirs.deleted - ours.deleted;
  if (lead !== 0) return lead > 0 ? theirs : ours;
  const chosen =
    isBare(ours) === isBare(theirs) ? later(ours, theirs) : [ours, theirs].find(isBare);
  const seen = [...new Set([...(ours.seen ?? []), ...(theirs.seen ?? [])])].sort();
  return seen.length > 0 ? { ...chosen, seen } : chosen;
}

/** A tombstone that has shrunk stays shrunk, unless it is shown again and so needs its fields. */
const mergeRecords = (isShown) => (ours, theirs) => {
  if (dequal(ours, theirs)) return ours;
  const record = lastWrite(ours, theirs);
  const whole = [ours, theirs].find((side) => !isBare(side));
  return isBare(record) && isShown(record) ? { ...whole, ...record } : record;
};

function mergeTable(ours, theirs, table, merge) {
  const changes = Object.entries(theirs[table])
    .map(([key, their]) => [key, ours[table][key] ? merge(ours[table][key], their) : their])
    .filter(([key, merged]) => !dequal(merged, ours[table][key]));
  return withChanges(ours, table, changes);
}

/** Absence never means deletion. Gives back `ours` itself when `theirs` adds nothing to it. */
export function mergeLibraries(ours, theirs) {
  let merged = ours;
  const take = (table, merge) => {
    merged = mergeTable(merged, theirs, table, merge);
  };
  for (const table of REGISTER_TABLES) take(table, mergeRegisters);
  take(
    'holdings',
    mergeRecords((holding) => isHoldingShown(merged.entries, holding)),
  );
  const occupied = occupiedPortfolioIds(merged);
  take(
    'portfolios',
    mergeRecords(({ id }) => occupied.has(id)),
  );
  if (merged === ours) return ours;
  const pruned = withoutOrphans(merged);
  return dequal(pruned, ours) ? ours : pruned;
}
