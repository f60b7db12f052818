import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { respell } from '#core/speech/pronunciation.js';
import { shareJobs } from './shared-jobs.js';

// About 45 minutes of speech.
const CACHE_BYTES = 128 * 1024 * 1024;

/**
 * Voices each line once. `edition` names all that shapes the sound apart from the line itself,
 * so that nothing voiced by an earlier model is served. Callers get their own copy of the samples.
 */
export function openLines({ run, kept, edition, log, cacheBytes = CACHE_BYTES }) {
  const pinned = new Map();
  const recent = new LRUCache({
    maxSize: cacheBytes,
    sizeCalculation: (samples) => samples.byteLength + 1,
  });
  const voiceOnce = shareJobs(async (job, key) => {
    const samples = await run(job);
    if (typeof key === 'string') recent.set(key, samples);
    return samples;
  });

  const keyOf = ({ voice, spoken }) =>
    createHash('sha256')
      .update(JSON.stringify([edition, voice.id, voice.speed ?? 1, respell(spoken)]))
      .digest('hex');

  async function speak({ voice, spoken, personal, startBy = Infinity, signal }) {
    const line = { voice, spoken };
    if (personal) return voiceOnce(Symbol('personal'), { line, startBy, signal });
    const key = keyOf(line);
    const known = pinned.get(key) ?? recent.get(key);
    return (known ?? (await voiceOnce(key, { line, startBy, signal }))).slice();
  }

  async function keepOne({ voice, spoken }) {
    const key = keyOf({ voice, spoken });
    let samples = await kept.read(key);
    if (!samples) {
      samples = await speak({ voice, spoken });
      await kept
        .write(key, samples)
        .catch(({ code }) => log?.warn(`A voiced line could not be kept on disk (${code}).`));
    }
    pinned.set(key, samples);
    recent.delete(key);
  }

  /** Voices lines ahead, behind any that a listener waits for, and never evicts them. */
  async function keep(lines, { onProgress } = {}) {
    let done = 0;
    await Promise.all(
      lines.map(async (line) => {
        await keepOne(line);
        onProgress?.({ label: 'Voicing the greetings', done: ++done, total: lines.length });
      }),
    );
  }

  return { speak, keep };
}
