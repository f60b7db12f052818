import { FLOAT_BYTES, openAssembler } from './assembler.js';

const PAGE_BYTES = 1 << 16;
const MB = 1 << 20;
const MOST_CHANNELS = 2560;
const VECTORS = ['scale', 'shift', 'bias', 'sums', 'squares'];
// Pages that are never touched cost nothing, so these are generous.
const SCRATCH_BYTES = { tile: MB, strip: 4 * MB, weights: 32 * MB, planes: 128 * MB };

/**
 * The memory that kernels work in: per-channel `vectors`, `scratch` areas, `weightBytes` at
 * `weightsAt`, and then signals. A signal is `{at, rows, channels}`: floats with time as the
 * leading axis, from byte `at`.
 */
export async function openWorkspace(weightBytes, kernels = {}) {
  const memory = new WebAssembly.Memory({ initial: 1 });
  let end = 0;

  function reserve(bytes) {
    const at = end;
    // Areas a whole number of pages apart would compete for the same cache lines.
    end += Math.ceil(bytes / 4096) * 4096 + 576;
    const lacking = Math.ceil((end - memory.buffer.byteLength) / PAGE_BYTES);
    if (lacking > 0) memory.grow(lacking);
    return at;
  }

  const reserveAll = (sizes) =>
    Object.fromEntries(sizes.map(([name, bytes]) => [name, reserve(bytes)]));
  const vectors = reserveAll(VECTORS.map((name) => [name, MOST_CHANNELS * FLOAT_BYTES]));
  const scratch = reserveAll(Object.entries(SCRATCH_BYTES));
  const weightsAt = reserve(weightBytes);
  const firstSignal = end;

  /** A view that is good until the next signal is made. */
  const floats = (at, length) => new Float32Array(memory.buffer, at, length);

  return {
    assemble: await openAssembler(memory, kernels),
    vectors,
    scratch,
    weightsAt,
    floats,
    bytes: (at, length) => new Uint8Array(memory.buffer, at, length),
    valuesOf: ({ at, rows, channels }) => floats(at, rows * channels),
    newSignal: (rows, channels) => ({ at: reserve(rows * channels * FLOAT_BYTES), rows, channels }),
    forgetSignals: () => void (end = firstSignal),
  };
}
