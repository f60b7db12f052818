import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { defaultModelsDir } from '../models/folder.js';
import { openEmbeddedModel } from './embedded.js';
import { openRemoteModel } from './remote.js';
import { ensureSmolLm } from './smollm.js';
import { TIMING, writeShow } from './write.js';

// Tokens read and written for one briefing. Each costs time that the voices could have had.
const DEFAULT_TOKEN_BUDGET = 1200;

async function openModel({ modelsDir = defaultModelsDir(), model, url, onProgress, log }) {
  if (url) return openRemoteModel({ url, name: model });
  if (model) {
    const threads = Math.ceil(availableParallelism() / 2);
    const path = resolve(model);
    return openEmbeddedModel({ path, threads, canTalk: true, tokenBudget: Infinity, log });
  }
  return openEmbeddedModel({
    path: await ensureSmolLm({ modelsDir, onProgress }),
    threads: 1,
    chatFormat: 'chatML',
    // Whatever the lines say, it favours an id that ends in 1 by about this many logits.
    firstLineBias: -4,
    // A model this small cannot be given words of its own: it answers a fall with "a small boost".
    canTalk: false,
    tokenBudget: DEFAULT_TOKEN_BUDGET,
    log,
  });
}

/**
 * `write(show, {signal})` yields a chapter's segments at a time, and throws a 502 Refusal when the
 * model fails. `model` is a GGUF file, or with `url` the name of a model on that server.
 */
export async function openWriter({ timing = TIMING, ...settings } = {}) {
  const model = await openModel(settings);
  return {
    write: (show, { signal } = {}) => writeShow(show, { model, signal, timing }),
    pid: model.pid,
    close: model.close,
  };
}
