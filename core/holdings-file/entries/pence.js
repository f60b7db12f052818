import { formatPrice } from '../../money/format.js';
import { majorUnitCost } from '../../valuation/minor-units.js';

// In a file that has pence elsewhere, a cost need not be so far above the price to be doubted.
const WARIER = 7;

const isOpen = (price, quote) =>
  !price.currency || (price.currency === quote.currency && !price.stated);

/** The first price that may be in pence, cents or agorot, as `{activity, price}`. */
export function doubtfulPrice(activities, quote, factor = 1) {
  const hasMinorUnit = quote && majorUnitCost(quote.price * 100, quote);
  if (!hasMinorUnit) return null;
  for (const activity of activities) {
    const price = activity.prices.find((it) => isOpen(it, quote));
    if (!price || price.amount.isZero()) continue;
    const byCost = Boolean(majorUnitCost(price.amount.times(factor), quote));
    const byFile = price.inUnitOfPriceNow !== false && majorUnitCost(activity.priceNow, quote);
    if (byCost || byFile) return { activity, price, isSure: byCost && byFile };
  }
  return null;
}

function askUnit({ activity, price }, id, { quote, ask, locale }) {
  const [written, major] = [price.amount, price.amount.times('0.01')].map((amount) =>
    formatPrice(amount.toString(), quote, { locale }),
  );
  const priceNow = `${quote.symbol} is at ${formatPrice(quote.price, quote, { locale })}`;
  const reason = `${priceNow}, so a cost of ${price.amount} may mean ${major}`;
  return ask({
    id,
    line: activity.line,
    title: `Did you mean ${major}?`,
    detail: `${reason}.`,
    reason,
    fix: `Write it as ${major} or ${written}.`,
    choices: [
      { value: 'minor', label: `Yes, ${major}`, detail: 'And the same for other costs like it' },
      { value: 'major', label: `No, ${written}` },
    ],
    otherwise: price.currency ? 'major' : undefined,
  });
}

/** London prices are often written in pence with nothing to say so. */
export function inMajorUnits(activities, context) {
  const { quote, hasPence } = context;
  const plain = doubtfulPrice(activities, quote);
  const doubt = hasPence && doubtfulPrice(activities, quote, WARIER);
  if (!doubt) return activities;
  const id = plain ? 'pence' : `pence:${quote.symbol}`;
  if (!doubt.isSure && askUnit(plain ?? doubt, id, context) === 'major') return activities;
  const scaled = (price) =>
    isOpen(price, quote) ? { ...price, amount: price.amount.times('0.01') } : price;
  return activities.map((activity) => ({ ...activity, prices: activity.prices.map(scaled) }));
}
