import test from 'node:test';
import { assertClose, plainGraph, randomTensor } from '../testing/reference-graph.js';
import { replaceStft } from './harmonics.js';

test("the convolution gives what ONNX's STFT gives", async () => {
  const { graph, op, constant, run } = plainGraph();
  const [step, size] = [5n, 20n].map((n) => constant({ data: BigInt64Array.of(n), dims: [] }));
  const result = op('STFT', ['x', step, constant(randomTensor([20])), size], { onesided: 1 });
  const x = randomTensor([1, 620]);
  const expected = await run(x, result);
  replaceStft(graph);
  assertClose((await run(x, result)).data, expected.data, 90);
});
