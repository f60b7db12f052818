import assert from 'node:assert/strict';
import test from 'node:test';
import { onBehalfOf } from './client.js';
import { runInTurns } from './turns.js';

test('a round of the event loop runs one slice for each client, however many jobs it has', async () => {
  let round = 0;
  let counting = setImmediate(function count() {
    round += 1;
    counting = setImmediate(count);
  });
  function* threeSlices() {
    const rounds = [];
    while (rounds.push(round) < 3) yield;
    return rounds;
  }
  const start = (client) => onBehalfOf(client, () => runInTurns(threeSlices()));

  const flood = Promise.all(Array(20).fill('flooder').map(start));
  const other = await start('other');
  const flooded = (await flood).flat();
  clearImmediate(counting);
  assert.equal(new Set(flooded).size, 60);
  assert.deepEqual(other, [0, 1, 2]);
});
