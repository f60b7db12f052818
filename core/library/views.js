import { instrumentKey } from '../instruments.js';
import { compareBy, isBare, liveHoldings, occupiedPortfolioIds } from './records.js';

const recovered = (tombstone) => ({
  name: 'Recovered portfolio',
  sortIndex: 0,
  themeTrackId: null,
  sharedFromCode: null,
  createdAt: tombstone.updatedAt,
  ...tombstone,
});

/** In list order. A deleted portfolio shows again while it has a holding added elsewhere. */
export function listPortfolios({ portfolios, holdings }) {
  const occupied = occupiedPortfolioIds(holdings);
  return Object.values(portfolios)
    .filter(({ id, deleted }) => !deleted || occupied.has(id))
    .map((portfolio) => (isBare(portfolio) ? recovered(portfolio) : portfolio))
    .sort(compareBy('sortIndex', 'createdAt', 'id'));
}

/** Live holdings by instrument, in the order added. Twins, added on two devices, share a group. */
export function groupHoldings({ holdings }, portfolioId) {
  const groups = new Map();
  const held = liveHoldings(holdings).filter((holding) => holding.portfolioId === portfolioId);
  for (const holding of held.sort(compareBy('addedAt', 'id'))) {
    const key = instrumentKey(holding);
    groups.set(key, [...(groups.get(key) ?? []), holding]);
  }
  return groups;
}

const filledFields = ({ quantity, avgCost }) => [quantity, avgCost].filter(Boolean).length;

function describePosition({ quantity, avgCost }) {
  const parts = [quantity && `quantity ${quantity}`, avgCost && `average cost ${avgCost}`];
  return parts.filter(Boolean).join(', ');
}

/** Twins are never added together: the fuller position shows, or else the newer. */
function rowOf(twins) {
  const [shown, ...others] = [...twins].sort(
    (a, b) => filledFields(b) - filledFields(a) || compareBy('updatedAt', 'id')(b, a),
  );
  const rival = others.map(describePosition).find((it) => it && it !== describePosition(shown));
  const twinNotice = rival
    ? `Also added on another device with ${rival}. Save the right position to settle it.`
    : null;
  // The first twin lends its id, so that the row keeps it whichever twin is edited last.
  return { ...shown, id: twins[0].id, addedAt: twins[0].addedAt, twinNotice };
}

export const listHoldings = (library, portfolioId) =>
  [...groupHoldings(library, portfolioId).values()].map(rowOf);
