import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bestLikeness } from '../../server/music/testing/songs.js';
import { decode, postJson } from './briefings.js';
import { scratchFolder } from './server.js';
import { goToSettings, tap } from './steps.js';
import { assertAccessible, hears, slider } from './theme-steps.js';

const GRAN = { id: 'bf_emma', speed: 1.05, blend: { id: 'am_puck', weight: 0.45 } };

export const choose = (page, group, name) =>
  page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name }).click();

/** Makes a cohost with the voice `GRAN`, who then leads the show. */
export async function makeGran(page) {
  await goToSettings(page);
  await page.getByRole('button', { name: /^Cohosts/ }).click();
  await tap(page, 'Make your own cohost');
  await page.getByLabel('Name', { exact: true }).fill('Gran');
  await choose(page, 'Hair', 'Bob');
  await choose(page, 'Manner', 'Precise');
  await choose(page, 'First voice', 'Emma');
  await choose(page, 'Second voice', 'Theo');
  await slider(page, 'Blend').press('ArrowLeft');
  await slider(page, 'Pace').press('ArrowRight');
  await hears(page, { clip: 1 });
  await assertAccessible(page);
  await tap(page, 'Save');
  await page.getByRole('radio', { name: 'Lead: Gran' }).waitFor();
}

/** The greeting in `audio` is the very waveform of her blend, and of neither of its voices. */
export async function assertGranGreets({ url }, { audio, segments: [first] }) {
  const [text] = first.text.match(/^.*? sample prices\./);
  async function likenessOf(voice) {
    const file = join(scratchFolder(), 'preview.mp3');
    await writeFile(file, (await postJson(`${url}/preview`, { lines: [{ voice, text }] })).body);
    return bestLikeness(decode(file), audio, first.startMs / 1000);
  }
  const alone = [GRAN.id, GRAN.blend.id].map((id) => ({ id, speed: GRAN.speed }));
  const [own, ...others] = await Promise.all([GRAN, ...alone].map(likenessOf));
  assert.ok(own > 0.9 && Math.max(...others) < 0.6, `Blend ${own}, its voices alone ${others}`);
}
