import { PAUSE_SECONDS } from '#core/pauses.js';
import { DUCK, gainsFor, gapsFor } from '#core/themes.js';
import { readySample } from '../cohosts/samples';
import { soundOf } from '../music/sounds';
import { playPreview } from './preview';

const duckedAt = (seconds) => DUCK.findLast(([from]) => seconds >= from)?.[1] ?? 1;

/**
 * A briefing in miniature, with the mixer's own levels and timing: the intro, the lead, a sting,
 * the second cohost, the outro. `onEnd` is called once, however it ends.
 */
export function playAudition({ theme, cohosts: [lead, second], onEnd }) {
  const [gains, gaps] = [gainsFor(theme.music), gapsFor(theme.music)];
  const playing = {};
  let over = false;

  function stop() {
    if (over) return;
    over = true;
    Object.values(playing).forEach((entry) => entry.sound.stop());
    onEnd();
  }

  /** A sound that something else cuts short ends the audition. One that we replace does not. */
  function play(layer, asset, { then, ...options }) {
    const entry = {};
    playing[layer] = entry;
    entry.sound = playPreview(asset, {
      ...options,
      layer,
      onEnd(finished) {
        if (!over && playing[layer] === entry) (finished ? then : stop)();
      },
    });
  }

  function playBed() {
    if (!gains.bed || theme.clips) return;
    play('main', soundOf(theme, 'bed'), { volume: gains.bed, then: playBed });
  }

  /** Plays `part` alone for `seconds`, then under the cohost. */
  function introduce(part, seconds, cohost, then) {
    let speaking = false;
    function speak() {
      if (!speaking) play('voice', readySample(cohost), { then });
      speaking = true;
    }
    function speakOverBed() {
      playBed();
      speak();
    }
    if (!gains[part]) return speakOverBed();
    play('main', soundOf(theme, part), {
      volume: gains[part],
      then: speakOverBed,
      onProgress(at) {
        playing.main.sound.setVolume(gains[part] * duckedAt(at - seconds));
        if (at >= seconds) speak();
      },
    });
  }

  const close = () =>
    gains.outro
      ? play('main', soundOf(theme, 'outro'), { volume: gains.outro, then: stop })
      : stop();
  const handOver = () => introduce('sting', gaps.chapter - PAUSE_SECONDS.sentence, second, close);
  introduce('intro', gaps.start, lead, handOver);
  return { stop };
}
