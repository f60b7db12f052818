import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as holdings from '#core/library/holdings.js';
import * as portfolios from '#core/library/portfolios.js';
import * as preferences from '#core/library/preferences.js';
import { shrinkTombstones } from '#core/library/records.js';
import { EMPTY_LIBRARY, LIBRARY_FORMAT } from '#core/library/schema.js';
import { listHoldings, listPortfolios } from '#core/library/views.js';
import { mergeLibraries } from '#core/sync/merge.js';
import { newId } from '../services/random';

const slice = createSlice({
  name: 'library',
  initialState: EMPTY_LIBRARY,
  reducers: { libraryChanged: (_library, { payload }) => payload },
});

export default slice.reducer;
export const { libraryChanged } = slice.actions;

export const format = {
  ...LIBRARY_FORMAT,
  // Edits made while the saved library could not be read are kept beside it.
  restore: (saved, current) => shrinkTombstones(mergeLibraries(saved, current), Date.now()),
};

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

export const assertCanAdd = (state, portfolioId, instrument) =>
  holdings.assertCanAdd(state.library, portfolioId, instrument);

const holdingsTable = (state) => state.library.holdings;

export const selectPortfolios = createSelector(
  [(state) => state.library.portfolios, holdingsTable],
  (portfolioRecords, holdingRecords) =>
    listPortfolios({ portfolios: portfolioRecords, holdings: holdingRecords }),
);

export const selectPortfolio = (state, id) =>
  selectPortfolios(state).find((portfolio) => portfolio.id === id);

export const selectHoldings = createSelector(
  [holdingsTable, (_state, portfolioId) => portfolioId],
  (records, portfolioId) => listHoldings({ holdings: records }, portfolioId),
);

export const selectPreferences = createSelector(
  [(state) => state.library.preferences],
  preferences.readPreferences,
);
