import assert from 'node:assert/strict';
import test from 'node:test';
import { startModelProcess } from './model-process.js';

function start(t) {
  const child = startModelProcess(new URL('./testing/child.js', import.meta.url));
  t.after(child.stop);
  return child;
}

test('a process with a small share of busy cores is waited for, long past its patience', async (t) => {
  const slowly = { bursts: 25, workMs: 15, waitMs: 100 };
  assert.deepEqual(await start(t).ask(slowly, 1500), { done: true });
});

for (const [fault, request] of [
  ['stops working', { bursts: 1, workMs: 0, waitMs: 1e6 }],
  ['works without end', { bursts: 1, workMs: Infinity }],
]) {
  test(`a process that ${fault} is ended`, async (t) => {
    await assert.rejects(start(t).ask(request, 300), /stopped answering/);
  });
}
