/** Kernels work on whole vectors and cache lines, so odd widths are filled out. */
export const paddedWidth = (channels) => 2 ** Math.ceil(Math.log2(channels));

const FEWEST_TAPS = 3;

/** An ONNX Conv's `[outputs, inputs, taps]` as `[taps, inputs, outputs]`, filled out with zeros. */
export function convolutionFilter({ data, dims: [outputs, inputs, taps] }) {
  const dims = [Math.max(taps, FEWEST_TAPS), paddedWidth(inputs), paddedWidth(outputs)];
  const filter = new Float32Array(dims[0] * dims[1] * dims[2]);
  const firstTap = (dims[0] - taps) / 2;
  for (let o = 0, at = 0; o < outputs; o++) {
    for (let i = 0; i < inputs; i++) {
      for (let tap = 0; tap < taps; tap++) {
        filter[((firstTap + tap) * dims[1] + i) * dims[2] + o] = data[at++];
      }
    }
  }
  return { data: filter, dims };
}

/**
 * A ConvTranspose whose `[inputs, outputs, taps]` span two strides, as a three-tap convolution
 * that gives a whole stride of output rows for each input row.
 */
export function upsamplingFilter({ data, dims: [inputs, outputs, taps] }) {
  const stride = taps / 2;
  const filter = new Float32Array(3 * inputs * stride * outputs);
  for (let i = 0, at = 0; i < inputs; i++) {
    for (let o = 0; o < outputs; o++) {
      for (let tap = 0; tap < taps; tap++) {
        const reach = tap + stride / 2;
        const [row, phase] = [2 - Math.floor(reach / stride), reach % stride];
        filter[((row * inputs + i) * stride + phase) * outputs + o] = data[at++];
      }
    }
  }
  return { data: filter, dims: [3, inputs, stride * outputs] };
}
