import { describedEndpoints } from './described/endpoints.js';
import { readFeedFile } from './validation/feed-file.js';
import { followRecordsFile } from './records-file.js';
import { recordsEndpoints } from './records.js';
import { sampleRecords } from './sample/index.js';

/**
 * Any feed as `{sample, endpoints}`: for each kind of data, a list of
 * `{types, batchSize, freshMs, load(keys) -> unchecked records}`.
 */
export async function openFeed(feed, { now, env, log, clock }) {
  if (feed === 'sample') {
    return { sample: true, endpoints: recordsEndpoints(() => sampleRecords(now())) };
  }
  const content = await readFeedFile(feed);
  const endpoints = content?.instruments
    ? recordsEndpoints(await followRecordsFile(feed, log))
    : await describedEndpoints(feed, { now, env, clock });
  return { sample: false, endpoints };
}
