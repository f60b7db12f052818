import { checkFileSize, MUSIC_FILE } from '#core/music/file.js';
import { Refusal } from '#core/refusal.js';
import { ProcessLost, startModelProcess } from '../models/model-process.js';

const CHILD = new URL('./child.js', import.meta.url);

const TOO_COSTLY = `This file took too much time or memory to read. It may be damaged, or longer than ${MUSIC_FILE.minutes} minutes.`;

/** A music file's `parts` as a track (`trackSchema`). Each is decoded by a process that ends with it. */
export async function readTrack(parts, { signal, timeoutMs = 90_000, memoryBytes = 2 ** 30 } = {}) {
  checkFileSize(parts.reduce((sum, { length }) => sum + length, 0));
  signal?.throwIfAborted();
  const child = startModelProcess(CHILD);
  signal?.addEventListener('abort', child.stop);
  try {
    for (const part of parts) await child.ask({ part }, timeoutMs);
    const { track, refusal } = await child.ask({ memoryBytes }, timeoutMs);
    if (refusal) throw new Refusal(...refusal);
    return track;
  } catch (error) {
    throw error instanceof ProcessLost ? new Refusal('too_costly', TOO_COSTLY) : error;
  } finally {
    child.stop();
    await child.ended;
  }
}
