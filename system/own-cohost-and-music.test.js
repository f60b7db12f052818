import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { SAMPLE_RATE, toSamples } from '../server/audio/format.js';
import { loadRecording } from '../server/audio/recordings.js';
import { bestLikeness, song, wavOf } from '../server/music/testing/songs.js';
import { decode, statusWhen, until } from './testing/briefings.js';
import { launchBrowser } from './testing/browser.js';
import { assertGranGreets, makeGran } from './testing/cohost-steps.js';
import { measure } from './testing/ffmpeg.js';
import { startPostgres } from './testing/postgres.js';
import { startServer, startWorker } from './testing/server.js';
import {
  addItem,
  button,
  chooseOption,
  createPortfolio,
  openPortfolio,
  shown,
  tap,
} from './testing/steps.js';
import {
  assertAccessible,
  card,
  hears,
  openListener,
  openThemes,
  slider,
} from './testing/theme-steps.js';

const SONG = song({ seconds: 40, chorus: 16 });

let server;
let browser;
before(async () => {
  [server, browser] = await Promise.all([startServer(), launchBrowser()]);
});
after(() => Promise.all([browser.close(), server.stop()]));

async function pickFile(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'audio/wav', buffer });
}

/** A new listener, on the theme screen of a portfolio with one holding. */
async function atPortfolioTheme(t, at = server) {
  const { page, context } = await openListener(t, browser, at);
  await createPortfolio(page, 'Tech');
  await addItem(page, { symbol: 'AAPL' });
  await chooseOption(page, 'Theme music');
  return { page, context };
}

const openMyMusic = (page) => page.getByRole('button', { name: /^My music/ }).click();

async function openSong(page) {
  await openMyMusic(page);
  const reply = page.waitForResponse('**/music');
  await pickFile(page, 'Morning run.wav', wavOf(SONG));
  return (await reply).json();
}

const beatOf = async (page, part) =>
  Number(await slider(page, `${part} start`).getAttribute('aria-valuenow'));

async function dragBy(page, area, share) {
  await area.hover();
  const { x, y, width, height } = await area.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * (0.5 + share), y + height / 2, { steps: 4 });
  await page.mouse.up();
}

/** Generates the briefing, checks its level and gives its samples and segments. */
async function generate(page, { url }) {
  // The app removes a briefing from the server once it has its own copy.
  await page.route('**/briefing/*', (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.continue(),
  );
  // The shortest show is the quickest to voice, and the one whose level music can move most.
  await page.route('**/briefing', (route) =>
    route.continue({
      postData: { ...route.request().postDataJSON(), length: 'short', talk: 'numbers' },
    }),
  );
  const reply = page.waitForResponse('**/briefing');
  await tap(page, 'Generate briefing');
  const { audioUrl, segments } = await statusWhen(url, (await (await reply).json()).id);
  const { lufs, truePeak } = measure(url + audioUrl);
  assert.ok(Math.abs(lufs + 16) <= 1 && truePeak <= -1, `${lufs} LUFS, peak ${truePeak} dB`);
  return { audio: decode(url + audioUrl), segments };
}

async function findsOwnCohostAndMusic(t, at) {
  const { page } = await atPortfolioTheme(t, at);
  const { beats, proposal } = await openSong(page);
  await tap(page, 'Move the intro 16 beats later');
  await tap(page, 'Use this music');
  await page.getByRole('radio', { name: 'My music. Morning run', checked: true }).waitFor();
  await makeGran(page);
  await openPortfolio(page, 'Tech');

  const { audio, segments } = await generate(page, at);
  await assertGranGreets(at, { audio, segments });
  await shown(page, /^Gran$/).waitFor();
  const songFrom = (seconds) => SONG.subarray(toSamples(seconds));
  assert.ok(bestLikeness(songFrom(beats[proposal.intro + 16]), audio, 0) > 0.95);
  assert.ok(bestLikeness(songFrom(beats[proposal.intro]), audio, 0) < 0.9);
  const outro = audio.length / SAMPLE_RATE - 6.75;
  assert.ok(bestLikeness(songFrom(beats[proposal.outro] + 2), audio, outro + 2) > 0.95);
}

async function findsRemix(t, at) {
  const { page } = await atPortfolioTheme(t, at);
  await card(page, 'Funk').click();
  await page.getByRole('radio', { name: 'Organ' }).click();
  await page.getByRole('switch', { name: 'Drums' }).click();
  await page.getByRole('radio', { name: /^Full/ }).click();
  await tap(page, 'Back');

  const { audio } = await generate(page, at);
  async function likenessOf(remix) {
    const inMood = async (reading) => {
      const intro = await loadRecording('funk', { reading, part: 'intro', ...remix });
      return bestLikeness(intro.subarray(toSamples(7)), audio, 7);
    };
    return Math.max(await inMood('bright'), await inMood('dark'));
  }
  assert.ok((await likenessOf({ lead: 'organ', drums: false })) > 0.98);
  assert.ok((await likenessOf({ lead: 'horns', drums: true })) < 0.9);
}

test('an own cohost, and own music as it was moved, are in the briefing', (t) =>
  findsOwnCohostAndMusic(t, server));

test('an own cohost, own music and a remix reach a PostgreSQL worker', async (t) => {
  const postgres = await startPostgres();
  const env = { DATABASE_URL: postgres.url };
  const processes = await Promise.all([startServer({ env }), startWorker({ env })]);
  t.after(() => Promise.all(processes.map(({ kill }) => kill())).then(postgres.stop));
  await until(async () => (await fetch(`${processes[0].url}/health`)).ok);
  await findsOwnCohostAndMusic(t, processes[0]);
  await findsRemix(t, processes[0]);
});

test('a remix is in the briefing, and its full intro plays alone', (t) => findsRemix(t, server));

test('each part moves by drag, key or button and is heard, with one upload', async (t) => {
  const { page, context } = await atPortfolioTheme(t);
  const { proposal } = await openSong(page);
  await page.route('**/music', (route) => route.abort());
  await assertAccessible(page);

  // A fifth of the 15 s in view is five beats.
  await dragBy(page, slider(page, 'Intro start'), -0.2);
  await slider(page, 'Intro start').press('ArrowRight');
  await tap(page, 'Move the intro one beat later');
  assert.equal(await beatOf(page, 'Intro'), proposal.intro + 7);
  await hears(page, { clip: 0.8 });

  await tap(page, 'Undo all moves');
  assert.equal(await beatOf(page, 'Intro'), proposal.intro);

  await page.getByRole('radio', { name: /^Sting/ }).click();
  await context.setOffline(true);
  await dragBy(page, page.getByTestId('overview'), -0.5);
  assert.equal(await beatOf(page, 'Sting'), 0);
  await page.getByRole('alert').getByText('cannot be reached').waitFor();
  await context.setOffline(false);
  await tap(page, 'Hear it with my cohosts');
  await hears(page, { clip: 0.16, nora: 1 });

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Use this music');
  await button(page, 'Preview My music').waitFor();

  await page.goto(server.url);
  await openThemes(page);
  await card(page, 'My music').click();
  await hears(page, { clip: 0.8 });
  await tap(page, 'Remove');
  await tap(page, 'Remove it');
  // The portfolio is now as it would be on a linked device: its choice is there, and no clips.
  await openPortfolio(page, 'Tech');
  await chooseOption(page, 'Theme music');
  const why = shown(page, 'Your own music is not on this device, so Newsroom plays here.');
  await why.waitFor();
  await tap(page, 'Back');
  await tap(page, 'Generate briefing');
  await why.waitFor();
});

test('a file that is not music, or is silent, is refused with the cause', async (t) => {
  const { page } = await openListener(t, browser, server);
  await openThemes(page);
  await openMyMusic(page);
  await pickFile(page, 'notes.wav', Buffer.from('Buy milk, and call the bank.'));
  await shown(page, 'This file is not MP3, M4A, WAV, FLAC, Ogg or Opus audio.').waitFor();
  await pickFile(page, 'blank.wav', wavOf(new Float32Array(toSamples(3))));
  await shown(page, 'This file is silent.').waitFor();
});
