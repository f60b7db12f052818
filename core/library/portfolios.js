import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { groupHoldings, listPortfolios } from './views.js';
import { nextStamp, revised, withRecords } from './records.js';

export const NAME_RULE = `A name must be 1 to ${LIMITS.nameLength} characters long.`;

const tidyName = (typed) => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Length is in characters, so an emoji counts as one. */
export function isName(typed) {
  const { length } = [...tidyName(typed)];
  return length >= 1 && length <= LIMITS.nameLength;
}

function checkName(typed) {
  if (!isName(typed)) throw new Refusal('name_length', NAME_RULE);
  return tidyName(typed);
}

export function findPortfolio(library, id) {
  const portfolio = listPortfolios(library).find((candidate) => candidate.id === id);
  if (!portfolio) throw new Refusal('portfolio_gone', 'This portfolio has been deleted.');
  return portfolio;
}

export function createPortfolio(library, { id, name, sharedFromCode = null }, { now }) {
  const others = listPortfolios(library);
  if (others.length >= LIMITS.portfolios) {
    const message = `You can have at most ${LIMITS.portfolios} portfolios. Delete one first.`;
    throw new Refusal('too_many_portfolios', message);
  }
  const stamp = nextStamp(null, now);
  const portfolio = {
    id,
    name: checkName(name),
    sortIndex: (others.at(-1)?.sortIndex ?? -1) + 1,
    themeTrackId: null,
    sharedFromCode,
    createdAt: stamp,
    updatedAt: stamp,
    deleted: false,
  };
  return withRecords(library, 'portfolios', [portfolio]);
}

const change = (library, id, changes, now) =>
  withRecords(library, 'portfolios', [revised(findPortfolio(library, id), changes, now)]);

export const renamePortfolio = (library, id, name, { now }) =>
  change(library, id, { name: checkName(name) }, now);

export const setPortfolioTheme = (library, id, themeTrackId, { now }) =>
  change(library, id, { themeTrackId }, now);

export function deletePortfolio(library, id, { now }) {
  const held = [...groupHoldings(library, id).values()].flat();
  const tombstones = held.map((holding) => revised(holding, { deleted: true }, now));
  return withRecords(change(library, id, { deleted: true }, now), 'holdings', tombstones);
}

/** Rewrites as few records as it can: each one rewritten could outrank a rename made elsewhere. */
export function movePortfolio(library, id, toIndex, { now }) {
  const moved = findPortfolio(library, id);
  const before = listPortfolios(library);
  const order = before.filter((portfolio) => portfolio.id !== id);
  order.splice(Math.max(0, toIndex), 0, moved);
  let previous = -Infinity;
  const renumbered = order.flatMap((portfolio, place) => {
    previous = Math.max(before[place].sortIndex, previous + 1);
    return portfolio.sortIndex === previous ? [] : revised(portfolio, { sortIndex: previous }, now);
  });
  return withRecords(library, 'portfolios', renumbered);
}
