export const FLOAT_BYTES = 4;
export const VECTOR_BYTES = 16;
/** A cache line. Rows a power of two apart would all fall on the same few, so they get one more. */
export const LINE_BYTES = 64;

const operation =
  (name) =>
  (...operands) =>
    `(${name} ${operands.join(' ')})`;

// WebAssembly text for arithmetic on four floats at once.
export const [add, sub, mul, nearest, larger] = ['add', 'sub', 'mul', 'nearest', 'pmax'].map(
  (name) => operation(`f32x4.${name}`),
);
export const constant = (value) => `(f32x4.splat (f32.const ${Math.fround(value)}))`;

/** A whole number is given as itself, as a parameter's name, or as a sum of `[name, times]`. */
function integer(value) {
  if (typeof value === 'number') return `(i32.const ${value})`;
  if (typeof value === 'string') return `(local.get $${value})`;
  return value
    .map((factors) => `(i32.mul ${factors.map(integer).join(' ')})`)
    .reduce((sum, term) => `(i32.add ${sum} ${term})`);
}

/** What a kernel's source is written with. */
function kernelWriter() {
  const lines = [];
  let values = 0;
  const advance = (name, by) =>
    lines.push(`(local.set $${name} (i32.add ${integer(name)} ${integer(by)}))`);
  const inColumn = (address, offset) =>
    typeof address === 'number'
      ? `offset=${address + offset} ${integer('column')}`
      : `offset=${offset} (i32.add ${integer(address)} ${integer('column')})`;

  function hold(expression) {
    lines.push(`(local.set $v${values} ${expression})`);
    return `(local.get $v${values++})`;
  }

  function loop(counter, step, limit, body) {
    lines.push(`(local.set $${counter} (i32.const 0)) (loop $${counter}`);
    body();
    advance(counter, step);
    lines.push(`(br_if $${counter} (i32.lt_u ${integer(counter)} ${integer(limit)})))`);
  }

  return {
    hold,
    load: (address, offset = 0, kind = 'load') =>
      hold(`(v128.${kind} ${inColumn(address, offset)})`),
    store: (address, offset, value) =>
      lines.push(`(v128.store ${inColumn(address, offset)} ${value})`),
    /** Runs `body` for each `vectors` vectors of a row of `channels` floats. Addresses move along. */
    across: (channels, body, vectors = 1) =>
      loop('column', vectors * VECTOR_BYTES, channels * FLOAT_BYTES, body),
    /** Runs `body` `times` times (at least once), moving each address by its stride. */
    down: (times, strides, body) =>
      loop('row', 1, times, () => {
        body();
        for (const [address, stride] of Object.entries(strides)) advance(address, stride);
      }),
    text(name, parameters) {
      const locals = Array.from({ length: values }, (_, i) => `(local $v${i} v128)`);
      return `(module (import "host" "memory" (memory 1)) (func $${name} (export "run")
        ${parameters.map((parameter) => `(param $${parameter} i32)`).join(' ')}
        (local $row i32) (local $column i32) ${locals.join(' ')}
        ${lines.join('\n')}))`;
    },
  };
}

/**
 * Declares a kernel. The result takes a workspace and `settings`, and gives a function of
 * `parameters` whose body is what `write(writer, settings, workspace)` wrote.
 */
export const kernel = (name, parameters, write) => (workspace, settings) =>
  workspace.assemble(JSON.stringify([name, settings]), () => {
    const writer = kernelWriter();
    write(writer, settings, workspace);
    return writer.text(name, parameters);
  });

/**
 * Gives `assemble(key, writeText)`, which gives a function over `memory`, once for each key.
 * `binaries` holds them all by key, from an earlier run, or else is empty and gets them.
 */
export async function openAssembler(memory, binaries) {
  const wabt = Object.keys(binaries).length === 0 && (await (await import('wabt')).default());
  const compiled = new Map();

  function binaryOf(text) {
    const parsed = wabt.parseWat('kernel.wat', text);
    const { buffer } = parsed.toBinary({ write_debug_names: true });
    parsed.destroy();
    return Buffer.from(buffer).toString('base64');
  }

  return function assemble(key, writeText) {
    if (!compiled.has(key)) {
      binaries[key] ??= binaryOf(writeText());
      const module = new WebAssembly.Module(Buffer.from(binaries[key], 'base64'));
      compiled.set(key, new WebAssembly.Instance(module, { host: { memory } }).exports.run);
    }
    return compiled.get(key);
  };
}
