import { add, FLOAT_BYTES, larger, mul, nearest, sub } from './assembler.js';

const NEGLIGIBLE = 1e-12;

// sin(πr) / r as a polynomial in r², for |r| ≤ ½. Its error is below a float's rounding.
const SINE = [3.141592637, -5.167709686, 2.55006974, -0.598242197, 0.077560509];

const ACTIVATIONS = {
  /** x + sin²(αx) / α */
  snake({ hold, load, constant }, x, { frequency, depth }) {
    const halfTurns = hold(mul(x, load(frequency)));
    const r = hold(sub(halfTurns, nearest(halfTurns)));
    const r2 = hold(mul(r, r));
    const r4 = hold(mul(r2, r2));
    const [c0, c1, c2, c3, c4] = SINE.map(constant);
    const high = add(add(c2, mul(c3, r2)), mul(c4, r4));
    const ratio = hold(add(add(c0, mul(c1, r2)), mul(high, r4)));
    return add(x, mul(mul(ratio, ratio), mul(r2, load(depth))));
  },
  leaky: ({ load }, x, { slope }) => larger(x, mul(x, load(slope))),
};

/** `(from, to, rows)`: scales and shifts each channel, then applies the activation. */
export const activateKernel = (assemble, { kind, channels, toStride, vectors }) =>
  assemble(['from', 'to', 'rows'], (k) =>
    k.down('rows', { from: channels * FLOAT_BYTES, to: toStride }, () =>
      k.across(channels, () => {
        const x = k.hold(add(mul(k.load('from'), k.load(vectors.scale)), k.load(vectors.shift)));
        k.store('to', 0, ACTIVATIONS[kind](k, x, vectors));
      }),
    ),
  );

/**
 * A traced value is `{factor, name}`. The factor is carried along and not multiplied in, so a sum
 * of two costs at most one multiplication, and signs cost nothing.
 */
function tracingMix({ hold, constant }) {
  return (...terms) => {
    const [first, ...rest] = terms
      .filter(([factor, value]) => value && Math.abs(factor) > NEGLIGIBLE)
      .map(([factor, value]) => ({ factor: factor * value.factor, name: value.name }));
    if (rest.length === 0) return first ?? null;
    const sum = rest.reduce((total, { factor, name }) => {
      const ratio = factor / first.factor;
      return (ratio > 0 ? add : sub)(total, scaled(constant, Math.abs(ratio), name));
    }, first.name);
    return { factor: first.factor, name: hold(sum) };
  };
}

const scaled = (constant, factor, name) =>
  Math.abs(factor - 1) < NEGLIGIBLE ? name : mul(name, constant(factor));

/** `(from, to)`: applies `transform` to `count` rows, for each of `channels` channels. */
export const transformKernel = (assemble, { transform, count, channels, fromStride, toStride }) =>
  assemble(['from', 'to'], (k) =>
    k.across(channels, () => {
      const inputs = Array.from({ length: count }, (_, row) => ({
        factor: 1,
        name: k.load('from', row * fromStride),
      }));
      transform(inputs, tracingMix(k)).forEach(({ factor, name }, row) =>
        k.store('to', row * toStride, scaled(k.constant, factor, name)),
      );
    }),
  );

/** `(from, fromStride, to, toStride, rows)`: copies `channels` floats of each row. */
export const copyKernel = (assemble, { channels }) =>
  assemble(['from', 'fromStride', 'to', 'toStride', 'rows'], (k) =>
    k.down('rows', { from: 'fromStride', to: 'toStride' }, () => {
      for (let at = 0; at < channels * FLOAT_BYTES; at += 16) k.store('to', at, k.load('from', at));
    }),
  );

/**
 * `(from, fromStride, residual, residualStride, to, pivot, rows)`: writes from + bias + residual,
 * and adds each channel's distance from the `pivot` row, and its square, to the running sums.
 */
export const finishKernel = (assemble, { channels, vectors: { bias, sums, squares } }) =>
  assemble(['from', 'fromStride', 'residual', 'residualStride', 'to', 'pivot', 'rows'], (k) =>
    k.down(
      'rows',
      { from: 'fromStride', residual: 'residualStride', to: channels * FLOAT_BYTES },
      () =>
        k.across(channels, () => {
          const y = k.hold(add(add(k.load('from'), k.load(bias)), k.load('residual')));
          k.store('to', 0, y);
          const distance = k.hold(sub(y, k.load('pivot')));
          k.store(sums, 0, add(k.load(sums), distance));
          k.store(squares, 0, add(k.load(squares), mul(distance, distance)));
        }),
    ),
  );
