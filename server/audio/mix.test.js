import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_MUSIC, gapsFor, NO_THEME } from '#core/themes.js';
import { CODEC_DELAY, FILE_RATE } from './format.js';
import { startMix } from './mix.js';
import { decodeMp3 } from './mp3.js';
import { playlistText, TARGET_SECONDS } from './playlist.js';
import { babble, mixShow, sentencesFrom } from './testing/shows.js';

const FRAME_BYTES = 432;
const greetings = sentencesFrom([babble(3.5)], 2);
const secondsOf = (pieces) => pieces.reduce((sum, { seconds }) => sum + seconds, 0);

test('the intro is published before any speech arrives', async () => {
  const pieces = [];
  await startMix({ onPiece: (piece) => pieces.push(piece) });
  assert.ok(secondsOf(pieces) > gapsFor(DEFAULT_MUSIC).start - 0.15);
});

test('every word is published by the time add resolves, in pieces that HLS allows', async () => {
  const sentence = fc.record({
    seconds: fc.double({ min: 0.15, max: 5, noNaN: true }),
    pause: fc.constantFrom(0.16, 0.62),
  });
  const show = [
    fc.constantFrom('jazz', NO_THEME),
    fc.array(sentence, { minLength: 1, maxLength: 3 }),
  ];
  await fc.assert(
    fc.asyncProperty(...show, async (themeTrackId, sentences) => {
      const pieces = [];
      const music = { ...DEFAULT_MUSIC, themeTrackId };
      const mix = await startMix({ music, onPiece: (piece) => pieces.push(piece) });
      for (const { seconds, pause } of sentences) {
        const { endMs } = await mix.add({ samples: babble(seconds), pause });
        assert.ok(secondsOf(pieces) * 1000 >= endMs);
      }
      const { durationMs } = await mix.finish();
      assert.equal(Math.round(secondsOf(pieces) * 1000), durationMs);
      pieces.forEach(({ index, seconds }, i) => {
        assert.equal(index, i);
        assert.ok(seconds > 0.1 && Math.round(seconds) <= TARGET_SECONDS, `${seconds} s`);
      });
    }),
    { seed: 6, numRuns: 12 },
  );
});

test('a sentence follows its own pause, and a chapter the gap that its music needs', async () => {
  const sentences = [{ nextPause: 0.16 }, { pause: 0.16 }, { pause: 0.6 }, { startsChapter: true }];
  const pausesWith = async (music) => {
    const voiced = sentences.map((sentence) => ({ ...sentence, samples: babble(0.5) }));
    const { times } = await mixShow(voiced, { outroVolume: 0, ...music });
    return times.slice(1).map(({ startMs }, i) => startMs - times[i].endMs);
  };
  assert.deepEqual(await pausesWith({ stings: false }), [160, 600, 800]);
  assert.deepEqual(await pausesWith({ stings: true }), [160, 600, 1600]);
});

test('keeping the stream alive lengthens a pause only when nothing was kept back', async () => {
  async function pauseAfterWaiting(keptSeconds) {
    const pieces = [];
    const onPiece = (piece) => pieces.push(piece);
    const mix = await startMix({ onPiece, secondsToKeep: () => keptSeconds });
    const { endMs } = await mix.add({ samples: babble(2) });
    const before = pieces.length;
    for (let wait = 0; wait < 8; wait++) await mix.keepAlive();
    assert.equal(pieces.length, before + 8);
    return (await mix.add({ samples: babble(1), pause: 0.3 })).startMs - endMs;
  }
  assert.equal(await pauseAfterWaiting(1), 300);
  assert.ok(Math.abs((await pauseAfterWaiting(0)) - (280 + 8 * 108)) <= 36);
});

test('a sentence is heard from its startMs to its endMs', async () => {
  const { mp3, times } = await mixShow(greetings.slice(0, 1), { themeTrackId: NO_THEME });
  const samples = await decodeMp3(mp3);
  const loud = (sample) => Math.abs(sample) > 0.02;
  const msAt = (index) => ((index + CODEC_DELAY) * 1000) / FILE_RATE;
  assert.ok(Math.abs(msAt(samples.findIndex(loud)) - times[0].startMs) < 10);
  assert.ok(Math.abs(msAt(samples.findLastIndex(loud)) - times[0].endMs) < 10);
});

test('the same input gives the same bytes, even while another show is mixed', async () => {
  const music = { themeTrackId: 'funk', bedVolume: 1 };
  const [first, second] = await Promise.all([mixShow(greetings, music), mixShow(greetings, music)]);
  assert.deepEqual(first, second);
});

test('a down day sounds different, unless the market is not followed', async () => {
  const mp3Of = async (music) => (await mixShow([], { outroVolume: 0, ...music })).mp3;
  const up = await mp3Of({ mood: 'up' });
  assert.ok(!up.equals(await mp3Of({ mood: 'down' })));
  assert.ok(up.equals(await mp3Of({ mood: 'down', followMarket: false })));
});

test('every frame has the same size, so a player seeks exactly', async () => {
  const { mp3 } = await mixShow(greetings);
  assert.equal(mp3.length % FRAME_BYTES, 0);
  for (let at = 0; at < mp3.length; at += FRAME_BYTES) {
    assert.equal(mp3.toString('hex', at, at + 3), 'fffb78');
  }
});

test('an empty or silent sentence is mixed as silence', async () => {
  const sentences = sentencesFrom([new Int16Array(0), new Int16Array(9000)], 2);
  const { mp3 } = await mixShow(sentences, { themeTrackId: NO_THEME });
  assert.ok((await decodeMp3(mp3)).every((sample) => sample === 0));
});

test('after cancel, nothing more is published', async () => {
  const indexes = [];
  const mix = await startMix({ onPiece: ({ index }) => indexes.push(index) });
  const before = [...indexes];
  const adding = mix.add(greetings[0]);
  mix.cancel();
  await assert.rejects(adding, { name: 'AbortError' });
  await assert.rejects(mix.finish(), { name: 'AbortError' });
  assert.deepEqual(indexes, before);
});

test('a piece that cannot be saved fails the mix', async () => {
  await assert.rejects(
    startMix({ onPiece: () => Promise.reject(new Error('disk full')) }),
    /disk full/,
  );
});

test('a playlist starts from the beginning, and ends only when the show has', () => {
  const pieces = [{ index: 0, seconds: 1.908 }];
  const growing = playlistText(pieces, { ended: false });
  assert.match(growing, /^#EXTM3U\n.*TYPE:EVENT\n.*TIME-OFFSET=0\n#EXTINF:1\.908,\n0\.ts\n$/s);
  assert.equal(playlistText(pieces, { ended: true }), `${growing}#EXT-X-ENDLIST\n`);
});
