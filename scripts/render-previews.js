// Voices each cohost's preview line into the app's assets.
import { mkdir, writeFile } from 'node:fs/promises';
import { COHOSTS } from '#core/cohosts.js';
import { levelled } from '../server/audio/level.js';
import { openMp3Encoder } from '../server/audio/mp3.js';
import { openVoices } from '../server/voices/index.js';
import { SAMPLE_RATE } from '../server/voices/model/kokoro.js';

const FOLDER = new URL('../app/assets/previews/', import.meta.url);
// Encoding takes a little away, which leaves a briefing's -16.
const LUFS = -15.5;
const KILOBITS = 64;
// Some players swallow the very end of a file.
const TAIL = new Float32Array(0.15 * SAMPLE_RATE);

async function toMp3(samples) {
  const wave = await levelled(
    Float32Array.from(samples, (value) => value / 32768),
    LUFS,
  );
  const { encode, finish } = await openMp3Encoder(KILOBITS);
  return Buffer.concat([encode(wave), encode(TAIL), finish()]);
}

await mkdir(FOLDER, { recursive: true });
const voices = await openVoices({ modelsDir: process.env.MODELS_DIR, processes: 1 });
try {
  for (const { id, voice, preview } of COHOSTS) {
    const samples = await voices.speak({ voice, spoken: preview });
    await writeFile(new URL(`${id}.mp3`, FOLDER), await toMp3(samples));
  }
} finally {
  await voices.close();
}

const entries = COHOSTS.map(({ id }) => `  ${id}: require('./${id}.mp3'),\n`).join('');
const header = '// Written by scripts/render-previews.js.\n';
await writeFile(new URL('index.js', FOLDER), `${header}export const PREVIEWS = {\n${entries}};\n`);
