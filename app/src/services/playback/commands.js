import { navigationRef } from '../platform/navigation';
import { selectBriefing, selectBriefings, selectCurrentBriefing } from '../../store/briefingsSlice';
import { radioStopped } from '../../store/radioSlice';
import { store } from '../../store/store';
import { discardBriefings, dropBriefings } from '../briefing/cache';
import { startJob } from '../briefing/jobs';
import { restoreTranscript } from '../briefing/transcripts';
import { cue, play } from './playback';

const current = () => selectCurrentBriefing(store.getState());

export const openPlayer = () => navigationRef.navigate('Player');

/** Starts a fresh briefing for `{portfolioId}` or `{shared}`. It plays as soon as it can. */
export function generateBriefing(subject) {
  store.dispatch(radioStopped());
  cue(startJob(subject), { play: true });
}

/** Plays a briefing from where it was left. */
export function resumeBriefing(id) {
  if (current()?.id === id) return play();
  store.dispatch(radioStopped());
  cue(id, { play: true, startMs: selectBriefing(store.getState(), id).positionMs });
  restoreTranscript(id);
}

export const retryBriefing = () => generateBriefing(current());

export function listenToShared({ code, name, items }) {
  generateBriefing({ shared: { code, name, items } });
  openPlayer();
}

/** Empties the player. A briefing that is still being made goes on, to be played later. */
export function closeBriefing() {
  store.dispatch(radioStopped());
  cue(null, { play: false });
}

export function cancelBriefing() {
  const briefing = current();
  closeBriefing();
  discardBriefings([briefing]);
}

export function eraseBriefings() {
  closeBriefing();
  return dropBriefings(selectBriefings(store.getState()));
}
