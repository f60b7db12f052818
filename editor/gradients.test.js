import assert from 'node:assert/strict';
import test from 'node:test';
import { Tensor } from 'onnxruntime-node';
import { seededRandom } from '#core/random.js';
import { graphBuilder } from '../server/models/graph/builder.js';
import { encodeModel, modelOf, valueOf } from '../server/models/graph/onnx.js';
import { openSession } from '../server/models/graph/sessions.js';
import { addGradients } from './gradients.js';

const random = seededRandom('gradients');
const noise = (...dims) => ({
  dims,
  data: new Float32Array(dims.reduce((a, b) => a * b)).map(() => 2 * random() - 1),
});

const NUDGE = 0.02;
const LAYERS = {
  'a product on either side, with a residual': ({ op, fixed }) =>
    op('Gemm', [op('Gemm', ['x', fixed(6, 4)]), 'x', op('Mul', ['x', fixed(6)])]),
  'a GELU and a normalisation': ({ op, fixed }) =>
    op('LayerNormalization', [
      op('Add', [op('Gelu@com.microsoft', ['x']), 'x']),
      fixed(6),
      fixed(6),
    ]),
  attention({ op, integers }) {
    const split = op('Reshape', ['x', integers(4, 2, 3)]);
    const [rows, columns] = [
      [1, 0, 2],
      [1, 2, 0],
    ].map((perm) => op('Transpose', [split], { perm }));
    const mixed = op('MatMul', [op('Softmax', [op('MatMul', [rows, columns])]), rows]);
    return op('Reshape', [mixed, integers(4, 6)]);
  },
};

for (const [name, build] of Object.entries(LAYERS)) {
  test(`the gradient through ${name} is the slope that nudging each input shows`, async () => {
    const graph = { name, nodes: [], constants: [], inputs: [valueOf('x')] };
    const builder = graphBuilder(graph, 'test');
    const fixed = (...dims) => builder.constant(noise(...dims));
    const [y, slope] = [build({ ...builder, fixed }), fixed(4, 6)];
    const loss = builder.op('ReduceSum', [builder.op('Mul', [y, slope])]);
    const [gradient] = addGradients(graph, { slopes: [[y, slope]], wanted: ['x'] });
    const outputs = [valueOf(loss), valueOf(gradient)];
    const session = await openSession(encodeModel(modelOf({ ...graph, outputs })));

    const { data, dims } = noise(4, 6);
    const nudged = (at, by) => session.run({ x: new Tensor(data.with(at, data[at] + by), dims) });
    for (const [at, found] of (await nudged(0, 0))[gradient].data.entries()) {
      const [above, below] = [await nudged(at, NUDGE), await nudged(at, -NUDGE)];
      const expected = (above[loss].data[0] - below[loss].data[0]) / (2 * NUDGE);
      assert.ok(Math.abs(found - expected) < 0.01, `${found} against ${expected}`);
    }
  });
}
