import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPlainLabel } from '../untrusted-text.js';
import { sayName, speakText } from './index.js';
import { respell } from './pronunciation.js';

const NAMES = `
  stock | AMZN | Amazon.com, Inc. | Amazon
  stock | KO | The Coca-Cola Company | Coca-Cola
  stock | BABA | Alibaba Group Holding Limited | Alibaba
  stock | BEKE | KE Holdings Inc. | K E Holdings
  stock | JPM | JPMorgan Chase & Co. | J P Morgan Chase
  stock | LLY | Eli Lilly and Company | Eli Lilly
  stock | MMM | 3M Company | three M
  stock | WSKT.JK | PT Waskita Karya (Persero) Tbk | Waskita Karya
  stock | ORSTED.CO | Ørsted A/S | Ørsted
  stock | VUSA.L | Vanguard S&P 500 UCITS ETF USD (Acc) | the Vanguard S and P five hundred E T F
  stock | NWSA | News Corporation | News Corporation
  stock | NWS | NEWS CORP CL B | News Corporation
  stock | SO | The Southern Company | Southern Company
  stock | SOJC | Southern Co/The | Southern Company
  stock | BKNG | Booking Holdings Inc. | Booking Holdings
  stock | PGR | Progressive Corp/OH/ | Progressive Corporation
  stock | BA | The Boeing Company | Boeing
  stock | SGE.L | Sage Group PLC/The | Sage Group
  stock | YUM | Yum! Brands, Inc. | Yum Brands
  stock | ABI.BR | Anheuser-Busch InBev SA/NV | Anheuser-Busch InBev
  stock | EVO.ST | EVOLUTION GAMING GROUP AB (PUBL | Evolution Gaming Group
  stock | RDDT | Reddit, Inc. Class A Common Stock | Reddit
  stock | SLV | iShares Silver Trust | the iShares Silver Trust
  stock | AAPL | AAPL | Apple
  stock | CPB | CPB | C P B
  stock | M | | ticker M
  stock | 7203.T | トヨタ自動車 | ticker seven two zero three
  crypto | BTCUSDT | BTCUSDT | Bitcoin
  crypto | BTC-EUR | Bitcoin EUR | Bitcoin in euros
  crypto | ETHBTC | ETH/BTC | Ethereum against Bitcoin
  crypto | USDT-USD | Tether USDt USD | Tether
  crypto | KAS-USD | Kaspa USD | Kaspa
  crypto | WINUSDT | | W I N
  forex | EUR/USD | EUR/USD | the euro against the dollar
  forex | JPY=X | USD/JPY | the dollar against the yen
  forex | AUDUSD=X | | the Australian dollar against the U S dollar
  forex | XAUUSD | | gold against the dollar
  index | ^GSPC | ^GSPC | the S and P five hundred
  index | ^FTSE | FTSE 100 | the Footsie one hundred
  index | ^JN0U.JO | Top 40 USD Index | the Top forty U S D Index
  index | ^NZ50 | NZX 50 Index | the N Z X fifty Index`;

for (const row of NAMES.trim().split('\n')) {
  const [type, symbol, displayName, spoken] = row.split('|').map((field) => field.trim());
  test(`${symbol} is "${spoken}", and the transcript keeps its ticker`, () => {
    const name = sayName({ type, symbol, displayName });
    assert.equal(name.spoken, spoken);
    assert.ok(name.text.includes(symbol));
  });
}

test('the short form has no ticker', () => {
  assert.deepEqual(sayName({ type: 'crypto', symbol: 'BTCUSDT' }), {
    text: 'Bitcoin (BTCUSDT)',
    spoken: 'Bitcoin',
    short: { text: 'Bitcoin', spoken: 'Bitcoin' },
  });
});

test('an exclamation mark may be part of a name, but may not end a sentence in one', () => {
  assert.ok(isPlainLabel('Yum! Brands, Inc.'));
  assert.ok(!isPlainLabel('Get out now! Acme') && !isPlainLabel('Panic!'));
});

test("the listener's pronunciation is spoken, in headlines too, and never written", () => {
  const held = { type: 'stock', symbol: 'SAP', displayName: 'SAP SE', sayAs: 'Sapp' };
  assert.deepEqual(sayName(held).short, { text: 'SAP', spoken: 'Sapp' });
  assert.equal(speakText("SAP's chief quits", { instruments: [held] }), "Sapp's chief quits");
  assert.equal(sayName({ ...held, sayAs: 'Sapp is up 50%' }).spoken, 'S A P');
});

test('a name is respelled only as a whole word', () => {
  assert.equal(
    respell("Nike's rival Uber, not Ubers or Elite"),
    "Nikey's rival Oober, not Ubers or Elite",
  );
});

test('the letters A and I are told apart from the words', () => {
  assert.equal(respell('A M D, S A P and I B M'), 'eigh M D, S eigh P and eye B M');
  const words = "A fine day. A rise, I think, and I'm glad.";
  assert.equal(respell(words), words);
});
