import { linesOf } from '#core/holdings-file/questions/faults.js';
import { asText } from '#core/money/decimal.js';
import { sortedBy } from '#core/sorting.js';

const positionOf = ({ holding, quote, changePct, quantity, avgCost, own, gainPct }) => ({
  symbol: holding.symbol,
  currency: own?.currency ?? quote?.currency ?? null,
  price: quote && asText(quote.price),
  changePct,
  quantity,
  avgCost,
  value: own?.value ?? null,
  gain: own?.gain ?? null,
  gainPct,
  realised: own?.realised ?? null,
  income: own?.income ?? null,
});

const periodOf = ([name, period]) => [name, period && { gain: period.gain, pct: period.pct }];

/** The figures of `brief --json`. A position's amounts are in its own currency. */
export const jsonReport = ({ rows, total }) => ({
  positions: rows.map(positionOf),
  total: {
    currency: total.currency,
    value: total.value,
    gain: total.gain,
    dayChange: total.dayChange,
    realised: total.realised,
    income: total.income,
    currencyGain: total.currencyGain,
    leftOut: total.leftOut.map(({ symbol }) => symbol),
    periods: Object.fromEntries(Object.entries(total.periods).map(periodOf)),
  },
});

const warningOf = (fault) =>
  [`${linesOf(fault)}: ${fault.reason}.`, fault.outcome, fault.fix].filter(Boolean).join(' ');

/** Whatever in a file was not used or is in doubt, each with its line and any fix. */
export function warningsOf({ items, leftOut, skipped, questions }) {
  const faults = leftOut.flatMap(({ label, faults }) =>
    faults.map((fault) => ({ ...fault, outcome: `${label} is left out.` })),
  );
  const notices = items.flatMap(({ line, label, quote, notices }) =>
    (quote ? notices : [`No price was found for ${label}`]).map((reason) => ({ line, reason })),
  );
  const doubts = questions.filter(({ reason }) => !faults.some((it) => it.reason === reason));
  return sortedBy([...faults, ...skipped, ...notices, ...doubts], ({ line }) => line).map(
    warningOf,
  );
}
