import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { readVersioned, writeVersioned } from './formats.js';

const FORMAT = {
  version: 3,
  schema: z.object({ names: z.array(z.string()) }),
  migrations: { 1: (name) => [name.trim()], 2: (names) => ({ names }) },
};
const read = (version, data) => readVersioned(FORMAT, writeVersioned({ version }, data));

test('older data passes through each later step, in order', () => {
  const stored = [' Tech', ['Tech'], { names: ['Tech'] }];
  stored.forEach((data, index) => assert.deepEqual(read(index + 1, data), { names: ['Tech'] }));
});

test('data that a step or the schema cannot take is damaged, and a later version is newer', () => {
  assert.throws(() => read(1, 7), { reason: 'damaged' });
  assert.throws(() => read(2, [7]), { reason: 'damaged' });
  assert.throws(() => read(4, {}), { reason: 'newer' });
});
