import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastBeatFor, nearestBeat } from '#core/music/cuts.js';
import { soundOf } from '../../services/music/sounds';
import { colors, radius, space } from '../../theme';
import { clockText } from '../../utils/timeline';
import { AppText } from '../ui';
import { CloseUp } from './CloseUp';
import { Overview } from './Overview';
import { PART_LOOKS } from './parts';
import { PartTabs } from './PartTabs';
import { StepButtons } from './StepButtons';

const clamp = (value, least, most) => Math.max(least, Math.min(value, most));

/** Shows where each part of `track` is cut, moves it and plays it. `cutting` is `useThemeCuts`. */
export function Cutter({ track, cutting, sounds, volume }) {
  const [part, setPart] = useState('intro');
  const [draggedTo, setDraggedTo] = useState(null);
  const { beats } = track;
  const lastBeat = lastBeatFor(track, part);
  const beat = draggedTo === null ? cutting.cuts[part] : nearestBeat(track, draggedTo);
  const cuts = { ...cutting.cuts, [part]: beat };
  const settledStart = beats[cutting.cuts[part]];
  const playing = sounds.playing === part;

  const player = (heard) => (clips) => sounds.play(heard, soundOf({ clips }, heard), volume);

  function hear(heard) {
    sounds.stop();
    setPart(heard);
    cutting.withClips(heard, player(heard), [heard]);
  }

  function moveTo(next) {
    sounds.stop();
    setDraggedTo(null);
    cutting.move(part, clamp(next, 0, lastBeat), player(part));
  }

  function drag(time) {
    sounds.stop();
    setDraggedTo(clamp(time, beats[0], beats[lastBeat]));
  }
  const drop = (time) => moveTo(nearestBeat(track, time));
  const step = (count) => moveTo(beat + count);
  const shared = { track, part, onCancel: () => setDraggedTo(null) };

  return (
    <LinearGradient colors={colors.gradient} style={styles.panel}>
      <View style={styles.title}>
        <AppText variant="cardTitle" color="onBrand" numberOfLines={1} style={styles.name}>
          {track.name}
        </AppText>
        <AppText variant="caption" color="onBrandMuted">
          {clockText(1000 * track.seconds)}
        </AppText>
      </View>
      <Overview {...shared} cuts={cuts} onDrag={drag} onDrop={drop} />
      <PartTabs track={track} cuts={cuts} value={part} onChange={hear} />
      <CloseUp
        {...shared}
        beat={beat}
        start={draggedTo ?? settledStart}
        played={playing ? sounds.progress : 0}
        onStep={step}
        onDrag={(seconds) => drag(settledStart + seconds)}
        onDrop={(seconds) => drop(settledStart + seconds)}
      />
      <AppText variant="caption" color="onBrandMuted" align="center">
        {PART_LOOKS[part].purpose}. Drag to move it.
      </AppText>
      <StepButtons
        part={part}
        beat={beat}
        lastBeat={lastBeat}
        playing={playing}
        loading={cutting.loading === part}
        onStep={step}
        onToggle={playing ? sounds.stop : () => hear(part)}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.lg, borderRadius: radius.dialog },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
