// Trains the editor and writes its weights: node editor/train.js HEADLINES.tsv [MORE.tsv]
import { writeFileSync } from 'node:fs';
import { LEAST_CHANCE, judge, termsOf } from '../server/editor/classifier.js';
import { loadEncoder } from '../server/editor/encoder.js';
import { ensureEncoderFiles } from '../server/editor/model-files.js';
import { defaultModelsDir } from '../server/models/folder.js';
import { isWanted, readExamples } from './examples.js';
import { train } from './fit.js';

const FOLDS = 5;
const WEIGHTS_FILE = new URL('../server/editor/weights.json', import.meta.url);

/** Scores each of the table's own labels with weights that were trained without it. */
async function crossValidate(examples) {
  const scored = [];
  for (let fold = 0; fold < FOLDS; fold += 1) {
    const held = examples.filter(({ isAdded }, at) => !isAdded && at % FOLDS === fold);
    const heldTexts = new Set(held.map(({ input }) => input.text));
    const weights = train(examples.filter(({ input }) => !heldTexts.has(input.text)));
    for (const { label, input, vector } of held) {
      scored.push({ label, ...(await judge({ ...weights, encode: () => vector }, input)) });
    }
  }
  return scored;
}

function report(scored, allWanted) {
  for (const least of [LEAST_CHANCE.full, 0.7, 0.8, 0.9]) {
    const passed = scored.filter(({ score }) => score >= least);
    const tips = passed.filter(({ label }) => label === 'tip').length;
    const wanted = passed.filter(isWanted).length;
    console.log(
      `From ${least}: ${passed.length} pass, with ${wanted} of ${allWanted} wanted and ${tips} tips`,
    );
  }
}

function forJson(_key, value) {
  if (value instanceof Map) return Object.fromEntries(value);
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

const files = process.argv.slice(2);
if (files.length === 0) throw new Error('Name a table of labelled headlines: see docs/editor.md.');

const modelsDir = process.env.MODELS_DIR || defaultModelsDir();
const encode = await loadEncoder(await ensureEncoderFiles({ modelsDir }));
const labelled = readExamples(files);
const examples = [];
for (const example of labelled.filter(({ input }) => input)) {
  const { input } = example;
  examples.push({ ...example, terms: termsOf(input), vector: await encode(input.marked) });
}

const own = labelled.filter(({ isAdded }) => !isAdded);
console.log(`${examples.length} examples. Cross-validated on the table's own ${own.length}:`);
report(await crossValidate(examples), own.filter(isWanted).length);
writeFileSync(WEIGHTS_FILE, JSON.stringify(train(examples), forJson));
