import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { READINGS, THEMES } from '#core/themes.js';
import { SAMPLE_RATE, toSamples } from '../server/audio/format.js';
import { openMp3Encoder } from '../server/audio/mp3.js';
import { LOOP_MARGIN, RECORDINGS, recordingFile } from '../server/audio/recordings.js';
import { PARTS } from './arrange.js';
import { faded } from './filters.js';
import { loadSoundFont } from './perform.js';
import { record } from './record.js';
import bridge from './scores/bridge.js';
import { SCORES } from './scores/index.js';

const SOUNDFONT = process.env.SOUNDFONT ?? '/usr/share/sounds/sf3/MuseScore_General_Lite.sf3';
const APP_ASSETS = new URL('../app/assets/themes/', import.meta.url);
const WAVEFORM_BARS = 40;

/** Kilobits and rate. The server's copies stay at the mix's rate, and only its decoder reads them. */
const ENCODING = { server: [96, SAMPLE_RATE], app: [64] };
const APP_CLIPS = {
  intro: ['bright', 'intro'],
  darkIntro: ['dark', 'intro'],
  bed: ['bright', 'bed'],
  sting: ['bright', 'sting'],
  outro: ['bright', 'outro'],
};

async function saveMp3(file, samples, encoding) {
  const encoder = await openMp3Encoder(...encoding);
  await writeFile(file, Buffer.concat([encoder.encode(samples), encoder.finish()]));
}

const withMargins = (loop) =>
  Float32Array.from([...loop.subarray(-LOOP_MARGIN), ...loop, ...loop.subarray(0, LOOP_MARGIN)]);

/** The height of each bar of a card's waveform, from 0 to 100. */
function waveformOf(samples) {
  const step = Math.floor(samples.length / WAVEFORM_BARS);
  const powers = Array.from({ length: WAVEFORM_BARS }, (_, bar) =>
    samples.subarray(bar * step, (bar + 1) * step).reduce((sum, sample) => sum + sample ** 2, 0),
  );
  return powers.map((power) => Math.round(100 * (power / Math.max(...powers)) ** 0.75));
}

/** Metro bundles only what is required by a literal path, so the app's index is written out. */
function appIndex(waveforms) {
  const entries = THEMES.flatMap(({ id }) => [
    `  ${id}: {`,
    ...Object.keys(APP_CLIPS).map((clip) => `    ${clip}: require('./${id}-${clip}.mp3'),`),
    `    waveform: [${waveforms[id].join(', ')}],`,
    '  },',
  ]);
  return [
    '// Written by `npm run render:themes`.',
    "export const BRIDGE = require('./bridge.mp3');\n",
    '// prettier-ignore',
    'export const THEME_CLIPS = {',
    ...entries,
    '};\n',
  ].join('\n');
}

async function renderTheme(soundFont, id) {
  const [takes, lengths] = [{}, {}];
  for (const reading of READINGS) {
    takes[reading] = {};
    for (const part of PARTS) {
      const { samples, written } = await record(soundFont, SCORES[id], reading, part);
      takes[reading][part] = samples;
      lengths[`${id}-${reading}-${part}`] = { samples: samples.length, written };
      const stored = part === 'bed' ? withMargins(samples) : samples;
      await saveMp3(recordingFile(id, reading, part), stored, ENCODING.server);
    }
  }
  for (const [clip, [reading, part]] of Object.entries(APP_CLIPS)) {
    const samples = faded(takes[reading][part], toSamples(0.002), toSamples(0.05));
    await saveMp3(new URL(`${id}-${clip}.mp3`, APP_ASSETS), samples, ENCODING.app);
  }
  return { lengths, waveform: waveformOf(takes.bright.intro) };
}

if (!existsSync(SOUNDFONT)) {
  console.error(`No SoundFont at ${SOUNDFONT}.`);
  console.error('Install musescore-general-soundfont-small, or set SOUNDFONT to its .sf3 file.');
  process.exit(1);
}
const soundFont = await loadSoundFont(SOUNDFONT);
await Promise.all([RECORDINGS, APP_ASSETS].map((folder) => mkdir(folder, { recursive: true })));

const [lengths, waveforms] = [{}, {}];
for (const [index, { id, name }] of THEMES.entries()) {
  console.log(`${index + 1}/${THEMES.length} ${name}`);
  const theme = await renderTheme(soundFont, id);
  Object.assign(lengths, theme.lengths);
  waveforms[id] = theme.waveform;
}
const waiting = await record(soundFont, bridge, 'bright', 'intro');
const quietly = waiting.samples.map((sample) => sample / 2);
await saveMp3(new URL('bridge.mp3', APP_ASSETS), quietly, ENCODING.app);
await writeFile(new URL('index.js', APP_ASSETS), appIndex(waveforms));
const manifest = JSON.stringify({ version: 1, lengths }, null, 2);
await writeFile(new URL('manifest.json', RECORDINGS), `${manifest}\n`);
