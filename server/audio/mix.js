import { DEFAULT_MUSIC, gapsFor } from '#core/themes.js';
import { startBroadcast } from './broadcast.js';
import { cueMusic } from './cues.js';
import { CODEC_DELAY, FILE_RATE, SAMPLE_RATE, scaled, toSamples } from './format.js';
import { levelled } from './level.js';
import { createTimeline } from './timeline.js';

/** With the pauses counted and after encoding, a show then measures -16 LUFS. */
const SENTENCE_LUFS = -15.1;

/** Fades a sentence's ends, so that a cut in the middle of a wave cannot click. */
const EDGE = toSamples(0.004);

/** Where a player finds a sample of the timeline. */
const playedMs = (sample) => Math.round(1000 * (sample / SAMPLE_RATE + CODEC_DELAY / FILE_RATE));

/**
 * Mixes a show as its sentences arrive. Await each `add` before the next call.
 * The same input always gives the same bytes and the same pieces.
 */
export async function startMix({ music = DEFAULT_MUSIC, mood, onPiece = () => {} }) {
  const gaps = gapsFor(music);
  const firstWord = toSamples(gaps.start);
  const timeline = createTimeline();
  const cancelled = new AbortController();
  const [cues, broadcast] = await Promise.all([
    cueMusic({ timeline, music, mood, firstWord }),
    startBroadcast({ render: timeline.render, onPiece, signal: cancelled.signal }),
  ]);
  let lastWord = null;
  // Nothing starts within the shortest pause, so that much more can be published at once.
  const settled = () => (lastWord === null ? firstWord : lastWord + toSamples(gaps.sentence));
  await broadcast.advance(settled());

  return {
    async add({ samples, after }) {
      const pause = after === 'start' ? gaps.sentence : gaps[after];
      const start = lastWord === null ? firstWord : lastWord + toSamples(pause);
      const end = start + samples.length;
      if (lastWord !== null && after === 'chapter') await cues.sting(settled(), start);
      const edge = Math.min(EDGE, Math.floor(samples.length / 3));
      timeline.place({
        samples: await levelled(scaled(samples, 1 / 32768), SENTENCE_LUFS),
        start,
        envelopes: [
          [
            [start, 0],
            [start + edge, 1],
            [end - edge, 1],
            [end, 0],
          ],
        ],
      });
      lastWord = end;
      await broadcast.advance(settled());
      return { startMs: playedMs(start), endMs: playedMs(end) };
    },
    async finish() {
      const end = (lastWord ?? firstWord) + toSamples(gaps.end);
      await cues.outro(settled());
      return broadcast.finish(end);
    },
    cancel: () => cancelled.abort(),
  };
}

/** Mixes a throwaway show, so that the first listener does not wait for cold code. */
export async function warmMixer() {
  const mix = await startMix({});
  const samples = Int16Array.from({ length: toSamples(4) }, (_, i) => (i % 120) ** 2 - 4800);
  await mix.add({ samples, after: 'start' });
  await mix.add({ samples, after: 'chapter' });
  await mix.finish();
}
