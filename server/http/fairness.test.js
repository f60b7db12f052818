import assert from 'node:assert/strict';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createFairQueue } from '../concurrency/fair-queue.js';
import { openTestServer } from '../testing/briefings.js';
import { until } from '../testing/until.js';
import { clientOf } from './client.js';

test('an IPv6 home is one client, and an IPv4 address is the same in either form', () => {
  assert.equal(clientOf('2001:db8:0:100::1'), clientOf('2001:DB8:0:1ff:a:b:c:d'));
  assert.notEqual(clientOf('2001:db8:0:100::1'), clientOf('2001:db8:0:200::1'));
  assert.equal(clientOf('::ffff:192.0.2.1'), clientOf('192.0.2.1'));
  assert.notEqual(clientOf('::ffff:192.0.2.1'), clientOf('::ffff:192.0.2.2'));
});

test("one address's burst does not go ahead of another's request", async (t) => {
  const { app } = await openTestServer(t);
  let answered = 0;
  const burst = Array.from({ length: 200 }, () => app.inject('/themes').then(() => answered++));
  await app.inject({ url: '/themes', remoteAddress: '192.0.2.1' });
  assert.ok(answered < 10, `${answered} went first`);
  await Promise.all(burst);
});

test('a caller that hangs up keeps its place in a queue until its work has ended', async (t) => {
  const { app } = await openTestServer(t);
  const queue = createFairQueue({ what: 'tasks', running: 2, runningEach: 1 });
  const calls = [];
  app.get('/slow', { config: { queue } }, ({ closed, query }) =>
    query.quick ? {} : new Promise((finish) => calls.push({ closed, finish })),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const statusFrom = async (remoteAddress) =>
    (await app.inject({ url: '/slow?quick=1', remoteAddress })).statusCode;

  const call = httpRequest(`${url}/slow`).on('error', () => {});
  call.end();
  await until(() => calls.length === 1, 20);
  call.destroy();
  await until(() => calls[0].closed.aborted, 20);
  assert.deepEqual([await statusFrom('127.0.0.1'), await statusFrom('192.0.2.1')], [429, 200]);
  calls[0].finish({});
  await until(async () => (await statusFrom('127.0.0.1')) === 200, 20);
});

test('300 long-polls on one briefing cost the database no more than one', async (t) => {
  const { app, store, worker, start } = await openTestServer(t);
  await worker.close();
  const id = await start();
  const { version } = await store.waitFor(id, ({ scriptDone }) => scriptDone);
  const waits = t.mock.method(store, 'waitFor');
  const polls = Array.from({ length: 300 }, () =>
    app.inject(`/briefing/${id}?after=${version}`).then((reply) => reply.json().error),
  );
  await until(() => waits.mock.callCount() === 300, 20);

  const reads = t.mock.method(app.db, 'selectFrom');
  await sleep(1200);
  assert.ok(reads.mock.callCount() < 30, `${reads.mock.callCount()} reads`);
  await store.fail(id, 'Over.');
  assert.deepEqual(new Set(await Promise.all(polls)), new Set(['Over.']));
});
