import { DEFAULT_MUSIC, musicFor, NO_THEME, OWN_THEME, themeName } from '#core/themes.js';
import { selectPortfolio, selectPreferences } from '../../store/librarySlice';
import { selectOwnMusic } from '../../store/ownMusicSlice';
import { soundOf } from './sounds';

const { themeTrackId: FALLBACK } = DEFAULT_MUSIC;

const MISSING = `Your own music is not on this device, so ${themeName(FALLBACK)} plays here.`;

/** A request's `music` and `clips`, and a `notice` when the chosen music cannot play here. */
export function musicForBriefing(state, portfolioId) {
  const music = musicFor(selectPreferences(state).music, selectPortfolio(state, portfolioId));
  if (music.themeTrackId !== OWN_THEME) return { music };
  const clips = selectOwnMusic(state)?.clips;
  if (clips) return { music, clips };
  return { music: { ...music, themeTrackId: FALLBACK }, notice: MISSING };
}

/** What Radio Mode loops until a portfolio's briefing is ready: `{sound, volume}`, or null. */
export function waitingMusic(state, portfolioId) {
  const theme = musicForBriefing(state, portfolioId);
  const { themeTrackId, musicVolume: volume } = theme.music;
  if (themeTrackId === NO_THEME || volume === 0) return null;
  // Own music has no bed, and an intro is about twice as loud as one.
  if (theme.clips) return { sound: soundOf(theme, 'intro'), volume: volume / 2 };
  return { sound: soundOf(theme, 'bed'), volume };
}
