export const DAY_MS = 86_400_000;

/** History is loaded and cached by these spans, in days: just over 1, 5 and 25 years. */
export const SPANS = [380, 1840, 9150];

export const dateOf = (time) => new Date(time).toISOString().slice(0, 10);

export const daysBefore = (time, days) => dateOf(time - days * DAY_MS);

/** The shortest span that reaches back to the date `from`, or else the longest. */
export const spanOf = (from, now) =>
  SPANS.find((days) => !from || daysBefore(now, days) <= from) ?? SPANS.at(-1);

function lastIndexOn(closes, date) {
  let [low, high] = [0, closes.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (closes[middle][0] <= date) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The last `[date, close]` on or before `date`, or undefined. */
export const closeOn = (closes, date) => closes[lastIndexOn(closes, date)];

/** A history of prices or rates, from its last close on or before the date `from`. */
export function since(history, from) {
  const { closes, splits, dividends } = history;
  const later = (events) => events.filter(([date]) => date >= from);
  return {
    ...history,
    closes: closes.slice(Math.max(0, lastIndexOn(closes, from))),
    ...(splits && { splits: later(splits), dividends: later(dividends) }),
  };
}
