import { StackActions } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { selectCurrentBriefing, selectKeptBriefings } from '../../store/briefingsSlice';
import { selectCurrentContent } from '../../store/contentsSlice';
import { onChange, whenever } from '../../store/listeners';
import {
  playRequested,
  selectPlayer,
  selectSound,
  selectWantsSound,
} from '../../store/playerSlice';
import {
  outcomeChanged,
  portfolioReached,
  radioAdvancing,
  radioEnded,
  radioReset,
  selectRadio,
  selectRadioIsOn,
  selectUpNext,
} from '../../store/radioSlice';
import { select, store } from '../../store/store';
import { isStillCurrent } from '../briefing/bounds';
import { startJob } from '../briefing/jobs';
import { navigationRef } from '../platform/navigation';
import { cue } from '../playback/controls';
import { onceItLasts } from '../playback/onceItLasts';
import { signalLost } from '../playback/recovery';
import { briefingFor, mayPlayUnasked, withdrawOnStop } from './prepare';
import { checkRadioMode } from './subscription';

const UNANSWERED_MS = 8000;

const outcomes = () => select(selectRadio).reached.map(({ outcome }) => outcome);

function finish() {
  const all = outcomes();
  const announcement = ['saved', 'skipped'].find((outcome) => all.includes(outcome));
  const play = Boolean(announcement) && select(selectWantsSound);
  cue(null, play ? { play, announcement: `${announcement}Ending` } : {});
  store.dispatch(radioEnded('finished'));
}

function lock() {
  cue(null);
  store.dispatch(radioEnded('locked'));
  if (!navigationRef.isReady()) return;
  const open = navigationRef.getCurrentRoute().name === 'Radio' ? 'replace' : 'push';
  navigationRef.dispatch(StackActions[open]('Paywall', { thenRadio: true, lockedAt: Date.now() }));
}

/** Goes on to the next portfolio, if the entitlement still holds. A pause or a call carries over. */
async function advance() {
  store.dispatch(radioAdvancing());
  const entitled = await checkRadioMode();
  if (select(selectRadio).phase !== 'advancing') return;
  const [next] = select(selectUpNext);
  if (!entitled) return lock();
  if (!next) return finish();
  const announcement = outcomes().at(-1) === 'skipped' ? 'skipped' : null;
  cue(briefingFor(next.id), { play: select(selectWantsSound), announcement });
  store.dispatch(portfolioReached(next.id));
}

export function playNextPortfolio() {
  advance();
  store.dispatch(playRequested());
}

/** Starts from the top, unless the listener has renewed straight after an expiry at `lockedAt`. */
export function startRadio({ lockedAt } = {}) {
  if (select(selectRadioIsOn)) return;
  if (!isStillCurrent(lockedAt)) store.dispatch(radioReset());
  cue(null);
  playNextPortfolio();
}

/** The latest kept briefing of the portfolio on air that may stand in for a new one. */
const selectStandIn = (state) =>
  selectKeptBriefings(state, selectCurrentBriefing(state).portfolioId).find((briefing) =>
    mayPlayUnasked(state, briefing),
  );

function fallBack() {
  const saved = select(selectStandIn);
  if (saved) {
    // Its cohosts will say "today", so each saved briefing is announced as one.
    const announcement = outcomes().at(-2) === 'saved' ? 'anotherSaved' : 'saved';
    cue(saved.id, { play: select(selectWantsSound), announcement, startMs: 0 });
  } else {
    advance();
  }
  store.dispatch(outcomeChanged(saved ? 'saved' : 'skipped'));
}

function remake({ portfolioId }) {
  cue(startJob({ portfolioId }), { play: select(selectWantsSound) });
  store.dispatch(outcomeChanged('fresh'));
}

/** Makes a selector for the id of the briefing on air, while `matches(briefing, state)` holds. */
const onAirAnd = (matches) => (state) => {
  const briefing = selectRadio(state).phase === 'on' && selectCurrentBriefing(state);
  return briefing && matches(briefing, state) ? briefing.id : null;
};

const selectEnded = onAirAnd((_briefing, state) => selectSound(state) === 'ended');
const selectFailed = onAirAnd(({ status }) => status === 'failed');
const selectSaysTooMuch = onAirAnd((briefing, state) => !mayPlayUnasked(state, briefing));
const selectUnanswered = onAirAnd(
  ({ status, serverId }, state) =>
    status === 'generating' &&
    !serverId &&
    !selectCurrentContent(state).queued &&
    selectStandIn(state),
);
const selectEmptied = (state) =>
  selectRadio(state).phase === 'on' && selectPlayer(state).currentId === null;

/** Radio Mode moves by player and network events alone: timers stop on a locked Android phone. */
export const radioListeners = [
  whenever(selectEnded, playNextPortfolio),
  whenever(selectEmptied, advance),
  whenever(selectFailed, fallBack),
  addListener({
    actionCreator: signalLost,
    effect: () => select(selectRadio).phase === 'on' && fallBack(),
  }),
  onceItLasts(selectUnanswered, UNANSWERED_MS, fallBack),
  onChange(selectSaysTooMuch, (id) => id && remake(select(selectCurrentBriefing))),
  withdrawOnStop,
];
