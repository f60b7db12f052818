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
    .segments.filter(({ chapter }) => chapter.kind === 'opening')
    .map(({ text }) => text)
    .join(' ');

test("the cohosts say the listener's day, their total and what drove the day", () => {
  for (const length of ['short', 'standard']) {
    for (let seed = 0; seed < 15; seed += 1) {
      const { segments, text } = scriptOf(requestWith('amounts', { length }), { seed });
      assert.match(segments[1].text, /(up|gain).* \$80( today)?, or 4\.2%/);
      assert.match(text, /(?=[^.]*\$100\b)[^.]*(biggest|largest|more than any|No holding)/);
      assert.match(text, /(up|you bought is) \$100, or 5\.3%/);
    }
  }
});

test('the holding behind a loss is said to have lost, and not to have done the most', () => {
  const falling = quotes.map((quote) => ({ ...quote, price: quote.prevClose * 0.9 }));
  for (const text of wordingsOf(requestWith('amounts', { quotes: falling }))) {
    assert.match(text, /(?=[^.]*\$110\b)[^.]*(loss|lost|cost you)/);
  }
});

test('the best or worst position is said to be so by percentage', () => {
  const third = quoteOf('ELMI', 'Elm Mining', 55, 54);
  const holdings = [
    holding('ALFO', '1', '60'),
    holding('BIMO', '1', '50'),
    holding('ELMI', '9000', '50'),
  ];
  for (const text of wordingsOf(
    requestWith('amounts', { holdings, quotes: [...quotes, third], length: 'long' }),
  )) {
    const ranked = text
      .split(/(?<=\.) /)
      .filter((sentence) => /your (best|worst) (holding|result by)/.test(sentence));
    assert.equal(ranked.length, 2);
    for (const sentence of ranked) assert.match(sentence, /^(?!.*Elm Mining).*by percentage/i);
  }
});

test('in percentages mode no amount held is said', () => {
  for (const text of wordingsOf(requestWith('percentages'))) {
    assert.match(text, /4\.2%.*Alder Foods.*5\.3%/);
    const perShare = ['$120', '$10', '$40', '$1'];
    for (const amount of text.match(/\$[\d,]*\d/g)) assert.ok(perShare.includes(amount), amount);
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
    const name = left.at(-1).symbol === 'CEEN' ? /Cedar Energy/ : /of your holdings/;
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
    assert.match(text, /€64( today)?, or 4\.2%.*currency moves/);
  }
  assert.doesNotMatch(scriptOf(requestWith('amounts')).text, /currency moves/);
});

test('a small mover that drove the day is among the 25 that are covered', () => {
  const large = portfolioOf(30).quotes;
  const calm = quoteOf('CALM', 'Calm Water', 100.01, 100);
  const holdings = [holding('CALM', '1000000', '90'), holding(large[0].symbol, '1', '10')];
  const request = requestWith('amounts', { quotes: [...large, calm], holdings });
  const { text } = scriptOf(request);
  assert.match(text, /Calm Water/);
  assert.equal(request.quotes.filter(({ symbol }) => text.includes(`(${symbol})`)).length, 25);
  assert.match(text, /and 6 more/);
});
