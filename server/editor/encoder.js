import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { MARK } from '#core/briefing/news/moves.js';

export const DIMENSIONS = 384;

const MOST_TOKENS = 64;
const ONE_THREAD = { intraOpNumThreads: 1, interOpNumThreads: 1, enableMemPattern: false };

/** Every company is read under one name, so that the model judges the sentence and not the firm. */
const STAND_IN = 'siemens';

function unitMean(states, places) {
  const mean = new Float32Array(DIMENSIONS);
  for (const place of places) {
    for (let at = 0; at < DIMENSIONS; at += 1) mean[at] += states[place * DIMENSIONS + at];
  }
  const length = Math.hypot(...mean) || 1;
  return mean.map((value) => value / length);
}

/**
 * Gives `encode(marked)`: a unit vector for the whole headline's meaning, and after it one for the
 * company's part in it. One at a time, since in a batch 8-bit results depend on their neighbours.
 */
export async function loadEncoder(paths) {
  const tokenizer = new Tokenizer(JSON.parse(await readFile(paths.tokenizer, 'utf8')), {});
  const session = await InferenceSession.create(paths.model, ONE_THREAD);

  return async function encode(marked) {
    const { ids, tokens } = tokenizer.encode(marked.replaceAll(MARK, STAND_IN));
    const places = [...ids.keys()].slice(0, MOST_TOKENS);
    const input = (valueAt) =>
      new Tensor('int64', BigInt64Array.from(places, valueAt), [1, places.length]);
    const { last_hidden_state: states } = await session.run({
      input_ids: input((place) => BigInt(ids[place])),
      attention_mask: input(() => 1n),
      token_type_ids: input(() => 0n),
    });
    const mentions = places.filter((place) => tokens[place] === STAND_IN);
    return Float32Array.of(...unitMean(states.data, places), ...unitMean(states.data, mentions));
  };
}
