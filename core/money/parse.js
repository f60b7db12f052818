import { Refusal } from '../refusal.js';
import { isIsoCurrency } from './currencies.js';
import { asText, cutTo, decimal } from './decimal.js';
import { decimalMarkOf } from './format.js';

const LONGEST_TEXT = 60;
const LARGEST = '1e15';
const MOST_PLACES = 30;

// The zeros of the Arabic, Persian, Devanagari and Bengali digits that phone keypads type.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const OTHER_DIGIT = /[٠-٩۰-۹०-९০-৯]/g;
const CURRENCY_SIGN = /(?:US|CA|AU|NZ|HK|MX|CN|JP|[ACRS])?[$€£¥₹₩₪₺₽₿]|\b(?:rs|kr|fr)\b\.?|zł|kč/gi;
const CURRENCY_CODE = /^([A-Z]{3,4})(?![A-Z])|([A-Z]{3,4})$/gi;

function latinDigit(digit) {
  const code = digit.charCodeAt(0);
  return code - ZEROS.find((zero) => code >= zero && code <= zero + 9);
}

const isCurrencyCode = (code) =>
  code !== 'GBp' && (isIsoCurrency(code.toUpperCase()) || /^(USDT|USDC|BTC|ETH)$/i.test(code));

function withoutDressing(text) {
  return text
    .normalize('NFKC')
    .replace(OTHER_DIGIT, latinDigit)
    .replace(/٫/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .trim()
    .replace(CURRENCY_CODE, (code) => (isCurrencyCode(code) ? '' : code))
    .replace(CURRENCY_SIGN, '')
    .trim()
    .replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2')
    .replace(/^([+-])\s+/, '$1')
    .replace(/[\s'’٬_]/g, ' ');
}

// Thousands, or the lakhs and crores of India.
const grouped = (mark) =>
  `[1-9]\\d{0,2}(?:[${mark}]\\d{3})+|[1-9]\\d?(?:[${mark}]\\d{2})+[${mark}]\\d{3}`;
const pattern = (point, group) =>
  new RegExp(
    `^([+-]?)(\\d*|${grouped(group)}|${grouped(' ')})(?:[${point}](\\d*))?(e[+-]?\\d{1,2})?$`,
    'i',
  );
const PATTERNS = { '.': pattern('.', ','), ',': pattern(',', '.') };

function readWith(mark, text) {
  const [, sign, whole, fraction = '', exponent = ''] = PATTERNS[mark].exec(text) ?? [];
  if (!whole && !fraction) return null;
  const digits = `0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`;
  return asText(sign === '-' ? `-${digits}` : digits);
}

/**
 * What a text means with a decimal point and with a decimal comma: `{'.': …, ',': …}`, each a
 * decimal string or null. The two differ only for a text such as "1,234".
 */
export function readingsOf(text) {
  const bare = text.length > LONGEST_TEXT ? '' : withoutDressing(text);
  return { '.': readWith('.', bare), ',': readWith(',', bare) };
}

/** Refuses what cannot be a quantity or a cost. */
export function checkAmount(amount) {
  const value = decimal(amount);
  if (value.compare(0) <= 0)
    throw new Refusal('amount_not_positive', 'Enter a number greater than 0');
  if (value.compare(LARGEST) >= 0)
    throw new Refusal('amount_too_large', 'That number is too large');
  if (cutTo(value, MOST_PLACES).compare(value) !== 0) {
    throw new Refusal('amount_too_precise', `Use at most ${MOST_PLACES} decimal places`);
  }
  return asText(value);
}

/** A typed or pasted quantity or cost, as a decimal string. Only "1,234" needs the locale. */
export function parseAmount(text, locale) {
  const mark = decimalMarkOf(locale);
  const readings = readingsOf(String(text ?? ''));
  const amount = readings[mark] ?? readings['.'] ?? readings[','];
  if (amount === null) throw new Refusal('not_a_number', `Enter a number, such as 12${mark}5`);
  return checkAmount(amount);
}
