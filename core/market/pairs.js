/**
 * What a forex or crypto quote prices, in the quote's currency: EUR for EURUSD=X or EUR/USD, USD
 * for JPY=X, BTC for BTC-USD or BTCUSDT. Null when the symbol does not say.
 */
export function baseCurrencyOf({ type, symbol, currency }) {
  if (type !== 'forex' && type !== 'crypto') return null;
  const letters = symbol
    .toUpperCase()
    .replace(/=X$/, '')
    .replace(/[-/_ ]/, '');
  if (!letters.endsWith(currency)) return null;
  const base = letters.slice(0, -currency.length) || (type === 'forex' ? 'USD' : '');
  return /^[A-Z][A-Z0-9]{1,9}$/.test(base) && base !== currency ? base : null;
}
