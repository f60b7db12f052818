import { DEFAULT_MUSIC, musicFor, NO_THEME, OWN_THEME, themeName } from '#core/themes.js';
import { THEME_CLIPS } from '../../../assets/themes';
import { selectPortfolio, selectPreferences } from '../../store/librarySlice';
import { selectOwnMusic } from '../../store/ownMusicSlice';
import { clipSource } from '../platform/clipFiles';

const { themeTrackId: FALLBACK } = DEFAULT_MUSIC;

export const MISSING_MUSIC = `Your own music is not on this device, so ${themeName(FALLBACK)} plays here.`;

/** A request's `music` and `clips`, and a `notice` when the chosen music cannot play here. */
export function musicForBriefing(state, portfolioId) {
  const music = musicFor(selectPreferences(state).music, selectPortfolio(state, portfolioId));
  if (music.themeTrackId !== OWN_THEME) return { music };
  const clips = selectOwnMusic(state)?.clips;
  if (clips) return { music, clips };
  return { music: { ...music, themeTrackId: FALLBACK }, notice: MISSING_MUSIC };
}

/** What Radio Mode loops until a portfolio's briefing is ready: `{sound, volume}`, or null. */
export function waitingMusic(state, portfolioId) {
  const { music, clips } = musicForBriefing(state, portfolioId);
  if (music.themeTrackId === NO_THEME || music.musicVolume === 0) return null;
  // An intro is mastered about twice as loud as a bed.
  if (clips) return { sound: clipSource(clips.intro), volume: music.musicVolume / 2 };
  return { sound: THEME_CLIPS[music.themeTrackId].bed, volume: music.musicVolume };
}
