import * as cohosts from '#core/library/cohosts.js';
import * as entries from '#core/library/entries.js';
import * as holdings from '#core/library/holdings.js';
import * as imports from '#core/library/imports.js';
import * as portfolios from '#core/library/portfolios.js';
import * as preferences from '#core/library/preferences.js';
import * as settle from '#core/library/settle.js';
import * as undo from '#core/library/undo.js';
import { libraryChanged, selectHoldings } from '../../store/librarySlice';
import { newId } from '../platform/random';

/**
 * Turns a pure edit from core into a thunk, which throws the edit's Refusal, and otherwise returns
 * the token that `undoEdit` takes.
 */
const edit =
  (change) =>
  (...details) =>
  (dispatch, getState) => {
    const before = getState().library;
    const after = change(before, ...details, { now: Date.now(), newId });
    dispatch(libraryChanged(after));
    return undo.undoTokenOf(before, after);
  };

export const renamePortfolio = edit(portfolios.renamePortfolio);
export const deletePortfolio = edit(portfolios.deletePortfolio);
export const movePortfolio = edit(portfolios.movePortfolio);
export const setPortfolioTheme = edit(portfolios.setPortfolioTheme);
export const setCostMethod = edit(portfolios.setCostMethod);

export const addHoldings = edit(holdings.addHoldings);
export const importHoldings = edit(imports.importHoldings);
export const correctHolding = edit(holdings.correctHolding);
export const setSayAs = edit(holdings.setSayAs);
export const deleteHolding = edit(holdings.deleteHolding);

export const setPosition = edit(holdings.setPosition);
export const addEntry = edit(entries.addEntry);
export const addReportedEntries = edit((library, holdingId, reported, context) =>
  reported.reduce(
    (current, entry) => entries.addReportedEntry(current, holdingId, entry, context),
    library,
  ),
);
export const editEntry = edit(entries.editEntry);
export const deleteEntry = edit(entries.deleteEntry);

export const setPreferences = edit(preferences.setPreferences);
export const saveOwnCohost = edit(cohosts.saveOwnCohost);
export const deleteOwnCohost = edit(cohosts.deleteOwnCohost);
export const settleNotice = edit(settle.settleNotice);
export const undoEdit = edit(undo.undoEdit);

const createWithItems = edit((library, { items = [], ...portfolio }, context) => {
  const created = portfolios.createPortfolio(library, portfolio, context);
  return holdings.addHoldings(created, portfolio.id, items, context);
});

export const createPortfolio = (portfolio) => (dispatch) => {
  const id = newId();
  dispatch(createWithItems({ ...portfolio, id }));
  return id;
};

export const addHolding = (portfolioId, item) => (dispatch, getState) => {
  dispatch(addHoldings(portfolioId, [item]));
  return selectHoldings(getState(), portfolioId).at(-1).id;
};
