import { dequal } from 'dequal';
import { Refusal } from '../refusal.js';
import { asEdit } from './entries.js';
import { entryIdsOf } from './entry-index.js';
import { duplicate } from './holdings.js';
import { restored, revised, withRecords } from './records.js';
import { writeAll } from './registers.js';
import { REGISTER_TABLES } from './schema.js';
import { tombstoneOf } from './tombstones.js';
import { findPortfolio, twinsOf } from './views.js';

const changedKeys = (before, after, table) =>
  before[table] === after[table]
    ? []
    : Object.keys(after[table]).filter((key) => after[table][key] !== before[table][key]);

/** What `undoEdit` needs to take back the edit that turned one library into the other. */
export function undoTokenOf(before, after) {
  const values = REGISTER_TABLES.flatMap((table) =>
    changedKeys(before, after, table)
      .map((key) => {
        const { value, base = null } = after[table][key];
        return {
          table,
          key,
          from: value,
          to: before[table][key] ? before[table][key].value : base,
        };
      })
      .filter(({ from, to }) => !dequal(from, to)),
  );
  const recordsOf = (table) => {
    const ids = changedKeys(before, after, table);
    return {
      added: ids.filter((id) => !before[table][id]),
      deleted: ids.filter((id) => after[table][id].deleted),
    };
  };
  return { values, portfolios: recordsOf('portfolios'), holdings: recordsOf('holdings') };
}

const changeRecords = (library, table, ids, change) =>
  withRecords(
    library,
    table,
    ids.map((id) => change(library[table][id])),
  );

function restoreHoldings(library, ids, now) {
  // Without this check, one holding would bring back a portfolio that was deleted after it.
  for (const id of ids) findPortfolio(library, library.holdings[id].portfolioId);
  const result = changeRecords(library, 'holdings', ids, (record) => restored(record, now));
  const twins = ids.flatMap((id) => twinsOf(result, id));
  if (twins.some(({ id }) => !library.holdings[id].deleted)) throw duplicate();
  return result;
}

function restoreValues(library, values, now) {
  const holdingIds = values
    .filter(({ table }) => table === 'entries')
    .map(({ from, to }) => (from ?? to).holdingId);
  for (const id of new Set(holdingIds)) twinsOf(library, id);
  return REGISTER_TABLES.reduce((current, name) => {
    const edits = values
      .filter(({ table }) => table === name)
      .map(({ key, to }) => [key, name === 'entries' ? asEdit(to) : { value: to }]);
    return writeAll(current, name, edits, now);
  }, library);
}

/**
 * Takes back one edit and leaves later ones alone, so a holding that it added stays if it has
 * gained entries since. Refuses if what the edit belonged to has been deleted.
 */
export function undoEdit(library, { values, portfolios, holdings }, { now }) {
  const ids = (records) => [...records.added, ...records.deleted];
  const untouched = values.filter(({ table, key, from }) =>
    dequal(library[table][key]?.value, from),
  );
  const isHere =
    ids(portfolios).every((id) => library.portfolios[id]) &&
    ids(holdings).every((id) => library.holdings[id]) &&
    (values.length === 0 || untouched.length > 0);
  if (!isHere) throw new Refusal('undo_gone', 'This can no longer be undone.');

  let result = changeRecords(library, 'portfolios', portfolios.deleted, (it) => restored(it, now));
  result = restoreValues(restoreHoldings(result, holdings.deleted, now), untouched, now);
  const empty = holdings.added.filter((id) => entryIdsOf(result, [{ id }]).length === 0);
  result = changeRecords(result, 'holdings', empty, ({ id }) => tombstoneOf(result, id, now));
  return changeRecords(result, 'portfolios', portfolios.added, (it) =>
    revised(it, { deleted: true }, now),
  );
}
