import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importText } from './testing/importing.js';

const held = async (text, options) => (await importText(text, options)).held;

test('Fidelity: any letter case, cash rows, two accounts and a legal notice', async () => {
  const { held, unused } =
    await importText(`Account Number,Symbol,Description,Quantity,Last Price,Cost basis total,Average Cost Basis,Type
Z1,SPAXX**,HELD IN MONEY MARKET,,,,,Cash,
Z1,ACME,ACME INC,3,$240.00,"$1,000.00",$333.33,Cash,
Z2,ACME,ACME INC,1,$240.00,$200.00,$200.00,Margin,
Z2,BOLT,BOLT,2.5,$400.00,--,--,Cash,
Z2,Pending Activity,,,,,,

"The data in this spreadsheet is provided for your use, and is not for distribution."`);
  assert.deepEqual(held, ['ACME 4 at 300', 'BOLT 2.5 at null']);
  assert.deepEqual(unused, ['2,6: Cash is not a holding', '8: A note, not a holding']);
});

test('Schwab: lines above the header, and a cost that is a total', async () => {
  const { held, unused } = await importText(`"Positions for account ...123 as of 04:00 PM ET"

"Symbol","Description","Qty (Quantity)","Price","Cost Basis","Security Type",
"BOLT","BOLT INC","1,200","$10.50","$14,400.00","Equity",
"Cash & Cash Investments","--","--","--","--","Cash and Money Market",
"Account Total","--","--","--","$14,400.00","--",`);
  assert.deepEqual(held, ['BOLT 1200 at 12']);
  assert.deepEqual(unused, ['5: Cash is not a holding', '6: A total, not a holding']);
});

test('Vanguard: no cost, and a second table that is not read', async () => {
  const { held, unused, asked } =
    await importText(`Account Number,Investment Name,Symbol,Shares,Share Price,Total Value,
1,Acme,ACME,12.345,200,2469,

Account Number,Trade Date,Symbol,Shares,Transaction Type,Investment Name,
1,2025-01-02,ACME,5,Buy,Acme,`);
  assert.deepEqual([held, asked], [['ACME 12.345 at null'], []]);
  assert.deepEqual(unused, ['4: Another table starts here; its rows were not read']);
});

for (const [kind, text, expected] of [
  [
    'a summary and its lots',
    'DataDiscriminator,Symbol,Quantity,Cost Basis\nSummary,ACME,10,1000\nLot,ACME,6,540\nLot,ACME,4,460',
  ],
  [
    'a table before the holdings',
    'Symbol,Security type(s),Sort by\n,All,Symbol\n\nSymbol,Quantity,Price Paid $\nACME,10,100',
  ],
  ['Code and Units held', 'Code,Units held,Avg cost\nACME,10,100'],
  ['Symbol/CUSIP', 'Symbol/CUSIP,Quantity Available,Average Price\nACME,10,100'],
  ['Asset', 'Asset,Units,Total cost\nACME,10,1000'],
  ['German headings and an ISIN', 'ISIN;Stück;Einstandskurs\nUS0000000018;10;100,00'],
  [
    'a cost in two currencies',
    'Symbol,Quantity,Book Value (CAD),Book Value (Market),Book Value Currency (Market)\nACME,10,1400,1000,USD',
  ],
  [
    'lots that were sold',
    'Symbol,Quantity,Date Sold,Cost Basis\nACME,10,,1000\nACME,5,2025-01-06,400',
  ],
  ['a free share', 'symbol,quantity,avgCost\nACME,20,105\nACME,1,0', 'ACME 21 at 100'],
  [
    'a price in pence beside totals in pounds',
    'Symbol,Qty,Price,Market Value,Book Cost\nTSCO.L,1000,350.00,3500.00,3000.00',
    'TSCO.L 1000 at 3',
  ],
  ['pence in a heading', 'symbol,qty,avg cost (p)\nTSCO.L,1,412', 'TSCO.L 1 at 4.12'],
  ['pence in a cell', 'symbol,qty,avg cost\nTSCO.L,1,412p', 'TSCO.L 1 at 4.12'],
  ['pence as a currency', 'symbol,qty,avg cost,currency\nTSCO.L,1,412,GBX', 'TSCO.L 1 at 4.12'],
  ['pounds among pence', 'symbol,qty,avg cost,currency\nTSCO.L,1,£4.12,GBX', 'TSCO.L 1 at 4.12'],
  [
    'pence that the file’s own price shows',
    'Symbol,Current Price,Purchase Price,Quantity\nTSCO.L,349.5,250,10',
    'TSCO.L 10 at 2.5',
  ],
]) {
  test(`reads ${kind} without a question`, async () => {
    const { held, asked } = await importText(text);
    assert.deepEqual([held, asked], [[expected ?? 'ACME 10 at 100'], []]);
  });
}

test('a file as spreadsheets save it reads like the clean one, on any phone', async () => {
  for (const text of [
    'symbol,quantity,avgCost\nACME,1200,151.2\nBOLT,0.5,31',
    '\ufeffsymbol,quantity,avgCost\r\n\r\n,,\r\nacme ,"1,200",$151.20\r\nBOLT,5E-01,31\r\n',
    'My shares, 2025;;\n;;\nSymbol;Quantity;Avg cost\nACME;1.200;151,20\nBOLT;0,5;31',
    'sep=;\rTicker;Shares;Average price\rACME;1 200;151,2\rBOLT;0,5;31',
    'Symbol\n\tSymbol\tQty\tavg_cost\n\tACME\t1,200\t151.20\n\t="BOLT"\t.5\t31',
  ]) {
    for (const locale of ['en-US', 'de-DE', undefined]) {
      assert.deepEqual(
        await held(text, { locale }),
        ['ACME 1200 at 151.2', 'BOLT 0.5 at 31'],
        text,
      );
    }
  }
});

test('each unusable row is named by its line, and spoils only its own instrument', async () => {
  const { held, unused } = await importText(`symbol,name,quantity,avgCost,total cost
ACME,"Acme
Corp",ten,1
ACME,,5,1
BOLT,,-5,1
COST,,1,200,5.5,7
HAL,,10,5,5000
,nameless,1,1
INFY,,,,900
BRK-B,,n/a,9
BRK-B,,10,10
TSCO,,1,1`);
  assert.deepEqual(held, ['TSCO 1 at 1']);
  assert.deepEqual(unused, [
    '2: The quantity "ten" is not a number',
    '5: More is sold than bought',
    '6: The row has more cells than the header; a comma may have split a number',
    '7: The total cost is not the quantity times the average cost',
    '9: The row has a total cost but no quantity',
    '10: The row has a cost but no quantity',
    '8: The row has no symbol',
  ]);
});

test('CASH is cash, unless its row says that it is a stock', async () => {
  const options = { answers: { 'keep-unpriced': true } };
  assert.deepEqual(await held('symbol,qty,avg cost\nCASH,5000,1', options), []);
  assert.deepEqual(await held('symbol,type,qty,avg cost\nCASH,stock,5,70', options), [
    'CASH 5 at 70',
  ]);
});

test('a file that cannot be read, or is past a limit, is refused with its cause', async () => {
  const symbols = (length) => Array.from({ length }, (_, index) => `S${index}`);
  for (const [code, text] of [
    ['empty_file', ' \n'],
    ['not_csv', 'PK\u0003\u0004\0\0'],
    ['open_quote', 'symbol,name,quantity\nA,"Acme,1\nB,Bolt,2'],
    ['too_many_holdings', `symbol\n${symbols(51).join('\n')}`],
    ['too_many_holdings', `action,qty,symbol\nbuy,1,${symbols(201).join('\nbuy,1,')}`],
    ['too_many_lines', `symbol\n${'A\n'.repeat(10_000)}`],
    ['too_many_lines', `symbol\nACME${'\n'.repeat(1_000_000)}`],
    ['file_too_large', 'x'.repeat(2 ** 20 + 1)],
    ['file_too_large', `symbol\n${'股'.repeat(1_000_000)}`],
  ]) {
    await assert.rejects(importText(text), { code });
  }
});
