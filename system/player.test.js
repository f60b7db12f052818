import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import NodeID3 from 'node-id3';
import { expectTexts, restartAfterSaving, setUpApp } from './testing/app-rig.js';
import { auditScreen } from './testing/audit.js';
import { getJson, until } from './testing/briefings.js';
import {
  audioState,
  briefingsKept,
  playsPast,
  pressOnLockScreen,
  statusShows,
  transcriptOf,
} from './testing/listening.js';
import { APPLE, BITCOIN, chooseSpeed, setUpListener } from './testing/player-steps.js';
import {
  button,
  goToPortfolios,
  goToSettings,
  holdingRow,
  openPortfolio,
  shown,
  tap,
} from './testing/steps.js';

const app = setUpApp({ waitForVoices: true });
const HOLDINGS = [{ ...APPLE, quantity: 10, avgCost: 100 }, BITCOIN, { symbol: 'MSFT' }];

const lines = (page) => page.getByTestId('transcript-line');
const spokenLine = (page) => lines(page).and(page.locator('[aria-current=true]'));
const landsOn = (page, { startMs }) =>
  until(async () => Math.abs((await audioState(page)).seconds - startMs / 1000) < 0.05, 20);

async function spokenLineInView(page) {
  const frame = await page.getByRole('region', { name: 'Transcript' }).boundingBox();
  const line = await spokenLine(page).boundingBox();
  return line.y > frame.y - 1 && line.y < frame.y + frame.height - 40;
}

test('a briefing, from Generate to offline replay', async (t) => {
  const page = await app.newDevice(t);
  // As on a page served over plain HTTP.
  await page.evaluate(() => delete Crypto.prototype.randomUUID);
  await setUpListener(page, { Tech: HOLDINGS });
  await page.getByRole('radio', { name: /^As amounts/ }).click();
  const audit = async (name) => assert.deepEqual(await auditScreen(page, name), []);
  let address, segments;
  const chapterStart = (index) => segments.find(({ chapter }) => chapter.index === index);

  await t.test(
    'check 5: it plays while being voiced, names each symbol and alternates',
    async () => {
      const generating = statusShows(page, 'Generating');
      // The sample briefing can start between two frames, so the request waits to be seen waiting.
      await page.route('**/briefing', (route) => generating.then(() => route.continue()));
      const accepted = page.waitForResponse('**/briefing');
      await tap(page, 'Generate briefing');
      address = `${app.server.url}/briefing/${(await (await accepted).json()).id}`;

      await playsPast(page, 1);
      const early = await getJson(address);
      assert.deepEqual([early.status, early.audioUrl], ['ready', null]);
      await statusShows(page, 'Playing');

      await page.route('**/audio.mp3', async (route) => {
        ({ segments } = await getJson(address));
        await route.continue();
      });
      await briefingsKept(page, 1);
      const transcript = await transcriptOf(page);
      assert.deepEqual(
        transcript,
        segments.map(({ text }, turn) => ({ speaker: turn % 2 ? 'Marcus' : 'Nora', text })),
      );
      for (const { symbol } of HOLDINGS)
        assert.ok(transcript.some(({ text }) => text.includes(symbol)));
      assert.match(transcript.at(-1).text, /advice[^.]*\.$/);
    },
  );

  await t.test('the server forgets it once it is kept and the stream is left', async () => {
    await tap(page, 'Pause');
    await statusShows(page, 'Paused');
    await until(async () => (await fetch(address)).status === 404, 20);
  });

  await t.test('a line, the skip buttons, a chapter and the scrubber all seek', async () => {
    await lines(page).nth(3).click();
    await landsOn(page, segments[3]);
    await tap(page, 'Next segment');
    await landsOn(page, segments[4]);
    await tap(page, 'Previous segment');
    await landsOn(page, segments[3]);

    await lines(page).first().click();
    await tap(page, 'Next chapter');
    await tap(page, 'Next chapter');
    await landsOn(page, chapterStart(2));
    await tap(page, 'Previous chapter');
    await landsOn(page, chapterStart(1));

    const mover = segments.find(({ chapter }) => chapter.symbol === 'MSFT');
    await tap(page, 'Chapters');
    await audit('Chapters');
    await page.getByRole('dialog').getByRole('button', { name: mover.chapter.title }).click();
    await landsOn(page, mover);
    await expectTexts(page.getByRole('group', { name: 'Now discussing' }), '$400.00', '−2.44%');
    await audit('Player');

    await page.getByRole('slider', { name: 'Position' }).click();
    const middle = segments.at(-1).endMs / 2000;
    await until(async () => Math.abs((await audioState(page)).seconds - middle) < 5, 20);
  });

  await t.test('the transcript follows the speech, and lets the listener scroll away', async () => {
    await until(() => spokenLineInView(page), 20);
    await page.getByRole('region', { name: 'Transcript' }).hover();
    await page.mouse.wheel(0, -5000);
    await until(async () => !(await spokenLineInView(page)), 20);
    await tap(page, 'Next segment');
    await tap(page, 'Follow along');
    await until(() => spokenLineInView(page), 20);

    await lines(page).nth(1).click();
    await page.getByRole('button', { name: /^Speed, / }).click();
    await audit('Speed');
    await tap(page, 'Done');
    await tap(page, 'Play');
    await page.getByRole('img', { name: 'Marcus, speaking' }).waitFor();
    await page.getByRole('img', { name: 'Nora, speaking' }).waitFor();
    await chooseSpeed(page, 1.5);
    await tap(page, 'Pause');
  });

  await t.test('"Save audio" gives the MP3 with its title, artwork and chapters', async () => {
    const [saved] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save audio')]);
    assert.match(saved.suggestedFilename(), /^Tech \d{4}-\d\d-\d\d \d\d\.\d\d\.mp3$/);
    const { title, image, chapter } = NodeID3.read(readFileSync(await saved.path()));
    assert.match(title, /Tech/);
    assert.ok(image.imageBuffer.length > 0);
    assert.equal(chapter.length, new Set(segments.map((each) => each.chapter.index)).size);
  });

  await t.test('"hide amounts" covers the gains in the transcript', async () => {
    const words = async () => (await transcriptOf(page)).map(({ text }) => text).join(' ');
    assert.match(await words(), /\$1,200|\$200/);
    await goToSettings(page);
    await page.getByRole('switch', { name: /^Hide amounts/ }).click();
    await tap(page, 'Open player');
    await shown(page, '••••').waitFor();
    assert.doesNotMatch(await words(), /\$(1,200|200|20)\b/);
  });

  await t.test(
    'check 6: offline, Generate is disabled, the cached briefing plays and prices are stale',
    async () => {
      await goToPortfolios(page);
      await audit('Mini-player');
      await tap(page, 'Close player');
      await restartAfterSaving(page, '"lastCuedId":null');
      await shown(page, 'Tech').waitFor();
      await page.context().setOffline(true);
      await openPortfolio(page, 'Tech');
      await shown(page, /^Offline/).waitFor();
      assert.equal(await button(page, 'Generate briefing').isDisabled(), true);
      for (const { symbol } of HOLDINGS)
        await holdingRow(page, symbol).getByRole('img', { name: 'Stale price' }).waitFor();

      await audit('Portfolio offline');
      await page.getByRole('button', { name: /^Resume last briefing/ }).click();
      await playsPast(page, 0);
      const { seconds, rate } = await audioState(page);
      assert.ok(seconds >= segments[2].startMs / 1000, `resumed at ${seconds} s`);
      assert.equal(rate, 1.5);
      await playsPast(page, seconds + 1);
      assert.equal(await lines(page).count(), segments.length);
    },
  );

  await t.test('the lock screen pauses, seeks, skips by chapter and plays', async () => {
    const shows = await page.evaluate(() => {
      const { title, artist, artwork } = navigator.mediaSession.metadata;
      return [title, artist, artwork.length];
    });
    assert.deepEqual(shows, ['Tech', 'Nora and Marcus', 1]);
    await pressOnLockScreen(page, 'pause');
    await statusShows(page, 'Paused');
    await pressOnLockScreen(page, 'seekto', { seekTime: 11 });
    await pressOnLockScreen(page, 'seekbackward');
    await landsOn(page, { startMs: 1000 });
    await pressOnLockScreen(page, 'nexttrack');
    await landsOn(page, chapterStart(1));
    await pressOnLockScreen(page, 'previoustrack');
    await landsOn(page, { startMs: 0 });
    await pressOnLockScreen(page, 'play');
    await playsPast(page, 1);
  });
});
