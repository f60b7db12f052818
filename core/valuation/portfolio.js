import { instrumentKey } from '../instruments.js';
import { hasPrice, isStale, isTooOld } from '../market/quotes.js';
import { asText, percentOf, roundToDigits, sum } from '../money/decimal.js';
import { valuePosition } from './position.js';
import { findRate } from './rates.js';

const mapAmounts = ({ value, cost, gain, dayChange }, change) => ({
  value: change(value),
  cost: change(cost),
  gain: change(gain),
  dayChange: change(dayChange),
});

const written = (amounts, currency) => amounts && { currency, ...mapAmounts(amounts, asText) };

/** Converts a position's amounts to `target`, or gives null: a rate is never assumed. */
function converterTo(target, rates) {
  const found = new Map();
  return (amounts, currency) => {
    if (currency === target) return amounts;
    if (!found.has(currency)) found.set(currency, findRate(rates, currency, target)?.rate);
    const rate = found.get(currency);
    if (!rate) return null;
    return mapAmounts(amounts, (amount) => amount && roundToDigits(amount.times(rate)));
  };
}

function totalsOf(counted) {
  if (counted.length === 0) return {};
  const add = (entries, field) => sum(entries.map(({ shown }) => shown[field]));
  const [value, cost, gain] = ['value', 'cost', 'gain'].map((field) => add(counted, field));
  const totals = { value, cost, gain, gainPct: percentOf(gain, cost) };
  const moving = counted.filter(({ inDay }) => inDay);
  if (moving.length === 0) return totals;
  const dayChange = add(moving, 'dayChange');
  const dayBase = (moving.length === counted.length ? value : add(moving, 'value')).minus(
    dayChange,
  );
  return { ...totals, dayChange, dayBase, dayPct: percentOf(dayChange, dayBase) };
}

function extreme(rows, direction) {
  if (rows.length === 0) return null;
  const { holding, gainPct, own } = rows.reduce((chosen, row) =>
    direction * (row.gainPct - chosen.gainPct) > 0 ? row : chosen,
  );
  const { symbol, type, displayName } = holding;
  return { symbol, type, displayName, gainPct, gain: own.gain, currency: own.currency };
}

const mention = ({ symbol, type }, reason) => ({ symbol, type, ...reason });

const whyNotInDay = (quote, now) =>
  isTooOld(quote, now)
    ? { code: 'old-price', message: 'The price is over five days old' }
    : { code: 'no-change', message: 'No previous close to compare with' };

/**
 * Values each holding and the whole, in `currency`. Amounts are decimal strings, or null when
 * unknown. The total's value, cost and gain cover the same positions; `leftOut` names the rest,
 * and `dayLeftOut` those that are in the total but not in its day.
 */
export function valuePortfolio({ holdings, quotes, rates = [], currency, now, offline = false }) {
  const quoteOf = new Map(quotes.filter(hasPrice).map((quote) => [instrumentKey(quote), quote]));
  const convert = converterTo(currency, rates);
  const entries = holdings.map((holding) => {
    const quote = quoteOf.get(instrumentKey(holding)) ?? null;
    const { change, inDay, own, gainPct, leftOut } = valuePosition(holding, quote, now);
    const shown = own && !leftOut ? convert(own, quote.currency) : null;
    const noRate = own &&
      !shown && { code: 'no-rate', message: `No ${quote.currency} to ${currency} exchange rate` };
    const reason = leftOut || noRate || null;
    return { holding, quote, change, inDay, own, shown, gainPct, leftOut: reason };
  });
  const counted = entries.filter(({ shown }) => shown);
  const totals = totalsOf(counted);

  const rows = entries.map(({ holding, quote, change, own, shown, gainPct, leftOut }) => {
    const ownText = written(own, quote?.currency);
    return {
      holding,
      quote,
      stale: Boolean(quote) && isStale(quote, { now, offline }),
      changePct: change?.pct ?? null,
      own: ownText,
      shown: shown === own ? ownText : written(shown, currency),
      gainPct: asText(gainPct),
      weight: shown && asText(percentOf(shown.value, totals.value)),
      leftOut,
    };
  });
  const withGain = rows.filter(({ gainPct }) => gainPct !== null);
  const moves = entries.filter(({ inDay }) => inDay).map(({ change }) => Number(change.amount));

  const total = {
    currency,
    ...mapAmounts(totals, asText),
    gainPct: asText(totals.gainPct),
    dayPct: asText(totals.dayPct),
    dayBase: asText(totals.dayBase),
    converted: counted.some(({ quote }) => quote.currency !== currency),
    stale: rows.some(({ shown, stale }) => shown && stale),
    best: extreme(withGain, 1),
    worst: extreme(withGain, -1),
    rose: moves.filter((amount) => amount > 0).length,
    fell: moves.filter((amount) => amount < 0).length,
    leftOut: rows.filter(({ leftOut }) => leftOut).map((row) => mention(row.holding, row.leftOut)),
    dayLeftOut: counted
      .filter(({ inDay }) => !inDay)
      .map(({ holding, quote }) => mention(holding, whyNotInDay(quote, now))),
  };
  return { rows, total };
}

/** The heaviest holdings first, in at most `maxSlices` slices. A null symbol is all the rest. */
export function allocationOf({ rows }, maxSlices) {
  const slices = rows
    .filter(({ weight }) => weight !== null)
    .map(({ holding: { symbol, type }, weight }) => ({ symbol, type, weight }))
    .sort((a, b) => b.weight - a.weight);
  if (slices.length <= maxSlices) return slices;
  const rest = slices.splice(maxSlices - 1).map(({ weight }) => weight);
  return [...slices, { symbol: null, type: null, weight: asText(sum(rest)) }];
}
