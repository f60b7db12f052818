import { instrumentKey } from '../instruments.js';
import { cached } from '../ledger/cache.js';
import { isBalance } from '../ledger/entries.js';
import { foldEntries } from '../ledger/fold.js';
import { arrangeEntries } from '../ledger/order.js';
import { withoutRepeats } from '../ledger/repeats.js';
import { asText } from '../money/decimal.js';
import { Refusal } from '../refusal.js';
import { entryGroupsOf, removedBalancesOf } from './entry-index.js';
import { withFields } from './fields.js';
import { compareBy, isBare } from './records.js';
import { occupiedPortfolioIds, shownHoldings } from './tombstones.js';

const recovered = (tombstone) => ({
  name: 'Recovered portfolio',
  sharedFromCode: null,
  createdAt: tombstone.updatedAt,
  ...tombstone,
});

/** In list order. A deleted portfolio shows again while it has a holding added elsewhere. */
export function listPortfolios(library) {
  const occupied = occupiedPortfolioIds(library);
  return Object.values(library.portfolios)
    .filter(({ id, deleted }) => !deleted || occupied.has(id))
    .map((record) =>
      withFields(library.fields, 'portfolios', isBare(record) ? recovered(record) : record),
    )
    .sort(compareBy('sortIndex', 'createdAt', 'id'));
}

export function findPortfolio(library, id) {
  const portfolio = listPortfolios(library).find((candidate) => candidate.id === id);
  if (!portfolio) throw new Refusal('portfolio_gone', 'This portfolio has been deleted.');
  return portfolio;
}

/** Holdings by instrument, in the order added. Twins, added on two devices, share a group. */
export function groupHoldings({ entries, holdings, fields }, portfolioId) {
  const groups = new Map();
  const held = shownHoldings(entries, holdings).filter((it) => it.portfolioId === portfolioId);
  for (const record of held.sort(compareBy('addedAt', 'id'))) {
    const holding = withFields(fields, 'holdings', record);
    const key = instrumentKey(holding);
    groups.set(key, [...(groups.get(key) ?? []), holding]);
  }
  return groups;
}

/** The holding and its twins: an edit or a delete covers them all. */
export function twinsOf(library, id) {
  const groups = [...groupHoldings(library, library.holdings[id]?.portfolioId).values()];
  const twins = groups.find((group) => group.some((twin) => twin.id === id));
  if (!twins) throw new Refusal('holding_gone', 'This item has been removed.');
  return twins;
}

const [byDay, byOrder] = [compareBy('date'), compareBy('order', 'id')];

/** On a balance's day, what it already includes comes before it. */
function sortedByDate(entries) {
  const balanceDays = new Set(entries.filter(isBalance).map(({ date }) => date));
  const isEarly = ({ inLaterBalance, date }) => Boolean(inLaterBalance) && balanceDays.has(date);
  return entries.sort((a, b) => byDay(a, b) || isEarly(b) - isEarly(a) || byOrder(a, b));
}

const holdingView = cached((_record, twins, groups, removedBalances, costMethod) => {
  const byId = new Map(
    groups.flatMap(({ ids, registers }) => ids.map((id, index) => [id, registers[index]])),
  );
  const byDate = sortedByDate([...byId].map(([id, { value }]) => ({ ...value, id })));
  const seenBy = (id) => (byId.get(id) ?? removedBalances[id])?.seen ?? [];
  const { entries, conflict } = arrangeEntries(withoutRepeats(byDate), seenBy);
  const { quantity, avgCost } = foldEntries(entries, costMethod);
  // The first twin lends its id, so that the holding keeps it whichever twin is edited last.
  const [{ seen, ...first }] = twins;
  const ofAnyTwin = (field) => twins.find((twin) => twin[field])?.[field] ?? null;
  return {
    ...first,
    quoteCurrency: ofAnyTwin('quoteCurrency'),
    sayAs: ofAnyTwin('sayAs'),
    quantity: asText(quantity),
    avgCost: asText(avgCost),
    entries,
    costMethod,
    conflict,
  };
});

function viewOf(library, twins) {
  const [{ id, portfolioId }] = twins;
  const { costMethod } = withFields(library.fields, 'portfolios', { id: portfolioId });
  const groups = entryGroupsOf(library, twins);
  return holdingView(library.holdings[id], twins, groups, removedBalancesOf(library), costMethod);
}

/**
 * One for each instrument, as plain data that stays the same object until it changes: the
 * holding's fields, its `entries` in the order in which they apply, the `quantity` and `avgCost`
 * that they give by the portfolio's `costMethod`, and any `conflict` between two balances.
 */
export const listHoldings = (library, portfolioId) =>
  [...groupHoldings(library, portfolioId).values()].map((twins) => viewOf(library, twins));

export const listEveryHolding = (library) =>
  listPortfolios(library).flatMap(({ id }) => listHoldings(library, id));

export const findHolding = (library, id) => viewOf(library, twinsOf(library, id));
