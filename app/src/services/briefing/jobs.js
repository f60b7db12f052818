import { randomUUID } from 'expo-crypto';
import { Refusal } from '#core/refusal.js';
import { deleteBriefing, postBriefing } from '../../api/briefing';
import { briefingAdded, briefingChanged, selectBriefing } from '../../store/briefingsSlice';
import { selectPortfolio, selectPreferences } from '../../store/librarySlice';
import { contentChanged } from '../../store/playerSlice';
import { store } from '../../store/store';
import { sleep } from '../platform/sleep';
import { followUntilKept } from './follow';
import { restoreTranscript, saveTranscript } from './transcripts';
import { buildRequest } from './request';

/** How long news and fundamentals may take while the listener waits for sound. */
const PATIENCE_MS = 400;
const QUEUE_MS = 30_000;

const running = new Map();

const fail = (id, error) => store.dispatch(briefingChanged({ id, status: 'failed', error }));

async function run(id, work) {
  const controller = new AbortController();
  running.set(id, controller);
  try {
    await work(controller.signal);
  } catch (error) {
    fail(id, error.message);
  } finally {
    running.delete(id);
  }
}

/** A server that is full, or still loading its voices, is asked again for a while. */
async function postWhenThereIsRoom(id, request, signal) {
  const giveUpAt = Date.now() + QUEUE_MS;
  for (;;) {
    if (signal.aborted) throw new Refusal('cancelled', 'The briefing was cancelled.');
    try {
      return await postBriefing(request);
    } catch (error) {
      const waitMs = (error.retryAfterSeconds ?? 2) * 1000;
      if (![429, 503].includes(error.status) || Date.now() + waitMs > giveUpAt) throw error;
      store.dispatch(contentChanged({ id, queued: true }));
      await sleep(waitMs);
    }
  }
}

async function generate(briefing, patienceMs, signal) {
  const { id } = briefing;
  const request = await buildRequest(store.getState(), briefing, { patienceMs });
  const serverId = await postWhenThereIsRoom(id, request, signal);
  if (signal.aborted) return deleteBriefing(serverId);
  const { quotes } = request;
  const quotesAsOf = new Date(Math.max(...quotes.map(({ asOf }) => Date.parse(asOf) || 0)));
  store.dispatch(briefingChanged({ id, serverId, quotesAsOf: quotesAsOf.toISOString() }));
  store.dispatch(contentChanged({ id, quotes, queued: false }));
  // Saved early for a restart part-way; a full disk is reported when the audio is kept.
  saveTranscript(id).catch(() => {});
  await followUntilKept(id, serverId, signal);
}

/** Starts a briefing for `{portfolioId}` or `{shared: {code, name, items}}`, and returns its id. */
export function startJob({ portfolioId = null, shared = null }, { patienceMs = PATIENCE_MS } = {}) {
  const state = store.getState();
  const { cohostIds, length } = selectPreferences(state);
  const briefing = {
    id: randomUUID(),
    portfolioId,
    shared,
    title: (shared ?? selectPortfolio(state, portfolioId)).name,
    cohostIds,
    length,
    status: 'generating',
    error: null,
    createdAt: new Date().toISOString(),
    quotesAsOf: null,
    serverId: null,
    kept: false,
    durationMs: null,
    positionMs: 0,
  };
  store.dispatch(briefingAdded(briefing));
  run(briefing.id, (signal) => generate(briefing, patienceMs, signal));
  return briefing.id;
}

/** Picks up a briefing that closing the app cut off. */
export function resumeJob(id) {
  const { serverId } = selectBriefing(store.getState(), id);
  if (!serverId) {
    fail(id, 'The app was closed before this briefing could start.');
    return;
  }
  store.dispatch(briefingChanged({ id, status: 'generating' }));
  run(id, async (signal) => {
    await restoreTranscript(id);
    await followUntilKept(id, serverId, signal);
  });
}

export const cancelJob = (id) => running.get(id)?.abort();
