import { describeSide } from './conflictSides';

const amounts = { quantity: String, unitCost: (cost) => `$${cost}`, money: (sum) => `$${sum}` };
const sale = { kind: 'sell', date: '2025-03-04', quantity: '5', price: '9' };

test.each([
  ['field', 'name', ['Tech', 'Growth'], ['Tech', 'Growth']],
  ['field', 'sortIndex', [3, 0.5], ['Lower down', 'Higher up']],
  ['field', 'themeTrackId', ['own', null], ['My music', 'Usual theme']],
  ['field', 'costMethod', ['fifo', 'average'], ['First in, first out', 'Average cost']],
  ['preference', 'length', ['short', null], ['Short', 'Standard']],
  ['preference', 'music.bedVolume', [0.5, null], ['Bed volume 50%', 'Bed volume 0%']],
  [
    'preference',
    'cohostIds',
    [
      ['emma', 'theo'],
      ['nora', 'gone'],
    ],
    ['Emma and Theo', 'Nora and a deleted cohost'],
  ],
  ['entry', undefined, [sale, null], ['Sale on Mar 4, 2025: 5 at $9', 'Deleted']],
])('the two sides of a %s conflict (%s) can be told apart', (kind, field, [kept, other], words) => {
  const describe = (side) => describeSide({ kind, field, kept, other }, side, { amounts });
  expect(['kept', 'other'].map(describe)).toEqual(words);
});
