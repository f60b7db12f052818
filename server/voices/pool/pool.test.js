import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { getPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { scratchFolder } from '../../testing/folders.js';
import { openPool } from './pool.js';

const script = new URL('./testing/child.js', import.meta.url);

async function setUp(t, options) {
  const folder = scratchFolder();
  const brokenIf = join(folder, 'broken');
  const pool = await openPool({ size: 1, script, load: { brokenIf }, ...options });
  t.after(pool.close);
  const say = (spoken, { onlyOnce, ...job } = {}) =>
    pool.run({ line: { spoken, onlyOnce }, startBy: 0, ...job });
  return { pool, say, brokenIf, onlyOnce: join(folder, 'once') };
}

test('the line that must start soonest goes first, and equals go in the order asked', async (t) => {
  const { say } = await setUp(t);
  const order = [];
  const needs = Object.entries({ ahead: Infinity, late: 30, soon: 10, next: 20, also: 20 });
  await Promise.all(
    needs.map(([word, startBy]) => say(word, { startBy }).then(() => order.push(word))),
  );
  assert.deepEqual(order, ['soon', 'next', 'also', 'late', 'ahead']);
});

for (const [inMs, expected] of [
  [0, ['nearly due', 'due']],
  [50_000, ['nearly due', 'later', 'due']],
]) {
  test(`beside a line to start in ${inMs} ms, the last process voices: ${expected}`, async (t) => {
    const { say } = await setUp(t, { size: 2 });
    const voiced = [];
    const sayBy = (words, ms) =>
      say(words, { startBy: Date.now() + ms }).then(() => voiced.push(words));
    sayBy('hang', inMs).catch(() => {});
    await tick();
    sayBy('later', 60_000).catch(() => {});
    await sayBy('nearly due', 2100);
    await sayBy('due', 0);
    assert.deepEqual(voiced, expected);
  });
}

test('a cancelled line is never voiced', async (t) => {
  const { pool, say } = await setUp(t);
  const pids = pool.pids();
  const controller = new AbortController();
  const cancelled = say('die', { signal: controller.signal });
  controller.abort(new Error('left'));
  await assert.rejects(cancelled, /left/);
  await say('fine');
  assert.deepEqual(pool.pids(), pids);
});

for (const fault of ['die', 'hang']) {
  test(`a process that ${fault}s is replaced and its line is voiced`, async (t) => {
    const patienceMs = ({ tries }) => (fault === 'hang' && tries === 1 ? 1000 : 60_000);
    const { pool, say, onlyOnce } = await setUp(t, { patienceMs });
    const pids = pool.pids();
    assert.deepEqual(await say(fault, { onlyOnce }), Int16Array.of(fault.length));
    assert.equal(pool.pids().length, 1);
    assert.notDeepEqual(pool.pids(), pids);
  });
}

test('a line that kills every process fails alone', async (t) => {
  const { say } = await setUp(t);
  const [deadly, other] = await Promise.allSettled([say('die'), say('other', { startBy: 1 })]);
  assert.equal(deadly.reason.code, 'voicing_failed');
  assert.deepEqual(other.value, Int16Array.of(5));
});

test('a refused line fails at once and costs no process', async (t) => {
  const { pool, say } = await setUp(t);
  const pids = pool.pids();
  await assert.rejects(say('refuse'), { status: 502, message: 'There is no such voice.' });
  await say('fine');
  assert.deepEqual(pool.pids(), pids);
});

test('lines fail while no process can start, and are voiced again once one can', async (t) => {
  const { say, brokenIf } = await setUp(t);
  await writeFile(brokenIf, '');
  await assert.rejects(say('die'), /could not be loaded: the model is missing/);
  await rm(brokenIf);
  assert.deepEqual(await say('fine'), Int16Array.of(4));
});

test('a model that cannot be loaded fails the opening', async () => {
  const load = { brokenIf: tmpdir() };
  await assert.rejects(openPool({ size: 2, script, load }), /the model is missing/);
});

test('closing ends the processes and fails their lines', async (t) => {
  const { pool, say } = await setUp(t);
  const [pid] = pool.pids();
  assert.ok(getPriority(pid) > getPriority() || getPriority() === 19);
  const results = Promise.allSettled([say('hang'), say('waiting')]);
  await tick();
  await pool.close();
  assert.deepEqual(
    (await results).map(({ status }) => status),
    ['rejected', 'rejected'],
  );
  assert.throws(() => process.kill(pid, 0), { code: 'ESRCH' });
  await assert.rejects(say('late'), /closed/);
});

test('the processes end when their parent is killed', { timeout: 60_000 }, async () => {
  const source = `import { openPool } from '${import.meta.resolve('./pool.js')}';
    await openPool({ size: 2, script: new URL('${script}'), load: { brokenIf: '' } });
    process.kill(process.pid, 'SIGKILL');`;
  // They share the parent's stderr, which closes only when the last of them is gone.
  const parent = spawn(process.execPath, ['--input-type=module', '-e', source]);
  assert.deepEqual(await once(parent, 'close'), [null, 'SIGKILL']);
});
