import { graphBuilder } from '../models/graph/builder.js';
import { DATA_TYPES, valueOf } from '../models/graph/onnx.js';
import { CLASSES, MOST_CUES, TERM_HASHES, WIDTH } from './sizes.js';

const LAYERS = 6;
const HEADS = 12;
const ADAPTER_RANK = 8;

const INPUTS = [
  ...['tokens', 'places'].map((name) => valueOf(name, DATA_TYPES.BigInt64Array)),
  ...['cues', 'pools', 'terms', 'strength'].map((name) => valueOf(name)),
];

/**
 * MiniLM, rebuilt from its `published` graph's weights, with a low-rank adapter beside each matrix and
 * a classifier on top. `own(name, dims)` gives the values of each tensor that we train.
 * Gives the graph, and the names in it of the `pooled` embeddings and of two sets of class `scores`:
 * MiniLM's, and those of a regression on the headline's terms, which makes other mistakes.
 * At a `strength` of 0 the embeddings are the published model's. `inputs.js` makes the other inputs.
 */
export function buildNetwork(published, own) {
  const graph = { name: 'editor', nodes: [], constants: [...published.constants], inputs: INPUTS };
  const { op, constant, integers } = graphBuilder(graph, 'editor');
  const trained = (name, ...dims) => constant({ data: own(name, dims), dims }, name);
  const sum = (...terms) => terms.reduce((a, b) => op('Add', [a, b]));
  const reshape = (x, ...dims) => op('Reshape', [x, integers(...dims)]);
  const adapted = (x) => op('Mul', [x, 'strength']);
  const byHeadline = (x, ...dims) =>
    op('Reshape', [x, op('Concat', [op('Shape', ['tokens']), integers(...dims)], { axis: 0 })]);

  function embed(table, ids) {
    const part = (name) => `embeddings.${table}_embeddings.weight_${name}`;
    const rows = op('Gather', [part('quantized'), ids]);
    return op('DequantizeLinear', [rows, part('scale'), part('zero_point')]);
  }

  function normalise(x, name) {
    const inputs = [x, `${name}.LayerNorm.weight`, `${name}.LayerNorm.bias`];
    return op('LayerNormalization', inputs, { epsilon: 1e-12 });
  }

  function linear(x, name) {
    const nodeName = `/${name.replace(/\.(?!\d)/g, '/')}/MatMul_quant`;
    const [, matrix] = published.nodes.find((node) => node.name === nodeName).inputs;
    const [from, to] = published.constants.find((each) => each.name === matrix).dims.map(Number);
    const factors = [x, matrix, matrix.replace('quantized', 'scale'), '', `${name}.bias`];
    const narrow = adapted(op('Gemm', [x, trained(`${name}.down`, from, ADAPTER_RANK)]));
    const product = op('DynamicQuantizeMatMul@com.microsoft', factors);
    return op('Gemm', [narrow, trained(`${name}.up`, ADAPTER_RANK, to), product]);
  }

  function attend(x, name) {
    const byHead = (part, perm) =>
      op('Transpose', [byHeadline(linear(x, `${name}.self.${part}`), HEADS, -1)], { perm });
    const matches = op('MatMul', [byHead('query', [0, 2, 1, 3]), byHead('key', [0, 2, 3, 1])]);
    const scale = constant({ data: Float32Array.of(Math.sqrt(HEADS / WIDTH)), dims: [] });
    const shares = op('Softmax', [op('Mul', [matches, scale])]);
    const mixed = op('MatMul', [shares, byHead('value', [0, 2, 1, 3])]);
    const joined = reshape(op('Transpose', [mixed], { perm: [0, 2, 1, 3] }), -1, WIDTH);
    return normalise(sum(x, linear(joined, `${name}.output.dense`)), `${name}.output`);
  }

  const words = sum(
    embed('word', 'tokens'),
    embed('position', 'places'),
    embed('token_type', integers(0)),
  );
  const cues = adapted(op('Gemm', ['cues', trained('cues.up', MOST_CUES, WIDTH)]));
  let states = sum(normalise(reshape(words, -1, WIDTH), 'embeddings'), cues);
  for (let layer = 0; layer < LAYERS; layer += 1) {
    const name = `encoder.layer.${layer}`;
    const attended = attend(states, `${name}.attention`);
    const wide = op('Gelu@com.microsoft', [linear(attended, `${name}.intermediate.dense`)]);
    states = normalise(sum(attended, linear(wide, `${name}.output.dense`)), `${name}.output`);
  }
  const pooled = reshape(op('MatMul', ['pools', byHeadline(states, WIDTH)]), 0, -1);
  const scores = [
    op('Gemm', [pooled, trained('classes', 2 * WIDTH, CLASSES.length)]),
    op('Gemm', ['terms', trained('terms.classes', TERM_HASHES, CLASSES.length)]),
  ];
  return { graph, pooled, scores };
}
