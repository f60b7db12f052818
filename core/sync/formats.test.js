import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readVersioned } from '../library/formats.js';
import { readPreferences } from '../library/preferences.js';
import { listHoldings, listPortfolios } from '../library/views.js';
import { readShareCode } from '../share/snapshot.js';
import { readSyncCode, writeSyncCode } from './code.js';
import { openLibrary, sealLibrary } from './envelope.js';
import { IDENTITY_FORMAT } from './identity.js';
import { deriveKeys } from './keys.js';
import { mergeLibraries } from './merge.js';
import { openRemote } from './remote.js';
import { SYNC_STATE_FORMAT } from './state.js';

// Written by the first release, under a made-up secret. Never rewrite it: add a file for each version.
const sample = JSON.parse(readFileSync(new URL('samples/version-1.json', import.meta.url), 'utf8'));
const secret = readSyncCode(sample.syncCode);
const keys = deriveKeys(secret);
const library = openLibrary(sample.ciphertext, keys);

test('a version 1 identity, sync code and blob still open', () => {
  assert.equal(readVersioned(IDENTITY_FORMAT, sample.identity).syncSecret, secret);
  assert.deepEqual([keys.syncId, keys.token], [sample.syncId, sample.token]);
  const [tech, ...others] = listPortfolios(library);
  assert.deepEqual([tech.name, tech.themeTrackId, others], ['Tech 📈', 'jazz', []]);
  assert.deepEqual(
    listHoldings(library, tech.id).map(({ symbol, quantity, avgCost }) => [
      symbol,
      quantity,
      avgCost,
    ]),
    [
      ['AAPL', '10', '100.5'],
      ['BTCUSDT', null, null],
    ],
  );
  assert.deepEqual(readPreferences(library.preferences).cohostIds, ['emma', 'theo']);
});

test('a version 1 sync state keeps its tokens, and its problem gains a cause', () => {
  const items = [
    { path: `/sync/${sample.syncId}`, token: sample.token },
    { path: '/share/ABCD2345', token: 'first', until: 1743595200000 },
  ];
  const pendingDeletes = [{ path: '/share/WXYZ6723', token: 'second' }];
  const unchanged = { enabled: true, lastSyncedAt: 1741003200000, problem: 'busy', pendingDeletes };
  const stored = JSON.stringify({ version: 1, data: { ...unchanged, claims: items } });
  assert.deepEqual(readVersioned(SYNC_STATE_FORMAT, stored), {
    ...unchanged,
    serverItems: items,
    cause: 'The server could not answer just now.',
    deleteFailure: null,
  });
});

test('a blob opens only under its own id and key, and not with the token', () => {
  const other = deriveKeys(randomBytes(32).toString('base64'));
  const token = Buffer.from(keys.token, 'base64url');
  for (const wrong of [{ syncId: other.syncId }, { key: other.key }, { key: token }]) {
    assert.throws(() => openLibrary(sample.ciphertext, { ...keys, ...wrong }), {
      reason: 'damaged',
    });
  }
});

test('each upload has a fresh nonce, and one over the limit is never sent', async () => {
  const sent = [];
  const send = async ({ body }) => {
    sent.push(body.ciphertext);
    return { status: 200, body: { etag: '"1"', updatedAt: body.updatedAt } };
  };
  const remote = openRemote(secret, { send, randomBytes, now: Date.now });
  await remote.upload(library);
  await remote.upload(library);
  await assert.rejects(
    remote.upload({ ...library, filler: randomBytes(1.6e6).toString('base64') }),
    /limit of 2 MB/,
  );
  assert.equal(sent.length, 2);
  assert.notEqual(sent[0].slice(0, 18), sent[1].slice(0, 18));
});

test('fields and settings from a later release survive a pass through this one', () => {
  const [tech] = listPortfolios(library);
  const updatedAt = '2026-01-01T00:00:00.000Z';
  const later = {
    ...library,
    portfolios: { [tech.id]: { ...tech, colour: 'teal', updatedAt } },
    preferences: { alarm: { value: { hour: 7 }, updatedAt } },
  };
  const merged = mergeLibraries(
    library,
    openLibrary(sealLibrary(later, keys, randomBytes(12)), keys),
  );
  assert.equal(merged.portfolios[tech.id].colour, 'teal');
  assert.deepEqual(merged.preferences.alarm.value, { hour: 7 });
});

test('a sync code forgives how it is typed, and catches any one wrong character', () => {
  assert.equal(writeSyncCode(secret), sample.syncCode);
  const typed = sample.syncCode.replaceAll('O', '0').replaceAll('I', '1').replaceAll(' ', '\n');
  assert.equal(readSyncCode(` ${typed.toLowerCase()} `), secret);
  const code = sample.syncCode.replaceAll(' ', '');
  for (let place = 0; place < code.length; place += 1) {
    for (const wrong of 'ABCDEFGHIJKLMNOPQRSTUVWXYZ2345679?'.replace(code[place], '')) {
      const mistyped = code.slice(0, place) + wrong + code.slice(place + 1);
      assert.throws(() => readSyncCode(mistyped), { code: 'code_mistyped' });
    }
  }
});

test('a share code is read as typed, or from a pasted link or message', () => {
  for (const typed of [
    'abcd-0123',
    ' A8CD OI23\n',
    'ＡＢＣＤＯＩ２３',
    'portfoliopodcast://s/abcdoi23',
    'https://podcast.example/s/ABCDOI23/',
    'ABCDOI23.',
    'Listen to "Tech": https://podcast.example/s/ABCDOI23?from=mail\nOr enter the code.',
  ]) {
    assert.equal(readShareCode(typed), 'ABCDOI23');
  }
  for (const typed of ['', 'ABCD', 'ABCDOI234', '../../ab'])
    assert.equal(readShareCode(typed), null);
});
