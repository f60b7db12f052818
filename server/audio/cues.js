import { builtInTheme, DUCK, gainsFor, readingFor } from '#core/themes.js';
import { toSamples } from './format.js';
import { lengthOf, loadRecording } from './recordings.js';

/** An envelope from `[seconds after sample, gain]` pairs. */
const around = (sample, ...points) =>
  points.map(([seconds, gain]) => [sample + toSamples(seconds), gain]);

/** Lays a theme on the timeline: the intro and the bed now, stings and the outro when called. */
export async function cueMusic({ timeline, music, mood, firstWord }) {
  const gains = gainsFor(music);
  const theme = [builtInTheme(music.themeTrackId).id, readingFor(music, mood)];
  const bedEnvelopes = [];

  async function cue(part, clip) {
    timeline.place({ samples: await loadRecording(...theme, part), gain: gains[part], ...clip });
  }

  if (gains.intro) await cue('intro', { start: 0, envelopes: [around(firstWord, ...DUCK)] });
  if (gains.bed) {
    // The bed comes in on the downbeat after the intro's last bar.
    const start = gains.intro ? (await lengthOf(...theme, 'intro')).written : 0;
    bedEnvelopes.push(around(start, [0, 0], [0.4, 1]));
    await cue('bed', { start, end: Infinity, envelopes: bedEnvelopes });
  }

  return {
    async sting(start, nextWord) {
      if (!gains.sting) return;
      await cue('sting', { start, envelopes: [around(nextWord, ...DUCK)] });
      // A sting has its own chords, so the bed makes way for it.
      bedEnvelopes.push([
        ...around(start, [0, 1], [0.1, 0]),
        ...around(nextWord, [0.2, 0], [1.5, 1]),
      ]);
    },
    async outro(start) {
      bedEnvelopes.push(around(start, [0, 1], [0.6, 0]));
      if (gains.outro)
        await cue('outro', { start, envelopes: [around(start, [0, 0.25], [1.2, 1])] });
    },
  };
}
