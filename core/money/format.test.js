import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currencyOfRegion } from './currencies.js';
import { formatCompact, formatMoney, formatPercent, formatPrice } from './format.js';
import { parseAmount } from './parse.js';

const us = { locale: 'en-US' };
const spaced = (text) => text.replace(/\s/g, ' ');

test('money is rounded as a decimal, to its own currency', () => {
  assert.equal(formatMoney('1.005', 'USD', us), '$1.01');
  assert.equal(spaced(formatMoney('-1234.5', 'EUR', { locale: 'de-DE' })), '−1.234,50 €');
  assert.equal(formatMoney('1500.5', 'JPY', us), '¥1,501');
  assert.equal(formatMoney('0.00018647', 'BTC', us), '0.00018647 BTC');
});

test('prices keep five digits; indexes and pairs take no currency sign', () => {
  const price = (value, type, currency) => formatPrice(value, { type, currency }, us);
  assert.equal(price(3.088, 'stock', 'GBP'), '£3.088');
  assert.equal(price(96077.45, 'crypto', 'USD'), '$96,077.45');
  assert.equal(price(7e-8, 'crypto', 'BTC'), '0.00000007 BTC');
  assert.equal(price(1.499814e-14, 'crypto', 'USD'), '$0.000000000000014998');
  assert.equal(price(2458, 'stock', 'JPY'), '¥2,458');
  assert.equal(price(1.0489877, 'forex', 'USD'), '1.0490');
  assert.equal(price(129.62, 'forex', 'JPY'), '129.62');
  assert.equal(price(4480.1, 'index', 'USD'), '4,480.10');
});

test('large amounts take a scale letter, after rounding', () => {
  assert.equal(formatCompact(2423e9, 'USD', us), '$2.42T');
  assert.equal(formatCompact(999.6e6, 'GBP', us), '£1B');
  assert.equal(formatCompact(1.5e6, null, us), '1.5M');
});

test('an unknown figure is a dash, never zero', () => {
  const all = [formatMoney(null, 'USD'), formatPercent(null), formatPrice(null, {})];
  assert.deepEqual(all, ['—', '—', '—']);
});

test('amounts are read as people type and paste them', () => {
  const typed = {
    '1.234,56 €': '1234.56',
    '1 234,5': '1234.5',
    "CHF 1'234.50": '1234.5',
    '₹1,23,456.70': '123456.7',
    '0,125': '0.125',
    '.5': '0.5',
    '12.': '12',
    '2.5E-05': '0.000025',
    '１２': '12',
    '60000 USDT': '60000',
  };
  for (const [text, amount] of Object.entries(typed))
    assert.equal(parseAmount(text, 'en-US'), amount);
  assert.equal(parseAmount('1.5', 'de-DE'), '1.5');
});

test('what is not a positive number is refused, never half read', () => {
  const refused = {
    not_a_number: ['', '.', 'ten', '10k', '250p', '250 GBp', '1,2,3', '1 2', '5%', '0x10', '1e999'],
    amount_not_positive: ['0', '-5', '−5', '(5)', '-$5'],
    amount_too_large: ['1e15'],
    amount_too_precise: ['1e-31'],
  };
  for (const [code, texts] of Object.entries(refused)) {
    for (const text of texts) assert.throws(() => parseAmount(text, 'en-US'), { code }, text);
  }
});

test('a region gives its display currency', () => {
  const regions = ['GB', 'DE', 'CH', 'IN', 'KE', null];
  assert.deepEqual(regions.map(currencyOfRegion), ['GBP', 'EUR', 'CHF', 'INR', 'USD', 'USD']);
});
