import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { matchHoldings, symbolsToQuote } from './match.js';
import { readHoldingsFile } from './read.js';
import { writeHoldingsFile } from './write.js';

const QUOTES = [
  ['BRK-B', 'stock', 'USD', 480],
  ['INFY', 'stock', 'USD', 19],
  ['INFY.NS', 'stock', 'INR', 1600],
  ['HAL', 'stock', 'USD', 25],
  ['TSCO.L', 'stock', 'GBP', 3.8],
  ['ETH', 'stock', 'USD', 25],
  ['ETH', 'crypto', 'USD', 2800],
].map(([symbol, type, currency, price]) => ({ symbol, type, currency, price }));

function match(text) {
  const read = readHoldingsFile(text).holdings;
  const asked = QUOTES.filter(({ symbol }) => symbolsToQuote(read).includes(symbol));
  const { holdings, skipped } = matchHoldings(read, asked, { locale: 'en-US' });
  return {
    held: holdings.map((at) => `${at.type} ${at.symbol} ${at.avgCost} ${at.quoteCurrency}`),
    notices: holdings.map(({ notice }) => notice),
    reasons: skipped.map(({ reason }) => reason),
  };
}

test("a broker's spelling finds the feed's, and doubts are named", () => {
  const { held, reasons } = match(
    'symbol,qty,avgCost\nBRK.B,1,300\nETH,1,2000\nGONE,1,1\nINFY,1,€9',
  );
  assert.deepEqual(held, ['stock BRK-B 300 USD']);
  assert.deepEqual(reasons, [
    'ETH could be stock or crypto: say which in a Type column',
    'No price was found for GONE',
    'The cost is in EUR, but INFY is priced in USD',
  ]);
  assert.deepEqual(match('symbol,type,qty,avgCost\nETH,Crypto,1,9').held, ['crypto ETH 9 USD']);
});

test('an Indian share is never taken for the American one with its ticker', () => {
  const { held, reasons } = match(
    'Instrument,Qty.,Avg. cost,LTP\nINFY,1,1400,1600\nHAL,1,3000,4000',
  );
  assert.deepEqual(held, ['stock INFY.NS 1400 INR']);
  assert.deepEqual(reasons, ['The cost is in INR, but HAL is priced in USD']);
});

test("pence are converted when the file's own price shows them, and questioned otherwise", () => {
  const priced = match('Symbol,Current Price,Purchase Price,Quantity\nTSCO.L,379.5,250,10');
  assert.deepEqual([priced.held, priced.notices], [['stock TSCO.L 2.5 GBP'], [null]]);
  const { notices } = match('Symbol,Purchase Price,Quantity\nTSCO.L,250,10');
  assert.deepEqual(notices, ['The cost was read as 250 GBP. Did you mean £2.50?']);
});

test('an export reads back the same, and none of its cells is a formula', () => {
  const names = ['=SUM(A1)\n+1', '@home', '-1+1', 'a;=1+1', 'Nestlé, "SA"'];
  const holdings = ['M&M.NS', '^GSPC', 'EURUSD=X', '=A1', '7203.T'].map((symbol, index) => ({
    ...{ symbol, type: 'stock', displayName: names[index], quoteCurrency: 'EUR' },
    ...(index === 1
      ? { quantity: null, avgCost: null }
      : { quantity: '1.234', avgCost: '0.0000001' }),
  }));
  const text = writeHoldingsFile(holdings);
  for (const cell of Papa.parse(text).data.flat()) assert.doesNotMatch(cell, /^[=+\-@]/);

  const essence = (at) => [at.symbol, at.displayName.replace('\n', ' '), at.quantity, at.avgCost];
  const read = readHoldingsFile(text, { locale: 'de-DE' });
  assert.deepEqual(read.holdings.map(essence), holdings.map(essence));
});

test('a row with no type whose cost is far above the price it matched is questioned', () => {
  assert.match(match('symbol,qty,avgCost\nHAL,1,3000').notices[0], /^Taken as HAL \(stock\)/);
  assert.deepEqual(match('symbol,qty,avgCost,currency\nHAL,1,30,$').notices, [null]);
});
