import * as holdings from '#core/library/holdings.js';
import * as portfolios from '#core/library/portfolios.js';
import * as preferences from '#core/library/preferences.js';
import { libraryChanged, selectHoldings } from '../../store/librarySlice';
import { newId } from '../platform/random';

/** Turns a pure edit from core into a thunk, which throws the edit's Refusal. */
const edit =
  (change) =>
  (...details) =>
  (dispatch, getState) => {
    dispatch(libraryChanged(change(getState().library, ...details, { now: Date.now(), newId })));
  };

export const renamePortfolio = edit(portfolios.renamePortfolio);
export const deletePortfolio = edit(portfolios.deletePortfolio);
export const movePortfolio = edit(portfolios.movePortfolio);
export const setPortfolioTheme = edit(portfolios.setPortfolioTheme);
export const addHoldings = edit(holdings.addHoldings);
export const setPosition = edit(holdings.setPosition);
export const restoreHolding = edit(holdings.restoreHolding);
export const setPreferences = edit(preferences.setPreferences);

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

/** Returns the token that `restoreHolding` takes. */
export const deleteHolding = (id) => (dispatch, getState) => {
  const token = holdings.twinsOf(getState().library, id);
  dispatch(edit(holdings.deleteHolding)(id));
  return token;
};
