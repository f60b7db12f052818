import { readFile } from 'node:fs/promises';
import { stream as startResampling } from '@audio/resample-polyphase';
import { LRUCache } from 'lru-cache';
import { recordingName } from '#core/built-in-themes.js';
import { letOthersIn } from '../concurrency/turns.js';
import { FILE_RATE, joined, SAMPLE_RATE, toSamples } from './format.js';
import { faded } from './level.js';
import { decodeMp3 } from './mp3.js';

export const RECORDINGS = new URL('../../themes/', import.meta.url);

/** MP3 smears a file's ends, so a bed's loop starts this far into its file. */
export const LOOP_START = toSamples(0.1);

/** Music is stored at the rate that players need. Its ends are faded, since MP3 leaves noise there. */
export async function decodeMusic(mp3) {
  const decoded = await decodeMp3(mp3);
  const resampler = startResampling({ from: FILE_RATE, to: SAMPLE_RATE });
  const chunks = [];
  for (let from = 0; from < decoded.length; from += FILE_RATE) {
    await letOthersIn();
    chunks.push(resampler.write(decoded.subarray(from, from + FILE_RATE)));
  }
  return faded(joined([...chunks, resampler.flush()]), 0.002, 0.02);
}

/** A recording decodes to about 1 MB. */
const files = new LRUCache({
  max: 24,
  ignoreFetchAbort: true,
  async fetchMethod(name) {
    const bytes = await readFile(new URL(name, RECORDINGS));
    return name.endsWith('.json') ? JSON.parse(bytes) : decodeMusic(bytes);
  },
});

/** The length in samples of a part's written bars, without their ringing. */
export const writtenLength = async (themeId, { reading, part }) =>
  (await files.fetch('manifest.json')).lengths[themeId][reading][part];

/** The samples of one `{reading, part, lead, drums}`. A bed is one exact turn of its loop. */
export async function loadRecording(themeId, variant) {
  const samples = await files.fetch(`${recordingName(themeId, variant)}.mp3`);
  if (variant.part !== 'bed') return samples;
  return samples.subarray(LOOP_START, LOOP_START + (await writtenLength(themeId, variant)));
}
