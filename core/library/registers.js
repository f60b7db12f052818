// A register is one value that merges on its own: `{value, updatedAt, replaced, rivals}`.
// `replaced` tags the versions that its editors had seen. A version that none had seen was made
// apart from this one, and stays among the `rivals` until the next edit.
import { dequal } from 'dequal';
import { digest } from './digest.js';
import { nextStamp, withChanges } from './records.js';

// A version older than this many edits counts as replaced.
const TAGS_KEPT = 16;
const TAG_DIGITS = 4;

const tagOf = ({ value, updatedAt }) => updatedAt + digest(value).slice(0, TAG_DIGITS);

const versionsOf = ({ replaced, rivals = [], ...version }) => [version, ...rivals];

const newestTags = (tags) => [...new Set(tags)].sort().slice(-TAGS_KEPT);

/** The register after an edit. `changes` holds the `value`, and anything kept beside it. */
function written(register, changes, now) {
  if (!register) return { ...changes, updatedAt: nextStamp(null, now) };
  const versions = versionsOf(register);
  const replaced = newestTags([...(register.replaced ?? []), ...versions.map(tagOf)]);
  const updatedAt = versions
    .map((version) => nextStamp(version, now))
    .sort()
    .at(-1);
  return { ...versions[0], ...changes, updatedAt, replaced };
}

/** A key that holds undefined would make a register differ from its synced copy. */
const asStored = (register) => JSON.parse(JSON.stringify(register));

/** Writes `[key, changes]` pairs into one of the library's tables of registers. */
export const writeAll = (library, table, edits, now) =>
  withChanges(
    library,
    table,
    edits.map(([key, changes]) => [key, asStored(written(library[table][key], changes, now))]),
  );

/** A value of null removes what the register held. */
export const write = (library, table, key, value, now) =>
  writeAll(library, table, [[key, { value }]], now);

export const valuesOf = (table) =>
  Object.values(table)
    .map(({ value }) => value)
    .filter((value) => value !== null);

/** Of versions made apart the later shows, but one that holds something beats a removal. */
export function mergeRegisters(ours, theirs) {
  if (dequal(ours, theirs)) return ours;
  const replaced = newestTags([...(ours.replaced ?? []), ...(theirs.replaced ?? [])]);
  const all = [...versionsOf(ours), ...versionsOf(theirs)];
  const isReplaced = (tag) =>
    replaced.includes(tag) || (replaced.length === TAGS_KEPT && tag < replaced[0]);
  // Version 1 kept no tags. Its own rule holds among the values that it wrote: the last one wins.
  const isOutdated = ({ updatedAt, migratedAt }) =>
    updatedAt === migratedAt && all.some((other) => other.migratedAt > migratedAt);

  const ranked = all
    .filter((version) => !isReplaced(tagOf(version)) && !isOutdated(version))
    .map((version) => [
      `${Number(version.value !== null)}${tagOf(version)}${digest(version)}`,
      version,
    ])
    .sort(([a], [b]) => (a < b ? 1 : -1));
  const [shown, ...rivals] = new Map(ranked).values();
  return {
    ...shown,
    ...(replaced.length > 0 && { replaced }),
    ...(rivals.length > 0 && { rivals }),
  };
}
