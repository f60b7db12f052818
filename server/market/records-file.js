import { stat } from 'node:fs/promises';
import { cleanRecords } from './validation/clean.js';
import { FeedFailure } from './validation/failure.js';
import { badFeed, readFeedFile } from './validation/feed-file.js';

const MOST_WARNINGS = 5;

function recordsOf(file, content) {
  const { instruments, news = [] } = content ?? {};
  if (!Array.isArray(instruments)) throw badFeed(file, 'needs "instruments" to be a list.');
  if (!Array.isArray(news)) throw badFeed(file, 'needs "news" to be a list.');
  return { instruments, news };
}

function warnOfUnusable({ instruments }, log) {
  const { problems } = cleanRecords('quotes', instruments);
  for (const { index, field } of problems.slice(0, MOST_WARNINGS)) {
    log?.warn(
      `Instrument ${index + 1} of the records file has no usable ${field}: it gets no quote.`,
    );
  }
}

const versionOf = (file) =>
  stat(file).then(({ mtimeMs, size, ino }) => `${mtimeMs} ${size} ${ino}`);

/** A reader that follows the file as it changes, so that another program can keep it current. */
export async function followRecordsFile(file, log) {
  let version = await versionOf(file);
  let records = recordsOf(file, await readFeedFile(file));
  warnOfUnusable(records, log);

  return async function read() {
    try {
      const latest = await versionOf(file);
      if (latest !== version)
        [records, version] = [recordsOf(file, await readFeedFile(file)), latest];
      return records;
    } catch (error) {
      throw new FeedFailure('file cannot be read', { detail: error.message });
    }
  };
}
