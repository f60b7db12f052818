// The player, Radio Mode and the paywall need sound, so player.test.js audits those.
import assert from 'node:assert/strict';
import test from 'node:test';
import { setUpApp } from './testing/app-rig.js';
import { auditScreen } from './testing/audit.js';
import { libraryWithQuestions, tourLedger, tourScreens } from './testing/tour.js';

const app = setUpApp();

test('no screen has a serious axe finding, a small target or words off its side', async (t) => {
  const page = await app.newDevice(t, { onboard: false });
  const faults = [];
  await tourScreens(page, async (name) => faults.push(...(await auditScreen(page, name))));
  assert.deepEqual(faults, []);
});

test('nor have the charts, the entries or the questions about them', async (t) => {
  const page = await app.openWith(t, [], { library: libraryWithQuestions() });
  const faults = [];
  await tourLedger(page, async (name) => faults.push(...(await auditScreen(page, name))));
  assert.deepEqual(faults, []);
});
