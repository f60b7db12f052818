const DAY = 86_400_000;

export const isoDate = (time) => new Date(time).toISOString().slice(0, 10);

/** The day's change in percent, or NaN when the quote has none that may be said. */
export function changeIn({ price, prevClose, asOf }, now) {
  const usable = price / prevClose < 20 && price / prevClose > 1 / 20;
  return usable && now - Date.parse(asOf) <= 5 * DAY ? (price / prevClose - 1) * 100 : NaN;
}

/** 1, -1, or 0 for a change that rounds to nothing. */
export const directionOf = (quote, now) => Math.sign(Number(changeIn(quote, now).toFixed(2)));

export function periodStart(period, now) {
  const today = new Date(now);
  const [year, month, day] = [today.getFullYear(), today.getMonth() + 1, today.getDate()];
  const dates = {
    week: [year, month - 1, day - 7],
    month: [year, month - 2, day],
    ytd: [year, 0, 0],
    year: [year - 1, month - 1, day],
  };
  return isoDate(Date.UTC(...dates[period]));
}

/** Every session as `{date, close, move}`, newest first, starting with the quote's own. */
export function sessionsOf(quote, { histories }) {
  const today = quote.asOf.slice(0, 10);
  const { closes = [] } = histories.find(({ symbol }) => symbol === quote.symbol) ?? {};
  const earlier = closes
    .filter(([date]) => date < today)
    .map(([date, close], at) => ({ date, close, move: (close / closes[at - 1]?.[1] - 1) * 100 }));
  const move = (quote.price / quote.prevClose - 1) * 100;
  return [...earlier, { date: today, close: Number(quote.price), move }].reverse();
}

export const changeSince = (start, [latest, ...earlier]) =>
  (latest.close / earlier.find(({ date }) => date <= start)?.close - 1) * 100;

export const usualMove = (sessions) =>
  sessions.slice(1, 61).reduce((sum, { move }) => sum + Math.abs(move), 0) / 60;
