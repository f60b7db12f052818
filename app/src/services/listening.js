import { onOnlineChange } from '../api/online';
import { selectBriefing, selectBriefings, selectCurrentBriefing } from '../store/briefingsSlice';
import { onChange, whenever } from '../store/listeners';
import { selectPlayer, selectWantsSound } from '../store/playerSlice';
import { selectRadio, selectRadioIsOn } from '../store/radioSlice';
import { select, store } from '../store/store';
import { cacheListeners, matchFilesToList, sendDeletes } from './briefing/cache';
import { resumeJob } from './briefing/jobs';
import { retryNow } from './platform/sleep';
import { cue, nextChapter, pause, play, previousChapter, seekTo } from './playback/controls';
import { lockScreenListeners } from './playback/lockScreenInfo';
import { openOutput } from './playback/output';
import { onOutputReport, playbackListeners } from './playback/playback';
import { playhead } from './playback/playhead';
import { recoveryListeners } from './playback/recovery';
import { stopPreviews } from './previews/preview';
import { prepareNext } from './radio/prepare';
import { playNextPortfolio, radioListeners } from './radio/radio';
import { checkRadioMode } from './radio/subscription';

const LOCK_SCREEN_BUTTONS = {
  play,
  pause,
  seekTo,
  seekBy: (ms) => seekTo(playhead.get() + ms),
  previous: previousChapter,
  next: () => nextChapter() || (select(selectRadio).phase === 'on' && playNextPortfolio()),
};

/** As when its portfolio is deleted. */
const selectCurrentIsGone = (state) =>
  selectPlayer(state).currentId !== null && !selectCurrentBriefing(state);

const emptyPlayer = () => cue(null, { play: select(selectRadioIsOn) && select(selectWantsSound) });

function onConnected() {
  retryNow();
  sendDeletes();
}

/** Starts playback, Radio Mode and the briefing cache, once the store is restored. */
export function startListening() {
  const output = openOutput(onOutputReport, LOCK_SCREEN_BUTTONS);
  const { lastCuedId } = store.getState().briefings;
  if (select(selectBriefing, lastCuedId)) cue(lastCuedId);

  // They run in this order after each action.
  const listeners = [
    ...recoveryListeners,
    ...playbackListeners(output),
    ...lockScreenListeners(output.lockScreen),
    ...cacheListeners,
    whenever(selectCurrentIsGone, emptyPlayer),
    ...radioListeners,
    onChange(selectWantsSound, (wanted) => wanted && stopPreviews()),
  ];
  listeners.forEach(store.dispatch);
  playhead.subscribe(prepareNext);
  onOnlineChange((online) => online && onConnected());

  for (const briefing of select(selectBriefings)) {
    if (!briefing.kept && briefing.status !== 'failed') resumeJob(briefing);
  }
  matchFilesToList().catch(() => {});
  sendDeletes();
  checkRadioMode();
}
