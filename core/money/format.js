// Hermes has no formatToParts, signDisplay or compact notation on iOS, so Intl only lays out a
// figure that is already rounded and has no sign.
import { currencyDigits, isIsoCurrency } from './currencies.js';
import { PRECISION, asText, decimal, roundTo, roundToDigits } from './decimal.js';

export const UNKNOWN = '—';
const MINUS = '−';
const MOST_PLACES = 20;
const PRICE_DIGITS = 5;

const formatters = new Map();

function layOut(size, locale, options) {
  const key = `${locale} ${Object.values(options)}`;
  if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(locale, options));
  return formatters.get(key).format(size.toNumber());
}

const places = (least, most) => ({ minimumFractionDigits: least, maximumFractionDigits: most });

function layOutMoney(size, currency, locale, range) {
  if (!isIsoCurrency(currency)) return `${layOut(size, locale, range)} ${currency}`;
  return layOut(size, locale, { style: 'currency', currency, ...range });
}

/** The colour of an amount as it is shown, so that a figure rounded to zero is neutral. */
export function toneOf(amount, digits = 2) {
  const side = amount == null ? 0 : roundTo(amount, digits).compare(0);
  return ['loss', 'flat', 'gain'][side + 1];
}

function withSign(amount, digits, signed, write) {
  if (amount == null) return UNKNOWN;
  const sign = { loss: MINUS, flat: '', gain: signed ? '+' : '' }[toneOf(amount, digits)];
  return sign + write(roundTo(amount, digits).abs());
}

/** Decimals needed to show `digits` significant digits of `value`, and at least `least`. */
const placesFor = (value, digits, least) =>
  Math.min(MOST_PLACES, Math.max(least, digits - 1 - decimal(value).magnitude()));

export function formatMoney(amount, currency, { locale, signed = false } = {}) {
  if (amount == null) return UNKNOWN;
  const digits = currencyDigits(currency);
  const range = places(digits > 3 ? 2 : digits, digits);
  return withSign(amount, digits, signed, (size) => layOutMoney(size, currency, locale, range));
}

/** An index is in points and a forex pair is a ratio: neither takes a currency sign. */
export function formatPrice(price, { type, currency }, { locale, signed = false } = {}) {
  if (price == null) return UNKNOWN;
  const least = type === 'index' ? 2 : Math.min(2, currencyDigits(currency));
  const most = type === 'index' ? 2 : placesFor(price, PRICE_DIGITS, least);
  return withSign(price, most, signed, (size) => {
    if (type === 'index') return layOut(size, locale, places(least, most));
    if (type === 'forex') return layOut(size, locale, places(Math.min(4, most), most));
    return layOutMoney(size, currency, locale, places(least, most));
  });
}

export function formatPercent(pct, { locale, digits = 2, signed = true } = {}) {
  const options = { style: 'percent', ...places(digits, digits) };
  return withSign(pct, digits, signed, (size) => layOut(size.times('0.01'), locale, options));
}

/** A percentage as finely as it is spoken. A real move never rounds to zero. */
export function roundPercent(pct) {
  const size = decimal(pct).abs();
  if (size.compare('0.1') < 0) return roundToDigits(pct, 1);
  return roundTo(pct, size.compare(100) < 0 ? 1 : 0);
}

export function formatQuantity(quantity, { locale, digits } = {}) {
  if (quantity == null) return UNKNOWN;
  const most = digits ?? placesFor(quantity, PRECISION, 0);
  return withSign(quantity, most, false, (size) => layOut(size, locale, places(0, most)));
}

const LAST_DIGIT = /\p{Nd}(?=\P{Nd}*$)/u;
const SCALES = ['', 'K', 'M', 'B', 'T'];

/** Three significant digits and a scale letter: "$2.42T". Without a currency, "2.42T". */
export function formatCompact(amount, currency, { locale } = {}) {
  if (amount == null) return UNKNOWN;
  const magnitude = roundToDigits(amount, 3).magnitude();
  const step = Math.max(0, Math.min(SCALES.length - 1, Math.floor(magnitude / 3)));
  const scaled = decimal(amount).times(`1e-${3 * step}`);
  const digits = placesFor(scaled, 3, 0);
  return withSign(scaled, digits, false, (size) => {
    const range = places(0, digits);
    const text = currency
      ? layOutMoney(size, currency, locale, range)
      : layOut(size, locale, range);
    return text.replace(LAST_DIGIT, (digit) => digit + SCALES[step]);
  });
}

export const decimalMarkOf = (locale) =>
  layOut(decimal('1.5'), locale, places(1, 1)).includes(',') ? ',' : '.';

/** Every digit and no grouping: what a form shows for editing, which parseAmount reads back. */
export const formatForEditing = (amount, { locale } = {}) =>
  asText(amount)?.replace('.', decimalMarkOf(locale)) ?? '';
