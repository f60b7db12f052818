import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { isInApp, variantsOf } from '#core/built-in-themes.js';
import { DEFAULT_MUSIC, THEMES } from '#core/themes.js';
import { gatherRequest, postBriefing } from './testing/briefings.js';
import { launchBrowser } from './testing/browser.js';
import { startServer } from './testing/server.js';
import { addItem, button, chooseOption, createPortfolio, tap } from './testing/steps.js';
import {
  assertAccessible,
  card,
  hears,
  openListener,
  openThemes,
  slider,
} from './testing/theme-steps.js';

let server;
let browser;
before(async () => {
  [server, browser] = await Promise.all([
    startServer({ env: { VOICE_PROCESSES: '1' }, waitForVoices: false }),
    launchBrowser(),
  ]);
});
after(() => Promise.all([browser.close(), server.stop()]));

const newListener = (t) => openListener(t, browser, server);

/** Drags a slider's thumb, and keeps hold of it. */
async function dragTo(page, name, share) {
  await slider(page, name).hover();
  // A scroll that is reported after the press would end the drag.
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
  const { x, y, width, height } = await slider(page, name).boundingBox();
  await page.mouse.down();
  const moveTo = (at) => page.mouse.move(x + 10 + (width - 20) * at, y + height / 2, { steps: 4 });
  await moveTo(share);
  // As a listener would: on a very busy machine the thumb can land beside the pointer.
  const reached = (await slider(page, name).getAttribute('aria-valuenow')) / 100;
  if (reached !== share) await moveTo(2 * share - reached);
}

test('every theme and remix previews offline, and stops on leaving', async (t) => {
  const { context, page } = await newListener(t);
  await page.evaluate(() => performance.setResourceTimingBufferSize(1000));
  await openThemes(page);
  await page.waitForFunction(
    (count) =>
      performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.mp3')).length >=
      count,
    THEMES.flatMap(variantsOf).filter(isInApp).length + 2,
  );
  await context.setOffline(true);
  for (const { id, name, leads, drums } of THEMES) {
    await tap(page, `Preview ${name}`);
    await hears(page, { [`${id}-bright-intro-${leads[0]}${drums ? '-drums' : ''}`]: 0.8 });
  }
  assert.equal(await card(page, 'Newsroom').isChecked(), true);
  await tap(page, 'Hear a down day');
  await hears(page, { 'newsroom-dark-intro-brass-drums': 0.8 });

  await card(page, 'Bossa nova').click();
  await page.getByRole('radio', { name: 'Saxophone' }).click();
  await hears(page, { 'bossa-bright-intro-saxophone-drums': 0.8 });
  await page.getByRole('switch', { name: 'Drums' }).click();
  await hears(page, { 'bossa-bright-intro-saxophone': 0.8 });
  await assertAccessible(page);
  await tap(page, 'Back');
  await hears(page, {});
});

test('each volume is heard while it moves, and choices outlast a restart', async (t) => {
  const { page } = await newListener(t);
  await openThemes(page);
  await card(page, 'Jazz club').click();
  const moves = [
    ['Intro volume', 0.75, { 'jazz-bright-intro-saxophone-drums': 0.6 }],
    ['Outro volume', 0.25, { 'jazz-bright-outro-saxophone-drums': 0.2 }],
    ['Bed volume', 1, { 'jazz-bright-bed-drums': 0.136 }],
    ['All music', 0.4, { 'jazz-bright-intro-saxophone-drums': 0.4 }],
  ];
  for (const [name, share, heard] of moves) {
    await dragTo(page, name, share);
    await hears(page, heard);
    await page.mouse.up();
  }
  await slider(page, 'All music').press('ArrowRight');
  await hears(page, { 'jazz-bright-intro-saxophone-drums': 0.45 });
  await page.getByRole('switch', { name: /^Stings/ }).click();
  await page.waitForFunction(() =>
    /stings\W+(value\W+)?false/.test(Object.values(localStorage).join()),
  );

  await page.goto(server.url);
  await openThemes(page);
  assert.equal(await card(page, 'Jazz club').isChecked(), true);
  assert.equal(await page.getByRole('switch', { name: /^Stings/ }).isChecked(), false);
  const values = moves.map(([name]) => slider(page, name).getAttribute('aria-valuenow'));
  assert.deepEqual(await Promise.all(values), ['75', '25', '100', '45']);
});

test('"Hear it with my cohosts" plays a small show, ducking under their voices', async (t) => {
  const { page } = await newListener(t);
  await openThemes(page);
  await tap(page, 'Hear it with my cohosts');
  await hears(page, { 'newsroom-bright-intro-brass-drums': 0.8 });
  await hears(page, { 'newsroom-bright-intro-brass-drums': 0.16, nora: 1 });
  await button(page, 'Hear it with my cohosts').waitFor({ timeout: 90_000 });
  assert.deepEqual(await page.evaluate(() => window.sounds.map(({ name }) => name)), [
    'newsroom-bright-intro-brass-drums',
    'nora',
    'newsroom-bright-sting-brass-drums',
    'marcus',
    'newsroom-bright-outro-brass-drums',
  ]);

  await card(page, 'None').click();
  assert.equal(await page.getByRole('slider').count(), 0);
  await tap(page, 'Hear it with my cohosts');
  await hears(page, { nora: 1 });
  await tap(page, 'Stop');
  await hears(page, {});
});

test("a portfolio's own theme goes into its next briefing, and no other changes", async (t) => {
  const { page } = await newListener(t);
  await createPortfolio(page, 'Tech');
  await addItem(page, { symbol: 'AAPL' });
  await chooseOption(page, 'Theme music');
  assert.equal(await card(page, 'My usual theme').isChecked(), true);
  await card(page, 'Funk').click();
  await tap(page, 'Back');

  await page.route('**/briefing', (route) => route.abort());
  const asked = page.waitForRequest('**/briefing');
  await tap(page, 'Generate briefing');
  assert.deepEqual((await asked).postDataJSON().music, { ...DEFAULT_MUSIC, themeTrackId: 'funk' });

  await page.goto(server.url);
  await openThemes(page);
  assert.equal(await card(page, 'Newsroom').isChecked(), true);
  await page.getByRole('button', { name: /^Tech\s*Funk/ }).waitFor();
});

test('an unknown theme or a volume out of range gets a 400 that names it', async () => {
  const cases = [
    [{ themeTrackId: 'polka' }, /unknown theme "polka"/],
    [{ outroVolume: 1.5 }, /outroVolume must be a number from 0 to 1, not 1\.5/],
  ];
  for (const [music, message] of cases) {
    const request = await gatherRequest(server.url, [{ type: 'stock', symbol: 'AAPL' }], { music });
    const reply = await postBriefing(server.url, request);
    assert.equal(reply.status, 400);
    assert.match((await reply.json()).error.message, message);
  }
});
