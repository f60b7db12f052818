import { recordingName, remixOf, THEMES } from '#core/built-in-themes.js';
import { builtInTheme } from '#core/themes.js';
import { THEME_RECORDINGS } from '../../../assets/themes';
import { keepSamples } from '../cohosts/samples';
import { clipSource } from '../platform/clipFiles';
import { keepSounds, keptSound } from '../platform/keepSounds';

const nameOf = (music, theme, part, reading = 'bright') =>
  recordingName(theme.id, { reading, part, ...remixOf(music, theme) });

/** What a player needs to play one part of `{music, clips}`: the very audio that the mixer uses. */
export function soundOf({ music, clips }, part, reading) {
  if (clips) return clipSource(clips[part]);
  return keptSound(
    THEME_RECORDINGS[nameOf(music, builtInTheme(music.themeTrackId), part, reading)],
  );
}

/** Readies all that the theme screen can play, the likeliest first. */
export function keepThemeSounds(music, cohosts) {
  const all = Object.keys(THEME_RECORDINGS);
  const intros = THEMES.map((theme) => nameOf(music, theme, 'intro'));
  const chosen = all.filter((name) => name.startsWith(music.themeTrackId));
  keepSamples(cohosts);
  keepSounds([...intros, ...chosen, ...all].map((name) => THEME_RECORDINGS[name]));
}
