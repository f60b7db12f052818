import { IMPLAUSIBLE_RATIO, hasPrice } from '../market/quotes.js';
import { asText, decimal } from '../money/decimal.js';
import { formatPrice } from '../money/format.js';

const QUOTED_IN_HUNDREDTHS = ['GBP', 'ZAR', 'ILS'];

/** The cost in pounds, rand or shekels, if it looks typed in pence, cents or agorot. */
export function majorUnitCost(cost, quote) {
  if (cost == null || !hasPrice(quote) || quote.type !== 'stock') return null;
  if (!QUOTED_IN_HUNDREDTHS.includes(quote.currency)) return null;
  const likely = decimal(cost).compare(decimal(quote.price).times(IMPLAUSIBLE_RATIO)) >= 0;
  return likely ? asText(decimal(cost).times('0.01')) : null;
}

export function minorUnitHint(cost, quote, { locale } = {}) {
  const major = majorUnitCost(cost, quote);
  return major && `Did you mean ${formatPrice(major, quote, { locale })}?`;
}

/**
 * A holding has no `quoteCurrency` until its position is saved beside a price, so nothing has
 * questioned its costs. Gives the first that looks like pence, as `{entry, field, major}`.
 */
export function priceInMinorUnits({ quoteCurrency, entries = [] }, quote) {
  if (quoteCurrency !== null) return undefined;
  return entries
    .map((entry) => {
      const field = entry.kind === 'balance' ? 'avgCost' : 'price';
      return { entry, field, major: majorUnitCost(entry[field], quote) };
    })
    .find(({ major }) => major);
}
