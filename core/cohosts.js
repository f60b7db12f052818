import { z } from 'zod';

/**
 * The cohosts. `persona` is what a writer model is told; their actual turns of phrase are in
 * briefing/phrasebook. `preview` is what the picker plays. `pace` is how long the voice takes over
 * a sentence, against the average voice at the same speed.
 */
export const COHOSTS = [
  {
    id: 'nora',
    name: 'Nora',
    tagline: 'The warm anchor who gets to the point',
    persona: 'Warm and direct. Talks to the listener like a friend, in plain words.',
    accent: 'American',
    gender: 'woman',
    voice: { id: 'af_heart', speed: 1 },
    pace: 0.95,
    preview:
      "Hi, I'm Nora. You keep your eyes on the road, and I'll tell you what moved, in plain words.",
  },
  {
    id: 'marcus',
    name: 'Marcus',
    tagline: 'The unhurried veteran who has seen it all',
    persona: 'An unhurried old hand from the trading floor. Folksy, calm and hard to impress.',
    accent: 'American',
    gender: 'man',
    voice: { id: 'am_michael', speed: 1.05 },
    pace: 1.12,
    preview:
      "Marcus here. I've been reading the tape a long time, folks. Pour a coffee, and we'll take it as it comes.",
  },
  {
    id: 'bella',
    name: 'Bella',
    tagline: 'Morning-show energy, no jargon',
    persona: 'A bubbly morning-show host. Quick, curious and happy to ask the obvious question.',
    accent: 'American',
    gender: 'woman',
    voice: { id: 'af_bella', speed: 1.05 },
    pace: 1.05,
    preview:
      "Hey, it's Bella! Okay, so, I ask the questions you were going to ask, and jargon is totally banned.",
  },
  {
    id: 'theo',
    name: 'Theo',
    tagline: 'Calls the market like a ball game',
    persona: 'A sports commentator. Sees scoreboards, lineups and box scores everywhere.',
    accent: 'American',
    gender: 'man',
    voice: { id: 'am_puck', speed: 1 },
    pace: 0.89,
    preview:
      "Theo here, live from the booth! Your portfolio is the home team, and I've got the play by play.",
  },
  {
    id: 'priya',
    name: 'Priya',
    tagline: 'The analyst who checks every figure',
    persona: 'A precise analyst. Loves data, context and a clean definition.',
    accent: 'American',
    gender: 'woman',
    voice: { id: 'af_sarah', speed: 1 },
    pace: 0.95,
    preview:
      "I'm Priya. I like my figures checked, my terms defined, and every move put in context.",
  },
  {
    id: 'emma',
    name: 'Emma',
    tagline: 'Dry wit and British understatement',
    persona: 'Dry and understated. Raises an eyebrow where others would shout.',
    accent: 'British',
    gender: 'woman',
    voice: { id: 'bf_emma', speed: 1 },
    pace: 0.95,
    preview:
      "Hello, I'm Emma. The markets do like a fuss. I'll tell you what happened, and try not to encourage them.",
  },
  {
    id: 'felix',
    name: 'Felix',
    tagline: 'Finds the drama in every ticker',
    persona: 'A theatrical storyteller. Every holding is a character, and every day a play.',
    accent: 'British',
    gender: 'man',
    voice: { id: 'bm_fable', speed: 1 },
    pace: 0.92,
    preview:
      'Felix, at your service. Every portfolio is a cast of characters, dear listener, and I do love a plot.',
  },
  {
    id: 'george',
    name: 'George',
    tagline: 'Calm as the shipping forecast',
    persona: 'A courteous old-school newsreader, with a fondness for ships and the sea.',
    accent: 'British',
    gender: 'man',
    voice: { id: 'bm_george', speed: 1.05 },
    pace: 1.15,
    preview:
      'Good day, this is George. Fair weather or foul, I shall read you the figures, calmly and in good order.',
  },
];

export const DEFAULT_COHOST_IDS = ['nora', 'marcus'];

export const cohostById = (id) => COHOSTS.find((cohost) => cohost.id === id);

const cohostIds = COHOSTS.map(({ id }) => id);
const cohostIdSchema = z.enum(cohostIds, {
  error: ({ input }) => `unknown cohost "${input}"; choose from ${cohostIds.join(', ')}`,
});

export const cohostIdsSchema = z
  .array(cohostIdSchema)
  .length(2, 'choose two cohosts')
  .refine(([lead, second]) => lead !== second, 'choose two different cohosts');
