import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { createPortfolio } from '../library/portfolios.js';
import { EMPTY_LIBRARY, librarySchema } from '../library/schema.js';
import { importHoldings } from '../library/imports.js';
import { Refusal } from '../refusal.js';
import { importText, NOW } from './testing/importing.js';

const context = { now: NOW, newId: randomUUID };
const EMPTY = createPortfolio(EMPTY_LIBRARY, { id: 'p', name: 'Mine' }, context);

const FILES = [
  `date,action,symbol,quantity,price,fee,amount,currency
2024-01-06,buy,BOLT,10,100,2,-1002,USD\n2024-06-10,split,BOLT,90,,,,
2025-03-03,sell,BOLT,5,150,1,749,USD\n2025-03-20,dividend,BOLT,,,,7.50,EUR`,
  'Symbol,Name,Qty,Price,Market Value,Book Cost,Avg cost\nTSCO.L,Tesco,10,350,35,30,3\nACME,,1,,,,9',
  `symbol,type,name,quantity,avgCost,currency,date,action,newShares,oldShares,entryOrder,until
ACME,stock,Acme,1,2,USD,2025-01-06,balance,,,1,\nACME,stock,Acme,,,USD,2025-01-07,split,2,1,2,`,
  'Type,Buy,Cur.,Sell,Cur.,Fee,Cur.,Date\nTrade,1,BTC,800,EUR,1,EUR,6.1.2025\nSend,,,1,BTC,,,7.1.2025',
  'Date,Type,Currency,Amount,To Currency,To Amount,Notes\n2025-01-06,buy,BTC,1,LINK,5,x',
  'Date,ISIN,Description,Amount\n01/02/2025,US0000000018,Buy 1 @ 5 USD,-5',
].map((text) => text.split('\n').map((line) => line.split(',')));

const AWKWARD = `|0|-0|-1|1e99|1e-99|1,234|(5)|€5|$|5p|"|""|0:0|2:1|cleared|N/A|__proto__|constructor|99999
|31/02/2025|2999-01-01|1900-01-01|Transfer|Lot|Summary|Converted 0 BTC to 1 LINK|Buy 0 @ 0|\u001b[2J`;
const cell = fc.oneof(
  fc.constantFrom(...AWKWARD.split('|')),
  fc.constantFrom(...new Set(FILES.flat(2))),
  fc.string({ unit: 'binary', maxLength: 6 }),
);

const damagedFile = fc
  .tuple(
    fc.constantFrom(...FILES),
    fc.array(fc.tuple(fc.nat(99), fc.nat(99), cell), { maxLength: 5 }),
    fc.constantFrom(',', ';', '\t'),
  )
  .map(([file, changes, delimiter]) => {
    const rows = file.map((row) => [...row]);
    for (const [row, column, text] of changes)
      rows[row % rows.length][column % rows[0].length] = text;
    return rows.map((row) => row.join(delimiter)).join('\n');
  });

test('whatever the damage and the answers, a file is refused or gives a sound import', async () => {
  let imported = 0;
  const property = fc.asyncProperty(damagedFile, fc.nat(20), async (text, choice) => {
    const seen = new Set();
    function picks({ id, choices }) {
      assert.ok(!seen.has(id), `${id} is asked again`);
      seen.add(id);
      return choices[(choice + seen.size) % choices.length].label;
    }
    const answers = { 'keep-unpriced': choice % 2 === 0 };
    const plan = await importText(text, { picks, answers }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (!plan) return;
    librarySchema.parse(importHoldings(EMPTY, 'p', plan.items, context));
    imported += plan.items.length;
  });
  await fc.assert(property, {
    seed: 14,
    includeErrorInReport: true,
    numRuns: 400,
  });
  assert.ok(imported > 150);
});
