import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { COHOSTS } from '#core/cohosts.js';
import { seededRandom } from '#core/random.js';
import { sortedBy } from '#core/sorting.js';
import { voiceWithKokoroJs } from '../bench/voices/baseline.js';
import { peakMb } from '../bench/voices/peak.js';
import { openGeneratorComparison } from '../bench/voices/published.js';
import { defaultModelsDir } from '../server/models/folder.js';
import { likenessDb } from '../server/voices/engine/testing/likeness.js';
import { openVoices } from '../server/voices/index.js';
import { SAMPLE_RATE } from '../server/voices/model/kokoro.js';
import { toPhonemes } from '../server/voices/model/phonemes.js';
import { toSamples, trimSilence } from '../server/voices/model/waveform.js';
import { measure } from './testing/ffmpeg.js';

const MOST_MB = 600;

const modelsDir = process.env.MODELS_DIR ?? defaultModelsDir();
const voices = await openVoices({ modelsDir, processes: 2 });
after(voices.close);

const [{ voice: nora }] = COHOSTS;
const say = (spoken, voice = nora) => voices.speak({ voice, spoken, personal: true });
const secondsOf = (samples) => samples.length / SAMPLE_RATE;

test("the generator gives the published graph's waveform, from the same front", async (t) => {
  const compare = await openGeneratorComparison(modelsDir);
  for (const id of ['af_heart', 'bm_fable']) {
    const decibels = await compare({ voice: { id }, spoken: 'Stocks fell, then rose.' });
    t.diagnostic(`${id}: ${decibels.toFixed(1)} dB`);
    assert.ok(decibels > 40, `${id} agrees to ${decibels} dB`);
  }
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
    assert.ok(Math.abs(secondsOf(actual) - secondsOf(expected)) < 0.15, voice.id);
    // The front works in 8 bits, which now and then makes a sound 25 ms longer or shorter.
    // That leaves 12 to 20 dB, as a 2% change of speed does. Two different voices score about 0.
    const decibels = likenessDb(expected, actual);
    t.diagnostic(`${voice.id}: ${decibels.toFixed(1)} dB`);
    assert.ok(decibels > 8, `${voice.id} agrees to ${decibels} dB`);
  }
});

test('a blend sounds most like the voice that has the larger share', async (t) => {
  const [first, second] = [{ id: 'af_heart' }, { id: 'am_michael' }];
  const blends = [0.15, 0.85].map((weight) => ({ ...first, blend: { ...second, weight } }));
  const [a, b, mostlyA, mostlyB] = await Promise.all(
    [first, second, ...blends].map((voice) => say('Good morning.', voice)),
  );
  t.diagnostic(`two different voices: ${likenessDb(a, b).toFixed(1)} dB`);
  assert.notDeepEqual(mostlyA, a);
  assert.ok(likenessDb(mostlyA, a) > likenessDb(mostlyA, b));
  assert.ok(likenessDb(mostlyB, b) > likenessDb(mostlyB, a));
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

test('all of a long turn in the slowest voice is spoken, within the memory limit', async (t) => {
  const clause = 'the shares of the company closed a little higher on the day';
  const voice = { id: 'af_nicole', speed: 1 };
  const [one, four] = await Promise.all(
    [1, 4].map((n) => say(`${Array(n).fill(clause).join(', ')}.`, voice)),
  );
  const times = four.length / one.length;
  t.diagnostic(`${secondsOf(four)} s, ${peakMb(voices)} MB`);
  assert.ok(Math.abs(times - 4) < 0.5, `${times} times as long`);
  assert.ok(peakMb(voices) < MOST_MB, `${peakMb(voices)} MB`);
});

test('punctuation alone is silence, and an unknown voice is named', async () => {
  assert.equal((await say('…!')).length, 0);
  await assert.rejects(say('Hello.', { id: 'af_nobody' }), /no English voice "af_nobody"/);
});

test('memory stays within its limit over 100 varied sentences', async () => {
  const words = COHOSTS.flatMap(({ preview }) => preview.match(/[a-z]+/gi));
  const random = seededRandom('memory');
  // Short and hurried, to keep the test quick. bench/voices/memory.js voices real briefings.
  const sayAny = (_, i) =>
    say(
      sortedBy(words, random)
        .slice(0, 1 + (i % 4))
        .join(' '),
      { ...COHOSTS[i % COHOSTS.length].voice, speed: 6 },
    );
  await Promise.all(Array.from({ length: 100 }, sayAny));
  assert.ok(peakMb(voices) < MOST_MB, `${peakMb(voices)} MB`);
});

test('lines survive the death of every voice process', async () => {
  const expected = await say('Still here.');
  const lines = Promise.all([say('Still here.'), say('Still here.'), say('Still here.')]);
  await tick();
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
