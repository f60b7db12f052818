import { Tensor } from 'onnxruntime-node';
import { seededRandom } from '#core/random.js';
import { sortedBy } from '#core/sorting.js';
import { CUES, TOKENS, inputsOf } from '../server/editor/inputs.js';
import { buildNetwork } from '../server/editor/network.js';
import { CLASSES } from '../server/editor/sizes.js';
import { graphBuilder } from '../server/models/graph/builder.js';
import { encodeModel, modelOf, valueOf } from '../server/models/graph/onnx.js';
import { openSession } from '../server/models/graph/sessions.js';
import { addGradients } from './gradients.js';

const EPOCHS = 4;
const BATCH_SIZE = 32;
const RATE = 0.0016;
const WARM_UP = 0.05;
/** Sources and words are hidden at random, so that it still judges well those that are new to it. */
const HIDDEN = { source: 0.35, word: 0.07 };

/** Gives `gradientsOf(inputs)` by name, and the `tensors` that it reads: adapters that do nothing yet. */
async function openTraining(published, random, threads) {
  const tensors = {};
  const { graph, scores } = buildNetwork(published, (name, dims) => {
    const spread = name.endsWith('down') ? 2 / Math.sqrt(dims[0]) : 0;
    const data = new Float32Array(dims[0] * dims[1]).map(() => (random() - 0.5) * spread);
    tensors[name] = new Tensor(data, dims);
    return data;
  });
  const names = Object.keys(tensors);
  const { op } = graphBuilder(graph, 'loss');
  const slopes = scores.map((name) => [name, op('Sub', [op('Softmax', [name]), 'targets'])]);
  const gradients = addGradients(graph, { slopes, wanted: names });
  const model = modelOf({
    ...graph,
    constants: graph.constants.filter(({ name }) => !tensors[name]),
    inputs: [...graph.inputs, ...['targets', ...names].map((name) => valueOf(name))],
    outputs: gradients.map((name) => valueOf(name)),
  });
  const options = { intraOpNumThreads: threads, enableCpuMemArena: true };
  const session = await openSession(encodeModel(model), options);

  async function gradientsOf(inputs) {
    const results = await session.run({ ...inputs, ...tensors });
    return gradients.map((name) => results[name].data);
  }
  return { tensors, gradientsOf };
}

/** Gives `step(gradient, rate)`, which moves `values` by Adam's rule. */
function adamFor(values) {
  const [means, squares] = [values.map(() => 0), values.map(() => 0)];
  let steps = 0;
  return function step(gradient, rate) {
    steps += 1;
    const size = (rate * Math.sqrt(1 - 0.99 ** steps)) / (1 - 0.9 ** steps);
    for (let at = 0; at < values.length; at += 1) {
      means[at] += 0.1 * (gradient[at] - means[at]);
      squares[at] += 0.01 * (gradient[at] ** 2 - squares[at]);
      values[at] -= (size * means[at]) / (Math.sqrt(squares[at]) + 1e-8);
    }
  };
}

/** Each batch holds headlines of one length, so none needs padding. */
function batchesOf(examples, random) {
  const batches = [];
  const filling = new Map();
  for (const example of sortedBy(examples, random)) {
    const { length } = example.tokens;
    if (!(filling.get(length)?.length < BATCH_SIZE))
      batches.push(filling.set(length, []).get(length));
    filling.get(length).push(example);
  }
  return sortedBy(batches, random);
}

/** Trains on `[{input, chances}]`, and yields the tensors by name after each pass over them. */
export async function* fit(published, examples, { tokenize, threads }) {
  const random = seededRandom('editor');
  const { tensors, gradientsOf } = await openTraining(published, random, threads);
  const values = Object.entries(tensors).map(([name, { data }]) => [name, data]);
  const steps = values.map(([, data]) => adamFor(data));

  function partlyHidden({ input, chances }) {
    const { tokens, terms } = tokenize(random() < HIDDEN.source ? { ...input, source: '' } : input);
    const hide = ({ id, cue }) => ({
      id: cue !== CUES.company && random() < HIDDEN.word ? TOKENS.unknown : id,
      cue,
    });
    return { tokens: tokens.map(hide), terms, chances };
  }

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    const batches = batchesOf(examples.map(partlyHidden), random);
    for (const [at, batch] of batches.entries()) {
      const targets = Float32Array.from(batch.flatMap(({ chances }) => chances));
      const gradients = await gradientsOf({
        ...inputsOf(batch),
        targets: new Tensor(targets, [batch.length, CLASSES.length]),
      });
      const done = (epoch + at / batches.length) / EPOCHS;
      const rate = RATE * Math.min(done / WARM_UP, 1 - done);
      steps.forEach((step, place) => step(gradients[place], rate));
    }
    yield Object.fromEntries(values);
  }
}
