import { z } from 'zod';
import { PROBLEMS } from './problems.js';

/** A blob, share or briefing on the server, the token that deletes it, and when it expires. */
const serverItem = z.object({
  path: z.string(),
  token: z.string().optional(),
  until: z.number().optional(),
});

const schema = z.object({
  enabled: z.boolean().default(false),
  lastSyncedAt: z.number().nullable().default(null),
  /** Why the last cycle did not finish: a key of PROBLEMS, and a sentence. */
  problem: z.string().nullable().default(null),
  cause: z.string().nullable().default(null),
  /** Every blob that this device has used, and the share codes that version 1 kept here. */
  serverItems: z.array(serverItem).default([]),
  /** What the listener has deleted and the server still has, and why the last try failed. */
  pendingDeletes: z.array(serverItem).default([]),
  deleteFailure: z.string().nullable().default(null),
});

const fromVersion1 = ({ claims, ...state }) => ({
  ...state,
  serverItems: claims,
  cause: PROBLEMS[state.problem]?.cause,
});

export const SYNC_STATE_FORMAT = { version: 2, schema, migrations: { 1: fromVersion1 } };
export const INITIAL_SYNC_STATE = schema.parse({});
export const NO_PROBLEM = { problem: null, cause: null };
