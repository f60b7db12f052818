import { fourier } from './fourier.js';
import { winograd } from './winograd.js';

/**
 * Fast convolution. A tile of `size` samples goes through `forward` to become `planes` values, each
 * is multiplied by its weight, and `inverse` turns the products into `step` outputs. That takes
 * planes / step multiplications an output, in place of one for each tap.
 *
 * `forward` and `inverse` do all their arithmetic through `mix([factor, value], …)`, a weighted
 * sum in which null is zero, so that they can be traced into a kernel; `setAside(value)` ends a
 * value's first pass. `weights` is the planes × taps matrix that transforms a filter.
 */
export function methodFor([taps, inputs]) {
  // Winograd's method multiplies least, but each further point costs precision.
  if (taps === 3) return winograd([1, 2, 1 / 2], taps);
  if (taps === 7) return winograd([3, 1 / 3, 1.7, 1 / 1.7, 1.17, 1 / 1.17], taps);
  // Larger tiles need fewer multiplications but more weights, which wide layers cannot afford.
  return fourier(inputs > 128 ? 32 : 64, taps);
}
