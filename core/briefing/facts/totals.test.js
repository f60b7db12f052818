import assert from 'node:assert/strict';
import { test } from 'node:test';
import { remember } from '../memory.js';
import { NOW, quoteOf, requestOf, scriptOf } from '../testing/requests.js';

const quotes = [quoteOf('ALFO', 'Alder Foods', 120, 110), quoteOf('BIMO', 'Birch Motors', 40, 41)];

test("the currency's part of the day is named when it shows in the total", () => {
  const textWith = (dayCurrencyChange) => {
    const total = { value: '161890', dayChange: '-355', dayPct: '-0.22', dayCurrencyChange };
    return scriptOf(requestOf(quotes, { gains: { currency: 'USD', total }, length: 'short' })).text;
  };
  assert.match(
    textWith('-36'),
    /\$355.*\$161,890\. (?=[^.]*exchange rates)[^.]*(cost you|lost) \$36/i,
  );
  assert.doesNotMatch(textWith('-0.2'), /exchange rates/i);
});

test('realised gains, income, the currency and the periods are said as they were given', () => {
  const periods = { ytd: { gain: '-700', pct: '-6.5', assumed: true } };
  const total = { value: '9000', realised: '-250', income: '412', currencyGain: '130', periods };
  const { text } = scriptOf(requestOf(quotes, { gains: { currency: 'EUR', total } }));
  for (const said of [
    /realised a loss of €250/,
    /€412 in income|income[^.]* €412/,
    /rates have added €130/,
    /what you hold now[^.]* €700, or 6\.5%/i,
  ]) {
    assert.match(text, said);
  }
});

test('an old rate and a pending split are said every time, and the currency footnote once', () => {
  const gains = {
    currency: 'USD',
    converted: true,
    oldRates: [{ currency: 'EUR', asOf: '2025-03-03T15:00:00Z' }],
    total: { dayChange: '5', gain: '90', leftOut: ['BIMO'], leftOutReason: 'pending-split' },
  };
  const first = scriptOf(requestOf(quotes, { gains }));
  const memory = remember(undefined, first.segments, NOW);
  const later = scriptOf(requestOf(quotes, { gains, memory }), { now: NOW + 3 * 86_400_000 });
  for (const { text } of [first, later]) {
    assert.match(
      text,
      /leave out Birch Motors, until you confirm a share split.*euro is from March 3.*\$90/,
    );
  }
  assert.deepEqual(
    [first, later].map(({ text }) => text.includes('currency moves')),
    [true, false],
  );
});

test('a gain that rounds to nothing is flat, and sets a flat mood', () => {
  const total = { dayChange: '-0.001', dayPct: '-0.0001', gain: '-0.001', gainPct: '-0.0001' };
  const { text, show } = scriptOf(requestOf(quotes, { gains: { currency: 'USD', total } }));
  assert.match(text, /portfolio is flat today.*level with what you paid/);
  assert.equal(show.mood, 'flat');
});
