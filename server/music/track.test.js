import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLIP_PARTS, CLIP_SECONDS, clipsSchema } from '#core/music/clips.js';
import { cutAt, excerptFor, excerptSchema, lastBeatFor } from '#core/music/cuts.js';
import { SAMPLE_RATE, scaled, toSamples } from '../audio/format.js';
import { loudnessOf } from '../audio/loudness.js';
import { decodeMusic } from '../audio/recordings.js';
import { makeClip } from './clip.js';
import { likeness, song } from './testing/songs.js';
import { trackOf } from './track.js';

const samples = song({ seconds: 32, bpm: 100, start: 0.3, chorus: 16 });
const track = await trackOf(samples);

const heard = async (excerpt) => decodeMusic(Buffer.from(await makeClip(excerpt), 'base64'));
const peakOf = (stretch) => Math.max(...stretch.map(Math.abs));

const isJustBefore = (time, stroke) => time <= stroke && time > stroke - 0.04;

test('beats fall just before the drum, not between its strokes, at any tempo', async () => {
  for (const bpm of [84, 117, 143]) {
    const beats = (await trackOf(song({ seconds: 12, bpm, start: 0.1 }))).beats.slice(0, -1);
    assert.ok(beats.length >= Math.floor(bpm / 5) - 1, `${beats.length} beats at ${bpm} bpm`);
    beats.forEach((time, beat) => {
      assert.ok(isJustBefore(time, 0.1 + (beat * 60) / bpm), `${time} s at ${bpm} bpm`);
    });
  }
});

test('the intro is proposed where the chorus enters, the outro at the end, the sting apart', () => {
  const [intro, sting, outro] = CLIP_PARTS.map((part) => cutAt(track, part, track.proposal[part]));
  assert.ok(isJustBefore(intro.start, 9.9), `the intro starts at ${intro.start}`);
  assert.equal(outro.end, track.seconds);
  assert.ok(outro.end - outro.start > 5.8);
  assert.ok(sting.start >= intro.end && sting.end <= outro.start);
});

test('a clip is the music from its beat, faded at both ends and levelled', async () => {
  for (const [part, beat] of [
    ['intro', 0],
    ['sting', 7],
    ['outro', 33],
  ]) {
    const { start, end } = cutAt(track, part, beat);
    const clip = await heard(excerptFor(track, part, beat));
    assert.ok(likeness(clip.subarray(0, SAMPLE_RATE), samples, toSamples(start)) > 0.9, part);
    assert.ok(Math.abs(clip.length / SAMPLE_RATE - (end - start)) < 0.08);
    assert.ok(Math.abs(loudnessOf(clip) + 15) < 1, `${part} is at ${loudnessOf(clip)} LUFS`);
    assert.ok(peakOf(clip.subarray(0, 12)) < 0.02 && peakOf(clip.subarray(-2000)) < 0.02);
  }
});

test('wherever a part is moved, its excerpt is one that the server takes', () => {
  for (const part of CLIP_PARTS) {
    for (let beat = 0; beat <= lastBeatFor(track, part); beat++) {
      const { seconds } = excerptSchema.parse(excerptFor(track, part, beat));
      assert.ok(seconds >= CLIP_SECONDS[part] / 2 && seconds <= CLIP_SECONDS[part]);
    }
  }
});

test('a very quiet copy with silence after it is cut in the same places', async () => {
  const padded = new Float32Array(toSamples(40));
  padded.set(scaled(samples, 0.01));
  assert.deepEqual((await trackOf(padded)).proposal, track.proposal);
});

test('a three-second jingle gives all three clips', async () => {
  const jingle = await trackOf(song({ seconds: 3, start: 0 }));
  const clipOf = async (part) => [
    part,
    await makeClip(excerptFor(jingle, part, jingle.proposal[part])),
  ];
  const clips = clipsSchema.parse(Object.fromEntries(await Promise.all(CLIP_PARTS.map(clipOf))));
  assert.equal(clips.intro.length, clips.outro.length);
});

test('a part that is moved into a silence is refused by name', async () => {
  const paused = await trackOf(song({ seconds: 12 }).fill(0, toSamples(3), toSamples(9)));
  await assert.rejects(makeClip(excerptFor(paused, 'sting', 7)), /silent where the sting is/);
});
