import { z } from 'zod';
import { HOST_LABELS } from '#core/briefing/dialogue/segments.js';

const MOST_SEGMENTS = 12;
const MOST_CHARACTERS = 240;

/** A server with no reasoning parser leaves a model's thinking in its answer, even unfinished. */
const THINKING = /^[^]*<\/think>|^\s*<think>[^]*/;

/** The model answered, or failed to, in a way that a second try might mend. */
export class ModelFault extends Error {}

// The lengths only steer the model: too much talk is dropped, and is no reason to fail.
const segmentSchema = z.object({
  speaker: z.enum(HOST_LABELS),
  text: z.string().meta({ maxLength: MOST_CHARACTERS }),
});
const replySchema = z.object({
  segments: z.array(segmentSchema).min(1).meta({ maxItems: MOST_SEGMENTS }),
});

export const REPLY_JSON_SCHEMA = z.toJSONSchema(replySchema);

function parseJson({ text, cutShort }) {
  const answer = text.replace(THINKING, '').trim();
  try {
    return JSON.parse(answer);
  } catch {
    if (!cutShort) throw new ModelFault('answered with something other than JSON');
    throw new ModelFault(
      answer ? 'stopped in the middle of its JSON' : 'spent its whole reply on thinking',
    );
  }
}

/** A reply's `{speaker, text}` segments. A fault never quotes it, since the listener is shown that. */
export function readReply(reply) {
  const { data, error } = replySchema.safeParse(parseJson(reply));
  if (error) {
    const stranger = error.issues[0].path.at(-1) === 'speaker';
    throw new ModelFault(stranger ? 'named a speaker who was not chosen' : 'returned no segments');
  }
  return data.segments.slice(0, MOST_SEGMENTS).filter(({ text }) => text.length <= MOST_CHARACTERS);
}
