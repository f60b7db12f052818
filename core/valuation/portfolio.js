import { isStale, isTooOld } from '../market/quotes.js';
import { asText, sum } from '../money/decimal.js';
import { mapAmounts, valueHoldings } from './holdings.js';
import { periodsOf } from './periods.js';
import { overallOf, percentOrNull, totalsOf } from './totals.js';

const written = (amounts, currency) =>
  amounts ? Object.assign(mapAmounts(amounts, asText), { currency }) : null;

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

function rowOf(valued, totalValue, { currency, now, offline = false }) {
  const { holding, quote, change, own, shown, exchange } = valued;
  const ownText = written(own, valued.currency);
  const { currencyGain, overallGain } = shown ? overallOf([valued]) : {};
  return {
    holding,
    quote,
    stale: Boolean(quote) && isStale(quote, { now, offline }),
    changePct: change?.pct ?? null,
    quantity: asText(valued.position.quantity),
    avgCost: asText(valued.position.avgCost),
    soldOut: Boolean(valued.soldOut),
    own: ownText,
    shown: shown === own ? ownText : written(shown, currency),
    gainPct: asText(valued.gainPct),
    currencyGain: asText(currencyGain),
    overallGain: asText(overallGain),
    weight: shown && !valued.soldOut ? asText(percentOrNull(shown.value, totalValue)) : null,
    oldRate: exchange?.old ? { currency: valued.currency, asOf: exchange.asOf } : null,
    leftOut: valued.leftOut ?? null,
    pendingSplits: valued.splits,
    impossible: valued.position.impossible,
  };
}

/**
 * Values each holding and the whole, for the screens, the briefing and the command line alike.
 * `market` is `{holdings, quotes, rates, history, rateHistory, currency, now, offline}`.
 *
 * Amounts are decimal strings, or null when unknown. Every figure of the total covers the same
 * positions; `leftOut` names the rest, and `dayLeftOut` those in the total but not in its day.
 */
export function valuePortfolio(market) {
  const { currency, now } = market;
  const valued = valueHoldings(market);
  const counted = valued.filter(({ shown }) => shown);
  const totals = totalsOf(counted);
  const rows = valued.map((each) => rowOf(each, totals.value, market));
  const withGain = rows.filter(({ gainPct }) => gainPct !== null);
  const moves = valued.filter(({ inDay }) => inDay).map(({ change }) => Number(change.amount));
  const oldRates = rows.map(({ oldRate }) => oldRate).filter(Boolean);

  const total = {
    ...written(totals, currency),
    gainPct: asText(totals.gainPct),
    currencyGain: asText(totals.currencyGain),
    overallGain: asText(totals.overallGain),
    dayPct: asText(totals.dayPct),
    dayBase: asText(totals.dayBase),
    dayCurrencyChange: asText(totals.dayCurrencyChange),
    dayCurrencyPct: asText(totals.dayCurrencyPct),
    periods: periodsOf(counted, now),
    converted: counted.some(({ exchange }) => exchange),
    oldRates: [...new Map(oldRates.map((rate) => [rate.currency, rate])).values()],
    stale: rows.some(({ weight, stale }) => weight !== null && stale),
    best: extreme(withGain, 1),
    worst: extreme(withGain, -1),
    rose: moves.filter((amount) => amount > 0).length,
    fell: moves.filter((amount) => amount < 0).length,
    leftOut: rows.filter(({ leftOut }) => leftOut).map((row) => mention(row.holding, row.leftOut)),
    dayLeftOut: counted
      .filter(({ inDay, soldOut }) => !inDay && !soldOut)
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
