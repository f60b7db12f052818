import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { deriveKeys } from '#core/sync/keys.js';
import { PROBLEMS } from '#core/sync/problems.js';
import { createLog } from '../log.js';
import { linkedPair } from './testing/linked-pair.js';
import { cycleEach, refusing } from './testing/devices.js';

test('the server returns an older blob: nothing is lost or revived, and the blob is healed', async (t) => {
  const { a, b, blobs, replaceBlob } = await linkedPair(t);
  const [backup] = await blobs();
  a.add('Tech', 'AMD');
  a.remove('Tech', 'AAPL');
  await a.cycle();
  await replaceBlob(backup);
  await cycleEach(a, b);
  assert.deepEqual(a.sees(), { Tech: ['AMD', 'MSFT'] });
  assert.deepEqual(b.sees(), a.sees());
});

const flipOneCharacter = (text) =>
  text.slice(0, 40) + (text[40] === 'A' ? 'B' : 'A') + text.slice(41);

for (const [what, problem, spoil] of [
  ['an altered', 'damaged', flipOneCharacter],
  ['a truncated', 'damaged', (text) => text.slice(0, 102)],
  ['a meaningless', 'damaged', () => 'hello'],
  ['a newer-format', 'newer', (text) => text.replace(/^\d+\./, '99.')],
]) {
  test(`the server returns ${what} blob: nothing local is lost, and it is never overwritten`, async (t) => {
    const { a, newDevice, blobs, replaceBlob } = await linkedPair(t);
    await replaceBlob({ ciphertext: spoil((await blobs())[0].ciphertext), etag: '"other"' });
    const before = await blobs();
    a.add('Tech', 'AMD');
    await a.cycle();
    await a.turnOff();
    await a.turnOn();
    await assert.rejects(newDevice().link(await a.syncCode()), { code: problem });
    assert.equal(a.state.problem, problem);
    assert.equal(PROBLEMS[problem].label, 'Paused');
    assert.deepEqual(a.sees(), { Tech: ['AAPL', 'AMD', 'MSFT'] });
    assert.deepEqual(await blobs(), before);
  });
}

for (const [reply, problem] of [
  [refusing(401, 'wrong_token', 'The token is wrong.'), 'refused'],
  [{ status: 401, body: '<h1>Sign in to the proxy</h1>' }, 'busy'],
  [{ status: 404, body: '<h1>Not Found</h1>' }, 'busy'],
  [{ status: 404, body: { error: 'Not Found' } }, 'busy'],
  [{ status: 413, body: '<h1>Request Entity Too Large</h1>' }, 'too_large'],
  [{ status: 429 }, 'busy'],
  [{ status: 503 }, 'busy'],
  [{ status: 200, body: '<h1>Sign in to the Wi-Fi</h1>' }, 'busy'],
]) {
  test(`${JSON.stringify(reply)} counts as ${problem}, and leaves local data untouched until it clears`, async (t) => {
    const { a, b } = await linkedPair(t);
    a.add('Tech', 'AMD');
    const { library } = a;
    a.intercept = async () => reply;
    await a.cycle();
    assert.equal(a.state.problem, problem);
    assert.equal(a.library, library);
    a.intercept = null;
    await cycleEach(a, b);
    assert.deepEqual(b.sees(), { Tech: ['AAPL', 'AMD', 'MSFT'] });
  });
}

/** Makes a device's library larger by `bytes` that do not compress. */
function grow(device, bytes) {
  const filler = {
    value: randomBytes(bytes).toString('base64'),
    updatedAt: '2025-03-03T12:00:00Z',
  };
  const { library } = device;
  device.library = { ...library, preferences: { ...library.preferences, filler } };
}

for (const [what, storageMb, bytes, cause] of [
  ["its address's quota", 10, 200_000, /This address has its limit of 0.07\d* MB of synced data/],
  ['the limit of a blob', 10_000, 1_700_000, /over the sync limit of 2 MB/],
]) {
  test(`a library grows past ${what}: sync pauses with the cause, and still downloads`, async (t) => {
    const { app, a, b } = await linkedPair(t);
    app.services.config.storageMb = storageMb;
    grow(a, bytes);
    b.add('Tech', 'AMD');
    await cycleEach(b, a);
    assert.equal(PROBLEMS[a.state.problem].label, 'Paused');
    assert.match(a.state.cause, cause);
    assert.deepEqual(a.sees(), b.sees());
  });
}

test("the server's disk is full: sync, a new code and a share say so, until there is room", async (t) => {
  const { app, a } = await linkedPair(t);
  const disk = t.mock.method(app.services.storage, 'disk', async () => ({ free: 0, size: 1e9 }));
  grow(a, 50_000);
  await a.cycle();
  assert.deepEqual([a.state.problem, a.state.cause], ['no_room', "The server's disk is full."]);
  await assert.rejects(a.makeNewCode(), /disk is full/);
  await assert.rejects(a.share(a.idOf('Tech')), /disk is full/);
  disk.mock.restore();
  await a.cycle();
  assert.deepEqual([a.state.problem, a.state.cause], [null, null]);
});

test('someone knows the syncId but not the secret: 401 on GET, PUT and DELETE', async (t) => {
  const { a, send, blobs } = await linkedPair(t);
  const before = await blobs();
  const [{ sync_id: syncId, etag, token_hash: tokenHash }] = before;
  const { token } = deriveKeys(await a.identity.newSecret());
  const upload = { ciphertext: '1.AAAA', updatedAt: '2025-03-03T12:00:00Z' };
  for (const credential of [undefined, token, tokenHash, syncId]) {
    for (const [method, condition, body] of [
      ['GET'],
      ['GET', { 'if-none-match': etag }],
      ['PUT', { 'if-match': etag }, upload],
      ['PUT', { 'if-none-match': '*' }, upload],
      ['DELETE'],
    ]) {
      const headers = {
        ...condition,
        ...(credential && { authorization: `Bearer ${credential}` }),
      };
      assert.equal((await send({ method, path: `/sync/${syncId}`, headers, body })).status, 401);
    }
  }
  assert.deepEqual(await blobs(), before);
});

test("the server's database and logs hold no name, symbol, quantity or key", async (t) => {
  let logged = '';
  const log = createLog('info', { write: (line) => (logged += line) });
  const { a, b, blobs } = await linkedPair(t, { log });
  a.create('Retirement nest egg');
  a.add('Retirement nest egg', 'NOVO-B.CO', { quantity: '1234.5678', avgCost: '876.54' });
  await cycleEach(a, b);
  assert.equal(b.row('Retirement nest egg', 'NOVO-B.CO').quantity, '1234.5678');

  const [blob] = await blobs();
  const { syncSecret, syncId } = await a.identity.read();
  const decoded = Buffer.from(blob.ciphertext.slice(2), 'base64').toString('latin1');
  const everything = JSON.stringify(blob) + decoded + logged;
  const { token } = deriveKeys(syncSecret);
  for (const secret of ['Retirement', 'NOVO-B', '1234.5678', '876.54', syncSecret, token]) {
    assert.ok(!everything.includes(secret), secret);
  }
  assert.match(logged, /\/sync\/:syncId/);
  assert.ok(!logged.includes(syncId));
});
