import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveKeys } from '#core/sync/keys.js';
import { PROBLEMS } from '#core/sync/problems.js';
import { createLog } from '../log.js';
import { linkedPair } from './testing/linked-pair.js';
import { cycleEach } from './testing/devices.js';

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
  [{ status: 401 }, 'refused'],
  [{ status: 429 }, 'busy'],
  [{ status: 503 }, 'busy'],
  [{ status: 200, body: '<h1>Sign in to the Wi-Fi</h1>' }, 'busy'],
]) {
  test(`a reply of ${reply.status} with no blob leaves local data untouched until it clears`, async (t) => {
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
