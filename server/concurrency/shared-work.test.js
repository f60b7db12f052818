import assert from 'node:assert/strict';
import test from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { createSharedWork } from './shared-work.js';

test('callers of one key share its work while it is in flight, and no longer', async () => {
  const { run, has } = createSharedWork();
  let starts = 0;
  const start = () => tick(++starts);
  const results = Promise.all([run('a', start), run('a', start), run('b', start)]);
  assert.ok(has('a'));
  assert.deepEqual(await results, [1, 1, 2]);
  assert.ok(!has('a'));
  assert.equal(await run('a', start), 3);
});

test('a failure reaches every caller and is not remembered', async () => {
  const { run } = createSharedWork();
  const fail = () => Promise.reject(new Error('down'));
  await Promise.all([run('a', fail), run('a', tick)].map((call) => assert.rejects(call, /down/)));
  assert.equal(await run('a', () => 'up'), 'up');
});

test('work outlives a caller who leaves, and is cancelled when the last one does', async () => {
  const { run, has } = createSharedWork();
  const controllers = [new AbortController(), new AbortController()];
  let work;
  const calls = controllers.map(({ signal }, place) =>
    run('a', (given) => tick((work = given)), { signal, place }),
  );
  const state = () => [[...work.callers].map(({ place }) => place), work.signal.aborted, has('a')];

  controllers[0].abort(new Error('first left'));
  await assert.rejects(calls[0], /first left/);
  assert.deepEqual(state(), [[1], false, true]);

  controllers[1].abort(new Error('second left'));
  await assert.rejects(calls[1], /second left/);
  assert.deepEqual(state(), [[], true, false]);
});
