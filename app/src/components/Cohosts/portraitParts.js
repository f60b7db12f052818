// Portraits are drawn on a 100-point square: the eyes at y = 45, the chin at y = 67.

export const INK = '#1B0D3A';
export const WHITE = '#FFFFFF';
export const GOLD = '#FFB554';

export const shape = (d, fill, opacity) => ({ d, fill, opacity });

export const line = (d, stroke, strokeWidth = 1.6) => ({
  d,
  stroke,
  strokeWidth,
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

export const ring = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const dot = (x, y, r, fill, opacity) => shape(ring(x, y, r), fill, opacity);

export const shoulders = (fill) => shape('M13 100C13 84 26 78 41 74H59C74 78 87 84 87 100Z', fill);

export const neck = (shade) => shape('M42.5 58H57.5V75Q50 83 42.5 75Z', shade);

export const head = (skin, shade) => [
  dot(31.5, 47, 3.8, shade),
  dot(68.5, 47, 3.8, shade),
  shape('M32 40C32 27 40 21 50 21S68 27 68 40V47C68 59 59 67.5 50 67.5S32 59 32 47Z', skin),
  line('M50.5 47L48.3 52.3Q50 53.6 52 52.6', shade, 1.5),
];

export const eyes = () =>
  [42.5, 57.5].flatMap((x) => [dot(x, 45, 2, INK), dot(x + 0.7, 44.3, 0.6, WHITE)]);

export const brows = (color, width) =>
  line('M38.5 40.2Q42 38 46 39.6M54 39.6Q58 38 61.5 40.2', color, width);

export const cheeks = (color) => [dot(38.5, 53, 3.2, color, 0.3), dot(61.5, 53, 3.2, color, 0.3)];

export const smile = (color) => line('M44.5 57.3Q50 61.6 55.5 57.3', color, 1.7);

export const grin = (color) => [
  shape('M43 56H57C56.5 64.5 43.5 64.5 43 56Z', color),
  shape('M44.3 56.8H55.7Q55.3 59.3 50 59.3T44.3 56.8Z', WHITE),
];
