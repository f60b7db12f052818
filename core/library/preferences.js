import { z } from 'zod';
import { LENGTHS } from '../briefing/request.js';
import {
  cohostIdsSchema,
  DEFAULT_COHOST_IDS,
  DEFAULT_TALK,
  resolveCohosts,
  talkSchema,
} from '../cohosts.js';
import { currencySchema } from '../instruments.js';
import { Refusal } from '../refusal.js';
import { DEFAULT_MUSIC, musicSchema } from '../themes.js';
import { writeAll } from './registers.js';

const PREFERENCES = {
  cohostIds: { schema: cohostIdsSchema, standard: DEFAULT_COHOST_IDS },
  length: { schema: z.enum(LENGTHS), standard: 'standard' },
  talk: { schema: talkSchema, standard: DEFAULT_TALK },
  currency: { schema: currencySchema, standard: 'USD' },
  speakGains: { schema: z.enum(['amounts', 'percentages', 'off']).nullable(), standard: null },
};

const MUSIC = Object.fromEntries(
  Object.entries(DEFAULT_MUSIC).map(([field, standard]) => [
    field,
    { schema: musicSchema.shape[field], standard },
  ]),
);

/** What the register under `key` stands for while it is empty. */
export const standardOf = (key) => (PREFERENCES[key] ?? MUSIC[key.split('.')[1]])?.standard ?? null;

const readEach = (settings, storedValue) =>
  Object.fromEntries(
    Object.entries(settings).map(([key, { schema, standard }]) => [
      key,
      schema.safeParse(storedValue(key)).data ?? standard,
    ]),
  );

/**
 * A value that this release does not know, such as a later one's cohost, reads as the default and
 * stays stored. Each music field is a register of its own, over the whole that version 1 stored.
 */
export function readPreferences(preferences, ownCohosts = []) {
  const read = readEach(PREFERENCES, (key) => preferences[key]?.value);
  const music = readEach(
    MUSIC,
    (field) => preferences[`music.${field}`]?.value ?? preferences.music?.value?.[field],
  );
  const cohostIds = resolveCohosts(read.cohostIds, ownCohosts).map(({ id }) => id);
  return { ...read, cohostIds, music };
}

function checked(key, setting, given) {
  if (!setting) throw new Refusal('bad_preference', `There is no setting "${key}".`);
  const { data: value, error } = setting.schema.safeParse(given);
  if (error) throw new Refusal('bad_preference', `${key}: ${error.issues[0].message}`);
  return [key, { value }];
}

/** `patch.music` holds only the fields that change. */
export function setPreferences(library, { music = {}, ...patch }, { now }) {
  const edits = [
    ...Object.entries(patch).map(([key, given]) => checked(key, PREFERENCES[key], given)),
    ...Object.entries(music).map(([field, given]) =>
      checked(`music.${field}`, MUSIC[field], given),
    ),
  ];
  return writeAll(library, 'preferences', edits, now);
}
