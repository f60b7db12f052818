import { z } from 'zod';

const TALK_LINES = 2;
const TALK_CHARACTERS = 100;

/** The model answered, or failed to, in a way that a second try might mend. */
export class ModelFault extends Error {}

const optionIds = (offer) => offer.beats.flatMap(({ options }) => options.map(({ id }) => id));

/**
 * A segment is the id of an offered line or, where `speakers` are given, talk of the model's own.
 * The lengths only steer the model: too much talk is for the guard to drop, and no reason to fail.
 */
export function replySchema(offer, speakers) {
  const id = z.enum(optionIds(offer));
  const talk = z.object({
    speaker: z.enum(speakers),
    text: z.string().meta({ maxLength: TALK_CHARACTERS }),
  });
  const segments = z
    .array(speakers.length > 0 ? z.union([id, talk]) : id)
    .min(1)
    .meta({ minItems: offer.beats.length, maxItems: offer.beats.length + TALK_LINES });
  return z.object({ segments });
}

function parseJson({ text, cutShort }) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ModelFault(
      cutShort ? 'stopped in the middle of its JSON' : 'answered with something other than JSON',
    );
  }
}

// The reason never quotes the reply, since it is shown to the listener.
function faultOf(json, { path }) {
  if (path.length < 2) return 'returned no segments';
  const segment = json.segments[path[1]];
  return typeof segment?.speaker === 'string' && typeof segment.text === 'string'
    ? 'named a speaker who was not chosen'
    : 'returned a line that was not offered';
}

/** The choice that a reply stands for, as `show.perform` takes it. */
export function readReply(reply, schema) {
  const json = parseJson(reply);
  const { data, error } = schema.safeParse(json);
  if (error) throw new ModelFault(faultOf(json, error.issues[0]));
  return {
    lines: data.segments.map((segment) =>
      typeof segment === 'string'
        ? { id: segment }
        : { speaker: segment.speaker, talk: segment.text },
    ),
  };
}
