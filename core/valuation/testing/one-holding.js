import { gainsSchema } from '../gains-schema.js';
import { gainsToSpeak } from '../gains.js';
import { valuePortfolio } from '../portfolio.js';

export const TODAY = '2025-03-31';
export const asOf = `${TODAY}T12:00:00Z`;
export const now = Date.parse(asOf);
export const ACME = { type: 'stock', symbol: 'ACME', currency: 'USD' };
export const quote = { ...ACME, price: 120, prevClose: 110, asOf };
export const CLOSES = Object.entries({
  '2025-02-28': 80,
  '2025-03-10': 90,
  '2025-03-21': 100,
  '2025-03-26': 105,
  '2025-03-28': 110,
});
export const historyWith = (more) => ({
  ...ACME,
  closes: CLOSES,
  splits: [],
  dividends: [],
  ...more,
});
export const SPLIT = historyWith({ splits: [['2025-03-10', 10, 1]] });

export const marketOf = (entries, more) => ({
  holdings: [{ ...ACME, quoteCurrency: 'USD', entries }],
  ...{ quotes: [quote], history: [historyWith()], currency: 'USD', now, ...more },
});

/** The row of the one holding, with the total and the gains as the server would read them. */
export function value(entries, more) {
  const valuation = valuePortfolio(marketOf(entries, more));
  const gains = gainsSchema.parse(gainsToSpeak(valuation, 'amounts'));
  return { ...valuation.rows[0], total: valuation.total, gains };
}
