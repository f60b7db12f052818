import { postBriefing } from '../../api/briefing';
import { briefingAccepted, briefingAdded, briefingChanged } from '../../store/briefingsSlice';
import { contentChanged } from '../../store/contentsSlice';
import { selectOwnCohosts, selectPortfolio, selectPreferences } from '../../store/librarySlice';
import { select, store } from '../../store/store';
import { newId } from '../platform/random';
import { sleep } from '../platform/sleep';
import { followUntilKept } from './follow';
import { buildRequest } from './request';
import { withinTimeLimit } from './timeLimit';
import { restoreTranscript } from './transcripts';

// Short of the time limit, so that a full server's own words are the reason that is shown.
const QUEUE_MS = 28_000;

const controllers = new Map();
const postsInFlight = new Set();

async function run(id, work) {
  const controller = new AbortController();
  controllers.set(id, controller);
  const failure = await work(controller.signal).catch((error) => error);
  controllers.delete(id);
  if (controller.signal.aborted) return;
  // Whatever outlasted the time limit stops here.
  controller.abort();
  if (failure) store.dispatch(briefingChanged({ id, status: 'failed', error: failure.message }));
  store.dispatch(contentChanged({ id, reconnecting: false }));
}

async function post(id, request) {
  const serverId = await postBriefing(request);
  store.dispatch(briefingAccepted({ id, serverId }));
  return serverId;
}

/** A server that is full, or still loading its voices, is asked again for a while. */
async function postWhenThereIsRoom(id, request, signal) {
  const giveUpAt = Date.now() + QUEUE_MS;
  while (!signal.aborted) {
    const posting = post(id, request).finally(() => postsInFlight.delete(posting));
    postsInFlight.add(posting);
    try {
      return await posting;
    } catch (error) {
      const waitMs = (error.retryAfterSeconds ?? 2) * 1000;
      const isFull = [429, 503].includes(error.status);
      if (!isFull || signal.aborted || Date.now() + waitMs > giveUpAt) throw error;
      store.dispatch(contentChanged({ id, queued: true }));
      await sleep(waitMs);
    }
  }
}

async function submit(briefing, options, signal) {
  const { id } = briefing;
  const { request, notice } = await buildRequest(store.getState(), briefing, {
    ...options,
    signal,
  });
  if (signal.aborted) return;
  const { quotes, gains } = request;
  const latest = new Date(Math.max(...quotes.map(({ asOf }) => Date.parse(asOf) || 0)));
  const speaksGains = gains ? briefing.speaksGains : 'off';
  store.dispatch(briefingChanged({ id, quotesAsOf: latest.toISOString(), speaksGains }));
  store.dispatch(contentChanged({ id, quotes, notice }));
  return postWhenThereIsRoom(id, request, signal);
}

function newBriefing({ portfolioId = null, shared = null }) {
  const { cohostIds, length, speakGains } = select(selectPreferences);
  return {
    id: newId(),
    portfolioId,
    shared,
    title: (shared ?? select(selectPortfolio, portfolioId)).name,
    cohostIds,
    ownCohosts: select(selectOwnCohosts).filter(({ id }) => cohostIds.includes(id)),
    length,
    speaksGains: (!shared && speakGains) || 'off',
    status: 'generating',
    error: null,
    createdAt: new Date().toISOString(),
    quotesAsOf: null,
    serverId: null,
    kept: false,
    bytes: 0,
    durationMs: null,
    positionMs: 0,
  };
}

/**
 * Starts a briefing for `{portfolioId}` or `{shared: {code, name, items}}`, and returns its id.
 * `options` are `buildRequest`'s.
 */
export function startJob(subject, options) {
  const briefing = newBriefing(subject);
  const { id } = briefing;
  store.dispatch(briefingAdded(briefing));
  run(id, async (signal) => {
    const serverId = await withinTimeLimit(submit(briefing, options, signal));
    if (!signal.aborted) await followUntilKept({ id, serverId, signal }, { isWaiting: true });
  });
  return id;
}

/** Picks up a briefing that closing the app cut off. */
export const resumeJob = ({ id, serverId }) =>
  run(id, async (signal) => {
    if (!serverId) throw new Error('The app was closed before this briefing could start.');
    await restoreTranscript(id);
    await followUntilKept({ id, serverId, signal }, { isWaiting: false });
  });

export const hasJob = (id) => controllers.has(id);

export const cancelJob = (id) => controllers.get(id)?.abort();

/** Resolves when every briefing that the server may have been sent has its id in the store. */
export const postsAnswered = () => Promise.allSettled(postsInFlight);
