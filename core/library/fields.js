// A portfolio or a holding keeps what it was made with. Each later change to a field is a register
// of its own, so that edits to different fields never undo each other.
import { writeAll } from './registers.js';

const EDITABLE = {
  portfolios: { name: '', sortIndex: 0, themeTrackId: null, costMethod: 'average' },
  holdings: { type: 'stock', displayName: '', quoteCurrency: null, sayAs: null },
};

const keyOf = (id, field) => `${id}/${field}`;

export function readFieldKey(key) {
  const slash = key.lastIndexOf('/');
  return { id: key.slice(0, slash), field: key.slice(slash + 1) };
}

/** What a field holds until it is edited. */
export const firstValue = (table, record, field) => record[field] ?? EDITABLE[table][field];

export function withFields(fields, table, record) {
  const current = { ...record };
  for (const field of Object.keys(EDITABLE[table])) {
    const register = fields[keyOf(record.id, field)];
    current[field] = register ? register.value : firstValue(table, record, field);
  }
  return current;
}

/**
 * Writes those of `changes` that differ. Each register keeps the record's own value as its `base`:
 * if that changes, a device still on version 1 has edited the same field.
 */
export function setFields(library, table, id, changes, now) {
  const record = library[table][id];
  const current = withFields(library.fields, table, record);
  const edits = Object.entries(changes)
    .filter(([field, value]) => value !== undefined && value !== current[field])
    .map(([field, value]) => [keyOf(id, field), { value, base: firstValue(table, record, field) }]);
  return writeAll(library, 'fields', edits, now);
}
