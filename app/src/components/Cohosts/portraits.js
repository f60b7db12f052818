import {
  brows,
  cheeks,
  dot,
  eyes,
  GOLD,
  grin,
  head,
  INK,
  line,
  neck,
  ring,
  shape,
  shoulders,
  smile,
  WHITE,
} from './portraitParts';

const curls = (color, radius, centres) =>
  centres.split(' ').map((centre) => dot(...centre.split(',').map(Number), radius, color));

const nora = [
  dot(50, 40, 24, '#2B1533'),
  ...curls('#2B1533', 9.5, '29,55 24,44 26,32 35,23 50,19.5 65,23 74,32 76,44 71,55'),
  shoulders('#6C4BC4'),
  shape('M39 74.5H61L50 100Z', WHITE),
  neck('#9C5F3C'),
  line('M37 77L35 85L47 100M63 77L65 85L53 100', '#4B2E8F', 2),
  ...head('#B9784F', '#9C5F3C'),
  ...curls('#2B1533', 6.5, '33,32 39,26 48,24 57,24 65,29'),
  line(ring(30.5, 55, 4) + ring(69.5, 55, 4), GOLD),
  ...cheeks('#E0564F'),
  ...eyes(),
  brows('#2B1533'),
  ...grin('#8A2B3D'),
];

const marcus = [
  shoulders('#F4F0FA'),
  neck('#553322'),
  line('M31 79L34 100M69 79L66 100', '#4B2E8F', 5),
  shape('M47.5 81H52.5L55 100H45Z', GOLD),
  shape('M42 71L50 80L44 86L38 75ZM58 71L50 80L56 86L62 75Z', '#CFC4E8'),
  ...head('#74472F', '#553322'),
  shape('M32 35Q35 39 34.5 47H32ZM68 35Q65 39 65.5 47H68Z', '#C9C5D2'),
  shape(
    'M32 46C33 66 41 73 50 73S67 66 68 46C66 53 63 55 59 55Q50 51.5 41 55C37 55 34 53 32 46Z',
    '#C9C5D2',
  ),
  ...grin('#553322').map((part) => ({ ...part, transform: 'translate(0 1.5)' })),
  line('M41 27Q45 24.3 50 24.5', '#93624A', 2),
  ...eyes(),
  brows('#C9C5D2', 2.3),
];

const bella = [
  shape('M53 19C58 5 80 8 81 28C82 42 77 48 83 58C70 59 67 47 67 34Z', '#E2A03F'),
  dot(57, 18, 5, '#E2568B'),
  shoulders('#E2568B'),
  line('M20 89H80M16 96H84', '#FBD3E2', 2.5),
  neck('#E8B193'),
  ...head('#F9CFB3', '#E8B193'),
  shape(
    'M30.5 45C27 26 37 17.5 50 17.5S73 26 69.5 45C67 39 62 34 59 28C53 35 41 38 34 38Z',
    '#F3BB57',
  ),
  dot(31, 53, 2.3, WHITE),
  dot(69, 53, 2.3, WHITE),
  ...cheeks('#F0677D'),
  ...eyes(),
  line('M40.7 44.2L38.7 43M59.3 44.2L61.3 43', INK, 1.1),
  brows('#B87A2A', 1.4),
  ...grin('#C73A64'),
];

const theo = [
  shoulders(WHITE),
  shape('M29 78L41 74H59L71 78L69 100H31Z', '#1F7F86'),
  neck('#C28A5E'),
  line('M40.5 74.5Q50 87 59.5 74.5M50 82V100', GOLD, 2.6),
  ...head('#DDA779', '#C28A5E'),
  shape('M31 33H36L34.5 46H31.5ZM69 33H64L65.5 46H68.5Z', '#35201C'),
  shape('M30.5 35C30 21 39 15 50 15S70 21 69.5 35Z', '#1F7F86'),
  shape('M27 37C34 28 66 28 73 37C62 34.5 38 34.5 27 37Z', '#12545B'),
  dot(50, 23, 3.4, GOLD),
  line('M29 43V50M71 43V50', INK, 7),
  line('M71 52Q70 62 62 62.5', INK, 1.8),
  dot(61.5, 62.5, 2.7, INK),
  ...eyes(),
  brows('#35201C', 2.3),
  ...grin('#7B2F2B'),
];

const priya = [
  shape('M27 42C27 24 37 16.5 50 16.5S73 24 73 42C73 56 78 68 76 82H24C22 68 27 56 27 42Z', INK),
  shoulders('#F09A3E'),
  neck('#A96E45'),
  line('M40.5 75Q50 87 59.5 75', '#C9731C', 2),
  ...head('#C4885A', '#A96E45'),
  shape('M30 48C27 28 37 18 50 18S73 28 70 48C67 37 57 34 50 25.5C43 34 33 37 30 48Z', INK),
  shape('M28 50C32 60 39 65 37 78C36 85 32 90 28 92C30 80 22 72 28 50Z', INK),
  ...eyes(),
  line('M39 37.8Q42 36.3 45.5 37.4M54.5 37.4Q58 36.3 61 37.8', INK, 1.4),
  line(`${ring(42, 45.5, 5.8)}${ring(58, 45.5, 5.8)}M47.8 45Q50 43.5 52.2 45`, '#F4F0FA', 1.4),
  dot(68.7, 52.5, 1.6, GOLD),
  smile('#7C2338'),
];

const emma = [
  shape('M26 44C26 25 36 16.5 50 16.5S74 25 74 44V60Q74 67 66 67H34Q26 67 26 60Z', '#9A3A22'),
  shoulders('#5B3CAB'),
  neck('#E9BCA4'),
  shape('M41 70Q50 73.5 59 70L60.5 79Q50 83 39.5 79Z', '#4B2E8F'),
  line('M38 83Q50 94 62 83', WHITE, 1.8),
  ...head('#FBDAC6', '#E9BCA4'),
  shape(
    'M27 60V42C27 25 37 17.5 50 17.5S73 25 73 42V60Q71 66 64 66Q67 52 64.5 34.5H35.5Q33 52 36 66Q29 66 27 60Z',
    '#B5482B',
  ),
  ...cheeks('#F08A7D'),
  ...eyes(),
  line('M38.8 41H46M54 39.3Q58 36 61.5 38.8', '#9A3A22', 1.5),
  line('M45.5 58.7Q51.5 60.3 55.5 56.8', '#B8324B', 2),
];

const felix = [
  shape(
    'M29 56C22 52 27 45 25 39C23 28 32 22 40 22H62C72 22 77 30 75 39C73 45 78 52 71 56Z',
    '#3B2418',
  ),
  shoulders('#7A2A5C'),
  neck('#CF9F7A'),
  shape('M54 78L64 76L68 100H57Z', '#E8912D'),
  shape('M39 70Q50 77 61 70L65 78Q50 89 35 78Z', GOLD),
  ...head('#E9BD98', '#CF9F7A'),
  shape(
    'M31 43C27 33 30 26 35 24C35 14 48 9 58 13Q64 15 69 12C71 16 70 20 68 23C72 28 72 35 69 43C66 38 66 33 64 30C56 35 45 33 39 29C34 32 34 38 31 43Z',
    '#4D2F1F',
  ),
  ...eyes(),
  line('M38.5 40Q42 36 46 38.5M54 38.5Q58 36 61.5 40', '#3B2418', 1.9),
  line('M46.5 59.8Q50 62 53.5 59.8', '#9B4A42', 1.6),
  shape(
    'M50 54.3C45 52.5 43 58 38.5 53.5C38.5 59.5 46 59.5 50 56.8C54 59.5 61.5 59.5 61.5 53.5C57 58 55 52.5 50 54.3Z',
    '#3B2418',
  ),
  shape('M47 64H53L50 70.5Z', '#3B2418'),
];

const george = [
  shoulders('#33489A'),
  shape('M39 74H61L50 100Z', WHITE),
  neck('#DFA692'),
  shape('M50 80L41 76V85L50 81L59 85V76Z', '#C9353F'),
  dot(50, 80.5, 2.2, '#9D222D'),

  ...head('#F3C4B0', '#DFA692'),
  shape(
    'M31 46C26 33 31 24 37 23C42 16 62 16 67 25C73 30 72 39 69 46C66 41 66 34 63 29.5C55 31 45 30 40 27C35 31 34.5 40 31 46Z',
    WHITE,
  ),
  line('M44 34Q50 33 56 34M41.5 54.5Q40.5 57 41.5 59M58.5 54.5Q59.5 57 58.5 59', '#DFA692', 1.1),
  ...cheeks('#E9776B'),
  ...eyes(),
  brows(WHITE, 2.6),
  line(
    'M36.5 42H47.5V47Q47.5 49.5 45 49.5H39Q36.5 49.5 36.5 47ZM52.5 42H63.5V47Q63.5 49.5 61 49.5H55Q52.5 49.5 52.5 47ZM47.5 44H52.5',
    '#1F2F63',
    1.3,
  ),
  smile('#A2524B'),
];

/** Each cohost's ground colour, and their shapes from back to front. */
export const PORTRAITS = {
  nora: { ground: '#E9DFFB', shapes: nora },
  marcus: { ground: '#A996D6', shapes: marcus },
  bella: { ground: '#CDBDF4', shapes: bella },
  theo: { ground: '#C9D6F6', shapes: theo },
  priya: { ground: '#B9A6E8', shapes: priya },
  emma: { ground: '#D9DDF7', shapes: emma },
  felix: { ground: '#E6D3EE', shapes: felix },
  george: { ground: '#9FA9E0', shapes: george },
};
