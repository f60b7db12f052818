import { dayNumber, memoryKey } from '#core/briefing/facts/told.js';
import { briefingRequestSchema } from '#core/briefing/request.js';
import { MARKET_ROUTES } from './fakeMarket';

const BRIEFING_MS = 120_000;

/** Four segments of 25 s in two chapters. Each tells a story of the request's first symbol. */
const segmentsFor = ({ cohostIds, quotes }) =>
  [0, 1, 2, 3].map((index) => ({
    speaker: cohostIds[index % 2],
    text: `Line ${index}`,
    spoken: `Line ${index}`,
    chapter: { index: index >> 1, title: `Chapter ${index >> 1}` },
    startMs: 4000 + index * 26_000,
    endMs: 29_000 + index * 26_000,
    told: [[memoryKey(quotes[0].symbol, 'story', index), dayNumber(Date.now())]],
  }));

const refusal = (status, message, headers = {}) => ({
  response: { status, headers, data: { error: { code: 'refused', message } } },
});

/**
 * The server's market and briefing routes as an axios adapter. A test moves each briefing on.
 * Requests that match `silent`, a pattern for "get /news" and the like, wait until it changes,
 * unless they ask only for what is ready.
 */
export function fakeServer() {
  const server = { briefings: [], offline: false, silent: null, refusals: [], splits: [] };
  let waiting = [];
  const wake = () => waiting.splice(0).forEach((resolve) => resolve());

  function create(request) {
    if (server.refusals.length > 0) throw refusal(...server.refusals.shift());
    briefingRequestSchema.parse(request);
    const id = String(server.briefings.length);
    const reply = { version: 1, status: 'generating', error: null, segments: [], scriptDone: true };
    Object.assign(reply, { durationMs: null, streamUrl: null, audioUrl: null });
    function change(fields) {
      Object.assign(reply, fields, { version: reply.version + 1 });
      wake();
    }
    const streamUrl = `/briefing/${id}/stream.m3u8`;
    const streaming = { status: 'ready', streamUrl, segments: segmentsFor(request) };
    const audioUrl = `/briefing/${id}/audio.mp3`;
    server.briefings.push({
      request,
      reply,
      deleted: false,
      stream: () => change(streaming),
      finish: () => change({ ...streaming, audioUrl, durationMs: BRIEFING_MS }),
      fail: (error) => change({ status: 'failed', error, streamUrl: null }),
    });
    return { id };
  }

  /** The reply, or undefined while there is none yet. A poll is held for up to 10 s. */
  function replyTo({ method, url, params, data }, waitedMs) {
    if (server.offline) throw { code: 'ERR_NETWORK' };
    if (server.silent?.test(`${method} ${url}`)) return params?.waitMs && [];
    if (MARKET_ROUTES[url]) return MARKET_ROUTES[url](params, server);
    if (method === 'post') return create(JSON.parse(data));
    const briefing = server.briefings[url.split('/')[2]];
    if (method === 'delete') briefing.deleted = true;
    else if (briefing.deleted) throw refusal(404, 'No such briefing.');
    else if (briefing.reply.version <= params.after && waitedMs < 10_000) return undefined;
    return { ...briefing.reply };
  }

  async function adapter(config) {
    const askedAt = Date.now();
    for (;;) {
      const data = replyTo(config, Date.now() - askedAt);
      if (data) return { status: 200, headers: {}, data };
      if (Date.now() - askedAt >= config.timeout) throw { code: 'ECONNABORTED' };
      await new Promise((resolve) => waiting.push(resolve));
    }
  }

  return Object.assign(server, {
    adapter,
    /** Call as time passes: a request's timeout is native, so it needs no JavaScript timer. */
    tick: wake,
    set(conditions) {
      Object.assign(server, conditions);
      wake();
    },
    /** As when the app is closed: requests in flight are never answered. */
    hangUp() {
      waiting = [];
    },
  });
}
