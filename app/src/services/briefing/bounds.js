import { createSelector } from '@reduxjs/toolkit';
import { selectBriefings } from '../../store/briefingsSlice';
import { selectPortfolios } from '../../store/librarySlice';

export const KEPT_PER_PORTFOLIO = 7;
export const KEPT_MEGABYTES = 250;
const CURRENT_FOR_MS = 15 * 60_000;

/** Whether what was said of prices at `moment` can still pass for the latest. */
export const isStillCurrent = (moment) => Date.now() - new Date(moment) < CURRENT_FOR_MS;

/**
 * The ids of the briefings that are past the cache's bounds. Each portfolio keeps its last seven
 * whole briefings (shared portfolios, one between them) and a newer attempt. Past the disk bound
 * the oldest go, but never a portfolio's latest, nor the one in the player.
 */
export const selectSurplusIds = createSelector(
  [selectBriefings, selectPortfolios, (state) => state.player.currentId],
  (briefings, portfolios, currentId) => {
    const wanted = [];
    const spare = [];
    briefings.forEach((briefing, index) => {
      const { id, portfolioId, shared, kept } = briefing;
      if (!shared && !portfolios.some((portfolio) => portfolio.id === portfolioId)) return;
      const newer = briefings.slice(index + 1).filter((each) => each.portfolioId === portfolioId);
      const rank = kept ? newer.filter((each) => each.kept).length : newer.length;
      if (rank === 0 || id === currentId) wanted.push(briefing);
      else if (kept && !shared && rank < KEPT_PER_PORTFOLIO) spare.unshift(briefing);
    });
    let total = wanted.reduce((sum, { bytes }) => sum + bytes, 0);
    for (const briefing of spare) {
      total += briefing.bytes;
      if (total <= KEPT_MEGABYTES * 1e6) wanted.push(briefing);
    }
    return briefings.filter((briefing) => !wanted.includes(briefing)).map(({ id }) => id);
  },
);
