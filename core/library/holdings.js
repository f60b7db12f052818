import { instrumentKey, symbolSchema, typeSchema } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { checkAmount } from '../money/parse.js';
import { Refusal } from '../refusal.js';
import { findPortfolio } from './portfolios.js';
import { nextStamp, revised, withRecords } from './records.js';
import { groupHoldings } from './views.js';

const DECIMAL = /^(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;

function checkField(amount, label) {
  if (amount == null || amount === '') return null;
  if (!DECIMAL.test(amount) || Number(amount) === 0) {
    throw new Refusal('bad_position', `${label} must be a number greater than 0.`);
  }
  return checkAmount(amount);
}

const checkPosition = ({ quantity, avgCost }) => ({
  quantity: checkField(quantity, 'Quantity'),
  avgCost: checkField(avgCost, 'Average cost'),
});

function checkInstrument({ type, symbol }) {
  const checked = symbolSchema.safeParse(symbol);
  if (!checked.success || !typeSchema.safeParse(type).success) {
    throw new Refusal('bad_symbol', `"${symbol}" is not a stock, crypto, forex or index symbol.`);
  }
  return { type, symbol: checked.data };
}

const duplicate = () => new Refusal('duplicate_holding', 'Already in this portfolio');

/** A merge may leave a portfolio over its limit. All of that is kept; only additions are refused. */
export function assertCanAdd(library, portfolioId, instrument) {
  findPortfolio(library, portfolioId);
  const groups = groupHoldings(library, portfolioId);
  if (groups.has(instrumentKey(instrument))) throw duplicate();
  if (groups.size >= LIMITS.holdings) {
    const message = `A portfolio holds at most ${LIMITS.holdings} items. Remove one first.`;
    throw new Refusal('too_many_holdings', message);
  }
}

export function addHolding(library, portfolioId, item, { now, newId }) {
  const instrument = checkInstrument(item);
  assertCanAdd(library, portfolioId, instrument);
  // Rows are ordered by addedAt, so each addition comes after the last, even within a millisecond.
  const last = [...groupHoldings(library, portfolioId).values()].at(-1)?.[0];
  const holding = {
    id: newId(),
    portfolioId,
    ...instrument,
    displayName: item.displayName || instrument.symbol,
    quoteCurrency: item.quoteCurrency ?? null,
    ...checkPosition(item),
    addedAt: nextStamp(last && { updatedAt: last.addedAt }, now),
    updatedAt: nextStamp(null, now),
    deleted: false,
  };
  return withRecords(library, 'holdings', [holding]);
}

/** All or nothing. An item marked `replace` sets the position of a symbol that is already held. */
export const addHoldings = (library, portfolioId, items, context) =>
  items.reduce((current, item) => {
    const held = item.replace && groupHoldings(current, portfolioId).get(instrumentKey(item));
    return held
      ? setPosition(current, held[0].id, item, context)
      : addHolding(current, portfolioId, item, context);
  }, library);

/** The holding and its twins: an edit or a delete covers them all. */
export function twinsOf(library, id) {
  const holding = library.holdings[id];
  const twins = holding && groupHoldings(library, holding.portfolioId).get(instrumentKey(holding));
  if (!twins) throw new Refusal('holding_gone', 'This item has been removed.');
  return twins;
}

const changeTwins = (library, id, changes, now) =>
  withRecords(
    library,
    'holdings',
    twinsOf(library, id).map((twin) => revised(twin, changes, now)),
  );

/** `quoteCurrency` says which currency the cost is in, for an instrument that has changed its own. */
export const setPosition = (library, id, { quoteCurrency, ...position }, { now }) =>
  changeTwins(
    library,
    id,
    { ...checkPosition(position), ...(quoteCurrency && { quoteCurrency }) },
    now,
  );

export const deleteHolding = (library, id, { now }) =>
  changeTwins(library, id, { deleted: true }, now);

/** Undoes a delete, given `twinsOf` from before it. A tombstone is final, so the ids are new. */
export function restoreHolding(library, twins, { newId }) {
  const [{ portfolioId }] = twins;
  if (groupHoldings(library, portfolioId).has(instrumentKey(twins[0]))) throw duplicate();
  const copies = twins.map((twin) => ({ ...twin, id: newId() }));
  return withRecords(library, 'holdings', copies);
}
