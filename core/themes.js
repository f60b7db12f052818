import { z } from 'zod';
import { themeById, THEMES } from './built-in-themes.js';

export { THEMES };

export const NO_THEME = 'none';

/** The listener's own music. Where its clips are missing, the first built-in theme plays. */
export const OWN_THEME = 'own';

const THEME_IDS = [...THEMES.map(({ id }) => id), OWN_THEME, NO_THEME];

/** The built-in theme that plays for `id` when there are no clips. */
export const builtInTheme = (id) => themeById(id) ?? THEMES[0];

export function themeName(id) {
  if (id === OWN_THEME) return 'My music';
  return id === NO_THEME ? 'None' : builtInTheme(id).name;
}

/** Which reading of a theme plays, given the portfolio's day: 'up', 'down' or 'flat'. */
export const readingFor = ({ followMarket }, mood) =>
  followMarket && mood === 'down' ? 'dark' : 'bright';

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

/** How long the intro plays before the first word. */
export const introSeconds = ({ themeTrackId, introLength }) =>
  introLength === 'full' ? (themeById(themeTrackId)?.introSeconds ?? 8) : 2.5;

/**
 * The show's clock, for the mixer and for the rundown: seconds before the first word, between
 * chapters, and after the last word. A muted part leaves no dead air.
 */
export function gapsFor(music) {
  const { intro, sting, outro } = gainsFor(music);
  return {
    start: intro ? introSeconds(music) : 0.25,
    chapter: sting ? 1.6 : 0.8,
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
  introLength: 'short',
  remixes: {},
});

/** An object is not spelt out, since it may be nested too deeply for that. */
const quoted = (input) => (input instanceof Object ? '{…}' : JSON.stringify(input));

const oneOf = (what, choices) =>
  z.enum(choices, {
    error: ({ input }) => `unknown ${what} ${quoted(input)}; choose from ${choices.join(', ')}`,
  });

const remixSchema = ({ leads }) =>
  z
    .object({ lead: oneOf('lead', leads), drums: z.boolean() })
    .partial()
    .optional();

function volume(name) {
  const error = ({ input }) => `${name} must be a number from 0 to 1, not ${quoted(input)}`;
  return z.number({ error }).min(0, { error }).max(1, { error }).default(DEFAULT_MUSIC[name]);
}

export const musicSchema = z.object({
  themeTrackId: oneOf('theme', THEME_IDS).default(DEFAULT_MUSIC.themeTrackId),
  musicVolume: volume('musicVolume'),
  introVolume: volume('introVolume'),
  outroVolume: volume('outroVolume'),
  bedVolume: volume('bedVolume'),
  stings: z.boolean().default(DEFAULT_MUSIC.stings),
  followMarket: z.boolean().default(DEFAULT_MUSIC.followMarket),
  introLength: oneOf('intro length', ['short', 'full']).default(DEFAULT_MUSIC.introLength),
  remixes: z
    .strictObject(Object.fromEntries(THEMES.map((theme) => [theme.id, remixSchema(theme)])))
    .default(DEFAULT_MUSIC.remixes),
});

/**
 * The listener's music, with the portfolio's own theme if it has one. A later release may have
 * synced a theme that this one lacks, and then the default plays.
 */
export function musicFor(music, portfolio) {
  const id = portfolio?.themeTrackId ?? music.themeTrackId;
  return { ...music, themeTrackId: THEME_IDS.includes(id) ? id : DEFAULT_MUSIC.themeTrackId };
}
