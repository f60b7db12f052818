// Renders the themes that are named, or all of them, and writes the indexes of their recordings.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import {
  isInApp,
  PARTS,
  READINGS,
  recordingName,
  remixOf,
  THEMES,
  variantsOf,
} from '#core/built-in-themes.js';
import { toSamples } from '../server/audio/format.js';
import { faded } from '../server/audio/level.js';
import { loadRecording, LOOP_START, RECORDINGS } from '../server/audio/recordings.js';
import { encodeMusic } from '../server/music/encode.js';
import { waveformOf } from '../server/music/waveform.js';
import { arrange } from './arrange.js';
import { master } from './master.js';
import { loadSoundFont, SOUNDFONT } from './perform.js';
import { SCORES } from './scores/index.js';

const APP_INDEX = new URL('../app/assets/themes/index.js', import.meta.url);

/** In mono, with nothing over 11 kHz, this spends more on each band than 128 does on a CD. */
const KILOBITS = 48;

/** The app plays a bed's whole file, so after the loop it carries on a little and fades away. */
function withMargins(loop) {
  const [before, after] = [loop.subarray(-LOOP_START), loop.subarray(0, toSamples(1.2))];
  return faded(Float32Array.from([...before, ...loop, ...after]), 0.04, 1);
}

async function renderTheme(soundFont, theme) {
  for (const variant of variantsOf(theme)) {
    const samples = await master(soundFont, SCORES[theme.id], variant);
    await writeFile(
      new URL(`${recordingName(theme.id, variant)}.mp3`, RECORDINGS),
      await encodeMusic(variant.part === 'bed' ? withMargins(samples) : samples, KILOBITS),
    );
  }
}

async function waveformLine(theme) {
  const intro = { reading: 'bright', part: 'intro', ...remixOf({}, theme) };
  return `  ${theme.id}: [${waveformOf(await loadRecording(theme.id, intro)).join(', ')}],`;
}

/** Metro bundles only what is required by a literal path, so the app's index is written out. */
async function appIndex() {
  const names = THEMES.flatMap((theme) =>
    variantsOf(theme)
      .filter(isInApp)
      .map((variant) => recordingName(theme.id, variant)),
  );
  return [
    '// Written by `npm run render:themes`.\n',
    '// prettier-ignore',
    'export const THEME_WAVEFORMS = {',
    ...(await Promise.all(THEMES.map(waveformLine))),
    '};\n',
    '// prettier-ignore',
    'export const THEME_RECORDINGS = {',
    ...names.map((name) => `  '${name}': require('../../../themes/${name}.mp3'),`),
    '};\n',
  ].join('\n');
}

const byKey = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

const lengths = byKey(Object.keys(SCORES), (id) =>
  byKey(READINGS, (reading) =>
    byKey(PARTS, (part) => toSamples(arrange(SCORES[id], { reading, part }).seconds)),
  ),
);

if (!existsSync(SOUNDFONT)) {
  console.error(`No SoundFont at ${SOUNDFONT}.`);
  console.error('Install musescore-general-soundfont-small, or set SOUNDFONT to its .sf3 file.');
  process.exit(1);
}
const soundFont = await loadSoundFont();
const named = process.argv.slice(2);
for (const theme of THEMES.filter(({ id }) => named.length === 0 || named.includes(id))) {
  console.log(theme.name);
  await renderTheme(soundFont, theme);
}
const manifest = JSON.stringify({ version: 2, lengths }, null, 2);
await writeFile(new URL('manifest.json', RECORDINGS), `${manifest}\n`);
await writeFile(APP_INDEX, await appIndex());
