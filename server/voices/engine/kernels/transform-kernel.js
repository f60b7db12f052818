import { add, constant, FLOAT_BYTES, kernel, LINE_BYTES, mul, sub } from './assembler.js';

const NEGLIGIBLE = 1e-12;

const scaled = (factor, name) =>
  Math.abs(factor - 1) < NEGLIGIBLE ? name : mul(name, constant(factor));

/**
 * A traced value is `{factor, sources, write}`. `write()` adds its code to the kernel when it is
 * first needed, and `sources` are the places that this reads. The factor is carried along and not
 * multiplied in, so a sum of two costs at most one multiplication, and signs cost nothing.
 */
function traced(factor, sources, write) {
  let name;
  return { factor, sources: [...new Set(sources)], write: () => (name ??= write()) };
}

function weightedSum(k, terms) {
  const present = terms
    .filter(([factor, value]) => value && Math.abs(factor) > NEGLIGIBLE)
    .map(([factor, value]) => ({ ...value, factor: factor * value.factor }));
  const [first, ...rest] = present;
  if (rest.length === 0) return first ?? null;
  function addTerm(total, { factor, write }) {
    const ratio = factor / first.factor;
    return (ratio > 0 ? add : sub)(total, scaled(Math.abs(ratio), write()));
  }
  const sources = present.flatMap((value) => value.sources);
  return traced(first.factor, sources, () => k.hold(rest.reduce(addTerm, first.write())));
}

/** Gathers stores into the smallest groups that have no source in common. */
function independentGroups(stores) {
  let groups = [];
  for (const store of stores) {
    const isLinked = ({ sources }) => store.value.sources.some((place) => sources.has(place));
    const members = [...groups.filter(isLinked).flatMap((group) => group.members), store];
    const sources = new Set(members.flatMap(({ value }) => value.sources));
    groups = [...groups.filter((group) => !isLinked(group)), { members, sources }];
  }
  return groups.map(({ members }) => members);
}

/**
 * Compiles `transform` (see transforms/index.js) for rows of `channels` floats. It reads a row
 * at each place in `from` and writes one at each in `to`; a place is `[address, offset]`, with
 * the address in terms of the kernel's parameters.
 * Each independent part gets a loop of its own, small enough for the processor's registers.
 */
export const transformKernel = kernel(
  'transform',
  ['strip', 'tile', 'planeBytes', 'batchBytes'],
  (k, { transform, from, to, channels }, { scratch }) => {
    const read = (place, factor = 1) => traced(factor, [place], () => k.load(...place));
    const halfway = [];
    function setAside(value) {
      if (!value) return null;
      const place = [scratch.tile, halfway.length * (channels * FLOAT_BYTES + LINE_BYTES)];
      halfway.push({ place, value: { ...value, factor: 1 } });
      return read(place, value.factor);
    }
    const results = transform(
      from.map((place) => read(place)),
      { mix: (...terms) => weightedSum(k, terms), setAside },
    ).map((value, row) => ({ place: to[row], value }));

    for (const group of [halfway, results].flatMap(independentGroups)) {
      k.across(channels, () => {
        for (const { place, value } of group)
          k.store(...place, scaled(value.factor, value.write()));
      });
    }
  },
);
