import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { briefingRequestSchema, requestFor } from '#core/briefing/request.js';
import { planShow } from '#core/briefing/show.js';
import { openMarket } from '../../market/index.js';

const NOW = Date.parse('2025-02-25T16:00:00Z');
const SYMBOLS = 'AAPL MSFT NVDA AMZN GOOGL META TSLA JPM KO DIS NFLX WMT'.split(' ');

const market = await openMarket({ feed: 'sample', now: () => NOW, env: {} });
const quotes = await market.quotes(SYMBOLS);
const request = await requestFor({
  items: quotes,
  quotes,
  source: {
    news: ({ symbol }) => market.news(symbol),
    fundamentals: ({ symbol }) => market.fundamentals(symbol),
  },
  now: NOW,
  cohostIds: ['nora', 'marcus'],
});

export const sampleShow = ({ length = 'standard', seed = 1, ...changes } = {}) =>
  planShow(briefingRequestSchema.parse({ ...request, length, ...changes }), { now: NOW, seed });

export async function chaptersOf(writer, show, options) {
  const chapters = [];
  for await (const segments of writer.write(show, options)) chapters.push(segments);
  return chapters;
}

export const byModel = (segments) => segments.some(({ author }) => author !== 'code');

/** The last wording of every beat in a prompt. */
const lastIds = (prompt) => [
  ...new Map(prompt.match(/^[a-z]\d(?= )/gm).map((id) => [id[0], id])).values(),
];

/**
 * A chat-completions server on loopback. `answer(ids, count)` gives the message's content, or
 * `{content, finish}`, or `{status, body}` for a raw reply, or a promise of one of them.
 */
export async function startChatServer(t, answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ path: request.url, body });
    const given = await answer(lastIds(body.messages.at(-1).content), requests.length);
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
  return { url: `http://127.0.0.1:${server.address().port}`, requests, stop };
}
