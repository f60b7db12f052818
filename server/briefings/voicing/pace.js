import { gainsFor, gapsFor } from '#core/themes.js';
import { toSamples } from '../../audio/format.js';
import { START_SECONDS, TARGET_SECONDS } from '../../audio/playlist.js';

export const FASTEST_PLAYBACK = 2;

/** AVPlayer fails a playlist that is unchanged for 1.5 target durations. The rest is margin. */
export const KEEP_ALIVE_MS = 0.8 * TARGET_SECONDS * 1000;

/** The encoder and the limiter hold back less than this. */
const ENCODER_LAG_SECONDS = 0.15;

/** How much longer than usual the wait for the first word may be. */
const MOST_LEAD_IN_SECONDS = { music: 2, silence: 0.6 };

const SAFE_LEAD_SECONDS = 10;
const SHARE_KEPT_BACK = 0.1;

/**
 * The sample at which the first word comes: late enough for the greetings, which are voiced ahead,
 * to fill what a player needs to start. Where they cannot, the stream waits for the next sentence.
 */
export function firstWordFor(music, greetings) {
  const { start } = gapsFor(music);
  const spoken = greetings.reduce(
    (sum, { samples, nextPause = 0 }) => sum + samples.length + toSamples(nextPause),
    0,
  );
  const wanted = toSamples(START_SECONDS + ENCODER_LAG_SECONDS) - spoken;
  const latest = toSamples(
    start + MOST_LEAD_IN_SECONDS[gainsFor(music).intro ? 'music' : 'silence'],
  );
  return Math.max(toSamples(start), Math.min(wanted, latest));
}

/**
 * A briefing that is far ahead of its listener waits while others are voiced. A little of its lead
 * is kept back, so that its playlist can go on growing meanwhile without a longer pause.
 */
export function secondsToKeepSince(startedAt) {
  return (mixedSeconds) => {
    const heard = (FASTEST_PLAYBACK * (Date.now() - startedAt)) / 1000;
    return SHARE_KEPT_BACK * Math.max(0, mixedSeconds - heard - SAFE_LEAD_SECONDS);
  };
}
