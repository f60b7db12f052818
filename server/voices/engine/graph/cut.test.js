import assert from 'node:assert/strict';
import test from 'node:test';
import { cutModel } from './cut.js';
import { decodeModel, encodeModel, modelOf, valueOf } from '../../../models/graph/onnx.js';
import { openSession } from '../../../models/graph/sessions.js';
import { plainGraph, randomTensor } from '../testing/reference-graph.js';

test('the parts of a cut model hold only their own weights, and give the same result', async () => {
  const plain = plainGraph();
  const seam = plain.convolution('first', 'x', [4, 2, 3]);
  const end = plain.convolution('second', seam, [2, 4, 3]);
  const model = decodeModel(encodeModel(modelOf({ ...plain.graph, inputs: [valueOf('x')] })));
  const parts = [{ outputs: [seam] }, { given: [seam], outputs: [end] }].map((cut) =>
    cutModel(model, cut),
  );
  assert.deepEqual(
    parts.map(({ graph }) => [graph.nodes.length, graph.constants.length]),
    [
      [1, 2],
      [1, 2],
    ],
  );

  const x = randomTensor([1, 2, 9]);
  let values = { x };
  for (const part of parts) values = await (await openSession(encodeModel(part))).run(values);
  assert.deepEqual(values[end].data, (await plain.run(x, end)).data);
});
