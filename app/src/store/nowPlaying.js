import { createSelector } from '@reduxjs/toolkit';
import { resolveCohosts } from '#core/cohosts.js';
import { timelineOf } from '../utils/timeline';
import { selectBriefings, selectCurrentBriefing } from './briefingsSlice';
import {
  selectContent,
  selectCurrentContent,
  selectReconnecting,
  selectSegments,
} from './contentsSlice';
import { selectPortfolio } from './librarySlice';
import { selectSound } from './playerSlice';
import { selectRadio } from './radioSlice';

const fieldOfCurrent = (name) => (state) => selectCurrentBriefing(state)?.[name];

const selectCurrentPortfolio = (state) =>
  selectPortfolio(state, selectCurrentBriefing(state)?.portfolioId);

/** The portfolio's name as it is now, though the cohosts may say an older one. */
export const selectTitle = (state) =>
  selectCurrentPortfolio(state)?.name ?? selectCurrentBriefing(state)?.title;

/** The two whole cohosts, as they were when the briefing was made. */
export const selectCohosts = createSelector(
  [fieldOfCurrent('cohostIds'), fieldOfCurrent('ownCohosts')],
  (ids, ownCohosts) => (ids ? resolveCohosts(ids, ownCohosts) : []),
);

export const selectCohostNames = (state) =>
  selectCohosts(state)
    .map(({ name }) => name)
    .join(' and ');

export const selectScriptDone = (state) => selectCurrentContent(state).scriptDone;

export const selectTimeline = createSelector(
  [selectSegments, fieldOfCurrent('durationMs'), selectScriptDone],
  timelineOf,
);

/** A portfolio's latest briefing that can be played to its end as things stand. */
export const selectBriefingToReplay = (state, portfolioId, online) =>
  selectBriefings(state).findLast((briefing) => {
    const streams = online && !selectContent(state, briefing.id).reconnecting;
    const playable = briefing.kept || (briefing.status === 'ready' && streams);
    return briefing.portfolioId === portfolioId && playable;
  });

/** A briefing's four states, and those that the listener meets between them. */
export function selectPlayerStatus(state) {
  const { status, positionMs } = selectCurrentBriefing(state) ?? {};
  const sound = selectSound(state);
  if (selectRadio(state).phase === 'advancing') return 'Moving on';
  if (status === 'failed') return 'Failed';
  if (sound !== 'playing' && selectReconnecting(state)) return 'Reconnecting';
  if (status === 'generating') return 'Generating';
  const begun = positionMs > 0 && { waiting: 'Buffering', paused: 'Paused' };
  return { playing: 'Playing', ended: 'Finished', ...begun }[sound] ?? 'Ready';
}
