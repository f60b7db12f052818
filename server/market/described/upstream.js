import { LRUCache } from 'lru-cache';
import { LIMITS } from '#core/limits.js';
import { createSharedWork } from '../../concurrency/shared-work.js';
import { FeedFailure } from '../validation/failure.js';
import { PARSERS } from './formats.js';
import { createHost } from './host.js';

const SHARED_FOR_MS = 10_000;

function parse(text, format) {
  try {
    return PARSERS[format](text);
  } catch (error) {
    const what = text.trim()
      ? `a reply that is not valid ${format.toUpperCase()}`
      : 'an empty reply';
    throw new FeedFailure(`sent ${what}`, { detail: error.message });
  }
}

/**
 * Fetches and parses replies. Endpoints that ask for the same URL at about the same time, such as
 * quotes and fundamentals, or every symbol of a whole-market list, share one request.
 */
export function createUpstream(clock) {
  const hosts = new Map();
  const recent = new LRUCache({ max: 1000, maxSize: LIMITS.feedReplyBytes });
  const requests = createSharedWork();

  async function fetchReply(key, url, options) {
    const { origin } = new URL(url);
    if (!hosts.has(origin)) hosts.set(origin, createHost(clock, options.requestsAtOnce));
    const text = await hosts.get(origin)(url, options);
    const reply = parse(text, options.format);
    recent.set(key, { reply, at: clock() }, { size: text.length });
    return reply;
  }

  return async function get(url, options) {
    const key = `${options.format} ${url}`;
    const last = recent.get(key);
    if (last && clock() - last.at < Math.min(SHARED_FOR_MS, options.freshMs)) return last.reply;
    return requests.run(key, () => fetchReply(key, url, options));
  };
}
