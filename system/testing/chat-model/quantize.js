const BLOCK = 32;
const BLOCK_BYTES = 2 + BLOCK;

export const quantizedBytes = (count) => (count / BLOCK) * BLOCK_BYTES;

/** A bfloat16 is the upper half of a float32. */
export function widen(bfloats) {
  const bits = new Uint32Array(bfloats.length);
  for (let i = 0; i < bits.length; i++) bits[i] = bfloats[i] << 16;
  return new Float32Array(bits.buffer);
}

/** The float16 bits nearest to a number from 0 to 65504. */
export function halfBits(value) {
  const exponent = Math.max(-14, Math.floor(Math.log2(value)));
  // A mantissa that rounds up to 2048 carries into the exponent by itself.
  return ((exponent + 14) << 10) + Math.round(value / 2 ** (exponent - 10));
}

/** GGML's Q8_0: every 32 weights become a float16 step and 32 signed bytes. */
export function quantize(weights) {
  const bytes = new Int8Array(quantizedBytes(weights.length));
  const view = new DataView(bytes.buffer);
  for (let from = 0, to = 0; from < weights.length; from += BLOCK, to += BLOCK_BYTES) {
    let largest = 0;
    for (let i = 0; i < BLOCK; i++) largest = Math.max(largest, Math.abs(weights[from + i]));
    view.setUint16(to, halfBits(largest / 127), true);
    const steps = largest && 127 / largest;
    for (let i = 0; i < BLOCK; i++) bytes[to + 2 + i] = Math.round(weights[from + i] * steps);
  }
  return bytes;
}

/** Hugging Face keeps a head's rotary pairs in two halves; llama.cpp wants them side by side. */
export function interleaveHalves(weights, { heads, columns }) {
  const result = new Float32Array(weights.length);
  const rows = weights.length / columns;
  const half = rows / heads / 2;
  for (let row = 0; row < rows; row++) {
    const inHead = row % (2 * half);
    const source = row - inHead + (inHead % 2) * half + (inHead >> 1);
    result.set(weights.subarray(source * columns, (source + 1) * columns), row * columns);
  }
  return result;
}
