import { readFile } from 'node:fs/promises';
import { answerRequests } from '../models/model-process.js';
import { judge, weightsFrom } from './classifier.js';
import { loadEncoder } from './encoder.js';

let model;

async function load(paths) {
  const saved = JSON.parse(await readFile(new URL('weights.json', import.meta.url), 'utf8'));
  model = { ...weightsFrom(saved), encode: await loadEncoder(paths) };
}

answerRequests(async ({ paths, headlines = [] }) => {
  if (paths) await load(paths);
  const answers = [];
  for (const headline of headlines) answers.push(await judge(model, headline));
  return { answers };
});
