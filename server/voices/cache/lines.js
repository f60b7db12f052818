import { createHash } from 'node:crypto';
import { respell } from '#core/speech/pronunciation.js';
import { createSharedWork } from '../../concurrency/shared-work.js';

/**
 * Voices each public line once. `edition` names all that shapes the sound apart from the line itself,
 * so that nothing voiced by an earlier model is served. Callers get their own copy of the samples.
 */
export function openLines({ run, kept, recent, edition, log }) {
  const keptKeys = new Set();
  const inFlight = createSharedWork();
  let hasWarned = false;

  function keyOf({ voice: { id, speed = 1, blend }, spoken }) {
    const second = blend ? [blend.id, blend.weight] : [];
    return createHash('sha256')
      .update(JSON.stringify([edition, id, speed, respell(spoken), ...second]))
      .digest('hex');
  }

  function warnOnce({ code }) {
    if (!hasWarned) log?.warn(`Voiced lines cannot be kept on disk (${code}).`);
    hasWarned = true;
  }

  async function findOrVoice(key, line, { signal, callers }) {
    const known = (keptKeys.has(key) && (await kept.read(key))) || (await recent.read(key));
    if (known) return known;
    const samples = await run({
      line,
      signal,
      get startBy() {
        return Math.min(...[...callers].map(({ startBy }) => startBy));
      },
    });
    await recent.write(key, samples).catch(warnOnce);
    return samples;
  }

  async function speak({ voice, spoken, personal, startBy = Infinity, signal }) {
    const line = { voice, spoken };
    if (personal) return run({ line, startBy, signal });
    const key = keyOf(line);
    const start = (work) => findOrVoice(key, line, work);
    return (await inFlight.run(key, start, { startBy, signal })).slice();
  }

  async function keepOne({ voice, spoken }) {
    const key = keyOf({ voice, spoken });
    keptKeys.add(key);
    if (await kept.has(key)) return;
    await kept.write(key, await speak({ voice, spoken })).catch(warnOnce);
  }

  /** Voices lines ahead, behind any that a listener waits for, and keeps them across restarts. */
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
