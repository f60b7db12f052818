import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { createSharedWork } from '../concurrency/shared-work.js';
import { FeedFailure } from './validation/failure.js';

const MOST_KEYS = 5000;
/** In closes, of about 100 bytes each. Any other record counts as five. */
const MOST_SIZE = 200_000;

const sizeOf = ({ records }) =>
  records.reduce((size, at) => size + 5 + (at.closes?.length ?? 0), 1);

/**
 * A bounded cache in front of `load(keys) -> Map(key -> records)`. Keys asked for in one tick are
 * loaded together, and none twice. `get(key)` gives `{records, stale, failure}`: when the feed fails
 * or stops knowing a key, its last records come back as stale, until they are `keptMs` old.
 */
export function createCache(options) {
  const { load, batchSize, freshMs, keptMs = Infinity, clock, mostKeys = MOST_KEYS } = options;
  const entries = new LRUCache({ max: mostKeys, maxSize: MOST_SIZE, sizeCalculation: sizeOf });
  const batches = new DataLoader(loadBatch, { maxBatchSize: batchSize, cache: false });
  const loading = createSharedWork();

  function lastKnown(key) {
    const { records, loadedAt } = entries.get(key) ?? {};
    return { records: clock() - loadedAt < keptMs ? records : [], loadedAt, stale: true };
  }

  function keep(key, records) {
    const known = records ? { records, loadedAt: clock(), stale: false } : lastKnown(key);
    entries.set(key, { ...known, checkedAt: clock() });
    return known;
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
      const middle = Math.ceil(keys.length / 2);
      const halves = [keys.slice(0, middle), keys.slice(middle)];
      return (await Promise.all(halves.map(loadBatch))).flat();
    }
  }

  return async function get(key) {
    const entry = entries.get(key);
    if (entry && Math.abs(clock() - entry.checkedAt) < freshMs) return entry;
    return loading.run(key, () => batches.load(key));
  };
}
