import { readFile } from 'node:fs/promises';
import { toSamples } from './format.js';
import { decodeMp3 } from './mp3.js';

export const RECORDINGS = new URL('./themes/', import.meta.url);

/** MP3 smears a file's two ends, so a bed is stored with this much of its own loop around it. */
export const LOOP_MARGIN = toSamples(0.1);

export const recordingFile = (themeId, reading, part) =>
  new URL(`${themeId}-${reading}-${part}.mp3`, RECORDINGS);

const loaded = new Map();

/** Loads each thing once. All of the recordings together decode to about 55 MB. */
function once(key, load) {
  if (!loaded.has(key)) {
    const loading = load();
    loaded.set(key, loading);
    loading.catch(() => loaded.delete(key));
  }
  return loaded.get(key);
}

/** A part's length in `samples`, and the length of its `written` bars without their ringing. */
export async function lengthOf(themeId, reading, part) {
  const { lengths } = await once('manifest', async () =>
    JSON.parse(await readFile(new URL('manifest.json', RECORDINGS), 'utf8')),
  );
  return lengths[`${themeId}-${reading}-${part}`];
}

export function loadRecording(themeId, reading, part) {
  const file = recordingFile(themeId, reading, part);
  return once(file.href, async () => {
    const { samples } = await lengthOf(themeId, reading, part);
    const from = part === 'bed' ? LOOP_MARGIN : 0;
    return (await decodeMp3(await readFile(file))).subarray(from, from + samples);
  });
}
