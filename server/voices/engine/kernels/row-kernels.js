import {
  add,
  constant,
  FLOAT_BYTES,
  kernel,
  larger,
  mul,
  nearest,
  sub,
  VECTOR_BYTES,
} from './assembler.js';

// sin²(πr) / πr² as a polynomial in r², highest power first, for |r| ≤ ½. Good to 1 in 100,000.
const SINE_SQUARED = [-7.318139, 13.144554, -10.298552, 3.14066];

const ACTIVATIONS = {
  /** x + sin²(πx) / π */
  snake({ hold }, x) {
    const r = hold(sub(x, nearest(x)));
    const r2 = hold(mul(r, r));
    const ratio = SINE_SQUARED.map(constant).reduce((sum, next) => add(mul(sum, r2), next));
    return add(x, mul(ratio, r2));
  },
  leaky: (_, x, slope) => larger(x, mul(x, constant(slope))),
};

const CACHE_LINE = [0, 1, 2, 3].map((vector) => vector * VECTOR_BYTES);
const byCacheLines = (k, channels, writeVector) =>
  k.across(channels, () => CACHE_LINE.forEach(writeVector), CACHE_LINE.length);

/** `(from, to, rows)`: scales and shifts each channel, then applies the activation. */
export const activateKernel = kernel(
  'activate',
  ['from', 'to', 'rows'],
  (k, { kind, slope, channels, toStride }, { vectors }) => {
    function activate(at) {
      const x = add(mul(k.load('from', at), k.load(vectors.scale, at)), k.load(vectors.shift, at));
      k.store('to', at, ACTIVATIONS[kind](k, k.hold(x), slope));
    }
    k.down('rows', { from: channels * FLOAT_BYTES, to: toStride }, () =>
      byCacheLines(k, channels, activate),
    );
  },
);

/** `(from, rowScales, columnScales, to, rows)`: turns a matrix of 16-bit integers into floats. */
export const widenKernel = kernel(
  'widen',
  ['from', 'rowScales', 'columnScales', 'to', 'rows'],
  (k, { channels }) => {
    const rowBytes = channels * FLOAT_BYTES;
    k.down('rows', { from: rowBytes / 2, rowScales: FLOAT_BYTES, to: rowBytes }, () => {
      const scale = k.load('rowScales', 0, 'load32_splat');
      for (let at = 0; at < rowBytes; at += VECTOR_BYTES) {
        const value = `(f32x4.convert_i32x4_s ${k.load('from', at / 2, 'load16x4_s')})`;
        k.store('to', at, mul(mul(value, scale), k.load('columnScales', at)));
      }
    });
  },
);

/**
 * `(from, residual, to, pivot, rows)`: writes from + bias + residual, and adds each channel's
 * distance from the `pivot` row, and its square, to the running sums.
 */
export const finishKernel = kernel(
  'finish',
  ['from', 'residual', 'to', 'pivot', 'rows'],
  (k, { channels, fromStride, hasResidual }, { vectors }) => {
    const { bias, sums, squares } = vectors;
    function finish(at) {
      const biased = add(k.load('from', at), k.load(bias, at));
      const y = k.hold(hasResidual ? add(biased, k.load('residual', at)) : biased);
      k.store('to', at, y);
      const distance = k.hold(sub(y, k.load('pivot', at)));
      k.store(sums, at, add(k.load(sums, at), distance));
      k.store(squares, at, add(k.load(squares, at), mul(distance, distance)));
    }
    const rowBytes = channels * FLOAT_BYTES;
    k.down('rows', { from: fromStride, residual: rowBytes, to: rowBytes }, () =>
      byCacheLines(k, channels, finish),
    );
  },
);
