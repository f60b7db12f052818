import { FLOAT_BYTES } from './assembler.js';
import { activateKernel, copyKernel, transformKernel } from './kernels.js';
import { signalWriter } from './signal-writer.js';

// A strip of rows stays in the cache from its activation to its transform.
const STRIP_ROWS = 96;
// Tiles are transformed this many channels at a time, and then moved to their planes in one go.
const CHUNK_CHANNELS = 128;
// Rows whose length is a power of two would all fall on the same few cache lines.
const ROW_PADDING_BYTES = 64;
// Enough tiles for a matrix product to outweigh fetching its weights.
const BLOCK_TILES = 192;

async function transformWeights(multiply, { weights, planes }, { data, dims: [taps, from, to] }) {
  const transformed = new Float32Array(planes * from * to);
  await multiply(
    { data: Float32Array.from(weights.flat()), dims: [planes, taps] },
    { data, dims: [taps, from * to] },
    { data: transformed, dims: [planes, from * to] },
  );
  return { data: transformed, dims: [planes, from, to] };
}

/**
 * Prepares activation → convolution → sum as one step, with the output as long as the input.
 * `filter` is `{data, dims: [taps, inputs, outputs]}`, each width a power of two or a multiple of
 * 128. The step is `convolve(input, output, {vectors, residual})`, where `vectors` are the
 * activation's, by channel.
 */
export async function prepareConvolution(engine, { filter, bias, dilation, activation, method }) {
  const { assemble, scratch, vectors, floats, multiply } = engine;
  const { size, step, planes } = method;
  const [taps, inputs, outputs] = filter.dims;
  const weights = await transformWeights(multiply, method, filter);
  const [inputBytes, outputBytes] = [inputs * FLOAT_BYTES, outputs * FLOAT_BYTES];
  const [inputStride, outputStride] = [inputBytes, outputBytes].map((n) => n + ROW_PADDING_BYTES);
  const overlap = dilation * (taps - 1);

  // A dilated convolution is so many interleaved plain ones, each with tiles of its own.
  const tileRows = Array.from(
    { length: dilation * Math.ceil(STRIP_ROWS / (dilation * step)) },
    (_, tile) => (tile - (tile % dilation)) * step + (tile % dilation),
  );
  const stripRows = tileRows.length * step;

  const activate = activateKernel(assemble, {
    kind: activation,
    channels: inputs,
    toStride: inputStride,
    vectors,
  });
  const channels = Math.min(CHUNK_CHANNELS, inputs, outputs);
  const chunkBytes = channels * FLOAT_BYTES;
  const tileStride = chunkBytes + ROW_PADDING_BYTES;
  const copy = copyKernel(assemble, { channels });
  const forward = transformKernel(assemble, {
    transform: method.forward,
    count: size,
    channels,
    fromStride: dilation * inputStride,
    toStride: tileStride,
  });
  const inverse = transformKernel(assemble, {
    transform: method.inverse,
    count: planes,
    channels,
    fromStride: tileStride,
    toStride: dilation * outputStride,
  });
  const { begin: beginOutput } = signalWriter(engine, outputs);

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

  function scatterStrip(firstTile, tiles) {
    for (let tile = 0; tile < tileRows.length; tile++) {
      const from = scratch.strip + tileRows[tile] * inputStride;
      const to = scratch.transformed + (firstTile + tile) * inputBytes;
      for (let chunk = 0; chunk < inputBytes; chunk += chunkBytes) {
        forward(from + chunk, scratch.tile);
        copy(scratch.tile, tileStride, to + chunk, tiles * inputBytes, planes);
      }
    }
  }

  function gatherStrip(firstTile, tiles) {
    for (let tile = 0; tile < tileRows.length; tile++) {
      const from = scratch.products + (firstTile + tile) * outputBytes;
      const to = scratch.strip + tileRows[tile] * outputStride;
      for (let chunk = 0; chunk < outputBytes; chunk += chunkBytes) {
        copy(from + chunk, tiles * outputBytes, scratch.tile, tileStride, planes);
        inverse(scratch.tile, to + chunk);
      }
    }
  }

  const planesAt = (at, tiles, width) => ({
    data: floats(at, planes * tiles * width),
    dims: [planes, tiles, width],
  });

  return async function convolve(input, output, { vectors: values, residual }) {
    for (const [name, value] of Object.entries(values)) floats(vectors[name], inputs).set(value);
    const writer = beginOutput(output, { bias, residual });
    const strips = Math.ceil(input.rows / stripRows);
    const blocks = Math.ceil((strips * tileRows.length) / BLOCK_TILES);
    const stripsPerBlock = Math.ceil(strips / blocks);
    for (let first = 0; first < strips; first += stripsPerBlock) {
      const count = Math.min(stripsPerBlock, strips - first);
      const tiles = count * tileRows.length;
      for (let strip = 0; strip < count; strip++) {
        fillStrip(input, first + strip);
        scatterStrip(strip * tileRows.length, tiles);
      }
      await multiply(
        planesAt(scratch.transformed, tiles, inputs),
        weights,
        planesAt(scratch.products, tiles, outputs),
      );
      for (let strip = 0; strip < count; strip++) {
        gatherStrip(strip * tileRows.length, tiles);
        writer.write(scratch.strip, outputStride, stripRows);
      }
    }
    return writer.end();
  };
}
