import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importText, marketOf } from '../testing/importing.js';

const HEADER = 'Symbol,Type,Exchange,Name,ISIN,Quantity,Average Cost';

for (const [row, symbol] of [
  ['TSCO,,LSE,Tesco PLC,,500,3.10', 'TSCO.L'],
  ['TSCO,,LSE,,,500,3.10', 'TSCO.L'],
  ['TSCO,,,Tesco,,500,3.10', 'TSCO.L'],
  ['TSCO,,,,GB0000000025,500,3.10', 'TSCO.L'],
  ['TSCO,,,,,500,£3.10', 'TSCO.L'],
  ['LON:TSCO,,,,,500,3.10', 'TSCO.L'],
  ['TSCO:xlon,,,,,500,3.10', 'TSCO.L'],
  ['TSCO.UK,,,,,500,3.10', 'TSCO.L'],
  ['Tesco PLC,,,,,500,3.10', 'TSCO.L'],
  ['TSCO,,NASDAQ,,,5,50', 'TSCO'],
  ['TSCO,,,,,5,50', 'TSCO'],
  ['BRK.B,,,,,1,300', 'BRK-B'],
  ['BRKB,,,,,1,300', 'BRK-B'],
  ['BTC,crypto,,,,1,300', 'BTC-USD'],
  ['BTC/USD,,,,,1,300', 'BTC-USD'],
  ['LINK,,,Chainlink,,1,9', 'LINK-USD'],
  ['LINK,Equity,,,,1,9', 'LINK'],
]) {
  test(`${row} is ${symbol}`, async () => {
    const { items, asked } = await importText(`${HEADER}\n${row}`);
    assert.deepEqual([items[0]?.symbol, asked], [symbol, []]);
  });
}

test('one ticker on two exchanges is two holdings, and two spellings of one are one', async () => {
  const rows = ['TSCO,,LSE,,,500,3', 'TSCO,,NYSE,,,5,50', 'BRK.B,,,,,1,300', 'BRK-B,,,,,1,400'];
  const { held } = await importText([HEADER, ...rows].join('\n'));
  assert.deepEqual(held, ['TSCO.L 500 at 3', 'TSCO 5 at 50', 'BRK-B 2 at 350']);
});

test('a ticker alone does not outweigh what else the row says', async () => {
  for (const [row, reason] of [
    ['HAL,,NSE,,,1,30', 'HAL is on another exchange than the file says'],
    ['HAL,,,,INE000000012,1,30', 'HAL may not be INE000000012'],
    ['HAL,,,,,1,₹30', 'The cost is in INR, but HAL is priced in USD'],
    ['HAL,,,Hindustan Aero,,1,3000', 'HAL is Halliburton, but the file says "Hindustan Aero"'],
    ['HAL,,,Ton Mining,,1,3000', 'HAL is Halliburton, but the file says "Ton Mining"'],
    ['GONE,,,,,1,1', 'No price was found for GONE'],
  ]) {
    const { held, unused } = await importText(`${HEADER}\n${row}`);
    assert.deepEqual([held, unused], [[], [`2: ${reason}`]]);
  }
});

test('Zerodha: an Indian share is never taken for the American one with its ticker', async () => {
  const { held, unused } = await importText(
    '"Instrument","Qty.","Avg. cost","LTP",""\nINFY,1,1400,1600,\nHAL,1,3000,4000,',
  );
  assert.deepEqual(held, ['INFY.NS 1 at 1400']);
  assert.deepEqual(unused, ['3: The cost is in INR, but HAL is priced in USD']);
});

test('a match that is likely but odd comes with a notice', async () => {
  const { items } = await importText(`${HEADER}\nHAL,,,,,1,3000\nACME,,,Roadrunner,,1,150`);
  assert.deepEqual(
    items.flatMap(({ notices }) => notices),
    [
      'Taken as Halliburton (stock), whose price is far below this cost',
      'Taken as Acme Corp (stock), though the file calls it Roadrunner',
    ],
  );
});

test('a clean file takes one request, and unknown names are searched a few at a time', async (t) => {
  const market = marketOf();
  const quotes = t.mock.method(market, 'quotes');
  let [running, most] = [0, 0];
  const search = t.mock.method(market, 'search', async () => {
    most = Math.max(most, (running += 1));
    await new Promise((resolve) => setTimeout(resolve));
    running -= 1;
    throw new Error('This feed cannot search.');
  });
  await importText('symbol\nACME\nBOLT\nBRK.B\nTSCO.L', { market });
  assert.deepEqual([quotes.mock.callCount(), search.mock.callCount()], [1, 0]);

  const unknown = Array.from({ length: 40 }, (_, index) => `S${index}`);
  const { leftOut } = await importText(['symbol', ...unknown].join('\n'), { market });
  assert.deepEqual([leftOut.length, quotes.mock.callCount(), most], [40, 3, 4]);
});
