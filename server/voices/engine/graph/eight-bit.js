import { graphBuilder, replaceNodes } from '../../../models/graph/builder.js';
import { roundRows, transposed } from './matrices.js';
import { attributeOf, readConstant } from '../../../models/graph/onnx.js';

// Both sides are unsigned: with signed weights, processors without VNNI overflow on large sums.
const ZERO = 128;
const LARGEST = 127;

// Each arranges an operator's weights with outputs and inputs as their last two axes.
const BY_OUTPUT = {
  LSTM: (weights) => weights,
  MatMul: ({ data, dims: [inputs, outputs] }) => ({
    data: transposed(data, inputs, outputs),
    dims: [outputs, inputs],
  }),
  Conv: ({ data, dims: [outputs, inputs, taps] }) => ({
    data: transposed(data, inputs, taps),
    dims: [outputs, taps * inputs],
  }),
};

/** Adds weights to the graph as `bytes`, with `scales` and `zeros` for each output. */
function addRounded({ constant }, { data, dims }) {
  const [outputs, inputs] = dims.slice(-2);
  const { values, scales } = roundRows(data, inputs, Int8Array);
  const bytes = new Uint8Array(transposed(values, outputs, inputs)).map((value) => value + ZERO);
  return {
    inputs,
    bytes: constant({ data: bytes, dims: [...dims.slice(0, -2), inputs, outputs] }),
    scales: constant({ data: scales, dims: dims.slice(0, -1) }),
    zeros: constant({ data: new Uint8Array(scales.length).fill(ZERO), dims: dims.slice(0, -1) }),
  };
}

const peaksOf = ({ op, integers }, rows) => op('ReduceMax', [op('Abs', [rows]), integers(2)]);

/** Each row, given as `parts` side by side, has its own scale. That loses far less than one for all. */
function multiply({ op, constant }, { parts, peaks }, { bytes, scales }) {
  const [zero, step] = [Uint8Array.of(ZERO), Float32Array.of(1 / LARGEST)].map((data) =>
    constant({ data, dims: [] }),
  );
  const gains = op('Reciprocal', [peaks]);
  const round = (part) => op('QuantizeLinear', [op('Mul', [part, gains]), step, zero]);
  const factors = [op('Concat', parts.map(round), { axis: 2 }), bytes, step, scales, zero, zero];
  return op('Mul', [op('MatMulIntegerToFloat@com.microsoft', factors), peaks]);
}

const REWRITES = {
  MatMul(builder, { inputs: [rows, matrix] }, rounded) {
    multiply(builder, { parts: [rows], peaks: peaksOf(builder, rows) }, rounded(matrix));
  },

  LSTM({ op }, { inputs: [input, ...rest] }, rounded) {
    const weights = rest.slice(0, 2).map(rounded);
    const noPeepholes = '';
    const inputs = [input, ...weights.map(({ bytes }) => bytes), ...rest.slice(2), noPeepholes];
    op(
      'DynamicQuantizeLSTM@com.microsoft',
      [...inputs, ...weights.flatMap(({ scales, zeros }) => [scales, zeros])],
      { direction: 'bidirectional', hidden_size: weights[1].inputs },
    );
  },

  /** As a product with each moment's window of taps. */
  Conv(builder, node, rounded) {
    const { op, integers, slice } = builder;
    const [input, filter, bias] = node.inputs;
    const [reach] = attributeOf(node, 'pads');
    const swapAxes = (x) => op('Transpose', [x], { perm: [0, 2, 1] });
    const atEachTap = (rows) =>
      Array.from({ length: 2 * reach + 1 }, (_, tap) =>
        slice(rows, { start: tap, end: tap - 2 * reach || undefined }),
      );
    const padded = op('Pad', [swapAxes(input), integers(0, reach, 0, 0, reach, 0)]);
    const peaks = op('Max', atEachTap(peaksOf(builder, padded)));
    const product = multiply(builder, { parts: atEachTap(padded), peaks }, rounded(filter));
    swapAxes(bias ? op('Add', [product, bias]) : product);
  },
};

/** Has the convolutions, LSTMs and matrix products whose names match work in 8 bits. */
export function multiplyInEightBits(graph, names) {
  // BERT's twelve layers share their weights.
  const added = new Map();
  function rounded(op, name) {
    if (!added.has(name)) {
      const weights = BY_OUTPUT[op](readConstant(graph, name));
      added.set(name, addRounded(graphBuilder(graph, name), weights));
    }
    return added.get(name);
  }
  replaceNodes(
    graph,
    ({ op, name }) => op in REWRITES && names.test(name),
    (node, builder) => REWRITES[node.op](builder, node, (name) => rounded(node.op, name)),
  );
}
