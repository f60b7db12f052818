import { cached } from '../ledger/cache.js';
import { foldEntries } from '../ledger/fold.js';
import { pendingSplits } from '../ledger/splits.js';
import { changeOf, isTooOld } from '../market/quotes.js';
import { ZERO, percentOf } from '../money/decimal.js';
import { priceInMinorUnits } from './minor-units.js';

const because = (code, message) => ({ code, message });

const typedPosition = cached((_holding, quantity, avgCost, date) =>
  foldEntries([{ kind: 'balance', date, quantity, avgCost }]),
);

/** A holding has `entries`, or else only a `quantity` and an `avgCost`, which hold for today. */
export const positionOf = (holding, today) =>
  holding.entries
    ? foldEntries(holding.entries, holding.costMethod)
    : typedPosition(holding, holding.quantity, holding.avgCost, today);

/** Why the entries cannot be trusted, or null if they can. */
function faultIn({ impossible: [sale] }, [split]) {
  if (split) {
    const ratio = `${split.newShares}-for-${split.oldShares}`;
    return because('pending-split', `A ${ratio} split is waiting for your answer`);
  }
  return sale ? because('impossible', `The sale on ${sale.date} is of more than was held`) : null;
}

/** What an open position lacks, or null if nothing. */
function gapIn(holding, { quantity, cost }, quote) {
  if (!quantity) return because('no-quantity', 'No quantity entered');
  if (!cost) return because('no-cost', 'No average cost entered');
  if (priceInMinorUnits(holding, quote))
    return because('no-cost', 'The cost may be in pence or cents');
  return quote ? null : because('no-price', 'No price available');
}

/** One that was sold out or cleared still has what it earned, and needs no price. */
function closedFigures({ quantity, realised, income }, currency) {
  if (!quantity && realised?.isZero() && income.isZero()) return {};
  if (!currency) return { leftOut: because('no-price', 'No price available') };
  const own = { value: ZERO, cost: ZERO, gain: ZERO, dayChange: null, realised, income };
  return { own, currency, soldOut: true };
}

function openFigures({ quantity, cost, realised, income }, quote, dayMove, costCurrency) {
  const { currency } = quote;
  const value = quantity.times(quote.price);
  const dayChange = dayMove && quantity.times(dayMove);
  if (costCurrency !== currency) {
    const message = `The cost is in ${costCurrency}, but the price is now in ${currency}`;
    return { own: { value, dayChange }, currency, leftOut: because('currency-changed', message) };
  }
  const gain = value.minus(cost);
  const gainPct = cost.isZero() ? null : percentOf(gain, cost);
  return { own: { value, cost, gain, dayChange, realised, income }, currency, gainPct };
}

function figuresOf(holding, { position, quote, splits, change, inDay }) {
  const isOpen = position.quantity ? !position.quantity.isZero() : position.avgCost !== null;
  if (holding.type === 'index') {
    return isOpen ? { leftOut: because('index', 'An index is in points, not money') } : {};
  }
  const leftOut = faultIn(position, splits) ?? (isOpen ? gapIn(holding, position, quote) : null);
  if (leftOut) return { leftOut };
  const costCurrency = holding.quoteCurrency ?? quote?.currency;
  if (!isOpen) return closedFigures(position, costCurrency);
  return openFigures(position, quote, inDay ? change.amount : null, costCurrency);
}

/**
 * One holding in its own `currency`, as exact decimals: `own` and `gainPct`, or else `leftOut`
 * with the reason. A holding that is only followed has neither.
 */
export function valuePosition(holding, { quote, history, now, today }) {
  const position = positionOf(holding, today);
  const change = quote && changeOf(quote);
  const inDay = Boolean(change) && !isTooOld(quote, now);
  const splits = pendingSplits(position, history, today);
  const known = { holding, quote, history, position, splits, change, inDay };
  return Object.assign(known, figuresOf(holding, known));
}
