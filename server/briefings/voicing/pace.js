import { gainsFor, gapsFor } from '#core/themes.js';
import { toSamples } from '../../audio/format.js';
import { SHORTEST_PIECE_SECONDS } from '../../audio/pieces.js';
import { START_SECONDS, TARGET_SECONDS } from '../../audio/playlist.js';

export const FASTEST_PLAYBACK = 2;

/** AVPlayer fails a playlist that is unchanged for 1.5 target durations. The rest is margin. */
export const KEEP_ALIVE_MS = 1.1 * TARGET_SECONDS * 1000;

/** The encoder and the limiter hold back less than this. */
const ENCODER_LAG_SECONDS = 0.15;

/** How much longer than usual the wait for the first word may be. */
const MOST_LEAD_IN_SECONDS = { music: 2, silence: 0.6 };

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
 * Keeps back a shortest piece for each time that the playlist must change before the listener could
 * catch up. So a wait for the voices lengthens no pause, unless it would be a stall anyway.
 */
export function secondsToKeepSince(startedAt) {
  return (mixedSeconds) => {
    const leadMs = (1000 * mixedSeconds) / FASTEST_PLAYBACK - (Date.now() - startedAt);
    const wanted = SHORTEST_PIECE_SECONDS * Math.ceil(leadMs / KEEP_ALIVE_MS);
    return Math.max(0, Math.min(wanted, mixedSeconds - START_SECONDS - ENCODER_LAG_SECONDS));
  };
}
