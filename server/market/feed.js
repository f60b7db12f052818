import { readFeedFile } from './validation/feed-file.js';
import { followRecordsFile } from './records-file.js';
import { recordsEndpoints } from './records.js';

/**
 * Any feed as `{sample, endpoints, clock}`. `endpoints` has, for each kind of data, a list of
 * `{types, batchSize, freshMs, load(keys, from) -> unchecked records}`. `from` is a history's
 * first date. Only the code for its own kind of feed is loaded.
 */
export async function openFeed(feed, { now, env, log, clock }) {
  if (feed === 'sample') {
    const { MINUTE, sampleHistory, sampleRecords } = await import('./sample/index.js');
    const historyOf = (instrument, from) => sampleHistory(instrument, from, now());
    const endpoints = recordsEndpoints(() => sampleRecords(now()), { historyOf, freshMs: MINUTE });
    // Its records change on the minute.
    return { sample: true, endpoints, clock: () => now() - (now() % MINUTE) };
  }
  const content = await readFeedFile(feed);
  if (content?.instruments) {
    return {
      sample: false,
      endpoints: recordsEndpoints(await followRecordsFile(feed, log)),
      clock,
    };
  }
  const { describedEndpoints } = await import('./described/endpoints.js');
  return { sample: false, endpoints: await describedEndpoints(feed, { now, env, clock }), clock };
}
