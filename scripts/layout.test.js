import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const root = join(import.meta.dirname, '..');
const IMPORT = /(?:from|import|require)\s*\(?'(\.[^']*|#core[^']*)'/g;

const sources = ['core', 'server', 'app/src']
  .flatMap((top) => readdirSync(join(root, top), { recursive: true }).map((at) => join(top, at)))
  .filter((file) => file.endsWith('.js') && !/\.test\.js$|\btesting\b/.test(file));

function folderOf(specifier, from) {
  const path = specifier.startsWith('#')
    ? join(specifier.slice(1))
    : join(dirname(from), specifier);
  return existsSync(join(root, path, 'index.js')) ? path : dirname(path);
}

test('no two folders import each other', () => {
  const imports = sources.flatMap((file) =>
    [...readFileSync(join(root, file), 'utf8').matchAll(IMPORT)]
      .map(([, specifier]) => ({ file, from: dirname(file), to: folderOf(specifier, file) }))
      .filter(({ from, to }) => from !== to),
  );
  const pairs = new Set(imports.map(({ from, to }) => `${from} ${to}`));
  assert.ok(pairs.has(`${join('server/cli')} ${join('core/briefing')}`));
  const mutual = imports.filter(({ from, to }) => pairs.has(`${to} ${from}`));
  assert.deepEqual(
    mutual.map(({ file, to }) => `${file} imports from ${to}`),
    [],
  );
});

const eslint = new ESLint({ cwd: root, ruleFilter: ({ ruleId }) => ruleId.includes('restricted') });

for (const [filePath, code] of [
  ['core/a.js', '[2, 1].toSorted();'],
  ['core/a.js', 'Object.groupBy([], String);'],
  ['core/a.js', 'new Map().values().map(String);'],
  ['app/src/utils/a.js', 'new Intl.RelativeTimeFormat();'],
  ['app/src/store/a.js', "import '../services/launch';"],
  ['app/src/services/radio/a.js', "import '../../hooks/useOnline';"],
]) {
  test(`lint refuses ${code} in ${dirname(filePath)}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.equal(messages.length, 1);
    assert.match(messages[0].message, /Hermes|one way/);
  });
}
