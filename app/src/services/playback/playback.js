import { briefingChanged, briefingCued, selectCurrentBriefing } from '../../store/briefingsSlice';
import { selectDevice } from '../../store/deviceSlice';
import {
  playerChanged,
  selectCurrentContent,
  selectSound,
  selectWantsSound,
} from '../../store/playerSlice';
import { store } from '../../store/store';
import { openOutput } from './output';
import { playhead } from './playhead';
import { sleep, wakeSleepers } from '../platform/sleep';
import { prepareArtwork, trackFor } from './tracks';

const SAVE_EVERY_MS = 5000;
const RELOAD_AFTER_MS = 1000;

let output;
/** What the output holds: `{kind: 'file' | 'stream' | 'bridge', ready, broken}`, or null. */
let held = null;
let bridging = false;

const read = (selector) => selector(store.getState());
const setSound = (sound) => read(selectSound) !== sound && store.dispatch(playerChanged({ sound }));
const speedFor = (kind) => (kind === 'bridge' ? 1 : read(selectDevice).speed);

function savePosition(positionMs = playhead.get()) {
  const id = read(selectCurrentBriefing)?.id;
  store.dispatch(briefingChanged({ id, positionMs: Math.round(positionMs) }));
}

function release() {
  held = null;
  output?.unload();
}

async function load(kind) {
  const briefing = read(selectCurrentBriefing);
  const loading = { kind, ready: false, broken: false };
  held = loading;
  store.dispatch(playerChanged({ streamingId: kind === 'stream' ? briefing.id : null }));
  try {
    const track = await trackFor(kind, briefing, read(selectCurrentContent));
    if (held !== loading) return;
    loading.ready = true;
    output.setRate(speedFor(kind));
    const startMs = kind === 'bridge' ? 0 : playhead.get();
    output.load({ ...track, startMs, play: read(selectWantsSound) });
  } catch {
    if (held === loading) recover();
  }
}

async function recover() {
  const lost = held;
  if (lost.broken || lost.kind === 'bridge') return;
  lost.broken = true;
  // With no file to come, nothing else would notice that the server has let the stream go.
  if (lost.kind === 'file' || read(selectCurrentContent).unsaved) {
    const { id } = read(selectCurrentBriefing);
    const error = 'The audio could not be played.';
    store.dispatch(briefingChanged({ id, status: 'failed', kept: false, error }));
    return;
  }
  if (read(selectWantsSound)) setSound('waiting');
  followBriefing();
  await sleep(RELOAD_AFTER_MS);
  if (held === lost) load('stream');
}

function onOutput(state, positionMs) {
  wakeSleepers();
  if (!held?.ready || held.broken) return;
  if (state === 'broken') {
    recover();
  } else if (held.kind === 'bridge') {
    setSound(state === 'paused' ? 'paused' : 'waiting');
  } else if (state === 'ended') {
    release();
    store.dispatch(playerChanged({ sound: 'ended', streamingId: null }));
    playhead.set(read(selectCurrentBriefing).durationMs ?? playhead.get());
    savePosition(0);
  } else {
    if (positionMs !== undefined) playhead.set(positionMs);
    const unsavedMs = Math.abs(playhead.get() - read(selectCurrentBriefing).positionMs);
    if (state === 'paused' || unsavedMs > SAVE_EVERY_MS) savePosition();
    setSound(state);
  }
}

function bestKind() {
  const briefing = read(selectCurrentBriefing);
  if (briefing?.kept) return 'file';
  if (!briefing || briefing.status === 'failed') return null;
  if (briefing.status === 'ready' && read(selectCurrentContent).streamUrl) return 'stream';
  return bridging ? 'bridge' : null;
}

/** Gives the output the best source that the current briefing has. Runs on each store change. */
export function followBriefing() {
  const kind = bestKind();
  if (!output || kind === held?.kind) return;
  if (kind === null) {
    if (!held) return;
    release();
    store.dispatch(playerChanged({ streamingId: null }));
    return;
  }
  // Changing source would be heard, so a stream gives way to the file only in a silence.
  const undisturbed = held?.kind === 'stream' && read(selectSound) === 'playing';
  if (!undisturbed && (held || read(selectWantsSound))) load(kind);
}

export const hideControls = () => output?.hideControls();

export function openPlayback() {
  output = openOutput(onOutput);
  prepareArtwork();
}

/** Makes a briefing the current one. With `bridge`, music plays until it is ready. */
export function cue(id, { play, startMs = 0, bridge = false }) {
  if (held && held.kind !== 'bridge') savePosition();
  store.dispatch(playerChanged({ sound: 'paused', streamingId: null }));
  release();
  bridging = bridge;
  playhead.set(startMs);
  store.dispatch(briefingCued(id));
  if (play) setSound('waiting');
  if (id === null) hideControls();
}

export function play() {
  if (read(selectWantsSound)) return;
  if (read(selectSound) === 'ended') playhead.set(0);
  setSound('waiting');
  if (held?.ready) output.play();
}

export function pause() {
  if (!read(selectWantsSound)) return;
  output.pause();
  savePosition();
  setSound('paused');
}

export function seekTo(ms) {
  if (held?.kind === 'bridge') return;
  playhead.set(ms);
  savePosition();
  if (read(selectSound) === 'ended') setSound('paused');
  if (held?.kind === 'stream' && bestKind() === 'file') load('file');
  else if (held?.ready) output.seek(ms);
}

export const applySpeed = () => output.setRate(speedFor(held?.kind));

/** iOS leaves a stream waiting for ever after the connection drops, and reports no error. */
export function reloadIfStuck() {
  if (held?.kind === 'stream' && read(selectSound) === 'waiting') load('stream');
}
