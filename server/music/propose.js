import { CLIP_SECONDS } from '#core/music/clips.js';
import { cutAt, lastBeatFor } from '#core/music/cuts.js';
import { powersOf } from './waveform.js';

const STEPS_PER_SECOND = 20;

/** A rise out of silence is no better an entrance than one of this many dB. */
const BEST_RISE = 8;

/** Of two equal entrances the earlier is better known. This is the whole track's worth, in dB. */
const COST_OF_LATENESS = 2;

/**
 * The beat on which each part of `track` should start. The intro is the strongest entrance, the
 * sting the strongest accent elsewhere, and the outro the music's own ending.
 */
export function propose(samples, track) {
  const { beats, seconds } = track;
  const powers = powersOf(samples, Math.round(seconds * STEPS_PER_SECOND));

  function levelOver(from, length) {
    const steps = [from, from + length].map((at) => Math.max(0, Math.round(at * STEPS_PER_SECOND)));
    const sum = powers.slice(...steps).reduce((total, power) => total + power, 1e-9);
    return 10 * Math.log10(sum / length);
  }
  const riseAt = (time, over) =>
    Math.min(BEST_RISE, levelOver(time, over) - levelOver(time - over, over));

  function bestBeat(part, scoreAt) {
    const scores = beats.slice(0, lastBeatFor(track, part) + 1).map(scoreAt);
    return scores.indexOf(Math.max(...scores));
  }

  const intro = bestBeat('intro', (time) => {
    const level = Math.min(...[0.5, 2.5, CLIP_SECONDS.intro].map((over) => levelOver(time, over)));
    return level + (riseAt(time, 0.5) + riseAt(time, 4)) / 2 - (COST_OF_LATENESS * time) / seconds;
  });
  const outro = beats.findIndex((time) => time > seconds - CLIP_SECONDS.outro);
  const taken = [cutAt(track, 'intro', intro), cutAt(track, 'outro', outro)];
  const sting = bestBeat('sting', (time) => {
    const isTaken = taken.some(({ start, end }) => time + CLIP_SECONDS.sting > start && time < end);
    return levelOver(time, 1) + riseAt(time, 0.25) - (isTaken ? BEST_RISE : 0);
  });
  return { intro, sting, outro };
}
