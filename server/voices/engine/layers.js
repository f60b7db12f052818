import { prepareConvolution } from './convolution.js';
import { convolutionFilter, upsamplingFilter } from './filters.js';
import { readFloats } from './onnx.js';
import { GENERATOR, styleOf } from './parts.js';
import { fourier, winograd } from './transforms.js';

const EPSILON = 1e-5;

// Larger tiles need fewer multiplications but more weights, which wide layers cannot afford.
function methodFor({ dims: [taps, channels] }) {
  if (taps === 3) return winograd(taps);
  return fourier((taps > 7 ? 32 : 16) * (channels > 128 ? 1 : 2), taps);
}

/** Builds the generator's layers from the weights in its ONNX graph. */
export function layerBuilder(engine, graph) {
  const constant = (name) => readFloats(graph.constants.find((tensor) => tensor.name === name));
  const nodeNamed = (name) => graph.nodes.find((node) => node.name === `${GENERATOR}/${name}`);

  async function convolution(name, activation) {
    const node = nodeNamed(name);
    const [weights, { data: offsets }] = node.inputs.slice(1).map(constant);
    const filter = (node.op === 'Conv' ? convolutionFilter : upsamplingFilter)(weights);
    const bias = Float32Array.from(
      { length: filter.dims[2] },
      (_, c) => offsets[c % offsets.length],
    );
    const dilation = Number(node.attributes.find(({ name }) => name === 'dilations').ints[0]);
    const method = methodFor(filter);
    return prepareConvolution(engine, { filter, bias, dilation, activation, method });
  }

  /** `(input, output)`: multiplies by `gain`, applies a leaky ReLU and convolves. */
  async function plainLayer(name, { gain = 1, slope = 1 } = {}) {
    const convolve = await convolution(name, 'leaky');
    return (input, output) => {
      const all = (value) => new Float32Array(input.channels).fill(value);
      return convolve(input, output, {
        vectors: { scale: all(gain), shift: all(0), slope: all(slope) },
      });
    };
  }

  /** Instance normalisation and the voice's style fold into one scale and shift before the snake. */
  async function styledLayer(block, layer) {
    const convolve = await convolution(`${block}/convs${layer}/Conv`, 'snake');
    const { data: alpha } = constant(`decoder.decoder.generator.${block}.alpha${layer}`);
    const frequency = alpha.map((value) => value / Math.PI);
    const depth = alpha.map((value) => 1 / value);
    return (input, output, styles, residual) => {
      const style = styles[styleOf(block, layer)].data;
      const scale = input.variance.map(
        (variance, c) => (1 + style[c]) / Math.sqrt(variance + EPSILON),
      );
      const shift = input.mean.map((mean, c) => style[alpha.length + c] - mean * scale[c]);
      return convolve(input, output, { vectors: { scale, shift, frequency, depth }, residual });
    };
  }

  /** `(input, {output, spare, styles})`. The output may be the input itself. */
  async function residualBlock(block) {
    const pairs = [];
    for (const pair of [0, 1, 2]) {
      pairs.push([await styledLayer(block, `1.${pair}`), await styledLayer(block, `2.${pair}`)]);
    }
    return async (input, { output, spare, styles }) => {
      let signal = input;
      for (const [first, second] of pairs) {
        signal = await second(await first(signal, spare, styles), output, styles, signal);
      }
      return signal;
    };
  }

  return { plainLayer, residualBlock };
}
