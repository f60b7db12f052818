import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { createFairQueue } from './fair-queue.js';

/** A task named `a1` belongs to client `a`, and runs until it is finished by name. */
function openQueue(limits) {
  const queue = createFairQueue({ what: 'tasks', waiting: 9, waitingEach: 9, ...limits });
  const started = new Map();
  const add = (name, options) =>
    queue.run(name[0], () => new Promise((resolve) => started.set(name, resolve)), options);
  const finish = (name) => tick(started.get(name)());
  return { queue, add, finish, order: () => [...started.keys()].join(' ') };
}

test('clients are served in rotation, however many tasks the first one brought', async () => {
  const { add, finish, order } = openQueue({ running: 1, runningEach: 1 });
  for (const name of ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']) add(name);
  for (const name of ['a1', 'b1', 'c1', 'a2', 'b2']) await finish(name);
  assert.equal(order(), 'a1 b1 c1 a2 b2 a3');
});

test('a client at its share waits, while another starts at once', async () => {
  const { add, finish, order } = openQueue({ running: 3, runningEach: 2 });
  for (const name of ['a1', 'a2', 'a3', 'b1']) add(name);
  await finish('b1');
  assert.equal(order(), 'a1 a2 b1');
});

test('past either bound comes a 429 that says whose limit it is', async () => {
  const { add } = openQueue({ running: 1, runningEach: 1, waiting: 2, waitingEach: 1 });
  for (const name of ['a1', 'a2', 'b1']) add(name);
  await assert.rejects(add('a3'), { status: 429, message: /This address .* 2 tasks/ });
  await assert.rejects(add('c1'), { status: 429, message: /The server .* 3 tasks/ });
});

test('a task that fails, or gives up waiting, frees its place', async () => {
  const { queue, add, finish, order } = openQueue({ running: 1, runningEach: 1, waiting: 1 });
  await assert.rejects(queue.run('a', assert.fail));
  const control = new AbortController();
  add('a1');
  const abandoned = add('b1', control);
  control.abort(new Error('gone'));
  await assert.rejects(abandoned, /gone/);
  add('c1');
  await finish('a1');
  assert.equal(order(), 'a1 c1');
});
