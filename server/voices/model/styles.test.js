import assert from 'node:assert/strict';
import test from 'node:test';
import { readStyle } from './styles.js';

const blended = (weight) => readStyle({ id: 'af_heart', blend: { id: 'bm_george', weight } }, 40);

test("a blend's weight is the second voice's share", async () => {
  const first = await readStyle({ id: 'af_heart' }, 40);
  const second = await readStyle({ id: 'bm_george' }, 40);
  assert.deepEqual([await blended(0), await blended(1)], [first, second]);
  for (const [i, value] of (await blended(0.25)).entries()) {
    assert.ok(Math.abs(value - (3 * first[i] + second[i]) / 4) < 1e-6);
  }
});

test('an unknown voice is named, in either place', async () => {
  const blend = { id: 'af_nobody', weight: 0.5 };
  for (const voice of [blend, { id: 'af_heart', blend }]) {
    await assert.rejects(readStyle(voice, 40), /no English voice "af_nobody"/);
  }
});
