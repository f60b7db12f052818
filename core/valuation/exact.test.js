// Holds the decimal arithmetic against fractions of whole numbers, which cannot round.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatForEditing, formatMoney, formatPercent, formatQuantity } from '../money/format.js';
import { parseAmount } from '../money/parse.js';
import {
  assertEqual,
  assertWithin,
  exact,
  minus,
  over,
  percent,
  size,
  times,
  total,
} from '../money/testing/fractions.js';
import { valuePortfolio } from './portfolio.js';

const lastDigitOf = (value) => times(size(value), [1n, 10n ** 14n]);

/** Hundredths, with halves rounded away from zero, and as read back from what is shown. */
const hundredths = ([a, b]) => (a < 0n ? -hundredths([-a, b]) : (200n * a + b) / (2n * b));
const shownHundredths = (text) => BigInt(text.replace('−', '-').replace(/[^\d-]/g, ''));

const amount = (digits, places) =>
  fc.tuple(fc.integer({ min: 1, max: 10 ** digits }), fc.nat(places)).map(([units, shift]) => {
    const padded = String(units).padStart(shift + 1, '0');
    return shift === 0 ? padded : `${padded.slice(0, -shift)}.${padded.slice(-shift)}`;
  });

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 20250225, numRuns: 300 });

const asOf = '2025-02-25T12:00:00Z';
const position = fc.record({
  quantity: amount(6, 8),
  avgCost: amount(6, 4),
  price: amount(6, 10),
  prevClose: amount(6, 10),
  currency: fc.constantFrom('EUR', 'USD', 'GBP', 'JPY'),
});

function value(positions, currency, rates) {
  const rows = positions.map((at, index) => ({ ...at, symbol: `S${index}`, type: 'stock', asOf }));
  return valuePortfolio({ holdings: rows, quotes: rows, rates, currency, now: Date.parse(asOf) });
}

test('value, cost, gain and day are exact, and are shown as the exact figure would be', () => {
  check(position, (at) => {
    const [quantity, cost, price] = [at.quantity, at.avgCost, at.price].map(exact);
    const [{ own, gainPct }] = value([at], at.currency).rows;
    const gain = times(quantity, minus(price, cost));
    assertEqual(own.value, times(quantity, price));
    assertEqual(own.cost, times(quantity, cost));
    assertEqual(own.gain, gain);
    if (own.dayChange)
      assertEqual(own.dayChange, times(quantity, minus(price, exact(at.prevClose))));
    const locale = 'en-US';
    assert.equal(shownHundredths(formatMoney(own.gain, 'USD', { locale })), hundredths(gain));
    const exactPct = percent(minus(price, cost), cost);
    assert.equal(shownHundredths(formatPercent(gainPct, { locale })), hundredths(exactPct));
  });
});

test('totals by direct, inverse and cross rates are right to fifteen digits', () => {
  const positions = fc.array(position, { minLength: 1, maxLength: 12 });
  check(positions, amount(6, 6), amount(6, 6), amount(6, 6), (list, usd, gbp, jpy) => {
    const rates = [
      { from: 'USD', to: 'EUR', rate: usd, asOf },
      { from: 'EUR', to: 'GBP', rate: gbp, asOf },
      { from: 'USD', to: 'JPY', rate: jpy, asOf },
    ];
    const inEuros = {
      EUR: [1n, 1n],
      USD: exact(usd),
      GBP: over([1n, 1n], exact(gbp)),
      JPY: over(exact(usd), exact(jpy)),
    };
    const each = (perUnit) =>
      list.map((at) => times(times(exact(at.quantity), perUnit(at)), inEuros[at.currency]));
    const values = each((at) => exact(at.price));
    const gains = each((at) => minus(exact(at.price), exact(at.avgCost)));

    const result = value(list, 'EUR', rates);
    assertWithin(result.total.value, total(values), lastDigitOf(total(values)));
    assertWithin(result.total.gain, total(gains), lastDigitOf(total(gains.map(size))));
    result.rows.forEach(({ weight }, index) =>
      assertWithin(weight, percent(values[index], total(values)), exact('0.00000002')),
    );
  });
});

test('an amount as any locale shows or edits it is read back unchanged', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ar-EG');
  check(amount(9, 12), locales, (text, locale) => {
    for (const format of [formatQuantity, formatForEditing]) {
      assertEqual(parseAmount(format(text, { locale }), locale), exact(text));
    }
  });
});
