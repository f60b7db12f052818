import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asText } from '../money/decimal.js';
import { checkEntry } from './entries.js';
import { foldEntries } from './fold.js';
import { balance, buy, dividend, sell, split } from './testing/entries.js';

const DAY = '2025-01-06';

/** Quantity, cost, average cost, realised gain and income. */
function fold(entries, method) {
  const { quantity, cost, avgCost, realised, income } = foldEntries(entries, method);
  return [quantity, cost, avgCost, realised, income].map(asText);
}

test('fees join the cost and come off the proceeds, by either method', () => {
  const entries = [
    buy(DAY, '10', '100', '2'),
    buy(DAY, '10', '140'),
    sell(DAY, '5', '150', '1'),
    dividend(DAY, '7.50'),
  ];
  assert.deepEqual(fold(entries, 'average'), ['15', '1801.5', '120.1', '148.5', '7.5']);
  assert.deepEqual(fold(entries, 'fifo'), ['15', '1901', '126.733333333333', '248', '7.5']);
});

test('a position that is sold and bought back starts a new cost and keeps its profit', () => {
  const entries = [buy(DAY, '3', '50', '1'), sell(DAY, '1', '60'), sell(DAY, '2', '60')];
  assert.deepEqual(fold(entries), ['0', '0', null, '29', '0']);
  assert.deepEqual(fold([...entries, buy(DAY, '10', '250')]), ['10', '2500', '250', '29', '0']);
});

test('a free share costs nothing, which is not the same as an unknown cost', () => {
  assert.equal(fold([buy(DAY, '20', '105'), buy(DAY, '1', '0')])[2], '100');
  const entries = [balance(DAY, '4'), buy(DAY, '6', '10'), sell(DAY, '5', '20')];
  assert.deepEqual(fold(entries, 'average'), ['5', null, null, null, '0']);
  assert.deepEqual(fold(entries, 'fifo'), ['5', '50', '10', null, '0']);
});

test('a balance changes only the figures that it states', () => {
  const held = [buy(DAY, '10', '100'), buy(DAY, '10', '200')];
  assert.deepEqual(fold([...held, balance(DAY, '4')]).slice(0, 3), ['4', '600', '150']);
  assert.deepEqual(fold([...held, balance(DAY, undefined, '7')]).slice(0, 3), ['20', '140', '7']);
  assert.deepEqual(fold([...held, balance(DAY, null, null)]).slice(0, 3), [null, null, null]);
  assert.equal(fold([...held, balance(DAY, '20', '150'), sell(DAY, '10', '100')], 'fifo')[3], '0');
});

test('selling more than was held withholds the figures until a balance states them', () => {
  const entries = [buy(DAY, '10', '100'), sell(DAY, '8', '120'), sell(DAY, '8', '121')];
  assert.deepEqual(fold([...entries, buy(DAY, '50', '1')]), [null, null, null, null, '0']);
  assert.deepEqual(foldEntries(entries).impossible, [entries[2]]);
  assert.deepEqual(fold([...entries, balance(DAY, '2', '100')]), ['2', '200', '100', null, '0']);
});

test('a reverse split of several lots loses no part of a share', () => {
  const lots = ['1', '2', '3'].map((price) => buy(DAY, '1', price));
  const entries = [...lots, split(DAY, '1', '3'), sell(DAY, '1', '10')];
  assert.deepEqual(fold(entries, 'fifo'), ['0', '0', null, '4', '0']);
});

test('a bad entry is refused with its cause', () => {
  for (const [entry, message] of [
    [buy(DAY, '0', '1'), /Quantity must be a number greater than 0/],
    [buy(DAY, '1'), /Price must be a number, 0 or more/],
    [sell(DAY, '1', '1', '-2'), /Fee/],
    [split(DAY, '2', '0'), /Old shares/],
    [buy('2025-02-30', '1', '1'), /Enter a date/],
    [buy('2025-01-08', '1', '1'), /in the future/],
    [{ kind: 'constructor' }, /not a kind of entry/],
  ]) {
    assert.throws(() => checkEntry(entry, DAY), message);
  }
});
