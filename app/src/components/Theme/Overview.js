import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CLIP_PARTS, CLIP_SECONDS } from '#core/music/clips.js';
import { cutAt, heightsOf } from '#core/music/cuts.js';
import { TARGET } from '../../theme';
import { night } from '../../theme/night';
import { Waveform } from './Waveform';
import { DragArea } from './DragArea';
import { PART_LOOKS, spanning } from './parts';

const BARS = 64;

/** The whole of the music, with each part marked. A touch brings the chosen `part` there. */
export function Overview({ track, cuts, part, onDrag, onDrop, onCancel }) {
  const { seconds } = track;
  const heights = useMemo(() => {
    const means = heightsOf(track, { start: 0, end: track.seconds }, BARS);
    return means.map((height) => (100 * height) / Math.max(...means));
  }, [track]);

  function markOf(marked) {
    const { start, end } = cutAt(track, marked, cuts[marked]);
    const from = Math.min(start / seconds, 1 - 1 / BARS);
    return { from, to: Math.max(end / seconds, from + 1 / BARS), color: PART_LOOKS[marked].color };
  }
  const startAt = ({ at }) => at * seconds - CLIP_SECONDS[part] / 2;
  const chosen = markOf(part);

  return (
    <DragArea
      aria-hidden
      testID="overview"
      onDrag={(place) => onDrag(startAt(place))}
      onDrop={(place) => onDrop(startAt(place))}
      onCancel={onCancel}
    >
      <View style={styles.bars}>
        <Waveform
          heights={heights}
          height={TARGET - 12}
          color={night.voiced}
          marks={[...CLIP_PARTS.map(markOf), chosen]}
        />
      </View>
      <View style={[styles.place, spanning(chosen)]}>
        <View style={[styles.frame, { borderColor: chosen.color }]} />
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  bars: { paddingVertical: 6 },
  place: { position: 'absolute', height: '100%' },
  frame: { flex: 1, marginHorizontal: -4, borderWidth: 1.5, borderRadius: 6 },
});
