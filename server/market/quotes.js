import { instrumentKey } from '#core/instruments.js';
import { IMPLAUSIBLE_RATIO, TOO_OLD_MS, isStale, isTooOld, ratioOf } from '#core/market/quotes.js';
import { historyAnswer } from './history.js';
import { withPrevClose } from './validation/clean.js';

const SAME_PRICE = 1.0001;

const isDoubtful = ({ price, prevClose }) =>
  !prevClose || ratioOf(price, prevClose) >= IMPLAUSIBLE_RATIO;

/**
 * History settles a previous close that is missing, as a mutual fund's is, or that is far from the
 * price, as after a crash or a split. Its last close but one stands in if its last is this price.
 */
async function checkedAgainstHistory(feed, quote, now) {
  const { symbol, type, price, prevClose, asOf } = quote;
  const { records } = await historyAnswer(feed, symbol.toUpperCase(), { type, now });
  const [before, last] = (records[0]?.closes.slice(-2) ?? [])
    .filter(([date]) => Math.abs(Date.parse(asOf) - Date.parse(date)) <= TOO_OLD_MS)
    .map(([, close]) => close);
  if (!last || [before, last].some((close) => ratioOf(close, prevClose) < 2)) return quote;
  // A feed may repeat a fund's last price under the next date, which is no unchanged day.
  const isThisPrice = (close) => ratioOf(close, price) < SAME_PRICE;
  return withPrevClose(quote, isThisPrice(last) && !isThisPrice(before) ? before : null);
}

export async function quotesAnswer(feed, key, { type, now, sample }) {
  const { records, stale, failure } = await feed.first('quotes', key, { type });
  const unique = new Map(records.map((quote) => [instrumentKey(quote), quote]));
  const present = async (quote) => ({
    ...(isDoubtful(quote) ? await checkedAgainstHistory(feed, quote, now()) : quote),
    marketOpen: isTooOld(quote, now()) ? false : quote.marketOpen,
    stale: stale || isStale(quote, { now: now() }),
    ...(sample && { sample }),
  });
  return { records: await Promise.all([...unique.values()].map(present)), failure };
}
