import { dot, GOLD, INK, line, ring, shape, WHITE } from './shapes';

export const SKINS = {
  porcelain: { name: 'Porcelain', color: '#FBDAC6', shade: '#E9BCA4' },
  peach: { name: 'Peach', color: '#F9CFB3', shade: '#E8B193' },
  rose: { name: 'Rose', color: '#F3C4B0', shade: '#DFA692' },
  sand: { name: 'Sand', color: '#E9BD98', shade: '#CF9F7A' },
  tan: { name: 'Tan', color: '#DDA779', shade: '#C28A5E' },
  amber: { name: 'Amber', color: '#C4885A', shade: '#A96E45' },
  bronze: { name: 'Bronze', color: '#B9784F', shade: '#9C5F3C' },
  deep: { name: 'Deep brown', color: '#74472F', shade: '#553322' },
};

export const neck = ({ shade }) => shape('M42.5 58H57.5V75Q50 83 42.5 75Z', shade);

export const head = ({ color, shade }) => [
  dot(31.5, 47, 3.8, shade),
  dot(68.5, 47, 3.8, shade),
  shape('M32 40C32 27 40 21 50 21S68 27 68 40V47C68 59 59 67.5 50 67.5S32 59 32 47Z', color),
  line('M50.5 47L48.3 52.3Q50 53.6 52 52.6', shade, 1.5),
  ...[42.5, 57.5].flatMap((x) => [dot(x, 45, 2, INK), dot(x + 0.7, 44.3, 0.6, WHITE)]),
];

const brows = (color, width) =>
  line('M38.5 40.2Q42 38 46 39.6M54 39.6Q58 38 61.5 40.2', color, width);

const cheeks = (color) => [dot(38.5, 53, 3.2, color, 0.3), dot(61.5, 53, 3.2, color, 0.3)];

const smile = (color) => line('M44.5 57.3Q50 61.6 55.5 57.3', color, 1.7);

const grin = (color) => [
  shape('M43 56H57C56.5 64.5 43.5 64.5 43 56Z', color),
  shape('M44.3 56.8H55.7Q55.3 59.3 50 59.3T44.3 56.8Z', WHITE),
];

/** `shapes` takes the colour of the brows. */
export const FACES = {
  warm: {
    name: 'Warm grin',
    shapes: (brow) => [...cheeks('#E0564F'), brows(brow), ...grin('#8A2B3D')],
  },
  lashes: {
    name: 'Lashes',
    shapes: (brow) => [
      ...cheeks('#F0677D'),
      line('M40.7 44.2L38.7 43M59.3 44.2L61.3 43', INK, 1.1),
      brows(brow, 1.4),
      ...grin('#C73A64'),
    ],
  },
  calm: {
    name: 'Calm smile',
    shapes: (brow) => [
      line('M39 37.8Q42 36.3 45.5 37.4M54.5 37.4Q58 36.3 61 37.8', brow, 1.4),
      smile('#7C2338'),
    ],
  },
  wry: {
    name: 'Raised eyebrow',
    shapes: (brow) => [
      ...cheeks('#F08A7D'),
      line('M38.8 41H46M54 39.3Q58 36 61.5 38.8', brow, 1.5),
      line('M45.5 58.7Q51.5 60.3 55.5 56.8', '#B8324B', 2),
    ],
  },
  keen: { name: 'Thick brows', shapes: (brow) => [brows(brow, 2.3), ...grin('#7B2F2B')] },
  lined: {
    name: 'Laugh lines',
    shapes: (brow) => [
      {
        ...line(
          'M44 34Q50 33 56 34M41.5 54.5Q40.5 57 41.5 59M58.5 54.5Q59.5 57 58.5 59',
          '#5A1E0A',
          1.1,
        ),
        opacity: 0.18,
      },
      ...cheeks('#E9776B'),
      brows(brow, 2.6),
      smile('#A2524B'),
    ],
  },
  moustache: {
    name: 'Moustache',
    shapes: (brow) => [
      line('M38.5 40Q42 36 46 38.5M54 38.5Q58 36 61.5 40', brow, 1.9),
      line('M46.5 59.8Q50 62 53.5 59.8', '#9B4A42', 1.6),
      shape(
        'M50 54.3C45 52.5 43 58 38.5 53.5C38.5 59.5 46 59.5 50 56.8C54 59.5 61.5 59.5 61.5 53.5C57 58 55 52.5 50 54.3Z',
        brow,
      ),
      shape('M47 64H53L50 70.5Z', brow),
    ],
  },
  beard: {
    name: 'Beard',
    shapes: (brow) => [
      shape(
        'M32 46C33 66 41 73 50 73S67 66 68 46C66 53 63 55 59 55Q50 51.5 41 55C37 55 34 53 32 46Z',
        brow,
      ),
      ...grin('#553322').map((part) => ({ ...part, transform: 'translate(0 1.5)' })),
      brows(brow, 2.3),
    ],
  },
};

export const EXTRAS = {
  none: { name: 'None', shapes: [] },
  hoops: { name: 'Hoops', shapes: [line(ring(30.5, 55, 4) + ring(69.5, 55, 4), GOLD)] },
  pearls: { name: 'Pearls', shapes: [dot(31, 53, 2.3, WHITE), dot(69, 53, 2.3, WHITE)] },
  headset: {
    name: 'Headset',
    shapes: [
      line('M29 43V50M71 43V50', INK, 7),
      line('M71 52Q70 62 62 62.5', INK, 1.8),
      dot(61.5, 62.5, 2.7, INK),
    ],
  },
  roundGlasses: {
    name: 'Round glasses',
    shapes: [
      line(`${ring(42, 45.5, 5.8)}${ring(58, 45.5, 5.8)}M47.8 45Q50 43.5 52.2 45`, '#F4F0FA', 1.4),
      dot(68.7, 52.5, 1.6, GOLD),
    ],
  },
  squareGlasses: {
    name: 'Square glasses',
    shapes: [
      line(
        'M36.5 42H47.5V47Q47.5 49.5 45 49.5H39Q36.5 49.5 36.5 47ZM52.5 42H63.5V47Q63.5 49.5 61 49.5H55Q52.5 49.5 52.5 47ZM47.5 44H52.5',
        '#1F2F63',
        1.3,
      ),
    ],
  },
};
