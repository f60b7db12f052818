import { addDays, earliest, localDate } from '../ledger/dates.js';
import { isTrade } from '../ledger/entries.js';
import { restatePrice, timelineOf } from '../ledger/timeline.js';
import { closeOn } from '../market/history.js';
import { asText, decimal, percentOf } from '../money/decimal.js';
import { sortedBy } from '../sorting.js';
import { datesFrom, pricesOf, valueOn } from './closes.js';
import { dailyFigures } from './daily.js';
import { valueHoldings } from './holdings.js';
import { periodStarts } from './periods.js';
import { positionOf } from './position.js';
import { returnsOf } from './returns.js';

export const RANGES = ['week', 'month', 'ytd', 'year', 'all'];

const ownPrices = ({ quote, history }, today) =>
  pricesOf({ quote, history, currency: (quote ?? history)?.currency }, today);

const changeBetween = (first, last) => {
  const change = first && last ? decimal(last).minus(first) : null;
  return { change: asText(change), pct: change && asText(percentOf(change, first)) };
};

/** Adds the move of `index`, which is `{quote, history}`, since the first point. */
function comparedWith(index, series, today) {
  const prices = index && series.points.length > 0 ? ownPrices(index, today) : [];
  const first = prices.length > 1 && valueOn(prices, series.from);
  if (!first) return { ...series, indexPct: null };
  const points = series.points.map((point, place) => {
    const level = place === 0 ? first : valueOn(prices, point.date);
    return { ...point, indexPct: level ? 100 * (level / first - 1) : null };
  });
  return { ...series, points, indexPct: changeBetween(first, prices.at(-1)[1]).pct };
}

/** The purchases and sales after `from`. `chartPrice` is the price in today's shares. */
function tradesSince(from, { holding: { symbol, type }, position, history }) {
  if (position.impossible.length > 0) return [];
  return timelineOf(position, history)
    .changes.filter(({ entry }) => isTrade(entry) && entry.date > from)
    .map(({ entry: { id, kind, date, quantity, price }, splits }) => {
      const chartPrice =
        price == null ? null : Number(splits.length > 0 ? restatePrice(price, splits) : price);
      return { id, kind, date, quantity, price, chartPrice, symbol, type };
    });
}

/** What is held now is taken as held for as long as there are closes. */
function firstDateOf({ position, history }, today) {
  const { opening, changes } = timelineOf(position, history);
  const first = (opening ?? changes[0]?.entry)?.date ?? today;
  const eve = addDays(earliest([first, today]), -1);
  return opening ? earliest([history?.closes[0]?.[0] ?? eve, eve]) : eve;
}

/**
 * A portfolio's value over a range, for the positions in its total. `market` is what
 * `valuePortfolio` takes, and `period` is the one that it gives for that range.
 *
 * Gives `{from, points: [{date, value, pct, indexPct}], period, indexPct, trades, missing}`. The
 * points hold floats, and start where every position has a price and a rate: `missing` names
 * those that cut them short.
 */
export function valueSeries(market, { range, index }) {
  const today = localDate(market.now);
  const counted = valueHoldings(market).filter(({ shown }) => shown);
  const firstDates = () => counted.map((valued) => firstDateOf(valued, today));
  const dates = datesFrom(
    periodStarts(market.now)[range] ?? earliest([today, ...firstDates()]),
    today,
  );
  const { value, growth, since, unknownOn } = returnsOf(counted, dates, dailyFigures);

  const start = dates.map((_, day) => Number.isNaN(value[day])).lastIndexOf(true) + 1;
  const points = [];
  for (let day = start, grown = 1; day < dates.length && counted.length > 0; day += 1) {
    if (day > start) grown *= growth[day];
    const isEnd = day === start || day === dates.length - 1;
    // A day on which every market was shut adds nothing to the line.
    if (!isEnd && value[day] === value[day - 1] && value[day] !== 0) continue;
    const pct = Number.isNaN(grown) ? null : 100 * (grown - 1);
    points.push({ date: dates[day], value: value[day], pct });
  }

  const from = dates[start];
  const trades = counted.flatMap((valued) => tradesSince(from, valued));
  const missing = start === 0 ? [] : unknownOn(start - 1);
  const series = {
    from,
    points,
    period: since(range === 'all' ? start : 0),
    trades: sortedBy(trades, ({ date }) => Date.parse(date)),
    missing: missing.map(({ holding: { symbol, type } }) => ({ symbol, type })),
  };
  return comparedWith(index, series, today);
}

/**
 * One holding's price over a range, in its own currency:
 * `{from, points: [{date, value, pct, indexPct}], change, pct, indexPct, trades}`.
 * `change` and `pct` are null if the closes do not reach back to the start of the range.
 */
export function priceSeries({ holding, quote, history, now }, { range, index }) {
  const today = localDate(now);
  const prices = ownPrices({ quote, history }, today);
  const start = periodStarts(now)[range] ?? prices[0]?.[0] ?? today;
  const opening = closeOn(prices, start);
  const shown = prices.slice(opening ? prices.indexOf(opening) : 0);
  const from = opening ? start : (shown[0]?.[0] ?? start);
  const series = {
    from,
    points: shown.map(([date, price]) => ({
      date,
      value: Number(price),
      pct: 100 * (price / shown[0][1] - 1),
    })),
    ...changeBetween(shown.length > 1 && valueOn(prices, start), shown.at(-1)?.[1]),
    trades: tradesSince(from, { holding, position: positionOf(holding, today), history }),
  };
  return comparedWith(index, series, today);
}
