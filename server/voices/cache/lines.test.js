import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { scratchFolder } from '../../testing/folders.js';
import { openKeptLines } from './kept-lines.js';
import { openLines } from './lines.js';
import { openRecentLines } from './recent-lines.js';

const voice = { id: 'af_heart', speed: 1 };
const line = (spoken, rest) => ({ voice, spoken, ...rest });

async function setUp(t, { folder, edition = 1, fail, log, cacheBytes } = {}) {
  const recent = await openRecentLines(tmpdir(), cacheBytes);
  t.after(recent.close);
  const jobs = [];
  async function run(job) {
    jobs.push(job);
    await tick();
    if (fail?.()) throw new Error('no voice');
    return Int16Array.from(job.line.spoken, (letter) => -letter.charCodeAt(0));
  }
  return { jobs, ...openLines({ run, kept: openKeptLines(folder), recent, edition, log }) };
}

test('a line is voiced once for everyone, and each gets a copy of their own', async (t) => {
  const { speak, jobs } = await setUp(t);
  const [first, second] = await Promise.all([speak(line('Hi')), speak(line('Hi'))]);
  first.fill(0);
  assert.deepEqual(second, Int16Array.of(-72, -105));
  assert.deepEqual(await speak(line('Hi')), second);
  assert.equal(jobs.length, 1);
});

test('another voice, speed or blend is another line', async (t) => {
  const { speak, jobs } = await setUp(t);
  const changes = [
    {},
    { id: 'bf_emma' },
    { speed: 1.1 },
    { blend: { id: 'bf_emma', weight: 0.3 } },
    { blend: { id: 'bf_emma', weight: 0.4 } },
    { blend: { id: 'am_puck', weight: 0.4 } },
  ];
  for (const change of changes) await speak(line('Hi', { voice: { ...voice, ...change } }));
  assert.equal(jobs.length, changes.length);
});

test('a personal line is never shared or cached', async (t) => {
  const { speak, jobs } = await setUp(t);
  const mine = line('You are up', { personal: true });
  await Promise.all([speak(mine), speak(mine)]);
  await speak(line('You are up'));
  await speak(mine);
  assert.equal(jobs.length, 4);
});

test('a failure is not remembered', async (t) => {
  let failures = 1;
  const { speak } = await setUp(t, { fail: () => failures-- > 0 });
  await assert.rejects(speak(line('Hi')), /no voice/);
  assert.equal((await speak(line('Hi'))).length, 2);
});

test('a shared line is as urgent as its most urgent asker, and outlives one who leaves', async (t) => {
  const { speak, jobs } = await setUp(t);
  const leaver = new AbortController();
  const left = speak(line('Hi', { startBy: 500, signal: leaver.signal }));
  const stayed = speak(line('Hi', { startBy: 20 }));
  leaver.abort(new Error('left'));
  await assert.rejects(left, /left/);
  assert.equal((await stayed).length, 2);
  assert.deepEqual([jobs.length, jobs[0].startBy, jobs[0].signal.aborted], [1, 20, false]);
});

test('a line is cancelled when its last asker leaves, and can be asked for again', async (t) => {
  const { speak, jobs } = await setUp(t);
  const leaver = new AbortController();
  const left = assert.rejects(speak(line('Hi', { signal: leaver.signal })));
  leaver.abort();
  await Promise.all([left, speak(line('Hi'))]);
  assert.deepEqual(
    jobs.map((job) => job.signal.aborted),
    [true, false],
  );
});

test('kept lines outlast the cache and a restart, but not a change of model', async (t) => {
  const folder = scratchFolder();
  await (await setUp(t, { folder })).keep([line('Hi')]);

  const restarted = await setUp(t, { folder, cacheBytes: 1 });
  await restarted.keep([line('Hi')]);
  assert.deepEqual(await restarted.speak(line('Hi')), Int16Array.of(-72, -105));
  assert.equal(restarted.jobs.length, 0);

  const changed = await setUp(t, { folder, edition: 2 });
  await changed.keep([line('Hi')]);
  assert.equal(changed.jobs.length, 1);
  assert.equal((await readdir(folder)).length, 2);
});

test('a folder that cannot be written costs a warning, not the line', async (t) => {
  const warnings = [];
  const log = { warn: (message) => warnings.push(message) };
  const { keep, speak, jobs } = await setUp(t, {
    folder: join(import.meta.filename, 'lines'),
    log,
  });
  await keep([line('Hi')]);
  await speak(line('Hi'));
  assert.deepEqual([jobs.length, warnings.length], [1, 1]);
});
