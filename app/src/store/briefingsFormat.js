import { z } from 'zod';
import { ownCohostSchema } from '#core/cohosts.js';
import { typeSchema } from '#core/instruments.js';

/** What a briefing may say of the listener's gains, from the least to the most. */
export const GAINS_LEVELS = ['off', 'percentages', 'amounts'];

const sharedItemSchema = z.object({
  type: typeSchema,
  symbol: z.string(),
  displayName: z.string().nullish(),
});

/** Transcripts are files beside the audio, since AsyncStorage on Android holds only 6 MB. */
const briefingSchema = z.object({
  id: z.string(),
  portfolioId: z.string().nullable().describe("Null for a shared portfolio's briefing"),
  shared: z
    .object({ code: z.string(), name: z.string(), items: z.array(sharedItemSchema) })
    .nullable(),
  title: z.string().describe("The portfolio's name when the briefing was made"),
  cohostIds: z.array(z.string()),
  ownCohosts: z.array(ownCohostSchema).describe('Copies, which outlive an edit or a delete'),
  length: z.string(),
  speaksGains: z.enum(GAINS_LEVELS),
  status: z.enum(['generating', 'ready', 'failed']),
  error: z.string().nullable(),
  createdAt: z.string(),
  quotesAsOf: z.string().nullable(),
  serverId: z.string().nullable().describe("Set while the server's copy is needed"),
  kept: z.boolean().describe('The MP3 is on this device'),
  bytes: z.number().describe("The MP3's size"),
  durationMs: z.number().nullable(),
  positionMs: z.number(),
});

const VERSION_1_BYTES_PER_MS = 12;

// Version 1 did not note whether a briefing speaks gains, so each is taken to speak amounts.
const fromVersion1 = (briefing) => ({
  ...briefing,
  ownCohosts: [],
  speaksGains: briefing.shared ? 'off' : 'amounts',
  bytes: (briefing.durationMs ?? 0) * VERSION_1_BYTES_PER_MS,
});

export const format = {
  version: 2,
  schema: z.object({
    list: z.array(briefingSchema).describe('Oldest first'),
    lastCuedId: z.string().nullable(),
    pendingDeletes: z.array(z.string()).describe('Server ids, each kept until its delete succeeds'),
  }),
  migrations: { 1: (old) => ({ ...old, list: old.list.map(fromVersion1), pendingDeletes: [] }) },
};
