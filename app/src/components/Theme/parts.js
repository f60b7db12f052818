import { colors } from '../../theme';
import { night } from '../../theme/night';

export const PART_LOOKS = {
  intro: { name: 'Intro', purpose: 'Opens each briefing', color: colors.chart[2] },
  sting: { name: 'Sting', purpose: 'Plays between chapters', color: night.warning },
  outro: { name: 'Outro', purpose: 'Closes each briefing', color: night.gain },
};

/** "1:07.5": tenths show, since a beat is shorter than a second. */
export function timeText(seconds) {
  const tenths = Math.round(10 * seconds);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, '0')}`;
}

/** The style of something that spans from one share of its parent's width to another. */
export const spanning = ({ from, to }) => ({
  left: `${100 * from}%`,
  width: `${100 * (to - from)}%`,
});
