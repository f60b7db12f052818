import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { markerFor } from '#core/briefing/news/mentions.js';
import { modelInput } from '../server/editor/verdicts.js';

const LABELS = { N: 'event', M: 'move', T: 'tip', O: 'other' };
const INVENTED_COPIES = 10;

export const isWanted = ({ label }) => label === 'event' || label === 'move';

export const readTable = (file) =>
  Papa.parse(readFileSync(file, 'utf8').trimEnd(), {
    header: true,
    delimiter: '\t',
    fastMode: true,
  }).data;

export const ownTable = (name) => readTable(new URL(name, import.meta.url));

const hashOf = ({ symbol, headline }) =>
  createHash('sha256').update(`${symbol}${headline}`.replace(/\s/g, '')).digest('hex').slice(0, 10);

/** News of large companies has few losses and bankruptcies, and no coins. */
function inventedExamples() {
  const mark = markerFor({ type: 'stock', symbol: 'NWND', displayName: 'Northwind' });
  return ownTable('invented.tsv').flatMap(({ label, headline }, row) =>
    Array.from({ length: INVENTED_COPIES }, (_, copy) => ({
      label: LABELS[label],
      isAdded: true,
      input: modelInput({ headline, source: `unknown ${row} ${copy}` }, mark),
    })),
  );
}

/**
 * The labelled headlines of tables with the columns label, symbol, source and headline, each once,
 * as `{label, isAdded, input}`. `input` is null for one that the rules bar or that does not name its
 * company. labels.tsv adds labels by hash, and companies.tsv names the symbols.
 */
export function readExamples(files) {
  const added = new Map(ownTable('labels.tsv').map(({ hash, label }) => [hash, label]));
  const markers = new Map(
    ownTable('companies.tsv').map(({ symbol, name }) => [
      symbol,
      markerFor({ type: 'stock', symbol, displayName: name }),
    ]),
  );
  const items = files.flatMap(readTable).map((item) => [hashOf(item), item]);
  const own = new Map(items.filter(([, { label }]) => label));
  const real = [...new Map(items)].flatMap(([hash, item]) => {
    const label = LABELS[own.get(hash)?.label ?? added.get(hash)];
    const mark = markers.get(item.symbol);
    return label && mark ? { label, isAdded: !own.has(hash), input: modelInput(item, mark) } : [];
  });
  return [...real, ...inventedExamples()];
}
