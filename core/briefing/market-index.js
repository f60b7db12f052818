import { mostBy } from '../sorting.js';

const INDEX_BY_CURRENCY = {
  USD: '^GSPC',
  GBP: '^FTSE',
  EUR: '^STOXX50E',
  CHF: '^SSMI',
  JPY: '^N225',
  HKD: '^HSI',
  KRW: '^KS11',
  INR: '^NSEI',
  AUD: '^AXJO',
  CAD: '^GSPTSE',
  BRL: '^BVSP',
};

/**
 * The indexes that could stand for "the market" of a list, best first: that of the currency in
 * which most of its shares trade, then the S&P 500. A list without shares has none.
 */
export function marketIndexesFor(quotes) {
  const currencies = quotes.filter(({ type }) => type === 'stock').map(({ currency }) => currency);
  if (currencies.length === 0) return [];
  const home = mostBy(currencies, (one) => currencies.filter((other) => other === one).length);
  const { USD } = INDEX_BY_CURRENCY;
  const symbols = new Set([INDEX_BY_CURRENCY[home] ?? USD, USD]);
  return [...symbols].map((symbol) => ({ type: 'index', symbol }));
}
