import { DUCK, gainsFor, gapsFor } from '#core/themes.js';
import { PREVIEWS } from '../../../assets/previews';
import { THEME_CLIPS } from '../../../assets/themes';
import { playPreview } from './preview';

const duckedAt = (seconds) => DUCK.findLast(([from]) => seconds >= from)?.[1] ?? 1;

/**
 * A briefing in miniature from bundled sounds, with the mixer's own levels and timing: the intro,
 * the lead, a sting, the second cohost, the outro. `onEnd` is called once, however it ends.
 */
export function playAudition({ music, cohostIds: [lead, second], onEnd }) {
  const [clips, gains, gaps] = [THEME_CLIPS[music.themeTrackId], gainsFor(music), gapsFor(music)];
  const playing = {};
  let over = false;

  function stop() {
    if (over) return;
    over = true;
    Object.values(playing).forEach((turn) => turn.sound.stop());
    onEnd();
  }

  /** A sound that something else cuts short ends the audition. One that we replace does not. */
  function play(layer, asset, { then, ...options }) {
    const turn = {};
    playing[layer] = turn;
    turn.sound = playPreview(asset, {
      ...options,
      layer,
      onEnd(finished) {
        if (!over && playing[layer] === turn) (finished ? then : stop)();
      },
    });
  }

  function playBed() {
    if (gains.bed) play('main', clips.bed, { volume: gains.bed, then: playBed });
  }

  /** Plays `part` alone for `seconds`, then under the cohost. */
  function introduce(part, seconds, cohostId, then) {
    let speaking = false;
    function speak() {
      if (!speaking) play('voice', PREVIEWS[cohostId], { then });
      speaking = true;
    }
    function speakOverBed() {
      playBed();
      speak();
    }
    if (!gains[part]) return speakOverBed();
    play('main', clips[part], {
      volume: gains[part],
      then: speakOverBed,
      onProgress(at) {
        playing.main.sound.setVolume(gains[part] * duckedAt(at - seconds));
        if (at >= seconds) speak();
      },
    });
  }

  const close = () =>
    gains.outro ? play('main', clips.outro, { volume: gains.outro, then: stop }) : stop();
  const handOver = () => introduce('sting', gaps.chapter - gaps.sentence, second, close);
  introduce('intro', gaps.start, lead, handOver);
  return { stop };
}
