import { DAY_MS, dateOf, daysBefore, since, spanOf } from '#core/market/history.js';
import { MARGIN_DAYS } from './cached-feed.js';

const PARTS = ['closes', 'splits', 'dividends'];

/** A year unless `from` is given. A client whose clock is a little behind gets the same span. */
export const periodOf = (from, now) => ({
  from: from ?? daysBefore(now, 366),
  span: spanOf(from, now - (MARGIN_DAYS / 4) * DAY_MS),
});

/** A feed may give closes, splits and dividends from three endpoints. The first of each is used. */
export function joinParts(records) {
  const [{ symbol, type, currency }] = records;
  const firstOf = (part) => records.find((at) => at[part].length > 0)?.[part] ?? [];
  return { symbol, type, currency, ...Object.fromEntries(PARTS.map((at) => [at, firstOf(at)])) };
}

/** Some feeds list splits and dividends that are still to come. */
function withoutAnnounced(history, now) {
  const isPast = ([date]) => date <= dateOf(now) || date <= history.closes.at(-1)?.[0];
  return {
    ...history,
    splits: history.splits.filter(isPast),
    dividends: history.dividends.filter(isPast),
  };
}

export async function historyAnswer(feed, key, { type, now, ...asked }) {
  const { from, span } = periodOf(asked.from, now);
  const { records, failure } = await feed.all('history', key, { type, span });
  const filled = records.filter((record) => PARTS.some((part) => record[part].length > 0));
  const types = [...new Set(filled.map((record) => record.type))];
  const joined = types.map((one) => joinParts(filled.filter((record) => record.type === one)));
  return { records: joined.map((history) => since(withoutAnnounced(history, now), from)), failure };
}
