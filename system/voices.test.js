import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { Tensor } from 'onnxruntime-node';
import { sortedBy } from '#core/sorting.js';
import { seededRandom } from '#core/random.js';
import { COHOSTS } from '#core/cohosts.js';
import { residentMb } from '../bench/support/measure.js';
import { voiceWithKokoroJs } from '../bench/voices/baseline.js';
import { peakMb } from '../bench/voices/peak.js';
import { defaultModelsDir } from '../server/models/folder.js';
import { loadGenerator } from '../server/voices/engine/generator.js';
import { decodeModel } from '../server/voices/engine/onnx.js';
import { partPath, SEAMS } from '../server/voices/engine/parts.js';
import { openSession } from '../server/voices/engine/sessions.js';
import { assertClose } from '../server/voices/engine/testing/reference-graph.js';
import { openVoices } from '../server/voices/index.js';
import { SAMPLE_RATE } from '../server/voices/model/kokoro.js';
import { toPhonemes } from '../server/voices/model/phonemes.js';
import { prepareVoices } from '../server/voices/model/prepare.js';
import { readStyle } from '../server/voices/model/styles.js';
import { toSamples, trimSilence } from '../server/voices/model/waveform.js';
import { measure } from './testing/ffmpeg.js';
import { spectrogramAgreementDb } from './testing/spectrogram.js';

const modelsDir = process.env.MODELS_DIR ?? defaultModelsDir();
const voices = await openVoices({ modelsDir, processes: 2 });
after(voices.close);

const [{ voice: nora }] = COHOSTS;
const say = (spoken, voice = nora) => voices.speak({ voice, spoken, personal: true });
const secondsOf = (samples) => samples.length / SAMPLE_RATE;

test('the fast generator gives what the published graph gives', async () => {
  const { partsPath } = await prepareVoices({ modelsDir });
  const hello = BigInt64Array.from([0, 50, 83, 54, 156, 57, 135, 4, 0], BigInt);
  const front = await (
    await openSession(partPath(partsPath, 'front'))
  ).run({
    input_ids: new Tensor(hello, [1, hello.length]),
    style: new Tensor(await readStyle(nora, hello.length - 2), [1, 256]),
    speed: new Tensor(Float32Array.of(1)),
  });
  const graph = await readFile(partPath(partsPath, 'generator'));
  const expected = await (await openSession(graph)).run(front);
  const generate = await loadGenerator(decodeModel(graph).graph);
  assertClose((await generate(front)).data, expected[SEAMS.spectrum].data, 80);
});

test("every cohost has kokoro-js's phonemes and spectrogram", async (t) => {
  const sentences = [
    'Up three hundred ninety euros.',
    "What's next, then?",
    'Loch Rock: half-year low!',
    'Yeah; it fell.',
  ];
  const lines = COHOSTS.map(({ voice }, i) => ({ voice, spoken: sentences[i % sentences.length] }));
  const baseline = await voiceWithKokoroJs(lines, { modelsDir });
  for (const [i, { voice, spoken }] of lines.entries()) {
    assert.equal(await toPhonemes(spoken, voice.id), baseline.phonemes[i]);
    const expected = toSamples([trimSilence(baseline.waves[i])]);
    const actual = await say(spoken, voice);
    assert.ok(Math.abs(secondsOf(actual) - secondsOf(expected)) < 0.05, voice.id);
    // Rounding can move the trim by a frame of 10 ms.
    const frame = SAMPLE_RATE / 100;
    const length = Math.min(actual.length, expected.length) - 2 * frame;
    const from = (samples, start) => samples.subarray(start, start + length);
    const agreement = Math.max(
      ...[0, frame, 2 * frame].map((start) =>
        spectrogramAgreementDb(from(expected, frame), from(actual, start)),
      ),
    );
    t.diagnostic(`${voice.id}: ${agreement.toFixed(1)} dB`);
    // The model magnifies rounding: two versions of the runtime agree to only about 30 dB.
    assert.ok(agreement > 22, `${voice.id} agrees to ${agreement} dB`);
  }
});

test('a line is the same to the sample in any process, whatever came before', async () => {
  const [first, second] = await Promise.all([say('Two stocks rose.'), say('Two stocks rose.')]);
  await say('Something longer comes in between them.');
  assert.deepEqual(second, first);
  assert.deepEqual(await say('Two stocks rose.'), first);
});

test('a two-word line has no trailing hiss or long silence, and does not clip', async () => {
  const peakOf = (samples) => samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
  for (const { voice } of COHOSTS) {
    const samples = await say('Good morning.', voice);
    const peak = peakOf(samples);
    assert.ok(secondsOf(samples) > 0.4 && secondsOf(samples) < 1.3, voice.id);
    assert.ok(peak > 5000 && peak < 32_767, voice.id);
    const edge = 0.15 * SAMPLE_RATE;
    for (const end of [samples.subarray(0, edge), samples.subarray(-edge)]) {
      assert.ok(peakOf(end) > peak / 100, voice.id);
    }
    assert.ok(peakOf(samples.subarray(-SAMPLE_RATE / 200)) < peak / 100, voice.id);
  }
});

test('all of a turn of 120 words is spoken, within the memory limit', async () => {
  const clause = 'the shares of the company closed a little higher on the day';
  const { voice } = COHOSTS[1];
  const [one, ten] = await Promise.all(
    [1, 10].map((n) => say(`${Array(n).fill(clause).join(', ')}.`, voice)),
  );
  assert.ok((await toPhonemes(clause, voice.id)).length * 10 > 510);
  assert.ok(
    Math.abs(ten.length / one.length - 10) < 1.2,
    `${ten.length / one.length} times as long`,
  );
  assert.ok(peakMb(voices) < 1100, `${peakMb(voices)} MB`);
});

test('punctuation alone is silence, and an unknown voice is named', async () => {
  assert.equal((await say('…!')).length, 0);
  await assert.rejects(say('Hello.', { id: 'af_nobody' }), /no English voice "af_nobody"/);
});

test('memory levels off over 500 varied sentences', async () => {
  const words = COHOSTS.flatMap(({ preview }) => preview.match(/[a-z]+/gi));
  const random = seededRandom('memory');
  // Short and hurried, to keep the test quick. bench/voices-memory.js voices real briefings.
  const sayAny = (_, i) =>
    say(
      sortedBy(words, random)
        .slice(0, 1 + (i % 4))
        .join(' '),
      { ...COHOSTS[i % COHOSTS.length].voice, speed: 6 },
    );
  const readings = [];
  for (let hundreds = 0; hundreds < 5; hundreds++) {
    await Promise.all(Array.from({ length: 100 }, sayAny));
    readings.push(Math.max(...voices.pids().map(residentMb)));
  }
  assert.ok(readings.at(-1) < readings[0] + 40 && peakMb(voices) < 1100, `${readings} MB`);
});

test('lines survive the death of every voice process', async () => {
  const expected = await say('Still here.');
  const lines = Promise.all([say('Still here.'), say('Still here.'), say('Still here.')]);
  await null;
  for (const pid of voices.pids()) process.kill(pid, 'SIGKILL');
  for (const samples of await lines) assert.deepEqual(samples, expected);
});

test('the bundled previews are equally loud and do not clip', () => {
  for (const { id } of COHOSTS) {
    const { lufs, truePeak } = measure(
      join(import.meta.dirname, `../app/assets/previews/${id}.mp3`),
    );
    assert.ok(Math.abs(lufs + 16) < 0.5 && truePeak <= -1, `${id}: ${lufs} LUFS, ${truePeak} dB`);
  }
});
