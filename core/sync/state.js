import { z } from 'zod';

/** Something of this device's on the server, and the token that deletes it. */
const serverItem = z.object({ path: z.string(), token: z.string(), until: z.number().optional() });

const schema = z.object({
  enabled: z.boolean().default(false),
  lastSyncedAt: z.number().nullable().default(null),
  /** Why the last cycle did not finish: a key of PROBLEMS. */
  problem: z.string().nullable().default(null),
  /** Share codes, and blobs from before this device was linked to another. */
  claims: z.array(serverItem).default([]),
  /** What "Delete all data" has yet to withdraw. */
  pendingDeletes: z.array(serverItem).default([]),
});

export const SYNC_STATE_FORMAT = { version: 1, schema };
export const INITIAL_SYNC_STATE = schema.parse({});
