import { remixOf } from '#core/built-in-themes.js';
import { builtInTheme, DUCK, gainsFor, readingFor } from '#core/themes.js';
import { fromDecibels, toSamples } from './format.js';
import { levelled, MUSIC_LUFS } from './level.js';
import { decodeMusic, loadRecording, writtenLength } from './recordings.js';

/** Music goes through MP3 twice, and each time loses 0.45 dB. That shows in a short briefing. */
const MAKE_UP = fromDecibels(0.9);

/** An envelope from `[seconds after sample, gain]` pairs. */
const around = (sample, ...points) =>
  points.map(([seconds, gain]) => [sample + toSamples(seconds), gain]);

/** Any client may send a clip, so its level is not taken on trust. */
const loadClip = async (clip) =>
  levelled(await decodeMusic(Buffer.from(clip, 'base64')), MUSIC_LUFS);

/**
 * Lays a theme on the timeline: the intro and the bed now, stings and the outro when called.
 * The listener's own `clips` take the theme's place, and have no bed.
 */
export async function cueMusic({ timeline, music, clips, mood, firstWord }) {
  const gains = gainsFor(music);
  const theme = builtInTheme(music.themeTrackId);
  const variantOf = (part) => ({
    part,
    reading: readingFor(music, mood),
    ...remixOf(music, theme),
  });
  const bedEnvelopes = [];
  const loaded = {};

  const load = (part) =>
    (loaded[part] ??= clips ? loadClip(clips[part]) : loadRecording(theme.id, variantOf(part)));

  async function cue(part, placing) {
    timeline.place({ samples: await load(part), gain: MAKE_UP * gains[part], ...placing });
  }

  if (gains.intro) {
    // An own jingle that would be over before the first word comes round again.
    const { length } = await load('intro');
    const end = clips && length ? length * Math.ceil(firstWord / length) : length;
    await cue('intro', { start: 0, end, envelopes: [around(firstWord, ...DUCK)] });
  }
  if (gains.bed && !clips) {
    // The bed comes in on the downbeat after the intro's last bar.
    const start = gains.intro ? await writtenLength(theme.id, variantOf('intro')) : 0;
    bedEnvelopes.push(around(start, [0, 0], [0.4, 1]));
    await cue('bed', { start, end: Infinity, gain: gains.bed, envelopes: bedEnvelopes });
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
