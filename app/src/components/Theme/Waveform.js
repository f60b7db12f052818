import Svg, { Path } from 'react-native-svg';

const STEP = 6;

/**
 * `heights` run from 0 to 100, and a null one is left out. Each of `marks` (`{from, to, color}`)
 * colours the bars between two shares of the width.
 */
export function Waveform({ heights, height, color, marks = [] }) {
  function barsPath({ from, to }) {
    const bars = heights.map((bar, i) => {
      const share = (i + 0.5) / heights.length;
      if (bar === null || share < from || share > to) return '';
      const reach = (bar / 100) * (height / 2 - 2);
      return `M${(i + 0.5) * STEP} ${height / 2 - reach}v${2 * reach}`;
    });
    return bars.join('');
  }

  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${heights.length * STEP} ${height}`}
      preserveAspectRatio="none"
    >
      {[{ from: 0, to: 1, color }, ...marks].map((mark, i) => (
        <Path
          key={i}
          d={barsPath(mark)}
          stroke={mark.color}
          strokeWidth={0.55 * STEP}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
