const BLANK = /^([-–—]*|n\/?a|null|none|incomplete|not available)$/i;

export const isBlank = (cell) => !cell || BLANK.test(cell);

/** Lower-case words with no accents or punctuation: "Quantità_2" is "quantita 2". */
export const plainWords = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const isinIn = (text) => /\b[A-Z]{2}(?=[A-Z]{0,5}\d)[A-Z0-9]{9}\d\b/.exec(text)?.[0] ?? null;

/** A file repeats most of its cells, so each text is read once. */
export function onceEach(read) {
  const known = new Map();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text);
  };
}
