import Big from 'big.js';
import { unitOf } from './currencies.js';
import { numberText, numberWords } from './numbers.js';

const SCALES = ['million', 'billion', 'trillion', 'quadrillion'].map((word, step) => ({
  word,
  exponent: 6 + 3 * step,
}));
const SMALLEST_DECIMAL = '0.0001';

const counted = (count, { one, many }) => `${numberWords(count)} ${count.eq(1) ? one : many}`;
const isWhole = (number) => number.eq(number.round());

// Nobody can count a string of zeros by ear, so a tiny price becomes "twelve millionths of a dollar".
function tinyWords(size, unit) {
  const scale = SCALES.find(({ exponent }) => size.gte(`1e-${exponent}`));
  if (!scale) return counted(size, unit);
  const parts = { one: `${scale.word}th`, many: `${scale.word}ths` };
  const article = /^[AEIO]/.test(unit.one) ? 'an' : 'a';
  return `${counted(size.times(`1e${scale.exponent}`), parts)} of ${article} ${unit.one}`;
}

function sizeWords(size, unit) {
  const { hundredth } = unit;
  if (size.gt(0) && size.lt(SMALLEST_DECIMAL)) return tinyWords(size, unit);
  if (!hundredth || isWhole(size)) return counted(size, unit);
  const hundredths = size.mod(1).times(100);
  if (size.lt(1)) {
    const kind = hundredth.kind ? `${hundredth.kind} ` : '';
    return counted(hundredths, { one: kind + hundredth.one, many: kind + hundredth.many });
  }
  if (!isWhole(hundredths)) return counted(size, unit);
  return `${counted(size.round(0, Big.roundDown), unit)} and ${counted(hundredths, hundredth)}`;
}

/** The exact value of an amount, in words. */
export function moneyWords(amount, currency) {
  const value = new Big(amount);
  return `${value.lt(0) ? 'minus ' : ''}${sizeWords(value.abs(), unitOf(currency))}`;
}

function moneyText(value, currency, { decimals = 0, scale = '' }) {
  const { sign } = unitOf(currency);
  const figure = `${numberText(value.abs(), decimals)} ${scale}`.trim();
  return `${value.lt(0) ? '-' : ''}${sign ? sign + figure : `${figure} ${currency}`}`;
}

const sayExactly = (value, currency) => ({
  text: moneyText(value, currency, { decimals: isWhole(value) ? 0 : 2 }),
  spoken: moneyWords(value, currency),
});

/** From a million up, three significant digits and a scale word: "$3.25 trillion". */
export function sayLargeMoney(amount, currency) {
  const rounded = new Big(amount).prec(3);
  const scale = SCALES.filter(({ exponent }) => rounded.abs().gte(`1e${exponent}`)).pop();
  if (!scale) return sayExactly(rounded, currency);
  const count = rounded.times(`1e-${scale.exponent}`);
  return {
    text: moneyText(count, currency, { scale: scale.word }),
    spoken: `${numberWords(count)} ${scale.word} ${unitOf(currency).many}`,
  };
}

/** A value or a gain: to the cent under a hundred, then to the unit. It never rounds to zero. */
export function sayMoney(amount, currency) {
  const value = new Big(amount);
  const size = value.abs();
  if (size.gte('1e6')) return sayLargeMoney(value, currency);
  const needsDigits = size.lt(unitOf(currency).hundredth ? '0.01' : 1);
  return sayExactly(needsDigits ? value.prec(3) : value.round(size.lt(100) ? 2 : 0), currency);
}

function sayRate(rate) {
  const decimals = rate.lt(10) ? 4 : rate.lt(1000) ? 2 : 0;
  const rounded = rate.lt('0.1') ? rate.prec(4) : rate.round(decimals);
  return { text: numberText(rounded), spoken: numberWords(rounded) };
}

function sayPoints(level) {
  const rounded = level.abs().lt(1) ? level.prec(3) : level.round(level.abs().lt(100) ? 2 : 0);
  const points = { one: 'point', many: 'points' };
  return {
    text: `${numberText(rounded)} ${rounded.eq(1) ? points.one : points.many}`,
    spoken: counted(rounded, points),
  };
}

/** A pair's price is a bare rate and an index's is points, whatever currency the feed gives. */
export function sayPrice(price, { type, currency }) {
  const value = new Big(price);
  if (type === 'forex') return sayRate(value);
  if (type === 'index') return sayPoints(value);
  if (value.gte(1000)) return sayMoney(value, currency);
  if (value.gte(2)) return sayExactly(value.round(2), currency);
  return sayExactly(value.prec(value.lt(1) ? 3 : 4), currency);
}
