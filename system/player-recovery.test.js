import assert from 'node:assert/strict';
import test from 'node:test';
import { expectTexts, restartAfterSaving, setUpApp } from './testing/app-rig.js';
import { auditScreen } from './testing/audit.js';
import {
  announces,
  audioEvents,
  audioState,
  briefingsKept,
  lastHeardSeconds,
  playsPast,
  statusShows,
} from './testing/listening.js';
import { APPLE, setUpListener } from './testing/player-steps.js';
import { button, openPortfolio, shown, tap } from './testing/steps.js';

const app = setUpApp({ waitForVoices: true });
const NAME = 'Retirement savings and the college fund';

/** Holds back the requests that match `url`, until the function that it gives is called. */
async function hold(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()).catch(() => {}));
  return release;
}

test('a briefing survives what a drive does to it', async (t) => {
  const page = await app.newDevice(t);
  await setUpListener(page, { [NAME]: [APPLE] });
  const audit = async (name) => assert.deepEqual(await auditScreen(page, name), []);
  // However fast this machine voices, the app is left with only the start of the stream.
  const releaseAudio = await hold(page, '**/audio.mp3');
  const releasePieces = await hold(page, /\/([4-9]|\d\d+)\.ts$/);

  await t.test('a failure shows its reason, and Retry plays', async () => {
    const message = 'The AI model gave invalid JSON twice.';
    const json = { error: { code: 'script_failed', message } };
    await page.route('**/briefing', (route) => route.fulfill({ status: 502, json }), { times: 1 });
    const answer = await hold(page, '**/briefing');
    await tap(page, 'Generate briefing');
    await statusShows(page, 'Generating');
    await audit('Generating');
    answer();
    await statusShows(page, 'Failed');
    await expectTexts(page.getByRole('alert'), message);
    await audit('Failed');
    await tap(page, 'Retry');
    await playsPast(page, 1);
  });

  await t.test('a dropped connection is said aloud, and it resumes at the same place', async () => {
    await page.context().setOffline(true);
    await page.route('**/*.ts', (route) => route.abort());
    await statusShows(page, 'Reconnecting');
    await announces(page, 'signalLost');
    await tap(page, 'Retry');
    await shown(page, 'Still no connection').waitFor();
    await audit('Reconnecting');
    const before = await audioEvents(page);
    const stoppedAt = await lastHeardSeconds(page);

    await page.unroute('**/*.ts');
    releasePieces();
    await page.context().setOffline(false);
    await playsPast(page, stoppedAt + 1);
    const resumed = (await audioEvents(page))
      .slice(before.length)
      .find(({ type, bridge }) => type === 'playing' && !bridge);
    assert.ok(
      Math.abs(resumed.seconds - stoppedAt) < 0.5,
      `${stoppedAt} s, then ${resumed.seconds} s`,
    );
  });

  await t.test('a restart before the briefing is whole picks it up where it was', async () => {
    await tap(page, 'Pause');
    const { seconds } = await audioState(page);
    await restartAfterSaving(page, '"kept":false');
    await statusShows(page, 'Paused');
    await tap(page, 'Play');
    await playsPast(page, seconds + 1);
    const resumed = (await audioEvents(page)).find(({ type }) => type === 'playing');
    assert.ok(Math.abs(resumed.seconds - seconds) < 1, `${seconds} s, then ${resumed.seconds} s`);
    releaseAudio();
    await briefingsKept(page, 1);
  });

  await t.test(
    'a restart before the server has answered fails, and offers the last one',
    async () => {
      const answer = await hold(page, '**/briefing');
      await openPortfolio(page, NAME);
      await tap(page, 'Generate briefing');
      await restartAfterSaving(page, '"status":"generating"');
      await statusShows(page, 'Failed');
      await tap(page, 'Open player');
      await tap(page, 'Play the last briefing');
      await playsPast(page, 1);
      answer();
    },
  );

  await t.test(
    'when the server goes away part-way, the last whole briefing is on offer',
    async () => {
      const release = await hold(page, '**/audio.mp3');
      await openPortfolio(page, NAME);
      await tap(page, 'Generate briefing');
      await page.waitForResponse(/\.ts$/, { timeout: 120_000 });
      await playsPast(page, 1);
      await page.route('**/briefing/**', (route) => route.abort());
      await page.context().setOffline(true);
      release();
      await button(page, 'Retry').waitFor();
      await page.context().setOffline(false);
      await button(page, 'Play the last briefing').waitFor();
      await audit('Server gone');
      await tap(page, 'Back');
      await page.getByRole('button', { name: /^Resume last briefing/ }).click();
      await statusShows(page, 'Playing');

      await page.unroute('**/briefing/**');
      await briefingsKept(page, 2);
      await tap(page, 'Recent briefings');
      await audit('Recent briefings');
      assert.equal(
        await page.getByRole('dialog').getByRole('button', { name: /day, / }).count(),
        2,
      );
    },
  );
});
