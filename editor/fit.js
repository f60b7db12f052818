import { seededRandom } from '#core/random.js';
import { sortedBy } from '#core/sorting.js';
import { CLASSES, classify } from '../server/editor/classifier.js';

const EPOCHS = 12;
const VECTOR_RATE = 0.12;
const TERM_RATE = 0.025;
const DROPOUT = 0.3;

const zeros = () => CLASSES.map(() => 0);

/** A term that only a headline or two have teaches nothing. */
function commonTerms(examples) {
  const counts = new Map();
  for (const term of examples.flatMap(({ terms }) => terms)) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return [...counts].flatMap(([term, count]) => (count >= 3 ? term : [])).sort();
}

/**
 * The classifier's weights for `[{vector, terms, label}]`, by stochastic gradient descent. Terms are
 * dropped at random, so that it still judges well when a feed's sources and words are new to it.
 */
export function fit(examples) {
  const random = seededRandom('editor');
  const weights = {
    bias: zeros(),
    vector: Array.from(examples[0].vector, zeros),
    terms: new Map(commonTerms(examples).map((term) => [term, zeros()])),
  };

  function learn({ vector, terms: all, label }, pace) {
    const terms = all.filter((term) => weights.terms.has(term) && random() >= DROPOUT);
    const chances = classify(weights, { vector, terms });
    const errors = chances.map((chance, at) => pace * (chance - (CLASSES[at] === label)));
    const step = (byClass, size) => {
      for (let at = 0; at < byClass.length; at += 1) byClass[at] -= errors[at] * size;
    };
    step(weights.bias, TERM_RATE);
    vector.forEach((value, at) => step(weights.vector[at], value * VECTOR_RATE));
    for (const term of terms) step(weights.terms.get(term), TERM_RATE);
  }

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    for (const example of sortedBy(examples, random)) learn(example, 1 - epoch / EPOCHS);
  }
  return weights;
}
