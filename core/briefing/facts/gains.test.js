import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gainsToSpeak } from '../../valuation/gains.js';
import { valuePortfolio } from '../../valuation/portfolio.js';
import {
  minutesAgo,
  NOW,
  portfolioOf,
  quoteOf,
  requestOf,
  scriptOf,
  wordingsOf,
} from '../testing/requests.js';

const quotes = [
  quoteOf('ALFO', 'Alder Foods', 120, 110),
  quoteOf('BIMO', 'Birch Motors', 40, 41),
  quoteOf('CEEN', 'Cedar Energy', 1500, 1490, { currency: 'JPY' }),
];
const holding = (symbol, quantity, avgCost) => ({ symbol, type: 'stock', quantity, avgCost });
const HELD = [holding('ALFO', '10', '100'), holding('BIMO', '20', '45')];

function requestWith(mode, { holdings = HELD, rates = [], currency = 'USD', ...more } = {}) {
  const request = requestOf(quotes, more);
  const valuation = valuePortfolio({ holdings, quotes: request.quotes, rates, currency, now: NOW });
  return { ...request, gains: gainsToSpeak(valuation, mode) };
}

const dayOf = (request, seed) =>
  scriptOf(request, { seed })
    .segments.filter(({ chapter }) => chapter.kind === 'day')
    .map(({ text }) => text)
    .join(' ');

test("the cohosts say the listener's day, their total and what drove the day", () => {
  for (const length of ['short', 'standard']) {
    for (let seed = 0; seed < 15; seed += 1) {
      const day = dayOf(requestWith('amounts', { length }), seed);
      assert.match(day, /(up|rose) \$80, or 4\.2%, today/);
      assert.match(day, /Alder Foods \(ALFO\)/);
      assert.match(day, /(up|gain since buying is) \$100, or 5\.3%/);
    }
  }
});

test('a holding that outweighs the whole day is told apart from one that made most of it', () => {
  assert.match(
    dayOf(requestWith('percentages'), 1),
    /without Alder Foods \(ALFO\), that would have been a loss/i,
  );
  const holdings = [HELD[0], holding('BIMO', '1', '45')];
  const bothUp = [quotes[0], { ...quotes[1], price: 50 }];
  assert.match(
    dayOf(requestWith('percentages', { holdings, quotes: bothUp }), 1),
    /most of that gain/i,
  );
});

test('in percentages mode no amount held is said', () => {
  for (const text of wordingsOf(requestWith('percentages'))) {
    assert.match(text, /4\.2% today.*Alder Foods.*5\.3%/);
    assert.deepEqual(new Set(text.match(/\$[\d,]*\d/g)), new Set(['$120', '$40']));
  }
});

test('without gains, nothing is said of them and no sentence is personal', () => {
  const { segments, text } = scriptOf(requestWith('off'));
  assert.doesNotMatch(text, /you paid|you bought|your (position|holding|stake)/i);
  assert.ok(segments.every(({ sentences }) => sentences.every(({ personal }) => !personal)));
});

test("every sentence with a listener's amount or their portfolio's name is marked personal", () => {
  for (let seed = 0; seed < 15; seed += 1) {
    const { segments } = scriptOf(requestWith('amounts', { title: 'Nest egg' }), { seed });
    const shared = segments.flatMap(({ sentences }) =>
      sentences.filter(({ personal }) => !personal),
    );
    for (const { spoken } of shared) {
      assert.doesNotMatch(spoken, /nest egg|eighty dollars|hundred dollars|thousand dollars/i);
    }
  }
});

for (const [reason, left, words] of [
  ['no rate', [holding('CEEN', '100', '1000')], /exchange rate/],
  ['no price', [holding('GONE', '1', '1')], /(no|without a) price/],
  ['no cost', [holding('CEEN', '100', null)], /until you enter what you paid/],
  ['no quantity', [holding('CEEN', null, '1000')], /until you enter a quantity/],
  ['mixed reasons', [holding('CEEN', '100', '1000'), holding('GONE', '1', '1')], /couldn't value/],
]) {
  test(`the total says what it leaves out for ${reason}`, () => {
    const name = left.at(-1).symbol === 'CEEN' ? /Cedar Energy \(CEEN\)/ : /of your holdings/;
    for (const holdings of [[...HELD, ...left], left]) {
      const day = dayOf(requestWith('amounts', { holdings }), 1);
      assert.match(day, words);
      assert.match(day, name);
    }
    assert.doesNotMatch(dayOf(requestWith('amounts'), 1), words);
  });
}

test("the day's figure says which holdings it leaves out", () => {
  const request = requestWith('amounts', {
    quotes: [quotes[0], { ...quotes[1], prevClose: null }],
  });
  assert.match(dayOf(request, 1), /day's figure leaves out Birch Motors/);
});

test('a converted gain says that it leaves currency moves out', () => {
  const rates = [{ from: 'EUR', to: 'USD', rate: 1.25, asOf: minutesAgo(5) }];
  for (const text of wordingsOf(
    requestWith('amounts', { rates, currency: 'EUR', length: 'short' }),
  )) {
    assert.match(text, /€64, or 4\.2%.*currency moves/);
  }
  assert.doesNotMatch(scriptOf(requestWith('amounts')).text, /currency moves/);
});

test('a gain that rounds to nothing is flat, and sets a flat mood', () => {
  const total = { dayChange: '-0.001', dayPct: '-0.0001', gain: '-0.001', gainPct: '-0.0001' };
  const { text, show } = scriptOf(requestOf(quotes, { gains: { currency: 'USD', total } }));
  assert.match(text, /portfolio is flat today.*level with what you paid/);
  assert.equal(show.mood, 'flat');
});

test('a small mover that drove the day is among the 25 that are covered', () => {
  const large = portfolioOf(30).quotes;
  const calm = quoteOf('CALM', 'Calm Water', 100.01, 100);
  const holdings = [holding('CALM', '1000000', '90'), holding(large[0].symbol, '1', '10')];
  const request = requestWith('amounts', { quotes: [...large, calm], holdings });
  const { text } = scriptOf(request);
  assert.match(dayOf(request, 1), /Calm Water/);
  assert.equal(request.quotes.filter(({ symbol }) => text.includes(`(${symbol})`)).length, 25);
  assert.match(text, /and 6 more/);
});
