import { z } from 'zod';

export const THEMES = [
  { id: 'newsroom', name: 'Newsroom', description: 'Brass, timpani and racing strings' },
  { id: 'lofi', name: 'Lo-fi', description: 'Soft electric piano over a lazy beat' },
  { id: 'jazz', name: 'Jazz club', description: 'Saxophone, walking bass and swing' },
  { id: 'acoustic', name: 'Acoustic', description: 'Picked guitars on an open road' },
  { id: 'synth', name: 'Night drive', description: 'Pulsing synthesisers and big drums' },
  { id: 'piano', name: 'Piano', description: 'A quiet waltz for solo piano' },
  { id: 'funk', name: 'Funk', description: 'Slap bass, clavinet and tight horns' },
  { id: 'bossa', name: 'Bossa nova', description: 'Flute and nylon guitar by the sea' },
];

export const NO_THEME = 'none';

export const themeById = (id) => THEMES.find((theme) => theme.id === id);

export const READINGS = ['bright', 'dark'];

/** Which reading of a theme plays, given the portfolio's day: 'up', 'down' or 'flat'. */
export const readingFor = ({ followMarket }, mood) =>
  followMarket && mood === 'down' ? 'dark' : 'bright';

/** The show's clock in seconds, shared by the mixer and by the rundown that must fit a length. */
export const TIMING = Object.freeze({
  /** The intro plays alone for this long before the first word. */
  introAlone: 4,
  /** Silence before the first word when there is no intro. */
  bareStart: 0.25,
  pauses: Object.freeze({ sentence: 0.28, turn: 0.4, chapter: 0.8 }),
  /** Takes the place of the pause between chapters when stings are on. */
  stingPause: 1.6,
  /** From the last word to the end, with and without an outro. */
  outro: 7,
  bareEnd: 0.6,
});

/** Seconds before the first word, between chapters and after the last word. */
export function gapsFor(music) {
  const on = music.themeTrackId !== NO_THEME;
  return {
    start: on ? TIMING.introAlone : TIMING.bareStart,
    ...TIMING.pauses,
    chapter: on && music.stings ? TIMING.stingPause : TIMING.pauses.chapter,
    end: on ? TIMING.outro : TIMING.bareEnd,
  };
}

export const DEFAULT_MUSIC = Object.freeze({
  themeTrackId: THEMES[0].id,
  musicVolume: 0.8,
  introVolume: 1,
  outroVolume: 1,
  bedVolume: 0,
  stings: true,
  followMarket: true,
});

const themeIds = [...THEMES.map(({ id }) => id), NO_THEME];

export const themeIdSchema = z.enum(themeIds, {
  error: ({ input }) => `unknown theme "${input}"; choose from ${themeIds.join(', ')}`,
});

function volume(name) {
  const error = ({ input }) => `${name} must be a number from 0 to 1, not ${JSON.stringify(input)}`;
  return z.number({ error }).min(0, { error }).max(1, { error }).default(DEFAULT_MUSIC[name]);
}

export const musicSchema = z.object({
  themeTrackId: themeIdSchema.default(DEFAULT_MUSIC.themeTrackId),
  musicVolume: volume('musicVolume'),
  introVolume: volume('introVolume'),
  outroVolume: volume('outroVolume'),
  bedVolume: volume('bedVolume'),
  stings: z.boolean().default(DEFAULT_MUSIC.stings),
  followMarket: z.boolean().default(DEFAULT_MUSIC.followMarket),
});

/** The listener's music, with the portfolio's own theme if it has one. */
export const musicFor = (music, portfolio) => ({
  ...music,
  themeTrackId: portfolio?.themeTrackId ?? music.themeTrackId,
});
