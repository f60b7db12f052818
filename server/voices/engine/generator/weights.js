import { attributeOf, readConstant } from '../../../models/graph/onnx.js';
import { alphaOf, GENERATOR } from '../graph/seams.js';
import { openMultiplier } from '../graph/multiplier.js';
import { roundRows } from '../graph/matrices.js';
import { convolutionFilter, upsamplingFilter } from './filters.js';
import { methodFor } from '../transforms/index.js';

const FILTERS = { Conv: convolutionFilter, ConvTranspose: upsamplingFilter };

async function transformFilter(multiply, { data, dims }) {
  const [taps, inputs, outputs] = dims;
  const { weights, planes } = methodFor(dims);
  const transformed = new Float32Array(planes * inputs * outputs);
  await multiply(
    { data: Float32Array.from(weights.flat()), dims: [planes, taps] },
    { data, dims: [taps, inputs * outputs] },
    { data: transformed, dims: [planes, inputs * outputs] },
  );
  return transformed;
}

/** Some outputs are thousands of times fainter than others, until they are normalised. */
function levelOutputs({ data, dims }) {
  const outputs = dims[2];
  const peaks = new Float32Array(outputs);
  data.forEach((value, i) => (peaks[i % outputs] = Math.max(peaks[i % outputs], Math.abs(value))));
  return { dims, peaks, data: data.map((value, i) => value && value / peaks[i % outputs]) };
}

/** α / π for each channel of the snake function before this layer, if there is one. */
function frequencyBefore(graph, name) {
  const [, block, layer] = name.match(/^(.+)\/convs(.+)\/Conv$/) ?? [];
  return block && [...readConstant(graph, alphaOf(block, layer)).data].map((a) => a / Math.PI);
}

/**
 * Transforms every filter of the generator's graph, and rounds it to 16 bits to halve its memory.
 * Gives `{weights, layers}`: a file's chunks, and by each layer's name `{dims: [taps, inputs, outputs],
 * dilation, bias, frequency, valuesAt, columnScalesAt, rowScalesAt}`, with places in that file.
 */
export async function packWeights(graph) {
  const multiply = await openMultiplier();
  const layers = {};
  const chunks = [];
  let length = 0;
  function append({ buffer }) {
    chunks.push(new Uint8Array(buffer));
    length += buffer.byteLength;
    return length - buffer.byteLength;
  }

  for (const node of graph.nodes.filter(({ op }) => op in FILTERS)) {
    const name = node.name.replace(`${GENERATOR}/`, '');
    const [weights, { data: bias }] = node.inputs.slice(1).map((id) => readConstant(graph, id));
    const filter = levelOutputs(FILTERS[node.op](weights));
    const [, inputs, outputs] = filter.dims;
    const frequency = frequencyBefore(graph, name);
    const { values, scales } = roundRows(
      await transformFilter(multiply, filter),
      outputs,
      Int16Array,
    );
    layers[name] = {
      dims: filter.dims,
      dilation: attributeOf(node, 'dilations')[0],
      bias: Array.from({ length: outputs }, (_, c) => bias[c % bias.length]),
      frequency,
      valuesAt: append(values),
      columnScalesAt: append(filter.peaks),
      // The snake kernel leaves its result multiplied by the frequency.
      rowScalesAt: append(scales.map((scale, row) => scale / (frequency?.[row % inputs] ?? 1))),
    };
  }
  return { weights: chunks, layers };
}
