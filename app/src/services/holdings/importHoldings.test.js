import { planImport } from './importHoldings';

const row = (line, symbol, quantity = null, avgCost = null) => ({
  line,
  type: 'stock',
  symbol,
  quantity,
  avgCost,
});

test('rows past the limit of 50 are named, in the file’s order among the other unused rows', () => {
  const held = Array.from({ length: 49 }, (_, index) => row(0, `H${index}`));
  const file = {
    holdings: [row(2, 'A'), row(3, 'B')],
    skipped: [{ line: 4, text: '?', reason: 'No symbol' }],
  };
  const { added, skipped } = planImport(file, held);
  expect(added.map(({ symbol }) => symbol)).toEqual(['A']);
  expect(skipped.map(({ line, reason }) => [line, reason])).toEqual([
    [3, 'A portfolio holds at most 50 items'],
    [4, 'No symbol'],
  ]);
});

test('only a different position is offered as a replacement', () => {
  const held = ['A', 'B', 'C'].map((symbol) => row(0, symbol, '1', '10'));
  const holdings = [row(2, 'A', '2', '10'), row(3, 'B', '1', '10'), row(4, 'C')];
  const { changed, skipped } = planImport({ holdings, skipped: [] }, held);
  expect(changed).toMatchObject([{ symbol: 'A', quantity: '2', replace: true }]);
  expect(skipped.map(({ text }) => text)).toEqual(['B', 'C']);
});
