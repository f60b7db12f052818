import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectHoldings, selectPortfolios } from './librarySlice';

/**
 * `phase` is 'off', 'on', 'locked' (the entitlement ran out part-way) or 'finished'.
 * `turns` has an entry for each portfolio reached so far, the one on air last:
 * `{portfolioId, outcome: 'fresh' | 'cached' | 'skipped'}`.
 */
const initialState = { phase: 'off', turns: [] };

const radioSlice = createSlice({
  name: 'radio',
  initialState,
  reducers: {
    radioStarted: (state) => ({ phase: 'on', turns: state.phase === 'locked' ? state.turns : [] }),
    radioStopped: () => initialState,
    radioEnded(state, { payload: phase }) {
      state.phase = phase;
    },
    turnBegan(state, { payload: portfolioId }) {
      state.turns.push({ portfolioId, outcome: 'fresh' });
    },
    turnFellBack(state, { payload: outcome }) {
      state.turns.at(-1).outcome = outcome;
    },
  },
});

export const { radioStarted, radioStopped, radioEnded, turnBegan, turnFellBack } =
  radioSlice.actions;

export const selectRadio = (state) => state.radio;

/** Portfolios still to be played, in list order. Worked out afresh, so edits take effect. */
export const selectUpNext = createSelector(
  [(state) => state.library, (state) => state.radio.turns],
  (library, turns) =>
    selectPortfolios({ library }).filter(
      ({ id }) =>
        selectHoldings({ library }, id).length > 0 &&
        !turns.some(({ portfolioId }) => portfolioId === id),
    ),
);

export default radioSlice.reducer;
