import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

const [STEP, HEIGHT] = [6, 26];

const barsPath = (heights) =>
  heights
    .map((height, i) => {
      const reach = (height / 100) * (HEIGHT / 2 - 2);
      return `M${(i + 0.5) * STEP} ${HEIGHT / 2 - reach}v${2 * reach}`;
    })
    .join('');

/** `heights` run from 0 to 100. The first `played` share of the bars is darker. */
export const Waveform = memo(function Waveform({ heights, played = 0 }) {
  const bar = { strokeWidth: STEP / 2, strokeLinecap: 'round' };
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${heights.length * STEP} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.waveform}
    >
      <Path {...bar} d={barsPath(heights)} stroke={colors.brandSoft} />
      <Path
        {...bar}
        d={barsPath(heights.slice(0, Math.ceil(played * heights.length)))}
        stroke={colors.brand}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ waveform: { width: '100%', height: HEIGHT } });
