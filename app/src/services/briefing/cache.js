import { deleteBriefing } from '../../api/briefing';
import {
  briefingChanged,
  briefingsDropped,
  selectBriefings,
  selectKeptBriefing,
  selectNewestBriefing,
} from '../../store/briefingsSlice';
import { selectPortfolio } from '../../store/librarySlice';
import { store } from '../../store/store';
import { keepOnly } from './files';
import { cancelJob } from './jobs';

export const removeStrayFiles = () => keepOnly(selectBriefings(store.getState()).map((b) => b.id));

/** Stops these briefings' work and removes them from the device and the server. */
export async function dropBriefings(briefings) {
  for (const { id, serverId } of briefings) {
    cancelJob(id);
    if (serverId) deleteBriefing(serverId);
  }
  store.dispatch(briefingsDropped(briefings.map(({ id }) => id)));
  await removeStrayFiles();
}

/** For when nobody waits on it: a file that cannot be removed now is swept at the next launch. */
export const discardBriefings = (briefings) => dropBriefings(briefings).catch(() => {});

/**
 * The cache's bound: for each portfolio, and for shared ones together, the last whole briefing
 * and a newer attempt. Whatever is in the player stays until it is left.
 */
function isWorthKeeping(state, briefing) {
  const { id, portfolioId } = briefing;
  if (portfolioId !== null && !selectPortfolio(state, portfolioId)) return false;
  return (
    id === state.player.currentId ||
    briefing === selectNewestBriefing(state, portfolioId) ||
    briefing === selectKeptBriefing(state, portfolioId)
  );
}

/** Applies the bound, and takes off the server whatever the device no longer needs from it. */
export function tidyBriefings() {
  const state = store.getState();
  const briefings = selectBriefings(state);
  const unwanted = briefings.filter((briefing) => !isWorthKeeping(state, briefing));
  if (unwanted.length > 0) {
    discardBriefings(unwanted);
    return;
  }
  const done = briefings.find(
    ({ id, serverId, kept, status }) =>
      serverId && (kept || status === 'failed') && id !== state.player.streamingId,
  );
  if (!done) return;
  deleteBriefing(done.serverId);
  store.dispatch(briefingChanged({ id: done.id, serverId: null }));
}
