import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createWriter } from '../index.js';
import { TIMING } from '../write.js';
import { chaptersOf, sampleShow } from './shows.js';

/** A reply that has every fact said, and then `talk`. */
export const replyWith =
  (talk) =>
  ({ facts, firstSpeaker, lastSpeaker }) =>
    JSON.stringify({
      segments: [
        { speaker: firstSpeaker, text: facts.map(({ reference }) => reference).join(' ') },
        { speaker: lastSpeaker, text: talk },
      ],
    });

export const goodReply = replyWith('Duly noted.');

/**
 * A writer over a chat-completions server on loopback. `answer(chapter, requests)` gives the
 * message's content, or `{content, finish}`, or `{status, body}` for a raw reply, or a promise.
 */
export async function writerOver(t, answer, { timing, ...settings } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ path: request.url, headers: request.headers, body });
    const given = await answer(JSON.parse(body.messages.at(-1).content), requests);
    const {
      content,
      finish = 'stop',
      ...raw
    } = typeof given === 'string' ? { content: given } : given;
    const completion = { choices: [{ message: { content }, finish_reason: finish }] };
    response.writeHead(raw.status ?? 200).end(raw.body ?? JSON.stringify(completion));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  t.after(stop);
  const writerUrl = `http://127.0.0.1:${server.address().port}`;
  const writer = createWriter({ writerUrl, ...settings }, { timing: { ...TIMING, ...timing } });
  return { writer, requests, stop, script: (show = sampleShow()) => chaptersOf(writer, show) };
}
