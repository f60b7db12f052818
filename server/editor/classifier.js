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

function softmax(scores) {
  const most = Math.max(...scores);
  const shares = scores.map((score) => Math.exp(score - most));
  const whole = shares.reduce((sum, share) => sum + share);
  return shares.map((share) => share / whole);
}

/** A hidden unit's answer to a vector. */
export function activationOf(unit, vector) {
  let sum = 0;
  for (let at = 0; at < vector.length; at += 1) sum += unit.vector[at] * vector[at];
  return Math.max(0, sum);
}

/**
 * The chance of each of `CLASSES`. `weights` holds a list with a weight for each class: as `bias`, in
 * `vector` for each of the encoder's numbers, in the map `terms`, and as each `hidden` unit's `byClass`.
 */
export function classify(
  weights,
  { vector, terms, activations = weights.hidden.map((unit) => activationOf(unit, vector)) },
) {
  const scores = [...weights.bias];
  const add = (byClass, value) => {
    for (let at = 0; at < byClass.length; at += 1) scores[at] += byClass[at] * value;
  };
  vector.forEach((value, at) => add(weights.vector[at], value));
  activations.forEach((value, at) => add(weights.hidden[at].byClass, value));
  for (const term of terms) add(weights.terms.get(term) ?? [], 1);
  return softmax(scores);
}

/** The chance that a headline is wanted. */
const wantedChance = ([event, move]) => event + move;

/** Below `screen` on its words alone, a headline is not worth the encoder's time. */
export const LEAST_CHANCE = { screen: 0.15, full: 0.6 };

/** The weights as they are used, from weights.json. */
export function weightsFrom({ screen, full, centre }) {
  const withMap = (weights) => ({ ...weights, terms: new Map(Object.entries(weights.terms)) });
  return { screen: withMap(screen), full: withMap(full), centre };
}

/** How a vector differs from the average story's, which is what tells one event from another. */
export const centred = (vector, centre) => vector.map((value, at) => value - centre[at]);

/** A story as `{kind, score, meaning}`, or null for any other headline. */
export async function judge({ screen, full, centre, encode }, headline) {
  const terms = termsOf(headline);
  if (wantedChance(classify(screen, { vector: [], terms })) < LEAST_CHANCE.screen) return null;
  const vector = centred(await encode(headline.marked), centre);
  const [event, move] = classify(full, { vector, terms });
  const score = Number(wantedChance([event, move]).toFixed(3));
  if (score < LEAST_CHANCE.full) return null;
  const meaning = [...vector.slice(0, vector.length / 2)];
  return { kind: event >= move ? 'event' : 'move', score, meaning };
}
