import { mkdir, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { levelled } from '../server/audio/level.js';
import { openMp3Encoder } from '../server/audio/mp3.js';
import { openVoices } from '../server/voices/index.js';
import { SAMPLE_RATE } from '../server/voices/model/kokoro.js';

// Encoding takes a little away, which leaves a briefing's -16.
const LUFS = -15.5;
const KILOBITS = 64;
// Some players swallow the very end of a file.
const TAIL = new Float32Array(0.15 * SAMPLE_RATE);

async function toMp3(samples) {
  const wave = Float32Array.from(samples, (value) => value / 32768);
  const { encode, finish } = await openMp3Encoder(KILOBITS);
  return Buffer.concat([encode(await levelled(wave, LUFS)), encode(TAIL), finish()]);
}

/** Voices `lines`, each `{name, voice, spoken}`, into app/assets/`folderName`, with an index. */
export async function renderSpokenAssets(folderName, lines) {
  const folder = new URL(`../app/assets/${folderName}/`, import.meta.url);
  await mkdir(folder, { recursive: true });
  const voices = await openVoices({ modelsDir: process.env.MODELS_DIR, processes: 1 });
  try {
    for (const { name, voice, spoken } of lines) {
      const samples = await voices.speak({ voice, spoken });
      await writeFile(new URL(`${name}.mp3`, folder), await toMp3(samples));
    }
  } finally {
    await voices.close();
  }
  const header = `// Written by scripts/${basename(process.argv[1])}.\n`;
  const entries = lines.map(({ name }) => `  ${name}: require('./${name}.mp3'),\n`).join('');
  const index = `${header}export const ${folderName.toUpperCase()} = {\n${entries}};\n`;
  await writeFile(new URL('index.js', folder), index);
}
