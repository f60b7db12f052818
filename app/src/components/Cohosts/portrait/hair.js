import { dot, GOLD, INK, line, shape, WHITE } from './shapes';

/** `shade` is for the hair behind the head, and `brow` for brows and beards. */
export const HAIR_COLORS = {
  black: { name: 'Black', color: INK, shade: INK, brow: INK },
  plum: { name: 'Dark plum', color: '#2B1533', shade: '#2B1533', brow: '#2B1533' },
  brown: { name: 'Brown', color: '#4D2F1F', shade: '#3B2418', brow: '#3B2418' },
  red: { name: 'Red', color: '#B5482B', shade: '#9A3A22', brow: '#9A3A22' },
  blond: { name: 'Blond', color: '#F3BB57', shade: '#E2A03F', brow: '#B87A2A' },
  pink: { name: 'Pink', color: '#EE7FAA', shade: '#D45C8C', brow: '#A83C68' },
  grey: { name: 'Grey', color: '#C9C5D2', shade: '#A9A4B6', brow: '#C9C5D2' },
  white: { name: 'White', color: WHITE, shade: '#F0EDF6', brow: WHITE },
};

const curls = (color, radius, centres) =>
  centres.split(' ').map((centre) => dot(...centre.split(',').map(Number), radius, color));

/** Given one of the colours, `back` is drawn behind the body and `front` over the head. */
export const HAIR = {
  curls: {
    name: 'Curls',
    back: ({ shade }) => [
      dot(50, 40, 24, shade),
      ...curls(shade, 9.5, '29,55 24,44 26,32 35,23 50,19.5 65,23 74,32 76,44 71,55'),
    ],
    front: ({ color }) => curls(color, 6.5, '33,32 39,26 48,24 57,24 65,29'),
  },
  ponytail: {
    name: 'Ponytail',
    back: ({ shade }) => [
      shape('M53 19C58 5 80 8 81 28C82 42 77 48 83 58C70 59 67 47 67 34Z', shade),
      dot(57, 18, 5, '#E2568B'),
    ],
    front: ({ color }) =>
      shape(
        'M30.5 45C27 26 37 17.5 50 17.5S73 26 69.5 45C67 39 62 34 59 28C53 35 41 38 34 38Z',
        color,
      ),
  },
  long: {
    name: 'Long',
    back: ({ shade }) =>
      shape(
        'M27 42C27 24 37 16.5 50 16.5S73 24 73 42C73 56 78 68 76 82H24C22 68 27 56 27 42Z',
        shade,
      ),
    front: ({ color }) => [
      shape('M30 48C27 28 37 18 50 18S73 28 70 48C67 37 57 34 50 25.5C43 34 33 37 30 48Z', color),
      shape('M28 50C32 60 39 65 37 78C36 85 32 90 28 92C30 80 22 72 28 50Z', color),
    ],
  },
  bob: {
    name: 'Bob',
    back: ({ shade }) =>
      shape('M26 44C26 25 36 16.5 50 16.5S74 25 74 44V60Q74 67 66 67H34Q26 67 26 60Z', shade),
    front: ({ color }) =>
      shape(
        'M27 60V42C27 25 37 17.5 50 17.5S73 25 73 42V60Q71 66 64 66Q67 52 64.5 34.5H35.5Q33 52 36 66Q29 66 27 60Z',
        color,
      ),
  },
  quiff: {
    name: 'Quiff',
    back: ({ shade }) =>
      shape(
        'M29 56C22 52 27 45 25 39C23 28 32 22 40 22H62C72 22 77 30 75 39C73 45 78 52 71 56Z',
        shade,
      ),
    front: ({ color }) =>
      shape(
        'M31 43C27 33 30 26 35 24C35 14 48 9 58 13Q64 15 69 12C71 16 70 20 68 23C72 28 72 35 69 43C66 38 66 33 64 30C56 35 45 33 39 29C34 32 34 38 31 43Z',
        color,
      ),
  },
  parting: {
    name: 'Side parting',
    front: ({ color }) =>
      shape(
        'M31 46C26 33 31 24 37 23C42 16 62 16 67 25C73 30 72 39 69 46C66 41 66 34 63 29.5C55 31 45 30 40 27C35 31 34.5 40 31 46Z',
        color,
      ),
  },
  cap: {
    name: 'Cap',
    front: ({ shade }) => [
      shape('M31 33H36L34.5 46H31.5ZM69 33H64L65.5 46H68.5Z', shade),
      shape('M30.5 35C30 21 39 15 50 15S70 21 69.5 35Z', '#1F7F86'),
      shape('M27 37C34 28 66 28 73 37C62 34.5 38 34.5 27 37Z', '#12545B'),
      dot(50, 23, 3.4, GOLD),
    ],
  },
  bald: {
    name: 'Bald',
    front: ({ color }) => [
      shape('M32 35Q35 39 34.5 47H32ZM68 35Q65 39 65.5 47H68Z', color),
      { ...line('M41 27Q45 24.3 50 24.5', WHITE, 2), opacity: 0.2 },
    ],
  },
};
