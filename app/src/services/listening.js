import { onOnlineChange } from '../api/online';
import { selectBriefing, selectBriefings } from '../store/briefingsSlice';
import { selectDevice } from '../store/deviceSlice';
import { selectCurrentContent, selectSound, selectWantsSound } from '../store/playerSlice';
import { selectRadio } from '../store/radioSlice';
import { watch } from '../store/watch';
import { removeStrayFiles, tidyBriefings } from './briefing/cache';
import { resumeJob } from './briefing/jobs';
import { restoreTranscript } from './briefing/transcripts';
import {
  applySpeed,
  cue,
  followBriefing,
  hideControls,
  openPlayback,
  reloadIfStuck,
} from './playback/playback';
import { wakeSleepers } from './platform/sleep';
import { stopPreviews } from './previews/preview';
import { advanceRadio, watchRadio } from './radio/radio';
import { checkRadioMode } from './radio/subscription';

function restore(state) {
  for (const { id, kept, status } of selectBriefings(state)) {
    if (!kept && status !== 'failed') resumeJob(id);
  }
  const current = selectBriefing(state, state.briefings.lastCuedId);
  if (!current) return;
  cue(current.id, { play: false, startMs: current.positionMs });
  restoreTranscript(current.id);
}

/** Starts playback, Radio Mode and the briefing cache, once the store is restored. */
export function startListening(store) {
  openPlayback();
  restore(store.getState());

  const onRadio = () => selectRadio(store.getState()).phase === 'on';

  // Deleting a portfolio takes its briefing out of the player.
  function onCurrentGone(id) {
    if (id !== null) return;
    cue(null, { play: false });
    if (onRadio()) advanceRadio();
  }

  const undo = [
    store.subscribe(followBriefing),
    store.subscribe(tidyBriefings),
    ...watchRadio(),
    watch((state) => state.player.currentId, onCurrentGone),
    watch((state) => selectDevice(state).speed, applySpeed),
    watch(selectSound, (sound) => sound === 'ended' && !onRadio() && hideControls()),
    watch(selectWantsSound, (wanted) => wanted && stopPreviews()),
    watch(
      (state) => selectCurrentContent(state).reconnecting,
      (lost) => lost || reloadIfStuck(),
    ),
    onOnlineChange((online) => online && wakeSleepers(Infinity)),
  ];
  removeStrayFiles().catch(() => {});
  checkRadioMode();
  return () => undo.forEach((stop) => stop());
}
