/** A copy of `items`, lowest score first. Each score is worked out once, so it may be random. */
export const sortedBy = (items, score) =>
  items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => a.score - b.score)
    .map(({ item }) => item);

export function leastBy(items, score) {
  const scores = items.map((item) => score(item));
  return items[scores.reduce((least, each, at) => (each < scores[least] ? at : least), 0)];
}

export const mostBy = (items, score) => leastBy(items, (item) => -score(item));
