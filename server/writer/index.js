import { Refusal } from '#core/refusal.js';
import { chatServerAt } from './chat-server.js';
import { TIMING, writeShow } from './write.js';

async function* phrasebookShow(show) {
  for (const { index } of show.chapters) yield show.perform(index);
}

/**
 * `write(show, {signal})` yields a chapter's segments at a time, and throws a 502 Refusal when the
 * chat model fails. With no `writerUrl` the phrasebook words every chapter.
 */
export function createWriter({ writerUrl, writerModel, writerKey }, { log, timing = TIMING } = {}) {
  if (writerModel && !writerUrl) {
    throw new Refusal(
      'invalid_setting',
      'WRITER_MODEL is set without WRITER_URL. To use a model file, serve it ' +
        '(llama-server -m FILE --port 8081) and set WRITER_URL=http://127.0.0.1:8081.',
    );
  }
  if (!writerUrl) return { write: phrasebookShow };
  const ask = chatServerAt({ url: writerUrl, model: writerModel, key: writerKey });
  return { write: (show, { signal } = {}) => writeShow(show, { ask, signal, timing, log }) };
}
