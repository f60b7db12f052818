import { z } from 'zod';
import { Refusal } from '#core/refusal.js';

export const briefingParams = z.object({ id: z.string().regex(/^[\w-]+$/, 'not a briefing id') });

const line = { speaker: z.string(), text: z.string() };

export const acceptedSchema = z.object({ id: z.string() });

export const scriptSchema = acceptedSchema.extend({ segments: z.array(z.object(line)) });

export const statusSchema = z.object({
  version: z.number(),
  status: z.enum(['generating', 'ready', 'failed']),
  error: z.string().nullable(),
  progress: z.number(),
  scriptDone: z.boolean(),
  durationMs: z.number().nullable(),
  segments: z.array(
    z.object({
      ...line,
      spoken: z.string(),
      author: z.enum(['code', 'arranged', 'model']),
      chapter: z.looseObject({ index: z.number(), kind: z.string() }),
      personal: z.boolean(),
      startMs: z.number().nullable(),
      endMs: z.number().nullable(),
    }),
  ),
  streamUrl: z.string().nullable(),
  audioUrl: z.string().nullable(),
});

export function found(thing) {
  if (thing) return thing;
  const reason =
    'No such briefing or audio: it is not made yet, was deleted, or is over an hour old.';
  throw new Refusal('unknown_briefing', reason, { status: 404 });
}

export function unlessFailed(briefing) {
  if (found(briefing).phase !== 'failed') return briefing;
  throw new Refusal('briefing_failed', briefing.error, { status: 502 });
}
