import { MARK, movesIn } from '#core/briefing/news/moves.js';

/** Words, pairs of words, the company's place among them, and the source. */
export function termsOf({ marked, source }) {
  const words =
    marked
      .toLowerCase()
      .replace(/\d[\d,.]*/g, '0')
      .match(/[a-z0]+|'s|[§$%?:,.;—"“-]/g) ?? [];
  const place = words.indexOf(MARK);
  const [move] = movesIn(marked).map(({ hasReason }) => `move:${hasReason}`);
  const terms = [
    ...words,
    ...words.map((word, at) => `${words[at - 1] ?? '^'} ${word}`),
    ...words.slice(0, place).map((word) => `before:${word}`),
    ...words.slice(place + 1, place + 4).map((word) => `after:${word}`),
    ...(move
      ? [move, `${move} place:${Math.sign(place)}`, `${move} parts:${/[.:;—] /.test(marked)}`]
      : []),
    `ending:${words[place + 1]?.slice(-1)}`,
    `place:${Math.round(Math.sqrt(place))}`,
    `length:${Math.floor(words.length / 4)}`,
    `source:${source.toLowerCase()}`,
  ];
  return [...new Set(terms)];
}
