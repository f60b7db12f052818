import { compareBy } from '#core/library/records.js';

const MARK_SPACING = 14;

/** The lowest and the highest of some lines' values, each with its place along them from 0 to 1. */
export function extremesOf(lines) {
  let [low, high] = [{ value: Infinity }, { value: -Infinity }];
  for (const values of lines) {
    values.forEach((value, index) => {
      if (value === null) return;
      const place = index / (values.length - 1);
      if (value < low.value) low = { value, place };
      if (value > high.value) high = { value, place };
    });
  }
  return { low, high };
}

/** Points are evenly spaced, so days without trading take no room. A flat line lies mid-height. */
export function scalesOf(lines, { width, height, inset }) {
  const { low, high } = extremesOf(lines);
  const span = high.value - low.value;
  const share = (value) => (span > 0 ? Math.min(1, Math.max(0, (value - low.value) / span)) : 0.5);
  return {
    x: (index) => inset + (index / (lines[0].length - 1)) * (width - 2 * inset),
    y: (value) => inset + (1 - share(value)) * (height - 2 * inset),
  };
}

export function pathOf(values, { x, y }) {
  const corners = values.flatMap((value, index) =>
    value === null ? [] : `${x(index).toFixed(1)} ${y(value).toFixed(1)}`,
  );
  return `M${corners.join('L')}`;
}

/** For each point, the trades made since the point before it. */
export function tradesByPoint({ points, trades }) {
  const groups = points.map(() => []);
  let index = 0;
  for (const trade of [...trades].sort(compareBy('date'))) {
    while (index < points.length - 1 && points[index].date < trade.date) index += 1;
    groups[index].push(trade);
  }
  return groups;
}

/** The trades to mark, each with its point's `index`. Marks of a kind that would touch become one. */
export function marksOf(groups, x) {
  const lastX = { buy: -Infinity, sell: -Infinity };
  return groups.flatMap((trades, index) =>
    trades.flatMap((trade) => {
      if (x(index) - lastX[trade.kind] < MARK_SPACING) return [];
      lastX[trade.kind] = x(index);
      return { ...trade, index };
    }),
  );
}
