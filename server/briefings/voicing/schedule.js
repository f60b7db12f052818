import { cohostById } from '#core/cohosts.js';
import { estimateSeconds } from '#core/speech/index.js';
import { DEFAULT_MUSIC, gapsFor } from '#core/themes.js';
import { toSamples } from '../../audio/format.js';
import { splitIntoClauses } from '../../voices/model/split-text.js';

const FASTEST_PLAYBACK = 2;

/** Seconds that one process needs for a second of speech, while it shares the cores. */
const VOICING_COST = 1.2;

function boundaryBefore(segment, previous) {
  if (!previous) return 'start';
  return segment.chapter.index === previous.chapter.index ? 'turn' : 'chapter';
}

/** The clauses' samples in a row, each followed by its pause. */
async function joined(clauses) {
  const voiced = await Promise.all(clauses.map(({ samples }) => samples));
  const lengths = voiced.map(({ length }, i) => length + toSamples(clauses[i].pauseSeconds));
  const sentence = new Int16Array(lengths.reduce((sum, length) => sum + length));
  let at = 0;
  for (const [i, samples] of voiced.entries()) {
    sentence.set(samples, at);
    at += lengths[i];
  }
  return sentence;
}

/**
 * Asks for every sentence as soon as it is written, and writes `{segment, after, voiced}` to `lines`.
 * A sentence too long for one process to finish before it is due goes to several, a clause each.
 * That depends only on its place in the script, so a second attempt sounds like the first.
 */
export async function requestLines({ chapters, music = DEFAULT_MUSIC, voices, signal }, lines) {
  const gaps = gapsFor(music);
  const startedAt = Date.now();
  const script = [];
  let showSeconds = 0;

  function request({ spoken, personal }, cohost, isVoicedAhead) {
    const dueSeconds = showSeconds / FASTEST_PLAYBACK;
    const costOf = (words) => estimateSeconds(words, cohost) * VOICING_COST;
    const longest = isVoicedAhead ? Infinity : (spoken.length * dueSeconds) / costOf(spoken);
    return joined(
      splitIntoClauses(spoken, longest).map(({ text, pauseSeconds }) => {
        const startBy = startedAt + 1000 * (dueSeconds - costOf(text));
        const line = { voice: cohost.voice, spoken: text, personal, startBy, signal };
        return { samples: voices.speak(line), pauseSeconds };
      }),
    );
  }

  for await (const segments of chapters) {
    for (const segment of segments) {
      const cohost = cohostById(segment.speaker);
      for (const [place, sentence] of segment.sentences.entries()) {
        const after = place > 0 ? 'sentence' : boundaryBefore(segment, script.at(-1));
        showSeconds += gaps[after];
        const voiced = request(sentence, cohost, segment.chapter.kind === 'opening');
        // Its failure is met when its turn comes, or never, if an earlier line fails.
        voiced.catch(() => {});
        lines.write({ segment: script.length, after, voiced });
        showSeconds += estimateSeconds(sentence.spoken, cohost);
      }
      script.push(segment);
    }
  }
  lines.end();
}
