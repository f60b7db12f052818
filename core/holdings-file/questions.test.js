import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importText } from './testing/importing.js';

const TRADES = 'date,action,symbol,quantity,price,amount';

// Each file, its first question, and what each list of answers makes of it.
const CASES = [
  [
    'date,symbol,quantity\n2024-03-31,ACME,10\n2024-06-30,ACME,12',
    'What is each row?',
    { 'What I held that day': 'ACME 12 at null', 'A purchase': 'ACME 22 at null' },
  ],
  [
    `${TRADES}\n01/01/2024,buy,ACME,10,50\n02/03/2024,sell,ACME,10,50\n03/02/2024,buy,ACME,10,250`,
    'What date is "02/03/2024"?',
    { '3 February 2024': 'ACME 10 at 250', '2 March 2024': 'ACME 10 at 150, realised -1000' },
  ],
  [
    'symbol;quantity;avgCost\nACME;1,234;10',
    'What number is "1,234"?',
    { 1234: 'ACME 1234 at 10', 1.234: 'ACME 1.234 at 10' },
  ],
  [
    'symbol,quantity,cost\nACME,10,100',
    'What is "cost" for?',
    { 'One share': 'ACME 10 at 100', 'All the shares in its row': 'ACME 10 at 10' },
  ],
  [
    'Papír;Darab;Ár\nACME;10;100',
    'Which column has the symbol or name?',
    { 'Papír|Darab|Ár|One share': 'ACME 10 at 100' },
  ],
  [
    'ACME,10,100',
    'Which column has the symbol or name?',
    { 'Column 1|Column 2|None of these': 'ACME 10 at null' },
  ],
  [
    'Nap;Irány;Papír;Darab;Ár\n2025.01.06;Vétel;ACME;10;100\n2025.01.07;Eladás;ACME;4;150',
    'Which column has the symbol or name?',
    { 'Papír|Darab|Nap|Irány|Ár|One share|A purchase|A sale': 'ACME 6 at 100, realised 200' },
  ],
  [
    'symbol,quantity,avgCost\nTSCO.L,10,300',
    'Did you mean £3.00?',
    { 'Yes, £3.00': 'TSCO.L 10 at 3', 'No, £300.00': 'TSCO.L 10 at 300' },
  ],
  [
    'symbol,quantity,avgCost\nLINK,10,9',
    'Which is LINK?',
    { Chainlink: 'LINK-USD 10 at 9', 'Interlink Electronics': 'LINK 10 at 9', 'Leave it out': '' },
  ],
  [
    'symbol,quantity,avgCost\nACME,10,€80',
    'Which is ACME?',
    { 'Acme Corp|EUR': 'ACME 10 at null', 'Acme Corp|USD': 'ACME 10 at 80' },
  ],
  [
    'date,action,isin,quantity,price,currency\n2025-01-06,buy,US0000000018,10,80,EUR',
    'Are these prices in EUR or USD?',
    { EUR: 'ACME 10 at 100', USD: 'ACME 10 at 80' },
  ],
  [
    `${TRADES}\n2025-01-06,buy,ACME,10,100,800`,
    'Which is right, the price or the total?',
    { 'The price': 'ACME 10 at 100', 'The total': 'ACME 10 at 80' },
  ],
  [
    `${TRADES}\n2025-01-06,buy,ACME,10,,800\n2025-01-06,buy,TSCO.L,10,,30`,
    'Which currency are the totals in?',
    {
      'EUR|Leave it out': 'ACME 10 at 100',
      'Each instrument’s own': 'ACME 10 at 80; TSCO.L 10 at 3',
    },
  ],
  [
    `${TRADES}\n2025-01-06,buy,ACME,10,100\n2025-01-07,Transfer out,ACME,4,150`,
    'What happened in rows with "Transfer out"?',
    {
      'Shares went out': 'ACME 6 at 100',
      'A sale at this price': 'ACME 6 at 100, realised 200',
      'Nothing changed': 'ACME 10 at 100',
    },
  ],
  [
    'Trade date,Symbol,Unit cost,Quantity,Value\n2025-01-06,ACME,100,10,-1000\n2025-01-07,ACME,150,4,600',
    'What happened in rows with a total below zero?',
    { 'A purchase|A sale': 'ACME 6 at 100, realised 200' },
  ],
  [
    `${TRADES}\n2025-01-06,buy,ACME,10,100,-1000\n2025-01-07,Dividend,ACME,1,100,-100`,
    'What happened in rows with "Dividend"?',
    { 'A purchase': 'ACME 11 at 100' },
  ],
  [
    `${TRADES}\n2025-01-06,buy,ACME,2,300\n2025-01-07,split,ACME,4`,
    'How many ACME did your 2 become?',
    { 6: 'ACME 6 at 100', 4: 'ACME 4 at 150', 8: 'ACME 8 at 75' },
  ],
  [
    'action,symbol,quantity,price\nbuy,ACME,10,50\nsell,ACME,10,60\nbuy,ACME,10,250',
    'Which trades come first in the file?',
    { 'The oldest': 'ACME 10 at 250', 'The newest': 'ACME 10 at 50' },
  ],
];

for (const [text, question, outcomes] of CASES) {
  test(`imports nothing until it is answered: ${question}`, async () => {
    const { held, asked } = await importText(text, { locale: 'en-US' });
    assert.deepEqual([held, asked], [[], [question]]);
    for (const [picks, expected] of Object.entries(outcomes)) {
      const answered = await importText(text, { locale: 'en-US', picks: picks.split('|') });
      assert.deepEqual([answered.held.join('; '), answered.questions], [expected, []], picks);
    }
  });
}

test('a column that may be the quantity is asked about, and not used meanwhile', async () => {
  const text = 'Symbol,Pieces,Avg cost\nACME,10,100';
  const { held, asked } = await importText(text);
  assert.deepEqual([held, asked], [['ACME null at 100'], ['Which column has the quantity?']]);
  assert.deepEqual((await importText(text, { picks: ['Pieces'] })).held, ['ACME 10 at 100']);
});
