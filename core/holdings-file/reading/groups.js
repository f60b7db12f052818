import { LIMITS } from '../../limits.js';
import { Refusal } from '../../refusal.js';

/** A history also names what has since been sold. */
const MOST_IN_A_HISTORY = 200;

export function checkHoldingCount(count) {
  if (count <= LIMITS.holdings) return;
  const reason = `The file has more than ${LIMITS.holdings} holdings, the most for a portfolio.`;
  throw new Refusal('too_many_holdings', reason);
}

function checkCount(groups, { shape }) {
  const readable = groups.filter(({ faults }) => faults.length === 0);
  if (shape !== 'trades') checkHoldingCount(new Set(readable.map(({ label }) => label)).size);
  if (groups.length > MOST_IN_A_HISTORY) {
    const reason = `The file is over the limit of ${MOST_IN_A_HISTORY} different instruments.`;
    throw new Refusal('too_many_holdings', reason);
  }
}

const labelOf = ({ symbol, isin, name }) => symbol ?? isin ?? name;

const completed = (own, other = own) => ({
  symbol: own.symbol,
  isin: own.isin ?? other.isin,
  name: own.name ?? other.name,
  exchange: own.exchange ?? other.exchange,
  type: own.type ?? other.type,
});

/** What a row leaves blank is taken from the first row for its symbol that says it. */
function instrumentsOf(found) {
  // A payment's description is seldom the instrument's name.
  const written = found.map(({ instrument, activity }) =>
    activity?.payment && instrument.symbol ? { ...instrument, name: null } : instrument,
  );
  const known = new Map();
  for (const it of written) known.set(labelOf(it), completed(known.get(labelOf(it)) ?? it, it));
  return written.map((it) => completed(it, known.get(labelOf(it))));
}

/**
 * A group is the rows that surely mean one instrument:
 * `{key, label, line, symbol, isin, name, exchange, type, settings, activities, faults}`.
 * Two that turn out to mean the same are joined once they are matched.
 */
export function groupByInstrument(found, layout) {
  const instruments = instrumentsOf(found);
  const groups = new Map();
  for (const [index, { line, activity, fault, settings }] of found.entries()) {
    const instrument = instruments[index];
    const { type, isin, exchange, name } = instrument;
    const label = labelOf(instrument);
    // In a history, the name and the currency change with the kind of row.
    const details = layout.shape === 'trades' ? [] : [name, settings.currency];
    const key = [label, type, isin, exchange, ...details].join('|');
    if (!groups.has(key)) {
      groups.set(key, { key, label, line, ...instrument, settings, activities: [], faults: [] });
    }
    if (fault) groups.get(key).faults.push(fault);
    else groups.get(key).activities.push(activity);
  }
  checkCount([...groups.values()], layout);
  return [...groups.values()];
}
