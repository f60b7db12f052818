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
