// Prints a table of the headlines in clones' histories: node editor/collect.js CLONE… > MORE.tsv
import { execFileSync } from 'node:child_process';
import { ownTable } from './examples.js';

const clones = process.argv.slice(2);
if (clones.length === 0) throw new Error('Name a clone of a headline archive: see docs/editor.md.');

/** Each version of the symbol's file follows a line that says "blob". The archives differ in form. */
function headlinesOf(symbol, clone) {
  const git = (args, input) =>
    execFileSync('git', ['-C', clone, ...args], { input, encoding: 'utf8', maxBuffer: 2 ** 28 });
  const file = `data/news/${symbol.replace(/[.-]/g, '_')}.json`;
  const versions = git(['rev-list', 'HEAD']).replaceAll('\n', `:${file}\n`);
  return git(['cat-file', '--batch=%(objecttype)'], versions)
    .split(/^(?:blob|\S+ missing)\n/m)
    .filter(Boolean)
    .map((version) => JSON.parse(version))
    .flatMap((saved) => saved.items ?? saved)
    .map((item) => [item.headline ?? item.title, item.source ?? item.publisher]);
}

console.log('label\tsymbol\tsource\theadline');
for (const { symbol } of ownTable('companies.tsv')) {
  for (const [title, source] of new Map(clones.flatMap((clone) => headlinesOf(symbol, clone)))) {
    console.log(['', symbol, source, title.replace(/\s+/g, ' ').trim()].join('\t'));
  }
}
