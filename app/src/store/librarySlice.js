import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as holdings from '#core/library/holdings.js';
import * as preferences from '#core/library/preferences.js';
import { shrinkTombstones } from '#core/library/records.js';
import { EMPTY_LIBRARY, LIBRARY_FORMAT } from '#core/library/schema.js';
import { listHoldings, listPortfolios } from '#core/library/views.js';
import { mergeLibraries } from '#core/sync/merge.js';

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
