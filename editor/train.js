// Trains the editor and writes its weights: node editor/train.js HEADLINES.tsv [MORE.tsv]
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { seededRandom } from '#core/random.js';
import { sortedBy } from '#core/sorting.js';
import { LEAST_SCORE, loadClassifier } from '../server/editor/classifier.js';
import { writeClassifier } from '../server/editor/derive.js';
import { CUES, loadTokenizer } from '../server/editor/inputs.js';
import { ensureEncoderFiles } from '../server/editor/model-files.js';
import { MOST_CUES } from '../server/editor/sizes.js';
import { readWeights, writeWeights } from '../server/editor/weights.js';
import { defaultModelsDir } from '../server/models/folder.js';
import { decodeModel } from '../server/models/graph/onnx.js';
import { scratchFolder } from '../server/testing/folders.js';
import { inventedExamples, readExamples } from './examples.js';
import { fit } from './fit.js';

const HELD_OUT = 0.05;

const isWanted = ({ chances: [event, move] }) => event + move > 0.5;
const isHeldOut = ({ input }) => seededRandom(input.text)() < HELD_OUT;

function commonestSources(examples) {
  const all = examples.map(({ input }) => input.source.toLowerCase());
  const countOf = (source) => all.filter((each) => each === source).length;
  return sortedBy([...new Set(all)], (each) => -countOf(each)).slice(
    0,
    MOST_CUES - CUES.firstSource,
  );
}

async function report(judge, examples) {
  const scored = [];
  for (const example of examples) scored.push({ ...example, ...(await judge(example.input)) });
  const rows = [LEAST_SCORE, 0.7, 0.8, 0.9].map((least) => {
    const passed = scored.filter(({ score }) => score >= least);
    return `from ${least}, ${passed.filter(isWanted).length} of ${passed.length}`;
  });
  console.log(`Of ${scored.filter(isWanted).length} wanted and held out: ${rows.join('; ')}`);
}

const files = process.argv.slice(2);
if (files.length === 0) throw new Error('Name a table of labelled headlines: see docs/editor.md.');

const modelsDir = process.env.MODELS_DIR || defaultModelsDir();
const paths = { ...(await ensureEncoderFiles({ modelsDir })), folder: scratchFolder() };
const real = readExamples(files);
const sources = commonestSources(real);
const tokenize = await loadTokenizer(paths.tokenizer, sources);
const examples = [...real.filter((each) => !isHeldOut(each)), ...inventedExamples()];
// Listeners' memories hold event keys that were made with this centre, so it stays.
const { centre } = await readWeights();

console.log(`Training on ${examples.length} headlines.`);
const published = decodeModel(readFileSync(paths.model)).graph;
let weights;
for await (const tensors of fit(published, examples, {
  tokenize,
  threads: availableParallelism(),
})) {
  weights = { tensors, sources, centre };
  await writeClassifier(paths, weights);
  await report(await loadClassifier(paths), real.filter(isHeldOut));
}
await writeWeights(weights);
