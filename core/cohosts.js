import { z } from 'zod';
import { BUILT_IN } from './cohosts/built-in.js';
import { BEATS, MANNERS, SPEED_RANGE, TALK_LEVELS, VOICES } from './cohosts/choices.js';
import { boundedList } from './validate.js';

export { BEATS, MANNERS, SPEED_RANGE, TALK_LEVELS, VOICES };

export const DEFAULT_COHOST_IDS = ['nora', 'marcus'];
export const DEFAULT_TALK = 'balanced';
export const MOST_OWN_COHOSTS = 8;
export const COHOST_NAME_LENGTH = 24;
export const SAY_AS_LENGTH = 60;
const MOST_PORTRAIT_PARTS = 12;

const findById = (list, id) => list.find((each) => each.id === id);

export const beatById = (id) => findById(BEATS, id);

/** A whole cohost: `{id, name, tagline, manner, beat, voice, persona, accent, gender, pace}`. */
function completed(cohost) {
  const { accent, gender, pace } = findById(VOICES, cohost.voice.id);
  const { id = cohost.voice.id, weight = 0 } = cohost.voice.blend ?? {};
  return {
    ...cohost,
    persona: findById(MANNERS, cohost.manner).description,
    accent,
    gender,
    pace: pace + weight * (findById(VOICES, id).pace - pace),
  };
}

export const COHOSTS = BUILT_IN.map(completed);

/** One of the listener's own also has `own: true` and a `portrait`. */
export function cohostById(id, ownCohosts = []) {
  const own = findById(ownCohosts, id);
  return (
    findById(COHOSTS, id) ?? (own && completed({ ...own, own: true, tagline: 'Your own cohost' }))
  );
}

/** Two different cohosts, even if one of `ids` is an own cohost that has since been deleted. */
export function resolveCohosts(ids, ownCohosts) {
  const spares = DEFAULT_COHOST_IDS.filter((id) => !ids.includes(id));
  return ids.map((id) => cohostById(id, ownCohosts) ?? cohostById(spares.shift()));
}

function oneOf(choices, what) {
  const ids = choices.map(({ id }) => id);
  return z.enum(ids, { error: `unknown ${what}; choose from ${ids.join(', ')}` });
}

const idSchema = z
  .string({ error: 'a cohost is named by an id, such as "nora"' })
  .regex(/^[\w-]{1,64}$/, 'a cohost id is up to 64 letters, digits and dashes');

const typedText = (what, most) =>
  z.string().trim().min(1, `enter ${what}`).max(most, `${what} has at most ${most} characters`);

export const talkSchema = oneOf(TALK_LEVELS, 'talk level');

export const sayAsSchema = typedText('a pronunciation', SAY_AS_LENGTH);

export const voiceSchema = z.object({
  id: oneOf(VOICES, 'voice'),
  speed: z.number().min(SPEED_RANGE.min).max(SPEED_RANGE.max),
  blend: z.object({ id: oneOf(VOICES, 'voice'), weight: z.number().min(0).max(1) }).optional(),
});

const partName = z.string().regex(/^[\w#-]{1,24}$/, 'expected the name of a portrait part');

const portraitSchema = z
  .unknown()
  .refine(
    (parts) => Object.keys(parts ?? {}).length <= MOST_PORTRAIT_PARTS,
    `a portrait has at most ${MOST_PORTRAIT_PARTS} parts`,
  )
  .pipe(z.record(partName, partName));

export const ownCohostSchema = z.object({
  id: idSchema.refine((id) => !findById(COHOSTS, id), "that id is a built-in cohost's"),
  name: typedText('a name', COHOST_NAME_LENGTH),
  portrait: portraitSchema.default({}),
  voice: voiceSchema,
  manner: oneOf(MANNERS, 'manner'),
  beat: oneOf(BEATS, 'beat'),
});

export const cohostIdsSchema = boundedList(idSchema, 2, 'choose two cohosts')
  .refine((ids) => ids.length === 2, 'choose two cohosts')
  .refine(([lead, second]) => lead !== second, 'choose two different cohosts');

/** A refinement for an object with `cohostIds`: each is built in, or among its `ownCohosts`. */
export function requireKnownCohosts({ cohostIds, ownCohosts = [] }, context) {
  const known = [...COHOSTS, ...ownCohosts].map(({ id }) => id);
  const at = cohostIds.findIndex((id) => !known.includes(id));
  if (at === -1) return;
  const message = `unknown cohost "${cohostIds[at].slice(0, 64)}"; choose from ${known.join(', ')}`;
  context.addIssue({ code: 'custom', path: ['cohostIds', at], message });
}
