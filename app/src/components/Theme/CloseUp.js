import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CLIP_SECONDS } from '#core/music/clips.js';
import { cutAt, heightsOf, lastBeatFor, WAVEFORM_BARS_PER_SECOND } from '#core/music/cuts.js';
import { colors, radius } from '../../theme';
import { night } from '../../theme/night';
import { Waveform } from './Waveform';
import { DragArea } from './DragArea';
import { PART_LOOKS, spanning, timeText } from './parts';

const MARGIN_SECONDS = 2;
const MOST_BARS = 80;
const STEPS = { decrement: -1, ArrowLeft: -1, increment: 1, ArrowRight: 1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The music around one part, with a dot for each beat. The part's frame stays still, and the music
 * is dragged through it. `start` is between beats only during a drag. `played` runs from 0 to 1.
 */
export function CloseUp({ track, part, beat, start, played, onStep, onDrag, onDrop, onCancel }) {
  const { name, color } = PART_LOOKS[part];
  const height = Math.max(76, Math.min(0.25 * useWindowDimensions().height - 66, 160));
  const cut = cutAt(track, part, beat);
  const span = CLIP_SECONDS[part] + 2 * MARGIN_SECONDS;
  const left = start - MARGIN_SECONDS;
  const shareOf = (time) => (time - left) / span;
  const frame = { from: shareOf(start), to: shareOf(start + cut.end - cut.start) };

  // Bars keep their place in the music, so that they slide and do not flicker.
  const step = Math.ceil((span * WAVEFORM_BARS_PER_SECOND) / MOST_BARS) / WAVEFORM_BARS_PER_SECOND;
  const count = Math.ceil(span / step) + 1;
  const first = step * Math.floor(left / step);
  const drawn = { from: shareOf(first), to: shareOf(first + count * step) };
  const within = (share) => (share - drawn.from) / (drawn.to - drawn.from);
  const playhead = frame.from + played * (frame.to - frame.from);

  return (
    <DragArea
      accessible
      // On iOS, role="slider" does not let VoiceOver adjust it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={`${name} start`}
      aria-valuemin={0}
      aria-valuemax={lastBeatFor(track, part)}
      aria-valuenow={beat}
      aria-valuetext={timeText(cut.start)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName])}
      onKeyDown={({ key }) => STEPS[key] && onStep(STEPS[key])}
      onDrag={({ moved }) => onDrag(-moved * span)}
      onDrop={({ moved }) => onDrop(-moved * span)}
      onCancel={onCancel}
    >
      <View style={styles.window}>
        <View style={[styles.frame, spanning(frame), { borderColor: color }]} />
        <View style={spanning(drawn)}>
          <Waveform
            heights={heightsOf(track, { start: first, end: first + count * step }, count)}
            height={height}
            color={night.voiced}
            marks={[{ from: within(frame.from), to: within(frame.to), color }]}
          />
        </View>
        {track.beats
          .filter((time) => time > left && time < left + span)
          .map((time) => (
            <View key={time} style={[styles.beat, { left: `${100 * shareOf(time)}%` }]} />
          ))}
        {played > 0 && <View style={[styles.playhead, { left: `${100 * playhead}%` }]} />}
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  window: { paddingTop: 10, paddingBottom: 22, overflow: 'hidden' },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 12,
    borderWidth: 2,
    borderRadius: radius.input,
    backgroundColor: night.glass,
  },
  beat: {
    position: 'absolute',
    bottom: 1,
    width: 4,
    height: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: night.dim,
  },
  playhead: { position: 'absolute', top: 4, bottom: 16, width: 2, backgroundColor: colors.onBrand },
});
