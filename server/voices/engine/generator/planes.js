import { FLOAT_BYTES, LINE_BYTES } from '../kernels/assembler.js';
import { widenKernel } from '../kernels/row-kernels.js';

// Planes are multiplied a few at a time, so that their weights and products stay in the cache.
const BATCH_WEIGHTS = 2 ** 18;

/**
 * The matrix products of one layer. A plane is a matrix with a row for each tile. Planes lie in
 * batches, and a batch's products overwrite the batch before it, which is still in the cache.
 */
export function preparePlanes(engine, layer, planes) {
  const [, inputs, outputs] = layer.dims;
  const { scratch, weightsAt, floats, multiply } = engine;
  const perBatch = Math.min(planes, Math.ceil(BATCH_WEIGHTS / Math.max(inputs, outputs) ** 2));
  const widen = widenKernel(engine, { channels: outputs });
  const matrices = (at, dims) => ({ data: floats(at, dims[0] * dims[1] * dims[2]), dims });

  /** Where a kernel finds each plane's row, from its parameters `tile`, `planeBytes` and `batchBytes`. */
  const places = Array.from({ length: planes }, (_, plane) => {
    const times = {
      tile: 1,
      batchBytes: Math.floor(plane / perBatch),
      planeBytes: plane % perBatch,
    };
    return [Object.entries(times), 0];
  });

  function layOut(tiles) {
    const batchBytes = perBatch * tiles * Math.max(inputs, outputs) * FLOAT_BYTES + LINE_BYTES;

    async function multiplyAll() {
      for (let first = 0; first < planes; first += perBatch) {
        const at = scratch.planes + (first / perBatch) * batchBytes;
        const count = Math.min(perBatch, planes - first);
        const row = first * inputs;
        widen(
          weightsAt + layer.valuesAt + row * outputs * Int16Array.BYTES_PER_ELEMENT,
          weightsAt + layer.rowScalesAt + row * FLOAT_BYTES,
          weightsAt + layer.columnScalesAt,
          scratch.weights,
          count * inputs,
        );
        await multiply(
          matrices(at + batchBytes, [count, tiles, inputs]),
          matrices(scratch.weights, [count, inputs, outputs]),
          matrices(at, [count, tiles, outputs]),
        );
      }
    }

    const [productsAt, inputsAt] = [scratch.planes, scratch.planes + batchBytes];
    return { tiles, batchBytes, inputsAt, productsAt, multiplyAll };
  }

  return { places, layOut };
}
