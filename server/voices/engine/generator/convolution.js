import { FLOAT_BYTES, LINE_BYTES } from '../kernels/assembler.js';
import { activateKernel } from '../kernels/row-kernels.js';
import { transformKernel } from '../kernels/transform-kernel.js';
import { preparePlanes } from './planes.js';
import { signalWriter } from './signal-writer.js';
import { methodFor } from '../transforms/index.js';

// A strip of rows stays in the cache from its activation to its transform.
const STRIP_ROWS = 48;
// Tiles are transformed this many channels at a time.
const CHUNK_CHANNELS = 64;
// Enough tiles for a matrix product to outweigh fetching its weights.
const BLOCK_TILES = 288;

/**
 * Prepares activation → convolution → sum as one step, with the output as long as the input.
 * `layer` is one of `packWeights`, each width a power of two or a multiple of 128. The step is
 * `convolve(input, output, {scale, shift, residual})`; the first two apply before the activation.
 */
export function prepareConvolution(engine, layer, activation) {
  const { scratch, vectors, floats } = engine;
  const { dims, dilation, bias } = layer;
  const [taps, inputs, outputs] = dims;
  const method = methodFor(dims);
  const planes = preparePlanes(engine, layer, method.planes);
  const [inputBytes, outputBytes] = [inputs * FLOAT_BYTES, outputs * FLOAT_BYTES];
  const [inputStride, outputStride] = [inputBytes, outputBytes].map((n) => n + LINE_BYTES);
  const overlap = dilation * (taps - 1);

  // A dilated convolution is so many interleaved plain ones, each with tiles of its own.
  const tileRows = Array.from(
    { length: dilation * Math.ceil(STRIP_ROWS / (dilation * method.step)) },
    (_, tile) => (tile - (tile % dilation)) * method.step + (tile % dilation),
  );
  const stripRows = tileRows.length * method.step;

  const channels = Math.min(CHUNK_CHANNELS, inputs, outputs);
  const inStrip = (length, stride) =>
    Array.from({ length }, (_, row) => ['strip', row * dilation * stride]);
  const [forward, inverse] = [
    { transform: method.forward, from: inStrip(method.size, inputStride), to: planes.places },
    { transform: method.inverse, from: planes.places, to: inStrip(method.step, outputStride) },
  ].map((sides) => transformKernel(engine, { ...sides, channels }));
  const activate = activateKernel(engine, {
    ...activation,
    channels: inputs,
    toStride: inputStride,
  });
  const { begin: beginOutput } = signalWriter(engine, outputs, outputStride);

  /** Fills the strip with the activated input that its outputs depend on: zeros past either end. */
  function fillStrip(input, strip) {
    const first = strip * stripRows - overlap / 2;
    const from = Math.max(0, first);
    const rows = Math.min(input.rows, first + stripRows + overlap) - from;
    if (rows < stripRows + overlap) {
      floats(scratch.strip, ((stripRows + overlap) * inputStride) / FLOAT_BYTES).fill(0);
    }
    activate(input.at + from * inputBytes, scratch.strip + (from - first) * inputStride, rows);
  }

  /** Runs a transform between each tile of the strip and its rows in the planes at `planesAt`. */
  function transformStrip(kernel, strip, { tiles, batchBytes }, planesAt, rowBytes) {
    for (let tile = 0; tile < tileRows.length; tile++) {
      const stripAt = scratch.strip + tileRows[tile] * (rowBytes + LINE_BYTES);
      const tileAt = planesAt + (strip * tileRows.length + tile) * rowBytes;
      for (let chunk = 0; chunk < rowBytes; chunk += channels * FLOAT_BYTES) {
        kernel(stripAt + chunk, tileAt + chunk, tiles * rowBytes, batchBytes);
      }
    }
  }

  return async function convolve(input, output, { scale, shift, residual }) {
    floats(vectors.scale, inputs).set(scale);
    floats(vectors.shift, inputs).set(shift);
    const writer = beginOutput({ ...input, at: output.at, channels: outputs }, { bias, residual });
    const strips = Math.ceil(input.rows / stripRows);
    const blocks = Math.ceil((strips * tileRows.length) / BLOCK_TILES);
    const stripsPerBlock = Math.ceil(strips / blocks);
    for (let first = 0; first < strips; first += stripsPerBlock) {
      const count = Math.min(stripsPerBlock, strips - first);
      const block = planes.layOut(count * tileRows.length);
      for (let strip = 0; strip < count; strip++) {
        fillStrip(input, first + strip);
        transformStrip(forward, strip, block, block.inputsAt, inputBytes);
      }
      await block.multiplyAll();
      for (let strip = 0; strip < count; strip++) {
        transformStrip(inverse, strip, block, block.productsAt, outputBytes);
        writer.write(scratch.strip, stripRows);
      }
    }
    return writer.end();
  };
}
