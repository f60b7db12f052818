import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DECODED_RATE, decode, levelDuring } from './testing/briefings.js';
import { marketFile } from './testing/market.js';
import { CLI, scratchFolder } from './testing/server.js';

const folder = scratchFolder();
const RECORDED = ['--feed', marketFile('feb-2025.json'), '--now', '2025-02-25T12:00:00Z'];

const brief = (...args) =>
  spawnSync(process.execPath, [CLI, 'brief', ...RECORDED, ...args], {
    cwd: folder,
    encoding: 'utf8',
  });

function fileOf(name, text) {
  writeFileSync(join(folder, name), text);
  return name;
}

test('brief turns recorded market data into a two-voice MP3', () => {
  const { status, stdout, stderr } = brief(
    marketFile('holdings.csv'),
    '--length',
    'short',
    '--json',
  );
  assert.equal(status, 0, stderr);
  assert.match(stderr, /Voicing \[/);
  const { positions, total, segments } = JSON.parse(stdout);

  const of = (wanted) => positions.find(({ symbol }) => symbol === wanted);
  assert.deepEqual([of('AMZN').value, of('AMZN').gain], ['2744.16', '929.76']);
  assert.deepEqual([of('OCDO.L').currency, of('OCDO.L').value], ['GBP', '1544']);
  assert.deepEqual([of('AFRAF').changePct, of('AFRAF').value], [null, null]);
  assert.deepEqual(total.leftOut, ['OCDO.L']);

  const transcript = segments.map(({ text }) => text).join(' ');
  for (const { symbol } of positions) assert.ok(transcript.includes(`(${symbol})`), symbol);
  assert.match(transcript, /not investment advice\.$/);

  const samples = decode(join(folder, 'briefing.mp3'));
  segments.forEach((segment, index) => {
    assert.equal(segment.speaker, ['nora', 'marcus'][index % 2]);
    assert.ok(levelDuring(samples, segment) > -25, segment.text);
  });
  assert.ok(Math.abs(samples.length / DECODED_RATE / 120 - 1) < 0.15);
});

test('a holding that the feed does not know is named, and the total owns up to it', () => {
  const file = fileOf('gone.csv', 'symbol,quantity,avgCost\nGONE,5,10\nU,10,20\n');
  const { stdout, stderr } = brief(file, '--script-only', '--json', '--out', 'none.mp3');
  const { total, segments } = JSON.parse(stdout);
  assert.match(stderr, /line 2: No price was found for GONE/);
  assert.deepEqual([total.value, total.gain, total.leftOut], ['280', '80', ['GONE']]);
  assert.ok(segments.some(({ text }) => text.includes('GONE')));
  assert.ok(!existsSync(join(folder, 'none.mp3')));
});

const good = fileOf('good.csv', 'symbol\nAMZN\n');
for (const [args, cause] of [
  [['missing.csv'], /no such file.*missing\.csv/],
  [[fileOf('empty.csv', '')], /empty/],
  [[fileOf('huge.csv', 'symbol\n'.repeat(2e5))], /limit of 1 MB/],
  [[good, '--cohosts', 'nora,zed'], /unknown cohost "zed"/],
  [[good, '--theme', 'polka'], /unknown theme "polka"/],
  [[good, '--length', 'epic'], /short, standard, long/],
  [[good, '--currency', '$'], /currency/],
  [[good, '--now', 'noon'], /--now/],
  [[good, '--feed', 'missing.json'], /missing\.json/],
  [[good, '--out', 'nowhere/a.mp3'], /folder is missing/],
  [[good, '--out', good], /it is the holdings file/],
]) {
  test(`brief refuses in one line that says ${cause}`, () => {
    const { status, stderr } = brief(...args);
    assert.equal(status, 1);
    assert.match(stderr, /^error: .*\n$/);
    assert.match(stderr, cause);
  });
}
