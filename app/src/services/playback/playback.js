import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { selectCurrentBriefing } from '../../store/briefingsSlice';
import { selectDevice } from '../../store/deviceSlice';
import { onChange, whenever } from '../../store/listeners';
import {
  briefingCued,
  outputReported,
  pauseRequested,
  playRequested,
  seekRequested,
  selectHoldsBriefing,
  selectSound,
  selectSourceKind,
  selectSourcePhase,
  selectWantsSound,
  sourceChosen,
  sourceLoaded,
} from '../../store/playerSlice';
import { select, store } from '../../store/store';
import { wakeSleepers } from '../platform/sleep';
import { savePosition } from './controls';
import { noteHeard } from './heard';
import { playhead } from './playhead';
import { keepFillerSounds, selectBestSource, trackFor } from './sources';

const SAVE_EVERY_MS = 5000;

const isLoaded = () => ['loaded', 'stalled'].includes(select(selectSourcePhase));
const selectRate = (state) => (selectHoldsBriefing(state) ? selectDevice(state).speed : 1);

export const loadBestSource = () => store.dispatch(sourceChosen(select(selectBestSource)));

function followPosition(report, positionMs) {
  const briefing = select(selectCurrentBriefing);
  if (report === 'ended') {
    playhead.set(briefing.durationMs ?? playhead.get());
    savePosition(0);
  } else if (positionMs !== undefined) {
    noteHeard(playhead.playTo(positionMs));
    const unsavedMs = Math.abs(positionMs - briefing.positionMs);
    if (report !== 'playing' || unsavedMs > SAVE_EVERY_MS) savePosition();
  }
}

/** Takes what the output says into the playhead and the store. */
export function onOutputReport(report, positionMs) {
  wakeSleepers();
  if (!isLoaded()) return;
  if (select(selectHoldsBriefing)) followPosition(report, positionMs);
  if (report !== select(selectSound)) store.dispatch(outputReported(report));
}

async function loadSource(output, api) {
  api.cancelActiveListeners();
  output.unload();
  const kind = select(selectSourceKind);
  if (!kind) return;
  try {
    const track = await trackFor(kind, api.getState());
    if (api.signal.aborted) return;
    const startMs = select(selectHoldsBriefing) ? playhead.get() : 0;
    output.load({ ...track, startMs, play: select(selectWantsSound) });
    store.dispatch(sourceLoaded());
  } catch {
    if (!api.signal.aborted) store.dispatch(outputReported('broken'));
  }
}

function seek(output) {
  if (!select(selectHoldsBriefing) || !isLoaded()) return;
  const hasFileNow = select(selectSourceKind) === 'stream' && select(selectCurrentBriefing).kept;
  if (hasFileNow) store.dispatch(sourceChosen('file'));
  else output.seek(playhead.get());
}

/** The listeners that make `output` do what the player's state says. */
export const playbackListeners = (output) => [
  addListener({
    matcher: isAnyOf(briefingCued, sourceChosen),
    effect: (_action, api) => loadSource(output, api),
  }),
  addListener({ actionCreator: playRequested, effect: () => isLoaded() && output.play() }),
  addListener({ actionCreator: pauseRequested, effect: () => output.pause() }),
  addListener({ actionCreator: seekRequested, effect: () => seek(output) }),
  whenever((state) => selectBestSource(state) !== selectSourceKind(state), loadBestSource),
  onChange(selectRate, (rate) => output.setRate(rate)),
  onChange(
    (state) => state.library.preferences,
    () => select(selectSourceKind) === 'music' && loadBestSource(),
  ),
  onChange(selectSound, (sound) => sound === 'playing' && keepFillerSounds(store.getState())),
];
