import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { respell } from '#core/speech/pronunciation.js';
import { createSharedWork } from '../../concurrency/shared-work.js';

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
  const inFlight = createSharedWork();

  function keyOf({ voice: { id, speed = 1, blend }, spoken }) {
    const second = blend ? [blend.id, blend.weight] : [];
    return createHash('sha256')
      .update(JSON.stringify([edition, id, speed, respell(spoken), ...second]))
      .digest('hex');
  }

  async function voiceForAll(key, line, { signal, callers }) {
    const samples = await run({
      line,
      signal,
      get startBy() {
        return Math.min(...[...callers].map(({ startBy }) => startBy));
      },
    });
    recent.set(key, samples);
    return samples;
  }

  async function speak({ voice, spoken, personal, startBy = Infinity, signal }) {
    const line = { voice, spoken };
    if (personal) return run({ line, startBy, signal });
    const key = keyOf(line);
    const samples =
      pinned.get(key) ??
      recent.get(key) ??
      (await inFlight.run(key, (work) => voiceForAll(key, line, work), { startBy, signal }));
    return samples.slice();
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
