import { cutTo, decimal, roundTo, roundToDigits } from '../../money/decimal.js';
import { unitOf } from './currencies.js';
import { isUnder, numberText, numberWords } from './numbers.js';

const SCALES = ['million', 'billion', 'trillion', 'quadrillion'].map((word, step) => ({
  word,
  exponent: 6 + 3 * step,
}));
const SMALLEST_DECIMAL = '0.0001';

const nounFor = (count, { one, many }) => (count.compare(1) === 0 ? one : many);
const counted = (count, unit) => `${numberWords(count)} ${nounFor(count, unit)}`;
const isWhole = (number) => number.compare(cutTo(number, 0)) === 0;

// Nobody can count a string of zeros by ear, so a tiny price becomes "twelve millionths of a dollar".
function tinyWords(size, unit) {
  const scale = SCALES.find(({ exponent }) => size.magnitude() >= -exponent);
  if (!scale) return counted(size, unit);
  const parts = { one: `${scale.word}th`, many: `${scale.word}ths` };
  const article = /^[AEIO]/.test(unit.one) ? 'an' : 'a';
  return `${counted(size.times(`1e${scale.exponent}`), parts)} of ${article} ${unit.one}`;
}

function sizeWords(size, unit) {
  const { hundredth } = unit;
  if (size.compare(0) > 0 && isUnder(size, SMALLEST_DECIMAL)) return tinyWords(size, unit);
  if (!hundredth || isWhole(size)) return counted(size, unit);
  const whole = cutTo(size, 0);
  const hundredths = size.minus(whole).times(100);
  if (isUnder(size, 1)) {
    const kind = hundredth.kind ? `${hundredth.kind} ` : '';
    return counted(hundredths, { one: kind + hundredth.one, many: kind + hundredth.many });
  }
  if (!isWhole(hundredths)) return counted(size, unit);
  return `${counted(whole, unit)} and ${counted(hundredths, hundredth)}`;
}

/** The exact value of an amount, in words. */
export function moneyWords(amount, currency) {
  const value = decimal(amount);
  return `${value.compare(0) < 0 ? 'minus ' : ''}${sizeWords(value.abs(), unitOf(currency))}`;
}

function moneyText(value, currency, { decimals = 0, scale = '' }) {
  const { sign } = unitOf(currency);
  const figure = `${numberText(value.abs(), decimals)} ${scale}`.trim();
  return `${value.compare(0) < 0 ? '-' : ''}${sign ? sign + figure : `${figure} ${currency}`}`;
}

const sayExactly = (value, currency) => ({
  text: moneyText(value, currency, { decimals: isWhole(value) ? 0 : 2 }),
  spoken: moneyWords(value, currency),
});

/** From a million up, three significant digits and a scale word: "$3.25 trillion". */
export function sayLargeMoney(amount, currency) {
  const rounded = roundToDigits(amount, 3);
  const scale = SCALES.filter(({ exponent }) => rounded.magnitude() >= exponent).pop();
  if (!scale) return sayExactly(rounded, currency);
  const count = rounded.times(`1e-${scale.exponent}`);
  return {
    text: moneyText(count, currency, { scale: scale.word }),
    spoken: `${numberWords(count)} ${scale.word} ${unitOf(currency).many}`,
  };
}

const roundAmount = (value, smallest) =>
  isUnder(value, smallest) ? roundToDigits(value, 3) : roundTo(value, isUnder(value, 100) ? 2 : 0);

/** A value or a gain: to the cent under a hundred, then to the unit. It never rounds to zero. */
export function sayMoney(amount, currency) {
  if (!isUnder(amount, '1e6')) return sayLargeMoney(amount, currency);
  return sayExactly(roundAmount(amount, unitOf(currency).hundredth ? '0.01' : 1), currency);
}

function sayRate(rate) {
  const decimals = isUnder(rate, 10) ? 4 : isUnder(rate, 1000) ? 2 : 0;
  const rounded = isUnder(rate, '0.1') ? roundToDigits(rate, 4) : roundTo(rate, decimals);
  return { text: numberText(rounded), spoken: numberWords(rounded) };
}

function sayPoints(level) {
  const rounded = roundAmount(level, 1);
  const points = { one: 'point', many: 'points' };
  return {
    text: `${numberText(rounded)} ${nounFor(rounded, points)}`,
    spoken: counted(rounded, points),
  };
}

/** A pair's price is a bare rate and an index's is points, whatever currency the feed gives. */
export function sayPrice(price, { type, currency }) {
  if (type === 'forex') return sayRate(price);
  if (type === 'index') return sayPoints(price);
  if (!isUnder(price, 1000)) return sayMoney(price, currency);
  if (!isUnder(price, 2)) return sayExactly(roundTo(price, 2), currency);
  return sayExactly(roundToDigits(price, isUnder(price, 1) ? 3 : 4), currency);
}
