import { pollBriefing } from '../../api/briefing';
import { isOnline } from '../../api/online';
import { selectBriefingsOnServer, selectCurrentBriefing } from '../../store/briefingsSlice';
import { selectBriefingToReplay } from '../../store/nowPlaying';
import { radioReset, selectRadioIsOn } from '../../store/radioSlice';
import { select, store } from '../../store/store';
import { isStillCurrent } from '../briefing/bounds';
import { dropAllBriefings, dropBriefings, sendDeletes } from '../briefing/cache';
import { postsAnswered, startJob } from '../briefing/jobs';
import { navigationRef } from '../platform/navigation';
import { retryNow } from '../platform/sleep';
import { cue, play } from './controls';

/** Choosing what to hear takes the player back from Radio Mode. */
function choose(id, options) {
  store.dispatch(radioReset());
  cue(id, options);
}

export const openPlayer = () => navigationRef.navigate('Player');

/** Opens the screen of whatever is on air. */
export const openOnAir = () => navigationRef.navigate(select(selectRadioIsOn) ? 'Radio' : 'Player');

/** Starts a fresh briefing for `{portfolioId}` or `{shared}`. It plays as soon as it can. */
export const generateBriefing = (subject) => choose(startJob(subject), { play: true });

/** Plays a briefing from where it was left. */
export function resumeBriefing(id) {
  if (select(selectCurrentBriefing)?.id === id) play();
  else choose(id, { play: true });
}

/** One tap: goes on with a briefing begun a moment ago, or makes one; offline, plays the last. */
export function playPortfolio(portfolioId) {
  const last = select(selectBriefingToReplay, portfolioId, isOnline());
  const isUnderWay = last?.positionMs > 0 && isStillCurrent(last.createdAt);
  if (isUnderWay || (last && !isOnline())) resumeBriefing(last.id);
  else generateBriefing({ portfolioId });
}

/**
 * Goes on with the current briefing if the server still has it, and otherwise makes it afresh.
 * Rejects when the server cannot be reached to tell.
 */
export async function retryBriefing() {
  const briefing = select(selectCurrentBriefing);
  if (briefing.status === 'failed') return generateBriefing(briefing);
  const { status } = await pollBriefing(briefing.serverId).catch((error) =>
    error.status === 404 ? { status: 'failed' } : Promise.reject(error),
  );
  if (select(selectCurrentBriefing)?.id !== briefing.id) return;
  if (status === 'failed') return generateBriefing(briefing);
  retryNow();
  play();
}

export function listenToShared({ code, name, items }) {
  generateBriefing({ shared: { code, name, items } });
  openPlayer();
}

/** Empties the player. A briefing that is still being made goes on, to be played later. */
export const closeBriefing = () => choose(null);

export function cancelBriefing() {
  const { id } = select(selectCurrentBriefing);
  closeBriefing();
  dropBriefings([id]);
}

/** Stops and removes every briefing. Resolves to `[{path}]` for those still on the server. */
export async function eraseBriefings() {
  closeBriefing();
  await dropAllBriefings();
  await postsAnswered();
  await sendDeletes();
  return select(selectBriefingsOnServer);
}
