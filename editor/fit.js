import { seededRandom } from '#core/random.js';
import { sortedBy } from '#core/sorting.js';
import { CLASSES, activationOf, centred, classify } from '../server/editor/classifier.js';
import { isWanted } from './examples.js';

const EPOCHS = 12;
const HIDDEN_UNITS = 32;
const RATE = { vector: 0.12, term: 0.012, intoUnit: 0.5, fromUnit: 0.018 };
const DROPOUT = { term: 0.3, unit: 0.5 };
/** A term with no larger weight than this is not worth its place in the file. */
const LEAST_WEIGHT = 0.03;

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
 * The classifier's weights, by stochastic gradient descent. Terms are dropped at random, so that it
 * still judges well when a feed's sources and words are new to it. So are hidden units.
 */
function fit(examples, units) {
  const random = seededRandom('editor');
  const noise = (list, size) => Array.from(list, () => (random() - 0.5) * size);
  const weights = {
    bias: zeros(),
    vector: Array.from(examples[0].vector, zeros),
    hidden: Array.from({ length: units }, () => ({
      vector: noise(examples[0].vector, 1),
      byClass: noise(CLASSES, 0.2),
    })),
    terms: new Map(commonTerms(examples).map((term) => [term, zeros()])),
  };
  const keptShare = 1 - DROPOUT.unit;

  function learn({ vector, terms: all, label }, pace) {
    const terms = all.filter((term) => weights.terms.has(term) && random() >= DROPOUT.term);
    const activations = weights.hidden.map((unit) =>
      random() < keptShare ? activationOf(unit, vector) / keptShare : 0,
    );
    const chances = classify(weights, { vector, terms, activations });
    const errors = chances.map((chance, at) => pace * (chance - (CLASSES[at] === label)));
    const step = (byClass, size) => {
      for (let at = 0; at < byClass.length; at += 1) byClass[at] -= errors[at] * size;
    };
    step(weights.bias, RATE.term);
    vector.forEach((value, at) => step(weights.vector[at], value * RATE.vector));
    for (const term of terms) step(weights.terms.get(term), RATE.term);
    weights.hidden.forEach((unit, place) => {
      if (activations[place] === 0) return;
      const error = errors.reduce((sum, each, at) => sum + each * unit.byClass[at], 0);
      const size = (error * RATE.intoUnit) / keptShare;
      for (let at = 0; at < vector.length; at += 1) unit.vector[at] -= vector[at] * size;
      step(unit.byClass, activations[place] * RATE.fromUnit);
    });
  }

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    for (const example of sortedBy(examples, random)) learn(example, 1 - epoch / EPOCHS);
  }
  const matters = ([, byClass]) => byClass.some((weight) => Math.abs(weight) > LEAST_WEIGHT);
  return { ...weights, terms: new Map([...weights.terms].filter(matters)) };
}

/** All that weights.json holds, for `[{vector, terms, label}]`. */
export function train(examples) {
  const stories = examples.filter(isWanted);
  const centre = Array.from(
    stories[0].vector,
    (_, at) => stories.reduce((sum, { vector }) => sum + vector[at], 0) / stories.length,
  );
  const withVectors = (vectorOf) => examples.map((each) => ({ ...each, vector: vectorOf(each) }));
  const wordsAlone = withVectors(() => []);
  const whole = withVectors(({ vector }) => centred(vector, centre));
  return { screen: fit(wordsAlone, 0), full: fit(whole, HIDDEN_UNITS), centre };
}
