import { shallowEqual, useSelector } from 'react-redux';
import { DEFAULT_MUSIC } from '#core/themes.js';
import { musicForBriefing } from '../services/music/briefingMusic';
import { selectChosenCohosts } from '../store/librarySlice';

const isSameTheme = (a, b) =>
  a.clips === b.clips && a.notice === b.notice && shallowEqual(a.music, b.music);

/** What a portfolio's next briefing would sound like: its `{music, clips, notice}` and cohosts. */
export function useThemeMusic(portfolioId) {
  const theme = useSelector((state) => musicForBriefing(state, portfolioId), isSameTheme);
  const cohosts = useSelector(selectChosenCohosts);
  // A preview that was asked for is heard even while all music is off.
  return { theme, cohosts, previewVolume: theme.music.musicVolume || DEFAULT_MUSIC.musicVolume };
}
