// Prints a table of the headlines in a clone's history: node editor/collect.js CLONE > MORE.tsv
import { execFileSync } from 'node:child_process';
import { ownTable } from './examples.js';

const [clone] = process.argv.slice(2);
if (!clone) throw new Error('Name a clone of the headline archive: see docs/editor.md.');

const git = (args, input) =>
  execFileSync('git', ['-C', clone, ...args], { input, encoding: 'utf8', maxBuffer: 2 ** 28 });

const commits = git(['rev-list', 'HEAD']).trim().split('\n');

/** Each version of the symbol's file follows a line that says "blob". */
function headlinesOf(symbol) {
  const file = `data/news/${symbol.replace(/[.-]/g, '_')}.json`;
  return git(['cat-file', '--batch=%(objecttype)'], commits.map((id) => `${id}:${file}\n`).join(''))
    .split(/^(?:blob|\S+ missing)\n/m)
    .filter(Boolean)
    .flatMap((version) => JSON.parse(version));
}

console.log('label\tsymbol\tsource\theadline');
for (const { symbol } of ownTable('companies.tsv')) {
  const sources = new Map(headlinesOf(symbol).map(({ title, publisher }) => [title, publisher]));
  for (const [title, source] of sources) {
    console.log(['', symbol, source, title.replace(/\s+/g, ' ').trim()].join('\t'));
  }
}
