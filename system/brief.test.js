import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { decode, levelDuring } from './testing/briefings.js';
import { measure } from './testing/ffmpeg.js';
import { marketFile, needsRecordings } from './testing/market.js';
import { CLI, scratchFolder } from './testing/server.js';

const folder = scratchFolder();
const inFolder = { cwd: folder, encoding: 'utf8' };
const COMMAND = [process.execPath, CLI, 'brief', '--now', '2025-02-25T12:00:00Z'];

const brief = (...args) => spawnSync(COMMAND[0], [...COMMAND.slice(1), ...args], inFolder);
const textOf = (name) => readFileSync(join(folder, name), 'utf8');

function reportOf(...args) {
  const { status, stdout, stderr } = brief(...args, '--json');
  assert.equal(status, 0, stderr);
  return { ...JSON.parse(stdout), stderr };
}

function fileOf(name, text) {
  writeFileSync(join(folder, name), text);
  return name;
}

const ACME = { type: 'stock', symbol: 'ACME', displayName: 'Acme', currency: 'USD' };
const instruments = [{ ...ACME, price: 28, prevClose: 25, asOf: '2025-02-25T11:59:00Z' }];
const ACME_FEED = ['--feed', fileOf('acme.json', JSON.stringify({ instruments }))];
const acme = fileOf('acme.csv', 'symbol\nACME\n');
const three = fileOf('three.csv', 'symbol,quantity,avgCost\nAAPL,10,100\nMSFT,5,300\nNVDA,20,90\n');

test('brief makes a two-voice MP3 over the listener’s music, with its title, artwork and chapters', () => {
  const tune = ['-f', 'lavfi', '-i', 'sine=330:d=40,tremolo=2:0.9', 'tune.wav'];
  execFileSync('ffmpeg', ['-v', 'error', ...tune], inFolder);
  const { segments, stderr } = reportOf(three, '--length', 'short', '--theme-file', 'tune.wav');
  assert.match(stderr, /Voicing \[/);

  const file = join(folder, 'briefing.mp3');
  const samples = decode(file);
  segments.forEach((segment, index) => {
    assert.equal(segment.speaker, ['nora', 'marcus'][index % 2]);
    assert.ok(levelDuring(samples, segment) > -25, segment.text);
  });
  const secondOfIntro = samples.subarray(12_000, 36_000);
  const hertz = secondOfIntro.filter((sample, i) => sample > 0 && secondOfIntro[i - 1] <= 0).length;
  assert.ok(Math.abs(hertz - 330) <= 3, `the intro is at ${hertz} Hz`);
  assert.ok(Math.abs(measure(file).lufs + 16) <= 1);

  const probe = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', '-show_chapters'];
  const { format, streams, chapters } = JSON.parse(execFileSync('ffprobe', [...probe, file]));
  assert.match(format.tags.title, /^Your portfolio, February 2\d, 2025$/);
  assert.equal(streams[1].disposition.attached_pic, 1);
  const titles = new Map(segments.map(({ chapter }) => [chapter.index, chapter.title]));
  assert.deepEqual(
    chapters.map(({ tags }) => tags.title),
    [...titles.values()],
  );
});

test('brief values recorded market data, and names every symbol', needsRecordings, () => {
  const feed = ['--feed', marketFile('feb-2025.json')];
  const { positions, total, segments } = reportOf(
    marketFile('holdings.csv'),
    ...feed,
    '--script-only',
  );
  const of = (wanted) => positions.find(({ symbol }) => symbol === wanted);
  assert.deepEqual([of('AMZN').value, of('AMZN').gain], ['2744.16', '929.76']);
  assert.deepEqual([of('OCDO.L').currency, of('OCDO.L').value], ['GBP', '1544']);
  assert.deepEqual([of('AFRAF').changePct, of('AFRAF').value], [null, null]);
  assert.deepEqual(total.leftOut, ['OCDO.L']);

  const transcript = segments.map(({ text }) => text).join(' ');
  for (const { symbol } of positions) assert.ok(transcript.includes(`(${symbol})`), symbol);
  assert.match(transcript, /not investment advice\.$/);
});

test('a holding that the feed does not know is named, and the total owns up to it', () => {
  const file = fileOf('gone.csv', 'symbol,quantity,avgCost\nGONE,5,10\nACME,10,20\n');
  const { total, segments, stderr } = reportOf(
    file,
    ...ACME_FEED,
    '--script-only',
    '--out',
    'no.mp3',
  );
  assert.match(stderr, /line 2: .*GONE/i);
  assert.deepEqual([total.value, total.gain, total.leftOut], ['280', '80', ['GONE']]);
  assert.ok(segments.some(({ text }) => text.includes('GONE')));
  assert.ok(!existsSync(join(folder, 'no.mp3')));
});

test('with --memory no story airs twice, and a damaged memory is set aside', () => {
  const listen = () => reportOf(three, '--script-only', '--memory', 'memory.json');
  const heard = listen().stories.map(({ headline }) => headline);
  assert.ok(heard.length > 0);
  assert.ok(listen().stories.every(({ headline }) => !heard.includes(headline)));

  fileOf('memory.json', '{"version": 1, "to');
  assert.equal(listen().stories.length, heard.length);
  assert.equal(textOf('memory.json.damaged'), '{"version": 1, "to');
});

test('--talk numbers asks no questions, and chatty does', () => {
  const questionsIn = (talk) =>
    reportOf(three, '--script-only', '--talk', talk).segments.filter(({ text }) =>
      text.includes('?'),
    );
  assert.deepEqual(questionsIn('numbers'), []);
  assert.ok(questionsIn('chatty').length > 0);
});

for (const [args, cause] of [
  [['missing.csv'], /no such file.*missing\.csv/],
  [[fileOf('empty.csv', '')], /empty/],
  [[fileOf('huge.csv', 'symbol\n'.repeat(2e5))], /limit of 1 MB/],
  [[acme, '--cohosts', 'nora,zed'], /unknown cohost "zed"/],
  [[acme, '--theme', 'polka'], /unknown theme "polka"/],
  [[acme, '--theme', 'own'], /--theme-file/],
  [[acme, '--theme-file', three], /audio/],
  [[acme, '--length', 'epic'], /short, standard, long/],
  [[acme, '--currency', '$'], /currency/],
  [[acme, '--now', 'noon'], /--now/],
  [[acme, '--feed', 'missing.json'], /missing\.json/],
  [[acme, '--out', 'nowhere/a.mp3'], /folder is missing/],
  [[acme, '--out', acme], /it is the holdings file/],
  [[acme, '--memory', 'acme.json'], /it is the feed file/],
]) {
  test(`brief refuses in one line that says ${cause}`, () => {
    const { status, stderr } = brief(...ACME_FEED, ...args);
    assert.equal(status, 1);
    assert.match(stderr, /^error: .*\n$/);
    assert.match(stderr, cause);
  });
}
