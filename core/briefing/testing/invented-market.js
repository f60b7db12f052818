import { DAY_MS, dateOf } from '../../market/history.js';
import { seededRandom } from '../../random.js';

const FIRST_WORDS =
  `Alder Birch Cedar Elm Hazel Juniper Larch Maple Rowan Willow Aspen Cypress Dogwood
  Fir Hickory Linden Oak Poplar Spruce Teak`.split(/\s+/);
const LAST_WORDS = 'Foods Motors Energy Mining Textiles Airways Robotics Health Bank Steel'.split(
  ' ',
);
const HISTORY_DAYS = 400;
const SESSIONS_A_QUARTER = 63;

/** The first 200 are all different. */
export function inventedCompany(at) {
  const first = FIRST_WORDS[at % FIRST_WORDS.length];
  const last = LAST_WORDS[(at + Math.floor(at / FIRST_WORDS.length)) % LAST_WORDS.length];
  const symbol = (first.slice(0, 2) + last.slice(0, 2)).toUpperCase();
  return { symbol, type: 'stock', displayName: `${first} ${last}`, currency: 'USD' };
}

export const weekdaysUntil = (lastDate, days = HISTORY_DAYS) =>
  Array.from({ length: days }, (_, at) => Date.parse(lastDate) - (days - 1 - at) * DAY_MS)
    .filter((time) => new Date(time).getUTCDay() % 6 !== 0)
    .map(dateOf);

/** Mostly within ±2, and now and then several times that. */
const shock = (random) => (random() + random() + random() - 1.5) * (random() < 0.04 ? 7 : 2);

/** A seeded random walk to `lastDate`: `{closes, dividends}`. Walks of one seed share a market. */
export function inventedHistory(symbol, { seed, lastDate, swing }) {
  const random = seededRandom(seed, symbol);
  const market = seededRandom(seed, 'market');
  const own = swing ?? 0.005 + 0.02 * random();
  let level = 20 + 400 * random();
  const closes = weekdaysUntil(lastDate).map((date) => {
    level *= 1.0003 + 0.007 * shock(market) + own * shock(random);
    return [date, Number(level.toFixed(2))];
  });
  const payday = Math.floor(random() * 2 * SESSIONS_A_QUARTER);
  const dividends = closes
    .filter((_, at) => own > 0 && at % SESSIONS_A_QUARTER === payday)
    .map(([date, close]) => [date, Number((close * 0.006).toFixed(2))]);
  return { closes, dividends, splits: [] };
}

/** `size` companies and an index after the close on `date`, as in a records file. */
export function inventedInstruments(size, { date, seed = 0, lastDate = date }) {
  const index = { symbol: '^GSPC', type: 'index', displayName: 'S&P 500', currency: 'USD' };
  return [...Array.from({ length: size }, (_, at) => inventedCompany(at)), index].map((item) => {
    const swing = item === index ? 0 : undefined;
    const history = inventedHistory(item.symbol, { seed, lastDate, swing });
    const [closes, dividends] = [history.closes, history.dividends].map((list) =>
      list.filter(([day]) => day <= date),
    );
    const year = closes.slice(-252).map(([, close]) => close);
    const random = seededRandom(seed, item.symbol, 'accounts');
    const price = year.at(-1);
    return {
      ...item,
      price,
      prevClose: year.at(-2),
      asOf: `${date}T20:00:00Z`,
      marketOpen: false,
      week52High: Math.max(...year),
      week52Low: Math.min(...year),
      ...(item !== index && {
        marketCap: Math.round(price * 1e9 * (0.05 + random())),
        peRatio: 6 + 50 * random(),
      }),
      closes,
      dividends,
      splits: [],
    };
  });
}

/** Instruments and headlines in memory, as the `source` of `requestFor`. */
export function sourceOf(instruments, news = []) {
  const find = ({ symbol }) => instruments.filter((each) => each.symbol === symbol);
  const findAll = (items) => items.flatMap(find);
  return {
    quotes: findAll,
    history: findAll,
    fundamentals: find,
    news: ({ symbol }) => news.filter((each) => each.symbol === symbol),
  };
}
