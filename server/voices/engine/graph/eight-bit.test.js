import assert from 'node:assert/strict';
import test from 'node:test';
import { assertClose, plainGraph, randomTensor } from '../testing/reference-graph.js';
import { multiplyInEightBits } from './eight-bit.js';

async function assertSameInEightBits(x, build) {
  const plain = plainGraph();
  const result = build(plain);
  const expected = await plain.run(x, result);
  multiplyInEightBits(plain.graph, /./);
  assert.ok(plain.graph.nodes.some(({ domain }) => domain === 'com.microsoft'));
  const actual = await plain.run(x, result);
  assert.deepEqual(actual.dims, expected.dims);
  assertClose(actual.data, expected.data, 38);
}

for (const taps of [1, 3, 5]) {
  test(`a convolution of ${taps} taps`, () =>
    assertSameInEightBits(randomTensor([1, 70, 33]), ({ convolution }) =>
      convolution('layer', 'x', [24, 70, taps]),
    ));
}

test('a product of the largest values does not overflow, on any processor', () => {
  const large = { centre: 1, spread: 0.01 };
  return assertSameInEightBits(randomTensor([1, 9, 256], large), ({ op, constant }) =>
    op('MatMul', ['x', constant(randomTensor([256, 48], large))]),
  );
});

test('a two-way LSTM', () =>
  assertSameInEightBits(randomTensor([20, 1, 12]), ({ op, constant }) => {
    const [weights, recurrent, bias, state] = [
      [2, 32, 12],
      [2, 32, 8],
      [2, 64],
      [2, 1, 8],
    ].map((dims) => constant(randomTensor(dims, { spread: 0.3 })));
    const settings = { direction: 'bidirectional', hidden_size: 8 };
    return op('LSTM', ['x', weights, recurrent, bias, '', state, state], settings);
  }));
