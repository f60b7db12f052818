import { asText } from '#core/money/decimal.js';

const positionOf = ({ holding, quote, changePct, quantity, avgCost, own, gainPct }) => ({
  symbol: holding.symbol,
  currency: own?.currency ?? quote?.currency ?? null,
  price: quote && asText(quote.price),
  changePct,
  quantity,
  avgCost,
  value: own?.value ?? null,
  gain: own?.gain ?? null,
  gainPct,
  realised: own?.realised ?? null,
  income: own?.income ?? null,
});

const periodOf = ([name, period]) => [name, period && { gain: period.gain, pct: period.pct }];

/** The figures of `brief --json`. A position's amounts are in its own currency. */
export const jsonReport = ({ rows, total }) => ({
  positions: rows.map(positionOf),
  total: {
    currency: total.currency,
    value: total.value,
    gain: total.gain,
    dayChange: total.dayChange,
    realised: total.realised,
    income: total.income,
    currencyGain: total.currencyGain,
    leftOut: total.leftOut.map(({ symbol }) => symbol),
    periods: Object.fromEntries(Object.entries(total.periods).map(periodOf)),
  },
});
