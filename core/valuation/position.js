import { changeOf, hasPrice, isTooOld } from '../market/quotes.js';
import { decimal, isPositive, percentOf } from '../money/decimal.js';

const because = (code, message) => ({ code, message });

/** Why a position cannot be valued, or null if it can. */
function obstacleTo({ type, quantity, avgCost }, quote) {
  if (type === 'index') return because('index', 'An index is in points, not money');
  if (!isPositive(quantity)) return because('no-quantity', 'No quantity entered');
  if (!isPositive(avgCost)) return because('no-cost', 'No average cost entered');
  return hasPrice(quote) ? null : because('no-price', 'No price available');
}

/**
 * One holding in its quote's own currency, as exact decimals. With either position field
 * missing, there is only the price.
 */
export function valuePosition(holding, quote, now) {
  const change = quote && changeOf(quote);
  const inDay = Boolean(change) && !isTooOld(quote, now);
  const priceOnly = { change, inDay, own: null, gainPct: null, leftOut: null };
  if (holding.quantity == null && holding.avgCost == null) return priceOnly;
  const obstacle = obstacleTo(holding, quote);
  if (obstacle) return { ...priceOnly, leftOut: obstacle };

  const quantity = decimal(holding.quantity);
  const price = decimal(quote.price);
  const value = quantity.times(price);
  const dayChange = inDay ? quantity.times(change.amount) : null;
  const costCurrency = holding.quoteCurrency ?? quote.currency;
  if (costCurrency !== quote.currency) {
    const message = `The cost is in ${costCurrency}, but the price is now in ${quote.currency}`;
    const own = { value, cost: null, gain: null, dayChange };
    return { ...priceOnly, own, leftOut: because('currency-changed', message) };
  }

  const avgCost = decimal(holding.avgCost);
  const cost = quantity.times(avgCost);
  const own = { value, cost, gain: value.minus(cost), dayChange };
  return { change, inDay, own, gainPct: percentOf(price.minus(avgCost), avgCost), leftOut: null };
}
