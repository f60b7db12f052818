import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { dequal } from 'dequal';
import { resolveCohosts } from '#core/cohosts.js';
import { cached } from '#core/ledger/cache.js';
import { listOwnCohosts } from '#core/library/cohosts.js';
import * as holdings from '#core/library/holdings.js';
import { listNotices } from '#core/library/notices.js';
import * as preferences from '#core/library/preferences.js';
import { EMPTY_LIBRARY, LIBRARY_FORMAT } from '#core/library/schema.js';
import { listShares } from '#core/library/shares.js';
import { shrinkTombstones } from '#core/library/tombstones.js';
import { listEveryHolding, listHoldings, listPortfolios } from '#core/library/views.js';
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

const selectLibrary = (state) => state.library;

// An edit elsewhere in the library leaves an equal result, which must not redraw or refetch.
const keepIfEqual = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: dequal } };

export const selectPortfolios = createSelector([selectLibrary], listPortfolios, keepIfEqual);

export const selectPortfolio = (state, id) =>
  selectPortfolios(state).find((portfolio) => portfolio.id === id);

export const selectEveryHolding = createSelector([selectLibrary], listEveryHolding, keepIfEqual);

const NO_HOLDINGS = [];
const sameListIfEqual = cached((_portfolio, list) => list);

export const selectHoldings = createSelector(
  [selectLibrary, (_state, portfolioId) => portfolioId],
  (library, id) =>
    library.portfolios[id]
      ? sameListIfEqual(library.portfolios[id], listHoldings(library, id))
      : NO_HOLDINGS,
);

export const selectNotices = createSelector([selectLibrary], listNotices, keepIfEqual);

export const selectOwnCohosts = createSelector([(state) => state.library.cohosts], listOwnCohosts);

export const selectShares = createSelector(
  [selectLibrary, (_state, now) => now],
  listShares,
  keepIfEqual,
);

export const selectPreferences = createSelector(
  [(state) => state.library.preferences, selectOwnCohosts],
  preferences.readPreferences,
);

/** The two whole cohosts of the next briefing, the lead first. */
export const selectChosenCohosts = createSelector(
  [selectPreferences, selectOwnCohosts],
  ({ cohostIds }, ownCohosts) => resolveCohosts(cohostIds, ownCohosts),
  keepIfEqual,
);
