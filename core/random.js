/** A repeatable stream of numbers in [0, 1): the same parts always give the same stream. */
export function seededRandom(...parts) {
  let state = 0x811c9dc5;
  for (const letter of parts.join('/')) state = Math.imul(state ^ letter.codePointAt(0), 0x1000193);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}
