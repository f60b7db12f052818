// Voices each cohost's preview line into the app's assets. Needs ffmpeg.
import { spawnSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { COHOSTS } from '#core/cohosts.js';
import { openVoices } from '../server/voices/index.js';
import { SAMPLE_RATE } from '../server/voices/kokoro.js';

const FOLDER = fileURLToPath(new URL('../app/assets/previews/', import.meta.url));
const TARGET_LUFS = -16;
const PASSES = 3;

function ffmpeg(args, input) {
  const { status, stderr, error } = spawnSync('ffmpeg', ['-hide_banner', '-y', ...args], { input });
  if (status !== 0) throw error ?? new Error(`ffmpeg failed: ${stderr}`);
  return String(stderr);
}

function loudnessOf(path) {
  const report = ffmpeg(['-i', path, '-af', 'ebur128=framelog=verbose', '-f', 'null', '-']);
  return Number(report.match(/I:\s+(\S+) LUFS/)[1]);
}

function encode(samples, gainDb, path) {
  const filters = `volume=${gainDb}dB:precision=float,alimiter=limit=0.8:level=0,adelay=60,apad=pad_dur=0.15`;
  const source = ['-f', 's16le', '-ar', SAMPLE_RATE, '-ac', 1, '-i', '-'];
  ffmpeg([...source, '-af', filters, '-b:a', '48k', '-bitexact', path], samples);
}

/** The limiter and the encoder both take a little loudness, so the gain is found by measuring. */
function encodeAtTarget(samples, path) {
  let gainDb = 0;
  for (let pass = 0; pass < PASSES; pass++) {
    encode(samples, gainDb, path);
    gainDb += TARGET_LUFS - loudnessOf(path);
  }
  encode(samples, gainDb, path);
}

await mkdir(FOLDER, { recursive: true });
const voices = await openVoices({ modelsDir: process.env.MODELS_DIR, processes: 1 });
try {
  for (const { id, voice, preview } of COHOSTS) {
    const path = `${FOLDER}${id}.mp3`;
    encodeAtTarget(await voices.speak({ voice, spoken: preview }), path);
    console.log(`${id}: ${loudnessOf(path)} LUFS`);
  }
} finally {
  await voices.close();
}

const entries = COHOSTS.map(({ id }) => `  ${id}: require('./${id}.mp3'),\n`).join('');
const header = '// Written by scripts/render-previews.js.\n';
await writeFile(`${FOLDER}index.js`, `${header}export const PREVIEWS = {\n${entries}};\n`);
