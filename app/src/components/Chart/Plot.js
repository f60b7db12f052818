import { memo, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../theme';
import { marksOf, pathOf, scalesOf } from './geometry';

export const PLOT = { height: 124, inset: 6 };
export const INDEX_COLOR = colors.outline;

const ROUND = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };

/** A purchase points up and a sale down, so that colour is not all that tells them apart. */
export function TradeMark({ kind, x, y }) {
  const up = kind === 'buy' ? 1 : -1;
  return (
    <Path
      testID={`mark-${kind}`}
      d={`M${x} ${y - 6 * up}l6 ${10.5 * up}h-12z`}
      fill={kind === 'buy' ? colors.gain : colors.loss}
      stroke={colors.page}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}

const Lines = memo(function Lines({ lines, trades, atTradePrice, width }) {
  const id = useId().replace(/\W/g, '');
  const [own, index] = lines;
  const scales = scalesOf(lines, { ...PLOT, width });
  const { x, y } = scales;
  const path = pathOf(own, scales);
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.brandSoft} stopOpacity={0.45} />
          <Stop offset="1" stopColor={colors.brandSoft} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {!index && <Path d={`${path}V${PLOT.height}H${x(0)}z`} fill={`url(#${id})`} />}
      <Path
        d={`M${x(0)} ${y(own[0])}H${x(own.length - 1)}`}
        stroke={colors.brandSoft}
        strokeDasharray="1 4"
        {...ROUND}
      />
      {index && (
        <Path d={pathOf(index, scales)} stroke={INDEX_COLOR} strokeWidth={1.25} {...ROUND} />
      )}
      <Path d={path} stroke={colors.brandMid} strokeWidth={2} {...ROUND} />
      {marksOf(trades, x).map(({ id: key, kind, index: at, chartPrice }) => (
        <TradeMark key={key} kind={kind} x={x(at)} y={y((atTradePrice && chartPrice) || own[at])} />
      ))}
    </>
  );
});

function Cursor({ lines, width, at }) {
  const { x, y } = scalesOf(lines, { ...PLOT, width });
  return (
    <>
      <Line x1={x(at)} x2={x(at)} y1={0} y2={PLOT.height} stroke={colors.outline} />
      <Circle
        cx={x(at)}
        cy={y(lines[0][at])}
        r={5}
        fill={colors.brand}
        stroke={colors.page}
        strokeWidth={2}
      />
    </>
  );
}

/** `lines` holds the values to draw, and then any index's. `trades` are grouped by point. */
export function Plot({ cursor, ...drawn }) {
  return (
    <Svg width={drawn.width} height={PLOT.height}>
      <Lines {...drawn} />
      {cursor !== null && <Cursor {...drawn} at={cursor} />}
    </Svg>
  );
}
