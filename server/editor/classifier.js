import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openOptimized } from '../models/graph/sessions.js';
import { inputsOf, loadTokenizer } from './inputs.js';
import { WIDTH } from './sizes.js';

export const FILES = { network: 'editor.onnx', settings: 'editor.json' };
export const LEAST_SCORE = 0.6;

/**
 * Gives `judge({marked, source})`: a story as `{kind, score, meaning}`, or null for any other headline.
 * One at a time, since in a batch 8-bit results depend on their neighbours.
 */
export async function loadClassifier({ tokenizer, folder }) {
  const { sources, centre } = JSON.parse(await readFile(join(folder, FILES.settings), 'utf8'));
  const tokenize = await loadTokenizer(tokenizer, sources);
  const session = await openOptimized(join(folder, FILES.network));

  return async function judge(headline) {
    const batch = [tokenize(headline)];
    const read = async (output, options) =>
      (await session.run(inputsOf(batch, options)))[`${output}:0`].data;
    const [event, move] = await read('chances');
    const score = Number((event + move).toFixed(3));
    if (score < LEAST_SCORE) return null;
    // The adapters make all stories look alike, so events are told apart without them.
    const embedding = (await read('embeddings', { strength: 0 })).subarray(0, WIDTH);
    const length = Math.hypot(...embedding);
    const meaning = centre.map((mean, at) => embedding[at] / length - mean);
    return { kind: event >= move ? 'event' : 'move', score, meaning };
  };
}
