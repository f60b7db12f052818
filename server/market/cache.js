import { LRUCache } from 'lru-cache';
import { FeedFailure } from './validation/failure.js';

const MOST_KEYS = 5000;

function inBatches(keys, size) {
  const count = Math.ceil(keys.length / size);
  return Array.from({ length: count }, (_, i) => keys.slice(i * size, (i + 1) * size));
}

/**
 * A bounded cache in front of `load(keys) -> Map(key -> records)`. A key that is already being
 * loaded is never asked for twice. `get(keys)` gives `{records, stale, failure}` for each key, in
 * order: when the feed fails or stops knowing a key, its last records come back as stale.
 */
export function createCache({ load, batchSize, freshMs, clock, mostKeys = MOST_KEYS }) {
  const entries = new LRUCache({ max: mostKeys });
  const loading = new Map();

  const lastKnown = (key) => ({ records: entries.get(key)?.records ?? [], stale: true });

  function keep(key, records) {
    const entry = { ...(records ? { records, stale: false } : lastKnown(key)), at: clock() };
    entries.set(key, entry);
    return entry;
  }

  async function loadBatch(keys) {
    try {
      const found = await load(keys);
      return keys.map((key) => keep(key, found.get(key)));
    } catch (failure) {
      if (!(failure instanceof FeedFailure)) throw failure;
      if (!failure.rejected) return keys.map((key) => ({ ...lastKnown(key), failure }));
      if (keys.length === 1) return [keep(keys[0])];
      // Some feeds turn down a whole batch for one bad symbol, or for its size.
      const halves = inBatches(keys, Math.ceil(keys.length / 2));
      return (await Promise.all(halves.map(loadBatch))).flat();
    }
  }

  function fresh(key) {
    const entry = entries.get(key);
    return entry && clock() - entry.at < freshMs ? entry : undefined;
  }

  return function get(keys) {
    const answers = new Map(keys.map((key) => [key, fresh(key) ?? loading.get(key)]));
    const missing = [...answers.keys()].filter((key) => !answers.get(key));
    for (const batch of inBatches(missing, batchSize)) {
      const reply = loadBatch(batch).finally(() => batch.forEach((key) => loading.delete(key)));
      batch.forEach((key, index) => {
        const answer = reply.then((results) => results[index]);
        loading.set(key, answer);
        answers.set(key, answer);
      });
    }
    return Promise.all(keys.map((key) => answers.get(key)));
  };
}
