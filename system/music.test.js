import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { COHOSTS } from '#core/cohosts.js';
import { NO_THEME, THEMES } from '#core/themes.js';
import { CODEC_DELAY, SAMPLE_RATE } from '../server/audio/format.js';
import { decodeMp3 } from '../server/audio/mp3.js';
import { playlistText } from '../server/audio/playlist.js';
import { mixShow, sentencesFrom } from '../server/audio/testing/shows.js';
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
  sentences.map(({ samples, after }) => ({ samples: new Int16Array(samples.length), after }));

/** Mixes two chapters, and gives the level of each part of the decoded show. */
async function levelsOf(music) {
  const [a, b] = takes;
  const turn = { samples: b, after: 'turn' };
  const sentences = [
    { samples: a, after: 'start' },
    turn,
    turn,
    turn,
    { ...turn, after: 'chapter' },
  ];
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

for (const { id } of [...THEMES, { id: NO_THEME }]) {
  describe(`the theme "${id}"`, () => {
    test('measures -16 LUFS ±1 with true peak at most -1 dB, on up and down days', async () => {
      for (const mood of ['up', 'down']) {
        const { file } = await mixToFile(sentencesFrom(takes, 8), { themeTrackId: id, mood });
        const { lufs, truePeak } = measure(file);
        near(lufs, -16, 1, `loudness on a day that is ${mood}`);
        atMost(truePeak, -1, 'true peak');
      }
    });

    test('does not clip with speech over everything at full volume', async () => {
      const { file } = await mixToFile(sentencesFrom(takes, 8), { themeTrackId: id, ...FULL });
      atMost(measure(file).truePeak, -1, 'true peak');
    });

    test('is silent outside the speech when all music is at 0', async () => {
      const { speech, ...music } = await levelsOf({ themeTrackId: id, ...FULL, musicVolume: 0 });
      near(speech, -16, 3, 'speech');
      for (const [part, level] of Object.entries(music)) atMost(level, SILENCE_DB, part);
    });

    if (id === NO_THEME) return;

    test('keeps a full bed at least 18 dB under speech, in its loudest three seconds', async () => {
      const sentences = sentencesFrom(takes, 8).map((sentence) => ({ ...sentence, after: 'turn' }));
      const speech = measure((await mixToFile(sentences, { themeTrackId: NO_THEME })).file).lufs;
      for (const mood of ['up', 'down']) {
        const bedAlone = { themeTrackId: id, mood, ...FULL, introVolume: 0, outroVolume: 0 };
        const { loudest } = measure((await mixToFile(muted(sentences), bedAlone)).file);
        near(speech - loudest, 21, 3, 'the distance from speech to the bed');
      }
    });

    test('gives each slider its own part alone, and silence at 0', async () => {
      const full = await levelsOf({ themeTrackId: id, ...FULL, musicVolume: 0.8 });
      for (const own of ['intro', 'outro', 'bed']) {
        for (const volume of [0.5, 0]) {
          const music = { themeTrackId: id, bedVolume: 1, [`${own}Volume`]: volume };
          for (const [part, level] of Object.entries(await levelsOf(music))) {
            const what = `${part} with ${own} at ${volume}`;
            if (part !== own) near(level, full[part], 0.3, what);
            else if (volume === 0) atMost(level, SILENCE_DB, what);
            else near(level, full[part] - 6, 0.3, what);
          }
        }
      }
    });

    test('plays its intro alone, ducks under the first words, and rises after the last', async () => {
      const sentences = muted(sentencesFrom(takes, 4));
      const { file, times, durationMs } = await mixToFile(sentences, { themeTrackId: id });
      const samples = decode(file);
      const level = (startMs, seconds) =>
        levelDuring(samples, { startMs, endMs: startMs + 1000 * seconds });
      const [{ startMs }, { endMs }] = [times[0], times.at(-1)];
      near(level(0, 3.5), -17.5, 3, 'the intro');
      near(level(0, 3.5) - level(startMs, 2), 16, 3, 'the duck');
      atMost(level(endMs - 1000, 1), SILENCE_DB, 'music under the last words');
      atMost(level(endMs + 300, 0.4) + 3, level(endMs + 1500, 2), "the outro's start");
      atMost(level(durationMs - 100, 0.1), -60, 'the last moment');
    });
  });
}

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
    sentences = sentencesFrom(takes, Math.ceil(600 / (average + 0.6)));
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
