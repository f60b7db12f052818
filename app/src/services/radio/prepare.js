import { addListener } from '@reduxjs/toolkit';
import { GAINS_LEVELS } from '../../store/briefingsFormat';
import { selectBriefing, selectCurrentBriefing } from '../../store/briefingsSlice';
import { selectSegments } from '../../store/contentsSlice';
import { selectDevice } from '../../store/deviceSlice';
import { selectPreferences } from '../../store/librarySlice';
import {
  preparedChanged,
  selectRadio,
  selectRadioIsOn,
  selectUpNext,
} from '../../store/radioSlice';
import { select, store } from '../../store/store';
import { isStillCurrent } from '../briefing/bounds';
import { dropBriefings } from '../briefing/cache';
import { startJob } from '../briefing/jobs';

// Late enough for fresh prices, early enough for the next briefing to be waiting.
const PREPARE_AHEAD_MS = 60_000;
const PATIENCE_MS = 8000;

const selectPrepared = (state) => selectBriefing(state, selectRadio(state).preparedId);

/** Whether a briefing says no more than "Speak my gains" now allows, and so may play by itself. */
export const mayPlayUnasked = (state, { speaksGains }) =>
  GAINS_LEVELS.indexOf(speaksGains) <=
  GAINS_LEVELS.indexOf(selectPreferences(state).speakGains ?? 'off');

/** Starts on the next portfolio's briefing when the one on air is near its end. */
export function prepareNext(positionMs) {
  const { phase, preparedId } = select(selectRadio);
  if (phase !== 'on' || preparedId) return;
  const durationMs = select(selectCurrentBriefing)?.durationMs;
  const [next] = select(selectUpNext);
  if (!next || !durationMs || positionMs === 0) return;
  if ((durationMs - positionMs) / select(selectDevice).speed > PREPARE_AHEAD_MS) return;
  const stillToHear = select(selectSegments).filter(({ endMs }) => endMs > positionMs);
  const id = startJob({ portfolioId: next.id }, { patienceMs: PATIENCE_MS, stillToHear });
  store.dispatch(preparedChanged(id));
}

function withdraw(prepared) {
  if (prepared && !prepared.kept) dropBriefings([prepared.id]);
}

/** The id of the prepared briefing if it is still right for this turn, or else of a new one. */
export function briefingFor(portfolioId) {
  const prepared = select(selectPrepared);
  store.dispatch(preparedChanged(null));
  const usable =
    prepared?.portfolioId === portfolioId &&
    prepared.status !== 'failed' &&
    select(mayPlayUnasked, prepared) &&
    isStillCurrent(prepared.createdAt);
  if (usable) return prepared.id;
  withdraw(prepared);
  return startJob({ portfolioId });
}

export const withdrawOnStop = addListener({
  predicate: (_action, state, before) => selectRadioIsOn(before) && !selectRadioIsOn(state),
  async effect(_action, api) {
    const prepared = selectPrepared(api.getOriginalState());
    // The listener may have stopped Radio Mode by choosing this very briefing.
    await Promise.resolve();
    if (prepared?.id !== select(selectCurrentBriefing)?.id) withdraw(prepared);
  },
});
