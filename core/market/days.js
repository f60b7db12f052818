const DAY_MS = 86_400_000;
// No time zone changes its date within a quarter of an hour.
const SLOT_MS = 15 * 60_000;
const WEEK_DAYS = 7;
const inUtc = (options) => new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });

/** Gives `nameOf(quote)`: its trading day as "today", "Friday" or "January 10, 2025". */
export function tradingDays({ now, timeZone = 'UTC' }) {
  const local = new Intl.DateTimeFormat('en-US', { timeZone });
  const weekday = inUtc({ weekday: 'long' });
  const fullDate = inUtc({ year: 'numeric', month: 'long', day: 'numeric' });
  const known = new Map();
  const localDay = (time) => {
    const slot = Math.floor(time / SLOT_MS);
    if (!known.has(slot)) {
      const [month, day, year] = local.format(time).split('/').map(Number);
      known.set(slot, Date.UTC(year, month - 1, day) / DAY_MS);
    }
    return known.get(slot);
  };
  const today = localDay(now);

  return (quote) => {
    const time = Date.parse(quote.asOf);
    // Exchanges close within their own date in UTC, so New York's Friday stays Friday in Sydney.
    const day = quote.marketOpen === false ? Math.floor(time / DAY_MS) : localDay(time);
    if (day >= today && localDay(time) === today) return 'today';
    return (day <= today && today - day < WEEK_DAYS ? weekday : fullDate).format(day * DAY_MS);
  };
}
