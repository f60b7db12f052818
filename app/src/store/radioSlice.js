import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectHoldings, selectPortfolios } from './librarySlice';

/**
 * Radio Mode's state.
 * - `phase`: 'off', 'advancing' (checking the entitlement between two briefings), 'on', 'locked'
 *   (the entitlement ran out part-way) or 'finished'.
 * - `reached`: `{portfolioId, outcome: 'fresh' | 'saved' | 'skipped'}` for each portfolio so far,
 *   the one on air last.
 * - `preparedId`: the briefing that is being made for the next portfolio, or null.
 */
const initialState = { phase: 'off', reached: [], preparedId: null };

const radioSlice = createSlice({
  name: 'radio',
  initialState,
  reducers: {
    radioReset: () => initialState,
    radioAdvancing(state) {
      state.phase = 'advancing';
    },
    portfolioReached(state, { payload: portfolioId }) {
      state.phase = 'on';
      state.reached.push({ portfolioId, outcome: 'fresh' });
    },
    outcomeChanged(state, { payload: outcome }) {
      state.reached.at(-1).outcome = outcome;
    },
    preparedChanged(state, { payload: id }) {
      state.preparedId = id;
    },
    radioEnded: (state, { payload: phase }) => ({ ...state, phase, preparedId: null }),
  },
});

export const {
  radioReset,
  radioAdvancing,
  portfolioReached,
  outcomeChanged,
  preparedChanged,
  radioEnded,
} = radioSlice.actions;

export const selectRadio = (state) => state.radio;
export const selectRadioIsOn = (state) => ['advancing', 'on'].includes(state.radio.phase);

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
