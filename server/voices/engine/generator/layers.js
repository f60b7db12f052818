import { styleOf } from '../graph/seams.js';
import { prepareConvolution } from './convolution.js';

const EPSILON = 1e-5;
const PAIRS = [0, 1, 2].map((pair) => [`1.${pair}`, `2.${pair}`]);

/** Builds the generator's steps from the `layers` of `packWeights`. */
export function layerBuilder(engine, layers) {
  const layerIn = (block, name) => layers[`${block}/convs${name}/Conv`];

  /** `(input, output)`: multiplies by `gain`, applies a leaky ReLU and convolves. */
  function plainLayer(name, { gain = 1, slope = 1 } = {}) {
    const convolve = prepareConvolution(engine, layers[name], { kind: 'leaky', slope });
    const all = (value) => new Float32Array(layers[name].dims[1]).fill(value);
    return (input, output) => convolve(input, output, { scale: all(gain), shift: all(0) });
  }

  /** Normalisation, the voice's style and the snake's frequency fold into one scale and shift. */
  function styledLayer(block, name) {
    const { frequency } = layerIn(block, name);
    const convolve = prepareConvolution(engine, layerIn(block, name), { kind: 'snake' });
    return (input, output, styles, residual) => {
      const style = styles[styleOf(block, name)].data;
      const scale = input.variance.map(
        (variance, c) => (frequency[c] * (1 + style[c])) / Math.sqrt(variance + EPSILON),
      );
      const shift = input.mean.map(
        (mean, c) => frequency[c] * style[input.channels + c] - mean * scale[c],
      );
      return convolve(input, output, { scale, shift, residual });
    };
  }

  /** `(input, {output, spare, styles})`. The output may be the input itself. */
  function residualBlock(block) {
    const pairs = PAIRS.map((names) => names.map((name) => styledLayer(block, name)));
    return async (input, { output, spare, styles }) => {
      let signal = input;
      for (const [first, second] of pairs) {
        signal = await second(await first(signal, spare, styles), output, styles, signal);
      }
      return signal;
    };
  }

  /** How many rows to either side can affect a row of a residual block's output. */
  const reachOf = (block) =>
    PAIRS.flat()
      .map((name) => layerIn(block, name))
      .reduce((reach, { dims: [taps], dilation }) => reach + (dilation * (taps - 1)) / 2, 0);

  return { plainLayer, residualBlock, reachOf };
}
