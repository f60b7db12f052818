import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { KINDS } from '../validation/clean.js';
import { FeedFailure } from '../validation/failure.js';
import { badFeed } from '../validation/feed-file.js';
import { readDescription } from './description.js';
import { prepareRequest, variablesFor } from './template.js';
import { createUpstream } from './upstream.js';

const CACHE_SECONDS = {
  quotes: 30,
  rates: 300,
  news: 600,
  history: 900,
  rateHistory: 900,
  fundamentals: 3600,
  search: 3600,
};

/** A key of only dots would climb the URL's path. */
const isAskable = (key) => /[\p{L}\p{N}]/u.test(key);

dayjs.extend(utc);
dayjs.extend(timezone);

/** For maps, as `$zoned`: JSONata knows offsets, but not when a zone's clocks change. */
const zoned = (text, zone) => text && dayjs.tz(text, zone).valueOf();

async function mapped(map, reply, variables) {
  try {
    return [(map ? await map.evaluate(reply, variables) : reply) ?? []].flat();
  } catch (error) {
    throw new FeedFailure('sent a reply that does not fit its map', { detail: error.message });
  }
}

function endpointFrom(described, { upstream, env, now }) {
  const { kind, types, batchSize, base, format, map, timeoutMs, requestsAtOnce, url, file } =
    described;
  const { headers, urlFor } = prepareRequest(described, env);
  const freshMs = 1000 * (described.cacheSeconds ?? CACHE_SECONDS[kind]);
  const options = { headers, timeoutMs, requestsAtOnce, format, freshMs };
  const ofOneType = types.length === 1 && { type: types[0] };

  async function load(asked, from) {
    const keys = asked.filter((key) => isAskable(key) && described.only.test(key));
    if (keys.length === 0) return [];
    const variables = variablesFor(kind, keys, { from, now: now() });
    const reply = await upstream(urlFor(variables), options);
    const records = await mapped(map, reply, { ...variables, clock: now() / 1000, zoned });
    // A reply to one symbol's own URL is about that symbol, even if its records do not say so.
    const ofOneSymbol = url.includes('{symbol}') && { symbol: keys[0] };
    return records.map((record) => ({ ...ofOneType, ...ofOneSymbol, ...record }));
  }

  return { kind, file, types, batchSize, base, freshMs, load };
}

/** The endpoints of a feed description, by kind. */
export async function describedEndpoints(file, { now, env, clock }) {
  const upstream = createUpstream(clock);
  const all = (await readDescription(file)).map((at) => endpointFrom(at, { upstream, env, now }));
  if (all.length === 0) throw badFeed(file, 'has neither "instruments" nor any endpoint.');
  return Object.fromEntries(KINDS.map((kind) => [kind, all.filter((at) => at.kind === kind)]));
}
