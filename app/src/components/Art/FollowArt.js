import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { Canvas } from './Canvas';

const { brand, brandMid, brandSoft, page, selected, gainFill, warningFill, loss } = colors;
const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export function FollowArt(props) {
  return (
    <Canvas {...props}>
      <Rect x={88} y={20} width={104} height={186} rx={18} fill={brand} />
      <Rect x={94} y={26} width={92} height={174} rx={13} fill={page} />
      <Rect x={126} y={31} width={28} height={5} rx={2.5} fill={brand} />
      <Path d="M102 96l16-14 13 8 17-22 12 7 18-22v53h-76Z" fill={selected} />
      <Path d="M102 96l16-14 13 8 17-22 12 7 18-22" stroke={brandMid} strokeWidth={3.5} {...line} />
      {[gainFill, loss, gainFill].map((move, row) => (
        <G key={row} transform={`translate(102 ${118 + row * 26})`}>
          <Circle cx={8} cy={8} r={8} fill={row === 1 ? brandSoft : brandMid} />
          <Rect x={21} y={2} width={28} height={5} rx={2.5} fill={brand} />
          <Rect x={21} y={10} width={17} height={4} rx={2} fill={brandSoft} />
          <Rect x={58} y={4} width={18} height={8} rx={4} fill={move} />
        </G>
      ))}
      <Circle cx={52} cy={72} r={24} fill={warningFill} />
      <Path
        d="M60 63c-3-5-16-5-16 2 0 9 17 4 17 13 0 7-14 8-18 1M52 55v34"
        stroke={brand}
        strokeWidth={3.5}
        {...line}
      />
      <Circle cx={228} cy={78} r={20} stroke={brandSoft} strokeWidth={12} fill={page} />
      <Path d="M228 58a20 20 0 1 1-19 26" stroke={brand} strokeWidth={12} fill="none" />
      <Rect x={26} y={128} width={50} height={46} rx={12} fill={page} />
      <Path d="M39 163v-9m12 9v-16m12 16v-24" stroke={brandMid} strokeWidth={7} {...line} />
      <Circle cx={224} cy={154} r={21} fill={brandMid} />
      <Path d="M214 149h20l-5-5m5 15h-20l5 5" stroke={page} strokeWidth={3} {...line} />
    </Canvas>
  );
}
