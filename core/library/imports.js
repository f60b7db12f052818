import { instrumentKey } from '../instruments.js';
import { localDate } from '../ledger/dates.js';
import { ENTRY_FIGURES, checkEntry } from '../ledger/entries.js';
import { Refusal } from '../refusal.js';
import { appendEntries, derivedId } from './append.js';
import { addBalance, changedFigures } from './entries.js';
import { addHolding, setSayAs } from './holdings.js';
import { setCostMethod } from './portfolios.js';
import { findHolding, groupHoldings } from './views.js';

/** Leaves out the fee, which a listener who typed the trade may not have. */
function contentOf(entry) {
  const figures = Object.keys(ENTRY_FIGURES[entry.kind]).filter((name) => name !== 'fee');
  return [entry.kind, entry.date, ...figures.map((name) => entry[name])].join(' ');
}

/** Gives, for each entry in turn, its content and how many like it came before. */
function numbering() {
  const counts = new Map();
  return (content) => {
    counts.set(content, (counts.get(content) ?? 0) + 1);
    return `${content} ${counts.get(content)}`;
  };
}

/** The file's entries that the holding lacks: by id, or else by what they say. */
function freshEntries(holding, given, today) {
  const numberKey = numbering();
  const entries = given.map((raw) => {
    const entry = checkEntry(raw, today);
    const id = derivedId(holding, numberKey(raw.importKey ?? contentOf(entry)));
    return { ...entry, id, inLaterBalance: true };
  });
  const notIn = (others) => {
    const ids = new Set(others.map(({ id }) => id));
    return ({ id }) => !ids.has(id);
  };
  const known = new Set(holding.entries.filter(notIn(entries)).map(contentOf).map(numbering()));
  const numberContent = numbering();
  return entries
    .filter(notIn(holding.entries))
    .filter((entry) => !known.has(numberContent(contentOf(entry))));
}

function checkCurrency({ symbol, quoteCurrency }, item) {
  if (!quoteCurrency || !item.quoteCurrency || quoteCurrency === item.quoteCurrency) return;
  const message = `${symbol} is kept in ${quoteCurrency}, but the file has it in ${item.quoteCurrency}.`;
  throw new Refusal('currency_differs', message);
}

function addInstrument(library, portfolioId, { quantity, avgCost, ...item }, context) {
  const id = context.newId();
  const added = addHolding(library, portfolioId, item, { ...context, newId: () => id });
  return item.sayAs ? setSayAs(added, id, item.sayAs, context) : added;
}

/**
 * Adds a file's holdings and entries, all or nothing. An item is an instrument, once, with either
 * or both of:
 *
 * - `entries`, dated and in the order in which they apply. An entry's id derives from its
 *   `importKey`, or else from its content, so no file or device counts it twice.
 * - `quantity` and `avgCost`, which make today's balance. One that is missing stays as it was.
 *
 * A new holding takes its item's `sayAs`, and an empty portfolio the items' `costMethod`.
 */
export function importHoldings(library, portfolioId, items, context) {
  const idIn = (from, item) => groupHoldings(from, portfolioId).get(instrumentKey(item))?.[0].id;
  const holdingIn = (from, item) => findHolding(from, idIn(from, item));

  const costMethod = groupHoldings(library, portfolioId).size === 0 && items[0]?.costMethod;
  const withHoldings = items.reduce(
    (current, item) =>
      idIn(library, item) ? current : addInstrument(current, portfolioId, item, context),
    costMethod ? setCostMethod(library, portfolioId, costMethod, context) : library,
  );
  const additions = items.map((item) => {
    const holding = holdingIn(withHoldings, item);
    checkCurrency(holding, item);
    const entries = freshEntries(holding, item.entries ?? [], localDate(context.now));
    return { holdingId: holding.id, entries };
  });
  return items.reduce(
    (current, item) => {
      const holding = holdingIn(current, item);
      const figures = changedFigures(item, holding, ['0', undefined]);
      return Object.keys(figures).length > 0
        ? addBalance(current, holding, figures, context)
        : current;
    },
    appendEntries(withHoldings, additions, context.now),
  );
}
