import { DEFAULT_MUSIC, gapsFor } from '#core/themes.js';
import { cueMusic } from './cues.js';
import { CODEC_DELAY, FILE_RATE, SAMPLE_RATE, scaled, toSamples } from './format.js';
import { levelled } from './level.js';
import { startStream } from './stream.js';
import { createTimeline } from './timeline.js';

/** With the pauses counted and after encoding, a show then measures -16 LUFS. */
const SENTENCE_LUFS = -15.1;

/** Fades a sentence's ends, so that a cut in the middle of a wave cannot click. */
const EDGE = toSamples(0.004);

/** From a chapter's last word to the sting or the outro. */
const BEFORE_MUSIC_SECONDS = 0.28;

/** Where a player finds a sample of the timeline. */
const playedMs = (sample) => Math.round(1000 * (sample / SAMPLE_RATE + CODEC_DELAY / FILE_RATE));

async function speechClip(samples, start) {
  const end = start + samples.length;
  const edge = Math.min(EDGE, Math.floor(samples.length / 3));
  const fades = [
    [start, 0],
    [start + edge, 1],
    [end - edge, 1],
    [end, 0],
  ];
  const speech = await levelled(scaled(samples, 1 / 32768), SENTENCE_LUFS);
  return { samples: speech, start, envelopes: [fades] };
}

/**
 * Mixes a show as its sentences arrive. Await each call before the next. The same input always
 * gives the same bytes. `secondsToKeep(mixedSeconds)` says how much to leave unpublished.
 */
export async function startMix(options) {
  const { music = DEFAULT_MUSIC, clips, mood, earlierPieces, onPiece = () => {} } = options;
  const gaps = gapsFor(music);
  const { firstWord = toSamples(gaps.start), secondsToKeep = () => 0 } = options;
  const timeline = createTimeline();
  const cancelled = new AbortController();
  const [cues, stream] = await Promise.all([
    cueMusic({ timeline, music, clips, mood, firstWord }),
    startStream({ render: timeline.render, earlierPieces, onPiece, signal: cancelled.signal }),
  ]);
  const stingAlone = toSamples(gaps.chapter - BEFORE_MUSIC_SECONDS);
  let lastWord = null;

  const after = (seconds) =>
    Math.max(stream.position(), lastWord === null ? firstWord : lastWord + toSamples(seconds));
  const advance = (end) => stream.advance(end, secondsToKeep(end / SAMPLE_RATE));
  await advance(firstWord);

  return {
    /**
     * Adds a sentence after `pause` seconds, or after a chapter's gap, and not before the sample
     * `notBefore`. The pause that will follow it is published with it, so that a player that
     * catches up with the voices waits there, and not in the middle of a word.
     */
    async add({
      samples,
      pause = 0,
      startsChapter,
      nextPause = BEFORE_MUSIC_SECONDS,
      notBefore = 0,
    }) {
      const natural = startsChapter ? after(BEFORE_MUSIC_SECONDS) + stingAlone : after(pause);
      const start = Math.max(natural, notBefore);
      if (startsChapter) await cues.sting(start - stingAlone, start);
      timeline.place(await speechClip(samples, start));
      lastWord = start + samples.length;
      await advance(after(nextPause));
      return { start, startMs: playedMs(start), endMs: playedMs(lastWord) };
    },

    /** Publishes one more tiny piece, lengthening the pause only if nothing was kept back. */
    async keepAlive({ notBefore = 0 } = {}) {
      if (notBefore > stream.position()) await advance(notBefore);
      await stream.advanceALittle();
    },

    async finish({ notBefore = 0 } = {}) {
      const outro = Math.max(after(BEFORE_MUSIC_SECONDS), notBefore);
      await cues.outro(outro);
      return stream.finish(outro + toSamples(gaps.end - BEFORE_MUSIC_SECONDS));
    },

    cancel: () => cancelled.abort(),
  };
}

/** Mixes a throwaway show, so that the first listener does not wait for cold code. */
export async function warmMixer() {
  const mix = await startMix({});
  const samples = Int16Array.from({ length: toSamples(4) }, (_, i) => (i % 120) ** 2 - 4800);
  await mix.add({ samples });
  await mix.add({ samples, startsChapter: true });
  await mix.finish();
}
