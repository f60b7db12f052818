import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../platform/navigation';
import {
  selectBriefing,
  selectCurrentBriefing,
  selectKeptBriefing,
} from '../../store/briefingsSlice';
import { selectDevice } from '../../store/deviceSlice';
import { selectSound, selectWantsSound } from '../../store/playerSlice';
import {
  radioEnded,
  radioStarted,
  selectRadio,
  selectUpNext,
  portfolioReached,
  portfolioFellBack,
} from '../../store/radioSlice';
import { store } from '../../store/store';
import { watch } from '../../store/watch';
import { discardBriefings } from '../briefing/cache';
import { startJob } from '../briefing/jobs';
import { restoreTranscript } from '../briefing/transcripts';
import { cue } from '../playback/playback';
import { playhead } from '../playback/playhead';
import { checkRadioMode } from './subscription';

// Late enough for fresh prices, early enough for the next briefing to be waiting.
const PREPARE_AHEAD_MS = 60_000;
const PREPARED_PATIENCE_MS = 8000;
const PREPARED_KEEPS_MS = 15 * 60_000;

let preparedId = null;
let advancing = false;

const read = (selector, ...args) => selector(store.getState(), ...args);
const isOn = () => read(selectRadio).phase === 'on';

function prepareNext(positionMs) {
  if (!isOn() || preparedId || advancing) return;
  const durationMs = read(selectCurrentBriefing)?.durationMs;
  const [next] = read(selectUpNext);
  if (!next || !durationMs) return;
  if ((durationMs - positionMs) / read(selectDevice).speed > PREPARE_AHEAD_MS) return;
  preparedId = startJob({ portfolioId: next.id }, { patienceMs: PREPARED_PATIENCE_MS });
}

function takePrepared() {
  const prepared = read(selectBriefing, preparedId);
  preparedId = null;
  return prepared;
}

function discard(prepared) {
  if (prepared && !prepared.kept) discardBriefings([prepared]);
}

/** The prepared briefing, unless it failed, the list changed, or a long pause made it old. */
function briefingFor(portfolioId) {
  const prepared = takePrepared();
  const usable =
    prepared?.portfolioId === portfolioId &&
    prepared.status !== 'failed' &&
    Date.now() - Date.parse(prepared.createdAt) < PREPARED_KEEPS_MS;
  if (usable) return prepared.id;
  discard(prepared);
  return startJob({ portfolioId });
}

function end(phase) {
  store.dispatch(radioEnded(phase));
  cue(null, { play: false });
  if (phase !== 'locked' || !navigationRef.isReady()) return;
  const open = navigationRef.getCurrentRoute().name === 'Radio' ? 'replace' : 'push';
  navigationRef.dispatch(StackActions[open]('Paywall', { thenRadio: true }));
}

/** Goes on to the next portfolio, if the entitlement still holds. */
export async function advanceRadio({ play = true } = {}) {
  if (advancing) return;
  advancing = true;
  const entitled = await checkRadioMode();
  advancing = false;
  if (!isOn()) return;
  const [next] = read(selectUpNext);
  if (!entitled) return end('locked');
  if (!next) return end('finished');
  store.dispatch(portfolioReached(next.id));
  cue(briefingFor(next.id), { play, bridge: true });
}

function fallBack() {
  const cached = read(selectKeptBriefing, read(selectCurrentBriefing).portfolioId);
  store.dispatch(portfolioFellBack(cached ? 'cached' : 'skipped'));
  // A failure must not start sound during a call or a pause.
  const play = read(selectWantsSound);
  if (!cached) return advanceRadio({ play });
  cue(cached.id, { play });
  restoreTranscript(cached.id);
}

export function startRadio() {
  if (isOn()) return;
  store.dispatch(radioStarted());
  advanceRadio();
}

/** Radio Mode moves by player and network events alone: timers stop on a locked Android phone. */
export function watchRadio() {
  const failedId = (state) => {
    const briefing = selectCurrentBriefing(state);
    return briefing?.status === 'failed' ? briefing.id : null;
  };
  const whileOn = (react) => (value) => isOn() && react(value);
  return [
    playhead.subscribe(prepareNext),
    watch(
      selectSound,
      whileOn((sound) => sound === 'ended' && advanceRadio()),
    ),
    watch(
      failedId,
      whileOn((id) => id && fallBack()),
    ),
    watch(isOn, (on) => on || discard(takePrepared())),
  ];
}
