import { FLOAT_BYTES } from '../kernels/assembler.js';
import { finishKernel } from '../kernels/row-kernels.js';

// Sums are moved to doubles this often, before a float's rounding can build up.
const ROWS_PER_SUM = 1024;

/**
 * `begin(output, {bias, residual})` writes a signal in order, from runs of rows `fromStride` apart,
 * and works out each channel's mean and variance on the way, so that no second pass is needed.
 */
export function signalWriter(workspace, channels, fromStride = channels * FLOAT_BYTES) {
  const { vectors, floats } = workspace;
  const rowBytes = channels * FLOAT_BYTES;
  const [finishPlain, finishWithResidual] = [false, true].map((hasResidual) =>
    finishKernel(workspace, { channels, fromStride, hasResidual }),
  );

  function begin(output, { bias = [], residual }) {
    const finish = residual ? finishWithResidual : finishPlain;
    const [sums, squares, biases] = [vectors.sums, vectors.squares, vectors.bias].map((at) =>
      floats(at, channels).fill(0),
    );
    biases.set(bias);
    const [sum, square] = [new Float64Array(channels), new Float64Array(channels)];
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

    function write(from, count) {
      const end = Math.min(row + count, output.rows);
      while (row < end) {
        const rows = Math.min(end - row, ROWS_PER_SUM);
        const offset = row * rowBytes;
        finish(from, (residual?.at ?? 0) + offset, output.at + offset, output.at, rows);
        from += rows * fromStride;
        row += rows;
        if (row - summedTo >= ROWS_PER_SUM) carrySums();
      }
    }

    function end() {
      carrySums();
      const pivot = floats(output.at, channels);
      let count = output.rows;
      for (const { row: repeated, omitted } of output.repeats ?? []) {
        floats(output.at + repeated * rowBytes, channels).forEach((value, c) => {
          sum[c] += omitted * (value - pivot[c]);
          square[c] += omitted * (value - pivot[c]) ** 2;
        });
        count += omitted;
      }
      const mean = sum.map((total, c) => pivot[c] + total / count);
      const variance = square.map((total, c) => Math.max(0, total / count - (sum[c] / count) ** 2));
      return { ...output, mean, variance };
    }

    return { write, end };
  }

  /** Adds `residual`, if any, to a signal in place, and gives the signal with its statistics. */
  function addTo(signal, residual) {
    const writer = begin(signal, { residual });
    writer.write(signal.at, signal.rows);
    return writer.end();
  }

  return { begin, addTo };
}
