import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeFile } from './decode.js';
import { readTrack } from './read-track.js';
import { likeness, song, wavOf } from './testing/songs.js';
import { clipsFromFile } from './theme-file.js';

const file = wavOf(song({ seconds: 3 }));
const decoded = (bytes) => decodeFile(new Uint8Array(bytes));

test('a file at another rate, with samples that are not numbers, reads as the same music', async () => {
  const samples = song({ seconds: 3, rate: 44_100 });
  samples.set([NaN, Infinity], 50_000);
  assert.ok(likeness(song({ seconds: 3 }), await decoded(wavOf(samples, 44_100))) > 0.99);
});

test('a header with no audio after it is called damaged', async () => {
  for (const bytes of [file.subarray(0, 44), Buffer.from('fLaC'.padEnd(999))]) {
    await assert.rejects(decoded(bytes), { code: 'damaged_audio' });
  }
});

test('a small file that plays for too long is refused', async () => {
  await assert.rejects(decoded(wavOf(new Float32Array(6020), 10)), /limit of 10 minutes/);
});

test('a decoder that passes its time or its memory is stopped', async () => {
  for (const limit of [{ timeoutMs: 1 }, { memoryBytes: 2 ** 20 }]) {
    await assert.rejects(readTrack([file], limit), /too much time or memory/);
  }
});

test('a theme file that cannot be used is named, with the cause', async () => {
  await assert.rejects(clipsFromFile('lost.mp3'), /Cannot use lost\.mp3 .* no such file/);
  await assert.rejects(clipsFromFile(import.meta.filename), /test\.js .* not MP3, M4A/);
});
