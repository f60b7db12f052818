import { FLOAT_BYTES } from './assembler.js';
import { finishKernel } from './kernels.js';

// Sums are moved to doubles this often, before a float's rounding can build up.
const ROWS_PER_SUM = 1024;

/**
 * `begin(output, {bias, residual})` writes a signal in order, a run of rows at a time,
 * and notes each channel's mean and variance on the way, so that no second pass is needed.
 */
export function signalWriter(workspace, channels) {
  const { vectors, floats } = workspace;
  const finish = finishKernel(workspace.assemble, { channels, vectors });
  const rowBytes = channels * FLOAT_BYTES;

  function begin(output, { bias, residual }) {
    const [sums, squares] = [vectors.sums, vectors.squares].map((at) =>
      floats(at, channels).fill(0),
    );
    const [sum, square] = [new Float64Array(channels), new Float64Array(channels)];
    floats(vectors.bias, channels).set(bias ?? floats(vectors.zeros, channels));
    const [residualAt, residualStride] = residual ? [residual.at, rowBytes] : [vectors.zeros, 0];
    let row = 0;
    let summedTo = 0;

    function carrySums() {
      for (let c = 0; c < channels; c++) {
        sum[c] += sums[c];
        square[c] += squares[c];
        sums[c] = squares[c] = 0;
      }
      summedTo = row;
    }

    function write(from, stride, rows) {
      const end = Math.min(row + rows, output.rows);
      while (row < end) {
        const count = Math.min(end - row, ROWS_PER_SUM);
        const added = residualAt + row * residualStride;
        finish(from, stride, added, residualStride, output.at + row * rowBytes, output.at, count);
        from += count * stride;
        row += count;
        if (row - summedTo >= ROWS_PER_SUM) carrySums();
      }
    }

    function end() {
      carrySums();
      const pivot = floats(output.at, channels);
      const mean = sum.map((total, c) => pivot[c] + total / row);
      const variance = square.map((total, c) => Math.max(0, total / row - (sum[c] / row) ** 2));
      return { ...output, mean, variance };
    }

    return { write, end };
  }

  /** Adds `residual`, if any, to a signal in place, and gives the signal with its statistics. */
  function addTo(signal, residual) {
    const writer = begin(signal, { residual });
    writer.write(signal.at, rowBytes, signal.rows);
    return writer.end();
  }

  return { begin, addTo };
}
