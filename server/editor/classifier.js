import { MARK, movesIn } from '#core/briefing/news/moves.js';

/** An event with the company as a main party, its move with a reason, a tip or tease, the rest. */
export const CLASSES = ['event', 'move', 'tip', 'other'];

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

export function softmax(scores) {
  const most = Math.max(...scores);
  const shares = scores.map((score) => Math.exp(score - most));
  const whole = shares.reduce((sum, share) => sum + share);
  return shares.map((share) => share / whole);
}

/**
 * The chance of each of `CLASSES`, by logistic regression. `weights` holds a list with a weight for
 * each class: as `bias`, in `vector` for each of the encoder's numbers, and in the map `terms`.
 */
export function classify(weights, { vector, terms }) {
  const scores = [...weights.bias];
  const add = (byClass, value) => {
    for (let at = 0; at < byClass.length; at += 1) scores[at] += byClass[at] * value;
  };
  vector.forEach((value, at) => add(weights.vector[at], value));
  for (const term of terms) add(weights.terms.get(term) ?? [], 1);
  return softmax(scores);
}

/** The chance that a headline is wanted. */
export const wantedChance = ([event, move]) => event + move;

/** Below `screen` on its words alone, a headline is not worth the encoder's time. */
export const LEAST_CHANCE = { screen: 0.3, full: 0.6 };

/** The weights as they are used, from weights.json. */
export function weightsFrom({ screen, full, centre }) {
  const withMap = (weights) => ({ ...weights, terms: new Map(Object.entries(weights.terms)) });
  return { screen: withMap(screen), full: withMap(full), centre };
}

/**
 * A story as `{kind, score, meaning}`, or null for any other headline. `meaning` is how it differs
 * from the average story, which is what tells one event from another.
 */
export async function judge({ screen, full, centre, encode }, headline) {
  const terms = termsOf(headline);
  if (wantedChance(classify(screen, { vector: [], terms })) < LEAST_CHANCE.screen) return null;
  const vector = await encode(headline.marked);
  const chances = classify(full, { vector, terms });
  const score = Number(wantedChance(chances).toFixed(3));
  if (score < LEAST_CHANCE.full) return null;
  const meaning = centre.map((average, at) => vector[at] - average);
  return { kind: chances[0] >= chances[1] ? 'event' : 'move', score, meaning };
}
