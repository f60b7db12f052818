import assert from 'node:assert/strict';
import test from 'node:test';
import { expectTexts, setUpApp } from './testing/app-rig.js';
import { auditScreen } from './testing/audit.js';
import { audioEvents, gapsBetweenBriefingsMs, playsPast } from './testing/listening.js';
import { APPLE, BITCOIN, chooseSpeed, setUpListener } from './testing/player-steps.js';
import { goToPortfolios, goToSettings, heading, shown, tap } from './testing/steps.js';

const app = setUpApp({ waitForVoices: true });
const A_BRIEFING = { timeout: 300_000 };

test('check 7: the paywall, then both briefings back to back without a touch', async (t) => {
  const page = await app.newDevice(t);
  const audit = async (name) => assert.deepEqual(await auditScreen(page, name), []);
  const group = (name) => page.getByRole('group', { name });
  await setUpListener(page, { Tech: [APPLE], Empty: [], Coins: [BITCOIN] });
  await goToPortfolios(page);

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
  await heading(page, "That's every portfolio").waitFor(A_BRIEFING);
  const events = await audioEvents(page);
  const endings = events.filter(({ type }) => type === 'ended');
  assert.equal(endings.length, 2);
  for (const { seconds } of endings) assert.ok(seconds > 20, `a briefing ended at ${seconds} s`);
  const [gap] = gapsBetweenBriefingsMs(events);
  t.diagnostic(`${Math.round(gap)} ms between briefings`);
  assert.ok(gap < 1000, `${gap} ms between briefings`);
  await audit('Radio Mode finished');

  await tap(page, 'Done');
  await goToSettings(page);
  await shown(page, /^Active until /).waitFor();
});
