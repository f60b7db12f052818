import { PAUSE_SECONDS } from '#core/pauses.js';
import { musicSchema } from '#core/themes.js';
import { SAMPLE_RATE, toSamples } from '../format.js';
import { startMix } from '../mix.js';

/** A buzz in syllables, with a voice's peaky wave. `peak` runs from 0 to 1. */
export const babble = (seconds, { peak = 0.5, hertz = 140 } = {}) =>
  Int16Array.from({ length: toSamples(seconds) }, (_, i) => {
    const sincePulse = (i / SAMPLE_RATE) % (1 / hertz);
    const syllable = Math.abs(Math.sin((4 * Math.PI * i) / SAMPLE_RATE + 1));
    return 32767 * peak * syllable * Math.exp(-250 * sincePulse) * Math.cos(4000 * sincePulse);
  });

/** A show of `count` sentences, going round `takes`: two a turn, and two turns a chapter. */
export const sentencesFrom = (takes, count) =>
  Array.from({ length: count }, (_, i) => ({
    samples: takes[i % takes.length],
    pause: i % 2 ? PAUSE_SECONDS.sentence : PAUSE_SECONDS.remark,
    startsChapter: i > 0 && i % 4 === 0,
  }));

export async function mixShow(sentences, { mood, clips, firstWord, ...music } = {}) {
  const [pieces, times] = [[], []];
  const onPiece = (piece) => pieces.push(piece);
  const mix = await startMix({ music: musicSchema.parse(music), mood, clips, firstWord, onPiece });
  for (const sentence of sentences) times.push(await mix.add(sentence));
  return { ...(await mix.finish()), pieces, times };
}
