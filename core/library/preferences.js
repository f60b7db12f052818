import { z } from 'zod';
import { LENGTHS } from '../briefing/request.js';
import { cohostIdsSchema, DEFAULT_COHOST_IDS } from '../cohosts.js';
import { currencySchema } from '../instruments.js';
import { Refusal } from '../refusal.js';
import { DEFAULT_MUSIC, musicSchema } from '../themes.js';
import { nextStamp } from './records.js';

const PREFERENCES = {
  cohostIds: { schema: cohostIdsSchema, standard: DEFAULT_COHOST_IDS },
  music: { schema: musicSchema, standard: DEFAULT_MUSIC },
  length: { schema: z.enum(LENGTHS), standard: 'standard' },
  currency: { schema: currencySchema, standard: 'USD' },
  speakGains: { schema: z.enum(['amounts', 'percentages', 'off']).nullable(), standard: null },
};

/** A value that this release does not know, such as a later one's cohost, reads as the default. */
export const readPreferences = (preferences) =>
  Object.fromEntries(
    Object.entries(PREFERENCES).map(([key, { schema, standard }]) => [
      key,
      schema.safeParse(preferences[key]?.value).data ?? standard,
    ]),
  );

/** `patch.music` may hold only the fields that change. */
export function setPreferences(library, patch, { now }) {
  const { music } = readPreferences(library.preferences);
  const preferences = { ...library.preferences };
  for (const [key, given] of Object.entries(patch)) {
    if (!PREFERENCES[key]) throw new Refusal('bad_preference', `There is no setting "${key}".`);
    const whole = key === 'music' ? { ...music, ...given } : given;
    const { data: value, error } = PREFERENCES[key].schema.safeParse(whole);
    if (error) throw new Refusal('bad_preference', `${key}: ${error.issues[0].message}`);
    preferences[key] = { value, updatedAt: nextStamp(preferences[key], now) };
  }
  return { ...library, preferences };
}
