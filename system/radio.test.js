import assert from 'node:assert/strict';
import test from 'node:test';
import { expectTexts, setUpApp } from './testing/app-rig.js';
import { auditScreen } from './testing/audit.js';
import { announces, audioEvents, briefingsKept, playsPast } from './testing/listening.js';
import { APPLE, BITCOIN, chooseSpeed, setUpListener } from './testing/player-steps.js';
import { goToPortfolios, goToSettings, heading, shown, tap } from './testing/steps.js';

const app = setUpApp({ waitForVoices: true });
const A_BRIEFING = { timeout: 300_000 };

async function skipToTheEnd(page) {
  await playsPast(page, 0);
  await page
    .locator('#briefing-audio')
    .evaluate((audio) => (audio.currentTime = audio.duration - 1));
}

test('Radio Mode', async (t) => {
  const page = await app.newDevice(t);
  const audit = async (name) => assert.deepEqual(await auditScreen(page, name), []);
  const group = (name) => page.getByRole('group', { name });
  await setUpListener(page, { Tech: [APPLE], Empty: [], Coins: [BITCOIN] });
  await goToPortfolios(page);

  await t.test(
    'check 7: the paywall, then both briefings back to back without a touch',
    async () => {
      await tap(page, 'Radio Mode');
      await shown(page, 'nothing is charged').waitFor();
      await tap(page, 'Restore purchase');
      await shown(page, 'No current purchase').waitFor();
      await audit('Paywall');
      await tap(page, 'Sandbox purchase');

      await playsPast(page, 1);
      await expectTexts(group('Now playing'), 'Tech');
      await expectTexts(group('Up next'), 'Coins');
      await tap(page, 'Pause');
      await audit('Radio Mode');
      await tap(page, 'Transcript');
      await chooseSpeed(page, 2);
      await tap(page, 'Back');
      await tap(page, 'Play');

      await group('Now playing').filter({ hasText: 'Coins' }).waitFor(A_BRIEFING);
      await shown(page, "You're all caught up").waitFor(A_BRIEFING);
      const endings = (await audioEvents(page)).filter(({ type }) => type === 'ended');
      assert.equal(endings.length, 2);
      for (const { seconds } of endings)
        assert.ok(seconds > 10, `a briefing ended at ${seconds} s`);
      await audit('Radio Mode finished');
      assert.match(await page.evaluate(() => localStorage['store/memory']), /AAPL.*BTCUSDT/);
    },
  );

  await t.test(
    'offline, it plays the saved briefings and says that they were saved ones',
    async () => {
      await briefingsKept(page, 2);
      await page.context().setOffline(true);
      await tap(page, 'Start again');
      await announces(page, 'saved');
      await tap(page, 'Pause');
      await audit('Radio Mode saved');
      await tap(page, 'Play');
      await skipToTheEnd(page);
      await announces(page, 'anotherSaved');
      await skipToTheEnd(page);
      await announces(page, 'savedEnding');
      await heading(page, "That's every portfolio").waitFor();
      await shown(page, 'These were saved briefings').waitFor();
      await audit('Radio Mode finished offline');
      await tap(page, 'Done');
    },
  );

  await t.test("one tap on a portfolio's card plays it", async () => {
    await tap(page, 'Play Coins');
    await playsPast(page, 1);
    await heading(page, 'Coins').waitFor();
    await tap(page, 'Back');
    await tap(page, 'Pause Coins');
    await audit('Portfolios with a briefing');
    await goToSettings(page);
    await shown(page, /^Active until /).waitFor();
  });
});
