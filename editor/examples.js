import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { markerFor } from '#core/briefing/news/mentions.js';
import { movesIn } from '#core/briefing/news/moves.js';
import { modelInput } from '../server/editor/verdicts.js';

/** In the order of the network's classes. */
const LETTERS = ['N', 'M', 'T', 'O'];
/** A label in lower case is near the line, and this share of it goes to the other side. */
const DOUBT = 0.3;
const INVENTED_COPIES = 3;

export const readTable = (file) =>
  Papa.parse(readFileSync(file, 'utf8').trimEnd(), {
    header: true,
    delimiter: '\t',
    fastMode: true,
  }).data;

export const ownTable = (name) => readTable(new URL(name, import.meta.url));

export const hashOf = ({ symbol, headline }) =>
  createHash('sha256').update(`${symbol}${headline}`.replace(/\s/g, '')).digest('hex').slice(0, 10);

/** The chance of each class, from `votes`: a letter for each time that the headline was labelled. */
function chancesOf(votes, { marked }) {
  const ifWanted = movesIn(marked).length > 0 ? 'M' : 'N';
  const chances = LETTERS.map(() => 0);
  for (const vote of votes) {
    const letter = vote.toUpperCase();
    const doubt = vote === letter ? 0 : DOUBT;
    chances[LETTERS.indexOf(letter)] += (1 - doubt) / votes.length;
    chances[LETTERS.indexOf('NM'.includes(letter) ? 'T' : ifWanted)] += doubt / votes.length;
  }
  return chances;
}

function exampleOf(item, mark, votes) {
  const input = mark && votes && modelInput(item, mark);
  return input ? [{ input, chances: chancesOf(votes, input) }] : [];
}

const markerOf = ({ symbol, name }) => markerFor({ type: 'stock', symbol, displayName: name });

/** News of large companies has few losses and bankruptcies, and no coins. */
export function inventedExamples() {
  const mark = markerOf({ symbol: 'NWND', name: 'Northwind' });
  const once = ownTable('invented.tsv').flatMap(({ label, headline }) =>
    exampleOf({ headline, source: '' }, mark, label),
  );
  return Array(INVENTED_COPIES).fill(once).flat();
}

/**
 * The labelled headlines of tables with the columns label, symbol, source and headline, each once, as
 * `{input, chances}`, without those that the rules bar. labels.tsv adds labels by hash, and
 * companies.tsv names the symbols.
 */
export function readExamples(files) {
  const added = new Map(ownTable('labels.tsv').map(({ hash, label }) => [hash, label]));
  const markers = new Map(ownTable('companies.tsv').map((each) => [each.symbol, markerOf(each)]));
  const items = files.flatMap(readTable).map((item) => [hashOf(item), item]);
  const own = new Map(items.filter(([, { label }]) => label));
  return [...new Map(items)].flatMap(([hash, item]) =>
    exampleOf(item, markers.get(item.symbol), [own.get(hash)?.label, added.get(hash)].join('')),
  );
}
