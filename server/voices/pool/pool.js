import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '#core/refusal.js';
import { ProcessLost, startModelProcess } from '../../models/model-process.js';

const TRIES = 3;
const LOAD_TIMEOUT_MS = 180_000;
const RESTART_DELAY_MS = 1000;
/** A job is urgent from this long before its `startBy`. */
const URGENT_MS = 2000;

const msUntilUrgent = ({ job }) => job.startBy - URGENT_MS - Date.now();

const voicingFailed = (message) => new Refusal('voicing_failed', message, { status: 502 });

// Long enough for a voice several times slower than real time, and longer on each try.
const defaultPatienceMs = (job) => (15_000 + 100 * job.line.spoken.length) * job.tries;

/**
 * Keeps `size` voice processes running. A job is `{line, startBy, signal}`, and whichever waiting
 * job must start soonest goes next; its `startBy` may change while it waits.
 */
export async function openPool({ size, load, log, script, patienceMs = defaultPatienceMs }) {
  const living = new Set();
  const ready = new Set();
  const idle = new Set();
  const waiting = new Set();
  const hurrying = new Set();
  let lookAgain;
  let closed = false;

  function failWaiting(error) {
    for (const entry of waiting) entry.reject(error);
    waiting.clear();
  }

  async function start() {
    const voice = startModelProcess(script);
    living.add(voice);
    voice.ended.then(() => living.delete(voice));
    await voice.ask({ load }, LOAD_TIMEOUT_MS).catch((error) => {
      voice.stop();
      throw voicingFailed(`The voices could not be loaded: ${error.message}`);
    });
    ready.add(voice);
    idle.add(voice);
    voice.ended.then(() => replace(voice));
    dispatch();
  }

  async function replace(voice) {
    ready.delete(voice);
    idle.delete(voice);
    if (!closed) log?.warn('A voice process stopped; starting another.');
    while (!closed) {
      try {
        return await start();
      } catch (error) {
        if (ready.size === 0) failWaiting(error);
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  async function work(voice, entry) {
    entry.tries += 1;
    if (msUntilUrgent(entry) <= 0) hurrying.add(entry);
    try {
      const reply = voice.ask({ line: entry.line }, patienceMs(entry));
      entry.resolve((await reply.finally(() => hurrying.delete(entry))).samples);
    } catch (error) {
      const lost = error instanceof ProcessLost;
      const retry = lost && entry.tries < TRIES && !closed && !entry.job.signal?.aborted;
      if (retry) waiting.add(entry);
      else entry.reject(voicingFailed(error.message));
      if (lost) return dispatch();
    }
    if (ready.has(voice)) idle.add(voice);
    dispatch();
  }

  function dispatch() {
    clearTimeout(lookAgain);
    for (const voice of idle) {
      if (waiting.size === 0) return;
      const next = [...waiting].reduce((a, b) => (b.job.startBy < a.job.startBy ? b : a));
      // The mixer needs a core too, and would take it from the urgent jobs.
      if (idle.size === 1 && hurrying.size > 0 && msUntilUrgent(next) > 0) {
        lookAgain = setTimeout(dispatch, Math.min(msUntilUrgent(next), URGENT_MS)).unref();
        return;
      }
      waiting.delete(next);
      idle.delete(voice);
      work(voice, next);
    }
  }

  async function run(job) {
    if (closed) throw voicingFailed('The voices are closed.');
    job.signal?.throwIfAborted();
    const entry = { job, line: job.line, tries: 0 };
    const samples = new Promise((resolve, reject) => Object.assign(entry, { resolve, reject }));
    function cancel() {
      waiting.delete(entry);
      entry.reject(job.signal.reason);
    }
    if (job.signal) setMaxListeners(0, job.signal);
    job.signal?.addEventListener('abort', cancel);
    waiting.add(entry);
    // Lines come in bursts, and the most urgent is not always the first.
    setImmediate(dispatch);
    return samples.finally(() => job.signal?.removeEventListener('abort', cancel));
  }

  async function close() {
    closed = true;
    failWaiting(voicingFailed('The voices are closed.'));
    for (const voice of living) voice.stop();
    await Promise.all([...living].map((voice) => voice.ended));
  }

  await Promise.all(Array.from({ length: size }, start)).catch(async (error) => {
    await close();
    throw error;
  });
  return { run, close, pids: () => [...ready].map((voice) => voice.pid) };
}
