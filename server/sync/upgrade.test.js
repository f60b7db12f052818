import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { buy } from '#core/ledger/testing/entries.js';
import { addEntry } from '#core/library/entries.js';
import { readVersioned } from '#core/library/formats.js';
import { listNotices } from '#core/library/notices.js';
import { renamePortfolio } from '#core/library/portfolios.js';
import { LIBRARY_FORMAT } from '#core/library/schema.js';
import { settleNotice } from '#core/library/settle.js';
import { listEveryHolding } from '#core/library/views.js';
import { readSyncCode } from '#core/sync/code.js';
import { openLibrary } from '#core/sync/envelope.js';
import { deriveKeys } from '#core/sync/keys.js';
import { buildTestApp } from '../testing/app.js';
import { createDevice, cycleEach, sendTo, START } from './testing/devices.js';

// Written by the first release: a blob, and the storage of three devices. One is in step with it,
// one missed its last edits, and one went on editing a day after START. Never rewrite it.
const file = new URL('../../core/sync/samples/version-1-devices.json', import.meta.url);
const sample = JSON.parse(readFileSync(file, 'utf8'));
const stored = (name) => readVersioned(LIBRARY_FORMAT, sample.storage[name]);

const keys = deriveKeys(readSyncCode(sample.syncCode));

/** Devices that have just opened their version 1 storage, with the version 1 blob on the server. */
async function upgraded(t, ...names) {
  const app = await buildTestApp({ market: {} });
  t.after(() => app.close());
  const send = sendTo(app);
  const headers = { authorization: `Bearer ${keys.token}`, 'if-none-match': '*' };
  const body = { ciphertext: sample.ciphertext, updatedAt: new Date(START).toISOString() };
  await send({ method: 'PUT', path: `/sync/${keys.syncId}`, headers, body });
  const devices = names.map(() => createDevice({ send, clock: { now: START } }));
  for (const device of devices) await device.link(sample.syncCode);
  return devices.map((device, index) => Object.assign(device, { library: stored(names[index]) }));
}

const positions = ({ library }) =>
  listEveryHolding(library).map(({ symbol, quantity, avgCost }) =>
    [symbol, quantity, avgCost].filter(Boolean).join(' '),
  );
const buyFive = (device, symbol) =>
  device.edit(addEntry, device.row('Tech', symbol).id, buy('2025-03-03', '5', '100'));

test('a version 1 blob and storage open whole, with each position as a dated balance', () => {
  const library = openLibrary(sample.ciphertext, keys);
  assert.deepEqual(library, stored('synced'));
  assert.deepEqual(positions({ library }), [
    'AAPL 10 100',
    'MSFT 4 300',
    'NVDA 7',
    'AMD 1 90',
    'IBM',
  ]);
  const [{ kind, date }] = listEveryHolding(library)[0].entries;
  assert.deepEqual([kind, date], ['balance', '2025-02-03']);
});

test('devices that upgrade apart double no position and find no conflict', async (t) => {
  const [a, b, c] = await upgraded(t, 'synced', 'synced', 'stale');
  buyFive(a, 'AAPL');
  buyFive(b, 'AAPL');
  await cycleEach(a, b, c);
  assert.deepEqual([positions(c)[0], listNotices(c.library)], ['AAPL 20 100', []]);
});

test("a late device's edits arrive once it upgrades, and undo none made meanwhile", async (t) => {
  const [a, late] = await upgraded(t, 'synced', 'editedLate');
  a.edit(renamePortfolio, 'tech', 'Chips');
  a.prefer({ music: { themeTrackId: 'none' } });
  await cycleEach(a, late, a);
  assert.deepEqual(Object.keys(a.sees()), ['Index funds', 'Chips']);
  assert.deepEqual(positions(a), ['VTI 2 250', 'AAPL 30 100', 'MSFT 6 310', 'NVDA', 'IBM']);
  const { themeTrackId, bedVolume } = a.preferences().music;
  assert.deepEqual([themeTrackId, bedVolume, listNotices(a.library)], ['none', 0.5, []]);
});

test('late version 1 edits that overlap newer ones are shown as conflicts', async (t) => {
  const [a, late] = await upgraded(t, 'synced', 'editedLate');
  buyFive(a, 'AAPL');
  buyFive(a, 'AMD');
  a.edit(renamePortfolio, 'funds', 'Pension');
  await cycleEach(a, late, a);
  const notices = listNotices(a.library);
  const sides = notices.map(({ kind, kept, other }) => [
    kind,
    kept?.quantity ?? kept,
    other?.quantity ?? other,
  ]);
  assert.deepEqual(sides, [
    ['returned', undefined, undefined],
    ['field', 'Pension', 'Index funds'],
    ['entry', '30', '10'],
  ]);
  for (const { id } of notices) a.edit(settleNotice, id, 'kept');
  await cycleEach(a, late);
  assert.deepEqual([late.row('Tech', 'AAPL').quantity, listNotices(late.library)], ['35', []]);
});
