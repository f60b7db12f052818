import assert from 'node:assert/strict';
import { Tensor } from 'onnxruntime-node';
import { seededRandom } from '#core/random.js';
import { graphBuilder } from '../../../models/graph/builder.js';
import { encodeModel, modelOf, valueOf } from '../../../models/graph/onnx.js';
import { alphaOf, GENERATOR, styleOf } from '../graph/seams.js';
import { openSession } from '../../../models/graph/sessions.js';

const random = seededRandom('engine');

export function randomTensor(dims, { spread = 1, centre = 0 } = {}) {
  const length = dims.reduce((a, b) => a * b);
  const data = Float32Array.from({ length }, () => centre + spread * (2 * random() - 1));
  return new Tensor('float32', data, dims);
}

/** Builds layers with random weights from plain ONNX operators, named as Kokoro names them. */
export function plainGraph() {
  const graph = { name: 'plain', nodes: [], constants: [] };
  const { constant, op } = graphBuilder(graph, 'plain');

  function convolution(name, x, dims, { dilation = 1, stride } = {}) {
    const weights = constant(randomTensor(dims, { spread: (dims[1] * dims[2]) ** -0.5 }));
    const bias = constant(randomTensor([dims[stride ? 1 : 0]]));
    const pad = stride ? stride / 2 : (dilation * (dims[2] - 1)) / 2;
    const attributes = { dilations: [dilation], pads: [pad, pad], strides: [stride ?? 1] };
    return op(
      stride ? 'ConvTranspose' : 'Conv',
      [x, weights, bias],
      attributes,
      `${GENERATOR}/${name}`,
    );
  }

  const styles = {};

  function styledSnake(block, layer, x, channels) {
    const { data } = (styles[styleOf(block, layer)] = randomTensor([2 * channels]));
    const gain = constant({
      data: data.slice(0, channels).map((value) => value + 1),
      dims: [channels],
    });
    const offset = constant({ data: data.slice(channels), dims: [channels] });
    const alpha = constant(randomTensor([1, channels, 1], { spread: 2 }), alphaOf(block, layer));
    const styled = op('InstanceNormalization', [x, gain, offset]);
    const sine = op('Sin', [op('Mul', [alpha, styled])]);
    return op('Add', [styled, op('Div', [op('Mul', [sine, sine]), alpha])]);
  }

  function residualBlock(block, input, { channels, taps }) {
    const layer = (name, x, dilation) =>
      convolution(
        `${block}/convs${name}/Conv`,
        styledSnake(block, name, x, channels),
        [channels, channels, taps],
        { dilation },
      );
    return [1, 3, 5].reduce(
      (x, dilation, i) => op('Add', [x, layer(`2.${i}`, layer(`1.${i}`, x, dilation))]),
      input,
    );
  }

  /** Runs the graph in ONNX Runtime, from the tensor `x` to `output`. */
  async function run(x, output) {
    const whole = { ...graph, inputs: [valueOf('x')], outputs: [valueOf(output)] };
    return (await (await openSession(encodeModel(modelOf(whole)))).run({ x }))[output];
  }

  return { graph, styles, constant, op, convolution, residualBlock, run };
}

/** How far the difference between two series lies below the first, in decibels. */
export function agreementDb(expected, actual) {
  const signal = expected.reduce((sum, value) => sum + value ** 2, 0);
  const noise = expected.reduce((sum, value, i) => sum + (value - actual[i]) ** 2, 0);
  return 10 * Math.log10(signal / noise);
}

export function assertClose(actual, expected, decibels = 50) {
  assert.equal(actual.length, expected.length);
  const agreement = agreementDb(expected, actual);
  assert.ok(agreement > decibels, `they agree to only ${agreement.toFixed(1)} dB`);
}
