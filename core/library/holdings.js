import { sayAsSchema } from '../cohosts.js';
import { instrumentKey, symbolSchema, typeSchema } from '../instruments.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { parseOrRefuse } from '../validate.js';
import { addBalance, changedFigures } from './entries.js';
import { setFields } from './fields.js';
import { nextStamp, withRecords } from './records.js';
import { tombstoneOf } from './tombstones.js';
import { findHolding, findPortfolio, groupHoldings, twinsOf } from './views.js';

function checkInstrument({ type, symbol }) {
  const checked = symbolSchema.safeParse(symbol);
  if (!checked.success || !typeSchema.safeParse(type).success) {
    throw new Refusal('bad_symbol', `"${symbol}" is not a stock, crypto, forex or index symbol.`);
  }
  return { type, symbol: checked.data };
}

export const duplicate = () => new Refusal('duplicate_holding', 'Already in this portfolio');

/**
 * The type of an `unlisted` item, which no search found, is a guess: its symbol alone decides.
 * A merge may leave a portfolio over its limit. All of that is kept; only additions are refused.
 */
export function assertCanAdd(library, portfolioId, item) {
  findPortfolio(library, portfolioId);
  const groups = groupHoldings(library, portfolioId);
  const sameSymbol = ([{ symbol }]) => symbol.toUpperCase() === item.symbol.toUpperCase();
  if (groups.has(instrumentKey(item)) || (item.unlisted && [...groups.values()].some(sameSymbol))) {
    throw duplicate();
  }
  if (groups.size >= LIMITS.holdings) {
    const message = `A portfolio holds at most ${LIMITS.holdings} items. Remove one first.`;
    throw new Refusal('too_many_holdings', message);
  }
}

/**
 * What typing a quantity and an average cost makes: a balance of the figures that differ from
 * those that the form had `shown`, so that the other one keeps what arrived meanwhile.
 * `quoteCurrency` says which currency the cost is in, for an instrument that has changed its own.
 */
export function setPosition(library, id, { quoteCurrency, shown, ...typed }, context) {
  const holding = findHolding(library, id);
  const figures = changedFigures(typed, shown ?? holding, [null, undefined]);
  const changed = Object.keys(figures).length > 0 || holding.conflict;
  const saved = changed ? addBalance(library, holding, figures, context) : library;
  return quoteCurrency
    ? setFields(saved, 'holdings', holding.id, { quoteCurrency }, context.now)
    : saved;
}

export function addHolding(library, portfolioId, item, context) {
  const { now, newId } = context;
  const instrument = checkInstrument(item);
  assertCanAdd(library, portfolioId, { ...instrument, unlisted: item.unlisted });
  // Holdings are ordered by addedAt, so each comes after the last, even within a millisecond.
  const last = [...groupHoldings(library, portfolioId).values()].at(-1)?.[0];
  const holding = {
    id: newId(),
    portfolioId,
    ...instrument,
    displayName: item.displayName || instrument.symbol,
    quoteCurrency: item.quoteCurrency ?? null,
    addedAt: nextStamp(last && { updatedAt: last.addedAt }, now),
    updatedAt: nextStamp(null, now),
    deleted: false,
  };
  const { quantity, avgCost } = item;
  const added = withRecords(library, 'holdings', [holding]);
  return setPosition(added, holding.id, { quantity, avgCost }, context);
}

/** All or nothing. */
export const addHoldings = (library, portfolioId, items, context) =>
  items.reduce((current, item) => addHolding(current, portfolioId, item, context), library);

const changeTwins = (library, id, changes, now) =>
  twinsOf(library, id).reduce(
    (current, twin) => setFields(current, 'holdings', twin.id, changes, now),
    library,
  );

/** How the cohosts say the holding's name. Blank text goes back to their own way. */
export const setSayAs = (library, id, text, { now }) =>
  changeTwins(library, id, { sayAs: text?.trim() ? parseOrRefuse(sayAsSchema, text) : null }, now);

/** Takes the type and name from a quote. If that instrument is held already, the two are twins. */
export function correctHolding(library, id, quote, { now }) {
  const { symbol, quoteCurrency } = findHolding(library, id);
  const changes = {
    type: checkInstrument({ type: quote.type, symbol }).type,
    displayName: quote.displayName || undefined,
    quoteCurrency: quoteCurrency ?? quote.currency,
  };
  return changeTwins(library, id, changes, now);
}

export const deleteHolding = (library, id, { now }) =>
  withRecords(
    library,
    'holdings',
    twinsOf(library, id).map((twin) => tombstoneOf(library, twin.id, now)),
  );
