import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { Canvas } from './Canvas';

const { brand, brandMid, brandSoft, page, selected, warningFill } = colors;
const line = { fill: 'none', strokeLinecap: 'round' };
const SKYLINE = [36, 46, 60, 78, 96];

export function DriveArt(props) {
  return (
    <Canvas {...props}>
      <Circle cx={66} cy={62} r={18} fill={warningFill} />
      {SKYLINE.map((height, index) => (
        <Rect
          key={index}
          x={60 + index * 35}
          y={150 - height}
          width={27}
          height={height + 20}
          rx={5}
          fill={page}
        />
      ))}
      <Path
        d="M44 164v-16c0-9 6-14 16-15l20-27c4-5 9-7 15-7h56c7 0 12 3 16 7l24 26 28 5c11 2 17 9 17 18v9c0 5-3 8-8 8H52c-5 0-8-3-8-8Z"
        fill={brandMid}
      />
      <Path d="M74 132l15-21c2-2 4-3 7-3h22v24Zm52 0v-24h24c4 0 7 1 10 4l18 20Z" fill={selected} />
      <Circle cx={143} cy={120} r={7} fill={brand} />
      <Path d="M132 132c2-8 20-8 22 0Z" fill={brand} />
      <Rect x={221} y={145} width={13} height={8} rx={4} fill={warningFill} />
      <Path d="M130 143h12" stroke={brandSoft} strokeWidth={3} {...line} />
      {[84, 194].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={171} r={18} fill={brand} />
          <Circle cx={x} cy={171} r={7} fill={selected} />
        </G>
      ))}
      <Path
        d="M120 86c6-6 16-6 22 0m-32-11c12-11 30-11 42 0m-52-11c18-17 44-17 62 0"
        stroke={brand}
        strokeWidth={4.5}
        {...line}
      />
      <Path d="M22 191h236" stroke={brand} strokeWidth={4} {...line} />
      <Path d="M14 144h18m-10 12h12" stroke={brandSoft} strokeWidth={4} {...line} />
    </Canvas>
  );
}
