import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { COHOSTS } from '#core/cohosts.js';
import { PAUSE_SECONDS } from '#core/pauses.js';
import { NO_THEME, OWN_THEME, THEMES } from '#core/themes.js';
import { CODEC_DELAY, SAMPLE_RATE, scaled } from '../server/audio/format.js';
import { decodeMp3 } from '../server/audio/mp3.js';
import { playlistText } from '../server/audio/playlist.js';
import { mixShow, sentencesFrom } from '../server/audio/testing/shows.js';
import { decodeFile } from '../server/music/decode.js';
import { bestLikeness, song, wavOf } from '../server/music/testing/songs.js';
import { clipsFromFile } from '../server/music/theme-file.js';
import { openVoices } from '../server/voices/index.js';
import { decode, levelDuring } from './testing/briefings.js';
import { ffmpegLog, measure } from './testing/ffmpeg.js';
import { scratchFolder } from './testing/server.js';

const LINE = 'Cisco slipped six percent, to sixty-two dollars.';
const FULL = { musicVolume: 1, bedVolume: 1 };
const SILENCE_DB = -90;

/** One real sentence from each cohost. */
let takes;

before(async () => {
  const voices = await openVoices({ modelsDir: process.env.MODELS_DIR, processes: 1 });
  const speak = ({ voice }) => voices.speak({ voice, spoken: LINE, startBy: 0 });
  takes = await Promise.all(COHOSTS.map(speak)).finally(voices.close);
});

const near = (value, target, margin, what) =>
  assert.ok(Math.abs(value - target) <= margin, `${what} is ${value}, not ${target} ±${margin}`);
const atMost = (value, limit, what) =>
  assert.ok(value <= limit, `${what} is ${value}, over ${limit}`);

const folder = scratchFolder();

/** Each show takes the place of the one before. */
async function mixToFile(sentences, music) {
  const show = await mixShow(sentences, music);
  const file = join(folder, 'show.mp3');
  writeFileSync(file, show.mp3);
  return { ...show, file };
}

const muted = (sentences) =>
  sentences.map((sentence) => ({ ...sentence, samples: new Int16Array(sentence.samples.length) }));

const evenlySpaced = (sentences) =>
  sentences.map((each) => ({ ...each, pause: PAUSE_SECONDS.subject }));

/** Mixes two chapters, and gives the level of each part of the decoded show. */
async function levelsOf(music) {
  const sentences = evenlySpaced(sentencesFrom(takes, 5));
  const { file, times, durationMs } = await mixToFile(sentences, music);
  const samples = decode(file);
  const level = (startMs, endMs) => levelDuring(samples, { startMs, endMs });
  const [first, , third, fourth, last] = times;
  return {
    intro: level(0, first.startMs - 60),
    bed: level(third.endMs + 80, fourth.startMs - 80),
    speech: level(fourth.startMs, fourth.endMs),
    sting: level(fourth.endMs + 420, last.startMs - 80),
    outro: level(last.endMs + 1000, durationMs),
  };
}

async function assertPodcastLevel(music) {
  const { file } = await mixToFile(sentencesFrom(takes, 8), music);
  const { lufs, truePeak } = measure(file);
  near(lufs, -16, 1, 'loudness');
  atMost(truePeak, -1, 'true peak');
}

for (const { id: themeTrackId, leads, drums } of THEMES) {
  describe(`the theme "${themeTrackId}"`, () => {
    test('measures -16 LUFS ±1 with true peak at most -1 dB, with each lead', async () => {
      const remixed = (remix) => ({ themeTrackId, remixes: { [themeTrackId]: remix } });
      await assertPodcastLevel({ themeTrackId });
      await assertPodcastLevel({ ...remixed({ lead: leads[1], drums: !drums }), mood: 'down' });
      await assertPodcastLevel({ ...remixed({ lead: leads[2] }), ...FULL, introLength: 'full' });
    });

    test('keeps a full bed at least 18 dB under speech, in its loudest three seconds', async () => {
      const bedAlone = { themeTrackId, ...FULL, introVolume: 0, outroVolume: 0, stings: false };
      const { loudest } = measure((await mixToFile(muted(sentencesFrom(takes, 7)), bedAlone)).file);
      near(-16 - loudest, 21, 3, 'the distance from speech to the bed');
    });
  });
}

test('a show with no music is at the same level', () =>
  assertPodcastLevel({ themeTrackId: NO_THEME }));

test('there is silence outside the speech with no theme, or with all music at 0', async () => {
  for (const off of [{ themeTrackId: NO_THEME }, { musicVolume: 0 }]) {
    const { speech, ...music } = await levelsOf({ ...FULL, ...off });
    near(speech, -16, 3, 'speech');
    for (const [part, level] of Object.entries(music)) atMost(level, SILENCE_DB, part);
  }
});

test('each slider sets its own part alone, and silences it at 0', async () => {
  const full = await levelsOf({ bedVolume: 1 });
  for (const own of ['intro', 'outro', 'bed']) {
    const halved = await levelsOf({ bedVolume: 1, [`${own}Volume`]: 0.5 });
    for (const [part, level] of Object.entries(halved)) {
      near(level, full[part] - (part === own ? 6 : 0), 0.3, `${part} with ${own} at a half`);
    }
    atMost((await levelsOf({ [`${own}Volume`]: 0 }))[own], SILENCE_DB, `${own} at 0`);
  }
});

test('the intro plays alone and ducks under the first words, and the outro rises', async () => {
  const { file, times, durationMs } = await mixToFile(muted(sentencesFrom(takes, 4)));
  const samples = decode(file);
  const level = (startMs, seconds) =>
    levelDuring(samples, { startMs, endMs: startMs + 1000 * seconds });
  const [{ startMs }, { endMs }] = [times[0], times.at(-1)];
  near(level(0, 2), -17.5, 3, 'the intro');
  near(level(0, 2) - level(startMs, 2), 16, 3, 'the duck');
  atMost(level(endMs - 1000, 1), SILENCE_DB, 'music under the last words');
  atMost(level(endMs + 300, 0.4) + 3, level(endMs + 1500, 2), "the outro's start");
  atMost(level(durationMs - 100, 0.1), -60, 'the last moment');
});

describe("a listener's own music", () => {
  const wav = join(folder, 'song.wav');

  test('is read from every format, in stereo at 44.1 kHz', async () => {
    const samples = song({ seconds: 3 });
    writeFileSync(wav, wavOf(song({ seconds: 3, rate: 44_100 }), 44_100));
    for (const [name, ...options] of [
      ...['mp3', 'm4a', 'flac', 'ogg', 'opus'].map((format) => [`song.${format}`]),
      ['24-bit.wav', '-c:a', 'pcm_s24le'],
      ['lossless.m4a', '-c:a', 'alac'],
      ['fragments.m4a', '-movflags', 'empty_moov', '-frag_duration', '1000000'],
    ]) {
      const file = join(folder, name);
      execFileSync('ffmpeg', ['-v', 'error', '-i', wav, '-ac', '2', ...options, file]);
      const decoded = await decodeFile(new Uint8Array(readFileSync(file)));
      near(decoded.length / SAMPLE_RATE, 3, 0.1, `the length of ${name}`);
      assert.ok(bestLikeness(samples.subarray(SAMPLE_RATE), decoded, 1) > 0.95, name);
    }
  });

  test('measures -16 LUFS ±1 with true peak at most -1 dB, from a quiet file or a loud one', async () => {
    const samples = song({ seconds: 20 });
    for (const level of [scaled(samples, 0.01), samples.map((sample) => Math.tanh(30 * sample))]) {
      writeFileSync(wav, wavOf(level));
      const own = { themeTrackId: OWN_THEME, clips: await clipsFromFile(wav) };
      await assertPodcastLevel(own);
      await assertPodcastLevel({ ...own, ...FULL, introLength: 'full' });
    }
  });
});

test('every cohost is as loud as every other', async () => {
  const { file, times } = await mixToFile(sentencesFrom(takes, takes.length), {
    themeTrackId: NO_THEME,
  });
  const levels = times.map((span) => measure(file, span).lufs);
  atMost(Math.max(...levels) - Math.min(...levels), 0.6, `the spread of ${levels}`);
});

describe('a ten-minute show', () => {
  let show;
  let samples;
  let sentences;
  before(async () => {
    const average = takes.reduce((sum, take) => sum + take.length, 0) / takes.length / SAMPLE_RATE;
    sentences = sentencesFrom(takes, Math.ceil(600 / (average + 0.5)));
    show = await mixToFile(sentences, { bedVolume: 1 });
    samples = decode(show.file);
  });

  /** How far from `startMs` the decoded audio best matches the take, within 100 ms either way. */
  function offsetMs(take, startMs) {
    const [expected, reach] = [Math.round((startMs * SAMPLE_RATE) / 1000), SAMPLE_RATE / 10];
    const matches = Array.from({ length: 2 * reach }, (_, shift) => {
      let sum = 0;
      for (let i = 0; i < SAMPLE_RATE; i++) sum += take[i] * samples[expected - reach + shift + i];
      return sum;
    });
    return ((matches.indexOf(Math.max(...matches)) - reach) * 1000) / SAMPLE_RATE;
  }

  test('has each sentence where its time says, to the end', () => {
    assert.ok(show.times.at(-1).endMs > 600_000);
    for (const index of [0, sentences.length >> 1, sentences.length - 1]) {
      const offset = offsetMs(sentences[index].samples, show.times[index].startMs);
      near(offset, 0, 2, `the offset of sentence ${index} in ms`);
    }
    near((samples.length * 1000) / SAMPLE_RATE, show.durationMs, 1, 'the duration');
  });

  test('measures -16 LUFS ±1 with true peak at most -1 dB', () => {
    const { lufs, truePeak } = measure(show.file);
    near(lufs, -16, 1, 'loudness');
    atMost(truePeak, -1, 'true peak');
  });

  test('streams the very samples of its MP3, with nothing for a player to repair', () => {
    for (const { index, bytes } of show.pieces) writeFileSync(join(folder, `${index}.ts`), bytes);
    const playlist = join(folder, 'live.m3u8');
    writeFileSync(playlist, playlistText(show.pieces, { ended: true }));
    assert.doesNotMatch(ffmpegLog(playlist), /corrupt|continuity|discontinu|invalid|non-monoton/i);
    assert.ok(Buffer.from(decode(playlist).buffer).equals(Buffer.from(samples.buffer)));
  });

  test('is read the same way by ffmpeg and by mpg123', async () => {
    const raw = join(folder, 'show.f32');
    execFileSync('ffmpeg', ['-v', 'error', '-i', show.file, '-f', 'f32le', raw]);
    const [one, other] = [new Float32Array(readFileSync(raw).buffer), await decodeMp3(show.mp3)];
    const furthest = other.reduce(
      (most, sample, i) => Math.max(most, Math.abs(sample - one[i + CODEC_DELAY])),
      0,
    );
    atMost(furthest, 0.001, 'the largest difference');
  });
});
