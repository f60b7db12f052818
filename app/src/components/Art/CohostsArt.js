import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { Canvas } from './Canvas';

const { brand, brandMid, brandSoft, page, warningFill } = colors;
const line = { fill: 'none', strokeLinecap: 'round' };

/** Faces right, with the microphone in front. */
function Host({ skin, top, longHair, transform }) {
  return (
    <G transform={transform}>
      {longHair && <Path d="M54 96c0-34 54-34 54 0l3 40H50Z" fill={brand} />}
      <Path d="M38 184c0-34 16-48 43-48s43 14 43 48Z" fill={top} />
      <Path d="M73 118h16v19c-3 8-13 8-16 0Z" fill={skin} />
      <Rect x={60} y={76} width={43} height={50} rx={21} fill={skin} />
      <Path d="M58 100c-4-38 50-38 47-6-12 0-22-4-28-9-3 8-9 13-19 15Z" fill={brand} />
      <Path d="M56 100c-3-44 54-44 52 0" stroke={warningFill} strokeWidth={4} {...line} />
      <Rect x={51} y={93} width={12} height={21} rx={6} fill={warningFill} />
      <Circle cx={79} cy={102} r={2.2} fill={brand} />
      <Circle cx={94} cy={102} r={2.2} fill={brand} />
      <Path d="M80 112c2 7 11 7 13 0Z" fill={page} />
      <Rect x={110} y={126} width={16} height={28} rx={8} fill={brand} />
      <Path d="M105 145c0 20 26 20 26 0m-13 15v22" stroke={brand} strokeWidth={3} {...line} />
    </G>
  );
}

export function CohostsArt(props) {
  return (
    <Canvas {...props}>
      <Host longHair skin="#F2C7A5" top={brandSoft} transform="translate(-4 0)" />
      <Host skin="#B9805A" top={brandMid} transform="translate(284 0) scale(-1 1)" />
      <Path
        d="M116 22h48a16 16 0 0 1 16 16v10a16 16 0 0 1-16 16h-36l-16 12 2-12a16 16 0 0 1-14-16V38a16 16 0 0 1 16-16Z"
        fill={page}
      />
      <Path
        d="M116 40v6m10-12v18m10-14v10m9-17v24m10-19v14m10-10v6"
        stroke={brandMid}
        strokeWidth={4.5}
        {...line}
      />
      <Rect x={18} y={182} width={244} height={12} rx={6} fill={brand} />
    </Canvas>
  );
}
