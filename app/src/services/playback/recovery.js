import { createAction } from '@reduxjs/toolkit';
import { isOutage, pollBriefing } from '../../api/briefing';
import { briefingChanged, selectCurrentBriefing } from '../../store/briefingsSlice';
import {
  contentChanged,
  selectCurrentContent,
  selectReconnecting,
} from '../../store/contentsSlice';
import { onChange, whenever } from '../../store/listeners';
import {
  announced,
  selectPlayer,
  selectSound,
  selectSourceKind,
  selectSourcePhase,
  selectWantsSound,
} from '../../store/playerSlice';
import { selectRadioIsOn } from '../../store/radioSlice';
import { select, store } from '../../store/store';
import { hasJob } from '../briefing/jobs';
import { pause } from './controls';
import { onceItLasts } from './onceItLasts';
import { loadBestSource } from './playback';
import { playhead } from './playhead';

const RELOAD_AFTER_MS = 1000;
const SIGNAL_LOST_AFTER_MS = 3000;
// Longer than most tunnels. Later than this, sound that came back by itself would be a surprise.
const PAUSE_AFTER_MS = 5 * 60_000;

/** The listener has been left waiting for the server for more than a moment. */
export const signalLost = createAction('player/signalLost');

const selectIdCutOff = (state) =>
  selectReconnecting(state) && selectSound(state) === 'waiting' && selectPlayer(state).currentId;

const streamIs = (phase) => (state) =>
  selectSourceKind(state) === 'stream' && selectSourcePhase(state) === phase;

/** With no file to come, nothing else would notice that the server has let a stream go. */
const selectIsUnplayable = (state) =>
  selectSourcePhase(state) === 'broken' &&
  (selectSourceKind(state) === 'file' || selectCurrentContent(state).unsaved);

function failUnplayable() {
  const { id } = select(selectCurrentBriefing);
  const error = 'The audio could not be played.';
  store.dispatch(briefingChanged({ id, status: 'failed', kept: false, error }));
}

/** Slow voices and a dead spot both stall a stream. The job's poll would take 20 s to tell which. */
async function checkSignal() {
  const { id, serverId } = select(selectCurrentBriefing);
  if (!hasJob(id)) return;
  const lost = await pollBriefing(serverId).then(() => false, isOutage);
  if (lost && hasJob(id)) store.dispatch(contentChanged({ id, reconnecting: true }));
}

/** iOS leaves a stream waiting for ever after the connection drops, and reports no error. */
function reloadIfStuck() {
  if (select(selectSourceKind) === 'stream' && select(selectSound) === 'waiting') loadBestSource();
}

/** Someone who is driving cannot look to see why the show has stopped. */
function announceIfBegun(name) {
  if (playhead.get() > 0 && select(selectWantsSound)) store.dispatch(announced(name));
}

const selectFailedAlone = (state) =>
  !selectRadioIsOn(state) && selectCurrentBriefing(state)?.status === 'failed';

const selectWaitsForNothing = (state) =>
  selectWantsSound(state) &&
  !selectPlayer(state).announcement &&
  (selectFailedAlone(state) || (!selectCurrentBriefing(state) && !selectRadioIsOn(state)));

/** What playback does about a broken source, a lost signal and a failure part-way. */
export const recoveryListeners = [
  onChange(selectIsUnplayable, (unplayable) => unplayable && failUnplayable()),
  onceItLasts(streamIs('broken'), RELOAD_AFTER_MS, loadBestSource),
  onChange(streamIs('stalled'), (stalled) => stalled && checkSignal()),
  onChange(selectReconnecting, (lost) => lost || reloadIfStuck()),
  onceItLasts(selectIdCutOff, SIGNAL_LOST_AFTER_MS, () =>
    select(selectRadioIsOn) ? store.dispatch(signalLost()) : announceIfBegun('signalLost'),
  ),
  onceItLasts(selectIdCutOff, PAUSE_AFTER_MS, pause),
  onChange(selectFailedAlone, (failed) => failed && announceIfBegun('cutShort')),
  whenever(selectWaitsForNothing, pause),
];
