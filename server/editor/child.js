import { answerRequests } from '../models/model-process.js';
import { loadClassifier } from './classifier.js';
import { readWeights } from './weights.js';

let judge;

answerRequests(async ({ derive, load, headlines = [] }) => {
  if (derive) await (await import('./derive.js')).writeClassifier(derive, await readWeights());
  if (load) judge = await loadClassifier(load);
  const answers = [];
  for (const headline of headlines) answers.push(await judge(headline));
  return { answers };
});
