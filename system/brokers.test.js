// Brokers' own sample exports. No recorded feed knows their instruments, so these are kept unpriced:
// this checks the reading, and the unit tests check the matching.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import test from 'node:test';
import { KEEP_UNPRICED } from '#core/holdings-file/import.js';
import { importText, marketOf } from '#core/holdings-file/testing/importing.js';
import { foldEntries } from '#core/ledger/fold.js';
import { marketFile, needsRecordings } from './testing/market.js';

const DOLLARS_PER = { USD: 1, EUR: 1.1, GBP: 1.3, SEK: 0.1, JPY: 0.007 };

// What the owners of these files would answer.
const ANSWERS = ['Details', '5.416', '10.799', 'The price', 'Nothing changed', '10'];
const picks = ({ title, choices }) =>
  title.includes('Portfolio Transaction')
    ? 'A purchase'
    : ANSWERS.find((answer) => choices.some(({ label }) => label === answer));

const read = (name) => readFileSync(marketFile(`brokers/${name}`), 'utf8');

const importFile = (name) =>
  importText(read(name), {
    market: marketOf([], DOLLARS_PER),
    answers: { [KEEP_UNPRICED]: true },
    picks,
  });

const withoutFees = ({ entries, ...typed }) =>
  entries ? foldEntries(entries.map(({ fee, ...entry }) => entry)) : typed;

test('the files whose positions are known give those, and no others', needsRecordings, async () => {
  for (const [name, { positions }] of Object.entries(JSON.parse(read('expected.json')))) {
    const { items } = await importFile(name);
    const held = new Map(items.map((item) => [item.symbol, withoutFees(item)]));
    for (const { symbol, quantity, avgCost } of positions) {
      const position = held.get(symbol);
      assert.equal(String(position?.quantity), quantity, `${name} ${symbol}`);
      if (avgCost) assert.ok(Math.abs(position.avgCost - avgCost) < 1e-5, `${name} ${symbol}`);
      held.delete(symbol);
    }
    const others = [...held.keys()].filter((symbol) => held.get(symbol).quantity);
    // The list for this file leaves out its Treasury bill.
    assert.deepEqual(others, name.includes('fidelity') ? ['942792RU5'] : [], name);
  }
});

test('every file that has a purchase imports, after few questions', needsRecordings, async () => {
  for (const name of readdirSync(marketFile('brokers')).filter((it) => it.endsWith('.csv'))) {
    const { items, questions, asked } = await importFile(name);
    assert.deepEqual(questions, [], name);
    assert.ok(asked.length <= 7, name);
    assert.equal(items.length > 0, !name.includes('dividends'), name);
  }
});
