import { createSelector } from '@reduxjs/toolkit';
import { timelineOf } from '../utils/timeline';
import { selectCurrentBriefing } from './briefingsSlice';
import { selectCurrentContent, selectSegments, selectSound } from './playerSlice';

export const selectScriptDone = (state) => selectCurrentContent(state).scriptDone;

export const selectTimeline = createSelector(
  [selectSegments, (state) => selectCurrentBriefing(state)?.durationMs ?? null, selectScriptDone],
  timelineOf,
);

/** A briefing's four states, and those that the listener meets between them. */
export function selectPlayerStatus(state) {
  const { status, positionMs } = selectCurrentBriefing(state) ?? {};
  const sound = selectSound(state);
  if (status === 'failed') return 'Failed';
  if (sound !== 'playing' && selectCurrentContent(state).reconnecting) return 'Reconnecting';
  if (status === 'generating') return 'Generating';
  const begun = positionMs > 0 && { waiting: 'Buffering', paused: 'Paused' };
  return { playing: 'Playing', ended: 'Finished', ...begun }[sound] ?? 'Ready';
}
