import { COST_METHODS } from '../ledger/fold.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { setFields } from './fields.js';
import { nextStamp, revised, withRecords } from './records.js';
import { tombstoneOf } from './tombstones.js';
import { findPortfolio, groupHoldings, listPortfolios } from './views.js';

export const NAME_RULE = `A name must be 1 to ${LIMITS.nameLength} characters long.`;

// Besides controls, formats and marks: the Hangul fillers and the blank Braille cell.
const VISIBLE = /[^\p{Cc}\p{Cf}\p{M}\p{Z}\u115f\u1160\u2800\u3164\uffa0]/u;
const SMALLEST_GAP = 1e-6;

const tidyName = (typed) => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Length is in characters, so an emoji counts as one. */
export function isName(typed) {
  const name = tidyName(typed);
  return VISIBLE.test(name) && [...name].length <= LIMITS.nameLength;
}

function checkName(typed) {
  if (!isName(typed)) throw new Refusal('name_length', NAME_RULE);
  return tidyName(typed);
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
    sortIndex: Math.floor(others.at(-1)?.sortIndex ?? -1) + 1,
    themeTrackId: null,
    sharedFromCode,
    createdAt: stamp,
    updatedAt: stamp,
    deleted: false,
  };
  return withRecords(library, 'portfolios', [portfolio]);
}

const change = (library, id, changes, now) =>
  setFields(library, 'portfolios', findPortfolio(library, id).id, changes, now);

export const renamePortfolio = (library, id, name, { now }) =>
  change(library, id, { name: checkName(name) }, now);

export const setPortfolioTheme = (library, id, themeTrackId, { now }) =>
  change(library, id, { themeTrackId }, now);

export function setCostMethod(library, id, costMethod, { now }) {
  if (!COST_METHODS.includes(costMethod)) {
    throw new Refusal('bad_cost_method', `A cost method is ${COST_METHODS.join(' or ')}.`);
  }
  return change(library, id, { costMethod }, now);
}

export function deletePortfolio(library, id, { now }) {
  findPortfolio(library, id);
  const held = [...groupHoldings(library, id).values()].flat();
  const tombstones = held.map((holding) => tombstoneOf(library, holding.id, now));
  const portfolio = revised(library.portfolios[id], { deleted: true }, now);
  return withRecords(withRecords(library, 'portfolios', [portfolio]), 'holdings', tombstones);
}

/**
 * Takes an index between its new neighbours', so that moves of different portfolios merge. Where a
 * merge has left no room there, those in the way move along with it.
 */
export function movePortfolio(library, id, toIndex, { now }) {
  const moved = findPortfolio(library, id);
  const all = listPortfolios(library);
  const place = Math.max(0, Math.min(toIndex, all.length - 1));
  if (all[place].id === id) return library;

  const others = all.filter((portfolio) => portfolio.id !== id);
  const low = others[place - 1]?.sortIndex ?? others[0].sortIndex - 2;
  const inTheWay = others.slice(place).filter(({ sortIndex }) => sortIndex - low < SMALLEST_GAP);
  const high = others[place + inTheWay.length]?.sortIndex ?? low + 1;
  const step = (high - low) / (inTheWay.length + 2);
  return [moved, ...inTheWay].reduce(
    (current, portfolio, index) =>
      change(current, portfolio.id, { sortIndex: low + step * (index + 1) }, now),
    library,
  );
}
