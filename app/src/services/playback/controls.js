import { briefingChanged, selectBriefing } from '../../store/briefingsSlice';
import { selectSegments } from '../../store/contentsSlice';
import { selectTimeline } from '../../store/nowPlaying';
import {
  briefingCued,
  pauseRequested,
  playRequested,
  seekRequested,
  selectHoldsBriefing,
  selectPlayer,
  selectSound,
  selectWantsSound,
} from '../../store/playerSlice';
import { select, store } from '../../store/store';
import { nextChapterMs, nextStartMs, previousStartMs } from '../../utils/timeline';
import { restoreTranscript } from '../briefing/transcripts';
import { playhead } from './playhead';

// These only say what the listener wants. playback.js makes the output follow.

const positionSaved = (ms) =>
  briefingChanged({ id: select(selectPlayer).currentId, positionMs: Math.round(ms) });

export const savePosition = (ms = playhead.get()) => store.dispatch(positionSaved(ms));

/** Puts a briefing in the player, where it was left unless `startMs` says. Null empties it. */
export function cue(id, { play = false, announcement, startMs } = {}) {
  const saveLast = select(selectHoldsBriefing) && positionSaved(playhead.get());
  playhead.set(startMs ?? select(selectBriefing, id)?.positionMs ?? 0);
  store.dispatch(briefingCued({ id, play, announcement }));
  if (saveLast) store.dispatch(saveLast);
  if (select(selectBriefing, id)?.kept) restoreTranscript(id);
}

export function play() {
  if (select(selectWantsSound)) return;
  if (select(selectSound) === 'ended') playhead.set(0);
  store.dispatch(playRequested());
}

export function pause() {
  if (!select(selectWantsSound)) return;
  store.dispatch(pauseRequested());
  savePosition();
}

/** Goes to `ms`, or as near to it as has been voiced. */
export function seekTo(ms) {
  const reachMs = Math.max(select(selectTimeline).reachMs, playhead.get());
  playhead.set(Math.max(0, Math.min(ms, reachMs)));
  savePosition();
  store.dispatch(seekRequested());
}

/** Makes a skip, which returns whether there was anywhere to go. */
const skip = (targetOf, selectParts) => () => {
  const ms = targetOf(select(selectParts), playhead.get());
  if (ms !== null) seekTo(ms);
  return ms !== null;
};

const selectChapters = (state) => selectTimeline(state).chapters;

export const nextSegment = skip(nextStartMs, selectSegments);
export const previousSegment = skip(previousStartMs, selectSegments);
export const nextChapter = skip(nextChapterMs, selectChapters);
export const previousChapter = skip(previousStartMs, selectChapters);
