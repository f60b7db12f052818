import { dot, GOLD, line, shape, WHITE } from './shapes';

const shoulders = (fill) => shape('M13 100C13 84 26 78 41 74H59C74 78 87 84 87 100Z', fill);

/** Each is drawn `under` and `over` the neck, on a `ground` that sets it off. */
export const CLOTHES = {
  blazer: {
    name: 'Blazer',
    ground: '#E9DFFB',
    under: [shoulders('#6C4BC4'), shape('M39 74.5H61L50 100Z', WHITE)],
    over: [line('M37 77L35 85L47 100M63 77L65 85L53 100', '#4B2E8F', 2)],
  },
  braces: {
    name: 'Braces and tie',
    ground: '#A996D6',
    under: [shoulders('#F4F0FA')],
    over: [
      line('M31 79L34 100M69 79L66 100', '#4B2E8F', 5),
      shape('M47.5 81H52.5L55 100H45Z', GOLD),
      shape('M42 71L50 80L44 86L38 75ZM58 71L50 80L56 86L62 75Z', '#CFC4E8'),
    ],
  },
  stripes: {
    name: 'Stripes',
    ground: '#CDBDF4',
    under: [shoulders('#E2568B')],
    over: [line('M20 89H80M16 96H84', '#FBD3E2', 2.5)],
  },
  varsity: {
    name: 'Team jacket',
    ground: '#C9D6F6',
    under: [shoulders(WHITE), shape('M29 78L41 74H59L71 78L69 100H31Z', '#1F7F86')],
    over: [line('M40.5 74.5Q50 87 59.5 74.5M50 82V100', GOLD, 2.6)],
  },
  top: {
    name: 'Orange top',
    ground: '#B9A6E8',
    under: [shoulders('#F09A3E')],
    over: [line('M40.5 75Q50 87 59.5 75', '#C9731C', 2)],
  },
  turtleneck: {
    name: 'Turtleneck',
    ground: '#D9DDF7',
    under: [shoulders('#5B3CAB')],
    over: [
      shape('M41 70Q50 73.5 59 70L60.5 79Q50 83 39.5 79Z', '#4B2E8F'),
      line('M38 83Q50 94 62 83', WHITE, 1.8),
    ],
  },
  scarf: {
    name: 'Scarf',
    ground: '#E6D3EE',
    under: [shoulders('#7A2A5C')],
    over: [
      shape('M54 78L64 76L68 100H57Z', '#E8912D'),
      shape('M39 70Q50 77 61 70L65 78Q50 89 35 78Z', GOLD),
    ],
  },
  bowTie: {
    name: 'Bow tie',
    ground: '#9FA9E0',
    under: [shoulders('#33489A'), shape('M39 74H61L50 100Z', WHITE)],
    over: [shape('M50 80L41 76V85L50 81L59 85V76Z', '#C9353F'), dot(50, 80.5, 2.2, '#9D222D')],
  },
};
