import assert from 'node:assert/strict';
import test from 'node:test';
import { openMultiplier } from '../graph/multiplier.js';
import { openWorkspace } from '../kernels/workspace.js';
import { assertClose, plainGraph, randomTensor } from '../testing/reference-graph.js';
import { paddedWidth } from './filters.js';
import { layerBuilder } from './layers.js';
import { channelsFirst, timeFirst } from './layout.js';
import { omitRepeats, restoreRepeats } from './repeats.js';
import { signalWriter } from './signal-writer.js';
import { packWeights } from './weights.js';

const WEIGHT_BYTES = 8e6;
const engine = { ...(await openWorkspace(WEIGHT_BYTES)), multiply: await openMultiplier() };

async function layersOf({ graph }) {
  const { weights, layers } = await packWeights(graph);
  engine.bytes(engine.weightsAt, WEIGHT_BYTES).set(Buffer.concat(weights));
  return layerBuilder(engine, layers);
}

const load = (tensor) =>
  timeFirst(engine, tensor, engine.newSignal(tensor.dims[2], paddedWidth(tensor.dims[1])));

// From less than one tile to several blocks of tiles.
const LENGTHS = [1, 7, 163, 11_003];

for (const [inputs, outputs, taps, dilation] of [
  [22, 32, 1, 1],
  [16, 16, 3, 1],
  [16, 16, 3, 5],
  [32, 22, 7, 1],
  [16, 16, 7, 3],
  [16, 16, 11, 1],
  [16, 16, 11, 5],
  [256, 256, 7, 5],
  [256, 256, 11, 3],
]) {
  test(`${taps} taps ${dilation} apart, ${inputs} to ${outputs} channels, match ONNX's Conv`, async () => {
    const plain = plainGraph();
    const activated = plain.op('LeakyRelu', ['x'], { alpha: 0.1 });
    const result = plain.convolution('layer', activated, [outputs, inputs, taps], { dilation });
    const layer = (await layersOf(plain)).plainLayer('layer', { slope: 0.1 });
    for (const rows of inputs > 32 ? [163] : LENGTHS) {
      const x = randomTensor([1, inputs, rows]);
      const output = await layer(load(x), engine.newSignal(rows, paddedWidth(outputs)));
      assertClose(channelsFirst(engine, output, outputs).data, (await plain.run(x, result)).data);
    }
  });
}

test("upsampling matches ONNX's ConvTranspose", async () => {
  const plain = plainGraph();
  const result = plain.convolution('up', 'x', [256, 128, 12], { stride: 6 });
  const layer = (await layersOf(plain)).plainLayer('up');
  const x = randomTensor([1, 256, 50]);
  const { at } = await layer(load(x), engine.newSignal(50, 6 * 128));
  const output = channelsFirst(engine, { at, rows: 300, channels: 128 }, 128);
  assertClose(output.data, (await plain.run(x, result)).data);
});

/** Noise in which some rows repeat: at both ends, for long in the middle, and too briefly to omit. */
function withRepeats(channels, rows) {
  const x = randomTensor([1, channels, rows]);
  for (const [from, to] of [
    [0, 400],
    [900, 920],
    [1000, 2500],
    [2500, 2700],
    [rows - 300, rows],
  ]) {
    for (let at = 0; at < x.size; at += rows) x.data.fill(x.data[at + from], at + from, at + to);
  }
  return x;
}

for (const taps of [3, 7, 11]) {
  test(`a residual block of ${taps} taps matches its plain form, in place and without repeats`, async () => {
    const [channels, rows] = [16, 6000];
    const plain = plainGraph();
    const result = plain.residualBlock('block', 'x', { channels, taps });
    const { residualBlock, reachOf } = await layersOf(plain);
    const x = withRepeats(channels, rows);
    const [signal, spare] = [load(x), engine.newSignal(rows, channels)];
    const input = signalWriter(engine, channels).addTo(
      omitRepeats(engine, signal, reachOf('block')),
    );
    assert.equal(input.repeats.length, 4);
    const output = await residualBlock('block')(input, {
      output: signal,
      spare,
      styles: plain.styles,
    });
    const { data } = channelsFirst(engine, restoreRepeats(engine, output), channels);
    assertClose(data, (await plain.run(x, result)).data);
  });
}

test('a small variance about a large mean survives a long signal', () => {
  const signal = load(randomTensor([1, 16, 80_000], { centre: 500, spread: 0.03 }));
  const { mean, variance } = signalWriter(engine, 16).addTo(signal);
  assert.ok(mean.every((value) => Math.abs(value - 500) < 0.001));
  assert.ok(variance.every((value) => Math.abs(value / 0.0003 - 1) < 0.02));
});
