import { z } from 'zod';

export const briefingParams = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/, 'not a briefing id'),
});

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
      author: z.string().describe('`code` or `model`'),
      chapter: z.looseObject({ index: z.number(), kind: z.string() }),
      told: z.array(z.unknown()).optional().describe('What hearing it adds to the memory'),
      personal: z.boolean(),
      startMs: z.number().nullable(),
      endMs: z.number().nullable(),
    }),
  ),
  streamUrl: z.string().nullable(),
  audioUrl: z.string().nullable(),
});
