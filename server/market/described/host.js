import { LIMITS } from '#core/limits.js';
import { currentClient } from '../../concurrency/client.js';
import { createFairQueue } from '../../concurrency/fair-queue.js';
import { FeedFailure } from '../validation/failure.js';

const CLIENTS_SHARE = 1 / 3;
const MOST_WAITING = 12_000;
const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 15 * 60_000;
const REJECTIONS = [400, 404, 413, 414, 422];

async function readText(response) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > LIMITS.feedReplyBytes) {
      throw new FeedFailure(`sent a reply of over ${LIMITS.feedReplyBytes / 2 ** 20} MB`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Retry-After is a number of seconds or a date. */
function askedPauseMs(headers) {
  const value = headers.get('retry-after') ?? '';
  if (/^\d+$/.test(value)) return value * 1000;
  return Date.parse(value) - (Date.parse(headers.get('date')) || Date.now());
}

/**
 * Requests to one host: a fair share at a time for each client, each with a deadline, and none while
 * it has asked for a pause. One that has queued for longer than its timeout is dropped unsent.
 */
export function createHost(clock, requestsAtOnce) {
  const queue = createFairQueue({
    what: 'feed requests',
    running: requestsAtOnce,
    runningEach: Math.ceil(requestsAtOnce * CLIENTS_SHARE),
    waiting: MOST_WAITING,
    waitingEach: MOST_WAITING * CLIENTS_SHARE,
  });
  let pausedUntil = -Infinity;
  let strikes = 0;

  function busy() {
    const retryAfterSeconds = Math.max(1, Math.ceil((pausedUntil - clock()) / 1000));
    return new FeedFailure('is limiting requests', { retryAfterSeconds });
  }

  function backOff(headers) {
    // Requests that were already on their way count as one refusal.
    if (clock() >= pausedUntil) strikes += 1;
    const asked = askedPauseMs(headers);
    const pause = asked > 0 ? asked : FIRST_PAUSE_MS * 2 ** (strikes - 1);
    pausedUntil = Math.max(pausedUntil, clock() + Math.min(pause, LONGEST_PAUSE_MS));
    return busy();
  }

  async function send(url, headers, signal) {
    // A redirect is not followed: it would carry the operator's key to another address.
    const response = await fetch(url, { headers, signal, redirect: 'manual' });
    if (response.ok) {
      strikes = clock() < pausedUntil ? strikes : 0;
      return readText(response);
    }
    await response.body?.cancel();
    const { status } = response;
    if (status === 429 || response.headers.has('retry-after')) throw backOff(response.headers);
    throw new FeedFailure(`answered ${status}`, { rejected: REJECTIONS.includes(status) });
  }

  return function request(url, { headers, timeoutMs }) {
    const queuedAt = performance.now();
    const tooSlow = () => new FeedFailure(`did not answer in ${timeoutMs / 1000} s`);
    function attempt() {
      if (clock() < pausedUntil) throw busy();
      if (performance.now() - queuedAt >= timeoutMs) throw tooSlow();
      return send(url, headers, AbortSignal.timeout(timeoutMs));
    }
    return queue.run(currentClient(), attempt).catch((error) => {
      if (error instanceof FeedFailure) throw error;
      if (error.name === 'TimeoutError' || error.code === 'busy') throw tooSlow();
      throw new FeedFailure('could not be reached', { detail: error.cause?.code });
    });
  };
}
