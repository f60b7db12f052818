import { z } from 'zod';
import { isMinorUnit, majorCurrency } from '#core/money/currencies.js';
import { code, expecting, major, markOneWay, record, symbol, type, unit } from './fields.js';
import { cleanSeries, timeZone, withoutUnitErrors } from './series.js';

const series = z.custom(Array.isArray, expecting('a list'));

export const history = record({
  symbol,
  type,
  currency: unit,
  timeZone,
  closes: series.nullish(),
  splits: series.nullish(),
  dividends: series.nullish(),
}).transform(({ symbol, type, currency, timeZone, ...given }) => {
  const amounts = (list) => {
    const cleaned = cleanSeries(list, timeZone);
    if (!isMinorUnit(currency)) return cleaned;
    return cleaned.map(([date, amount]) => [date, major(amount, currency)]);
  };
  const instrument = { symbol, type, currency: majorCurrency(currency) };
  return {
    ...instrument,
    closes: withoutUnitErrors(amounts(given.closes), instrument),
    splits: cleanSeries(given.splits, timeZone, 2).filter(([, after, before]) => after !== before),
    dividends: amounts(given.dividends),
  };
});

export const rateHistory = record({ from: code, to: code, timeZone, closes: series }).transform(
  ({ from, to, timeZone, closes }) =>
    markOneWay({ from, to, closes: cleanSeries(closes, timeZone) }),
);
