import { z } from 'zod';
import { DAY_MS, dateOf } from '../market/history.js';
import { sortedBy } from '../sorting.js';
import { boundedList } from '../validate.js';
import { dayNumber, memoryKey, partsOfKey } from './facts/told.js';

/*
 * What a listener has heard: `{version, told: [[key, day]]}`. A key is `symbol|kind|detail`, with
 * no symbol for what concerns the whole show, and a day is counted from 1970. It holds no amount.
 */
const VERSION = 1;
const MOST_ENTRIES = 1500;
const KEY_LENGTH = 180;
const KEPT_DAYS = { term: 365, price: 60, story: 7, other: 14 };

export const toldSchema = boundedList(
  z.tuple([z.string().max(KEY_LENGTH), z.int().min(0).max(100_000)]),
  MOST_ENTRIES,
);

/** A damaged memory, or one from a later release, reads as empty. */
export const memorySchema = z
  .object({ version: z.literal(VERSION), told: toldSchema })
  .catch(() => ({ version: VERSION, told: [] }));

export const readMemory = (stored) => memorySchema.parse(stored);

const expiryOf = ([key, day]) => day + (Number(KEPT_DAYS[partsOfKey(key).kind]) || KEPT_DAYS.other);

/** Entries from the future, left by a wrong clock, would otherwise never expire. */
function currentAt(told, now) {
  const today = dayNumber(now);
  return told.filter((entry) => entry[1] <= today + 1 && expiryOf(entry) >= today);
}

/** The memory after hearing `segments`. When it is full, what would expire soonest goes first. */
export function remember(memory, segments, now) {
  const heard = segments.flatMap(({ told }) => toldSchema.safeParse(told).data ?? []);
  const all = currentAt([...readMemory(memory).told, ...heard], now);
  const latest = new Map(sortedBy(all, ([, day]) => day));
  return { version: VERSION, told: sortedBy([...latest], expiryOf).slice(-MOST_ENTRIES) };
}

/** The part of a memory that a briefing on `items` needs: it names no other portfolio's symbols. */
export function memoryFor(memory, items, now) {
  const symbols = new Set(['', ...items.map(({ symbol }) => symbol)]);
  const told = currentAt(readMemory(memory).told, now);
  return { version: VERSION, told: told.filter(([key]) => symbols.has(partsOfKey(key).symbol)) };
}

/** Questions that a show asks of the memory. */
export function recall(memory, now) {
  const days = new Map(currentAt(readMemory(memory).told, now));
  return {
    /** Infinity for what was never heard. */
    daysSince: (key) => dayNumber(now) - (days.get(key) ?? -Infinity),
    /** The date of the session whose price was last heard. */
    lastSession(symbol) {
      const day = days.get(memoryKey(symbol, 'price'));
      return day ? dateOf(day * DAY_MS) : undefined;
    },
    events: () =>
      [...days.keys()]
        .map(partsOfKey)
        .flatMap(({ kind, detail }) => (kind === 'story' ? detail : [])),
  };
}
