import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { markerFor } from '#core/briefing/news/mentions.js';
import { modelInput } from '../server/editor/verdicts.js';

const LABELS = { N: 'event', M: 'move', T: 'tip', O: 'other' };

export const isWanted = ({ label }) => label === 'event' || label === 'move';

export const readTable = (file) =>
  Papa.parse(readFileSync(file, 'utf8').trimEnd(), {
    header: true,
    delimiter: '\t',
    fastMode: true,
  }).data;

const ownTable = (name) => readTable(new URL(name, import.meta.url));

/** News of large companies has few losses and bankruptcies, and no coins. Each counts three times. */
function inventedExamples() {
  const mark = markerFor({ type: 'stock', symbol: 'NWND', displayName: 'Northwind' });
  return ownTable('invented.tsv').flatMap(({ label, headline }, row) =>
    [1, 2, 3].map((copy) => ({
      label: LABELS[label],
      isAdded: true,
      input: modelInput({ headline, source: `unknown ${row} ${copy}` }, mark),
    })),
  );
}

/**
 * The labelled headlines of a table with the columns label, symbol, source and headline, as
 * `{label, isAdded, input}`. `input` is null for one that the rules bar or that does not name its
 * company. labels.tsv adds labels by row number, and companies.tsv names the symbols.
 */
export function readExamples(file) {
  const added = new Map(ownTable('labels.tsv').map(({ row, label }) => [row - 1, label]));
  const markers = new Map(
    ownTable('companies.tsv').map(({ symbol, name }) => [
      symbol,
      markerFor({ type: 'stock', symbol, displayName: name }),
    ]),
  );
  const real = readTable(file).flatMap((item, index) => {
    const label = LABELS[item.label || added.get(index)];
    const mark = markers.get(item.symbol);
    return label && mark ? { label, isAdded: !item.label, input: modelInput(item, mark) } : [];
  });
  return [...real, ...inventedExamples()];
}
