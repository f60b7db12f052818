import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectHoldings, selectPortfolios } from './librarySlice';

/**
 * `phase` is 'off', 'on', 'locked' (the entitlement ran out part-way) or 'finished'.
 * `reached` has an entry for each portfolio reached so far, the one on air last:
 * `{portfolioId, outcome: 'fresh' | 'cached' | 'skipped'}`.
 */
const initialState = { phase: 'off', reached: [] };

const radioSlice = createSlice({
  name: 'radio',
  initialState,
  reducers: {
    radioStarted: (state) => ({
      phase: 'on',
      reached: state.phase === 'locked' ? state.reached : [],
    }),
    radioStopped: () => initialState,
    radioEnded(state, { payload: phase }) {
      state.phase = phase;
    },
    portfolioReached(state, { payload: portfolioId }) {
      state.reached.push({ portfolioId, outcome: 'fresh' });
    },
    portfolioFellBack(state, { payload: outcome }) {
      state.reached.at(-1).outcome = outcome;
    },
  },
});

export const { radioStarted, radioStopped, radioEnded, portfolioReached, portfolioFellBack } =
  radioSlice.actions;

export const selectRadio = (state) => state.radio;

/** Portfolios still to be played, in list order. Worked out afresh, so edits take effect. */
export const selectUpNext = createSelector(
  [(state) => state.library, (state) => state.radio.reached],
  (library, reached) =>
    selectPortfolios({ library }).filter(
      ({ id }) =>
        selectHoldings({ library }, id).length > 0 &&
        !reached.some(({ portfolioId }) => portfolioId === id),
    ),
);

export default radioSlice.reducer;
