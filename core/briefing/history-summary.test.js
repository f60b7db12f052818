import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summariseHistory } from './history-summary.js';
import { closingAt, eveningOf, WEDNESDAY } from './testing/evening.js';

const now = eveningOf(WEDNESDAY);
const summaryOf = (instrument, quote) =>
  summariseHistory(instrument, { ...instrument, ...quote }, { now });

test('a summary is the same whether or not the history has the latest close, and is small', () => {
  const instrument = closingAt(0, [102, 103, 109]);
  const summary = summaryOf(instrument);
  assert.equal(summary.daily.streak, 3);
  assert.deepEqual(summaryOf({ ...instrument, closes: instrument.closes.slice(0, -1) }), summary);
  assert.ok(JSON.stringify(summary).length < 400);
});

test('a history that has stopped, or is in another unit, gives nothing', () => {
  const instrument = closingAt(0, [102]);
  assert.equal(summaryOf({ ...instrument, closes: instrument.closes.slice(0, -10) }), null);
  assert.equal(summaryOf({ ...instrument, closes: [] }), null);
  assert.equal(summaryOf(instrument, { price: 51, prevClose: 50 }), null);
});

test("a history without yesterday's close gives periods, but no streak or record", () => {
  const instrument = closingAt(0, [102, 103, 109]);
  const summary = summaryOf({ ...instrument, closes: instrument.closes.slice(0, -2) });
  assert.ok(summary.starts.month);
  assert.equal(summary.daily, undefined);
});

test('records reach back only to the last hole in the closes', () => {
  const instrument = closingAt(0, [109]);
  const closes = instrument.closes.filter(([date]) => !date.startsWith('2026-08'));
  assert.equal(summaryOf({ ...instrument, closes }).daily.from, '2026-09-02');
});

test('a market that opens before midnight in UTC counts the close of that same date', () => {
  const instrument = closingAt(0, [102, 103, 104]);
  const morning = { price: 105, prevClose: 104, asOf: `${WEDNESDAY}T23:20:00Z`, marketOpen: true };
  assert.equal(summaryOf(instrument, morning).daily.streak, 4);
});
