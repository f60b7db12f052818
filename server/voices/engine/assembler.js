import loadWabt from 'wabt';

export const FLOAT_BYTES = 4;
const VECTOR_BYTES = 16;
/** The start of the memory holds the kernels' constants. */
export const CONSTANTS_BYTES = 1 << 16;

const operation =
  (name) =>
  (...operands) =>
    `(${name} ${operands.join(' ')})`;

// WebAssembly text for arithmetic on four floats at once.
export const [add, sub, mul, nearest, larger] = ['add', 'sub', 'mul', 'nearest', 'pmax'].map(
  (name) => operation(`f32x4.${name}`),
);

/** What a kernel's source is written with. Addresses are the kernel's parameters, by name. */
function kernelWriter(constant) {
  const lines = [];
  let values = 0;
  const get = (name) => `(local.get $${name})`;
  const number = (value) => (typeof value === 'number' ? `(i32.const ${value})` : get(value));
  const advance = (name, by) =>
    lines.push(`(local.set $${name} (i32.add ${get(name)} ${number(by)}))`);
  // An address is a parameter or a fixed place, and moves along with `across`.
  const place = (address, offset) =>
    typeof address === 'number'
      ? `offset=${address + offset} ${get('column')}`
      : `offset=${offset} (i32.add ${get(address)} ${get('column')})`;

  function hold(expression) {
    lines.push(`(local.set $v${values} ${expression})`);
    return get(`v${values++}`);
  }

  function loop(counter, step, limit, body) {
    lines.push(`(local.set $${counter} (i32.const 0)) (loop $${counter}`);
    body();
    advance(counter, step);
    lines.push(`(br_if $${counter} (i32.lt_u ${get(counter)} ${number(limit)})))`);
  }

  return {
    constant,
    hold,
    load: (address, offset = 0) => hold(`(v128.load ${place(address, offset)})`),
    store: (address, offset, value) =>
      lines.push(`(v128.store ${place(address, offset)} ${value})`),
    /** Runs `body` for each `vectors` vectors of a row of `channels` floats. */
    across: (channels, body, vectors = 1) =>
      loop('column', vectors * VECTOR_BYTES, channels * FLOAT_BYTES, body),
    /** Runs `body` for each of `rows` rows (at least one), moving each address by its stride. */
    down: (rows, strides, body) =>
      loop('row', 1, rows, () => {
        body();
        for (const [address, stride] of Object.entries(strides)) advance(address, stride);
      }),
    text(parameters) {
      const locals = Array.from({ length: values }, (_, i) => `(local $v${i} v128)`);
      return `(module (import "host" "memory" (memory 1)) (func (export "run")
        ${parameters.map((name) => `(param $${name} i32)`).join(' ')}
        (local $row i32) (local $column i32) ${locals.join(' ')}
        ${lines.join('\n')}))`;
    },
  };
}

/** Gives `assemble(parameters, write)`, which compiles a SIMD function over `memory`. */
export async function openAssembler(memory) {
  const wabt = await loadWabt();
  const constants = new Map();
  const compiled = new Map();

  // V8 rebuilds an inline vector constant at each use; loading it is quicker.
  function constant(exact) {
    const value = Math.fround(exact);
    if (!constants.has(value)) {
      const address = constants.size * VECTOR_BYTES;
      new Float32Array(memory.buffer, 0, CONSTANTS_BYTES / FLOAT_BYTES).set(
        Array(4).fill(value),
        address / FLOAT_BYTES,
      );
      constants.set(value, `(v128.load (i32.const ${address}))`);
    }
    return constants.get(value);
  }

  return function assemble(parameters, write) {
    const writer = kernelWriter(constant);
    write(writer);
    const text = writer.text(parameters);
    if (!compiled.has(text)) {
      const parsed = wabt.parseWat('kernel.wat', text);
      const module = new WebAssembly.Module(parsed.toBinary({}).buffer);
      parsed.destroy();
      compiled.set(text, new WebAssembly.Instance(module, { host: { memory } }).exports.run);
    }
    return compiled.get(text);
  };
}
