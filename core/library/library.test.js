import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeLibraries } from '../sync/merge.js';
import * as holdings from './holdings.js';
import * as portfolios from './portfolios.js';
import { readPreferences, setPreferences } from './preferences.js';
import { EMPTY_LIBRARY, librarySchema } from './schema.js';
import { shrinkTombstones } from './tombstones.js';
import { undoEdit, undoTokenOf } from './undo.js';
import { listHoldings, listPortfolios } from './views.js';

const NOW = Date.parse('2025-03-03T12:00:00Z');
const DAY = 24 * 3600_000;
let count = 1000;
// Ids count down, so an order that wrongly rests on them shows.
const at = (now = NOW) => ({ now, newId: () => `h${(count -= 1)}` });
const stock = (symbol, position) => ({ type: 'stock', symbol, ...position });
const create = (library, name) => portfolios.createPortfolio(library, { id: name, name }, at());
const add = (library, items, now) => holdings.addHoldings(library, 'Tech', items, at(now));
const rows = (library) => listHoldings(library, 'Tech');
const symbols = (library) => rows(library).map(({ symbol }) => symbol);
const TECH = create(EMPTY_LIBRARY, 'Tech');

test('a name is 1 to 40 characters once tidied, and there are at most 20 portfolios', () => {
  for (const name of ['', ' \n ', '\u200b', '\u3164 \ufe0f', 'x'.repeat(41)]) {
    assert.throws(() => create(EMPTY_LIBRARY, name), /1 to 40 characters/);
  }
  for (const [typed, name] of [
    ['  My\ntech ', 'My tech'],
    ['📈'.repeat(40), '📈'.repeat(40)],
  ]) {
    assert.equal(listPortfolios(create(EMPTY_LIBRARY, typed))[0].name, name);
  }
  const full = Array.from({ length: 20 }, (_, i) => `P${i}`).reduce(create, EMPTY_LIBRARY);
  assert.throws(() => create(full, 'More'), /at most 20 portfolios/);
  assert.equal(
    listPortfolios(create(portfolios.deletePortfolio(full, 'P3', at()), 'More')).length,
    20,
  );
});

test('a duplicate is refused, but the same symbol of another type is not one', () => {
  const library = add(TECH, [stock('BTC')]);
  assert.throws(() => add(library, [stock(' BTC ')]), { message: 'Already in this portfolio' });
  assert.equal(rows(add(library, [{ type: 'crypto', symbol: 'BTC' }])).length, 2);
});

test('rows keep the order in which they were added, even if the clock stands or goes back', () => {
  const library = add(add(TECH, [stock('B'), stock('C'), stock('A')]), [stock('D')], NOW - DAY);
  assert.deepEqual(symbols(library), ['B', 'C', 'A', 'D']);
});

test('a position is stored as plain decimals that can be read back, or is refused', () => {
  const library = add(TECH, [stock('A', { quantity: 1e-7, avgCost: '010.50' })]);
  const [{ id, quantity, avgCost }] = rows(librarySchema.parse(library));
  assert.deepEqual([quantity, avgCost], ['0.0000001', '10.5']);
  for (const bad of ['0', '-1', 'ten', '1,5', NaN, Infinity]) {
    assert.throws(() => holdings.setPosition(library, id, { quantity: bad }, at()), /Quantity/);
  }
});

test('undo puts a row back in its place, even after the delete has synced', () => {
  const library = add(TECH, [stock('A', { quantity: '3' }), stock('B')]);
  const [{ id }] = rows(library);
  const deleted = holdings.deleteHolding(library, id, at());
  const token = undoTokenOf(library, deleted);
  const restored = mergeLibraries(deleted, undoEdit(deleted, token, at()));
  assert.deepEqual(symbols(restored), ['A', 'B']);
  assert.equal(rows(restored)[0].quantity, '3');
  assert.throws(() => undoEdit(restored, token, at()), /Already in/);
});

test('of twins the one with a position shows, and an edit settles a difference', () => {
  const held = add(TECH, [stock('A', { quantity: '10', avgCost: '5' })]);
  const withTwin = (position) => mergeLibraries(held, add(TECH, [stock('A', position)], NOW + 1));
  const shown = (library) => rows(library).map((row) => [row.quantity, row.conflict !== null]);
  assert.deepEqual(shown(withTwin()), [['10', false]]);
  assert.deepEqual(shown(withTwin({ quantity: '10.0', avgCost: '5' })), [['10', false]]);
  const differing = withTwin({ quantity: '12', avgCost: '5' });
  assert.deepEqual(shown(differing), [['12', true]]);
  const [{ id }] = rows(differing);
  const settled = holdings.setPosition(differing, id, { quantity: '11', avgCost: '5' }, at());
  assert.deepEqual(shown(settled), [['11', false]]);
  assert.equal(rows(settled)[0].id, id);
});

test('a tombstone keeps its fields for 30 days, and then only its id and time', () => {
  const library = add(TECH, [stock('A')]);
  const [{ id }] = rows(library);
  const deleted = holdings.deleteHolding(library, id, at(NOW + DAY));
  assert.equal(shrinkTombstones(deleted, NOW + 31 * DAY), deleted);
  assert.deepEqual(shrinkTombstones(deleted, NOW + 31 * DAY + 1).holdings, {
    [id]: { id, updatedAt: '2025-03-04T12:00:00.000Z', deleted: true },
  });
});

test('a moved portfolio lands where it was put, even among equal indexes from a merge', () => {
  const merged = mergeLibraries(
    ['A', 'B', 'C'].reduce(create, EMPTY_LIBRARY),
    ['D', 'E'].reduce(create, EMPTY_LIBRARY),
  );
  const ids = (library) => listPortfolios(library).map(({ id }) => id);
  const property = fc.property(fc.array(fc.tuple(fc.nat(4), fc.nat(4))), (moves) => {
    const expected = ids(merged);
    let library = merged;
    for (const [from, to] of moves) {
      library = portfolios.movePortfolio(library, expected[from], to, at());
      expected.splice(to, 0, ...expected.splice(from, 1));
      assert.deepEqual(ids(library), expected);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a setting is checked when written, and an unknown stored value reads as the default', () => {
  assert.throws(() => setPreferences(TECH, { cohostIds: ['nora', 'nora'] }, at()), /different/);
  const quiet = setPreferences(TECH, { music: { musicVolume: 0 } }, at());
  const { preferences } = setPreferences(quiet, { music: { stings: false } }, at());
  const read = readPreferences({ ...preferences, length: { value: 'epic' } });
  assert.deepEqual([read.music.musicVolume, read.music.stings], [0, false]);
  assert.deepEqual([read.length, read.speakGains], ['standard', null]);
});
