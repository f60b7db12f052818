import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { openKeptLines } from './kept-lines.js';
import { openLines } from './lines.js';

const voice = { id: 'af_heart', speed: 1 };
const line = (spoken, rest) => ({ voice, spoken, ...rest });

function setUp({ folder, edition = 1, fail, ...options } = {}) {
  const jobs = [];
  async function run(job) {
    jobs.push(job);
    await tick();
    if (fail?.()) throw new Error('no voice');
    return Int16Array.from(job.line.spoken, (letter) => -letter.charCodeAt(0));
  }
  return { jobs, ...openLines({ run, kept: openKeptLines(folder), edition, ...options }) };
}

async function newFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'lines-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}

test('a line is voiced once for everyone, and each gets a copy of their own', async () => {
  const { speak, jobs } = setUp();
  const [first, second] = await Promise.all([speak(line('Hi')), speak(line('Hi'))]);
  first.fill(0);
  assert.deepEqual(second, Int16Array.of(-72, -105));
  assert.deepEqual(await speak(line('Hi')), second);
  assert.equal(jobs.length, 1);
});

test('another voice, speed or blend is another line', async () => {
  const { speak, jobs } = setUp();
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

test('a personal line is never shared or cached', async () => {
  const { speak, jobs } = setUp();
  const mine = line('You are up', { personal: true });
  await Promise.all([speak(mine), speak(mine)]);
  await speak(line('You are up'));
  await speak(mine);
  assert.equal(jobs.length, 4);
});

test('the cache drops the least recently used line to stay within its size', async () => {
  const { speak, jobs } = setUp({ cacheBytes: 20 });
  for (const spoken of ['aaaa', 'bbbb', 'aaaa', 'cccc', 'aaaa', 'bbbb']) await speak(line(spoken));
  assert.deepEqual(
    jobs.map((job) => job.line.spoken),
    ['aaaa', 'bbbb', 'cccc', 'bbbb'],
  );
});

test('a failure is not remembered', async () => {
  let failures = 1;
  const { speak } = setUp({ fail: () => failures-- > 0 });
  await assert.rejects(speak(line('Hi')), /no voice/);
  assert.equal((await speak(line('Hi'))).length, 2);
});

test('a shared line is as urgent as its most urgent asker, and outlives one who leaves', async () => {
  const { speak, jobs } = setUp();
  const leaver = new AbortController();
  const left = speak(line('Hi', { startBy: 500, signal: leaver.signal }));
  const stayed = speak(line('Hi', { startBy: 20 }));
  leaver.abort(new Error('left'));
  await assert.rejects(left, /left/);
  assert.equal((await stayed).length, 2);
  assert.deepEqual([jobs.length, jobs[0].startBy, jobs[0].signal.aborted], [1, 20, false]);
});

test('a line is cancelled when its last asker leaves, and can be asked for again', async () => {
  const { speak, jobs } = setUp();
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
  const folder = await newFolder(t);
  await setUp({ folder }).keep([line('Hi')]);

  const restarted = setUp({ folder, cacheBytes: 1 });
  await restarted.keep([line('Hi')]);
  assert.deepEqual(await restarted.speak(line('Hi')), Int16Array.of(-72, -105));
  assert.equal(restarted.jobs.length, 0);

  const changed = setUp({ folder, edition: 2 });
  await changed.keep([line('Hi')]);
  assert.equal(changed.jobs.length, 1);
  assert.equal((await readdir(folder)).length, 2);
});

test('a folder that cannot be written costs a warning, not the line', async () => {
  const warnings = [];
  const log = { warn: (message) => warnings.push(message) };
  const { keep, speak, jobs } = setUp({ folder: join(import.meta.filename, 'lines'), log });
  await keep([line('Hi')]);
  await speak(line('Hi'));
  assert.deepEqual([jobs.length, warnings.length], [1, 1]);
});
