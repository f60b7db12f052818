import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readHoldingsFile } from './read.js';

function read(text, locale) {
  const { holdings, skipped } = readHoldingsFile(text, { locale });
  return {
    held: holdings.map(({ symbol, quantity, avgCost }) => `${symbol} ${quantity} ${avgCost}`),
    skipped: skipped.map(({ line, reason }) => `${line}: ${reason}`),
    holdings,
  };
}

test('Fidelity: any letter case, cash rows, two accounts and a legal notice', () => {
  const { held, skipped, holdings } =
    read(`Account Number,Symbol,Description,Quantity,Last Price,Cost basis total,Average Cost Basis,Type
Z1,SPAXX**,HELD IN MONEY MARKET,,,,,Cash,
Z1,AAPL,APPLE INC,3,$240.00,"$1,000.00",$333.33,Cash,
Z2,AAPL,APPLE INC,1,$240.00,$200.00,$200.00,Margin,
Z2,MSFT,MICROSOFT,2.5,$400.00,--,--,Cash,
Z2,Pending Activity,,,,,,

"The data in this spreadsheet is provided for your use, and is not for distribution."`);
  assert.deepEqual(held, ['AAPL 4 300', 'MSFT 2.5 null']);
  assert.deepEqual([holdings[0].type, holdings[0].displayName], [null, 'APPLE INC']);
  assert.deepEqual(skipped, [
    '2: Cash is not a holding',
    '6: Cash is not a holding',
    '8: A note, not a holding',
  ]);
});

test('Schwab: lines above the header, and a cost that is a total', () => {
  const { held, skipped } = read(`"Positions for account Individual ...123 as of 04:00 PM ET"

"Symbol","Description","Qty (Quantity)","Price","Cost Basis","Security Type",
"F","FORD","1,200","$10.50","$14,400.00","Equity",
"Cash & Cash Investments","--","--","--","--","Cash and Money Market",
"Account Total","--","--","--","$14,400.00","--",`);
  assert.deepEqual(held, ['F 1200 12']);
  assert.deepEqual(skipped, ['5: Cash is not a holding', '6: A total, not a holding']);
});

test('Vanguard: no cost, and a second table that is not holdings', () => {
  const { held, skipped } = read(`Account Number,Investment Name,Symbol,Shares,Share Price,
1,Total Stock Market ETF,VTI,12.345,288.10,

Account Number,Trade Date,Symbol,Shares,Transaction Type,Investment Name,
1,2025-01-02,VTI,5,Buy,Total Stock Market ETF,`);
  assert.deepEqual(held, ['VTI 12.345 null']);
  assert.deepEqual(skipped, ['4: Another table starts here; its rows were not read']);
});

test('Yahoo Finance: a row for each trade, taken in date order', () => {
  const { held } = read(`Symbol,Current Price,Trade Date,Purchase Price,Quantity,Transaction Type
AAPL,240,20240301,200,5,BUY
AAPL,240,20240201,170,15,SELL
AAPL,240,20240102,100,10,BUY
AAPL,240,20240101,140,10,BUY
^GSPC,5900,,,,`);
  assert.deepEqual(held, ['AAPL 10 160', '^GSPC null null']);
});

test('Zerodha: rupees, and symbols with no exchange', () => {
  const { held, holdings } = read('"Instrument","Qty.","Avg. cost","LTP",""\nM&M,4,2810.55,2900,');
  assert.deepEqual(held, ['M&M 4 2810.55']);
  assert.deepEqual([holdings[0].suffix, holdings[0].costCurrency], ['.NS', 'INR']);
});

test('a file as spreadsheets save it reads like the clean one, on any phone', () => {
  for (const text of [
    'symbol,quantity,avgCost\nAMZN,1200,151.2\nU,0.5,31',
    '\ufeffsymbol,quantity,avgCost\r\n\r\n,,\r\namzn ,"1,200",$151.20\r\nU,5E-01,31\r\n',
    'My shares, 2025;;\n;;\nSymbol;Quantity;Avg cost\nAMZN;1.200;151,20\nU;0,5;31',
    'sep=;\rTicker;Shares;Average price\rAMZN;1 200;151,2\rU;0,5;31',
    'Symbol\n\tSymbol\tQty\tavg_cost\n\tAMZN\t1,200\t151.20\n\t="U"\t.5\t31',
  ]) {
    for (const locale of ['en-US', 'de-DE', undefined]) {
      assert.deepEqual(read(text, locale).held, ['AMZN 1200 151.2', 'U 0.5 31'], text);
    }
  }
});

test('a number that the file does not settle is not guessed', () => {
  const text = 'symbol;quantity;avgCost\nA;1,234;10';
  assert.match(read(text, 'en-US').skipped[0], /^2: The quantity "1,234" could be 1234 or 1.234/);
  assert.deepEqual(read(text, 'de-DE').held, ['A 1.234 10']);
});

test('costs marked as pence become pounds', () => {
  assert.deepEqual(read('symbol,qty,avg cost (p)\nA.L,1,412').held, ['A.L 1 4.12']);
  const { held } = read(
    'symbol,qty,avg cost,currency\nA.L,1,412p,\nB.L,1,412,GBX\nC.L,1,£4.12,GBX',
  );
  assert.deepEqual(held, ['A.L 1 4.12', 'B.L 1 4.12', 'C.L 1 4.12']);
});

test('each unusable row is named by its line, and spoils only its own symbol', () => {
  const { held, skipped } = read(`symbol,name,quantity,avgCost,total cost
A,"two
lines",ten,1
A,,5,1
B,,-5,1
C,,1,200,5.5,7
D,,10,5,5000
,nameless,1,1
OK,,1,1`);
  assert.deepEqual(held, ['OK 1 1']);
  assert.deepEqual(skipped, [
    '2: The quantity "ten" is not a number',
    '4: Line 2, for the same symbol, cannot be used',
    '5: More is sold than bought; short positions are not supported',
    '6: The row has more cells than the header; a comma may have split a number',
    '7: The total cost is not the quantity times the average cost',
    '8: The row has no symbol',
  ]);
});

test('a file that cannot be read is refused with its cause', () => {
  const many = Array.from({ length: 51 }, (_, index) => `S${index}`).join('\n');
  const files = {
    empty_file: ' \n',
    not_csv: 'PK\u0003\u0004\0\0',
    no_header: 'AAPL,10,100',
    unclear_cost: 'symbol,quantity,cost\nA,10,100',
    open_quote: 'symbol,name,quantity\nA,"Acme,1\nB,Bolt,2',
    too_many_holdings: `symbol\n${many}`,
    too_many_lines: `symbol\n${'A\n'.repeat(10_000)}`,
    file_too_large: 'x'.repeat(2 ** 20 + 1),
  };
  for (const [code, text] of Object.entries(files)) assert.throws(() => read(text), { code });
});

test('a lot that lost its quantity is named, not dropped from its position', () => {
  assert.deepEqual(read('symbol,qty,total cost\nF,,900\nF,10,100').held, []);
  const { skipped } = read('symbol,qty,avg cost\nF,n/a,9\nF,10,10');
  assert.equal(skipped[0], '2: One of its rows has a cost but no quantity');
});

test('CASH is cash, unless its row says that it is a stock', () => {
  assert.deepEqual(read('symbol,qty,avg cost\nCASH,5000,1').held, []);
  assert.deepEqual(read('symbol,type,qty,avg cost\nCASH,stock,5,70').held, ['CASH 5 70']);
});
