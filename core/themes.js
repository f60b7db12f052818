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

const themeById = (id) => THEMES.find((theme) => theme.id === id);

export const themeName = (id) => themeById(id)?.name ?? 'None';

export const READINGS = ['bright', 'dark'];

/** Which reading of a theme plays, given the portfolio's day: 'up', 'down' or 'flat'. */
export const readingFor = ({ followMarket }, mood) =>
  followMarket && mood === 'down' ? 'dark' : 'bright';

/** Silence before a sentence, by what it follows. */
const PAUSE_SECONDS = Object.freeze({ sentence: 0.28, turn: 0.4, chapter: 0.8 });

/** How the intro or a sting ducks: `[seconds from the first word, gain]`. */
export const DUCK = [
  [-0.35, 1],
  [-0.15, 0.45],
  [0, 0.2],
  [3, 0.1],
];

/** The gain of each part's recording. The full bed lands 19 dB or more under speech. */
export function gainsFor(music) {
  const all = music.themeTrackId === NO_THEME ? 0 : music.musicVolume;
  return {
    intro: all * music.introVolume,
    bed: all * music.bedVolume * 0.17,
    sting: music.stings ? all * 0.7 : 0,
    outro: all * music.outroVolume,
  };
}

/**
 * The show's clock, for the mixer and for the rundown: seconds before the first word, between
 * sentences, turns and chapters, and after the last word. A muted part leaves no dead air.
 */
export function gapsFor(music) {
  const { intro, sting, outro } = gainsFor(music);
  return {
    ...PAUSE_SECONDS,
    start: intro ? 4 : 0.25,
    chapter: sting ? 1.6 : PAUSE_SECONDS.chapter,
    end: outro ? 7 : 1.2,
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

const themeIdSchema = z.enum(themeIds, {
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
