import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { decimal, roundToDigits } from '../money/decimal.js';
import { SPOKEN_CURRENCIES } from './forms/currencies.js';
import * as speech from './index.js';
import { figuresIn } from './testing/read-figures.js';

const { sayLargeMoney, sayMoment, sayMoney, sayNumber, sayPercent, sayPrice, speakText } = speech;
const stock = (currency) => ({ type: 'stock', currency });

const today = { now: Date.parse('2026-09-25T20:00:00Z') };

const FORMS = [
  [sayPrice(0.0045, stock('USD')), '$0.0045', 'zero point four five cents'],
  [sayPrice('1.085', stock('USD')), '$1.085', 'one point zero eight five dollars'],
  [sayPrice(45.2, stock('EUR')), '€45.20', 'forty-five euros and twenty cents'],
  [sayPrice(4.647, stock('GBP')), '£4.65', 'four pounds and sixty-five pence'],
  [sayPrice(999.999, stock('USD')), '$1,000', 'one thousand dollars'],
  [sayPrice(150, stock('JPY')), '¥150', 'one hundred fifty yen'],
  [sayPrice(12.5, stock('CHF')), '12.50 CHF', 'twelve point five Swiss francs'],
  [sayPrice(2, stock('XYZ')), '2 XYZ', 'two X Y Z'],
  [sayPrice(7e-8, stock('BTC')), '0.00000007 BTC', 'seventy billionths of a Bitcoin'],
  [sayPrice('1.0850', { type: 'forex', currency: 'USD' }), '1.085', 'one point zero eight five'],
  [
    sayPrice(5837.2, { type: 'index' }),
    '5,837 points',
    'five thousand eight hundred thirty-seven points',
  ],
  [sayMoney('1', 'USD'), '$1', 'one dollar'],
  [sayMoney('-200.4', 'USD'), '-$200', 'minus two hundred dollars'],
  [sayMoney('0.004', 'USD'), '$0.004', 'zero point four cents'],
  [sayMoney('0', 'EUR'), '€0', 'zero euros'],
  [sayLargeMoney(3.2e12, 'USD'), '$3.2 trillion', 'three point two trillion dollars'],
  [sayLargeMoney(999_700_000, 'NOK'), '1 billion NOK', 'one billion Norwegian kroner'],
  [sayPercent(-3.46), '3.5%', 'three point five percent'],
  [sayPercent('0.034'), '0.03%', 'zero point zero three percent'],
  [sayPercent(20), '20%', 'twenty percent'],
  [sayNumber(31.26, { decimals: 1 }), '31.3', 'thirty-one point three'],
  [speech.sayYield(4.253), '4.25%', 'four point two five percent'],
  [speech.sayYield('-0.1'), '-0.1%', 'minus zero point one percent'],
  [speech.sayOrdinal(5), 'fifth', 'fifth'],
  [speech.sayMonth('2026-04-09', today), 'April', 'April'],
  [speech.sayMonth('2025-10-01', today), 'October 2025', 'October twenty twenty-five'],
  [speech.sayDate('2026-04-09', today), 'April 9', 'April ninth'],
  [speech.sayDate('2025-04-09', today), 'April 9, 2025', 'April ninth, twenty twenty-five'],
];

for (const [form, text, spoken] of FORMS) {
  test(`${text} is "${spoken}"`, () => assert.deepEqual(form, { text, spoken }));
}

describe('words read back to the value', () => {
  const holds = (...rest) => fc.assert(fc.property(...rest), { seed: 5, numRuns: 600 });
  const decimals = (least, most) =>
    fc
      .tuple(
        fc.integer({ min: 1e6, max: 1e7 - 1 }),
        fc.integer({ min: 1, max: 7 }),
        fc.integer({ min: least, max: most }),
      )
      .map(([digits, kept, exponent]) =>
        roundToDigits(`${digits}e${exponent - 6}`, kept).toString(),
      );
  const currencies = fc.oneof(
    fc.constantFrom('USD', 'EUR', 'GBP'),
    fc.constantFrom(...SPOKEN_CURRENCIES),
  );
  const SCALES = { million: 6, billion: 9, trillion: 12, quadrillion: 15 };

  function assertSays({ text, spoken }, value, tolerance) {
    const [, figure, scale] = text.replaceAll(',', '').match(/([\d.]+)(?: (\w+illion))?/);
    const written = decimal(`${figure}e${SCALES[scale] ?? 0}`);
    assert.deepEqual(figuresIn(spoken), [written.toString() + (text.endsWith('%') ? '%' : '')]);
    assert.ok(
      written.compare(0) > 0 && written.minus(value).abs().compare(tolerance) <= 0,
      `${text} for ${value}`,
    );
  }
  const halfPercentOf = (value) => decimal(value).times('0.005');

  test('for prices of every type, to half a percent', () =>
    holds(
      decimals(-18, 8),
      currencies,
      fc.constantFrom('stock', 'forex', 'index'),
      (price, currency, type) =>
        assertSays(sayPrice(price, { type, currency }), price, halfPercentOf(price)),
    ));

  test('for amounts, to half a percent or half a cent', () =>
    holds(decimals(-8, 16), currencies, (amount, currency) => {
      assertSays(sayMoney(amount, currency), amount, Math.max(0.005, halfPercentOf(amount)));
      assertSays(sayLargeMoney(amount, currency), amount, halfPercentOf(amount));
    }));

  test('for percentages, which never round to zero', () =>
    holds(decimals(-6, 5), (pct) =>
      assertSays(sayPercent(`-${pct}`), pct, pct < 100 ? 0.05 : 0.5),
    ));

  test('exactly, for any amount in a headline', () => {
    const scales = { '': 0, K: 3, M: 6, ' bn': 9, ' trillion': 12 };
    const marks = fc.constantFrom(...Object.keys(scales));
    holds(
      decimals(-2, 1),
      fc.constantFrom('$', '€', '£', '¥', 'HK$', 'CHF '),
      marks,
      (value, sign, mark) => {
        const spoken = speakText(`Acme spends ${sign}${value}${mark} in Ohio`);
        assert.deepEqual(
          figuresIn(spoken),
          [decimal(`${value}e${scales[mark]}`).toString()],
          spoken,
        );
      },
    );
  });
});

describe('moments', () => {
  const now = Date.parse('2025-02-25T15:00:00Z');
  for (const [iso, timeZone, text, spoken] of [
    ['2025-02-25T14:08:00Z', 'America/New_York', '9:08 AM', 'nine oh eight A M'],
    ['2025-02-25T14:08:00Z', undefined, '2:08 PM UTC', 'two oh eight P M, U T C'],
    ['2025-02-25T14:30:00Z', 'Asia/Tokyo', '11:30 PM on Tuesday', 'eleven thirty P M on Tuesday'],
    ['2025-02-21T21:00:00Z', 'America/New_York', '4 PM on Friday', 'four P M on Friday'],
    [
      '2025-02-18T21:00:00Z',
      'Europe/Paris',
      'February 18, 2025',
      'February eighteenth, twenty twenty-five',
    ],
  ]) {
    test(text, () => assert.deepEqual(sayMoment(iso, { now, timeZone }), { text, spoken }));
  }
});

test('a length grows with words, pauses and spelled letters, and follows the voice', () => {
  const seconds = (spoken, pace = 1, speed = 1) =>
    speech.estimateSeconds(spoken, { pace, voice: { speed } });
  const plain = seconds('Now amd rose');
  assert.ok(
    ['Now amd rose again', 'Now, amd rose', 'Now A M D rose'].every(
      (line) => seconds(line) > plain,
    ),
  );
  assert.equal(seconds('Now amd rose', 2), plain * 2);
  assert.equal(seconds('Now amd rose', 1, 2), plain / 2);
});
